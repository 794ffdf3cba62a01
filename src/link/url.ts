import { toASCII, toUnicode } from 'punycode/';
import { getDomain } from 'tldts';
import { URL } from 'whatwg-url-minimum';

export type ParsedUrl = URL;

// A DNS name has at most 253 characters. The margin is for percent-encoding.
const MAX_UNICODE_HOST_LENGTH = 1024;
const RAW_HOST = /^[^!-~]*(?:(?:https?|wss?|ftp|file):[/\\]*|[/\\]{2,})(?:[^/\\?#]*@)?([^/\\?#]*)/i;

const CHEROKEE_LETTER = /[\u13a0-\u13fd\uab70-\uabbf]/;
const CHEROKEE_SMALL_LETTERS = /[\u13f8-\u13fd\uab70-\uabbf]/g;

/** Parses `text` by the WHATWG URL Standard, relative to `baseUrl`. Returns null if invalid. */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | null {
  if (hasOversizedUnicodeHost(text)) return null;
  const url = URL.parse(text, baseUrl);
  if (url && isWebUrl(url) && CHEROKEE_LETTER.test(text)) {
    url.hostname = capitalizeCherokee(url.hostname);
  }
  return url;
}

/** Punycode encoding is quadratic, so a huge host in a pasted text or a page would block the app. */
function hasOversizedUnicodeHost(text: string): boolean {
  if (text.length <= MAX_UNICODE_HOST_LENGTH) return false;
  const host = RAW_HOST.exec(text.replace(/[\t\n\r]/g, ''))?.[1] ?? '';
  return host.length > MAX_UNICODE_HOST_LENGTH && /[^ -~]|%/.test(host);
}

/**
 * The URL library lower-cases a host, but browsers case-fold it (UTS #46), which turns Cherokee
 * letters into capitals. Several of those resemble Latin letters and appear in look-alike hosts.
 */
function capitalizeCherokee(hostname: string): string {
  try {
    return toASCII(
      toUnicode(hostname).replace(CHEROKEE_SMALL_LETTERS, (letter) => letter.toUpperCase()),
    );
  } catch {
    // An "xn--" label was typed as malformed punycode, so the host cannot resolve either way.
    return hostname;
  }
}

/** Parses an absolute URL that the caller has already validated. */
export function requireUrl(text: string): ParsedUrl {
  const url = parseUrl(text);
  if (!url) throw new TypeError(`Expected an absolute URL, but text is "${text}".`);
  return url;
}

/** Throws unless `text` is an absolute http or https URL. */
export function requireWebUrl(text: string): ParsedUrl {
  const url = parseUrl(text);
  if (!url || !isWebUrl(url)) throw new TypeError('url must be an http or https URL.');
  return url;
}

export function isWebUrl(url: ParsedUrl): boolean {
  return url.protocol === 'https:' || url.protocol === 'http:';
}

/**
 * Returns the part of `hostname` that one owner controls, or `hostname` itself if it has none.
 *
 * @example getRegistrableDomain('shop.example.co.uk') // 'example.co.uk'
 * @example getRegistrableDomain('alice.github.io') // 'alice.github.io'
 * @example getRegistrableDomain('192.0.2.1') // '192.0.2.1'
 */
export function getRegistrableDomain(hostname: string): string {
  // A trailing dot marks a fully qualified name and does not change the owner.
  const relativeHostname = hostname.replace(/\.$/, '');
  return (
    getDomain(relativeHostname, { allowPrivateDomains: true, extractHostname: false }) ??
    relativeHostname
  );
}

export function isSameSite(left: ParsedUrl, right: ParsedUrl): boolean {
  return getRegistrableDomain(left.hostname) === getRegistrableDomain(right.hostname);
}

/** In a serialised URL, the first "#" always starts the fragment. */
export function removeFragment(href: string): string {
  const fragmentIndex = href.indexOf('#');
  return fragmentIndex === -1 ? href : href.slice(0, fragmentIndex);
}

/** Returns a web URL without its userinfo and fragment, which never leave the device. */
export function getRequestUrl(url: ParsedUrl): string {
  const href = removeFragment(url.href);
  const pathIndex = href.indexOf('/', `${url.protocol}//`.length);
  return url.origin + href.slice(pathIndex);
}
