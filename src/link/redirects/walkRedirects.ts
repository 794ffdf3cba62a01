import { requiresGet } from '../shorteners/shorteners';
import type { AllowableWarningCode, BlockingWarningCode, Hop } from '../types';
import { isSameSite, type ParsedUrl } from '../url';
import { getBlockingWarningCode } from '../warnings/blocking/getBlockingWarningCode';
import { createHop, findWrapperRedirect } from './hops';
import { createHttpSession, type HttpSessionOptions } from './httpSession';
import { MAX_HOP_COUNT } from './limits';
import { EMPTY_OUTCOME, requestHop, requestHopWithGet, type HopOutcome } from './requestHop';
import { findProtectedUrl, isSignInAddress } from './signIn';

export type WalkOptions = HttpSessionOptions & {
  /** The blocking rules that the user has overridden with "Check anyway". */
  allowedWarningCodes?: AllowableWarningCode[];
  /** Uses GET for every hop, for servers that never answer HEAD. */
  shouldSkipHead?: boolean;
  /** Called before each hop is requested, with the finished hops followed by the pending one. */
  onProgress?(hops: Hop[]): void;
};

type Visit = HopOutcome & { blockingWarningCode?: BlockingWarningCode };

/** The hops, and the outcome of the last one. */
export type Walk = Visit & {
  hops: Hop[];
  lastUrl: ParsedUrl;
  hasReachedHopLimit: boolean;
  /** The hop that asked for sign-in or consent, if the walk ended on such a page. */
  protectedUrl: string | null;
};

/** Follows the redirects from `startUrl` to a destination, a blocked URL, an error or a limit. */
export async function walkRedirects(startUrl: ParsedUrl, options: WalkOptions): Promise<Walk> {
  const session = createHttpSession(options);
  const hops: Hop[] = [];

  async function visitUrl(url: ParsedUrl): Promise<Visit> {
    const redirect = findWrapperRedirect(url);
    if (redirect) return { ...EMPTY_OUTCOME, redirect };
    const blockingWarningCode = getBlockingWarningCode(url, options.allowedWarningCodes ?? []);
    if (blockingWarningCode) return { ...EMPTY_OUTCOME, blockingWarningCode };

    options.onProgress?.([...hops, createHop(hops.length, url, null, null)]);
    const request = options.shouldSkipHead || requiresGet(url) ? requestHopWithGet : requestHop;
    return request(url, session.startHop(url));
  }

  let url = startUrl;
  let protectedUrl: string | null = null;
  for (;;) {
    // A sign-in page can hand over to an identity provider, which no longer names the first page.
    protectedUrl = isSignInAddress(url) ? (protectedUrl ?? findProtectedUrl(url, hops)) : null;
    const visit = await visitUrl(url);
    const redirect = protectedUrl && isSignInStep(url, visit) ? null : visit.redirect;
    hops.push(createHop(hops.length, url, visit.response?.status ?? null, redirect));

    const hasReachedHopLimit = redirect !== null && hops.length === MAX_HOP_COUNT;
    if (!redirect || hasReachedHopLimit) {
      const errorCode = hasReachedHopLimit ? 'HTTP_ERROR' : visit.errorCode;
      return { ...visit, errorCode, hops, lastUrl: url, hasReachedHopLimit, protectedUrl };
    }
    url = redirect.target;
  }
}

/**
 * The walk ends on a sign-in page and skips the site's further sign-in steps. A redirect to any
 * other address is followed, so that a URL named "login" cannot hide where it leads.
 */
function isSignInStep(url: ParsedUrl, { redirect }: Visit): boolean {
  return redirect !== null && isSameSite(redirect.target, url) && isSignInAddress(redirect.target);
}
