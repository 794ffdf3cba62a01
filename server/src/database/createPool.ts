import { Pool } from 'pg';

// Together they stay under the app's 10 s timeout, so that it gets a 503 from a database that hangs.
const CONNECTION_TIMEOUT_MS = 4_000;
const QUERY_TIMEOUT_MS = 4_000;

/** The pool discards a failed connection and opens another on demand, so an outage ends by itself. */
export function createPool(databaseUrl: string): Pool {
  return new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
}
