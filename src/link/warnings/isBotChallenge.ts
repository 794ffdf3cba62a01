import type { FetchResponse } from '../fetchNoRedirect';

/** Headers with which Cloudflare, AWS WAF and Vercel mark a challenge page. */
const CHALLENGE_HEADER_NAMES = ['cf-mitigated', 'x-amzn-waf-action', 'x-vercel-mitigated'];
const CHALLENGE_VALUE = /^\s*(?:challenge|captcha)\s*$/i;

/** Returns true if a firewall sent a test for automated clients instead of the requested page. */
export function isBotChallenge(headers: FetchResponse['headers']): boolean {
  return CHALLENGE_HEADER_NAMES.some((name) =>
    headers[name]?.some((value) => CHALLENGE_VALUE.test(value)),
  );
}
