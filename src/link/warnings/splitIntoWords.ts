export type Vocabulary = { words: Set<string>; prefixes: Set<string> };

export type Word = {
  text: string;
  /** False if the word directly follows another, as "login" does in "paypallogin". */
  followsSeparator: boolean;
};

/** The best split of the text up to some offset, as a linked list from its last word. */
type Split = { cost: number; word: Word; previous: Split | undefined };

export function createVocabulary(words: string[]): Vocabulary {
  const prefixes = new Set<string>();
  for (const word of words) {
    for (let length = word.length; length > 0; length--) prefixes.add(word.slice(0, length));
  }
  return { words: new Set(words), prefixes };
}

/** Splits at punctuation and between letters and digits. */
function splitIntoParts(text: string): string[] {
  return text.match(/\d+|[a-z\u0080-\uffff]+/g) ?? [];
}

/**
 * Splits lower-case `text` into the fewest words of `vocabulary`. A word can span separators. A
 * part that is not made entirely of known words stays whole. The time is linear in the length of
 * `text` and does not depend on the size of `vocabulary`.
 *
 * @example 'wells-fargologin' // wellsfargo, login
 * @example 'pineapple-login' // pineapple, login
 */
export function splitIntoWords(text: string, { words, prefixes }: Vocabulary): Word[] {
  const parts = splitIntoParts(text);
  const letters = parts.join('');
  const partByOffset = indexByOffset(parts);
  const bestSplits = new Map<number, Split>();

  function offerWord(offset: number, wordText: string, wordCost: number): void {
    const previous = bestSplits.get(offset);
    const cost = (previous?.cost ?? 0) + wordCost;
    const end = offset + wordText.length;
    if (cost >= (bestSplits.get(end)?.cost ?? Infinity)) return;
    const word = { text: wordText, followsSeparator: partByOffset.has(offset) };
    bestSplits.set(end, { cost, word, previous });
  }

  for (let offset = 0; offset < letters.length; offset++) {
    if (offset > 0 && !bestSplits.has(offset)) continue;
    for (let end = offset + 1; end <= letters.length; end++) {
      const candidate = letters.slice(offset, end);
      if (!prefixes.has(candidate)) break;
      if (words.has(candidate)) offerWord(offset, candidate, 1);
    }
    // An unknown part costs more than any split of it into known words.
    const part = partByOffset.get(offset);
    if (part) offerWord(offset, part, part.length + 1);
  }
  return listWords(bestSplits.get(letters.length));
}

function indexByOffset(parts: string[]): Map<number, string> {
  const partByOffset = new Map<number, string>();
  let offset = 0;
  for (const part of parts) {
    partByOffset.set(offset, part);
    offset += part.length;
  }
  return partByOffset;
}

function listWords(lastSplit: Split | undefined): Word[] {
  const words: Word[] = [];
  for (let split = lastSplit; split; split = split.previous) words.push(split.word);
  return words.reverse();
}
