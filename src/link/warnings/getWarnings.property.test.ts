import fc from 'fast-check';

import { parseUrl } from '../url';
import type { CheckEvidence } from './checkEvidence';
import { getWarnings } from './getWarnings';

const PARAMETERS = { seed: 1, numRuns: 400 };

/** Returns text that mixes `fragments`, which reach the rules' branches, with arbitrary characters. */
function createTextArbitrary(fragments: string[]): fc.Arbitrary<string> {
  const unit = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...fragments) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 2 }) },
  );
  return fc.array(unit, { maxLength: 8 }).map((units) => units.join(''));
}

const host = createTextArbitrary(
  'paypal paypa1 login . .. - .com .top .local .github.io xn-- xn--zz 999 127.0.0.1 \u0430 ü a@'
    .split(' ')
    .concat('a'.repeat(70)),
);
const tail = createTextArbitrary(
  '/ verify ?token= 9f8e7d6c5b4a39281706f5e4 % %E2%80%AE .apk #Intent; package= ;'.split(' '),
);
const url = fc
  .tuple(fc.constantFrom('https://', 'http://', 'intent://', 'data:', ''), host, tail)
  .map(([scheme, hostText, tailText]) => `${scheme}${hostText}/${tailText}`)
  .map((text) => parseUrl(text)?.href ?? text);

const hop = fc.record({
  index: fc.nat(9),
  url,
  statusCode: fc.constantFrom(null, 200, 302),
  location: fc.constant(null),
  redirectType: fc.constantFrom(null, 'http', 'wrapper'),
});
const disposition = createTextArbitrary([
  ...'filename= filename*= " \\ ; % .exe \u202E \u0007'.split(' '),
  'a'.repeat(300),
]);
const evidence: fc.Arbitrary<CheckEvidence> = fc.record({
  hops: fc.array(hop, { maxLength: 10 }),
  errorCode: fc.constantFrom(null, 'TLS_ERROR', 'TIMEOUT'),
  hasReachedHopLimit: fc.boolean(),
  finalResponse: fc.option(
    fc.record({
      status: fc.constantFrom(200, 404, 503),
      headers: fc.record({ 'content-disposition': fc.array(disposition, { maxLength: 2 }) }),
    }),
  ),
  unconfirmedReason: fc.constantFrom(null, 'computedScript'),
});

describe('getWarnings, for any evidence', () => {
  it('returns each code at most once, without throwing', () => {
    fc.assert(
      fc.property(evidence, (value) => {
        const codes = getWarnings(value).map(({ code }) => code);
        expect(codes).toEqual([...new Set(codes)]);
      }),
      PARAMETERS,
    );
  });

  it('returns short messages with no control or bidirectional character', () => {
    fc.assert(
      fc.property(evidence, (value) => {
        for (const { message } of getWarnings(value))
          expect(message).toMatch(/^[^\p{Cc}\p{Cf}]{1,200}$/u);
      }),
      PARAMETERS,
    );
  });

  it('highlights only text that is in the message', () => {
    fc.assert(
      fc.property(evidence, (value) => {
        for (const { message, highlight = '' } of getWarnings(value))
          expect(message).toContain(highlight);
      }),
      PARAMETERS,
    );
  });
});
