import { splitWordList } from '../../tables/wordList';
import { cleanUrl } from '../cleanUrl';
import { GENERAL_KEYS, RECIPIENT_KEYS } from './generalTrackers';
import { SITE_RULES } from './siteRules';

describe('site rules', () => {
  it.each([
    ['https://youtu.be/x?si=a&t=90', 'https://youtu.be/x?t=90'],
    [
      'https://m.youtube.com/watch?v=x&list=L&index=2&pp=a',
      'https://m.youtube.com/watch?v=x&list=L&index=2',
    ],
    ['https://open.spotify.com/playlist/p?si=a&pt=b', 'https://open.spotify.com/playlist/p?pt=b'],
    [
      'https://www.bilibili.com/video/BV1?p=2&vd_source=a&t=5',
      'https://www.bilibili.com/video/BV1?p=2&t=5',
    ],
    ['https://x.com/name/status/1?s=20&t=a', 'https://x.com/name/status/1'],
    ['https://x.com/name/status/1?s=20&t=90', 'https://x.com/name/status/1?t=90'],
    [
      'https://www.facebook.com/a/posts/1?comment_id=2&__cft__[0]=a',
      'https://www.facebook.com/a/posts/1?comment_id=2',
    ],
    [
      'https://www.xiaohongshu.com/explore/1?xsec_token=a&appuid=b',
      'https://www.xiaohongshu.com/explore/1?xsec_token=a',
    ],
    [
      'https://www.nytimes.com/a.html?unlocked_article_code=a&smid=b',
      'https://www.nytimes.com/a.html?unlocked_article_code=a',
    ],
    ['https://name.medium.com/a?source=friends_link&sk=b', 'https://name.medium.com/a?sk=b'],
    [
      'https://www.google.co.jp/search?q=a&ved=b&tbm=isch',
      'https://www.google.co.jp/search?q=a&tbm=isch',
    ],
    ['https://www.ebay.de/itm/1?var=2&_trksid=a', 'https://www.ebay.de/itm/1?var=2'],
    [
      'https://item.taobao.com/item.htm?id=1&skuId=2&ut_sk=a',
      'https://item.taobao.com/item.htm?id=1&skuId=2',
    ],
    ['https://www.flipkart.com/a/p/1?pid=2&otracker=a', 'https://www.flipkart.com/a/p/1?pid=2'],
    [
      'https://www.mercadolivre.com.br/p/1?matt_tool=a&attributes=b',
      'https://www.mercadolivre.com.br/p/1?attributes=b',
    ],
    [
      'https://www.amazon.in/dp/B0?th=1&psc=1&smid=S&tag=a',
      'https://www.amazon.in/dp/B0?th=1&psc=1&smid=S',
    ],
  ])('keeps what selects the content in %s', (url, expected) => {
    expect(cleanUrl(url).cleanedUrl).toBe(expected);
  });

  it.each([
    ['/Name/dp/B0/ref=sr_1_1', '/Name/dp/B0'],
    ['/dp/B0/ref=pd_1/123-1234567-1234567?th=1', '/dp/B0?th=1'],
    ['/s/ref=nb_sb?k=tea', '/s?k=tea'],
    ['/ref=nav_logo', '/'],
  ])('removes the tracker from the Amazon path %s', (path, expectedPath) => {
    expect(cleanUrl(`https://www.amazon.com${path}`).cleanedUrl).toBe(
      `https://www.amazon.com${expectedPath}`,
    );
  });

  it('removes a key that is listed with its value', () => {
    expect(cleanUrl('https://www.google.com/search?q=a&ie=utf-8').removedParams).toEqual(['ie']);
  });

  it.each([
    ['another site', 'https://example.org/dp/B0/ref=a?si=1&qid=2'],
    ['a host that ends with the site’s name', 'https://notyoutube.com/?si=1'],
    ['a host that starts with the site’s domain', 'https://youtube.com.example/?si=1'],
    ['the site’s domain in the user information', 'https://youtube.com@example.org/?si=1'],
    ['an unlisted subdomain', 'https://aws.amazon.com/blogs/?tag=storage'],
    ['an unlisted path', 'https://www.amazon.com/s?keywords=tea&s=price-asc-rank'],
    ['an unlisted value', 'https://www.google.com/search?q=%83e&ie=Shift_JIS'],
    ['a sign-in path', 'https://accounts.google.com/signin?source=a&client=b'],
  ])('does not apply to %s', (_description, url) => {
    expect(cleanUrl(url).cleanedUrl).toBe(url);
  });
});

describe('rule tables', () => {
  it('contain only well-formed hosts', () => {
    const hosts = SITE_RULES.flatMap((rule) => splitWordList(rule.hosts));
    expect(
      hosts.filter((host) => !/^(?:\*\.)?(?!www\.)[a-z\d-]+(?:\.[a-z\d-]+)+$/.test(host)),
    ).toEqual([]);
  });

  it('contain only well-formed keys', () => {
    const keyLists = [GENERAL_KEYS, RECIPIENT_KEYS, ...SITE_RULES.map((rule) => rule.keys)];
    const keys = keyLists.flatMap(splitWordList);
    expect(keys.filter((key) => !/^[\w$.-]*(?:\*|=[\w-]+)?$/.test(key))).toEqual([]);
  });

  it('remove every key only under a path', () => {
    const wildcardRules = SITE_RULES.filter((rule) => splitWordList(rule.keys).includes('*'));
    expect(wildcardRules.filter((rule) => !rule.path)).toEqual([]);
  });

  it('do not repeat a general key for a site', () => {
    const generalKeys = new Set(splitWordList(`${GENERAL_KEYS} ${RECIPIENT_KEYS}`.toLowerCase()));
    const siteKeys = SITE_RULES.flatMap((rule) => splitWordList(rule.keys.toLowerCase()));
    expect(siteKeys.filter((key) => generalKeys.has(key))).toEqual([]);
  });
});
