import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Client } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');

/** Migrates the connection's current schema. Replicas that start together take turns. */
export async function applyMigrations(client: Client): Promise<void> {
  const { rows } = await client.query<{ name: string }>('SELECT current_schema() AS name');
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    migrationsSchema: rows[0]?.name,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: () => undefined, warn: console.warn, error: console.error },
  });
}
