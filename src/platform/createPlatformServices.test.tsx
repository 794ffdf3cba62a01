import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { createPlatformServices } from './createPlatformServices';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-sqlite', () => ({}));

it('reports the version of the app config', () => {
  expect(createPlatformServices().appVersion).toBe('1.2.3');
});

it('reads the clipboard only on request', async () => {
  const services = createPlatformServices();
  expect(getStringAsync).not.toHaveBeenCalled();
  getStringAsync.mockResolvedValue('pasted text');

  expect(await services.readClipboard()).toBe('pasted text');
});

it('writes text to the clipboard unchanged', async () => {
  await createPlatformServices().writeClipboard('https://site.example/?x=a+b%26c');

  expect(setStringAsync).toHaveBeenCalledWith('https://site.example/?x=a+b%26c');
});
