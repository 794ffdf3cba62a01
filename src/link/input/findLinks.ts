import { findLoneTailEnd, findTailEnd } from './findTailEnd';
import {
  HOST_AND_PORT,
  HOST_RUN,
  REST_OF_AUTHORITY,
  SCHEME_SEPARATOR,
  USERINFO,
  WEB_SCHEME_SUFFIX,
  WORD,
} from './linkPatterns';
import { parseWebAddress } from './parseWebAddress';
import { refangLink } from './refangLink';

export type FoundLink = { url: string; start: number; end: number };

type Token =
  /** A possible link up to its port. `scheme` is normalised, and empty if the text has none. */
  | { kind: 'linkHead'; start: number; end: number; scheme: string; authority: string }
  | { kind: 'otherText'; end: number };

// Schemes without "//" whose content can look like a web link. Code can contain spaces.
const OPAQUE_LINK =
  /(?:javascript|vbscript|data):\S.*|(?:mailto|tel|sms|sip|xmpp|intent|blob|view-source|magnet):\S+/iy;
const NON_SPACE_RUN = /\S*/y;
const POSSIBLE_HOST = /[.:。．｡]|dot|^localhost$/i;

/** Returns the http and https links in `text`, which has no invisible characters, in order. */
export function findLinks(text: string): FoundLink[] {
  const hasOneWord = !/\s/.test(text);
  const links: FoundLink[] = [];

  WORD.lastIndex = 0;
  for (let word = WORD.exec(text); word; word = WORD.exec(text)) {
    const token = readToken(text, word[0], word.index);
    if (token.kind === 'otherText') {
      WORD.lastIndex = token.end;
      continue;
    }

    const { start, scheme, authority, end: authorityEnd } = token;
    const end =
      hasOneWord && start === 0
        ? findLoneTailEnd(text, authorityEnd)
        : findTailEnd(text, authorityEnd, text.charAt(start - 1));
    const url = parseWebAddress(scheme + refangLink(authority, text.slice(authorityEnd, end)));
    if (url) links.push({ url, start, end });
    WORD.lastIndex = end;
  }
  return links;
}

/** Classifies `word` together with the text that is attached to its end. */
function readToken(text: string, word: string, wordStart: number): Token {
  const wordEnd = wordStart + word.length;

  const separator = matchAt(SCHEME_SEPARATOR, text, wordEnd);
  if (separator) {
    const webScheme = WEB_SCHEME_SUFFIX.exec(word);
    if (!webScheme) {
      return { kind: 'otherText', end: wordEnd + matchAt(NON_SPACE_RUN, text, wordEnd).length };
    }
    const authorityStart = wordEnd + separator.length;
    const authority = readAuthority(text, authorityStart);
    return {
      kind: 'linkHead',
      start: wordStart + webScheme.index,
      scheme: webScheme[1] ? 'https://' : 'http://',
      authority,
      end: authorityStart + authority.length,
    };
  }

  const opaqueLink = matchAt(OPAQUE_LINK, text, wordStart);
  if (opaqueLink) return { kind: 'otherText', end: wordStart + opaqueLink.length };

  const authority = word + matchAt(REST_OF_AUTHORITY, text, wordEnd);
  const end = wordStart + authority.length;
  if (!POSSIBLE_HOST.test(authority)) return { kind: 'otherText', end };
  return { kind: 'linkHead', start: wordStart, end, scheme: '', authority };
}

/** Reads as much as a browser would, unless only a shorter reading ends in a real TLD. */
function readAuthority(text: string, start: number): string {
  const userinfo = matchAt(USERINFO, text, start);
  const hostRun = matchAt(HOST_RUN, text, start + userinfo.length);
  const [firstSentence = ''] = hostRun.split(/[。．｡]/, 1);
  const shortestHost = matchAt(HOST_AND_PORT, firstSentence, 0);
  if (shortestHost === hostRun) return userinfo + hostRun;

  const longerHosts = [hostRun, matchAt(HOST_AND_PORT, hostRun, 0)];
  const realHost = longerHosts.find((host) => parseWebAddress(refangLink(host, '')) !== null);
  return userinfo + (realHost ?? shortestHost);
}

/** Returns the text that the sticky `pattern` matches at `index`, or an empty string. */
function matchAt(pattern: RegExp, text: string, index: number): string {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0] ?? '';
}
