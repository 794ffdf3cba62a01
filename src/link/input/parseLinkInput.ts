import { findLinks, type FoundLink } from './findLinks';
import { parseWebAddress } from './parseWebAddress';
import { getVisibleIndexes, removeInvisibleCharacters } from './removeInvisibleCharacters';

export const MAX_INPUT_LENGTH = 4096;

const MESSAGES = {
  scheme: 'Only web links can be checked.',
  noLink: 'No link found. Try one like example.org/page.',
  tooLong: 'That’s too long. The limit is 4,096 characters.',
};

type InvalidReason = keyof typeof MESSAGES;

export type LinkInput =
  | { kind: 'empty' }
  | { kind: 'valid'; url: string }
  | { kind: 'invalid'; reason: InvalidReason; message: string }
  /** Each distinct URL appears once. `start` and `end` index the text that was parsed. */
  | { kind: 'multiple'; links: [FoundLink, ...FoundLink[]] };

// East Asian keyboards can type a whole link in full-width forms. Each maps to one ASCII character.
const FULL_WIDTH_LINK = /ｈｔｔｐ[！-～]+/gi;
const NON_WEB_LINK = /^[<"'(]?(?!https?:)[a-z][a-z\d+-]*:\S|^javascript:|(?<!https?):\/\//i;

/**
 * Interprets what the user typed or pasted: one link, or a message that contains links.
 *
 * @example parseLinkInput('Pay at parcel.top/x now') // { kind: 'valid', url: 'https://parcel.top/x' }
 * @example parseLinkInput('file:///notes.txt') // { kind: 'invalid', reason: 'scheme', ... }
 */
export function parseLinkInput(text: string): LinkInput {
  if (text.trim().length > MAX_INPUT_LENGTH) return createInvalidInput('tooLong');
  const visibleText = removeInvisibleCharacters(text);
  const trimmedText = visibleText.trim().replace(FULL_WIDTH_LINK, (link) => link.normalize('NFKC'));
  if (trimmedText === '') return { kind: 'empty' };

  const [link, ...otherLinks] = removeDuplicates(findLinks(trimmedText));
  if (link && otherLinks.length > 0) {
    const mapToSource = createSourceMapper(text, visibleText.search(/\S/));
    return { kind: 'multiple', links: [mapToSource(link), ...otherLinks.map(mapToSource)] };
  }
  if (link) return { kind: 'valid', url: link.url };
  if (NON_WEB_LINK.test(trimmedText)) return createInvalidInput('scheme');

  // The search skips hosts that it cannot tell from prose, such as one that contains an emoji.
  const url = parseWebAddress(trimmedText);
  return url ? { kind: 'valid', url } : createInvalidInput('noLink');
}

function createInvalidInput(reason: InvalidReason): LinkInput {
  return { kind: 'invalid', reason, message: MESSAGES[reason] };
}

function removeDuplicates(links: FoundLink[]): FoundLink[] {
  const linksByUrl = new Map<string, FoundLink>();
  for (const link of links) {
    if (!linksByUrl.has(link.url)) linksByUrl.set(link.url, link);
  }
  return [...linksByUrl.values()];
}

/** The returned function converts indexes in the visible, trimmed text to indexes in `text`. */
function createSourceMapper(text: string, trimmedCount: number) {
  const sourceIndexes = getVisibleIndexes(text).slice(trimmedCount);
  return ({ url, start, end }: FoundLink): FoundLink => ({
    url,
    start: sourceIndexes[start] ?? start,
    end: (sourceIndexes[end - 1] ?? end - 1) + 1,
  });
}
