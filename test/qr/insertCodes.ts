import type { SqliteConnection } from '../../src/database/database';

/** Inserts the Text codes "note 1" to "note <codeCount>", which the list shows in reverse. */
export async function insertCodes(connection: SqliteConnection, codeCount: number) {
  const date = new Date(2026, 0, 15, 12).toISOString();
  await connection.runAsync(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO qr_codes (id, type, content, error_correction, search_text, created_at, last_used_at)
     SELECT printf('%05d', n), 'text', 'note ' || n, 'M', 'note ' || n, ?, ? FROM numbers`,
    [codeCount, date, date],
  );
}
