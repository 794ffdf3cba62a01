import { formatSiteText } from './formatSiteText';

describe('formatSiteText', () => {
  it('removes control, bidirectional and zero-width characters', () => {
    expect(formatSiteText('a\n\u0000b\u202E\u2066c\u200B\u2028d')).toBe('abcd');
  });

  it('keeps the end of long text', () => {
    expect(formatSiteText(`${'a'.repeat(100)}.example`)).toBe(`…${'a'.repeat(51)}.example`);
  });

  it('does not split a surrogate pair', () => {
    expect(formatSiteText('😀'.repeat(100))).toBe(`…${'😀'.repeat(59)}`);
  });
});
