import { toUnicode } from 'punycode/';

/** RFC 1035, section 2.3.4. */
const MAX_LABEL_LENGTH = 63;

/** @example splitHostname('www.example.org.') // ['www', 'example', 'org'] */
export function splitHostname(hostname: string): string[] {
  return hostname.split('.').filter((label) => label !== '');
}

/**
 * Returns the spelling that a reader sees. A label that is not valid Punycode stays as it is.
 *
 * @example decodeHostname('xn--bcher-kva.example') // 'bücher.example'
 */
export function decodeHostname(hostname: string): string {
  return splitHostname(hostname).map(decodeLabel).join('.');
}

function decodeLabel(label: string): string {
  // Decoding takes quadratic time, and a longer label cannot exist in the DNS.
  if (!label.startsWith('xn--') || label.length > MAX_LABEL_LENGTH) return label;
  try {
    return toUnicode(label);
  } catch {
    return label;
  }
}
