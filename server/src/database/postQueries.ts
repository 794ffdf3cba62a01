import type { Pool } from 'pg';

import type { PublishedPost } from '../../../src/features/blog/postSchema';

type PostRow = Omit<PublishedPost, 'publishedAt' | 'updatedAt'> & {
  publishedAt: Date;
  updatedAt: Date;
};

/** Returns the published posts updated after `updatedAfter` (all of them if null), newest first. */
export async function getPosts(pool: Pool, updatedAfter: Date | null): Promise<PublishedPost[]> {
  const { rows } = await pool.query<PostRow>(
    `SELECT id, slug, title, summary, body_markdown AS "bodyMarkdown", tags,
            published_at AS "publishedAt", updated_at AS "updatedAt"
     FROM posts
     WHERE published_at <= now() AND updated_at > $1
     ORDER BY published_at DESC, id`,
    [updatedAfter ?? '-infinity'],
  );
  return rows.map((row) => ({
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
}

export async function getPostIds(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ id: string }>(
    'SELECT id FROM posts WHERE published_at <= now() ORDER BY id',
  );
  return rows.map((row) => row.id);
}
