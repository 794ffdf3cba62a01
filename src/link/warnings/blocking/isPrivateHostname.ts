import { fromByteArray, isValid, parse, type IPv4, type IPv6 } from 'ipaddr.js';

import { splitHostname } from '../hostname';

/** ipaddr.js range names whose addresses stay on the device or its local network. */
const PRIVATE_RANGES = [
  'broadcast',
  'carrierGradeNat',
  'deprecatedSiteLocal',
  'linkLocal',
  'loopback',
  'multicast',
  'private',
  'uniqueLocal',
  'unspecified',
];

/** Suffixes that the public DNS does not delegate, so only a local resolver answers for them. */
const PRIVATE_SUFFIX =
  /\.(?:corp|home|home\.arpa|internal|intranet|lan|local|localdomain|localhost)$/;

/**
 * Returns true if `hostname`, from a parsed web URL, names the device or its local network. The URL
 * parser has already converted decimal, octal and hexadecimal addresses. No name is resolved.
 *
 * @example isPrivateHostname('[::ffff:7f00:1]') // true
 * @example isPrivateHostname('localhost.example.org') // false
 */
export function isPrivateHostname(hostname: string): boolean {
  const labels = splitHostname(hostname);
  const host = labels.join('.').replace(/^\[|\]$/g, '');
  if (isValid(host)) return isPrivateAddress(parse(host));
  // A name without a dot, such as "localhost" or "router", resolves only on a local network.
  return labels.length === 1 || PRIVATE_SUFFIX.test(host);
}

function isPrivateAddress(address: IPv4 | IPv6): boolean {
  return PRIVATE_RANGES.includes((getEmbeddedIpv4(address) ?? address).range());
}

/** Returns the IPv4 address that an IPv6 transition address stands for, or null. */
function getEmbeddedIpv4(address: IPv4 | IPv6): IPv4 | IPv6 | null {
  if (address.kind() === 'ipv4') return null;
  const bytes = address.toByteArray();
  const range = address.range();
  if (range === '6to4') return fromByteArray(bytes.slice(2, 6));
  const isIpv4Compatible = bytes.slice(0, 12).every((byte) => byte === 0);
  const endsWithIpv4 = isIpv4Compatible || ['ipv4Mapped', 'rfc6052', 'rfc6145'].includes(range);
  return endsWithIpv4 ? fromByteArray(bytes.slice(12)) : null;
}
