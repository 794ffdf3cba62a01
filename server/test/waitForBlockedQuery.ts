import { setTimeout as sleep } from 'node:timers/promises';

import type { Client } from 'pg';

/** Resolves once another connection is waiting for a lock on the `posts` table. */
export async function waitForBlockedQuery(client: Client): Promise<void> {
  const sql = "SELECT 1 FROM pg_locks WHERE relation = 'posts'::regclass AND NOT granted";
  while ((await client.query(sql)).rowCount === 0) await sleep(10);
}
