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
  | { kind: 'multiple'; links: FoundLink[] };

const OTHER_SCHEME = /^[<"'(]?(?!https?:)[a-z][a-z\d+-]*:\S|^javascript:|(?<!https?):\/\//i;

/**
 * Interprets what the user typed or pasted: one link, or a message that contains links.
 *
 * @example parseLinkInput('Pay at parcel.top/x now') // { kind: 'valid', url: 'https://parcel.top/x' }
 * @example parseLinkInput('file:///notes.txt') // { kind: 'invalid', reason: 'scheme', ... }
 */
export function parseLinkInput(text: string): LinkInput {
  if (text.trim().length > MAX_INPUT_LENGTH) return createInvalidInput('tooLong');
  const visibleText = removeInvisibleCharacters(text);
  const trimmedText = visibleText.trim();
  if (trimmedText === '') return { kind: 'empty' };

  const links = removeDuplicates(findLinks(trimmedText));
  if (links.length > 1) {
    const trimmedCount = visibleText.length - visibleText.trimStart().length;
    return { kind: 'multiple', links: mapToSource(links, text, trimmedCount) };
  }

  // The search skips hosts that prose could not be told apart from, such as one with an emoji.
  const url =
    links[0]?.url ?? (OTHER_SCHEME.test(trimmedText) ? null : parseWebAddress(trimmedText));
  if (url) return { kind: 'valid', url };
  return createInvalidInput(OTHER_SCHEME.test(trimmedText) ? 'scheme' : 'noLink');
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

/** Converts indexes in the visible, trimmed text to indexes in `text`. */
function mapToSource(links: FoundLink[], text: string, trimmedCount: number): FoundLink[] {
  const sourceIndexes = getVisibleIndexes(text).slice(trimmedCount);
  return links.map(({ url, start, end }) => ({
    url,
    start: sourceIndexes[start] ?? start,
    end: (sourceIndexes[end - 1] ?? end - 1) + 1,
  }));
}
