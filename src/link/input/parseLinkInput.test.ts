import fc from 'fast-check';

import { MAX_INPUT_LENGTH, parseLinkInput } from './parseLinkInput';

const URL_A = 'https://example.org/a';

function expectUrl(text: string, url: string): void {
  expect(parseLinkInput(text)).toEqual({ kind: 'valid', url });
}

function getLinks(text: string) {
  const input = parseLinkInput(text);
  return input.kind === 'multiple' ? input.links : [];
}

describe('a link on its own', () => {
  it.each([
    ['Bit.ly/AbC', 'https://bit.ly/AbC'],
    ['HTTPS://Bit.ly/AbC', 'https://bit.ly/AbC'],
    ['http://example.org', 'http://example.org/'],
    ['example.org:8080/a', 'https://example.org:8080/a'],
    ['example.org?a=1', 'https://example.org/?a=1'],
    ['shop.example', 'https://shop.example/'],
    ['my_name-.example.org', 'https://my_name-.example.org/'],
    ['//example.org/a', URL_A],
    ['https:/example.org/a', URL_A],
    ['https:\\\\example.org\\a', URL_A],
    ['ttps://example.org/a', URL_A],
    ['https://example.org./a', 'https://example.org./a'],
    ['https://example.org/r?u=https://b.example/', 'https://example.org/r?u=https://b.example/'],
    ['example.org/r?u=https://a,https://b', 'https://example.org/r?u=https://a,https://b'],
  ])('normalises %s', expectUrl);

  it.each([
    ['bücher.example', 'https://xn--bcher-kva.example/'],
    ['пример.рф/a', 'https://xn--e1afmkfd.xn--p1ai/a'],
    ['例え.jp', 'https://xn--r8jz45g.jp/'],
    ['https://例子。中国/a', 'https://xn--fsqu00a.xn--fiqs8s/a'],
    ['i❤.ws', 'https://xn--i-7iq.ws/'],
    ['ｅｘａｍｐｌｅ．ｏｒｇ/a', URL_A],
    ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｏｒｇ／ａ', URL_A],
    ['example。org/a', URL_A],
  ])('converts the Unicode host of %s', expectUrl);

  it.each([
    ['192.0.2.1', 'https://192.0.2.1/'],
    ['192.0.2.1:8080/a', 'https://192.0.2.1:8080/a'],
    ['http://3221225985/', 'http://192.0.2.1/'],
    ['[2001:db8::1]:8080/a', 'https://[2001:db8::1]:8080/a'],
    ['http://[2001:db8::1]/a', 'http://[2001:db8::1]/a'],
    ['localhost:3000', 'https://localhost:3000/'],
    ['printer.local', 'https://printer.local/'],
  ])('accepts the address %s', expectUrl);

  it.each([
    'https://example.org/wiki/Yahoo!',
    'https://example.org/wiki/Washington,_D.C.',
    'https://example.org/a?',
    'https://example.org/a)',
    'https://example.org/?ids[]=1|2',
  ])('keeps the last character of %s', (url) => expectUrl(url, url));

  it.each([
    'https://example.org/wiki/你好，世界。',
    'https://example.org/wiki/کتاب\u200cها',
    'https://example.org/wiki/Period_(dot)',
  ])('keeps the whole path of %s', (url) => expectUrl(url, encodeURI(url)));
});

describe('a link with decoration', () => {
  it.each([
    '<https://example.org/a>',
    '"https://example.org/a"',
    "'https://example.org/a'",
    '“https://example.org/a”',
    '«example.org/a»',
    '「https://example.org/a」',
    '(example.org/a)',
    '[https://example.org/a]',
    '`https://example.org/a`',
    '**https://example.org/a**',
    '_https://example.org/a_',
    '[Read this](https://example.org/a)',
    '[https://example.org/a](https://example.org/a)',
    '<a href="https://example.org/a">Read this</a>',
  ])('removes the delimiters of %s', (text) => expectUrl(text, URL_A));

  it.each([
    '\u00a0https://example.org/a\u00a0',
    '\r\nhttps://example.org/a\r\n',
    '\u200bhttps://example.org/a\u200b',
    '\ufeff\u2066https://example.org/a\u2069',
    'ht\u200btps://exa\u00admple.o\u200drg/\u2060a',
  ])('removes the invisible characters of %j', (text) => expectUrl(text, URL_A));

  it.each([
    ['hxxps://example[.]org/a', URL_A],
    ['hXXp[:]//example(.)org/a', 'http://example.org/a'],
    ['hxxps[://]example{.}org/a', URL_A],
    ['example[dot]org/a', URL_A],
    ['Avoid example [.] org/a today', URL_A],
    ['hxxps://example[.]org/a[.]php', 'https://example.org/a.php'],
    ['192[.]0[.]2[.]1', 'https://192.0.2.1/'],
  ])('restores the defanged %s', expectUrl);
});

describe('a link in a message', () => {
  it.each([
    ['Track it (https://example.org/a_(b)).', 'https://example.org/a_(b)'],
    ['Pay at parcel.top/x now', 'https://parcel.top/x'],
    ['Note: see example.org', 'https://example.org/'],
    ['Link:https://example.org/a', URL_A],
    ['Link:example.org/a', URL_A],
    ['Tap herehttps://example.org/a', URL_A],
    ['Wait...example.org/a!!', URL_A],
    ['Is it https://example.org/a?', URL_A],
    ['Go to https://example.org.', 'https://example.org/'],
    ['Go to (https://example.org), then pay', 'https://example.org/'],
    ['Go to https://example.org:8080, then pay', 'https://example.org:8080/'],
    ['Go to https://example.org,then pay', 'https://example.org/'],
    ['Look https://example.org/a👍', URL_A],
    ['Watch https://example.org/a_ now', 'https://example.org/a_'],
    ['Read <https://example.org/a.> now', 'https://example.org/a.'],
    ['Mail name@example.com or open example.org/a', URL_A],
    ['Tel:5550100 or example.org/a', URL_A],
    ['example.org/a and again https://EXAMPLE.org/a', URL_A],
  ])('is found in %s', expectUrl);

  it.each([
    ['看看 https://short.example/Ab1，谢谢', 'https://short.example/Ab1'],
    ['https://short.example/Ab1。谢谢', 'https://short.example/Ab1'],
    ['请访问example.org了解', 'https://example.org/'],
    ['请访问https://example.org了解', 'https://example.org/'],
    ['请访问https://example.org。谢谢', 'https://example.org/'],
    ['example.org에서 확인', 'https://example.org/'],
    ['انظر https://example.org/a، شكرا', URL_A],
  ])('is separated from the prose of %s', expectUrl);

  it.each([
    ['https://bank.example@other.example/x', 'other.example'],
    ['https://bank.example:443@other.example/x', 'other.example'],
    ['https://bank.example／login@other.example/x', 'other.example'],
    ['https://a@bank.example@other.example/x', 'other.example'],
    ['bank.example@other.example/x', 'other.example'],
    ['https://bank.example!.other.example/x', 'bank.example!.other.example'],
    ['https://bank.example。other.example/x', 'bank.example.other.example'],
    ['https://bank.example%2Eother%2Eexample/x', 'bank.example.other.example'],
    ['https://bank.example.ⓞⓣⓗⓔⓡ.ⓒⓞⓜ/x', 'bank.example.other.com'],
  ])('keeps the real host of %s', (link, expectedHostname) => {
    const { url } = parseLinkInput(`Pay at ${link} now`) as { url: string };
    expect(new URL(url).hostname).toBe(expectedHostname);
  });

  it('keeps the userinfo', () => {
    expectUrl('https://bank.example@other.example/x', 'https://bank.example@other.example/x');
  });
});

describe('several links', () => {
  it.each([
    'a.example/1 or https://b.example/2, or a.example/1',
    'https://a.example/1,https://b.example/2',
    'https://a.example/1\nhttps://b.example/2',
    '[https://a.example/1](https://b.example/2)',
    '看https://a.example/1。https://b.example/2',
  ])('lists each link of %j once', (text) => {
    const urls = getLinks(text).map(({ url }) => url);
    expect(urls).toEqual(['https://a.example/1', 'https://b.example/2']);
  });

  it('gives ranges in the original text', () => {
    const text = ' \u200b 👍 a.exam\u200bple/1, hxxp://b[.]example.';
    const ranges = getLinks(text).map(({ start, end }) => text.slice(start, end));
    expect(ranges).toEqual(['a.exam\u200bple/1', 'hxxp://b[.]example']);
  });
});

describe('input without a web link', () => {
  it.each(['', ' \n', '\u200b'])('treats %j as empty', (text) => {
    expect(parseLinkInput(text)).toEqual({ kind: 'empty' });
  });

  it.each([
    'hello',
    'two words',
    'name@example.org',
    'first.name+tag@example.org',
    'Note: nothing here',
    'Meet at 10:30, e.g. in room 3.14',
    'report.pdf',
    'https://',
    'example.org:99999',
  ])('finds no link in %j', (text) => {
    expect(parseLinkInput(text)).toMatchObject({ kind: 'invalid', reason: 'noLink' });
  });

  it.each([
    'javascript:alert(1)',
    'JavaScript: alert(1)',
    'javascript:void open("https://example.org")',
    'data:text/html,<a href="https://example.org">',
    'file:///notes.txt',
    'ftp://example.org/a',
    'Get it from ftp://example.org/a',
    'mailto:name@example.org',
    'view-source:https://example.org',
    'spotify:track:123',
    'intent://a#Intent;S.browser_fallback_url=https://example.org;end',
  ])('rejects the scheme of %j', (text) => {
    const message = 'Only web links can be checked.';
    expect(parseLinkInput(text)).toEqual({ kind: 'invalid', reason: 'scheme', message });
  });
});

describe('the length limit', () => {
  const longestUrl = URL_A.padEnd(MAX_INPUT_LENGTH, 'a');

  it('accepts 4,096 characters with spaces around them', () => {
    expectUrl(` ${longestUrl} `, longestUrl);
  });

  it('names the limit for one character more', () => {
    expect(parseLinkInput(`${longestUrl}a`)).toMatchObject({
      reason: 'tooLong',
      message: expect.stringContaining('4,096'),
    });
  });
});

describe('properties', () => {
  const fragment = fc.constantFrom(
    ...'https:// hxxp[:]// example .org [.] . / @ : ( ) [ ] < > ? # % xn-- :: 。 ， 看 é \u200b'.split(
      ' ',
    ),
    ' ',
    '\ud83d',
  );
  const text = fc.string({
    unit: fc.oneof(fragment, fragment, fc.string({ unit: 'binary' })),
    size: 'medium',
  });

  it('returns only serialised web URLs for any text', () => {
    fc.assert(
      fc.property(text, (value) => {
        const input = parseLinkInput(value);
        const links = input.kind === 'valid' ? [input] : getLinks(value);
        for (const { url } of links) expect(url).toMatch(/^https?:\/\/[!-~]+$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('returns any serialised web URL unchanged', () => {
    const webUrl = fc.webUrl({ withQueryParameters: true, withFragments: true });
    fc.assert(
      fc.property(webUrl, (url) => expectUrl(new URL(url).href, new URL(url).href)),
      { seed: 1, numRuns: 500 },
    );
  });
});
