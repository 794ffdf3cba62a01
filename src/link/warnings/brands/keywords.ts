import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { BRAND_CATEGORIES } from './data/brandCategories';
import { ACCOUNT_KEYWORDS, SERVICE_KEYWORDS } from './data/hostWords';

export const getAccountKeywords = createLazyValue(() => new Set(splitWordList(ACCOUNT_KEYWORDS)));

export const getAllKeywords = createLazyValue(() => {
  const categoryKeywords = BRAND_CATEGORIES.map(({ keywords }) => keywords);
  return new Set([ACCOUNT_KEYWORDS, SERVICE_KEYWORDS, ...categoryKeywords].flatMap(splitWordList));
});
