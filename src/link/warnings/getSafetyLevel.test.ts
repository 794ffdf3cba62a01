import type { WarningCode } from '../types';
import { createWarning } from './createWarning';
import { getSafetyLevel } from './getSafetyLevel';

describe('getSafetyLevel', () => {
  it.each<[WarningCode[], string]>([
    [[], 'ok'],
    [['HTTP_ONLY', 'LONG_URL'], 'caution'],
    [['HTTP_ONLY', 'DOWNGRADE'], 'danger'],
  ])('rates %j as %s', (codes, expectedLevel) => {
    expect(getSafetyLevel(codes.map((code) => createWarning(code, 'Message.')))).toBe(
      expectedLevel,
    );
  });
});
