import * as z from 'zod';

type Environment = Record<string, string | undefined>;

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = '3000';
const EXAMPLE_DATABASE_URL = 'postgres://user:password@localhost:5432/blog';

const portSchema = z.coerce.number().int().min(0).max(65_535);

/** The errors omit the value, which contains a password. */
export function getDatabaseUrl(environment: Environment): string {
  const databaseUrl = environment.DATABASE_URL?.trim();
  if (!databaseUrl) {
    throw new Error(`DATABASE_URL is not set. Set it to a URL such as ${EXAMPLE_DATABASE_URL}.`);
  }
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Error(`DATABASE_URL must be a PostgreSQL URL such as ${EXAMPLE_DATABASE_URL}.`);
  }
  return databaseUrl;
}

export function getListenOptions(environment: Environment): { host: string; port: number } {
  const port = portSchema.safeParse(environment.PORT?.trim() || DEFAULT_PORT);
  if (!port.success) {
    throw new Error(`PORT is "${environment.PORT}" but must be an integer from 0 to 65535.`);
  }
  return { host: environment.HOST?.trim() || DEFAULT_HOST, port: port.data };
}
