import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { getDeepLinkText } from '../features/check/incomingLinks/incomingUrl';
import type { Unsubscribe } from '../services';

/**
 * The native modules store the latest deep link and share before they emit a `url` event. Reading
 * and clearing that storage delivers each once, also if it arrived before the subscription.
 */
export function subscribeToIncomingText(listener: (text: string) => void): Unsubscribe {
  function deliverPendingTexts() {
    for (const text of [takeSharedText(), takeDeepLinkText()]) {
      if (text) listener(text);
    }
  }
  const subscription = addEventListener('url', deliverPendingTexts);
  deliverPendingTexts();
  return () => subscription.remove();
}

function takeDeepLinkText(): string | null {
  const text = getDeepLinkText(getLinkingURL() ?? '');
  // Any other URL is a route, which expo-router may not have read yet.
  if (text !== null) clearInitialURL();
  return text;
}

function takeSharedText(): string | null {
  // getResolvedSharedPayloadsAsync and useIncomingShare would request the shared link.
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n');
}
