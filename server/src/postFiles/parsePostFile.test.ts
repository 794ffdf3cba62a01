import fc from 'fast-check';

import { parsePostFile } from './parsePostFile';

const FIELDS = {
  title: 'Café rules',
  summary: 'Check the host first.',
  tags: '[links, scams]',
  publishedAt: '2027-01-08T09:00:00Z',
};

function createFile(overrides = {}, body = 'First line.\n\n## Heading') {
  const lines = Object.entries({ ...FIELDS, ...overrides })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}: ${value}`);
  return `---\n${lines.join('\n')}\n---\n\n${body}\n`;
}

function parseText(text: string) {
  return parsePostFile('cafe-rules.md', Buffer.from(text));
}

it('reads the fields and the body, and takes the id from the file name', () => {
  expect(parseText(createFile())).toEqual({
    id: 'cafe-rules',
    slug: 'cafe-rules',
    title: 'Café rules',
    summary: 'Check the host first.',
    tags: ['links', 'scams'],
    publishedAt: '2027-01-08T09:00:00.000Z',
    bodyMarkdown: 'First line.\n\n## Heading',
  });
});

it.each([
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['CR', (text) => text.replaceAll('\n', '\r')],
  ['a BOM', (text) => `\ufeff${text}`],
  ['leading blank lines', (text) => `\n\n${text}`],
  ['no final newline', (text) => text.trimEnd()],
  ['a trailing space on each line', (text) => text.replaceAll('\n', ' \n')],
  ['no-break spaces', (text) => text.replaceAll(' ', '\u00a0')],
  ['decomposed accents', (text) => text.normalize('NFD')],
])('gives the same post for a file with %s', (_name, rewriteText) => {
  expect(parseText(rewriteText(createFile()))).toEqual(parseText(createFile()));
});

it.each(['One\n\n---\n\nTwo', 'One  \nTwo', '    indented code'])('keeps the body %j', (body) => {
  expect(parseText(createFile({}, body)).bodyMarkdown).toBe(body);
});

it.each([
  ['2027', '2027'],
  ['No', 'No'],
  ['"Tip #1: look first"', 'Tip #1: look first'],
])('reads the title %s as text', (title, expectedTitle) => {
  expect(parseText(createFile({ title })).title).toBe(expectedTitle);
});

it.each(['links, scams', 'Links; Scams;', '\n  - links\n  - scams', '[links, scams, LINKS]'])(
  'reads the tags %j',
  (tags) => {
    expect(parseText(createFile({ tags })).tags).toEqual(['links', 'scams']);
  },
);

it.each([
  ['2027-03-01', '2027-03-01T00:00:00.000Z'],
  ['2027-03-01 09:00 +01:00', '2027-03-01T08:00:00.000Z'],
  ['2027-03-01 09:00:30 -0500', '2027-03-01T14:00:30.000Z'],
  ['2027-03-01 09:00 UTC', '2027-03-01T09:00:00.000Z'],
  ['2027-03-01T09:00:00.123456Z', '2027-03-01T09:00:00.123Z'],
])('reads the date %s', (publishedAt, expectedDate) => {
  expect(parseText(createFile({ publishedAt })).publishedAt).toBe(expectedDate);
});

it.each([
  [{ title: undefined }, 'title is missing'],
  [{ title: '' }, 'title is empty'],
  [{ title: 'x'.repeat(121) }, 'title is longer than 120 characters'],
  [{ title: 'Tip: look first' }, 'line "title: Tip: look first" is invalid'],
  [{ title: 'Tip #1' }, 'line "title: Tip #1" is invalid'],
  [{ title: '!Important news' }, 'line "title: !Important news" is invalid'],
  [{ title: '&more tips' }, 'line "title: &more tips" is invalid'],
  [{ summary: '*Really*' }, 'line "summary: *Really*" is invalid'],
  [{ summary: '[one, two]' }, 'summary must be text'],
  [{ tags: '[]' }, 'tags must have at least one tag'],
  [{ publishedAt: '01/02/2027' }, 'publishedAt is "01/02/2027" but must be'],
  [{ publishedAt: '2027-02-30' }, 'publishedAt is "2027-02-30" but must be'],
  [{ publishedAt: '2027-03-01 09:00' }, 'a time with its offset'],
  [{ draft: 'true' }, 'unknown field "draft"'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(() => parseText(createFile(overrides))).toThrow(expectedMessage);
});

it.each([
  ['no front matter', '# Title', 'front matter must start the file'],
  ['unclosed front matter', '---\ntitle: A\n', 'front matter must start the file'],
  ['no body', createFile({}, ''), 'body is empty'],
  ['a long body', createFile({}, 'x'.repeat(20_001)), 'body is longer than 20000 characters'],
  ['a NUL character', createFile({}, 'a\0b'), 'body contains a NUL character'],
])('rejects a file with %s', (_name, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

it.each(['latin1', 'utf16le'])('rejects the encoding %s', (encoding) => {
  const bytes = Buffer.from(createFile(), encoding);
  expect(() => parsePostFile('a.md', bytes)).toThrow('encoding must be UTF-8');
});

it.each(['My Post.md', 'post.md.txt', 'post'])('rejects the file name %s', (fileName) => {
  expect(() => parsePostFile(fileName, Buffer.from(createFile()))).toThrow('file name must be');
});

it('either keeps an unquoted title exactly or rejects it by name', () => {
  const titles = fc.stringMatching(/^[a-z!#&*:%@`[\]{},?-]{1,4}( [a-z!#&*:-]{1,4}){0,3}$/);
  function isKeptOrRejected(title: string): boolean {
    try {
      return parseText(createFile({ title })).title === title;
    } catch (error) {
      return /title|front matter/.test(error.message);
    }
  }
  fc.assert(fc.property(titles, isKeptOrRejected), { seed: 1, numRuns: 1000 });
});
