import { decodeAsciiEscapes, getRawValue, joinQuery, splitQuery, type RawUrl } from './rawUrl';

/** Returns the decoded target of a wrapper URL, or null if it is absent, malformed or ambiguous. */
export type TargetReader = (url: RawUrl) => string | null;

const BASE64_PATTERN = /^[\w+/-]*={0,2}$/;
const AMP_PATH_PATTERN = /^\/\w+\/(s\/)?([^/]+\.[^/]+(?:\/.*)?)$/;
const AMP_CACHE_KEYS = new Set(['amp_gsa', 'amp_js_v', 'amp_r', 'usqp']);

/**
 * Returns the undecoded value that the query gives for `keys`. Returns null if it gives two
 * different values, because servers differ in which one they use.
 */
export function getUniqueValue(url: RawUrl, keys: string[]): string | null {
  const [value = null, ...otherValues] = new Set(listValues(url, keys));
  return otherValues.length === 0 ? value : null;
}

function listValues(url: RawUrl, keys: string[]): string[] {
  return (
    splitQuery(url.search)
      // PHP ignores white space before a key.
      .filter((pair) => keys.includes(pair.key.replace(/^[+\s]+/, '')))
      .map((pair) => getRawValue(pair.text))
      .filter((value) => value !== '')
  );
}

function decodeFormValue(value: string): string {
  return decodeAsciiEscapes(value.replaceAll('+', ' '));
}

/** For a wrapper of the form `/out?url=https%3A%2F%2Fexample.org`. `keys` are in lower case. */
export function createQueryReader(...keys: string[]): TargetReader {
  return (url) => {
    const value = getUniqueValue(url, keys);
    return value === null ? null : decodeFormValue(value);
  };
}

/** For a wrapper whose parameter `key` holds `marker` and then the target in base64. */
export function createBase64QueryReader(key: string, marker = ''): TargetReader {
  return (url) => {
    const value = decodeAsciiEscapes(getUniqueValue(url, [key]) ?? '');
    const bytes = value.startsWith(marker) ? decodeBase64(value.slice(marker.length)) : null;
    return bytes === null ? null : escapeHighBytes(bytes);
  };
}

/** For a wrapper whose path holds the percent-encoded target, as the first group of `pattern`. */
export function createPathReader(pattern: RegExp): TargetReader {
  const globalPattern = new RegExp(pattern, 'g');
  return (url) => {
    const [match, secondMatch] = url.path.matchAll(globalPattern);
    return match?.[1] && !secondMatch ? decodeAsciiEscapes(match[1]) : null;
  };
}

/** For a wrapper of the form `/?https://example.org`. */
export function readWholeQuery(url: RawUrl): string {
  return url.search.slice(1);
}

/** Google uses `q` for the target, or for the search terms when `url` holds the target. */
export function readGoogleTarget(url: RawUrl): string | null {
  const hasOnlySearchTerms = listValues(url, ['q']).every(
    (value) => !/[./\\:]/.test(decodeFormValue(value)),
  );
  return (hasOnlySearchTerms ? createQueryReader('url') : createQueryReader('url', 'q'))(url);
}

/** Reads `/amp/s/example.org/a`, where "s/" means https. The viewer percent-encodes the target. */
export function readAmpViewerTarget(url: RawUrl): string | null {
  const target = getAmpPathTarget(url.path);
  if (target === null) return null;
  const decodedTarget = decodeAsciiEscapes(target);
  return decodedTarget.includes('?') ? decodedTarget : decodedTarget + url.search;
}

/** Reads `/c/s/example.org/a?b`. The cache adds parameters of its own to the target's query. */
export function readAmpCacheTarget(url: RawUrl): string | null {
  const target = getAmpPathTarget(url.path);
  const targetPairs = splitQuery(url.search).filter((pair) => !AMP_CACHE_KEYS.has(pair.key));
  return target === null ? null : target + joinQuery(targetPairs);
}

function getAmpPathTarget(path: string): string | null {
  const match = AMP_PATH_PATTERN.exec(path);
  return match && `${match[1] ? 'https' : 'http'}://${match[2]}`;
}

/** Decodes either base64 alphabet to a string of one character per byte. Null if malformed. */
export function decodeBase64(text: string): string | null {
  if (!BASE64_PATTERN.test(text)) return null;
  const digits = text.replaceAll('=', '').replaceAll('-', '+').replaceAll('_', '/');
  if (digits.length % 4 === 1) return null;
  return atob(digits.padEnd(Math.ceil(digits.length / 4) * 4, '='));
}

/** Percent-encodes the bytes above 0x7F in a string of one character per byte. */
export function escapeHighBytes(bytes: string): string {
  return bytes.replace(
    /[\x80-\xff]/g,
    (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}
