import { requireUrl } from '../url';
import { resolveLocation } from './resolveLocation';

function resolveHref(url: string, location: string[], status = 302): string | null {
  const response = {
    status,
    headers: { location },
    bodySnippet: new Uint8Array(),
    isTruncated: false,
  };
  return resolveLocation(requireUrl(url), response)?.href ?? null;
}

it.each([
  ['b', 'https://example.org/dir/b'],
  ['//other.example', 'https://other.example/'],
  ['/café', 'https://example.org/caf%C3%A9'],
  ['/p?x=a+b%26c', 'https://example.org/p?x=a+b%26c'],
  ['market://details?id=a', 'market://details?id=a'],
])('resolves %s', (location, expectedUrl) => {
  expect(resolveHref('https://example.org/dir/a', [location])).toBe(expectedUrl);
});

it.each([
  ['/b', 'https://example.org/b#top'],
  ['/b#end', 'https://example.org/b#end'],
  ['/b#', 'https://example.org/b#'],
  ['tel:5550100', 'tel:5550100'],
])('from a URL with a fragment, resolves %s to %s', (location, expectedUrl) => {
  expect(resolveHref('https://example.org/a#top', [location])).toBe(expectedUrl);
});

it('accepts a repeated Location', () => {
  expect(resolveHref('https://example.org/a', ['/b', '/b'])).toBe('https://example.org/b');
});

it.each([[[]], [[' ']], [['https://']], [['http://[oops']], [['/b', '/c']]])(
  'returns null for the Location lines %j',
  (location) => {
    expect(resolveHref('https://example.org/a', location)).toBeNull();
  },
);

it('ignores the Location of a 201', () => {
  expect(resolveHref('https://example.org/a', ['/b'], 201)).toBeNull();
});
