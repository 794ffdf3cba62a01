import { Linking, Platform } from 'react-native';

import { encodeAsRfc3986 } from '../../modules/link-fetcher/src/rfc3986';
import { isWebUrl, parseUrl } from '../link/url';

/** Rejects any scheme but http and https, since another one could launch an arbitrary app. */
export async function openUrl(url: string): Promise<void> {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl || !isWebUrl(parsedUrl)) throw new Error('url must be an http or https URL.');
  await Linking.openURL(Platform.OS === 'ios' ? encodeAsRfc3986(parsedUrl.href) : parsedUrl.href);
}
