import fc from 'fast-check';

import type { FetchResponse } from '../fetchNoRedirect';
import { requireUrl } from '../url';
import { readPage } from './readPage';

const PAGE_URL = 'https://example.org/dir/page';
const ARTICLE = `<p>${'A sentence of an article. '.repeat(20)}</p>`;

function readBody(body: string | Uint8Array, response: Partial<FetchResponse> = {}) {
  const bodySnippet = typeof body === 'string' ? new TextEncoder().encode(body) : body;
  const defaults = { status: 200, headers: {}, bodySnippet, isTruncated: false };
  return readPage(requireUrl(PAGE_URL), { ...defaults, ...response });
}

/** Returns "type url" for a redirect, the reason for an unconfirmed one, or null. */
function describeRedirect(html: string, response?: Partial<FetchResponse>): string | null {
  const { redirect } = readBody(html, response);
  if (redirect?.kind === 'redirect') return `${redirect.redirectType} ${redirect.target.href}`;
  return redirect?.reason ?? null;
}

function createMeta(content: string): string {
  return `<meta http-equiv="Refresh" content="${content}">`;
}

describe('title', () => {
  it.each([
    ['decodes entities', '<title>Q&amp;A &#8211; caf&eacute;</title>', 'Q&A – café'],
    ['collapses white space', '<title>\n  A \t\u00a0 B\r\n</title>', 'A B'],
    ['drops control characters', '<title>A\u0007B\u202eC\u2066D</title>', 'ABCD'],
    ['takes the first element', '<title>A</title><title>B</title>', 'A'],
    ['keeps markup as text', '<TITLE lang="en">A <b>B</b></TITLE>', 'A <b>B</b>'],
    ['skips SVG', '<svg><title>Icon</title></svg><title>A</title>', 'A'],
    ['skips a comment', '<!-- <title>Old</title> --><title>A</title>', 'A'],
    ['skips a script', '<script>"<title>B</title>"</script><title>A</title>', 'A'],
    ['skips a template', '<template><title>B</title></template><title>A</title>', 'A'],
    ['accepts an unclosed element', '<title>A', 'A'],
    ['is null when blank', '<title> </title><title>B</title>', null],
    ['is null when absent', '<h1>A</h1>', null],
    ['stops at 200 characters', `<title>${'a'.repeat(300)}</title>`, 'a'.repeat(200)],
    ['keeps surrogate pairs whole', `<title>${'a'.repeat(199)}😀</title>`, 'a'.repeat(199)],
  ])('%s', (_description, html, expectedTitle) => {
    expect(readBody(html).title).toBe(expectedTitle);
  });

  it('is null on a bot challenge', () => {
    const headers = { 'cf-mitigated': ['challenge'] };
    expect(readBody('<title>Just a moment</title>', { headers }).title).toBeNull();
  });
});

describe('charset', () => {
  it.each([
    ['the header', 'text/html; charset=windows-1251', '<title>\xd2\xe5\xf1\xf2', 'Тест'],
    ['a quoted label', 'text/html;Charset="Shift_JIS"', '<title>\x93\xfa\x96\x7b', '日本'],
    ['a meta tag', 'text/html', '<meta charset=gbk><title>\xd6\xd0\xce\xc4', '中文'],
    ['the header first', 'text/html; charset=latin1', '<meta charset=gbk><title>\xe9', 'é'],
    ['a byte order mark first', 'text/html; charset=gbk', '\xef\xbb\xbf<title>\xc3\xa9', 'é'],
    ['UTF-8 by default', 'text/html', '<title>\xc3\xa9', 'é'],
    ['UTF-8 for an unknown label', 'text/html; charset=unknown', '<title>\xc3\xa9', 'é'],
  ])('uses %s', (_description, contentType, bytes, expectedTitle) => {
    const headers = { 'content-type': [contentType] };
    expect(readBody(Buffer.from(bytes, 'latin1'), { headers }).title).toBe(expectedTitle);
  });
});

describe('refresh', () => {
  it('follows the header', () => {
    const headers = { refresh: ["0; URL='/next'"] };
    expect(describeRedirect('', { headers })).toBe('refresh https://example.org/next');
  });

  it.each([
    ['a delay of 10 s', createMeta('10; url=/next')],
    ['a meta tag in an article', createMeta('0; url=/next') + ARTICLE],
    ['the shortest delay', createMeta('9; url=/other') + createMeta('1; url=/next')],
    ['a target relative to the base', `<base href="/">${createMeta('0; url=next')}`],
    ['noscript on an empty page', `<noscript>${createMeta('0;URL=/next')}</noscript>Redirecting…`],
  ])('follows %s', (_description, html) => {
    expect(describeRedirect(html)).toBe('refresh https://example.org/next');
  });

  it.each([
    ['no URL', createMeta('5')],
    ['the same URL', createMeta('0; url=page')],
    ['a fragment of the same URL', createMeta('0; url=#top')],
    ['a malformed URL', createMeta('0; url=https://')],
    ['a long delay on the same site', createMeta('600; url=https://www.example.org/logout')],
    ['a comment', `<!-- ${createMeta('0; url=/next')} -->`],
    ['noscript in an article', `<noscript>${createMeta('0; url=/enable-js')}</noscript>${ARTICLE}`],
    ['noscript beside a form', `<noscript>${createMeta('0; url=/enable-js')}</noscript><input>`],
    [
      'noscript in an app shell',
      `<script src="/app.js"></script><noscript>${createMeta('0; url=/enable-js')}</noscript>`,
    ],
  ])('ignores a refresh with %s', (_description, html) => {
    expect(describeRedirect(html)).toBeNull();
  });

  it('ignores noscript on a truncated page', () => {
    const html = `<noscript>${createMeta('0; url=/next')}</noscript>`;
    expect(describeRedirect(html, { isTruncated: true })).toBeNull();
  });

  it.each([
    { 'content-type': ['application/octet-stream'] },
    { 'content-disposition': ['attachment; filename=a.exe'] },
  ])('ignores the header of the download %j', (headers) => {
    expect(describeRedirect('', { headers: { ...headers, refresh: ['0; url=/next'] } })).toBeNull();
  });

  it('reports a refresh to another site after 11 s', () => {
    expect(describeRedirect(createMeta('11; url=https://other.example/'))).toBe('delayedRefresh');
  });
});

describe('script', () => {
  const SCRIPT = '<script>location.replace("/next")</script>';

  it.each([
    ['an empty page', SCRIPT],
    ['a page with a notice', `${SCRIPT}<p>If nothing happens, <a href="/next">click here</a>.</p>`],
    ['an onload handler', `<body onload="location='/next'">`],
    [
      'a page whose refresh differs',
      `<noscript>${createMeta('0; url=/no-js')}</noscript>${SCRIPT}`,
    ],
  ])('follows the literal of %s', (_description, html) => {
    expect(describeRedirect(html)).toBe('script https://example.org/next');
  });

  it('names a refresh that agrees with the script', () => {
    const html = `<noscript>${createMeta('0; url=/next')}</noscript>${SCRIPT}`;
    expect(describeRedirect(html)).toBe('refresh https://example.org/next');
  });

  it.each([
    ['a computed target', '<script>location = decode(id)</script>'],
    ['two different targets', `${SCRIPT}<script>location = "/other"</script>`],
  ])('reports %s', (_description, html) => {
    expect(describeRedirect(html)).toBe('computedScript');
  });

  it.each([
    ['an article', SCRIPT + ARTICLE],
    ['a data block', '<script type="text/template">location = "/next"</script>'],
    ['a change of fragment', '<script>location = "#/home"</script>'],
  ])('ignores %s', (_description, html) => {
    expect(describeRedirect(html)).toBeNull();
  });

  it('ignores a truncated page', () => {
    expect(describeRedirect(SCRIPT, { isTruncated: true })).toBeNull();
  });
});

describe('properties', () => {
  it('gives any markup a one-line title of at most 200 characters', () => {
    const fragment = fc.constantFrom(
      ...'<title>|</title>|<svg>|</svg>|<script>|</script>|<noscript>|<!--|-->|&#x|location=|"|\\'.split(
        '|',
      ),
      '<base href="',
      '<meta http-equiv=refresh content="0;',
    );
    const html = fc.string({
      unit: fc.oneof(fragment, fc.string({ unit: 'binary' })),
      size: 'medium',
    });
    fc.assert(
      fc.property(html, (value) => {
        expect(readBody(value).title ?? '').toMatch(/^\P{Cc}{0,200}$/u);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('decodes any bytes in any charset', () => {
    const label = fc.constantFrom(
      ...'utf-8 utf-16le utf-16be gb18030 big5 euc-kr iso-2022-jp iso-2022-kr x-user-defined'.split(
        ' ',
      ),
    );
    fc.assert(
      fc.property(fc.uint8Array({ size: 'medium' }), label, (bytes, charset) => {
        const headers = { 'content-type': [`text/html; charset=${charset}`] };
        expect(() => readBody(bytes, { headers })).not.toThrow();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
