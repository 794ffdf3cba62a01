import type { Warning } from '../types';
import type { CheckEvidence } from './checkEvidence';
import { createWarning } from './createWarning';
import { findDowngradingHops } from './findDowngradingHops';
import type { ParsedHop } from './parseHops';

const MAX_ORDINARY_REDIRECT_COUNT = 3;
const MAX_ORDINARY_URL_LENGTH = 2000;

/** Returns the warnings about the chain as a whole, as it would be without its wrapper hops. */
export function getChainWarnings(hops: ParsedHop[], evidence: CheckEvidence): Warning[] {
  const countedHops = hops.filter(({ redirectType }) => redirectType !== 'wrapper');
  return [
    findDowngradeWarning(hops),
    evidence.hasReachedHopLimit ? createLoopWarning(hops) : findManyRedirectsWarning(countedHops),
    findLongUrlWarning(countedHops),
  ].filter((warning) => warning !== null);
}

function findDowngradeWarning(hops: ParsedHop[]): Warning | null {
  if (findDowngradingHops(hops).length === 0) return null;
  return createWarning(
    'DOWNGRADE',
    'A redirect moves from https to http, which others can read or change.',
  );
}

function createLoopWarning(hops: ParsedHop[]): Warning {
  return createWarning(
    'LOOP',
    `It was still redirecting after ${hops.length} steps, so its destination is unknown.`,
  );
}

function findManyRedirectsWarning(hops: ParsedHop[]): Warning | null {
  const redirectCount = hops.length - 1;
  if (redirectCount <= MAX_ORDINARY_REDIRECT_COUNT) return null;
  return createWarning('MANY_REDIRECTS', `${redirectCount} redirects can hide where a link leads.`);
}

function findLongUrlWarning(hops: ParsedHop[]): Warning | null {
  if (hops.every(({ url }) => url.length <= MAX_ORDINARY_URL_LENGTH)) return null;
  return createWarning('LONG_URL', 'An address of over 2,000 characters can hide what it does.');
}
