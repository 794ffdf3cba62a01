import { isShortLink } from '../../../link/shorteners/shorteners';
import type { ErrorCode, Hop, LinkCheck } from '../../../link/types';
import { requireUrl } from '../../../link/url';
import { findDowngradingHops } from '../../../link/warnings/findDowngradingHops';
import { unwrapUrl } from '../../../link/wrappers/unwrapUrl';

type HopKind = 'redirect' | 'wrapper' | 'pending' | 'destination' | 'failed' | 'blocked';

export type HopDescription = {
  hop: Hop;
  kind: HopKind;
  caption: string;
  /** True if this hop's server redirects from https to http. */
  isDowngrade: boolean;
};

export type CheckOutcome = Pick<
  LinkCheck,
  'errorCode' | 'blockingWarningCode' | 'isSignInRequired'
>;

const REDIRECT_CAPTIONS = { http: 'Redirect', refresh: 'Page redirect', script: 'Script redirect' };

const FAILURE_CAPTIONS: Record<ErrorCode, string> = {
  OFFLINE: 'No connection',
  TIMEOUT: 'No answer',
  DNS_FAIL: 'Address not found',
  TLS_ERROR: 'Certificate not trusted',
  HTTP_ERROR: 'No usable answer',
  CANCELLED: 'Cancelled',
};

/** Describes each hop for the timeline. `outcome` is null while the last hop is pending. */
export function describeHops(hops: Hop[], outcome: CheckOutcome | null): HopDescription[] {
  const downgradingHops = findDowngradingHops(hops);
  return hops.map((hop, index) => {
    const isLast = index === hops.length - 1;
    if (isLast) return { hop, isDowngrade: false, ...describeLastHop(hop, outcome) };

    const kind = hop.redirectType === 'wrapper' ? 'wrapper' : 'redirect';
    const isDowngrade = downgradingHops.includes(hop);
    return {
      hop,
      kind,
      isDowngrade,
      caption: isDowngrade ? 'Drops to http' : getRedirectCaption(hop),
    };
  });
}

function getRedirectCaption({ index, url, redirectType }: Hop): string {
  if (redirectType === 'wrapper') {
    const wrapperName = unwrapUrl(url)?.wrapperName ?? 'Wrapper';
    return `${wrapperName} · unwrapped`;
  }
  const caption = index === 0 ? 'Your link' : REDIRECT_CAPTIONS[redirectType ?? 'http'];
  return isShortLink(requireUrl(url)) ? `${caption} · known shortener` : caption;
}

function describeLastHop(
  hop: Hop,
  outcome: CheckOutcome | null,
): { kind: HopKind; caption: string } {
  if (!outcome) return { kind: 'pending', caption: 'Waiting for an answer…' };
  if (outcome.errorCode) {
    const caption = hop.location ? 'Still redirecting' : FAILURE_CAPTIONS[outcome.errorCode];
    return { kind: 'failed', caption };
  }
  if (outcome.blockingWarningCode) return { kind: 'blocked', caption: 'Not contacted' };
  if (outcome.isSignInRequired) return { kind: 'destination', caption: 'Sign-in or consent page' };
  const isShortener = isShortLink(requireUrl(hop.url));
  return { kind: 'destination', caption: isShortener ? 'Known shortener' : 'Destination' };
}
