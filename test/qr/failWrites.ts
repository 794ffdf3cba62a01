import type { Queries } from '../../src/database/database';

/** Makes each later write of that kind to `qr_codes` fail after it has changed the row. */
export function failWrites(database: Queries, statement: 'INSERT' | 'UPDATE' | 'DELETE') {
  return database.runScript(`
    CREATE TRIGGER fail_${statement} AFTER ${statement} ON qr_codes
    BEGIN SELECT RAISE(ABORT, 'disk full'); END
  `);
}
