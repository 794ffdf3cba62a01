import { isShortenerWarningPage, isShortLink } from '../shorteners/shorteners';
import type { Warning } from '../types';
import type { ParsedUrl } from '../url';
import type { CheckEvidence } from './checkEvidence';
import { createWarning } from './createWarning';
import { findExecutableWarning } from './download/findExecutableWarning';
import { isBotChallenge } from './isBotChallenge';

const UNCONFIRMED_MESSAGES = {
  botChallenge: 'The site turns away automatic checks, so the page behind it is unknown.',
  computedScript: 'The page uses a script to send you on, so it could lead anywhere.',
  delayedRefresh: 'After a wait, the page sends you on to another site.',
  pageUnavailable: 'The site answered, but its page didn’t load. It could still send you on.',
  shortLink: 'The short link didn’t reveal where it leads.',
};

/** Returns the warnings about what the server at `finalUrl` answered. */
export function getResponseWarnings(finalUrl: ParsedUrl, evidence: CheckEvidence): Warning[] {
  const { finalResponse, unconfirmedReason } = evidence;
  // SHORTENER_WARNING already explains this page, whatever its status.
  if (isShortenerWarningPage(finalUrl)) return [];
  if (finalResponse && isBotChallenge(finalResponse.headers)) {
    return [createUnconfirmedWarning('botChallenge')];
  }
  const reason = finalResponse && isShortLink(finalUrl) ? 'shortLink' : unconfirmedReason;
  return [
    reason && createUnconfirmedWarning(reason),
    finalResponse && findErrorStatusWarning(finalResponse.status),
    finalResponse && findExecutableWarning(finalUrl, finalResponse),
  ].filter((warning) => warning !== null);
}

function createUnconfirmedWarning(reason: keyof typeof UNCONFIRMED_MESSAGES): Warning {
  return createWarning('UNCONFIRMED_DESTINATION', UNCONFIRMED_MESSAGES[reason]);
}

function findErrorStatusWarning(status: number): Warning | null {
  return status >= 400 ? createWarning('ERROR_STATUS', describeErrorStatus(status)) : null;
}

function describeErrorStatus(status: number): string {
  if (status === 404 || status === 410) {
    return `The page wasn’t found (error ${status}). The link may be old or mistyped.`;
  }
  if (status >= 500) return `The site has a problem (error ${status}), so its page wasn’t checked.`;
  return `The site refused the check (error ${status}). A browser may see something else.`;
}
