import { getRegistrableDomain, parseUrl, removeFragment, requireUrl } from './url';

describe('parseUrl', () => {
  it.each([
    ['full-width letters', 'https://ｅｘａｍｐｌｅ.org/', 'example.org'],
    ['an ideographic dot', 'https://example。org/', 'example.org'],
    ['a soft hyphen', 'https://exam\u00adple.org/', 'example.org'],
    ['percent-encoded dots', 'https://a%2Eexample%2Eorg/', 'a.example.org'],
    ['a sharp s', 'https://faß.example/', 'xn--fa-hia.example'],
    ['a Cherokee capital', 'https://a\u13a0b.example/', 'xn--ab-y8l.example'],
    ['a Cherokee small letter', 'https://a\uab70b.example/', 'xn--ab-y8l.example'],
    ['a backslash before an at sign', 'https://a.example\\@b.example/', 'a.example'],
  ])('maps a host with %s as a browser does', (_description, text, expectedHostname) => {
    expect(parseUrl(text)?.hostname).toBe(expectedHostname);
  });

  it('keeps a malformed punycode host beside a Cherokee path', () => {
    expect(parseUrl('https://xn--0.example/\u13a0')?.hostname).toBe('xn--0.example');
  });

  it.each(['https://', 'http:', '//', 'ht\ntps://user@'])(
    'rejects a Unicode host of 2,000 characters after %j',
    (prefix) => {
      expect(parseUrl(`${prefix}${'é'.repeat(2000)}.example/`, 'https://example.org/')).toBeNull();
    },
  );

  it('accepts a relative Unicode path of 2,000 characters', () => {
    expect(parseUrl('é'.repeat(2000), 'https://example.org/')?.hostname).toBe('example.org');
  });
});

it('requireUrl names the text that is not a URL', () => {
  expect(() => requireUrl('hello')).toThrow('"hello"');
});

it.each([
  ['shop.example.co.uk', 'example.co.uk'],
  ['alice.github.io', 'alice.github.io'],
  ['www.example.org.', 'example.org'],
  ['192.0.2.1', '192.0.2.1'],
])('getRegistrableDomain(%s) is %s', (hostname, expectedDomain) => {
  expect(getRegistrableDomain(hostname)).toBe(expectedDomain);
});

it('removeFragment cuts at the first number sign', () => {
  expect(removeFragment('https://example.org/a?b#c#d')).toBe('https://example.org/a?b');
});
