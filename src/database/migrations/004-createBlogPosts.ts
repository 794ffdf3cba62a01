/**
 * `missed_sync_count` counts the consecutive successful syncs in which the server did not list the
 * post. `sync_state` has at most one row, and none before the first sync.
 */
export const CREATE_BLOG_POSTS = `
  CREATE TABLE blog_posts (
    id TEXT PRIMARY KEY,
    slug TEXT NOT NULL,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    tags_json TEXT NOT NULL,
    published_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    is_read INTEGER NOT NULL DEFAULT 0,
    missed_sync_count INTEGER NOT NULL DEFAULT 0,
    body_markdown TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    newest_updated_at TEXT,
    last_blog_sync_at TEXT,
    last_error TEXT
  ) STRICT;
`;
