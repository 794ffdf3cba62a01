import { openDatabaseAsync } from 'expo-sqlite';

import type { PngImage, Services } from '../../src/services';
import { createRelayFetch } from './relayClient';

/** Stand-ins for the services that only a phone has. */
export function createBrowserServices(relayOrigin: string) {
  return {
    fetchNoRedirect: createRelayFetch(relayOrigin),
    openSqliteConnection: () => openDatabaseAsync('preview.db'),

    /** `/?shared=<text>` plays the part of another app's share sheet. */
    subscribeToIncomingText(listener) {
      const sharedText = new URLSearchParams(location.search).get('shared');
      const timer = setTimeout(() => sharedText && listener(sharedText));
      return () => clearTimeout(timer);
    },

    shareText: async (text) => alert(`On a phone, the share sheet opens with:\n\n${text}`),
    shareImage: async (image) => downloadImage(image),
    async saveImage(image) {
      downloadImage(image);
      return 'saved';
    },
    // The preview writes no file of its own and has no vibration motor.
    deleteExportedImages: async () => undefined,
    deleteExpiredImages: async () => undefined,
    playHaptic: () => undefined,
  } satisfies Partial<Services>;
}

function downloadImage({ fileName, base64 }: PngImage): void {
  const anchor = document.createElement('a');
  anchor.href = `data:image/png;base64,${base64}`;
  anchor.download = fileName;
  anchor.click();
}
