import { parse as parseHostname } from 'tldts';

import { parseUrl, type ParsedUrl } from '../url';
import { removeInvisibleCharacters } from './removeInvisibleCharacters';

const WEB_SCHEME = /^https?:\/\//i;
// "example.org:8080" and "localhost:3000" have a port, not a scheme.
const OTHER_SCHEME = /^[a-z][a-z\d+-]*:(?!\d)|^[^/]*:\/\//i;
// With a path after it, "name@host" is a link that hides its host behind userinfo.
const EMAIL_ADDRESS = /^[^/?#]*@[^/?#]*([?#]|$)/;

// Special-use names (RFC 6761, RFC 6762), which the Public Suffix List does not contain.
const SPECIAL_USE_TLD = /(^|\.)localhost$|\.(example|internal|local|test)$/;

/**
 * Parses the whole of `text` as one http or https address and returns it serialised, or null.
 * Without a scheme, `https://` is added and the host must be an IP address or have a real TLD.
 *
 * @example parseWebAddress(' Example.org/A ') // 'https://example.org/A'
 * @example parseWebAddress('name@example.org') // null
 */
export function parseWebAddress(text: string): string | null {
  const address = removeInvisibleCharacters(text).trim();
  if (/\s/.test(address)) return null;
  if (WEB_SCHEME.test(address)) return parseUrl(address)?.href ?? null;
  if (OTHER_SCHEME.test(address) || EMAIL_ADDRESS.test(address)) return null;

  const url = parseUrl(`https://${address}`);
  return url && hasPlausibleHost(url, address) ? url.href : null;
}

function hasPlausibleHost({ hostname }: ParsedUrl, address: string): boolean {
  if (hostname.startsWith('[')) return true;
  const name = hostname.replace(/\.$/, '');
  const { isIp, isIcann } = parseHostname(name, { extractHostname: false });
  // The URL parser reads any number, such as "3.14", as an IPv4 address. Require all four parts.
  if (isIp) return address.includes(name);
  if (name.split('.').includes('')) return false;
  return SPECIAL_USE_TLD.test(name) || (isIcann === true && name.includes('.'));
}
