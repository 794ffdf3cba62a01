import { createHostLookup } from '../tables/hostIndex';
import { getRawKey, joinQuery, type QueryPair, type RawUrl } from '../rawUrl';
import { isSubscriptionPage } from './isSubscriptionPage';
import { getPairMatcher } from './pairMatcher';
import { GENERAL_KEYS, RECIPIENT_KEYS } from './rules/generalTrackers';
import { SITE_RULES } from './rules/siteRules';
import type { KeyList, SiteRule } from './rules/types';

const findSiteRules = createHostLookup(SITE_RULES);

/** Removes the trackers from `url`, whose query is `pairs`, and keeps every other byte. */
export function removeTrackers(
  url: RawUrl,
  pairs: QueryPair[],
): { cleanedUrl: string; removedParams: string[] } {
  const siteRules = findSiteRules(url.host);
  const { path, removedNames } = removePathTrackers(url.path, siteRules);
  const keptPairs = getKeptPairs({ ...url, path }, pairs, siteRules);

  const keptPairSet = new Set(keptPairs);
  const removedKeys = pairs
    .filter((pair) => !keptPairSet.has(pair))
    .map((pair) => getRawKey(pair.text));
  const search = removedKeys.length === 0 ? url.search : joinQuery(keptPairs);
  return {
    cleanedUrl: url.prefix + path + search + url.hash,
    removedParams: [...new Set([...removedNames, ...removedKeys])],
  };
}

function removePathTrackers(originalPath: string, siteRules: SiteRule[]) {
  let path = originalPath;
  const removedNames: string[] = [];
  for (const { pathTracker } of siteRules) {
    if (pathTracker && path.search(pathTracker.pattern) !== -1) {
      path = path.replace(pathTracker.pattern, '') || '/';
      removedNames.push(pathTracker.name);
    }
  }
  return { path, removedNames };
}

function getKeptPairs(url: RawUrl, pairs: QueryPair[], siteRules: SiteRule[]): QueryPair[] {
  const remainingPairs = omitPairs(pairs, GENERAL_KEYS);

  let contentPairs = omitPairs(remainingPairs, RECIPIENT_KEYS);
  for (const rule of siteRules) {
    if (rule.path && !rule.path.test(url.path)) continue;
    contentPairs = omitPairs(contentPairs, rule.keys, rule.keptPair);
  }

  // A subscription page may find its subscriber by a recipient key or by one of the site's keys.
  const needsRemainingPairs =
    contentPairs.length < remainingPairs.length && isSubscriptionPage(url, contentPairs);
  return needsRemainingPairs ? remainingPairs : contentPairs;
}

function omitPairs(pairs: QueryPair[], keyList: KeyList, keptPair?: RegExp): QueryPair[] {
  const isListed = getPairMatcher(keyList);
  return pairs.filter((pair) => !isListed(pair) || keptPair?.test(pair.text));
}
