import { getDomain } from 'tldts';
import { URL } from 'whatwg-url-minimum';

export type ParsedUrl = URL;

/** Parses `text` by the WHATWG URL Standard, relative to `baseUrl`. Returns null if invalid. */
export function parseUrl(text: string, baseUrl?: string): ParsedUrl | null {
  return URL.parse(text, baseUrl);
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
