import type { Client } from 'pg';

import type { SourcePost } from '../postFiles/parsePostFile';

export type PublishResult = { addedIds: string[]; updatedIds: string[]; removedIds: string[] };

// Later than every updatedAt that a reader has seen, even within one millisecond or after the
// database's clock is set back. Scheduled posts have not been seen, so their dates do not count.
const EDIT_TIME_SQL = `
  SELECT GREATEST(
    clock_timestamp()::timestamptz(3),
    max(edited_at),
    max(published_at) FILTER (WHERE published_at <= clock_timestamp())
  ) + interval '1 millisecond' AS "editedAt"
  FROM posts`;

const UPSERT_SQL = `
  INSERT INTO posts (id, slug, title, summary, body_markdown, tags, published_at, edited_at)
  SELECT id, slug, title, summary, "bodyMarkdown", tags, "publishedAt", $2
  FROM json_to_recordset($1) AS source (
    id text, slug text, title text, summary text, "bodyMarkdown" text, tags text[],
    "publishedAt" timestamptz
  )
  ON CONFLICT (id) DO UPDATE SET
    title = excluded.title,
    summary = excluded.summary,
    body_markdown = excluded.body_markdown,
    tags = excluded.tags,
    published_at = excluded.published_at,
    edited_at = excluded.edited_at
  WHERE (posts.title, posts.summary, posts.body_markdown, posts.tags, posts.published_at)
    <> (excluded.title, excluded.summary, excluded.body_markdown, excluded.tags, excluded.published_at)
  RETURNING id`;

/** Makes the table match `posts`, in one transaction. Only a changed post gets a new `updatedAt`. */
export async function publishPosts(client: Client, posts: SourcePost[]): Promise<PublishResult> {
  await client.query('BEGIN');
  try {
    // Readers wait from before the edit time is taken until the commit. Otherwise a reader could
    // get a scheduled post that came due in between, and move its cursor past the uncommitted
    // edits. The timeout limits how long they queue behind a backup that holds the table.
    await client.query("SET LOCAL lock_timeout = '3s'");
    await client.query('LOCK TABLE posts IN ACCESS EXCLUSIVE MODE');
    const result = await replacePosts(client, posts);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  }
}

async function replacePosts(client: Client, posts: SourcePost[]): Promise<PublishResult> {
  async function queryIds(sql: string, parameters: unknown[] = []): Promise<string[]> {
    const { rows } = await client.query<{ id: string }>(sql, parameters);
    return rows.map((row) => row.id);
  }

  const { rows } = await client.query<{ editedAt: Date }>(EDIT_TIME_SQL);
  const existingIds = new Set(await queryIds('SELECT id FROM posts'));
  const writtenIds = await queryIds(UPSERT_SQL, [JSON.stringify(posts), rows[0]?.editedAt]);
  const removedIds = await queryIds('DELETE FROM posts WHERE id <> ALL ($1) RETURNING id', [
    posts.map((post) => post.id),
  ]);
  return {
    addedIds: writtenIds.filter((id) => !existingIds.has(id)),
    updatedIds: writtenIds.filter((id) => existingIds.has(id)),
    removedIds,
  };
}
