import { openDatabase } from '../../src/database/openDatabase';
import { createQrStore } from '../../src/features/qr/qrStore';
import { createSqliteConnection } from '../support/sqliteConnection';

/** A store on an empty in-memory database, whose clock advances one second at each reading. */
export async function createTestStore() {
  const connection = createSqliteConnection();
  const database = await openDatabase(connection);
  let idCount = 0;
  let secondCount = 0;
  const services = {
    createId: () => `id-${++idCount}`,
    getCurrentTime: () => new Date(Date.UTC(2026, 2, 12, 9, 0, secondCount++)),
  };
  const { getState } = createQrStore({ database, services });

  return {
    connection,
    database,
    getState,
    saveText: (content: string) => getState().saveCode({ type: 'text', content }),
    getListedContents: () => getState().codes.map((code) => code.content),
    getStoredRows: () => database.getRows('SELECT * FROM qr_codes ORDER BY id'),
  };
}
