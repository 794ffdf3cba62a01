import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

beforeEach(jest.clearAllMocks);

it.each([
  [30, 'success', 'confirm'],
  [30, 'error', 'reject'],
  [29, 'success', 'virtual-key'],
  [29, 'error', 'long-press'],
])('at version %i, plays %s without the VIBRATE permission', (version, effect, androidEffect) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  playHaptic(effect);

  expect({
    iosCalls: notificationAsync.mock.calls,
    androidCalls: performAndroidHapticsAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { iosCalls: [[effect]], androidCalls: [] },
      android: { iosCalls: [], androidCalls: [[androidEffect]] },
    }),
  );
});
