import { decodePercentEscapes } from '../decodePercentEscapes';

/** One `name=value` parameter. A quoted value can contain ";", and its closing quote is optional. */
const PARAMETER = /(?:^|;)\s*([\w*-]+)\s*=\s*(?:"((?:\\.|[^"\\])*)"?|([^;]*))/g;
/** The charset and language that precede the value of `filename*` (RFC 8187). */
const ENCODING_PREFIX = /^[^']*'[^']*'/;

/**
 * Returns the file name in a Content-Disposition header, or null if it has none. `filename*` takes
 * precedence (RFC 6266, section 4.3). As in browsers, malformed headers are accepted.
 *
 * @example getDispositionFileName('attachment; filename="setup.exe"') // 'setup.exe'
 * @example getDispositionFileName('inline') // null
 */
export function getDispositionFileName(header: string): string | null {
  const parameters = Array.from(header.matchAll(PARAMETER), ([, name = '', quoted, unquoted]) => ({
    name: name.toLowerCase(),
    value: quoted?.replace(/\\(.)/g, '$1') ?? unquoted?.trim(),
  }));
  const extendedValue = parameters.find(({ name }) => name === 'filename*')?.value;
  const plainValue = parameters.find(({ name }) => name === 'filename')?.value;
  const fileName = extendedValue?.replace(ENCODING_PREFIX, '') || plainValue;
  return fileName ? decodePercentEscapes(fileName) : null;
}
