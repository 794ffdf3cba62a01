/**
 * `content` is the exact encoded payload. `search_text` is derived from the label and the content,
 * without any password. The index serves the list's order and its keyset pagination.
 */
export const CREATE_QR_CODES = `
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
`;
