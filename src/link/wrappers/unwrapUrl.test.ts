import fc from 'fast-check';

import { splitWordList } from '../tables/wordList';
import { WRAPPER_RULES } from './rules/wrapperRules';
import { unwrapUrl } from './unwrapUrl';

const TARGET = 'https://example.org/a-b_c?x=1%262&y=a+b';
const ENCODED = encodeURIComponent(TARGET);
const BASE64 = Buffer.from(TARGET).toString('base64url');

const WRAPPED_URLS = [
  ['Google', `https://www.google.com/url?q=${ENCODED}&sa=D`],
  ['Google', `https://www.google.co.uk/url?sa=t&q=&url=${ENCODED}`],
  ['Google', `https://images.google.de/url?q=green+tea&url=${ENCODED}`],
  [
    'Google AMP',
    `https://www.google.com/amp/s/example.org/a-b_c${encodeURIComponent('?x=1%262&y=a+b')}`,
  ],
  [
    'AMP cache',
    'https://example-org.cdn.ampproject.org/v/s/example.org/a-b_c?x=1%262&amp_js_v=1&y=a+b',
  ],
  ['Bing', `https://www.bing.com/ck/a?!&&p=1&u=a1${BASE64}&ntb=1`],
  ['DuckDuckGo', `https://duckduckgo.com/l/?uddg=${ENCODED}&rut=1`],
  ['Yahoo', `https://r.search.yahoo.com/_ylt=A/RV=2/RU=${ENCODED}/RK=2/RS=a-`],
  ['Facebook', `https://l.facebook.com/l.php?u=${ENCODED}&h=a`],
  ['Messenger', `https://l.messenger.com/l.php?u=${ENCODED}`],
  ['Instagram', `https://l.instagram.com/?u=${ENCODED}&e=a`],
  ['YouTube', `https://www.youtube.com/redirect?event=a&q=${ENCODED}`],
  ['href.li', `https://href.li/?${TARGET}`],
  ['Outlook Safe Links', `https://nam12.safelinks.protection.outlook.com/?url=${ENCODED}&data=a`],
  [
    'Outlook Safe Links',
    `https://eur03.safelinks.protection.outlook.com/ap/w-59584e83/?url=${ENCODED}`,
  ],
  [
    'Teams Safe Links',
    `https://statics.teams.cdn.office.net/evergreen-assets/safelinks/1/atp-safelinks.html?url=${ENCODED}`,
  ],
  ['Proofpoint', `https://urldefense.proofpoint.com/v1/url?u=${ENCODED}&k=a`],
  [
    'Proofpoint',
    'https://urldefense.proofpoint.com/v2/url?u=https-3A__example.org_a-2Db-5Fc-3Fx-3D1-25262-26y-3Da-2Bb&d=a',
  ],
  ['Proofpoint', 'https://urldefense.com/v3/__https://example.org/a-b_c?x=1*262&y=a*b__;JSs!!a!b$'],
  ['Cisco Secure Email', `https://secure-web.cisco.com/1a-b_c/${ENCODED}`],
  ['Sophos', `https://eu-west-1.protection.sophos.com/?d=example.org&u=${BASE64}&i=a`],
  ['Amazon SES', `https://a1.r.us-east-1.awstrack.me/L0/${ENCODED}/1/a/b`],
  ['Awin', `https://www.awin1.com/cread.php?awinmid=1&ued=${ENCODED}`],
  ['CJ', `https://www.jdoqocy.com/links/1/type/dlg/sid/a/${TARGET}`],
  ['Partnerize', `https://shop.prf.hn/click/camref:1/destination:${ENCODED}`],
];

function getTarget(url: string): string | undefined {
  return unwrapUrl(url)?.targetUrl;
}

describe('wrappers', () => {
  it.each(WRAPPED_URLS)('decodes %s: %s', (wrapperName, url) => {
    expect(unwrapUrl(url)).toMatchObject({ targetUrl: TARGET, wrapperName });
  });

  it.each([
    [`https://nam12.safelinks.protection.outlook.com/?url=${ENCODED}`, true],
    [`https://www.google.com/url?q=${ENCODED}`, false],
  ])('reports whether %s is a mail-security wrapper', (url, isMailSecurity) => {
    expect(unwrapUrl(url)?.isMailSecurity).toBe(isMailSecurity);
  });

  it('decodes one layer at a time', () => {
    const innerUrl = `https://l.facebook.com/l.php?u=${ENCODED}`;
    expect(getTarget(`https://www.google.com/url?q=${encodeURIComponent(innerUrl)}`)).toBe(
      innerUrl,
    );
  });

  it('lists only well-formed hosts', () => {
    const hosts = WRAPPER_RULES.flatMap((rule) => splitWordList(rule.hosts));
    expect(
      hosts.filter((host) => !/^(?:\*\.)?(?!www\.)[a-z\d-]+(?:\.[a-z\d-]+)+$/.test(host)),
    ).toEqual([]);
  });
});

describe('host and path', () => {
  it.each([
    'https://google.evil.example/url',
    'https://www.google.com.evil.example/url',
    'https://notgoogle.com/url',
    'https://google.top/url',
    'https://google.github.io/url',
    'https://www.google.com@evil.example/url',
    'https://evil.example\\@www.google.com/url',
    'https://evil.example/www.google.com/url',
    'https://sites.google.com/url',
    'https://www.google.com:8443/url',
    'https://www.google.com/search',
    'https://www.google.com/url/a',
    'ftp://www.google.com/url',
    'https://evilsafelinks.protection.outlook.com/',
    'https://a.safelinks.protection.outlook.com.evil.example/',
  ])('does not match %s', (page) => {
    expect(unwrapUrl(`${page}?url=${ENCODED}`)).toBeNull();
  });

  it('matches a host with a trailing dot', () => {
    expect(getTarget(`https://www.google.com./url?q=${ENCODED}`)).toBe(TARGET);
  });
});

describe('target', () => {
  it.each([
    ['a non-web scheme', 'javascript%3Aalert(1)', 'javascript:alert(1)'],
    ['an app scheme', 'intent%3A%2F%2Fopen%23Intent%3Bend', 'intent://open#Intent;end'],
    [
      'user information',
      'https://bank.example%40other.example/',
      'https://bank.example@other.example/',
    ],
    ['a Unicode host', 'https://b%C3%BCcher.example/', 'https://xn--bcher-kva.example/'],
    ['bytes in a legacy charset', 'https://example.org/caf%E9', 'https://example.org/caf%E9'],
    ['a lone percent sign', 'https://example.org/100%', 'https://example.org/100%'],
    ['a form-encoded space', 'https://example.org/a+b', 'https://example.org/a%20b'],
    ['the wrapper’s fragment', 'https://example.org/#top', 'https://example.org/#top'],
    ['a fragment of its own', 'https://example.org/%23own#top', 'https://example.org/#own'],
    ['the same value twice', `${ENCODED}&url=${ENCODED}`, TARGET],
  ])('can have %s', (_description, value, expected) => {
    expect(getTarget(`https://www.google.com/url?q=${value}`)).toBe(expected);
  });

  it.each([
    ['absent', 'sa=t'],
    ['relative', 'q=%2Fsearch'],
    ['encoded twice', `q=${encodeURIComponent(ENCODED)}`],
    ['under a key in another case', `Q=${ENCODED}`],
    ['dependent on how a backslash is read', 'q=https://a.example%5C@b.example/'],
  ])('is null when it is %s', (_description, query) => {
    expect(unwrapUrl(`https://www.google.com/url?${query}`)).toBeNull();
  });

  it.each([
    `https://www.google.com/url?q=https://other.example/&url=${ENCODED}`,
    `https://www.google.com/url?q=/amp/s/other.example&url=${ENCODED}`,
    `https://l.facebook.com/l.php?u=${ENCODED}&u=https://other.example/`,
    `https://l.facebook.com/l.php?u=${ENCODED}&%75=https://other.example/`,
    `https://l.facebook.com/l.php?u=${ENCODED}&+u=https://other.example/`,
    `https://nam12.safelinks.protection.outlook.com/?URL=https://other.example/&url=${ENCODED}`,
    `https://r.search.yahoo.com/RU=${ENCODED}/RU=https%3A%2F%2Fother.example/RK=2`,
    `https://prf.hn/click/destination:${ENCODED}/destination:https://other.example/`,
    'https://urldefense.com/v3/__https://a.example/__;!!a/__https://b.example/__;!!b$',
  ])('is null for the two candidates in %s', (url) => {
    expect(unwrapUrl(url)).toBeNull();
  });

  it.each(['a1a', 'a1%21%21', BASE64])('is null for the malformed base64 value %s', (value) => {
    expect(unwrapUrl(`https://www.bing.com/ck/a?u=${value}`)).toBeNull();
  });

  it('gets the http scheme when ShareASale omits one', () => {
    expect(getTarget('https://shareasale.com/r.cfm?u=1&urllink=example.org%2Fa')).toBe(
      'http://example.org/a',
    );
  });

  it('is not read from a CJ tracking id', () => {
    const url = `https://www.jdoqocy.com/links/1/type/dlg/sid/${ENCODED}/https://other.example/`;
    expect(getTarget(url)).toBe('https://other.example/');
  });
});

describe('AMP', () => {
  it('uses http when the path has no "s" segment', () => {
    expect(getTarget('https://www.google.com/amp/example.org/a')).toBe('http://example.org/a');
  });

  it.each([
    ['#amp_tf=From&aoh=1', ''],
    ['#comments', '#comments'],
  ])('turns the fragment "%s" into "%s"', (fragment, expected) => {
    expect(getTarget(`https://example-org.cdn.ampproject.org/c/s/example.org/a${fragment}`)).toBe(
      `https://example.org/a${expected}`,
    );
  });
});

describe('Proofpoint version 3', () => {
  function createUrl(template: string, replacedText: string): string {
    const bytes = Buffer.from(replacedText).toString('base64url');
    return `https://urldefense.com/v3/__https://example.org/${template}__;${bytes}!!a!b$`;
  }

  it.each([
    ['no placeholder', 'a', '', 'a'],
    ['a fragment', 'a*top', '#', 'a#top'],
    ['a run', 'a**Bb', '+++', 'a+++b'],
    ['a run counted in UTF-8 bytes', 'caf**A*x', 'é#', 'caf%C3%A9#x'],
  ])('decodes %s', (_description, template, replacedText, expected) => {
    expect(getTarget(createUrl(template, replacedText))).toBe(`https://example.org/${expected}`);
  });

  it.each(['', '##'])(
    'is null when the bytes "%s" do not fill the placeholders exactly',
    (replacedText) => {
      expect(unwrapUrl(createUrl('a*b', replacedText))).toBeNull();
    },
  );
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 20270111, numRuns: 2000 };

  it('restores any percent-encoded web URL', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true, withFragments: true }), (url) => {
        const { href } = new URL(url);
        expect(getTarget(`https://l.facebook.com/l.php?u=${encodeURIComponent(href)}`)).toBe(href);
      }),
      { ...RUN_OPTIONS, numRuns: 200 },
    );
  });

  it('never throws on a corrupted wrapper', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(
        fc.constantFrom(...WRAPPED_URLS),
        fc.nat(150),
        textArbitrary,
        ([, url], index, text) => {
          expect(() => unwrapUrl(url.slice(0, index) + text + url.slice(index))).not.toThrow();
        },
      ),
      RUN_OPTIONS,
    );
  });
});
