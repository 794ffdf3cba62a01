/** The parts of an http(s) URL. Nothing is decoded, so joining them restores every byte. */
export type RawUrl = {
  /** The scheme, user information, host and port. */
  prefix: string;
  /** In lower case, with the port if the URL has one. */
  host: string;
  path: string;
  /** With its leading "?", or empty. */
  search: string;
  /** With its leading "#", or empty. */
  hash: string;
};

export type QueryPair = {
  /** The pair as written in the URL. */
  text: string;
  /** The key, decoded, in lower case and without the "amp;" that a link copied from HTML has. */
  key: string;
};

// As in the URL Standard, a backslash ends the authority and the host follows its last "@".
const WEB_URL_PATTERN = /^(https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]*))([^?#]*)([^#]*)/i;
const ASCII_ESCAPES_PATTERN = /(?:%[0-7][\da-f])+/gi;

/**
 * Splits a serialised URL without the URL parser, which is slow on Hermes. Returns null unless the
 * scheme is http or https.
 */
export function splitWebUrl(url: string): RawUrl | null {
  const match = WEB_URL_PATTERN.exec(url);
  if (!match) return null;
  return {
    prefix: match[1] ?? '',
    host: (match[2] ?? '').toLowerCase(),
    path: match[3] ?? '',
    search: match[4] ?? '',
    hash: url.slice(match[0].length),
  };
}

/** Returns true if the serialised `url` is http or https. */
export function isWebLink(url: string): boolean {
  return splitWebUrl(url) !== null;
}

/** Splits on "&", because URLSearchParams would re-encode the pairs when they are joined again. */
export function splitQuery(search: string): QueryPair[] {
  if (search === '') return [];
  return search
    .slice(1)
    .split('&')
    .map((text) => ({ text, key: normalizeKey(getRawKey(text)) }));
}

function normalizeKey(rawKey: string): string {
  const key = decodeAsciiEscapes(rawKey).toLowerCase();
  return key.startsWith('amp;') ? key.slice('amp;'.length) : key;
}

export function getRawKey(pairText: string): string {
  const separatorIndex = pairText.indexOf('=');
  return separatorIndex === -1 ? pairText : pairText.slice(0, separatorIndex);
}

export function getRawValue(pairText: string): string {
  return pairText.slice(getRawKey(pairText).length + 1);
}

/** Returns the `search` part that holds `pairs`, with no "?" if the query is empty. */
export function joinQuery(pairs: QueryPair[]): string {
  const query = pairs.map((pair) => pair.text).join('&');
  return query === '' ? '' : `?${query}`;
}

/**
 * Removes one level of percent-encoding from an embedded URL. Bytes above 0x7F stay encoded, as a
 * browser would send them, so text in a legacy charset survives and no input throws.
 *
 * @example decodeAsciiEscapes('%2Fcaf%E9%3F100%') // '/caf%E9?100%'
 */
export function decodeAsciiEscapes(text: string): string {
  return text.includes('%') ? text.replace(ASCII_ESCAPES_PATTERN, decodeURIComponent) : text;
}
