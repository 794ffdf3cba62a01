// On iOS these use our own module: expo-sharing cannot hide the actions that need a permission,
// and React Native's Share never settles if the user cancels inside the chosen action.

import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { getSystemSheets } from '../../modules/system-sheets';
import type { PngImage } from '../services';
import { writeExportedImage } from './exportedImages';

export async function shareText(text: string): Promise<void> {
  if (Platform.OS === 'ios') await getSystemSheets().shareText(text);
  else await Share.share({ message: text });
}

export async function shareImage(image: PngImage): Promise<void> {
  const file = writeExportedImage(image);
  if (Platform.OS === 'ios') await getSystemSheets().shareFile(file.uri);
  else await shareAsync(file.uri, { mimeType: 'image/png' });
}

export async function saveImage(image: PngImage): Promise<'saved' | 'cancelled'> {
  const file = writeExportedImage(image);
  try {
    return (await getSystemSheets().saveFile(file.uri)) ? 'saved' : 'cancelled';
  } finally {
    if (file.exists) file.delete();
  }
}
