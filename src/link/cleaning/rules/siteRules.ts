import { MEDIA_RULES } from './mediaRules';
import { NEWS_RULES } from './newsRules';
import { SEARCH_RULES } from './searchRules';
import { SHOPPING_RULES } from './shoppingRules';
import { SOCIAL_RULES } from './socialRules';
import type { SiteRule } from './types';

export const SITE_RULES: SiteRule[] = [
  ...MEDIA_RULES,
  ...NEWS_RULES,
  ...SEARCH_RULES,
  ...SHOPPING_RULES,
  ...SOCIAL_RULES,
];
