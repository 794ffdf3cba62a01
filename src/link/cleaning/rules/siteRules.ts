import type { SiteRule } from './types';

export const SITE_RULES: SiteRule[] = [
  { hosts: '*.youtube.com youtu.be', keys: 'si feature pp' },
  {
    hosts: 'amazon.com amazon.de',
    keys: 'qid sr',
    pathTracker: { name: 'ref', pattern: /\/ref=[^/]*/g },
  },
];
