import type { WordList } from '../../tables/wordList';

/**
 * Query keys, matched without regard to case. `utm_*` matches every key with that prefix, and
 * `ie=UTF8` matches the key only with that value. `*` alone matches every key, and is only for a
 * rule whose `path` identifies the content by itself.
 */
export type KeyList = WordList;

export type SiteRule = {
  /** `example.com` matches that host and `www.example.com`; `*.example.com` adds every subdomain. */
  hosts: WordList;
  /** Limits the rule to matching paths, for keys that select content elsewhere on the site. */
  path?: RegExp;
  keys: KeyList;
  /** Matches a `key=value` pair that stays although `keys` lists its key. */
  keptPair?: RegExp;
  /** A tracker inside the path. `pattern` is global, and `name` is reported as its key. */
  pathTracker?: { name: string; pattern: RegExp };
};
