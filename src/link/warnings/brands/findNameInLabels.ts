import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { createVocabulary, splitIntoWords, type Word } from '../splitIntoWords';
import { getBrandNames, type BrandName } from './brandNames';
import { NEUTRAL_WORDS, REGION_CODES } from './data/hostWords';
import { getAccountKeywords, getAllKeywords } from './keywords';
import type { UnownedHost } from './parseUnownedHost';

/** A shorter ambiguous name must follow a separator, or "accounting" would contain "ing". */
const MIN_JOINED_NAME_LENGTH = 4;

const getNeutralWords = createLazyValue(
  () => new Set([NEUTRAL_WORDS, REGION_CODES].flatMap(splitWordList)),
);

const getVocabulary = createLazyValue(() =>
  createVocabulary([
    ...getBrandNames().keys(),
    ...getAllKeywords(),
    ...splitWordList(NEUTRAL_WORDS),
  ]),
);

/**
 * Returns the brand name that a label of `host` uses as if the host were the brand's.
 *
 * @example 'paypal.pages.dev', 'dhltracking.example', 'apple-login.example'
 * @example 'netflix-reviews.example', 'apple.example', 'pineapple-login.example' // null
 */
export function findNameInLabels(host: UnownedHost): BrandName | null {
  const domainWords = getSignificantWords(host.domainLabel);
  const labels = [domainWords, ...host.subdomainLabels.map(getSignificantWords)];
  const domainKeywords = domainWords.every(isKeyword) ? domainWords : [];
  for (const words of labels) {
    const name =
      (host.isTenantHost ? undefined : findBareName(words)) ??
      findDistinctiveNameWithKeyword(words) ??
      findAmbiguousNameWithKeyword(words, domainKeywords);
    if (name) return name;
  }
  return null;
}

function getSignificantWords(label: string): Word[] {
  return splitIntoWords(label, getVocabulary()).filter(
    ({ text }) => !getNeutralWords().has(text) && !/^\d+$/.test(text),
  );
}

function isKeyword(word: Word | undefined): boolean {
  return word !== undefined && getAllKeywords().has(word.text);
}

function getDistinctiveName(word: Word | undefined): BrandName | undefined {
  const name = word && getBrandNames().get(word.text);
  return name?.isDistinctive ? name : undefined;
}

/** Matches "paypal" and "my-paypal-24". */
function findBareName(words: Word[]): BrandName | undefined {
  return words.length === 1 ? getDistinctiveName(words[0]) : undefined;
}

/** Matches "paypal-help" and "paypal-xyz-login", but not "amazon-rainforest-help". */
function findDistinctiveNameWithKeyword(words: Word[]): BrandName | undefined {
  const hasAccountKeyword = words.some(({ text }) => getAccountKeywords().has(text));
  return words
    .filter((_, index) => hasAccountKeyword || [words[index - 1], words[index + 1]].some(isKeyword))
    .map(getDistinctiveName)
    .find(Boolean);
}

/**
 * Matches "ups-parcel" and "apple-login-xyz", and "apple" in front of a domain that consists of
 * keywords. Does not match "apple-parcel", "red-apple-login" or "apple-farm-login".
 */
function findAmbiguousNameWithKeyword(
  words: Word[],
  domainKeywords: Word[],
): BrandName | undefined {
  const [nameWord, firstOtherWord] = words.filter((word) => !isKeyword(word));
  const name = nameWord && getBrandNames().get(nameWord.text);
  if (!name) return undefined;
  if (!nameWord.followsSeparator && name.text.length < MIN_JOINED_NAME_LENGTH) return undefined;

  const contextWords = firstOtherWord
    ? words.slice(0, words.indexOf(firstOtherWord))
    : [...words, ...domainKeywords];
  const refersToBrand = contextWords.some(
    ({ text }) => getAccountKeywords().has(text) || name.categoryKeywords.has(text),
  );
  return refersToBrand ? name : undefined;
}
