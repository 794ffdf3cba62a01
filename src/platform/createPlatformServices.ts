import { getStringAsync, setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { deleteExpiredImages, deleteExportedImages } from './exportedImages';
import { subscribeToForeground } from './foreground';
import { playHaptic } from './haptics';
import { subscribeToIncomingText } from './incomingText';
import { getIsOnline, subscribeToIsOnline } from './network';
import { openUrl } from './openUrl';
import { saveImage, shareImage, shareText } from './sheets';
import { openSqliteConnection } from './sqlite';

/** The services backed by the phone. Each calls its native module only when it is used. */
export function createPlatformServices(): Omit<Services, 'fetchNoRedirect' | 'blogSource'> {
  return {
    openSqliteConnection,
    getIsOnline,
    subscribeToIsOnline,
    subscribeToForeground,
    subscribeToIncomingText,
    readClipboard: () => getStringAsync(),
    writeClipboard: async (text) => {
      await setStringAsync(text);
    },
    openUrl,
    shareText,
    shareImage,
    saveImage,
    deleteExportedImages,
    deleteExpiredImages: async () => deleteExpiredImages(),
    playHaptic,
    getCurrentTime: () => new Date(),
    createId: randomUUID,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
  };
}
