import type { WordList } from '../wrappers/hostIndex';

type ShortenerRule = {
  hosts: WordList;
  /** True if the service answers HEAD differently from the GET that a browser sends. */
  requiresGet?: true;
};

type WarningPageRule = { hosts: WordList; path: RegExp };

export const SHORTENER_RULES: ShortenerRule[] = [
  { hosts: 'bit.ly bitly.com j.mp amzn.to', requiresGet: true },
  { hosts: 'tinyurl.com t.co is.gd ow.ly buff.ly cutt.ly rb.gy goo.gl youtu.be lnkd.in' },
];

export const WARNING_PAGE_RULES: WarningPageRule[] = [
  { hosts: 'bitly.com bit.ly', path: /^\/a\/(?:warning|blocked)\/?$/ },
];
