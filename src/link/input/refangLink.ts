// Security advisories "defang" a link so that it cannot be opened: hxxps://example[.]org.

/** Regular expression source for `[.]`, `(.)`, `{.}`, `[dot]` and so on, with optional spaces. */
export const DEFANGED_DOT = String.raw` ?(?:\[(?:\.|dot)\]|\((?:\.|dot)\)|\{(?:\.|dot)\}) ?`;

const DEFANGED_DOTS = new RegExp(DEFANGED_DOT, 'gi');

/**
 * Restores the dots of a link that is given as `authority` and `tail` (path, query and fragment).
 * A real path can contain "(dot)", so `tail` changes only if `authority` is defanged too.
 */
export function refangLink(authority: string, tail: string): string {
  const restoredAuthority = authority.replace(DEFANGED_DOTS, '.');
  if (restoredAuthority === authority) return authority + tail;
  return restoredAuthority + tail.replace(DEFANGED_DOTS, '.');
}
