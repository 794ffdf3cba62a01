import type { WordList } from '../../../tables/wordList';

export type Brand = {
  /** The name that warnings show. */
  title: string;
  /** Names that have no other common meaning, in lower case and without hyphens. */
  names?: WordList;
  /** Names that are also words, places, surnames or common abbreviations, such as "apple". */
  ambiguousNames?: WordList;
  /**
   * Domains and brand TLDs that the brand owns, the best-known first. Leave out a domain on which
   * customers choose subdomains. A distinctive name under a country suffix, as in "paypal.de",
   * needs no entry.
   */
  domains: WordList;
};

export type BrandCategory = {
  /** Words that make even an ambiguous name refer to the brand, such as "parcel" in "ups-parcel". */
  keywords: WordList;
  brands: Brand[];
};
