import type { WarningCode } from '../types';

/** The heading of each warning's card. */
export const WARNING_TITLES: Record<WarningCode, string> = {
  APP_SCHEME: 'Opens another app',
  BAD_CERT: 'Can’t prove who it is',
  BRAND_IN_HOST: 'Resembles a known brand',
  DOMAIN_CHANGE: 'Ends on a different site',
  DOWNGRADE: 'Drops its secure connection',
  ERROR_STATUS: 'The page shows an error',
  EXECUTABLE_DOWNLOAD: 'Downloads an installer',
  HTTP_ONLY: 'Final page isn’t secure',
  IP_HOST: 'A number instead of a name',
  LONG_URL: 'Very long address',
  LOOKALIKE_HOST: 'Look-alike address',
  LOOP: 'Keeps redirecting',
  MANY_REDIRECTS: 'Many redirects',
  PRIVATE_ADDRESS: 'Points to a private network',
  PUNYCODE: 'International address',
  SHORTENER_WARNING: 'Flagged by the link service',
  SINGLE_USE_LINK: 'May work only once',
  SUSPICIOUS_TLD: 'Unusual address ending',
  UNCONFIRMED_DESTINATION: 'Destination not confirmed',
  UNSAFE_SCHEME: 'Not a web page',
  USERINFO: 'Disguised address',
};
