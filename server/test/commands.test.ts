import { runWithClient } from '../src/database/runWithClient';
import { runServerCommand, startServerProcess } from './commands';
import { startDatabaseProxy } from './databaseProxy';
import { createPostFile, publishFiles } from './postFiles';
import { createTestSchema } from './testSchema';
import { waitForBlockedQuery } from './waitForBlockedQuery';

let schema;

beforeEach(async () => {
  schema = await createTestSchema();
});
afterEach(() => schema?.drop());

describe.each(['start', 'publish'])('%s', (commandName) => {
  it('says that DATABASE_URL is not set', async () => {
    expect(await runServerCommand(commandName, { DATABASE_URL: '' })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^DATABASE_URL is not set\./),
    });
  });

  it('names the address of an unreachable database', async () => {
    const proxy = await startDatabaseProxy(schema.databaseUrl);
    proxy.setMode('reset');
    const result = await runServerCommand(commandName, { DATABASE_URL: proxy.databaseUrl });
    await proxy.close();
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ /),
    });
  });
});

it('start names an invalid PORT', async () => {
  const { stderr } = await runServerCommand('start', { PORT: 'eighty' });
  expect(stderr).toContain('PORT is "eighty"');
});

it('start migrates an empty schema when two replicas start together', async () => {
  const servers = await Promise.all([1, 2].map(() => startServerProcess(schema.databaseUrl)));
  const responses = await Promise.all(servers.map(({ baseUrl }) => fetch(`${baseUrl}/posts`)));
  await Promise.all(servers.map((server) => server.stop()));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

it('start finishes a request in flight and exits cleanly on SIGTERM', async () => {
  const server = await startServerProcess(schema.databaseUrl);
  const [response, exitCode] = await runWithClient(schema.databaseUrl, async (client) => {
    await client.query('BEGIN; LOCK TABLE posts');
    const pendingResponse = fetch(`${server.baseUrl}/posts`);
    await waitForBlockedQuery(client);
    const pendingExitCode = server.stop();
    await waitUntilRefused(`${server.baseUrl}/health`);
    await client.query('COMMIT');
    return Promise.all([pendingResponse, pendingExitCode]);
  });
  // A kept-alive connection would delay the exit until its idle timeout.
  expect([response.status, response.headers.get('connection'), exitCode]).toEqual([
    200,
    'close',
    0,
  ]);
});

async function waitUntilRefused(url) {
  let isAccepted = true;
  while (isAccepted) {
    isAccepted = await fetch(url).then(
      (response) => response.ok,
      () => false,
    );
  }
}

it('publish reports what it changed', async () => {
  await publishFiles(schema.databaseUrl, {
    'a.md': createPostFile('A'),
    'b.md': createPostFile('B'),
  });
  const { stdout } = await publishFiles(schema.databaseUrl, { 'a.md': createPostFile('Edited') });
  expect(stdout).toBe('Updated a\nRemoved b\n0 added, 1 updated, 1 removed, 0 unchanged.\n');
});

it('publish changes nothing if one file is invalid', async () => {
  await publishFiles(schema.databaseUrl, { 'a.md': createPostFile('A') });
  const result = await publishFiles(schema.databaseUrl, {
    'a.md': createPostFile('Edited'),
    'b.md': createPostFile(''),
  });
  const { rows } = await runWithClient(schema.databaseUrl, (client) =>
    client.query('SELECT title FROM posts'),
  );
  expect(result).toMatchObject({ exitCode: 1, stderr: 'b.md: title is empty.\n' });
  expect(rows).toEqual([{ title: 'A' }]);
});
