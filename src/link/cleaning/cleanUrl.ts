import { isWebLink, splitQuery, splitWebUrl } from '../rawUrl';
import { findWrapperRule, unwrapUrl } from '../wrappers/unwrapUrl';
import { hasSignature } from './hasSignature';
import { removeTrackers } from './removeTrackers';

type CleaningResult = {
  cleanedUrl: string;
  /** The key of each removed tracker as written in the URL, in order and without repeats. */
  removedParams: string[];
  /** True if `cleanedUrl` has a signature, so nothing was removed from it. */
  isSignedUrl: boolean;
};

// Each layer costs a pass over the URL, so the limit keeps the total time linear in its length.
const MAX_WRAPPER_DEPTH = 10;

/**
 * Unwraps the serialised URL `url`, then removes its trackers. Every other byte is kept, and a URL
 * that is not http(s) is returned unchanged. Idempotent, and never throws.
 *
 * @example cleanUrl('https://example.org/a?id=5&utm_source=x#top') // 'https://example.org/a?id=5#top'
 */
export function cleanUrl(url: string): CleaningResult {
  const targetUrl = getInnermostWebUrl(url);
  const rawUrl = splitWebUrl(targetUrl);
  // A wrapper that could not be decoded may need any of its parameters.
  if (!rawUrl || findWrapperRule(rawUrl)) {
    return { cleanedUrl: targetUrl, removedParams: [], isSignedUrl: false };
  }

  const pairs = splitQuery(rawUrl.search);
  if (hasSignature(pairs)) return { cleanedUrl: targetUrl, removedParams: [], isSignedUrl: true };
  return { ...removeTrackers(rawUrl, pairs), isSignedUrl: false };
}

/** Returns `url` itself past the depth limit, since a partial result would not be idempotent. */
function getInnermostWebUrl(url: string): string {
  let currentUrl = url;
  for (let depth = 0; depth <= MAX_WRAPPER_DEPTH; depth++) {
    const targetUrl = unwrapUrl(currentUrl)?.targetUrl;
    if (targetUrl === undefined || !isWebLink(targetUrl)) return currentUrl;
    currentUrl = targetUrl;
  }
  return url;
}
