import { splitWordList } from '../wrappers/hostIndex';
import type { KeyList } from './rules/types';

type KeyMatcher = (key: string) => boolean;

const matchersByKeyList = new Map<KeyList, KeyMatcher>();

/** Returns a test for lower-case keys. Each table's `keyList` is compiled once, on first use. */
export function getKeyMatcher(keyList: KeyList): KeyMatcher {
  let matcher = matchersByKeyList.get(keyList);
  if (!matcher) {
    matcher = createKeyMatcher(keyList);
    matchersByKeyList.set(keyList, matcher);
  }
  return matcher;
}

function createKeyMatcher(keyList: KeyList): KeyMatcher {
  const entries = splitWordList(keyList.toLowerCase());
  const exactKeys = new Set(entries.filter((entry) => !entry.endsWith('*')));
  const prefixes = entries
    .filter((entry) => entry.endsWith('*'))
    .map((entry) => entry.slice(0, -1));
  return (key) => exactKeys.has(key) || prefixes.some((prefix) => key.startsWith(prefix));
}
