import { joinQuery, type QueryPair, type RawUrl } from '../rawUrl';

const UNSUBSCRIBE_PATTERN =
  /unsub(?:scri|\b)|opt[-_]?out|abmeld|abbestell|afmeld|desabonn|desinscri|descadastr|darse-de-baja/i;

// These words are common in article titles, so they count only at the end of a label or segment.
const SETTINGS_PATTERN =
  /(?:preferences?|subscriptions?|webview)(?:[-_]?cent(?:er|re))?(?:[/.]|$)/i;

/**
 * Returns true for a page where a mail's recipient unsubscribes, sets preferences or reads the mail
 * online. `contentPairs` is the query without trackers, whose values say nothing about the page.
 *
 * @example 'https://example.org/email-preferences' // true
 * @example 'https://example.org/news/subscription-prices-rise' // false
 */
export function isSubscriptionPage(url: RawUrl, contentPairs: QueryPair[]): boolean {
  const location = url.host + url.path;
  return (
    SETTINGS_PATTERN.test(location) ||
    UNSUBSCRIBE_PATTERN.test(location + joinQuery(contentPairs) + url.hash)
  );
}
