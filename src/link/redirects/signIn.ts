import type { Hop } from '../types';
import { parseUrl, requireUrl, type ParsedUrl } from '../url';

const SIGN_IN_HOST = /^(accounts?|auth|consent|guce|id|idp|login|passport|signin|sso)\./;
const SIGN_IN_PATH =
  /(^|[^a-z])((service|interactive)?log[-_]?[io]n|sign[-_]?[io]n|o?auth|auth(orize|enticate|wall)|sso|consent)([^a-z]|$)/i;
const RETURN_ADDRESS = /^(https?:\/)?\//i;

/** Tests only whether the address reads like that of a sign-in or consent page. */
export function isSignInAddress(url: ParsedUrl): boolean {
  return SIGN_IN_HOST.test(url.hostname) || SIGN_IN_PATH.test(url.pathname);
}

/**
 * If `url` is a sign-in or consent page that carries one of `earlierHops` as the address to return
 * to, returns that hop's URL. Otherwise returns null.
 *
 * @example `/login?next=%2Fdoc` after `/doc` // the URL of `/doc`
 * @example `/login?next=%2Fhome` after `/doc` // null
 */
export function findProtectedUrl(url: ParsedUrl, earlierHops: Hop[]): string | null {
  if (!isSignInAddress(url)) return null;
  const returnAddresses = [...url.searchParams.values()].filter((value) =>
    RETURN_ADDRESS.test(value),
  );
  const protectedHop = [...earlierHops]
    .reverse()
    .find((hop) => includesPage(returnAddresses, requireUrl(hop.url)));
  return protectedHop?.url ?? null;
}

/** Ignores the scheme and the query, which sites change when they build the return address. */
function includesPage(returnAddresses: string[], { origin, host, pathname }: ParsedUrl): boolean {
  return returnAddresses.some((address) => {
    const returnUrl = parseUrl(address, origin);
    return returnUrl?.host === host && returnUrl.pathname === pathname;
  });
}
