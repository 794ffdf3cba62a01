import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { getBrandNames, type BrandName } from './brandNames';
import { ORDINARY_WORDS } from './data/hostWords';
import { getSkeleton } from './getSkeleton';
import { getAllKeywords } from './keywords';
import type { UnownedHost } from './parseUnownedHost';

/** Shorter names are too close to unrelated ones. */
const MIN_NAME_LENGTH = 5;
/** For a difference in "i" and "l" alone, which is also an ordinary difference between words. */
const MIN_NAME_LENGTH_FOR_I_AND_L = 6;
/** A shorter text beside a keyword is often the rest of an ordinary word. */
const MIN_LENGTH_BESIDE_KEYWORD = 6;
/** No imitation of a brand's name is longer. The limit bounds the work for each candidate. */
const MAX_CANDIDATE_LENGTH = 32;

const getOrdinaryWords = createLazyValue(() => new Set(splitWordList(ORDINARY_WORDS)));

const getBrandNamesBySkeleton = createLazyValue(
  () => new Map(Array.from(getBrandNames().values(), (name) => [getSkeleton(name.text), name])),
);

/**
 * Returns the brand name that part of `host` looks like without being it.
 *
 * @example 'paypa1.example', 'rnicrosoft-login.example' // paypal, microsoft
 * @example 'brno.example' // null: "bmo" is short and ambiguous
 */
export function findConfusableName(host: UnownedHost): BrandName | null {
  return findNameInHost(host, (candidate) => {
    const name = getBrandNamesBySkeleton().get(getSkeleton(candidate));
    // "netfilx" has the skeleton of "netflix", but a reader sees the swapped letters.
    if (!name || listCorrections(candidate).includes(name.text)) return undefined;
    if (candidate.replaceAll('i', 'l') === name.text.replaceAll('i', 'l')) {
      return name.text.length >= MIN_NAME_LENGTH_FOR_I_AND_L ? name : undefined;
    }
    return name.isDistinctive || name.text.length >= MIN_NAME_LENGTH ? name : undefined;
  });
}

/**
 * Returns the brand name that part of `host` spells with one letter doubled or two swapped.
 *
 * @example 'paypall.example', 'amazno.example' // paypal, amazon
 * @example 'paypa.example', 'ebya.example' // null
 */
export function findMistypedName(host: UnownedHost): BrandName | null {
  return findNameInHost(host, (candidate) =>
    listCorrections(candidate)
      .map((correction) => getBrandNames().get(correction))
      .find((name) => name && name.text.length >= MIN_NAME_LENGTH),
  );
}

/** Returns each text that results from removing a doubled letter or swapping adjacent letters. */
function listCorrections(text: string): string[] {
  const corrections: string[] = [];
  for (let index = 1; index < text.length; index++) {
    const first = text.charAt(index - 1);
    const second = text.charAt(index);
    const correctedPair = first === second ? first : second + first;
    corrections.push(text.slice(0, index - 1) + correctedPair + text.slice(index + 1));
  }
  return corrections;
}

function findNameInHost(
  { domainLabel, subdomainLabels }: UnownedHost,
  findName: (candidate: string) => BrandName | undefined,
): BrandName | null {
  const domainName = listCandidates(domainLabel).map(findName).find(Boolean);
  // Server names such as "app1e" and "dh1" are common in subdomains, so those need more evidence.
  const subdomainName = subdomainLabels
    .flatMap(listCandidates)
    .map(findName)
    .find((name) => name?.isDistinctive && name.text.length >= MIN_NAME_LENGTH);
  return domainName ?? subdomainName ?? null;
}

/** Returns `label` without its hyphens and each hyphenated part, also without a joined keyword. */
function listCandidates(label: string): string[] {
  const parts = label.split('-');
  return (parts.length > 1 ? [parts.join(''), ...parts] : parts)
    .filter((part) => part.length <= MAX_CANDIDATE_LENGTH)
    .flatMap((part) => [part, ...removeJoinedKeyword(part)])
    .filter((candidate) => !getBrandNames().has(candidate) && !getOrdinaryWords().has(candidate));
}

/** @example removeJoinedKeyword('paypa1login') // ['paypa1'] */
function removeJoinedKeyword(text: string): string[] {
  const keywords = getAllKeywords();
  const remainders: string[] = [];
  for (let index = 1; index < text.length; index++) {
    const start = text.slice(0, index);
    const end = text.slice(index);
    if (keywords.has(start)) remainders.push(end);
    if (keywords.has(end)) remainders.push(start);
  }
  return remainders.filter((remainder) => remainder.length >= MIN_LENGTH_BESIDE_KEYWORD);
}
