import { AFFILIATE_WRAPPERS } from './affiliateWrappers';
import { MAIL_SECURITY_WRAPPERS, MAIL_TRACKING_WRAPPERS } from './mailWrappers';
import { SEARCH_WRAPPERS } from './searchWrappers';
import { SOCIAL_WRAPPERS } from './socialWrappers';
import type { WrapperRule } from './types';

export const WRAPPER_RULES: WrapperRule[] = [
  ...MAIL_SECURITY_WRAPPERS.map((rule) => ({ ...rule, isMailSecurity: true })),
  ...MAIL_TRACKING_WRAPPERS,
  ...SEARCH_WRAPPERS,
  ...SOCIAL_WRAPPERS,
  ...AFFILIATE_WRAPPERS,
];
