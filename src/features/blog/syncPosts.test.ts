import { createPost, createTestBlogSource } from '../../../test/blog/postFixtures';
import { failWrites } from '../../../test/support/failWrites';
import { createSqliteConnection } from '../../../test/support/sqliteConnection';
import { openDatabase } from '../../database/openDatabase';
import { getPostIds, getPosts, getSyncState, savePostAsRead } from './blogRepository';
import { isSyncDue, syncPosts } from './syncPosts';

const NOW = new Date('2027-01-11T09:00:00Z');
const LATER = '2026-06-01T00:00:00.000Z';
const first = createPost('first');
const second = createPost('second');
const editedFirst = { ...first, title: 'Edited', updatedAt: LATER };

let connection;
let database;
let source;

function runSync(signal = new AbortController().signal) {
  return syncPosts({ database, blogSource: source, getCurrentTime: () => NOW, signal });
}

beforeEach(async () => {
  connection = createSqliteConnection();
  database = await openDatabase(connection);
  source = createTestBlogSource([first, second]);
  await runSync();
});

it('stores every field, with special characters unchanged', async () => {
  const text = `'); DROP TABLE blog_posts; -- "%_\\ 🔗\nمرحبا`;
  const fields = { title: text, summary: '12', bodyMarkdown: '{"a":1}', tags: [text, 'null'] };
  source.posts = [{ ...editedFirst, ...fields }];
  await runSync();
  expect((await getPosts(database))[0]).toEqual({ ...source.posts[0], isRead: false });
});

it('orders posts by publication time, whatever its precision', async () => {
  source.posts = [
    createPost('older', { publishedAt: '2026-05-01T00:00:00Z' }),
    createPost('newer', { publishedAt: '2026-05-01T00:00:00.500Z' }),
  ];
  await runSync();
  expect((await getPosts(database)).slice(0, 2)).toMatchObject([{ id: 'newer' }, { id: 'older' }]);
});

it('keeps the read state of an edited post', async () => {
  await savePostAsRead(database, 'first');
  source.posts = [editedFirst, second];
  await runSync();
  expect((await getPosts(database))[0]).toMatchObject({ title: 'Edited', isRead: true });
});

describe('the cursor', () => {
  it('is the newest updatedAt that the server has sent', async () => {
    source.posts = [editedFirst, second];
    await runSync();
    await runSync();
    await runSync();
    expect(source.requestedCursors).toEqual([null, first.updatedAt, LATER, LATER]);
  });

  it('is dropped for a full fetch when a listed id is not cached', async () => {
    source.posts = [first, second, createPost('old', { updatedAt: '2020-01-01T00:00:00.000Z' })];
    await runSync();
    expect(await getPostIds(database)).toContain('old');
  });

  it('needs no full fetch for a new post that it returned', async () => {
    source.posts = [first, second, createPost('new', { updatedAt: LATER })];
    await runSync();
    expect(source.requestedCursors).toEqual([null, first.updatedAt]);
  });
});

describe('a post that the server no longer lists', () => {
  beforeEach(async () => {
    source.posts = [first];
    await runSync();
  });

  it('stays after one sync', async () => {
    expect(await getPostIds(database)).toEqual(['first', 'second']);
  });

  it('is removed by the second sync', async () => {
    await runSync();
    expect(await getPostIds(database)).toEqual(['first']);
  });

  it('stays if the second sync fails', async () => {
    source.error = new Error('Network Error');
    await runSync();
    expect(await getPostIds(database)).toEqual(['first', 'second']);
  });

  it('stays if it was listed between two misses', async () => {
    source.posts = [first, second];
    await runSync();
    source.posts = [first];
    await runSync();
    expect(await getPostIds(database)).toEqual(['first', 'second']);
  });

  it('returns if it is restored after its removal', async () => {
    await runSync();
    source.posts = [first, second];
    await runSync();
    expect(await getPostIds(database)).toEqual(['first', 'second']);
  });
});

describe('behind a CDN with copies of different ages', () => {
  it('keeps an edit when the full list is older than the changes', async () => {
    source.fetchPosts = async (updatedAfter) => ({
      posts: updatedAfter === null ? [first, second] : [editedFirst],
      ids: ['first', 'second', 'not-served-yet'],
    });
    await runSync();
    expect((await getPosts(database))[0].title).toBe('Edited');
  });

  it('counts no miss for a post that arrives before its id is listed', async () => {
    const posts = [createPost('new', { updatedAt: LATER })];
    source.fetchPosts = async () => ({ posts: posts.splice(0), ids: ['first', 'second'] });
    await runSync();
    await runSync();
    expect(await getPostIds(database)).toContain('new');
  });
});

describe('a failure', () => {
  async function expectOnlyLastErrorToChange(expectedError: string) {
    const [posts, syncState] = [await getPosts(database), await getSyncState(database)];
    await runSync();
    expect(await getPosts(database)).toEqual(posts);
    expect(await getSyncState(database)).toEqual({
      ...syncState,
      lastError: expect.stringContaining(expectedError),
    });
  }

  it('of the request changes only lastError', async () => {
    source.error = new Error('Network Error');
    await expectOnlyLastErrorToChange('Network Error');
  });

  it('of the full fetch changes only lastError', async () => {
    source.fetchPosts = async (updatedAfter) => {
      if (updatedAfter === null) throw new Error('Network Error');
      return { posts: [editedFirst], ids: ['first', 'unknown'] };
    };
    await expectOnlyLastErrorToChange('Network Error');
  });

  it('halfway through the write changes only lastError', async () => {
    source.posts = [first];
    await runSync();
    source.posts = [editedFirst];
    await failWrites(connection, 'blog_posts', 'DELETE');
    await expectOnlyLastErrorToChange('disk full');
  });

  it('is cleared by the next success', async () => {
    source.error = new Error('Network Error');
    await runSync();
    source.error = null;
    await runSync();
    expect((await getSyncState(database)).lastError).toBeNull();
  });
});

it.each([
  ['a response', () => ({ posts: [editedFirst], ids: ['first'] })],
  ['an error', () => Promise.reject(new Error('canceled'))],
])('writes nothing for %s that arrives after an abort', async (_name, getResponse) => {
  const controller = new AbortController();
  const stateBefore = [await getPosts(database), await getSyncState(database)];
  source.fetchPosts = async () => {
    controller.abort();
    return getResponse();
  };
  await runSync(controller.signal);
  expect([await getPosts(database), await getSyncState(database)]).toEqual(stateBefore);
});

it.each([
  [null, true],
  ['2027-01-11T09:00:00.000Z', false],
  ['2027-01-11T08:45:00.001Z', false],
  ['2027-01-11T08:45:00.000Z', true],
  ['2027-01-11T09:00:01.000Z', true],
])('at 09:00, with the last sync at %s, isSyncDue is %s', (lastBlogSyncAt, expected) => {
  expect(isSyncDue(lastBlogSyncAt, NOW)).toBe(expected);
});
