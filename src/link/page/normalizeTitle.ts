const MAX_TITLE_LENGTH = 200;

// Bidirectional embeddings, overrides and isolates can make a title read as other text.
const CONTROL_CHARACTERS = /(?!\s)\p{Cc}|[\u202a-\u202e\u2066-\u2069]/gu;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Turns the text of a `<title>` element into one line for display. Returns null if it is blank. */
export function normalizeTitle(text: string): string | null {
  const line = text.replace(CONTROL_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  const title = line.slice(0, MAX_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '').trimEnd();
  return title === '' ? null : title;
}
