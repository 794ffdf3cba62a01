import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { Database } from '../database/database';
import type { Stores } from './createStores';

export type AppData = { database: Database; stores: Stores };

export const AppDataContext = createContext<AppData | null>(null);

export function useAppData(): AppData {
  const appData = use(AppDataContext);
  if (!appData) throw new Error('useAppData requires an AppDataContext provider.');
  return appData;
}

function createStoreHook<Name extends keyof Stores>(name: Name) {
  type State = ExtractState<Stores[Name]>;
  return function useSelection<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(useAppData().stores[name], selector);
  };
}

export const useToastStore = createStoreHook('toast');
export const useNetworkStore = createStoreHook('network');
export const useSettingsStore = createStoreHook('settings');
export const useHistoryStore = createStoreHook('history');
export const useCheckStore = createStoreHook('check');
export const useQrStore = createStoreHook('qr');
export const useBlogStore = createStoreHook('blog');
