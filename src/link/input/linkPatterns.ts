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

/** After a scheme and userinfo: the host and port, with every character that a browser accepts. */
export const HOST_AND_PORT = new RegExp(
  String.raw`(?:${IPV6_ADDRESS}|${DOT}|[^\s/\\?#<>"[\]${PROSE_PUNCTUATION}])+`,
  'iuy',
);

/**
 * The end of a host and port, followed by text that cannot belong to a top-level domain, as in
 * "example.org)," or "example.org了解". Group 1 is that text.
 */
export const TEXT_AFTER_HOST = new RegExp(
  String.raw`(?:[.\]][a-z\d]+(?:-+[a-z\d]+)*(?::\d+)?|\](?::\d+)?|^localhost(?::\d+)?)` +
    String.raw`((?!:\d|%|-+[a-z\d])[\p{P}\p{S}${UNSPACED_LETTERS}][^.]*\.*)$`,
  'iu',
);

/** After a word that has no scheme: the rest of the userinfo with the host, then the port. */
export const REST_OF_AUTHORITY = new RegExp(
  String.raw`(?:(?::[^\s/:@]*)?@(?:${NAME}))?(?::\d+)?`,
  'iuy',
);
