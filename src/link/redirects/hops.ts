import type { Hop, RedirectType } from '../types';
import { parseUrl, type ParsedUrl } from '../url';
import { unwrapUrl } from '../wrappers/unwrapUrl';

export type Redirect = { redirectType: RedirectType; target: ParsedUrl };

export function createHop(
  index: number,
  url: ParsedUrl,
  statusCode: number | null,
  redirect: Redirect | null,
): Hop {
  return {
    index,
    url: url.href,
    statusCode,
    location: redirect?.target.href ?? null,
    redirectType: redirect?.redirectType ?? null,
  };
}

/** Returns the redirect that `url` encodes if it is a known wrapper, without a request. */
export function findWrapperRedirect(url: ParsedUrl): Redirect | null {
  const wrapper = unwrapUrl(url.href);
  const target = wrapper && parseUrl(wrapper.targetUrl);
  return target && { redirectType: 'wrapper', target };
}
