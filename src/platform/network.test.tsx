import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { subscribeToForeground } from './foreground';
import { getIsOnline, subscribeToIsOnline } from './network';

jest.mock('./foreground');
jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const NO_NETWORK = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

it.each([
  ['no network', false, NO_NETWORK],
  ['Wi-Fi', true, WIFI],
  ['an unvalidated network', true, { ...WIFI, isInternetReachable: false }],
  ['an unknown state', true, { ...NO_NETWORK, type: 'UNKNOWN' }],
])('reads %s as isOnline %s', async (_description, expectedIsOnline, state) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await getIsOnline()).toBe(expectedIsOnline);
});

it('reports a lost network', () => {
  const listener = jest.fn();
  subscribeToIsOnline(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState(NO_NETWORK);

  expect(listener).toHaveBeenCalledWith(false);
});

it('reads the state again when the app returns to the foreground', async () => {
  getNetworkStateAsync.mockResolvedValue(WIFI);
  const isOnline = new Promise((resolve) => subscribeToIsOnline(resolve));
  const [emitForeground] = subscribeToForeground.mock.lastCall;

  emitForeground();

  expect(await isOnline).toBe(true);
});
