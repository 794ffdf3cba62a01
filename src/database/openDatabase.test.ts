import { createSqliteConnection } from '../../test/support/sqliteConnection';
import { openDatabase } from './openDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1';

async function createVersionOneConnection() {
  const connection = createSqliteConnection();
  await openDatabase(connection, [CREATE_NOTES]);
  return connection;
}

it('applies only the migrations that are pending', async () => {
  const connection = await createVersionOneConnection();

  const database = await openDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept', rank: 1 }]);
});

it('leaves the earlier schema and data whole when a migration fails halfway', async () => {
  const connection = await createVersionOneConnection();
  const failingMigrations = [CREATE_NOTES, ADD_COLUMN, 'DELETE FROM notes; INVALID SQL'];

  await expect(openDatabase(connection, failingMigrations)).rejects.toThrow('syntax error');

  const database = await openDatabase(connection, [CREATE_NOTES]);
  expect(await database.getRows('SELECT * FROM notes')).toEqual([{ text: 'kept' }]);
});

it('refuses a database from a newer release', async () => {
  const connection = await createVersionOneConnection();

  await expect(openDatabase(connection, [])).rejects.toThrow('Schema version 1 is newer');
});
