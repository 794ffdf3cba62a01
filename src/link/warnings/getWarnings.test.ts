import type { Hop, WarningCode } from '../types';
import { requireUrl } from '../url';
import { unwrapUrl } from '../wrappers/unwrapUrl';
import type { CheckEvidence } from './checkEvidence';
import { getWarnings } from './getWarnings';

const SITE_URL = 'https://site.example/';
const SINGLE_USE_URL = 'http://bank.example/verify?token=9f8e7d6c5b4a39281706f5e4';
const SHORT_URL = 'https://bit.ly/3xAmPl3';

/** Creates the evidence of a check that followed `urls` and got a 200 response from the last. */
function createEvidence(urls: string[], overrides: Partial<CheckEvidence> = {}): CheckEvidence {
  const evidence = {
    errorCode: null,
    hasReachedHopLimit: false,
    finalResponse: { status: 200, headers: {} },
    unconfirmedReason: null,
    ...overrides,
  };
  const hops = urls.map((text, index): Hop => {
    const url = requireUrl(text).href;
    const location = urls[index + 1] ?? null;
    if (location === null) {
      return {
        index,
        url,
        statusCode: evidence.finalResponse?.status ?? null,
        location,
        redirectType: null,
      };
    }
    if (unwrapUrl(url)) return { index, url, statusCode: null, location, redirectType: 'wrapper' };
    return { index, url, statusCode: 302, location, redirectType: 'http' };
  });
  return { ...evidence, hops };
}

function getCodes(urls: string[], overrides?: Partial<CheckEvidence>): WarningCode[] {
  return getWarnings(createEvidence(urls, overrides)).map(({ code }) => code);
}

function getMessages(urls: string[], overrides?: Partial<CheckEvidence>): string[] {
  return getWarnings(createEvidence(urls, overrides)).map(({ message }) => message);
}

function createChain(hopCount: number): string[] {
  return Array.from({ length: hopCount }, (_, index) => `${SITE_URL}${index}`);
}

function wrapInSafeLinks(url: string): string {
  return `https://eur01.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}`;
}

describe('the list of warnings', () => {
  it('is empty for an https page after two redirects on one site', () => {
    expect(getCodes(createChain(3))).toEqual([]);
  });

  it('has the danger warnings first', () => {
    expect(getCodes([SITE_URL, 'http://paypa1.example/'])).toEqual([
      'DOWNGRADE',
      'LOOKALIKE_HOST',
      'HTTP_ONLY',
      'DOMAIN_CHANGE',
    ]);
  });

  it('describes the last of several hops that raise one code', () => {
    const warnings = getWarnings(createEvidence(['https://192.0.2.1/', 'https://192.0.2.2/']));

    expect(warnings.filter(({ code }) => code === 'IP_HOST')).toMatchObject([
      { highlight: '192.0.2.2' },
    ]);
  });
});

describe('address warnings', () => {
  it.each([
    ['https://192.0.2.1/', 'IP_HOST'],
    ['https://3221225985/', 'IP_HOST'],
    ['https://[2001:db8::1]/', 'IP_HOST'],
    ['https://bücher.example/', 'PUNYCODE'],
    ['https://bank.example@other.example/', 'USERINFO'],
    ['https://:secret@other.example/', 'USERINFO'],
    ['https://parcel.top/', 'SUSPICIOUS_TLD'],
    ['https://invoice.zip./', 'SUSPICIOUS_TLD'],
    ['https://paypal-login.example/', 'BRAND_IN_HOST'],
  ])('gives %s only %s', (url, expectedCode) => {
    expect(getCodes([url])).toEqual([expectedCode]);
  });

  it.each([
    'https://192.0.2.1.example/',
    'https://site.example/@name?to=a@b.example',
    'https://top.example/file.zip',
    'https://site.example/xn--path',
  ])('gives %s no warning', (url) => {
    expect(getCodes([url])).toEqual([]);
  });

  it('applies to an intermediate hop', () => {
    expect(getCodes([SITE_URL, 'https://parcel.top/', SITE_URL])).toEqual(['SUSPICIOUS_TLD']);
  });

  it('shows both spellings of an international host', () => {
    expect(getMessages(['https://bücher.example/'])).toEqual([
      'bücher.example is also written xn--bcher-kva.example. Some letters can pass for others.',
    ]);
  });

  it('does not repeat a password from the userinfo', () => {
    expect(getMessages(['https://name:secret@site.example/'])).toEqual([
      'The part before “@” isn’t the site. It goes to site.example.',
    ]);
  });
});

describe('chain warnings', () => {
  it('raises DOWNGRADE for an http hop between https hops', () => {
    expect(getCodes([SITE_URL, 'http://site.example/', SITE_URL])).toEqual(['DOWNGRADE']);
  });

  it('does not raise DOWNGRADE for an upgrade to https', () => {
    expect(getCodes(['http://site.example/', SITE_URL])).toEqual([]);
  });

  it('does not raise DOWNGRADE for a wrapper around an http link', () => {
    const url = 'http://site.example/';

    expect(getCodes([wrapInSafeLinks(url), url])).toEqual(['HTTP_ONLY']);
  });

  it('raises DOWNGRADE when a wrapper is between the https hop and the http hop', () => {
    const url = 'http://site.example/';

    expect(getCodes([SITE_URL, wrapInSafeLinks(url), url])).toContain('DOWNGRADE');
  });

  it.each([
    [3, []],
    [4, ['MANY_REDIRECTS']],
  ])('gives %i redirects the codes %j', (redirectCount, expectedCodes) => {
    expect(getCodes(createChain(redirectCount + 1))).toEqual(expectedCodes);
  });

  it('does not count a wrapper as a redirect', () => {
    expect(getCodes([wrapInSafeLinks(SITE_URL), ...createChain(4)])).toEqual([]);
  });

  it('raises LOOP instead of MANY_REDIRECTS at the hop limit', () => {
    const failure = {
      errorCode: 'HTTP_ERROR',
      hasReachedHopLimit: true,
      finalResponse: null,
    } as const;

    expect(getCodes(createChain(10), failure)).toEqual(['LOOP']);
  });

  it.each([
    [2000, []],
    [2001, ['LONG_URL']],
  ])('gives a URL of %i characters the codes %j', (length, expectedCodes) => {
    expect(getCodes([SITE_URL.padEnd(length, 'a')])).toEqual(expectedCodes);
  });

  it('does not raise LONG_URL for a long wrapper', () => {
    expect(getCodes([`${wrapInSafeLinks(SITE_URL)}&data=${'a'.repeat(2000)}`, SITE_URL])).toEqual(
      [],
    );
  });
});

describe('DOMAIN_CHANGE', () => {
  it.each([
    ['another site', 'https://win.example/'],
    ['a Google redirect', `https://www.google.com/url?q=${SITE_URL}`],
  ])('is raised for a link on %s', (_, firstUrl) => {
    expect(getCodes([firstUrl, SITE_URL])).toEqual(['DOMAIN_CHANGE']);
  });

  it.each([
    ['a subdomain', 'https://go.site.example/'],
    ['a shortener', SHORT_URL],
    ['a mail-security wrapper', wrapInSafeLinks(SITE_URL)],
    ['a mail-security wrapper that was requested', 'https://urldefense.com/v2/url'],
  ])('is not raised for a link on %s', (_, firstUrl) => {
    expect(getCodes([firstUrl, SITE_URL])).toEqual([]);
  });

  it('is raised between two sites under one private suffix', () => {
    expect(getCodes(['https://alice.github.io/', 'https://bob.github.io/'])).toEqual([
      'DOMAIN_CHANGE',
    ]);
  });

  it('names the site of the pasted link', () => {
    expect(getMessages(['https://go.win.example/', SITE_URL])).toEqual([
      'The link you pasted was on win.example.',
    ]);
  });

  it('names the first site after a shortener', () => {
    expect(getMessages([SHORT_URL, 'https://win.example/', SITE_URL])).toEqual([
      'It passes through win.example on the way.',
    ]);
  });
});

describe('a check that did not reach a destination', () => {
  it('does not raise HTTP_ONLY or DOMAIN_CHANGE after a failure', () => {
    const failure = { errorCode: 'TIMEOUT', finalResponse: null } as const;

    expect(getCodes(['http://go.example/', 'http://site.example/'], failure)).toEqual([]);
  });

  it('still judges the host that failed', () => {
    const failure = { errorCode: 'DNS_FAIL', finalResponse: null } as const;

    expect(getCodes([SITE_URL, 'https://paypa1.example/'], failure)).toEqual(['LOOKALIKE_HOST']);
  });

  it('raises BAD_CERT for a TLS error', () => {
    expect(getCodes([SITE_URL], { errorCode: 'TLS_ERROR', finalResponse: null })).toEqual([
      'BAD_CERT',
    ]);
  });

  it.each([
    [SINGLE_USE_URL, 'SINGLE_USE_LINK'],
    ['http://printer.local/', 'PRIVATE_ADDRESS'],
    ['whatsapp://paypa1.top/send', 'APP_SCHEME'],
    ['javascript:alert(1)', 'UNSAFE_SCHEME'],
  ])('gives the blocked URL %s only %s', (url, expectedCode) => {
    expect(getCodes(['http://go.example/', url], { finalResponse: null })).toEqual([expectedCode]);
  });

  it('judges the destination once the user allows the request', () => {
    expect(getCodes(['http://go.example/', SINGLE_USE_URL])).toEqual([
      'SINGLE_USE_LINK',
      'HTTP_ONLY',
      'DOMAIN_CHANGE',
    ]);
  });
});

describe('offline inspection', () => {
  it('raises HTTP_ONLY for an http link', () => {
    expect(getCodes(['http://site.example/'], { finalResponse: null })).toEqual(['HTTP_ONLY']);
  });

  it.each([SHORT_URL, 'https://site.example/app.apk'])(
    'makes no claim about the response to %s',
    (url) => {
      expect(getCodes([url], { finalResponse: null })).toEqual([]);
    },
  );
});

describe('response warnings', () => {
  it.each([403, 404, 500])('raises ERROR_STATUS for status %i', (status) => {
    expect(getCodes([SITE_URL], { finalResponse: { status, headers: {} } })).toEqual([
      'ERROR_STATUS',
    ]);
  });

  it('raises only UNCONFIRMED_DESTINATION for a bot challenge', () => {
    const finalResponse = { status: 403, headers: { 'cf-mitigated': ['challenge'] } };

    expect(getCodes([SITE_URL], { finalResponse })).toEqual(['UNCONFIRMED_DESTINATION']);
  });

  it.each(['pageUnavailable', 'computedScript', 'delayedRefresh'] as const)(
    'raises UNCONFIRMED_DESTINATION for the reason %s',
    (unconfirmedReason) => {
      expect(getCodes([SITE_URL], { unconfirmedReason })).toEqual(['UNCONFIRMED_DESTINATION']);
    },
  );

  it('raises UNCONFIRMED_DESTINATION when the chain ends on a short link', () => {
    expect(getCodes([SHORT_URL])).toEqual(['UNCONFIRMED_DESTINATION']);
  });

  it('raises nothing for the home page of a shortener', () => {
    expect(getCodes(['https://bitly.com/'])).toEqual([]);
  });

  it('raises only SHORTENER_WARNING for the warning page of a shortener', () => {
    const urls = [SHORT_URL, 'https://bitly.com/a/warning?hash=3xAmPl3'];

    expect(getCodes(urls, { finalResponse: { status: 403, headers: {} } })).toEqual([
      'SHORTENER_WARNING',
    ]);
  });

  it('raises EXECUTABLE_DOWNLOAD for an installer', () => {
    expect(getCodes(['https://site.example/app.apk'])).toEqual(['EXECUTABLE_DOWNLOAD']);
  });
});
