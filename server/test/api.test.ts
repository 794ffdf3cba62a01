import { gunzipSync } from 'node:zlib';

import { publishedPostSchema } from '../../src/features/blog/postSchema';
import { createServer } from '../src/createServer';
import { POSTS_DIRECTORY, readPostFiles } from '../src/postFiles/readPostFiles';
import { startDatabaseProxy } from './databaseProxy';
import { createPublishedSchema } from './testSchema';

const PUBLIC_ROUTES = ['/posts', '/posts/ids'];

let schema;
let proxy;
let server;
let logLines;

beforeAll(async () => {
  schema = await createPublishedSchema();
});
beforeEach(async () => {
  logLines = [];
  proxy = await startDatabaseProxy(schema.databaseUrl);
  server = await createServer(proxy.databaseUrl, { write: (line) => logLines.push(line) });
});
afterEach(async () => {
  await proxy?.close();
  await server?.close();
});
afterAll(() => schema?.drop());

it('GET /posts returns posts that match the schema shared with the app', async () => {
  const posts = (await server.inject('/posts')).json();
  expect(posts[0]).toEqual(publishedPostSchema.parse(posts[0]));
});

it('GET /posts/ids returns the id of every due post', async () => {
  const posts = await readPostFiles(POSTS_DIRECTORY);
  const duePosts = posts.filter((post) => Date.parse(post.publishedAt) <= Date.now());
  const ids = (await server.inject('/posts/ids?updatedAfter=2999-01-01T00:00:00Z')).json();
  expect(ids.sort()).toEqual(duePosts.map((post) => post.id).sort());
});

it.each(['', '2001-01-01T00:00:00Z', '2001-01-01T01:00:00.123456+01:00'])(
  'returns every post for updatedAfter=%j',
  async (updatedAfter) => {
    const response = await server.inject({ url: '/posts', query: { updatedAfter } });
    expect(response.json()).toEqual((await server.inject('/posts')).json());
  },
);

it('returns no post for an updatedAfter in the future', async () => {
  expect((await server.inject('/posts?updatedAfter=2999-01-01T00:00:00Z')).json()).toEqual([]);
});

it.each(['yesterday', '2027-02-30T00:00:00Z', '2027-01-01T00:00:00', '1&updatedAfter=2'])(
  'answers 400 for updatedAfter=%s',
  async (updatedAfter) => {
    const response = await server.inject(`/posts?updatedAfter=${updatedAfter}`);
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('updatedAfter must be'),
    ]);
  },
);

it.each(['POST', 'PUT', 'DELETE'])('has no %s route', async (method) => {
  expect((await server.inject({ method, url: '/posts' })).statusCode).toBe(404);
});

it('compresses the posts', async () => {
  const response = await server.inject({ url: '/posts', headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(response.rawPayload).toString()).toBe((await server.inject('/posts')).body);
});

describe.each(PUBLIC_ROUTES)('GET %s', (url) => {
  it('may be stored by a CDN', async () => {
    expect((await server.inject(url)).headers).toMatchObject({
      'cache-control': 'public, max-age=0, s-maxage=60',
      vary: 'accept-encoding',
    });
  });

  it('answers 304 with no body for a matching ETag', async () => {
    const { etag } = (await server.inject(url)).headers;
    const headers = { 'if-none-match': etag, 'accept-encoding': 'gzip' };
    expect(await server.inject({ url, headers })).toMatchObject({ statusCode: 304, body: '' });
  });

  it('sets no cookie', async () => {
    expect((await server.inject(url)).headers).not.toHaveProperty('set-cookie');
  });
});

describe('during a database outage', () => {
  beforeEach(() => server.inject('/health'));

  it.each([...PUBLIC_ROUTES, '/health'])('GET %s answers an uncacheable 503', async (url) => {
    proxy.setMode('reset');
    expect(await server.inject(url)).toMatchObject({
      statusCode: 503,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('answers 503 if the database stops responding', async () => {
    proxy.setMode('hang');
    expect((await server.inject('/posts')).statusCode).toBe(503);
  });

  it('recovers once the database is back', async () => {
    proxy.setMode('reset');
    await server.inject('/posts');
    proxy.setMode('forward');
    expect((await server.inject('/posts')).statusCode).toBe(200);
  });

  it('logs the failure without the client address', async () => {
    proxy.setMode('reset');
    for (const url of ['/posts', '/posts?updatedAfter=x', '/unknown']) {
      await server.inject({ url, remoteAddress: '203.0.113.7' });
    }
    expect(logLines.join()).toContain('Query failed');
    expect(logLines.join()).not.toContain('203.0.113.7');
  });
});
