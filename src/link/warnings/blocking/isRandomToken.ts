const MIN_TOKEN_LENGTH = 16;
/** Hexadecimal, Base64, JWT and signed values. A space is a "+" that the query parser decoded. */
const TOKEN_CHARACTERS = /^[\w+=~-][\w.~+/=:|!*$ -]*$/;
const MIN_RANDOM_PART_LENGTH = 8;
const MAX_WORD_LENGTH = 24;
/** A word or camel-case phrase with an optional version or year, or a short number. */
const READABLE_PART = /^(?:[A-Z]?[a-z]+(?:[A-Z][a-z]{2,})*\d{0,4}|\d{1,11})$/;

/** Returns true if `value` could be a secret: long, and not a URL, a path or an email address. */
export function isLongToken(value: string): boolean {
  return value.length >= MIN_TOKEN_LENGTH && TOKEN_CHARACTERS.test(value) && !value.includes('://');
}

/**
 * Returns true if `value` is a long token that also looks generated, unlike a slug.
 *
 * @example isRandomToken('9f8e7d6c5b4a39281706f5e4') // true
 * @example isRandomToken('windows10-in-five-steps') // false
 */
export function isRandomToken(value: string): boolean {
  return isLongToken(value) && value.split(/[^a-z\d]+/i).some(isRandomPart);
}

function isRandomPart(part: string): boolean {
  if (part.length < MIN_RANDOM_PART_LENGTH) return false;
  return part.length > MAX_WORD_LENGTH || !READABLE_PART.test(part);
}
