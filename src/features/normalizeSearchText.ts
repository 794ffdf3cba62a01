/**
 * Folds case, accents, curly quotes and hyphens, for both a query and the text that it searches.
 *
 * @example normalizeSearchText('Café’s Wi-Fi') // "cafe's wifi"
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f-]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}
