import { randomUUID } from 'node:crypto';

import { getDatabaseUrl } from '../src/config';
import { runWithClient } from '../src/database/runWithClient';
import { runServerCommand } from './commands';

export type TestSchema = {
  /** `DATABASE_URL` with the schema as its search path. */
  databaseUrl: string;
  drop(): Promise<void>;
};

/** Creates an empty schema in the database at `DATABASE_URL`. */
export async function createTestSchema(): Promise<TestSchema> {
  const baseUrl = getDatabaseUrl(process.env);
  const schemaName = `test_${randomUUID().replaceAll('-', '')}`;
  await runWithClient(baseUrl, (client) => client.query(`CREATE SCHEMA ${schemaName}`));

  const databaseUrl = new URL(baseUrl);
  databaseUrl.searchParams.set('options', `-c search_path=${schemaName}`);
  return {
    databaseUrl: databaseUrl.href,
    async drop() {
      await runWithClient(baseUrl, (client) => client.query(`DROP SCHEMA ${schemaName} CASCADE`));
    },
  };
}

/** Creates a migrated schema that holds the posts in `server/posts/`. */
export async function createPublishedSchema(): Promise<TestSchema> {
  const schema = await createTestSchema();
  const result = await runServerCommand('publish', { DATABASE_URL: schema.databaseUrl });
  if (result.exitCode === 0) return schema;
  await schema.drop();
  throw new Error(`Publishing to the test schema failed: ${result.stderr}`);
}
