import type { Database, Queries } from '../../database/database';
import type { LinkCheck } from '../../link/types';

const MAX_SAVED_CHECK_COUNT = 10;

/** Returns the saved checks, newest first. Insertion order survives a change of the phone's clock. */
export async function getChecks(queries: Queries): Promise<LinkCheck[]> {
  const rows = await queries.getRows<{ result_json: string }>(
    'SELECT result_json FROM link_checks ORDER BY sequence DESC',
  );
  return rows.map((row) => JSON.parse(row.result_json) as LinkCheck);
}

/** Saves `check` in place of any check of the same input, and keeps only the newest ten. */
export function insertCheck(database: Database, check: LinkCheck): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement(
      'INSERT OR REPLACE INTO link_checks (id, input_url, result_json) VALUES (?, ?, ?)',
      [check.id, check.inputUrl, JSON.stringify(check)],
    );
    await transaction.runStatement(
      `DELETE FROM link_checks
       WHERE sequence NOT IN (SELECT sequence FROM link_checks ORDER BY sequence DESC LIMIT ?)`,
      [MAX_SAVED_CHECK_COUNT],
    );
  });
}

export function deleteCheck(queries: Queries, id: string): Promise<void> {
  return queries.runStatement('DELETE FROM link_checks WHERE id = ?', [id]);
}

export function deleteAllChecks(queries: Queries): Promise<void> {
  return queries.runStatement('DELETE FROM link_checks');
}
