import { createSqliteConnection } from '../../test/support/sqliteConnection';
import { createDatabase } from './database';

async function createNotesDatabase() {
  const database = createDatabase(createSqliteConnection());
  await database.runScript('CREATE TABLE notes (text TEXT)');
  return database;
}

async function insertThenFail(transaction) {
  await transaction.runStatement('INSERT INTO notes VALUES (?)', ['uncommitted']);
  throw new Error('simulated failure');
}

it('rolls back a transaction whose callback rejects', async () => {
  const database = await createNotesDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('simulated failure');

  expect(await database.getRows('SELECT text FROM notes')).toEqual([]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await createNotesDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runStatement('INSERT INTO notes VALUES (?)', ['concurrent']),
  ]);

  expect(await database.getRows('SELECT text FROM notes')).toEqual([{ text: 'concurrent' }]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const database = await createNotesDatabase();
  await database.runScript('PRAGMA max_page_count = 2');

  const result = database.runTransaction((transaction) =>
    transaction.runStatement('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
  );

  await expect(result).rejects.toThrow('full');
});
