import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { saveImage, shareImage, shareText } from './sheets';

const mockSheets = { saveFile: jest.fn(), shareFile: jest.fn(), shareText: jest.fn() };

jest.mock('../../modules/system-sheets', () => ({ getSystemSheets: () => mockSheets }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IMAGE = { fileName: 'qr-code.png', base64: 'iVBORw0KGgo=' };

it('passes text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('https://site.example/');

  const sharedText = Platform.select({
    ios: mockSheets.shareText.mock.lastCall?.[0],
    android: share.mock.lastCall?.[0].message,
  });
  expect(sharedText).toBe('https://site.example/');
});

it('passes the share sheet a PNG file that outlives the sheet', async () => {
  await shareImage(IMAGE);

  const [fileUri] = Platform.select({ ios: mockSheets.shareFile, android: shareAsync }).mock
    .lastCall;
  const file = new File(fileUri);
  expect({ fileName: file.name, base64: await file.base64() }).toEqual(IMAGE);
});

it.each([
  [true, 'saved'],
  [false, 'cancelled'],
])('maps the save sheet result %s to %s', async (isSaved, expectedResult) => {
  mockSheets.saveFile.mockResolvedValue(isSaved);

  expect(await saveImage(IMAGE)).toBe(expectedResult);
});

it('rejects if saving fails', async () => {
  mockSheets.saveFile.mockRejectedValue(new Error('no space left'));

  await expect(saveImage(IMAGE)).rejects.toThrow('no space left');
});

it('deletes the cached copy when the save sheet closes', async () => {
  mockSheets.saveFile.mockResolvedValue(true);

  await saveImage(IMAGE);

  expect(new File(mockSheets.saveFile.mock.lastCall[0]).exists).toBe(false);
});
