import type { Hop } from '../types';
import { parseUrl, type ParsedUrl } from '../url';

export type ParsedHop = Hop & { parsedUrl: ParsedUrl };

/** Parses each hop's URL once for all rules. A hop with an invalid URL is omitted. */
export function parseHops(hops: Hop[]): ParsedHop[] {
  return hops.flatMap((hop) => {
    const parsedUrl = parseUrl(hop.url);
    return parsedUrl ? [{ ...hop, parsedUrl }] : [];
  });
}
