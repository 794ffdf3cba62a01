import { getRegistrableDomain } from '../link/url';

export type UrlParts = {
  /** `http://`, `https://` or empty. */
  scheme: string;
  /** The user information and subdomains. */
  prefix: string;
  /** The registrable domain, or the scheme of a URL that is not a web URL. */
  domain: string;
  /** The port, path, query and fragment. */
  suffix: string;
};

// A scheme with a dot needs a slash after its colon, since `example.org:8080` has no scheme.
const NON_WEB_SCHEME = /^(?!https?:)(?:[a-z][a-z\d+-]*:|[a-z][a-z\d+.-]*:(?=\/))/i;
const WEB_AUTHORITY = /^(https?:\/\/)?([^/?#\\]*@)?(\[[^\]]*\]|[^:/?#\\]*)/i;

/**
 * Splits a serialised URL, or an address without a scheme, around the part that names its owner.
 * The four parts concatenate to `url`.
 *
 * @example splitUrlForDisplay('https://en.example.org/a') // 'https://', 'en.', 'example.org', '/a'
 * @example splitUrlForDisplay('tel:123') // '', '', 'tel:', '123'
 */
export function splitUrlForDisplay(url: string): UrlParts {
  const nonWebScheme = NON_WEB_SCHEME.exec(url)?.[0];
  if (nonWebScheme) {
    return { scheme: '', prefix: '', domain: nonWebScheme, suffix: url.slice(nonWebScheme.length) };
  }

  const [authority = '', scheme = '', userinfo = '', host = ''] = WEB_AUTHORITY.exec(url) ?? [];
  const lowerCaseHost = host.toLowerCase();
  const domainIndex = Math.max(0, lowerCaseHost.lastIndexOf(getRegistrableDomain(lowerCaseHost)));
  return {
    scheme,
    prefix: userinfo + host.slice(0, domainIndex),
    domain: host.slice(domainIndex),
    suffix: url.slice(authority.length),
  };
}

/** Keeps the last `maxLength` characters, since the end of a host is what identifies it. */
export function shortenFromFront(text: string, maxLength: number): string {
  return text.length > maxLength ? `…${text.slice(1 - maxLength)}` : text;
}
