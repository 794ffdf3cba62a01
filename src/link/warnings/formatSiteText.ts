const MAX_LENGTH = 60;

/** Control, format (bidirectional and zero-width), surrogate and line-separator characters. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}\u2028\u2029]/gu;

/**
 * Makes a host, file name or app name that a site chose safe to quote in a message. Long text is
 * shortened from the front, because its end holds the registrable domain or the file extension.
 *
 * @example formatSiteText('photo\u202Egnp.apk') // 'photognp.apk'
 */
export function formatSiteText(text: string): string {
  const characters = Array.from(text.replace(INVISIBLE_CHARACTERS, '').trim());
  if (characters.length <= MAX_LENGTH) return characters.join('');
  return `…${characters.slice(1 - MAX_LENGTH).join('')}`;
}
