-- A database as a phone with schema version 4 holds it. Never edit this file: add another.

CREATE TABLE link_checks (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  input_url TEXT NOT NULL UNIQUE,
  result_json TEXT NOT NULL
) STRICT;
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  is_enabled INTEGER NOT NULL
) STRICT;
CREATE TABLE qr_codes (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('url', 'password', 'text')),
  content TEXT NOT NULL,
  label TEXT,
  error_correction TEXT NOT NULL,
  search_text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  last_used_at TEXT NOT NULL,
  UNIQUE (type, content)
) STRICT;
CREATE INDEX qr_codes_by_last_use ON qr_codes (last_used_at, id);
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
PRAGMA user_version = 4;

INSERT INTO link_checks VALUES (1, 'check-1', 'https://go.trails.example/3kWalks', '{
  "id": "check-1",
  "inputUrl": "https://go.trails.example/3kWalks",
  "finalUrl": "https://en.trails.example/wiki/Hiking?utm_source=news&utm_medium=email&fbclid=Iw4R2x",
  "hops": [
    {
      "index": 0,
      "url": "https://go.trails.example/3kWalks",
      "statusCode": 301,
      "location": "https://trails.example/wiki/Hiking?utm_source=news&utm_medium=email&fbclid=Iw4R2x",
      "redirectType": "http"
    },
    {
      "index": 1,
      "url": "https://trails.example/wiki/Hiking?utm_source=news&utm_medium=email&fbclid=Iw4R2x",
      "statusCode": 302,
      "location": "https://en.trails.example/wiki/Hiking?utm_source=news&utm_medium=email&fbclid=Iw4R2x",
      "redirectType": "http"
    },
    {
      "index": 2,
      "url": "https://en.trails.example/wiki/Hiking?utm_source=news&utm_medium=email&fbclid=Iw4R2x",
      "statusCode": 200,
      "location": null,
      "redirectType": null
    }
  ],
  "redirectCount": 2,
  "isSecure": true,
  "pageTitle": "Hiking - Trails",
  "warnings": [],
  "safetyLevel": "ok",
  "cleanedUrl": "https://en.trails.example/wiki/Hiking",
  "removedParams": [
    "utm_source",
    "utm_medium",
    "fbclid"
  ],
  "isSignedUrl": false,
  "isSignInRequired": false,
  "blockingWarningCode": null,
  "allowedWarningCodes": [],
  "status": "done",
  "errorCode": null,
  "durationMs": 120,
  "createdAt": "2027-01-11T09:00:00.000Z"
}');
INSERT INTO settings VALUES ('maskPasswords', 0);
INSERT INTO qr_codes VALUES ('code-1', 'password', 'WIFI:T:WPA;S:Home;P:secret;;', 'Upstairs', 'M',
  'upstairs password home', '2027-01-11T09:00:00.000Z', '2027-01-11T09:00:00.000Z');
INSERT INTO blog_posts VALUES ('post-1', 'post-1', 'Saved tip', 'Summary', '["links"]',
  '2027-01-08T12:00:00.000Z', '2027-01-08T12:00:00.000Z', 1, 0, 'Saved body');
INSERT INTO sync_state VALUES (1, '2027-01-08T12:00:00.000Z', '2027-01-11T09:00:00.000Z', NULL);
