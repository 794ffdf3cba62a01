import type { SqliteConnection } from '../../src/database/database';

type Statement = 'INSERT' | 'UPDATE' | 'DELETE';

/**
 * Makes each later `statement` on `table` fail with `message` after it has changed a row, until
 * the returned function is called.
 */
export async function failWrites(
  connection: SqliteConnection,
  table: string,
  statement: Statement,
  message = 'disk full',
) {
  await connection.execAsync(`
    CREATE TRIGGER fail_writes AFTER ${statement} ON ${table}
    BEGIN SELECT RAISE(ABORT, '${message}'); END
  `);
  return () => connection.execAsync('DROP TRIGGER fail_writes');
}
