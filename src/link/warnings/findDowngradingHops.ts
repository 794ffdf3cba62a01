import type { Hop } from '../types';

/** Returns each https hop that an http hop follows. Wrapper hops are skipped: none is requested. */
export function findDowngradingHops(hops: Hop[]): Hop[] {
  const requestedHops = hops.filter(({ redirectType }) => redirectType !== 'wrapper');
  return requestedHops.filter(
    ({ url }, index) =>
      url.startsWith('https:') && requestedHops[index + 1]?.url.startsWith('http:'),
  );
}
