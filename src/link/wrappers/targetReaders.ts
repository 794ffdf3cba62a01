import { decodeBase64, escapeHighBytes } from './base64';
import { decodeAsciiEscapes, getRawKey, getRawValue, splitQuery, type RawUrl } from '../rawUrl';

/** Returns the decoded target of a wrapper URL, or null if it is absent, malformed or ambiguous. */
export type TargetReader = (url: RawUrl) => string | null;

const SCHEME_PATTERN = /^[a-z][a-z\d+-]*:/i;

/**
 * Returns the undecoded value that the query gives for one of `keys`. Returns null if it gives two
 * different values, because servers differ in which one they use.
 */
export function getUniqueValue(url: RawUrl, keys: string[]): string | null {
  const pairTexts = findCandidatePairs(url, keys);
  const exactPairText = pairTexts.find((text) => keys.includes(getRawKey(text)));
  const valueCount = new Set(pairTexts.map(getRawValue)).size;
  return exactPairText !== undefined && valueCount === 1 ? getRawValue(exactPairText) : null;
}

/**
 * Returns the non-empty pairs that some server would read as one of `keys`: ASP.NET ignores the
 * case of a key, and PHP the white space before it.
 */
function findCandidatePairs(url: RawUrl, keys: string[]): string[] {
  const lowerCaseKeys = keys.map((key) => key.toLowerCase());
  return splitQuery(url.search)
    .filter((pair) => lowerCaseKeys.includes(pair.key.replace(/^[+\s]+/, '')))
    .map((pair) => pair.text)
    .filter((text) => getRawValue(text) !== '');
}

function readFormValue(url: RawUrl, keys: string[]): string | null {
  const value = getUniqueValue(url, keys);
  return value === null ? null : decodeAsciiEscapes(value.replaceAll('+', ' '));
}

/** For a wrapper of the form `/out?url=https%3A%2F%2Fexample.org`. */
export function createQueryReader(...keys: string[]): TargetReader {
  return (url) => readFormValue(url, keys);
}

/** For a wrapper whose parameter `key` holds `marker` and then the target in base64. */
export function createBase64QueryReader(key: string, marker = ''): TargetReader {
  return (url) => {
    const value = getUniqueValue(url, [key]);
    if (!value?.startsWith(marker)) return null;
    const bytes = decodeBase64(decodeAsciiEscapes(value.slice(marker.length)));
    return bytes === null ? null : escapeHighBytes(bytes);
  };
}

/** For a wrapper whose path holds the percent-encoded target, as the first group of `pattern`. */
export function createPathReader(pattern: RegExp): TargetReader {
  return (url) => {
    const [match, secondMatch] = url.path.matchAll(new RegExp(pattern, 'g'));
    return match?.[1] && !secondMatch ? decodeAsciiEscapes(match[1]) : null;
  };
}

/** For a wrapper whose target follows `separator` in the path, percent-encoded or as it is. */
export function createPathSuffixReader(separator: RegExp): TargetReader {
  return (url) => {
    const [, suffix, secondSuffix] = url.path.split(separator);
    if (!suffix || secondSuffix !== undefined) return null;
    return (SCHEME_PATTERN.test(suffix) ? suffix : decodeAsciiEscapes(suffix)) + url.search;
  };
}

/** For a wrapper of the form `/?https://example.org`. */
export function readWholeQuery(url: RawUrl): string {
  return url.search.slice(1);
}

/** Google uses `q` for the target, or for the search terms when `url` holds the target. */
export function readGoogleTarget(url: RawUrl): string | null {
  const hasAddressInQ = findCandidatePairs(url, ['q']).some((text) =>
    /[./\\:]/.test(decodeAsciiEscapes(text)),
  );
  return readFormValue(url, hasAddressInQ ? ['url', 'q'] : ['url']);
}

/** ShareASale's links leave out the target's scheme, and it redirects to http. */
export function readShareASaleTarget(url: RawUrl): string | null {
  const target = readFormValue(url, ['urllink']);
  return target === null || SCHEME_PATTERN.test(target) ? target : `http://${target}`;
}
