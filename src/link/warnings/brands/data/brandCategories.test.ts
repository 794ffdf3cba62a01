import fc from 'fast-check';
import { parse } from 'tldts';

import { SHORTENER_RULES } from '../../../shorteners/shortenerRules';
import { splitWordList } from '../../../tables/wordList';
import { WRAPPER_RULES } from '../../../wrappers/rules/wrapperRules';
import { getBrandWarnings } from '../brandWarnings';
import { getSkeleton } from '../getSkeleton';
import { BRAND_CATEGORIES } from './brandCategories';

const BRANDS = BRAND_CATEGORIES.flatMap(({ brands }) => brands);
const NAMES = BRANDS.flatMap(({ names = '', ambiguousNames = '' }) =>
  splitWordList(`${names} ${ambiguousNames}`),
);
const DOMAINS = BRANDS.flatMap(({ domains }) => splitWordList(domains));

function hasBrandWarning(hostname: string): boolean {
  return getBrandWarnings(hostname).length > 0;
}

describe('brand data', () => {
  it('has names of lower-case letters and digits only', () => {
    expect(NAMES.filter((name) => !/^[\p{Ll}\d]+$/u.test(name))).toEqual([]);
  });

  it('lists each name once', () => {
    expect(NAMES.filter((name, index) => NAMES.indexOf(name) !== index)).toEqual([]);
  });

  it('has no two brands with the same skeleton', () => {
    const skeletons = BRANDS.flatMap(({ names = '', ambiguousNames = '' }) => [
      ...new Set(splitWordList(`${names} ${ambiguousNames}`).map(getSkeleton)),
    ]);

    expect(new Set(skeletons).size).toBe(skeletons.length);
  });

  it('has only domains under a delegated suffix', () => {
    expect(DOMAINS.filter((domain) => !parse(domain).isIcann)).toEqual([]);
  });

  it('protects every distinctive name as a whole label', () => {
    const distinctiveNames = BRANDS.flatMap(({ names = '' }) => splitWordList(names));

    expect(distinctiveNames.filter((name) => !hasBrandWarning(`${name}.example`))).toEqual([]);
  });

  it('protects every name that is joined to "login"', () => {
    expect(NAMES.filter((name) => !hasBrandWarning(`${name}-login.example`))).toEqual([]);
  });

  it('raises no warning for the domains that brands own', () => {
    expect(DOMAINS.filter(hasBrandWarning)).toEqual([]);
  });

  it('raises no warning for any subdomain of the domains that brands own', () => {
    // Customers choose the labels under a private suffix such as "myshopify.com".
    const domains = DOMAINS.filter(
      (domain) => !parse(`www.${domain}`, { allowPrivateDomains: true }).isPrivate,
    );
    const subdomain = fc.constantFrom(
      'www',
      'login',
      'paypal',
      'paypa1',
      'dhl-tracking',
      'apple.com',
    );

    fc.assert(
      fc.property(subdomain, (prefix) => {
        expect(domains.filter((domain) => hasBrandWarning(`${prefix}.${domain}`))).toEqual([]);
      }),
      { seed: 1, numRuns: 12 },
    );
  });

  it('raises no warning for known shorteners and wrappers', () => {
    const hostnames = [...SHORTENER_RULES, ...WRAPPER_RULES]
      .flatMap(({ hosts }) => splitWordList(hosts))
      .map((pattern) => pattern.replace('*', 'www'));

    expect(hostnames.filter(hasBrandWarning)).toEqual([]);
  });
});
