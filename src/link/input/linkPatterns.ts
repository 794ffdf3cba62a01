import { DEFANGED_DOT } from './refangLink';

// The patterns that `findLinks` applies to every keystroke. Each one either consumes what it scans
// or stops at the next delimiter, which keeps the search linear.

/** Punctuation of other writing systems, which follows a link without a space. */
export const PROSE_PUNCTUATION = '、。，．｡；：！？（）［］【】「」『』《》〈〉〔〕“”„«»‹›…—،؛؟।';

// Thai, Lao, Myanmar, Khmer, kana, Han and Hangul text touches a link without a space.
const UNSPACED_LETTERS = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af`;
const SPACED_LETTER = String.raw`(?![${UNSPACED_LETTERS}])[\p{L}\p{N}\p{M}]`;
const LETTER_RUN = `(?:(?:${SPACED_LETTER})+|[${UNSPACED_LETTERS}]+)`;

// Browsers read an ideographic full stop in a host as a dot. Elsewhere it ends a sentence.
const IDEOGRAPHIC_DOT = `(?<=${SPACED_LETTER})[。．｡](?=${SPACED_LETTER})(?!https?:)`;
const DOT = String.raw`(?:\.|${DEFANGED_DOT}|${IDEOGRAPHIC_DOT})`;
const IPV6_ADDRESS = String.raw`\[[\da-f.]*:[\da-f:.]+\]`;
const NAME = `${IPV6_ADDRESS}|${LETTER_RUN}(?:(?:[-_]*${DOT}[-_]*|[-_+]+)${LETTER_RUN})*`;

/** A word, a host, or the first part of an email address. */
export const WORD = new RegExp(NAME, 'giu');

/** After a word: `://`, also defanged or mistyped. */
export const SCHEME_SEPARATOR = /(?::|\[:\])[/\\]+|\[:\/\/\]/y;

/** The end of a word: `http` or `https`, also defanged. Group 1 is the `s`. */
export const WEB_SCHEME_SUFFIX = /(?:h?tt|hxx)p(s?)$/i;

/** After a scheme: the userinfo, up to the last `@` as in a browser. */
export const USERINFO = /[^\s/\\?#]*@/y;

/** After a scheme and userinfo: all that a browser could read as host and port, without a final dot. */
export const HOST_RUN = new RegExp(
  String.raw`(?:${IPV6_ADDRESS}|${DEFANGED_DOT}|[。．｡]|[^\s/\\?#<>"[\]${PROSE_PUNCTUATION}])+` +
    String.raw`(?:(?=[/\\])|(?<![.:。．｡]))`,
  'iuy',
);

/** A host run up to the end of its last label and port: "example.org" in "example.org),". */
export const HOST_AND_PORT = new RegExp(
  String.raw`(?:.*(?:[.。．｡]|${DEFANGED_DOT})(?=[\p{L}\p{N}]))?(?:${NAME})(?::\d+)?`,
  'iuy',
);

/** After a word that has no scheme: the rest of the userinfo with the host, then the port. */
export const REST_OF_AUTHORITY = new RegExp(
  String.raw`(?:(?::[^\s/:@]*)?@(?:${NAME}))?(?::\d+)?`,
  'iuy',
);
