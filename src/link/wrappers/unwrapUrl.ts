import { parseUrl } from '../url';
import { createHostLookup } from '../tables/hostIndex';
import { splitWebUrl, type RawUrl } from '../rawUrl';
import type { WrapperRule } from './rules/types';
import { WRAPPER_RULES } from './rules/wrapperRules';

type UnwrappedUrl = {
  /** A serialised absolute URL of any scheme, `javascript:` included. */
  targetUrl: string;
  wrapperName: string;
  isMailSecurity: boolean;
};

// A browser reads "\" as "/", but a wrapper may encode it first, so the host of
// "https://a.example\@b.example" depends on the wrapper.
const BACKSLASH_PATTERN = /^\s*https?:[^?#]*\\/i;

const findRulesByHost = createHostLookup(WRAPPER_RULES);

export function findWrapperRule(url: RawUrl): WrapperRule | undefined {
  return findRulesByHost(url.host).find((rule) => rule.path.test(url.path));
}

/**
 * Decodes one layer of a redirect wrapper, with no request. Returns null if `url` is not a known
 * wrapper, or if its target is absent, relative or ambiguous.
 *
 * @example unwrapUrl('https://www.google.com/url?q=https://example.org/') // targetUrl 'https://example.org/'
 * @example unwrapUrl('https://google.evil.example/url?q=https://example.org/') // null
 */
export function unwrapUrl(url: string): UnwrappedUrl | null {
  const rawUrl = splitWebUrl(url);
  const rule = rawUrl && findWrapperRule(rawUrl);
  if (!rule) return null;

  const target = rule.readTarget(rawUrl);
  if (target === null || BACKSLASH_PATTERN.test(target)) return null;

  // A redirect inherits the fragment unless its target has one (RFC 9110, section 10.2.2).
  const ignoresFragment = target.includes('#') || rule.ownFragment?.test(rawUrl.hash);
  const targetUrl = parseUrl(ignoresFragment ? target : target + rawUrl.hash);
  if (!targetUrl) return null;

  return {
    targetUrl: targetUrl.href,
    wrapperName: rule.name,
    isMailSecurity: rule.isMailSecurity ?? false,
  };
}
