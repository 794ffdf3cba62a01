import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection, SqlValue } from '../../src/database/database';
import { openDatabase } from '../../src/database/openDatabase';

/** Real SQLite, compiled to WebAssembly, behind the interface that expo-sqlite implements. */
export function createSqliteConnection(filePath = ':memory:'): SqliteConnection {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),
  };
}

export function openTestDatabase(filePath?: string) {
  return openDatabase(createSqliteConnection(filePath));
}
