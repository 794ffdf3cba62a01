import { parseWebAddress } from './parseWebAddress';

it.each([
  [' Example.org/A ', 'https://example.org/A'],
  ['HTTP://example.org', 'http://example.org/'],
  ['example.org:8080', 'https://example.org:8080/'],
  ['\u200bexample.org\n', 'https://example.org/'],
  ['日本語abc.jp', 'https://xn--abc-s08fl0dtz6h.jp/'],
  ['192.0.2.1/a', 'https://192.0.2.1/a'],
  ['example.org/@name', 'https://example.org/@name'],
  ['http://intranet', 'http://intranet/'],
])('parses %j as %s', (text, expectedUrl) => {
  expect(parseWebAddress(text)).toBe(expectedUrl);
});

it.each([
  '',
  'hello',
  'com',
  '3.14',
  'notes.txt',
  'example..org',
  'see example.org',
  'name@example.org',
  'mailto:name@example.org',
  'mailto:name@example.org?subject=a/b',
  'javascript:alert(1)',
  'ftp://example.org/a',
  'localhost://example.org/a',
  'https://',
])('rejects %j', (text) => {
  expect(parseWebAddress(text)).toBeNull();
});
