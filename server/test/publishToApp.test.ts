import { getPosts, getSyncState } from '../../src/features/blog/blogRepository';
import { createHttpBlogSource } from '../../src/features/blog/createHttpBlogSource';
import { syncPosts } from '../../src/features/blog/syncPosts';
import { openTestDatabase } from '../../test/support/sqliteConnection';
import { startServerProcess } from './commands';
import { createPostFile, publishFiles } from './postFiles';
import { createTestSchema } from './testSchema';

let schema;
let server;

beforeAll(async () => {
  schema = await createTestSchema();
  server = await startServerProcess(schema.databaseUrl);
});
afterAll(async () => {
  await server?.stop();
  await schema?.drop();
});

it('a published, an edited and a removed post each reach the app’s database', async () => {
  const database = await openTestDatabase();
  const blogSource = createHttpBlogSource(server.baseUrl);

  async function syncAndGetTitles() {
    const { signal } = new AbortController();
    await syncPosts({ database, blogSource, getCurrentTime: () => new Date(), signal });
    expect((await getSyncState(database)).lastError).toBeNull();
    return (await getPosts(database)).map((post) => post.title);
  }

  await publishFiles(schema.databaseUrl, {
    'a.md': createPostFile('A'),
    'b.md': createPostFile('B'),
  });
  expect(await syncAndGetTitles()).toEqual(['A', 'B']);

  await publishFiles(schema.databaseUrl, {
    'a.md': createPostFile('A, edited'),
    'b.md': createPostFile('B'),
  });
  expect(await syncAndGetTitles()).toEqual(['A, edited', 'B']);

  await publishFiles(schema.databaseUrl, { 'a.md': createPostFile('A, edited') });
  expect(await syncAndGetTitles()).toEqual(['A, edited', 'B']);
  expect(await syncAndGetTitles()).toEqual(['A, edited']);
});
