import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { getBrandNames } from './brandNames';
import type { UnownedHost } from './parseUnownedHost';

type KnownDomain = {
  domain: string;
  /** True if hyphens can replace its dots: "apple-com" and "trezor-io", but not "post-ch". */
  matchesWithHyphens: boolean;
};

/** The most labels and hyphenated parts in an indexed domain, as in "cra-arc.gc.ca". */
const MAX_PART_COUNT = 4;
/** A name of three or more characters and an ending that reads as a domain even after a hyphen. */
const UNMISTAKABLE_DOMAIN = /^[^.]{3,}\.(?:com|gov|(?:co|com|gouv|gov)\.[a-z]{2})$/;

/** Returns the domains that people recognise, keyed by their parts joined with dots. */
const getKnownDomains = createLazyValue(() => {
  const knownDomains = new Map<string, KnownDomain>();
  for (const { text, brand } of getBrandNames().values()) {
    for (const [index, domain] of splitWordList(brand.domains).entries()) {
      const isPrimary = index === 0;
      // Other domains, such as "m.me" or "aka.ms", would match ordinary subdomains.
      if (!isPrimary && !domain.startsWith(`${text}.`) && !domain.endsWith('.com')) continue;
      const matchesWithHyphens =
        UNMISTAKABLE_DOMAIN.test(domain) || (isPrimary && hasDistinctiveLabel(domain));
      knownDomains.set(domain.replaceAll('-', '.'), { domain, matchesWithHyphens });
    }
  }
  return knownDomains;
});

function hasDistinctiveLabel(domain: string): boolean {
  const [label = ''] = domain.split('.');
  return getBrandNames().get(label)?.isDistinctive === true;
}

/**
 * Returns the brand's domain that `host` contains in front of its own suffix.
 *
 * @example 'paypal.com.review.example', 'irs.gov-refund.example', 'apple-com.example'
 * @example 'pineapple.com.example', 'post-ch.example' // null
 */
export function findEmbeddedDomain({ subdomainLabels, domainLabel }: UnownedHost): string | null {
  const text = [...subdomainLabels, domainLabel].join('.');
  const parts = text.split(/[.-]/);
  let offset = 0;
  for (const [index, firstPart] of parts.entries()) {
    let key = firstPart;
    for (const part of parts.slice(index + 1, index + MAX_PART_COUNT)) {
      key = `${key}.${part}`;
      const known = getKnownDomains().get(key);
      if (known && (known.matchesWithHyphens || text.startsWith(known.domain, offset)))
        return known.domain;
    }
    offset += firstPart.length + 1;
  }
  return null;
}
