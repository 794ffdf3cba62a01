import { createDatabase, type Database, type SqliteConnection } from './database';
import { MIGRATIONS } from './migrations';

/** Configures `connection` and migrates its schema. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  // secure_delete overwrites deleted rows with zeros. A write-ahead log would keep copies of them,
  // whereas the rollback journal is removed at each commit.
  await database.runScript('PRAGMA secure_delete = ON; PRAGMA journal_mode = DELETE;');
  await applyMigrations(database, migrations);
  return database;
}

/** `user_version` counts the applied migrations. All pending ones share one transaction. */
async function applyMigrations(database: Database, migrations: readonly string[]): Promise<void> {
  const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Schema version ${schemaVersion} is newer than the supported version ${migrations.length}.`,
    );
  }
  if (schemaVersion === migrations.length) return;

  await database.runTransaction(async (transaction) => {
    for (const migration of migrations.slice(schemaVersion)) await transaction.runScript(migration);
    await transaction.runScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
