import { createStore } from 'zustand';

import type { Services, Unsubscribe } from '../../services';

type NetworkState = {
  isOnline: boolean;
  /** Keeps `isOnline` current until the returned function is called. */
  start(): Unsubscribe;
};

export function createNetworkStore(services: Services) {
  return createStore<NetworkState>((set) => ({
    isOnline: true,

    start() {
      const setIsOnline = (isOnline: boolean) => set({ isOnline });
      const refreshIsOnline = () => void services.getIsOnline().then(setIsOnline);
      refreshIsOnline();
      const unsubscribeFromNetwork = services.subscribeToIsOnline(setIsOnline);
      // A suspended app receives no network events.
      const unsubscribeFromForeground = services.subscribeToForeground(refreshIsOnline);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
      };
    },
  }));
}
