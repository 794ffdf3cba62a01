import { parse } from 'tldts';

import { getRegistrableDomain } from '../../url';
import { splitWordList } from '../../tables/wordList';
import { createLazyValue } from '../../tables/createLazyValue';
import { decodeHostname, splitHostname } from '../hostname';
import { getBrandNames } from './brandNames';
import { BRAND_CATEGORIES } from './data/brandCategories';
import { TENANT_DOMAINS } from './data/tenantDomains';

/** A host that no protected brand is known to own. Labels are decoded from Punycode. */
export type UnownedHost = {
  subdomainLabels: string[];
  /** The label before the public suffix: "example" in "www.example.co.uk". */
  domainLabel: string;
  /** True on a service where companies have subdomains, as in "netflix.github.io". */
  isTenantHost: boolean;
};

/** Under these, a well-known name was registered long ago, by the brand or by a namesake. */
const LEGACY_SUFFIXES = ['com', 'net', 'org'];
/** Country TLDs that are sold worldwide as generic ones, so they do not suggest a local branch. */
const GENERIC_COUNTRY_SUFFIX = /^(?:ai|cc|cf|cm|co|ga|gq|io|ly|me|ml|pw|su|tk|to|tv|ws)$/;
const COUNTRY_SUFFIX = /(?:^|\.)[a-z]{2}$/;
/** Suffixes whose registry admits only governments, schools or banks. */
const RESTRICTED_SUFFIX =
  /^(?:bank|edu|gov|int|mil)$|^(?:ac|bank|edu|gc|go|gob|gouv|gov|govt|gv|k12|mil|nhs|sch)\./;

const getTenantDomains = createLazyValue(() => new Set(splitWordList(TENANT_DOMAINS)));

const getOwnedDomains = createLazyValue(() => {
  const brands = BRAND_CATEGORIES.flatMap((category) => category.brands);
  return new Set(brands.flatMap(({ domains }) => splitWordList(domains)));
});

/** Returns the labels that are a brand's under any country suffix: "dhl" and "dhlparcel". */
const getCountryDomainLabels = createLazyValue(() => {
  const labels = new Set<string>();
  for (const { text, isDistinctive, brand } of getBrandNames().values()) {
    if (!isDistinctive) continue;
    labels.add(text);
    for (const domain of splitWordList(brand.domains)) {
      const [label = ''] = domain.split('.');
      if (label.replaceAll('-', '').includes(text)) labels.add(label);
    }
  }
  return labels;
});

/**
 * Splits `hostname` for the brand rules. Returns null if they do not apply: the host is a brand's
 * own, has a restricted suffix or has no registrable domain.
 *
 * @example parseUnownedHost('www.paypal.xyz') // subdomainLabels ['www'], domainLabel 'paypal'
 * @example parseUnownedHost('www.paypal.de') // null
 */
export function parseUnownedHost(hostname: string): UnownedHost | null {
  const relativeHostname = splitHostname(hostname).join('.');
  // Without private suffixes: "github.io" for "alice.github.io".
  const { domain: icannDomain, publicSuffix } = parse(relativeHostname, { extractHostname: false });
  if (icannDomain === null || publicSuffix === null) return null;
  if (RESTRICTED_SUFFIX.test(publicSuffix)) return null;

  const domain = getRegistrableDomain(relativeHostname);
  const labels = splitHostname(decodeHostname(relativeHostname));
  const domainLabelIndex = labels.length - splitHostname(domain).length;
  const domainLabel = labels[domainLabelIndex] ?? '';
  const subdomainLabels = labels.slice(0, domainLabelIndex);
  // The extra label covers "amazon.com.be", whose suffix is not on the Public Suffix List.
  const ownerNames = [publicSuffix, domain, `${subdomainLabels.at(-1) ?? ''}.${domain}`];
  const isOwned =
    ownerNames.some((name) => getOwnedDomains().has(name)) ||
    (domain === icannDomain && isPresumablyOwned(domainLabel, publicSuffix));
  if (isOwned) return null;

  return { subdomainLabels, domainLabel, isTenantHost: getTenantDomains().has(icannDomain) };
}

/** Matches a brand's country domains, and its exact name under .com, .net and .org. */
function isPresumablyOwned(domainLabel: string, publicSuffix: string): boolean {
  if (LEGACY_SUFFIXES.includes(publicSuffix)) {
    return getBrandNames().get(domainLabel)?.isDistinctive === true;
  }
  return (
    COUNTRY_SUFFIX.test(publicSuffix) &&
    !GENERIC_COUNTRY_SUFFIX.test(publicSuffix) &&
    getCountryDomainLabels().has(domainLabel)
  );
}
