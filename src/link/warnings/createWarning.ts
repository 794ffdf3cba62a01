import type { Severity, Warning, WarningCode } from '../types';

/** In display order: danger first, then the most specific evidence first. */
const SEVERITIES: Record<WarningCode, Severity> = {
  SHORTENER_WARNING: 'danger',
  UNSAFE_SCHEME: 'danger',
  EXECUTABLE_DOWNLOAD: 'danger',
  BAD_CERT: 'danger',
  USERINFO: 'danger',
  DOWNGRADE: 'danger',
  LOOKALIKE_HOST: 'danger',
  LOOP: 'danger',
  BRAND_IN_HOST: 'caution',
  PRIVATE_ADDRESS: 'caution',
  SINGLE_USE_LINK: 'caution',
  APP_SCHEME: 'caution',
  UNCONFIRMED_DESTINATION: 'caution',
  ERROR_STATUS: 'caution',
  HTTP_ONLY: 'caution',
  IP_HOST: 'caution',
  SUSPICIOUS_TLD: 'caution',
  DOMAIN_CHANGE: 'caution',
  MANY_REDIRECTS: 'caution',
  PUNYCODE: 'caution',
  LONG_URL: 'caution',
};

export const WARNING_CODES_IN_DISPLAY_ORDER = Object.keys(SEVERITIES) as WarningCode[];

/** Creates the warning for `code`. `highlight`, if given, must be a substring of `message`. */
export function createWarning(code: WarningCode, message: string, highlight?: string): Warning {
  const warning = { code, severity: SEVERITIES[code], message };
  return highlight ? { ...warning, highlight } : warning;
}
