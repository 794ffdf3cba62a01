import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Unsubscribe } from '../services';
import { subscribeToForeground } from './foreground';

/**
 * Only the absence of a network counts as offline. On Android, `isConnected` is also false for an
 * unknown transport, and `isInternetReachable` for a network that the system has not validated.
 */
function hasNetwork(state: NetworkState): boolean {
  return state.type !== NetworkStateType.NONE;
}

export async function getIsOnline(): Promise<boolean> {
  return hasNetwork(await getNetworkStateAsync());
}

export function subscribeToIsOnline(listener: (isOnline: boolean) => void): Unsubscribe {
  const subscription = addNetworkStateListener((state) => listener(hasNetwork(state)));
  // Android reports no network while it blocks a background app's traffic, and expo-network
  // emits no event when the block ends.
  const unsubscribeFromForeground = subscribeToForeground(() => void getIsOnline().then(listener));
  return () => {
    subscription.remove();
    unsubscribeFromForeground();
  };
}
