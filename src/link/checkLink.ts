import { cleanUrl } from './cleaning/cleanUrl';
import type { Walk, WalkOptions } from './redirects/walkRedirects';
import type { LinkCheck } from './types';
import { requireUrl } from './url';
import { getSafetyLevel } from './warnings/getSafetyLevel';
import { getWarnings } from './warnings/getWarnings';

export type CheckLinkOptions = WalkOptions & {
  getCurrentTime(): Date;
  createId(): string;
};

/**
 * Follows `inputUrl` to its destination and judges the route. `inputUrl` is a URL that
 * `parseLinkInput` returned. A network error or a cancellation is a result, not a rejection.
 */
export async function checkLink(inputUrl: string, options: CheckLinkOptions): Promise<LinkCheck> {
  const createdAt = options.getCurrentTime().toISOString();
  const startTime = performance.now();
  const walk = await loadWalker().walkRedirects(requireUrl(inputUrl), options);

  const { hops, errorCode, blockingWarningCode = null } = walk;
  const status = getStatus(walk);
  const isDone = status === 'done';
  const finalUrl = isDone ? walk.lastUrl.href : null;
  const protectedUrl = isDone ? walk.protectedUrl : null;
  const warnings = getWarnings({
    hops,
    errorCode,
    hasReachedHopLimit: walk.hasReachedHopLimit,
    finalResponse: isDone ? walk.response : null,
    unconfirmedReason: walk.unconfirmedReason,
  });

  return {
    id: options.createId(),
    inputUrl,
    finalUrl,
    hops,
    redirectCount: hops.length - 1,
    isSecure: isDone && !blockingWarningCode && walk.lastUrl.protocol === 'https:',
    pageTitle: isDone ? walk.pageTitle : null,
    warnings,
    safetyLevel: getSafetyLevel(warnings),
    ...cleanUrl(protectedUrl ?? finalUrl ?? inputUrl),
    isSignInRequired: protectedUrl !== null,
    blockingWarningCode,
    allowedWarningCodes: options.allowedWarningCodes ?? [],
    status,
    errorCode,
    durationMs: Math.round(performance.now() - startTime),
    createdAt,
  };
}

/** Defers the HTML parser, the charset tables and the cookie jar from start-up to the first check. */
function loadWalker(): typeof import('./redirects/walkRedirects') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest cannot run import().
  return require('./redirects/walkRedirects');
}

function getStatus({ errorCode }: Walk): LinkCheck['status'] {
  if (errorCode === null) return 'done';
  return errorCode === 'CANCELLED' ? 'cancelled' : 'failed';
}
