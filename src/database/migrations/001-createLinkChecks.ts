/** `result_json` is the whole `LinkCheck`; no query filters on its other fields. */
export const CREATE_LINK_CHECKS = `
  CREATE TABLE link_checks (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    input_url TEXT NOT NULL UNIQUE,
    result_json TEXT NOT NULL
  ) STRICT;
`;
