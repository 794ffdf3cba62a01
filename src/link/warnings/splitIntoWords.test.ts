import fc from 'fast-check';

import { createVocabulary, splitIntoWords } from './splitIntoWords';

const VOCABULARY = createVocabulary(['apple', 'log', 'login', 'in', 'wellsfargo', 'office365']);

function getWordTexts(text: string): string[] {
  return splitIntoWords(text, VOCABULARY).map((word) => word.text);
}

describe('splitIntoWords', () => {
  it.each([
    ['applelogin', ['apple', 'login']],
    ['wells-fargologin', ['wellsfargo', 'login']],
    ['office365-24', ['office365', '24']],
    ['pineapple-login', ['pineapple', 'login']],
    ['--', []],
  ])('splits %s into %j', (text, expectedWords) => {
    expect(getWordTexts(text)).toEqual(expectedWords);
  });

  it('keeps every letter and digit in order', () => {
    const text = fc.string({ unit: fc.constantFrom('apple', 'log', 'in', 'x', '365', '-') });

    fc.assert(
      fc.property(text, (value) => getWordTexts(value).join('') === value.replaceAll('-', '')),
      { seed: 1 },
    );
  });
});
