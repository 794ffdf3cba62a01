import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { createVocabulary, splitIntoWords } from '../splitIntoWords';
import { ONE_TIME_ACTIONS, ROUTE_QUALIFIERS, SIGN_IN_ACTIONS } from './actionWords';

export type Action = {
  kind: 'oneTime' | 'signIn';
  /** False if the name has a word that is neither an action nor a qualifier: "confirm-booking". */
  isExact: boolean;
};

/** A longer name is the title of an article, not a route. */
const MAX_NAME_LENGTH = 48;
const MAX_UNKNOWN_WORD_COUNT = 1;

const getOneTimeActions = createLazyValue(() => new Set(splitWordList(ONE_TIME_ACTIONS)));
const getSignInActions = createLazyValue(() => new Set(splitWordList(SIGN_IN_ACTIONS)));
const getVocabulary = createLazyValue(() =>
  createVocabulary([ONE_TIME_ACTIONS, SIGN_IN_ACTIONS, ROUTE_QUALIFIERS].flatMap(splitWordList)),
);

/**
 * Returns the account action that a path segment, a parameter name or a value names, or null.
 *
 * @example 'resetPassword', 'confirm_email.php', 'sign-in' // oneTime, oneTime, signIn
 * @example 'how-to-reset-a-router', 'presets' // null
 */
export function parseAction(name: string): Action | null {
  if (name.length > MAX_NAME_LENGTH) return null;
  const separatedName = name.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
  const vocabulary = getVocabulary();
  const words = splitIntoWords(separatedName, vocabulary).map(({ text }) => text);
  const unknownWordCount = words.filter((word) => !vocabulary.words.has(word)).length;
  if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT) return null;

  const isExact = unknownWordCount === 0;
  if (words.some((word) => getOneTimeActions().has(word))) return { kind: 'oneTime', isExact };
  if (words.some((word) => getSignInActions().has(word))) return { kind: 'signIn', isExact };
  return null;
}
