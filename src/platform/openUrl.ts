import { Linking, Platform } from 'react-native';

import { encodeAsRfc3986 } from '../../modules/link-fetcher/src/rfc3986';
import { requireWebUrl } from '../link/url';

/** Rejects any scheme but http and https, since another one could launch an arbitrary app. */
export async function openUrl(url: string): Promise<void> {
  const { href } = requireWebUrl(url);
  await Linking.openURL(Platform.OS === 'ios' ? encodeAsRfc3986(href) : href);
}
