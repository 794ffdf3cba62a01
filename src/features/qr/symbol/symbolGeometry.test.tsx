import fc from 'fast-check';

import { countUtf8Bytes, MAX_CONTENT_BYTE_COUNT } from '../content/textLimits';
import { countModules, getExportPixelSize } from './symbolGeometry';

const ALL_MODULE_COUNTS = Array.from({ length: 40 }, (_, index) => 21 + 4 * index);

function padToCapacity(text: string): string {
  return text + 'a'.repeat(MAX_CONTENT_BYTE_COUNT - countUtf8Bytes(text));
}

describe('countModules', () => {
  it('counts 21 modules for a version 1 symbol', () => {
    expect(countModules('hello')).toBe(21);
  });

  it('fits MAX_CONTENT_BYTE_COUNT bytes in any mix of encoding modes', () => {
    const unit = fc.constantFrom('1', 'A', ' ', 'a', '漢', '😀', '1A1A1A1A1A1A1', '1234567');

    fc.assert(
      fc.property(fc.string({ unit, maxLength: 150, size: 'max' }), (text) => {
        expect(countModules(padToCapacity(text))).toBeLessThanOrEqual(177);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('does not fit one more byte', () => {
    expect(() => countModules('a'.repeat(MAX_CONTENT_BYTE_COUNT + 1))).toThrow('too big');
  });
});

describe('getExportPixelSize', () => {
  it('is at least 1,024 px for every version', () => {
    expect(Math.min(...ALL_MODULE_COUNTS.map(getExportPixelSize))).toBeGreaterThanOrEqual(1024);
  });

  it.each([1, 2, 3])('gives each module a whole number of points at scale %i', (scale) => {
    const moduleSizes = ALL_MODULE_COUNTS.map(
      (moduleCount) => getExportPixelSize(moduleCount) / (moduleCount + 8) / scale,
    );

    expect(moduleSizes.filter((size) => !Number.isInteger(size))).toEqual([]);
  });
});
