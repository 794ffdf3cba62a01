const LATIN_LETTERS = /\p{Script=Latin}/gu;
const CYRILLIC_OR_GREEK_LETTERS = /[\p{Script=Cyrillic}\p{Script=Greek}]/gu;
const GREEK_LETTER = /\p{Script=Greek}/u;

type ForeignLetter = { letter: string; script: 'Cyrillic' | 'Greek' | 'Latin' };

/**
 * If `label` mixes Latin with Cyrillic or Greek, returns the first letter of its less frequent
 * script. Latin beside any other script is ordinary, and gives null.
 *
 * @example findForeignLetter('myb\u0430nk') // { letter: '\u0430', script: 'Cyrillic' }
 * @example findForeignLetter('bücher') // null
 */
export function findForeignLetter(label: string): ForeignLetter | null {
  const otherLetters = label.match(CYRILLIC_OR_GREEK_LETTERS);
  const latinLetters = otherLetters && label.match(LATIN_LETTERS);
  if (!otherLetters || !latinLetters) return null;
  if (latinLetters.length < otherLetters.length)
    return { letter: latinLetters[0], script: 'Latin' };
  const [letter] = otherLetters;
  return { letter, script: GREEK_LETTER.test(letter) ? 'Greek' : 'Cyrillic' };
}
