import { createLazyValue } from '../../tables/createLazyValue';

const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Greek and Cyrillic letters that read as Latin, but that UTS #39 maps to another letter. */
const LATIN_BY_FOREIGN_LETTER: Record<string, string> = {
  β: 'b',
  ε: 'e',
  κ: 'k',
  τ: 't',
  χ: 'x',
  ω: 'w',
  в: 'b',
  к: 'k',
  м: 'm',
  н: 'h',
  п: 'n',
  т: 't',
  ш: 'w',
  ь: 'b',
};

/** "i" is here because "paypaI", with a capital "I", reaches the rules in lower case. */
const PROTOTYPE_BY_ASCII_CHARACTER: Record<string, string> = {
  '0': 'o',
  '1': 'l',
  '3': 'e',
  '4': 'a',
  '5': 's',
  i: 'l',
  m: 'rn',
  w: 'vv',
};

const getUnhomoglyph = createLazyValue<(text: string) => string>(() =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it compiles a pattern of 6,000 alternatives, which ASCII hosts never need.
  require('unhomoglyph'),
);

/**
 * Returns a form of lower-case `text` that is equal for texts that look alike: the confusable
 * skeleton of UTS #39, without diacritics and with digits that pass for letters.
 *
 * @example getSkeleton('paypa1') === getSkeleton('paypal') // true
 * @example getSkeleton('paypad') === getSkeleton('paypal') // false
 */
export function getSkeleton(text: string): string {
  return convertToLatin(text).replace(
    /[01345imw]/g,
    (character) => PROTOTYPE_BY_ASCII_CHARACTER[character] ?? character,
  );
}

function convertToLatin(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  const letters = Array.from(
    text.normalize('NFD').replace(COMBINING_MARKS, ''),
    (letter) => LATIN_BY_FOREIGN_LETTER[letter] ?? letter,
  ).join('');
  if (!NON_ASCII.test(letters)) return letters;
  // The prototype of a letter can have a mark of its own: "ø" becomes "o" with an overlay.
  return getUnhomoglyph()(letters).replace(COMBINING_MARKS, '').toLowerCase();
}
