import { failWrites } from '../../../test/support/failWrites';
import { createSqliteConnection, openTestDatabase } from '../../../test/support/sqliteConnection';
import { openDatabase } from '../../database/openDatabase';
import { getChecks, insertCheck } from './checkRepository';

function createCheck(index, createdAt = '2026-03-12T12:00:00.000Z') {
  return { id: `id-${index}`, inputUrl: `https://site.example/${index}`, createdAt };
}

async function openFullHistory(connection = createSqliteConnection()) {
  const database = await openDatabase(connection);
  for (let index = 0; index < 10; index++) await insertCheck(database, createCheck(index));
  return database;
}

it('keeps a new check after the clock has been set back', async () => {
  const database = await openFullHistory();
  const check = createCheck(10, '2020-01-01T00:00:00.000Z');

  await insertCheck(database, check);

  expect((await getChecks(database))[0]).toEqual(check);
});

it('leaves the history whole when a save fails after its insert', async () => {
  const connection = createSqliteConnection();
  const database = await openFullHistory(connection);
  const expectedChecks = await getChecks(database);
  await failWrites(connection, 'link_checks', 'DELETE', 'simulated failure');

  await expect(insertCheck(database, createCheck(10))).rejects.toThrow('simulated failure');

  expect(await getChecks(database)).toEqual(expectedChecks);
});

it('stores SQL syntax and control characters from a site as text', async () => {
  const database = await openTestDatabase();
  const check = { ...createCheck(0), pageTitle: "'); DROP TABLE link_checks; --\0\ud800" };

  await insertCheck(database, check);

  expect(await getChecks(database)).toEqual([check]);
});
