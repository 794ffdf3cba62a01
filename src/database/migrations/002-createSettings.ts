/** A setting without a row has its default value. */
export const CREATE_SETTINGS = `
  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    is_enabled INTEGER NOT NULL
  ) STRICT;
`;
