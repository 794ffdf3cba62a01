import { URL } from 'whatwg-url-minimum';

import { splitWordList } from '../tables/wordList';
import { SHORTENER_RULES } from './shortenerRules';
import { isShortenerHost, isShortenerWarningPage, isShortLink, requiresGet } from './shorteners';

describe('isShortenerHost', () => {
  it.each([
    'bit.ly',
    'www.tinyurl.com',
    't.co.',
    'youtu.be',
    'amzn.to',
    'lnkd.in',
    'shop.app.link',
  ])('matches %s', (hostname) => {
    expect(isShortenerHost(hostname)).toBe(true);
  });

  it.each([
    'example.org',
    'rabbit.ly',
    'bit.ly.example',
    'dev.bitly.com',
    'www.tiktok.com',
    't.me',
    '',
  ])('does not match "%s"', (hostname) => {
    expect(isShortenerHost(hostname)).toBe(false);
  });

  it('has each host in one rule', () => {
    const hosts = SHORTENER_RULES.flatMap((rule) => splitWordList(rule.hosts));
    expect(hosts.filter((host, index) => hosts.indexOf(host) !== index)).toEqual([]);
  });
});

describe('isShortLink', () => {
  it.each(['https://bit.ly/3xAmPl3', 'https://tinyurl.com/about-tea', 'https://a.co/d/AbC'])(
    'matches %s',
    (url) => {
      expect(isShortLink(new URL(url))).toBe(true);
    },
  );

  it.each([
    'https://bitly.com/',
    'https://bitly.com/pages/pricing',
    'https://tinyurl.com/app/login',
    'https://is.gd/faq.php',
    'https://example.org/3xAmPl3',
  ])('does not match %s', (url) => {
    expect(isShortLink(new URL(url))).toBe(false);
  });
});

describe('requiresGet', () => {
  it.each([
    ['https://bit.ly/a1', true],
    ['https://amzn.to/a1', true],
    ['https://youtu.be/a1', false],
    ['https://example.org/a1', false],
  ])('for %s is %s', (url, expected) => {
    expect(requiresGet(new URL(url))).toBe(expected);
  });
});

describe('isShortenerWarningPage', () => {
  it.each([
    'https://bitly.com/a/warning?hash=a1&url=https%3A%2F%2Fexample.org',
    'https://bitly.com/a/blocked?hash=a1',
    'https://tinyurl.com/app/nospam/tinyurl.com/a1',
    'https://x.com/safety/unsafe_link_warning?unsafe_link=https://example.org',
  ])('matches %s', (url) => {
    expect(isShortenerWarningPage(new URL(url))).toBe(true);
  });

  it.each([
    'https://bitly.com/a/sign_in',
    'https://bit.ly/warning',
    'https://example.org/a/warning',
  ])('does not match %s', (url) => {
    expect(isShortenerWarningPage(new URL(url))).toBe(false);
  });
});
