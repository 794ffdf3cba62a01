export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqliteConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

export type Queries = {
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs several statements that take no parameters. */
  runScript(sql: string): Promise<void>;
};

export type Database = Queries & {
  /**
   * Commits if `callback` resolves and rolls back if it rejects. `callback` must query through
   * its `transaction` parameter: a query on the database itself waits for the transaction to end.
   */
  runTransaction<Result>(callback: (transaction: Queries) => Promise<Result>): Promise<Result>;
};

/**
 * Runs the operations on `connection` one at a time, in call order. expo-sqlite's own
 * `withTransactionAsync` includes unrelated concurrent queries in the transaction, and its
 * exclusive variant opens a second connection, which lacks this connection's pragmas.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const queries: Queries = {
    getRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    runStatement: async (sql, parameters = []) => {
      await connection.runAsync(sql, parameters);
    },
    runScript: (sql) => connection.execAsync(sql),
  };

  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function runTransaction<Result>(callback: (transaction: Queries) => Promise<Result>) {
    await queries.runScript('BEGIN IMMEDIATE');
    try {
      const result = await callback(queries);
      await queries.runScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already. ROLLBACK then
      // fails too, and its error must not replace the original one.
      await Promise.allSettled([queries.runScript('ROLLBACK')]);
      throw error;
    }
  }

  return {
    getRows: (sql, parameters) => enqueueOperation(() => queries.getRows(sql, parameters)),
    runStatement: (sql, parameters) =>
      enqueueOperation(() => queries.runStatement(sql, parameters)),
    runScript: (sql) => enqueueOperation(() => queries.runScript(sql)),
    runTransaction: (callback) => enqueueOperation(() => runTransaction(callback)),
  };
}
