import { splitWordList } from '../../wrappers/hostIndex';
import { createLazyValue } from '../createLazyValue';
import { getBrandNames } from './brandNames';
import type { UnownedHost } from './parseUnownedHost';

/** The most labels and hyphenated parts in an indexed domain, as in "cra-arc.gc.ca". */
const MAX_PART_COUNT = 4;
/** Domains that are recognisable with hyphens for dots too, unlike "post-at" or "x-com". */
const UNMISTAKABLE_DOMAIN = /^[^.]{3,}\.(?:com|gov|(?:co|com|gouv|gov)\.[a-z]{2})$/;

/** Returns the domains that people recognise, keyed by their parts joined with dots. */
const getRecognisableDomains = createLazyValue(() => {
  const domains = new Map<string, string>();
  for (const { text, brand } of getBrandNames().values()) {
    splitWordList(brand.domains).forEach((domain, index) => {
      // Secondary domains such as "m.me" or "aka.ms" would match ordinary subdomains.
      const isRecognisable =
        index === 0 || domain.startsWith(`${text}.`) || domain.endsWith('.com');
      if (isRecognisable) domains.set(domain.replaceAll('-', '.'), domain);
    });
  }
  return domains;
});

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
      const domain = getRecognisableDomains().get(key);
      if (domain && (text.startsWith(domain, offset) || UNMISTAKABLE_DOMAIN.test(domain))) {
        return domain;
      }
    }
    offset += firstPart.length + 1;
  }
  return null;
}
