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
      void services.getIsOnline().then(setIsOnline);
      return services.subscribeToIsOnline(setIsOnline);
    },
  }));
}
