import { inspectUrl } from './inspectUrl';

function wrapUrl(url: string, layerCount: number): string {
  if (layerCount === 0) return url;
  return wrapUrl(`https://www.google.com/url?q=${encodeURIComponent(url)}`, layerCount - 1);
}

function getWarningCodes(url: string): string[] {
  return inspectUrl(url).warnings.map(({ code }) => code);
}

it('cleans the URL', () => {
  expect(inspectUrl('https://example.org/a?id=5&utm_source=x#top')).toEqual({
    cleanedUrl: 'https://example.org/a?id=5#top',
    removedParams: ['utm_source'],
    warnings: [],
  });
});

it('judges the target of nested wrappers', () => {
  expect(getWarningCodes(wrapUrl('https://192.0.2.1/', 2))).toContain('IP_HOST');
});

it('does not call a short link unconfirmed', () => {
  expect(getWarningCodes('https://bit.ly/AbC')).toEqual([]);
});

it('reports ten wrappers as a loop, as a check does', () => {
  expect(getWarningCodes(wrapUrl('https://example.org/', 10))).toContain('LOOP');
});
