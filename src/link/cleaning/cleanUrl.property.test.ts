import fc from 'fast-check';

import { parseUrl } from '../url';
import { cleanUrl } from './cleanUrl';

const RUN_OPTIONS = { seed: 20270111, numRuns: 2000 };

function joinTokens(tokens: string[], maxLength: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...tokens), { maxLength, size: 'max' })
    .map((parts) => parts.join(''));
}

const pageArbitrary = fc.constantFrom(
  'https://example.org/',
  'https://example.org/unsubscribe',
  'https://www.amazon.com/dp/B0',
  'https://www.dianping.com/shop/1',
  'https://www.youtube.com/watch',
  'https://www.google.com/url?q=',
  'https://www.google.com/amp/s/example.org/',
  'https://href.li/?',
  'https://urldefense.com/v3/__',
);
const suffixArbitrary = joinTokens(
  [
    ...'?&&&==#/%+*;'.split(''),
    ...['%26', '%3F', '%E9', 'amp;', '__;', '/ref=a', 'javascript:', 'https://example.org/'],
    ...['?utm_source=', '&gclid=', '&mkt_tok=', '&si=', '&q=', '&signature=', 'unsubscribe', 'a'],
  ],
  12,
);
const urlArbitrary = fc
  .tuple(fc.array(pageArbitrary, { minLength: 1, maxLength: 3 }), suffixArbitrary)
  .map(([pages, suffix]) => parseUrl(pages.join('') + suffix)?.href ?? 'https://example.org/');

const valueArbitrary = joinTokens(['a', 'Z', '+', '=', '/', '?', '%', '%20', '%2f', '%E9'], 6);

function createPairArbitrary(keys: string[], isTracker: boolean) {
  return fc
    .tuple(fc.constantFrom(...keys), valueArbitrary)
    .map(([key, value]) => ({ text: `${key}=${value}`, isTracker }));
}

describe('cleanUrl', () => {
  it('is idempotent', () => {
    fc.assert(
      fc.property(urlArbitrary, (url) => {
        const { cleanedUrl, isSignedUrl } = cleanUrl(url);
        expect(cleanUrl(cleanedUrl)).toEqual({ cleanedUrl, removedParams: [], isSignedUrl });
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps every byte outside the trackers', () => {
    const pairArbitrary = fc.oneof(
      createPairArbitrary(['utm_term', 'FBCLID', 'mkt_tok'], true),
      createPairArbitrary(['id', 'Q', 'a%5B%5D', ''], false),
    );
    fc.assert(
      fc.property(fc.array(pairArbitrary), valueArbitrary, (pairs, fragment) => {
        const createUrl = (queryPairs: typeof pairs) =>
          `https://example.org/A%2fb?${[...queryPairs.map((pair) => pair.text), 'flag'].join('&')}#${fragment}`;
        expect(cleanUrl(createUrl(pairs)).cleanedUrl).toBe(
          createUrl(pairs.filter((pair) => !pair.isTracker)),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it('returns a web link for a web link', () => {
    fc.assert(
      fc.property(urlArbitrary, (url) => {
        expect(parseUrl(cleanUrl(url).cleanedUrl)?.protocol).toMatch(/^https?:$/);
      }),
      RUN_OPTIONS,
    );
  });

  it('never throws', () => {
    fc.assert(
      fc.property(
        fc.oneof(pageArbitrary, fc.constant('')),
        fc.string({ unit: 'binary' }),
        (page, text) => {
          expect(() => cleanUrl(page + text)).not.toThrow();
        },
      ),
      RUN_OPTIONS,
    );
  });
});
