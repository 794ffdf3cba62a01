import { splitWordList } from '../tables/wordList';
import type { QueryPair } from '../rawUrl';
import type { KeyList } from './rules/types';

type PairMatcher = (pair: QueryPair) => boolean;

const matchersByKeyList = new Map<KeyList, PairMatcher>();

/** Returns a test for the pairs that `keyList` names. A list is compiled once, on first use. */
export function getPairMatcher(keyList: KeyList): PairMatcher {
  let matcher = matchersByKeyList.get(keyList);
  if (!matcher) {
    matcher = createPairMatcher(keyList);
    matchersByKeyList.set(keyList, matcher);
  }
  return matcher;
}

function createPairMatcher(keyList: KeyList): PairMatcher {
  const entries = splitWordList(keyList.toLowerCase());
  const exactEntries = new Set(entries.filter((entry) => !entry.endsWith('*')));
  const prefixes = entries
    .filter((entry) => entry.endsWith('*'))
    .map((entry) => entry.slice(0, -1));
  return ({ key, text }) =>
    exactEntries.has(key) ||
    exactEntries.has(text.toLowerCase()) ||
    (key !== '' && prefixes.some((prefix) => key.startsWith(prefix)));
}
