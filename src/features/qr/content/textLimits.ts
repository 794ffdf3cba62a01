import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CHARACTER_COUNT = 1000;

/** The byte-mode capacity of version 40 at level M (ISO/IEC 18004). */
export const MAX_CONTENT_BYTE_COUNT = 2331;

/** The length of the SSID element in IEEE 802.11. */
export const MAX_SSID_BYTE_COUNT = 32;

// On iOS, expo-sqlite binds text as a C string, which ends at NUL. A lone surrogate has no UTF-8
// form, and the encoder throws on it. With the `u` flag, the range does not match a valid pair.
const UNSUPPORTED_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Counts grapheme clusters, so an emoji sequence or a letter with its accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function removeUnsupportedCharacters(text: string): string {
  return text.replace(UNSUPPORTED_CHARACTERS, '');
}

export function hasUnsupportedCharacter(text: string): boolean {
  return text.search(UNSUPPORTED_CHARACTERS) !== -1;
}
