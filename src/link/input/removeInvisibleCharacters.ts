// Format characters: zero-width spaces, soft hyphens, direction marks and the byte order mark.
// A joiner between two non-ASCII characters is spelling (Persian words, emoji) and does not match.
const INVISIBLE_CHARACTER =
  /(?![\u200c\u200d])\p{Cf}|(?<!\P{ASCII})[\u200c\u200d]|[\u200c\u200d](?!\P{ASCII})/gu;

/** Removes the invisible characters that apps and senders insert around and inside links. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER, '');
}

/** Returns the index in `text` of each UTF-16 code unit of `removeInvisibleCharacters(text)`. */
export function getVisibleIndexes(text: string): number[] {
  const indexes: number[] = [];
  let index = 0;
  for (const match of text.matchAll(INVISIBLE_CHARACTER)) {
    while (index < match.index) indexes.push(index++);
    index += match[0].length;
  }
  while (index < text.length) indexes.push(index++);
  return indexes;
}
