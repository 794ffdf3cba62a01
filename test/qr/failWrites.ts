import type { SqliteConnection } from '../../src/database/database';

type Statement = 'INSERT' | 'UPDATE' | 'DELETE';

/**
 * Makes each later `statement` on `qr_codes` fail after it has changed the row, until the
 * returned function is called.
 */
export async function failWrites(connection: SqliteConnection, statement: Statement) {
  await connection.execAsync(`
    CREATE TRIGGER fail_writes AFTER ${statement} ON qr_codes
    BEGIN SELECT RAISE(ABORT, 'disk full'); END
  `);
  return () => connection.execAsync('DROP TRIGGER fail_writes');
}
