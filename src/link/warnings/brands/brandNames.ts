import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { BRAND_CATEGORIES } from './data/brandCategories';
import type { Brand } from './data/types';

export type BrandName = {
  text: string;
  /** False if the name has another common meaning, so that it proves nothing by itself. */
  isDistinctive: boolean;
  brand: Brand;
  categoryKeywords: Set<string>;
};

/** Returns every name of every protected brand, keyed by its text. */
export const getBrandNames = createLazyValue(() => {
  const brandNames = new Map<string, BrandName>();
  for (const { keywords, brands } of BRAND_CATEGORIES) {
    const categoryKeywords = new Set(splitWordList(keywords));
    for (const brand of brands) {
      for (const text of splitWordList(brand.names ?? '')) {
        brandNames.set(text, { text, isDistinctive: true, brand, categoryKeywords });
      }
      for (const text of splitWordList(brand.ambiguousNames ?? '')) {
        brandNames.set(text, { text, isDistinctive: false, brand, categoryKeywords });
      }
    }
  }
  return brandNames;
});
