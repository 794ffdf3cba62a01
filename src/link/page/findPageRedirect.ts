import type { FetchResponse } from '../fetchNoRedirect';
import { isSameSite, parseUrl, removeFragment, type ParsedUrl } from '../url';
import { findScriptTargets } from './findScriptTargets';
import type { Page } from './parsePage';
import { parseRefresh } from './parseRefresh';

export type PageRedirect =
  | { kind: 'redirect'; redirectType: 'refresh' | 'script'; target: ParsedUrl }
  | { kind: 'unconfirmed'; reason: 'computedScript' | 'delayedRefresh' };

type ResolvedRefresh = { delaySeconds: number; target: ParsedUrl };

const MAX_REFRESH_DELAY_SECONDS = 10;

/** Returns where a browser would go after it has loaded `page` from `url`, or null if it stays. */
export function findPageRedirect(
  url: ParsedUrl,
  response: FetchResponse,
  page: Page,
): PageRedirect | null {
  const baseUrl = (page.baseHref !== null && parseUrl(page.baseHref, url.href)) || url;
  const isRedirectPage = page.isEmpty && !response.isTruncated;

  const refresh = findEarliest([
    resolveRefresh(response.headers.refresh ?? [], url, url),
    resolveRefresh(page.refreshValues, url, baseUrl),
    isRedirectPage ? resolveNoscriptRefresh(page, url, baseUrl) : null,
  ]);
  const isRefreshFollowed = refresh && refresh.delaySeconds <= MAX_REFRESH_DELAY_SECONDS;
  const scriptRedirect = isRedirectPage ? findScriptRedirect(page, url, baseUrl) : null;

  // A script runs before any refresh, so its target wins where the two differ.
  const hasOtherScriptTarget =
    scriptRedirect?.kind === 'redirect' && scriptRedirect.target.href !== refresh?.target.href;
  if (isRefreshFollowed && !hasOtherScriptTarget) {
    return { kind: 'redirect', redirectType: 'refresh', target: refresh.target };
  }
  if (scriptRedirect) return scriptRedirect;
  if (refresh && !isSameSite(refresh.target, url)) {
    return { kind: 'unconfirmed', reason: 'delayedRefresh' };
  }
  return null;
}

/** Of several refreshes, a browser performs the one whose delay ends first. */
function findEarliest<Item extends { delaySeconds: number }>(
  refreshes: (Item | null)[],
): Item | null {
  const validRefreshes = refreshes.filter((refresh) => refresh !== null);
  return validRefreshes.sort((left, right) => left.delaySeconds - right.delaySeconds)[0] ?? null;
}

function resolveRefresh(
  values: string[],
  url: ParsedUrl,
  baseUrl: ParsedUrl,
): ResolvedRefresh | null {
  const refresh = findEarliest(values.map(parseRefresh).filter((parsed) => parsed?.target));
  const target = refresh && resolveTarget(refresh.target, url, baseUrl);
  return target && { delaySeconds: refresh.delaySeconds, target };
}

/** A page that external scripts fill in uses a same-site refresh for its "enable JavaScript" help. */
function resolveNoscriptRefresh(
  page: Page,
  url: ParsedUrl,
  baseUrl: ParsedUrl,
): ResolvedRefresh | null {
  const refresh = resolveRefresh(page.noscriptRefreshValues, url, baseUrl);
  return refresh && page.hasExternalScript && isSameSite(refresh.target, url) ? null : refresh;
}

function findScriptRedirect(page: Page, url: ParsedUrl, baseUrl: ParsedUrl): PageRedirect | null {
  const [literal, ...otherLiterals] = new Set(page.scripts.flatMap(findScriptTargets));
  if (literal === undefined) return null;
  if (literal === null || otherLiterals.length > 0) {
    return { kind: 'unconfirmed', reason: 'computedScript' };
  }
  const target = resolveTarget(literal, url, baseUrl);
  return target && { kind: 'redirect', redirectType: 'script', target };
}

/** Returns null if `text` is not a URL or only reloads or scrolls the page at `url`. */
function resolveTarget(text: string, url: ParsedUrl, baseUrl: ParsedUrl): ParsedUrl | null {
  const target = parseUrl(text, baseUrl.href);
  return target && removeFragment(target.href) !== removeFragment(url.href) ? target : null;
}
