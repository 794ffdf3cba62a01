import type { ParsedUrl } from '../../url';

export function isSingleUseLink(url: ParsedUrl): boolean {
  return (
    /reset|verify|confirm|unsubscribe|login/i.test(url.pathname) &&
    /token=[\w-]{16}/.test(url.search)
  );
}
