import type { FetchResponse } from '../fetchNoRedirect';
import { isWebUrl, parseUrl, removeFragment, type ParsedUrl } from '../url';

export function isRedirectStatus(status: number): boolean {
  return status >= 300 && status < 400;
}

/**
 * Returns the URL that a 3xx `response` to `url` points to. Returns null for any other status, and
 * for a Location that is missing, blank, malformed or contradicted by a second one.
 */
export function resolveLocation(url: ParsedUrl, response: FetchResponse): ParsedUrl | null {
  if (!isRedirectStatus(response.status)) return null;
  const [location, ...otherLocations] = new Set(response.headers.location);
  if (!location?.trim() || otherLocations.length > 0) return null;

  const target = parseUrl(location, url.href);
  if (!target || !isWebUrl(target) || target.href.includes('#')) return target;
  // A Location without a fragment inherits the request's (RFC 9110, section 10.2.2).
  const fragment = url.href.slice(removeFragment(url.href).length);
  return fragment === '' ? target : parseUrl(target.href + fragment);
}
