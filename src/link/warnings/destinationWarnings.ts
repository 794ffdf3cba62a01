import { isShortenerHost, isShortenerWarningPage } from '../shorteners/shorteners';
import type { Warning } from '../types';
import { getRegistrableDomain, type ParsedUrl } from '../url';
import { splitWebUrl } from '../rawUrl';
import { findWrapperRule } from '../wrappers/unwrapUrl';
import { getBlockingWarningCode } from './blocking/getBlockingWarningCode';
import type { CheckEvidence } from './checkEvidence';
import { createWarning } from './createWarning';
import { formatSiteText } from './formatSiteText';
import type { ParsedHop } from './parseHops';

/** Returns the warnings about the last hop's URL and the connection to it. */
export function getDestinationWarnings(hops: ParsedHop[], evidence: CheckEvidence): Warning[] {
  const lastHop = hops.at(-1);
  if (!lastHop) return [];
  const lastUrl = lastHop.parsedUrl;
  // The last hop of a failed or blocked check might redirect again, to https or to the first site.
  const isDestination = evidence.errorCode === null && !wasRequestBlocked(lastHop);
  return [
    evidence.errorCode === 'TLS_ERROR' ? createBadCertWarning(lastUrl) : null,
    findShortenerWarning(lastUrl),
    isDestination ? findHttpOnlyWarning(lastUrl) : null,
    isDestination ? findDomainChangeWarning(hops, lastUrl) : null,
  ].filter((warning) => warning !== null);
}

function wasRequestBlocked({ statusCode, parsedUrl }: ParsedHop): boolean {
  return statusCode === null && getBlockingWarningCode(parsedUrl, []) !== null;
}

function createBadCertWarning({ hostname }: ParsedUrl): Warning {
  const host = formatSiteText(hostname);
  const message = `${host} failed its security check. Someone else could be answering for it.`;
  return createWarning('BAD_CERT', message, host);
}

function findShortenerWarning(url: ParsedUrl): Warning | null {
  if (!isShortenerWarningPage(url)) return null;
  const domain = formatSiteText(getRegistrableDomain(url.hostname));
  const message = `${domain} shows its own warning instead. The link may be harmful.`;
  return createWarning('SHORTENER_WARNING', message, domain);
}

function findHttpOnlyWarning({ protocol }: ParsedUrl): Warning | null {
  if (protocol !== 'http:') return null;
  return createWarning('HTTP_ONLY', 'Others could read what you type there.');
}

function findDomainChangeWarning(hops: ParsedHop[], finalUrl: ParsedUrl): Warning | null {
  const firstSiteHop = hops.find((hop) => !isExpectedToChangeDomain(hop));
  if (!firstSiteHop) return null;
  const firstDomain = getRegistrableDomain(firstSiteHop.parsedUrl.hostname);
  if (firstDomain === getRegistrableDomain(finalUrl.hostname)) return null;

  const domain = formatSiteText(firstDomain);
  const message =
    firstSiteHop === hops[0]
      ? `The link you pasted was on ${domain}.`
      : `It passes through ${domain} on the way.`;
  return createWarning('DOMAIN_CHANGE', message, domain);
}

function isExpectedToChangeDomain({ url, parsedUrl }: ParsedHop): boolean {
  if (isShortenerHost(parsedUrl.hostname)) return true;
  // The rule also matches a wrapper whose target could not be decoded and was requested instead.
  const rawUrl = splitWebUrl(url);
  return rawUrl !== null && findWrapperRule(rawUrl)?.isMailSecurity === true;
}
