import { createLazyValue } from './createLazyValue';
import { splitWordList, type WordList } from './wordList';

type HostRow = {
  /** `example.com` matches that host and `www.example.com`; `*.example.com` adds every subdomain. */
  hosts: WordList;
};

/**
 * Returns a function that finds the rows whose `hosts` match a lower-case host. The index is built
 * on the first call.
 */
export function createHostLookup<Row extends HostRow>(
  rows: readonly Row[],
): (host: string) => Row[] {
  const getRowsByPattern = createLazyValue(() => indexRows(rows));
  return (host) => {
    const rowsByPattern = getRowsByPattern();
    const matchingRows: Row[] = [];
    for (const pattern of listMatchingPatterns(host)) {
      const patternRows = rowsByPattern.get(pattern);
      if (patternRows) matchingRows.push(...patternRows);
    }
    return matchingRows;
  };
}

function indexRows<Row extends HostRow>(rows: readonly Row[]): Map<string, Row[]> {
  const rowsByPattern = new Map<string, Row[]>();
  for (const row of rows) {
    for (const pattern of splitWordList(row.hosts)) {
      rowsByPattern.set(pattern, [...(rowsByPattern.get(pattern) ?? []), row]);
    }
  }
  return rowsByPattern;
}

// RFC 1035, section 2.3.4. The limit also bounds the work for a host with thousands of labels.
const MAX_HOST_LENGTH = 255;

/** @example listMatchingPatterns('www.a.example') // ['a.example', '*.a.example'] */
function listMatchingPatterns(host: string): string[] {
  if (host.length > MAX_HOST_LENGTH) return [];
  let domain = host.replace(/^www\.|\.$/g, '');
  const patterns = [domain];
  while (domain.includes('.')) {
    patterns.push(`*.${domain}`);
    domain = domain.slice(domain.indexOf('.') + 1);
  }
  return patterns;
}
