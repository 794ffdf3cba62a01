const DEEP_LINK_PATTERN = /^shortlinkchecker:\/\/\/?check\/?(?:[?#]|$)/i;
// expo-sharing opens this URL when another app shares something.
const SHARE_TARGET_PATTERN = /^shortlinkchecker:\/\/expo-sharing\/?$/i;
const UNENCODED_LINK_PATTERN = /^https?:\/\/.*[&=#]/i;

/** The expo-router hook: a deep link or a share opens the Check tab, and is not itself a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return DEEP_LINK_PATTERN.test(path) || SHARE_TARGET_PATTERN.test(path) ? '/' : path;
}

/**
 * Returns the `url` parameter of a deep link, or null if `appUrl` has none.
 *
 * @example getDeepLinkText('shortlinkchecker://check?url=a.example%2Fb+c') // 'a.example/b+c'
 * @example getDeepLinkText('shortlinkchecker://settings?url=a.example') // null
 */
export function getDeepLinkText(appUrl: string): string | null {
  if (!DEEP_LINK_PATTERN.test(appUrl)) return null;
  const remainder = /[?&]url=(.+)/.exec(appUrl)?.[1];
  if (remainder === undefined) return null;
  // The sender did not encode the link. Cutting or decoding it would yield a different one.
  if (UNENCODED_LINK_PATTERN.test(remainder)) return remainder;

  const [encodedText = ''] = remainder.split(/[&#]/);
  try {
    // URLSearchParams would turn "+" into a space.
    return decodeURIComponent(encodedText) || null;
  } catch {
    return encodedText;
  }
}
