import type { Warning } from '../types';
import { isWebUrl, type ParsedUrl } from '../url';
import { getAddressWarnings } from './addressWarnings';
import { getBlockingWarnings } from './blocking/blockingWarnings';
import { getBrandWarnings } from './brands/brandWarnings';
import { getChainWarnings } from './chainWarnings';
import type { CheckEvidence } from './checkEvidence';
import { WARNING_CODES_IN_DISPLAY_ORDER } from './createWarning';
import { getDestinationWarnings } from './destinationWarnings';
import { parseHops } from './parseHops';
import { getResponseWarnings } from './responseWarnings';

/**
 * Returns every warning that `evidence` supports, danger first and each code once. If several hops
 * raise the same code, the message describes the one nearest to the destination.
 */
export function getWarnings(evidence: CheckEvidence): Warning[] {
  const hops = parseHops(evidence.hops);
  const lastHop = hops.at(-1);
  if (!lastHop) return [];

  const warnings = [
    ...hops.flatMap(({ parsedUrl }) => getUrlWarnings(parsedUrl)),
    ...getChainWarnings(hops, evidence),
    ...getDestinationWarnings(hops, evidence),
    ...getResponseWarnings(lastHop.parsedUrl, evidence),
  ];
  const lastWarningByCode = new Map(warnings.map((warning) => [warning.code, warning]));
  return WARNING_CODES_IN_DISPLAY_ORDER.flatMap((code) => lastWarningByCode.get(code) ?? []);
}

function getUrlWarnings(url: ParsedUrl): Warning[] {
  // The authority of another scheme, as in "whatsapp://send", is not a host name.
  if (!isWebUrl(url)) return getBlockingWarnings(url);
  return [
    ...getBlockingWarnings(url),
    ...getAddressWarnings(url),
    ...getBrandWarnings(url.hostname),
  ];
}
