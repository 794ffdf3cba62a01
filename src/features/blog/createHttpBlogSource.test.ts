import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { createPost } from '../../../test/blog/postFixtures';
import { createHttpBlogSource } from './createHttpBlogSource';

const BASE_URL = 'https://blog.example/api';
const POSTS_URL = `${BASE_URL}/posts`;
const IDS_URL = `${BASE_URL}/posts/ids`;

const post = createPost('first');
const source = createHttpBlogSource(BASE_URL);
const server = setupServer(
  http.get(POSTS_URL, () => HttpResponse.json([post])),
  http.get(IDS_URL, () => HttpResponse.json(['first', 'second'])),
);
let requests: Request[];

beforeAll(() => {
  server.listen({ onUnhandledRequest: 'error' });
  server.events.on('request:start', ({ request }) => requests.push(request));
});
beforeEach(() => {
  requests = [];
});
afterEach(() => {
  jest.useRealTimers();
  server.resetHandlers();
});
afterAll(() => server.close());

function countRequests(url: string): number {
  return requests.filter((request) => request.url === url).length;
}

it('returns the posts and the ids', async () => {
  expect(await source.fetchPosts(null)).toEqual({ posts: [post], ids: ['first', 'second'] });
});

it('accepts a base URL with a trailing slash', async () => {
  await createHttpBlogSource(`${BASE_URL}/`).fetchPosts(null);
  expect(requests.map((request) => request.url)).toEqual([POSTS_URL, IDS_URL]);
});

it('sends the cursor, and no other parameter, to both routes', async () => {
  const updatedAfter = '2027-01-08T12:00:00.123Z';
  await source.fetchPosts(updatedAfter);
  const queries = requests.map(({ url }) => Object.fromEntries(new URL(url).searchParams));
  expect(queries).toEqual([{ updatedAfter }, { updatedAfter }]);
});

it('sends no header that could identify the phone', async () => {
  await source.fetchPosts(null);
  const headerNames = requests.flatMap((request) => [...request.headers.keys()]);
  const genericNames = ['accept', 'accept-encoding', 'connection', 'host', 'user-agent'];
  expect(headerNames.filter((name) => !genericNames.includes(name))).toEqual([]);
});

it('ignores a field that a newer server adds', async () => {
  server.use(http.get(POSTS_URL, () => HttpResponse.json([{ ...post, author: 'A' }])));
  expect((await source.fetchPosts(null)).posts).toEqual([post]);
});

it('rejects a slow reply after 10 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server.use(http.get(POSTS_URL, () => delay('infinite')));
  const handleError = jest.fn();
  const result = source.fetchPosts(null).catch(handleError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await result;
  expect(handleError.mock.calls[0][0].message).toContain('did not respond within 10000 ms');
});

it('rejects as cancelled when the caller aborts', async () => {
  const controller = new AbortController();
  server.use(
    http.get(POSTS_URL, () => {
      controller.abort();
      return delay('infinite');
    }),
  );
  await expect(source.fetchPosts(null, controller.signal)).rejects.toThrow('canceled');
});

it('rejects a refused connection after three attempts', async () => {
  server.use(http.get(POSTS_URL, () => HttpResponse.error()));
  await expect(source.fetchPosts(null)).rejects.toThrow('Network error');
  expect(countRequests(POSTS_URL)).toBe(3);
});

it.each([
  [400, 1],
  [404, 1],
  [429, 3],
  [500, 3],
  [503, 3],
])('rejects status %i after %i attempts', async (status, attemptCount) => {
  server.use(http.get(IDS_URL, () => new HttpResponse(null, { status })));
  await expect(source.fetchPosts(null)).rejects.toThrow(`status code ${status}`);
  expect(countRequests(IDS_URL)).toBe(attemptCount);
});

it('succeeds if a retry does', async () => {
  server.use(http.get(POSTS_URL, () => new HttpResponse(null, { status: 503 }), { once: true }));
  expect((await source.fetchPosts(null)).posts).toEqual([post]);
});

it.each([
  ['a captive portal', POSTS_URL, '<html>Sign in to Wi-Fi</html>'],
  ['truncated JSON', POSTS_URL, JSON.stringify([post]).slice(0, -9)],
  ['an empty body', POSTS_URL, ''],
  ['an object', POSTS_URL, '{"posts":[]}'],
  ['a post without a title', POSTS_URL, JSON.stringify([{ ...post, title: undefined }])],
  ['a post with an invalid date', POSTS_URL, JSON.stringify([{ ...post, updatedAt: 'today' }])],
  ['ids that are numbers', IDS_URL, '[1]'],
])('rejects a 200 with %s', async (_name, url, body) => {
  server.use(http.get(url, () => new HttpResponse(body)));
  await expect(source.fetchPosts(null)).rejects.toThrow('did not return an array');
});
