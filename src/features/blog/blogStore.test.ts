import { setImmediate as flushPromises } from 'node:timers/promises';

import { createPost, createTestBlogSource, holdResponses } from '../../../test/blog/postFixtures';
import { createFakePhone } from '../../../test/support/fakePhone';
import { openDatabase } from '../../database/openDatabase';
import { getPostIds } from './blogRepository';
import { createBlogStore } from './blogStore';

const MINUTE_MS = 60_000;

let source;
let phone;
let database;
let store;

async function startStore() {
  store = createBlogStore({ database, services: phone.services });
  const stopStore = store.getState().start();
  await flushPromises();
  return stopStore;
}

async function countRequestsDuring(action) {
  const countBefore = source.requestedCursors.length;
  await action();
  await flushPromises();
  return source.requestedCursors.length - countBefore;
}

beforeEach(async () => {
  source = createTestBlogSource([createPost('first')]);
  phone = createFakePhone({ blogSource: source });
  database = await openDatabase(phone.connection);
});

describe.each([
  ['a restart', () => startStore()],
  ['a return to the foreground', () => phone.bringToForeground()],
  ['a reconnection', () => phone.setIsOnline(true)],
])('%s', (_name, triggerSync) => {
  it('does not sync within 15 minutes of a success', async () => {
    await startStore();
    phone.advanceClock(14 * MINUTE_MS);
    expect(await countRequestsDuring(triggerSync)).toBe(0);
  });

  it('syncs after 15 minutes', async () => {
    await startStore();
    phone.advanceClock(15 * MINUTE_MS);
    expect(await countRequestsDuring(triggerSync)).toBe(1);
  });

  it('syncs right after a failure', async () => {
    source.error = new Error('Network Error');
    await startStore();
    expect(await countRequestsDuring(triggerSync)).toBe(1);
  });
});

it('makes no automatic request while offline', async () => {
  phone.setIsOnline(false);
  expect(await countRequestsDuring(startStore)).toBe(0);
});

it('stops listening when it is stopped', async () => {
  const stopStore = await startStore();
  stopStore();
  phone.advanceClock(15 * MINUTE_MS);
  expect(await countRequestsDuring(phone.bringToForeground)).toBe(0);
});

it('runs one sync for overlapping refreshes', async () => {
  await startStore();
  const { refreshPosts } = store.getState();
  expect(await countRequestsDuring(() => Promise.all([refreshPosts(), refreshPosts()]))).toBe(1);
});

it('marks only the posts that a sync added as new', async () => {
  await startStore();
  source.posts.push(createPost('second'));
  await store.getState().refreshPosts();
  expect([...store.getState().newPostIds]).toEqual(['second']);
});

it('marks no cached post as new at a restart', async () => {
  await startStore();
  await startStore();
  expect(store.getState().newPostIds.size).toBe(0);
});

it('keeps its posts and reports an error if the database cannot be written', async () => {
  await startStore();
  await database.runScript('PRAGMA query_only = ON');
  await store.getState().refreshPosts();
  expect(store.getState()).toMatchObject({
    posts: [{ id: 'first' }],
    syncState: { lastError: expect.stringContaining('readonly') },
    isSyncing: false,
  });
});

it.each(['cancelSync', 'reset'])('%s discards the response of a sync in flight', async (action) => {
  const releaseResponses = holdResponses(source);
  await startStore();
  await store.getState()[action]();
  releaseResponses();
  await flushPromises();
  expect(await getPostIds(database)).toEqual([]);
});

describe('after reset', () => {
  beforeEach(async () => {
    await startStore();
    await database.runScript('DELETE FROM blog_posts; DELETE FROM sync_state;');
    store.getState().reset();
  });

  it('makes no automatic request', async () => {
    phone.advanceClock(60 * MINUTE_MS);
    expect(await countRequestsDuring(phone.bringToForeground)).toBe(0);
  });

  it('loads the posts at a refresh', async () => {
    await store.getState().refreshPosts();
    expect(store.getState().posts).toHaveLength(1);
  });

  it('loads the posts at the next start', async () => {
    await startStore();
    expect(store.getState().posts).toHaveLength(1);
  });
});
