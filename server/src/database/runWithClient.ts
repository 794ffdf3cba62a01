import { Client } from 'pg';

import { getErrorMessage } from '../getErrorMessage';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs `callback` on a connection of its own. Closing it rolls back an open transaction. */
export async function runWithClient<Result>(
  databaseUrl: string,
  callback: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const address = `${client.host}:${client.port}`;
    throw new Error(
      `Cannot connect to PostgreSQL at ${address} (DATABASE_URL): ${getErrorMessage(error)}`,
      { cause: error },
    );
  }
  // pg emits a lost connection as an event, which would otherwise be an uncaught exception.
  const connectionLoss = new Promise<never>((_resolve, reject) => client.on('error', reject));
  try {
    return await Promise.race([callback(client), connectionLoss]);
  } finally {
    await client.end();
  }
}
