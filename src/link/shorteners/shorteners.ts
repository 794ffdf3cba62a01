import type { ParsedUrl } from '../url';
import { createHostLookup } from '../tables/hostIndex';
import { SHORTENER_RULES, WARNING_PAGE_RULES } from './shortenerRules';

// A shortener's own pages: the home page, or a first path segment that services reserve.
const SERVICE_PAGE_PATTERN =
  /^\/(?:$|(?:a|about|abuse|api|app|blog|contact|docs|faq|features|help|index|login|pages|pricing|privacy|register|signup|support|terms)(?:\.php|\.html)?(?:\/|$))/;

const findShortenerRules = createHostLookup(SHORTENER_RULES);
const findWarningPageRules = createHostLookup(WARNING_PAGE_RULES);

export function isShortenerHost(hostname: string): boolean {
  return findShortenerRules(hostname).length > 0;
}

/**
 * @example 'https://bit.ly/3xAmPl3' // true
 * @example 'https://bitly.com/pages/pricing' // false
 */
export function isShortLink(url: ParsedUrl): boolean {
  return isShortenerHost(url.hostname) && !SERVICE_PAGE_PATTERN.test(url.pathname);
}

/** Returns true if a HEAD request to `url` can give another redirect than a browser gets. */
export function requiresGet(url: ParsedUrl): boolean {
  return findShortenerRules(url.hostname).some((rule) => rule.requiresGet);
}

/** Returns true for the page that a shortener shows in place of a link that it has flagged. */
export function isShortenerWarningPage(url: ParsedUrl): boolean {
  return findWarningPageRules(url.hostname).some((rule) => rule.path.test(url.pathname));
}
