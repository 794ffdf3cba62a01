import { cleanUrl } from './cleanUrl';

function wrapInGoogle(url: string, layerCount = 1): string {
  return 'https://www.google.com/url?q='.repeat(layerCount) + url;
}

describe('general trackers', () => {
  it.each([
    'utm_source',
    'utm_anything',
    'fbclid',
    'gclid',
    'dclid',
    'msclkid',
    'mc_eid',
    'mc_cid',
    'igshid',
    'yclid',
    '_hsenc',
    '_hsmi',
    'ref_src',
    'mtm_campaign',
    'mkt_tok',
  ])('removes %s on any site', (key) => {
    expect(cleanUrl(`https://example.org/a?${key}=x`).cleanedUrl).toBe('https://example.org/a');
  });

  it.each([
    ['in upper case', 'UTM_Source=x'],
    ['with a percent-encoded key', 'utm%5Fsource=x'],
    ['with an empty value', 'fbclid='],
    ['with no value', 'fbclid'],
    ['after an HTML-escaped separator', 'amp;utm_medium=x'],
  ])('removes a tracker %s', (_description, pair) => {
    expect(cleanUrl(`https://example.org/?id=5&${pair}`).cleanedUrl).toBe(
      'https://example.org/?id=5',
    );
  });

  it.each([
    'https://example.org/?utmost=1&xfbclid=2&gclid_note=3',
    'https://example.org/?ref=main&source=a&cid=7&si=1',
    'https://example.org/?q=utm_source',
    'https://example.org/?next=%2Fa%3Futm_source%3Dx',
    'https://example.org/utm_source=x',
    'https://example.org/#/page?utm_source=x',
    'https://example.org/?',
    'https://example.org/?a&&b=&',
    'mailto:name@example.org?utm_source=x',
    'intent://open?utm_source=x#Intent;end',
  ])('keeps %s unchanged', (url) => {
    expect(cleanUrl(url)).toEqual({ cleanedUrl: url, removedParams: [], isSignedUrl: false });
  });

  it.each([
    ['/p?flag&q=a%20b&utm_source=n#k=YQ==', '/p?flag&q=a%20b#k=YQ=='],
    ['/p?utm_source=n&x=a+b%26c&y=%e9%', '/p?x=a+b%26c&y=%e9%'],
    ['/p?b=2&gclid=n&a=1&b=1', '/p?b=2&a=1&b=1'],
    ['/p?utm_source=n#', '/p#'],
  ])('keeps the other bytes of %s', (input, expected) => {
    expect(cleanUrl(`https://example.org${input}`).cleanedUrl).toBe(
      `https://example.org${expected}`,
    );
  });
});

describe('removedParams', () => {
  it('lists the keys as written, in order', () => {
    const { removedParams } = cleanUrl('https://example.org/a?id=5&UTM_source=x&fbclid=y#top');
    expect(removedParams).toEqual(['UTM_source', 'fbclid']);
  });

  it('lists a repeated key once', () => {
    expect(cleanUrl('https://example.org/?gclid=1&gclid=2').removedParams).toEqual(['gclid']);
  });

  it('lists a tracker in the path', () => {
    const { removedParams } = cleanUrl('https://www.amazon.de/Name/dp/B000000000/ref=sr_1_1?qid=1');
    expect(removedParams).toEqual(['ref', 'qid']);
  });

  it('lists no name for an empty pair', () => {
    expect(cleanUrl('https://www.dianping.com/shop/1?from=a&').removedParams).toEqual(['from']);
  });
});

describe('signed links', () => {
  it.each([
    ['Amazon S3', 'X-Amz-Signature=abc'],
    ['Google Cloud Storage', 'X-Goog-Signature=abc'],
    ['Azure SAS', 'sv=2024-11-04&sp=r&sig=abc'],
    ['CloudFront', 'Expires=1&Signature=abc&Key-Pair-Id=K1'],
    ['Akamai', 'hdnts=exp=1~hmac=abc'],
    ['Discord', 'ex=1&is=2&hm=abc'],
  ])('keeps a link signed by %s unchanged', (_service, query) => {
    const url = `https://example.org/f?utm_source=x&${query}`;
    expect(cleanUrl(url)).toEqual({ cleanedUrl: url, removedParams: [], isSignedUrl: true });
  });

  it.each(['sig=abc', 'hm=1', 'q=signature', 'signature_dish=1'])(
    'does not count %s as a signature',
    (query) => {
      expect(cleanUrl(`https://example.org/?${query}`).isSignedUrl).toBe(false);
    },
  );

  it('finds a signature inside a wrapper', () => {
    const url = 'https://example.org/f?utm_source=x&X-Amz-Signature=a%2Bb';
    expect(cleanUrl(wrapInGoogle(encodeURIComponent(url)))).toMatchObject({
      cleanedUrl: url,
      isSignedUrl: true,
    });
  });
});

describe('subscription pages', () => {
  it.each([
    'https://example.org/unsubscribe?mkt_tok=a',
    'https://example.org/UnsubscribePage.html?mkt_tok=a',
    'https://example.org/index.php/email/emailWebview?mkt_tok=a',
    'https://example.org/email-preferences/?ck_subscriber_id=1',
    'https://preferences.example.org/?_kx=a',
    'https://example.org/mail?action=opt-out&vero_id=1',
    'https://example.org/newsletter/abmelden?sc_uid=1',
    'https://www.linkedin.com/psettings/email-unsubscribe?midToken=a&eid=b',
  ])('keeps the recipient in %s', (url) => {
    expect(cleanUrl(url).cleanedUrl).toBe(url);
  });

  it('still removes campaign tags', () => {
    expect(
      cleanUrl('https://example.org/unsubscribe?utm_source=x&mkt_tok=a').removedParams,
    ).toEqual(['utm_source']);
  });

  it.each([
    'https://example.org/article?mkt_tok=a',
    'https://example.org/subscription-prices-rise?mkt_tok=a',
    'https://example.org/article?utm_content=unsubscribe&mkt_tok=a',
  ])('removes the recipient from %s', (url) => {
    expect(cleanUrl(url).removedParams).toContain('mkt_tok');
  });
});

describe('wrapped links', () => {
  it('cleans the target of nested wrappers', () => {
    const googleUrl = wrapInGoogle(encodeURIComponent('https://example.org/a?x=a%26b&gclid=1'));
    const url = `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(googleUrl)}&data=1`;
    expect(cleanUrl(url).cleanedUrl).toBe('https://example.org/a?x=a%26b');
  });

  it.each(['javascript:alert(1)', 'intent://open', 'data:text/html,a'])(
    'keeps the wrapper around %s',
    (target) => {
      const url = wrapInGoogle(encodeURIComponent(target));
      expect(cleanUrl(url).cleanedUrl).toBe(url);
    },
  );

  it('keeps an ambiguous wrapper unchanged', () => {
    const url = 'https://www.youtube.com/redirect?q=https://a.example/&q=https://b.example/&si=1';
    expect(cleanUrl(url).cleanedUrl).toBe(url);
  });

  it('unwraps 10 layers', () => {
    expect(cleanUrl(wrapInGoogle('https://example.org/', 10)).cleanedUrl).toBe(
      'https://example.org/',
    );
  });

  it('keeps 11 layers unchanged', () => {
    const url = wrapInGoogle('https://example.org/', 11);
    expect(cleanUrl(url).cleanedUrl).toBe(url);
  });
});
