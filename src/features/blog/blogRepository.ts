import type { Queries } from '../../database/database';
import type { PublishedPost } from './postSchema';

export type BlogPost = PublishedPost & { isRead: boolean };

export type SyncState = {
  /** The cursor: the newest `updatedAt` that the server has sent. */
  newestUpdatedAt: string | null;
  /** The time of the last successful sync, by the phone's clock. */
  lastBlogSyncAt: string | null;
  lastError: string | null;
};

type PostRow = Omit<PublishedPost, 'tags'> & { tagsJson: string; isRead: number };

export const INITIAL_SYNC_STATE: SyncState = {
  newestUpdatedAt: null,
  lastBlogSyncAt: null,
  lastError: null,
};

const MISSED_SYNC_LIMIT = 2;

/** Returns the cached posts, newest first. */
export async function getPosts(queries: Queries): Promise<BlogPost[]> {
  const rows = await queries.getRows<PostRow>(`
    SELECT id, slug, title, summary, body_markdown AS bodyMarkdown, tags_json AS tagsJson,
           published_at AS publishedAt, updated_at AS updatedAt, is_read AS isRead
    FROM blog_posts
    ORDER BY julianday(published_at) DESC, id`);
  return rows.map(({ tagsJson, isRead, ...post }) => ({
    ...post,
    tags: JSON.parse(tagsJson) as string[],
    isRead: isRead === 1,
  }));
}

export async function getPostIds(queries: Queries): Promise<string[]> {
  const rows = await queries.getRows<{ id: string }>('SELECT id FROM blog_posts');
  return rows.map((row) => row.id);
}

export function savePostAsRead(queries: Queries, id: string): Promise<void> {
  return queries.runStatement('UPDATE blog_posts SET is_read = 1 WHERE id = ?', [id]);
}

/** Keeps each post's read state, and ignores a copy that is older than the cached one. */
export function upsertPosts(queries: Queries, posts: PublishedPost[]): Promise<void> {
  // "WHERE true" stops SQLite from parsing ON CONFLICT as a join constraint.
  return queries.runStatement(
    `INSERT INTO blog_posts
       (id, slug, title, summary, body_markdown, tags_json, published_at, updated_at)
     SELECT value ->> 'id', value ->> 'slug', value ->> 'title', value ->> 'summary',
            value ->> 'bodyMarkdown', value -> 'tags', value ->> 'publishedAt', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       slug = excluded.slug,
       title = excluded.title,
       summary = excluded.summary,
       body_markdown = excluded.body_markdown,
       tags_json = excluded.tags_json,
       published_at = excluded.published_at,
       updated_at = excluded.updated_at
     WHERE julianday(excluded.updated_at) >= julianday(blog_posts.updated_at)`,
    [JSON.stringify(posts)],
  );
}

/** Counts a miss for each post not in `presentIds`, and deletes it at the second miss in a row. */
export async function removeMissingPosts(queries: Queries, presentIds: string[]): Promise<void> {
  const isPresent = 'id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(presentIds)];
  await queries.runStatement(
    `UPDATE blog_posts SET missed_sync_count = 0 WHERE missed_sync_count > 0 AND ${isPresent}`,
    parameters,
  );
  await queries.runStatement(
    `UPDATE blog_posts SET missed_sync_count = missed_sync_count + 1 WHERE NOT ${isPresent}`,
    parameters,
  );
  await queries.runStatement('DELETE FROM blog_posts WHERE missed_sync_count >= ?', [
    MISSED_SYNC_LIMIT,
  ]);
}

export async function getSyncState(queries: Queries): Promise<SyncState> {
  const [syncState] = await queries.getRows<SyncState>(`
    SELECT newest_updated_at AS newestUpdatedAt, last_blog_sync_at AS lastBlogSyncAt,
           last_error AS lastError
    FROM sync_state`);
  return syncState ?? INITIAL_SYNC_STATE;
}

export function saveSyncState(queries: Queries, syncState: SyncState): Promise<void> {
  return queries.runStatement(
    `REPLACE INTO sync_state (id, newest_updated_at, last_blog_sync_at, last_error)
     VALUES (1, ?, ?, ?)`,
    [syncState.newestUpdatedAt, syncState.lastBlogSyncAt, syncState.lastError],
  );
}
