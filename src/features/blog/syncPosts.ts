import type { Database, Queries } from '../../database/database';
import {
  getPostIds,
  getSyncState,
  removeMissingPosts,
  saveSyncState,
  upsertPosts,
} from './blogRepository';
import type { BlogSource } from './blogSource';
import type { PublishedPost } from './postSchema';

const MIN_SYNC_INTERVAL_MS = 15 * 60_000;

type SyncOptions = {
  database: Database;
  blogSource: BlogSource;
  getCurrentTime(): Date;
  signal: AbortSignal;
};

/** A last-sync time in the future means that the clock was set back, so it does not count. */
export function isSyncDue(lastBlogSyncAt: string | null, now: Date): boolean {
  if (lastBlogSyncAt === null) return true;
  const elapsedMs = now.getTime() - Date.parse(lastBlogSyncAt);
  return elapsedMs < 0 || elapsedMs >= MIN_SYNC_INTERVAL_MS;
}

/**
 * Updates the cache in one transaction, or records the failure in `lastError` and changes nothing
 * else. Starts no write after `signal` aborts. Rejects only if `lastError` cannot be stored either.
 */
export async function syncPosts(options: SyncOptions): Promise<void> {
  const { database, getCurrentTime, signal } = options;

  function writeUnlessAborted(write: (transaction: Queries) => Promise<void>): Promise<void> {
    return database.runTransaction(async (transaction) => {
      if (!signal.aborted) await write(transaction);
    });
  }

  const syncState = await getSyncState(database);
  try {
    const { posts, ids } = await fetchChanges(options, syncState.newestUpdatedAt);
    await writeUnlessAborted(async (transaction) => {
      await upsertPosts(transaction, posts);
      // The two routes are separate requests, so a new post can arrive before its id is listed.
      await removeMissingPosts(transaction, [...ids, ...posts.map((post) => post.id)]);
      await saveSyncState(transaction, {
        newestUpdatedAt: getNewestUpdatedAt(posts, syncState.newestUpdatedAt),
        lastBlogSyncAt: getCurrentTime().toISOString(),
        lastError: null,
      });
    });
  } catch (error) {
    await writeUnlessAborted((transaction) =>
      saveSyncState(transaction, { ...syncState, lastError: String(error) }),
    );
  }
}

/** Fetches the changes after `updatedAfter`, and every post if a listed id is still unknown. */
async function fetchChanges(
  { database, blogSource, signal }: SyncOptions,
  updatedAfter: string | null,
): ReturnType<BlogSource['fetchPosts']> {
  const changes = await blogSource.fetchPosts(updatedAfter, signal);
  if (updatedAfter === null) return changes;

  const cachedIds = await getPostIds(database);
  const knownIds = new Set([...cachedIds, ...changes.posts.map((post) => post.id)]);
  if (changes.ids.every((id) => knownIds.has(id))) return changes;

  // A CDN's copy of the full list can be older than the changes, so it does not replace them.
  const everything = await blogSource.fetchPosts(null, signal);
  return { posts: [...changes.posts, ...everything.posts], ids: changes.ids };
}

function getNewestUpdatedAt(posts: PublishedPost[], cursor: string | null): string | null {
  let newest = cursor;
  for (const { updatedAt } of posts) {
    if (newest === null || Date.parse(updatedAt) > Date.parse(newest)) newest = updatedAt;
  }
  return newest;
}
