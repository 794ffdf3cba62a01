import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_CHARACTER_COUNT = 1000;

/** The byte-mode capacity of version 40 at level M (ISO/IEC 18004). */
export const MAX_CONTENT_BYTE_COUNT = 2331;

/** The length of the SSID element in IEEE 802.11. */
export const MAX_SSID_BYTE_COUNT = 32;

// On iOS, expo-sqlite binds text as a C string, which ends at NUL. A lone surrogate has no UTF-8
// form, and the encoder throws on it. The group captures a valid pair, which is kept.
const PAIR_OR_UNSUPPORTED_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/** Counts grapheme clusters, so an emoji sequence or a letter with its accents is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function removeUnsupportedCharacters(text: string): string {
  return text.replace(PAIR_OR_UNSUPPORTED_UNIT, '$1');
}

export function hasUnsupportedCharacter(text: string): boolean {
  return removeUnsupportedCharacters(text) !== text;
}
