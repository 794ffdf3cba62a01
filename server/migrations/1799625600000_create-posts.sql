-- Up Migration

-- The timestamps have millisecond precision, like the JSON that carries them. With microseconds, a
-- post would be newer than the cursor made from its own updatedAt, and every sync would resend it.
CREATE TABLE posts (
  id text PRIMARY KEY,
  slug text NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  body_markdown text NOT NULL,
  tags text[] NOT NULL,
  published_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3) NOT NULL,
  -- A scheduled post changes, for a reader, at the moment it appears.
  updated_at timestamptz(3) GENERATED ALWAYS AS (GREATEST(edited_at, published_at)) STORED
);

CREATE INDEX posts_updated_at_index ON posts (updated_at);

-- Down Migration

DROP TABLE posts;
