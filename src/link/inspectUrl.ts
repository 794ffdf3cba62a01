import { cleanUrl } from './cleaning/cleanUrl';
import { createHop, findWrapperRedirect } from './redirects/hops';
import { MAX_HOP_COUNT } from './redirects/limits';
import type { Hop, LinkCheck } from './types';
import { requireUrl, type ParsedUrl } from './url';
import { getWarnings } from './warnings/getWarnings';

/** Returns what `inputUrl` alone shows, with its wrappers decoded. Makes no request. */
export function inspectUrl(
  inputUrl: string,
): Pick<LinkCheck, 'cleanedUrl' | 'removedParams' | 'warnings'> {
  const hops: Hop[] = [];
  let url: ParsedUrl | undefined = requireUrl(inputUrl);
  while (url && hops.length < MAX_HOP_COUNT) {
    const redirect = findWrapperRedirect(url);
    hops.push(createHop(hops.length, url, null, redirect));
    url = redirect?.target;
  }

  const { cleanedUrl, removedParams } = cleanUrl(inputUrl);
  const warnings = getWarnings({
    hops,
    errorCode: null,
    hasReachedHopLimit: url !== undefined,
    finalResponse: null,
    unconfirmedReason: null,
  });
  return { cleanedUrl, removedParams, warnings };
}
