import type { AllowableWarningCode, BlockingWarningCode } from '../../types';
import { isWebUrl, type ParsedUrl } from '../../url';
import { isPrivateHostname } from './isPrivateHostname';
import { isSingleUseLink } from './isSingleUseLink';

/** Schemes that run code or read local data. Any other non-web scheme belongs to an app. */
const UNSAFE_PROTOCOLS = [
  'about:',
  'blob:',
  'content:',
  'data:',
  'file:',
  'filesystem:',
  'jar:',
  'javascript:',
  'vbscript:',
  'view-source:',
];

/** Returns the code of every blocking rule that `url` matches. */
export function getMatchingBlockingCodes(url: ParsedUrl): BlockingWarningCode[] {
  if (UNSAFE_PROTOCOLS.includes(url.protocol)) return ['UNSAFE_SCHEME'];
  if (!isWebUrl(url)) return ['APP_SCHEME'];
  const codes: BlockingWarningCode[] = [];
  if (isPrivateHostname(url.hostname)) codes.push('PRIVATE_ADDRESS');
  if (isSingleUseLink(url)) codes.push('SINGLE_USE_LINK');
  return codes;
}

/** Returns the rule that prevents a request to `url`, or null if the request may be made. */
export function getBlockingWarningCode(
  url: ParsedUrl,
  allowedWarningCodes: readonly AllowableWarningCode[],
): BlockingWarningCode | null {
  const allowedCodes = new Set<BlockingWarningCode>(allowedWarningCodes);
  return getMatchingBlockingCodes(url).find((code) => !allowedCodes.has(code)) ?? null;
}
