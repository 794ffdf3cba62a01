import { createHostLookup } from '../wrappers/hostIndex';
import { getRawKey, joinQuery, type QueryPair, type RawUrl } from '../wrappers/rawUrl';
import { getKeyMatcher } from './keyMatcher';
import { GENERAL_KEYS, RECIPIENT_KEYS } from './rules/generalTrackers';
import { SITE_RULES } from './rules/siteRules';
import type { SiteRule } from './rules/types';

// Pages that identify the subscriber by a mail tracker: unsubscribe, preferences and web view.
const SUBSCRIPTION_PAGE_PATTERN =
  /unsub|opt[-_]?(?:out|in\b)|preference|subscription|web[-_]?view|abmeld|abbestell|desabonn|desinscri|darse-de-baja|descadastr|afmeld/i;

const findSiteRules = createHostLookup(SITE_RULES);

/** Removes the trackers from `url`, whose query is `pairs`, and keeps every other byte. */
export function removeTrackers(
  url: RawUrl,
  pairs: QueryPair[],
): { cleanedUrl: string; removedParams: string[] } {
  const siteRules = findSiteRules(url.host);
  const { path, removedNames } = removePathTrackers(url.path, siteRules);
  const trackerPairs = findTrackerPairs({ ...url, path }, pairs, siteRules);

  const search =
    trackerPairs.size === 0
      ? url.search
      : joinQuery(pairs.filter((pair) => !trackerPairs.has(pair)));
  for (const pair of trackerPairs) removedNames.add(getRawKey(pair.text));
  return { cleanedUrl: url.prefix + path + search + url.hash, removedParams: [...removedNames] };
}

function removePathTrackers(originalPath: string, siteRules: SiteRule[]) {
  let path = originalPath;
  const removedNames = new Set<string>();
  for (const { pathTracker } of siteRules) {
    if (pathTracker && path.search(pathTracker.pattern) !== -1) {
      path = path.replace(pathTracker.pattern, '') || '/';
      removedNames.add(pathTracker.name);
    }
  }
  return { path, removedNames };
}

function findTrackerPairs(url: RawUrl, pairs: QueryPair[], siteRules: SiteRule[]): Set<QueryPair> {
  const isRecipientKey = getKeyMatcher(RECIPIENT_KEYS);
  const matchers = [getKeyMatcher(GENERAL_KEYS), isRecipientKey];
  for (const rule of siteRules) {
    if (rule.path?.test(url.path) ?? true) matchers.push(getKeyMatcher(rule.keys));
  }
  const trackerPairs = new Set(
    pairs.filter((pair) => matchers.some((matcher) => matcher(pair.key))),
  );

  const recipientPairs = [...trackerPairs].filter((pair) => isRecipientKey(pair.key));
  if (recipientPairs.length > 0) {
    const contentQuery = joinQuery(pairs.filter((pair) => !trackerPairs.has(pair)));
    if (SUBSCRIPTION_PAGE_PATTERN.test(url.host + url.path + contentQuery + url.hash)) {
      for (const pair of recipientPairs) trackerPairs.delete(pair);
    }
  }
  return trackerPairs;
}
