import { PROSE_PUNCTUATION } from './linkPatterns';

// A tail is the path, query and fragment of a link.
const TAIL_START = /[/\\?#]/;
const NEXT_LINK = '[,;|](?=https?://)';
const EMOJI = String.raw`\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f`;
const BOUNDARY_IN_MESSAGE = new RegExp(
  String.raw`${NEXT_LINK}|${EMOJI}|[\s<>"\x60?()[\]{}${PROSE_PUNCTUATION}]`,
  'giu',
);
const BOUNDARY_IN_LONE_LINK = new RegExp(
  String.raw`${NEXT_LINK}|\?|(?<=[a-z\d])[${PROSE_PUNCTUATION}]`,
  'gi',
);
const TRAILING_PUNCTUATION = /[.,;:!?*'’([{]/;
const EMPHASIS_MARK = /[_~]/;

/**
 * Returns the end index of the tail that begins at `start` in a text that holds only the link.
 * All of it belongs to the link, even a last "." or ")", unless prose or a second link is attached.
 */
export function findLoneTailEnd(text: string, start: number): number {
  if (!TAIL_START.test(text.charAt(start))) return start;
  return findBoundary(text, start, BOUNDARY_IN_LONE_LINK);
}

/**
 * Returns the end index of the tail that begins at `start` in a message, without the sentence's
 * punctuation. `opener` is the character before the link.
 *
 * @example findTailEnd('/a_(b)). Thanks', 0, '(') // 6
 */
export function findTailEnd(text: string, start: number, opener: string): number {
  if (!TAIL_START.test(text.charAt(start))) return start;
  let end = findBoundary(text, start, BOUNDARY_IN_MESSAGE);
  // Angle brackets delimit a URL exactly (RFC 3986, appendix C).
  if (opener === '<' && text[end] === '>') return end;

  // "_" and "~" end many identifiers, so they are Markdown emphasis only if one opens the link.
  const emphasisMark = EMPHASIS_MARK.test(opener) ? opener : null;
  while (end > start) {
    const character = text.charAt(end - 1);
    if (character !== emphasisMark && !TRAILING_PUNCTUATION.test(character)) break;
    end--;
  }
  return end;
}

/** Returns the first match of `boundary` that is not a paired bracket or a part of the query. */
function findBoundary(text: string, start: number, boundary: RegExp): number {
  let openBracketCount = 0;
  let isInQuery = false;
  boundary.lastIndex = start;
  for (let match = boundary.exec(text); match; match = boundary.exec(text)) {
    const [character] = match;
    if (character === '?') isInQuery = true;
    else if ('([{'.includes(character)) openBracketCount++;
    else if (')]}'.includes(character) && openBracketCount > 0) openBracketCount--;
    else if (!(isInQuery && ',;|'.includes(character))) return match.index;
  }
  return text.length;
}
