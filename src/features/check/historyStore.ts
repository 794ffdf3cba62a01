import { createStore } from 'zustand';

import type { Database } from '../../database/database';
import type { LinkCheck } from '../../link/types';
import * as repository from './checkRepository';

/** An action that writes rejects on a database error and leaves `checks` unchanged. */
type HistoryState = {
  checks: LinkCheck[];
  loadChecks(): Promise<void>;
  saveCheck(check: LinkCheck): Promise<void>;
  deleteCheck(id: string): Promise<void>;
  deleteAllChecks(): Promise<void>;
  reset(): void;
};

export type HistoryStore = ReturnType<typeof createHistoryStore>;

export function createHistoryStore(database: Database) {
  return createStore<HistoryState>((set, get) => ({
    checks: [],

    async loadChecks() {
      set({ checks: await repository.getChecks(database) });
    },

    async saveCheck(check) {
      await repository.insertCheck(database, check);
      await get().loadChecks();
    },

    async deleteCheck(id) {
      await repository.deleteCheck(database, id);
      set({ checks: get().checks.filter((check) => check.id !== id) });
    },

    async deleteAllChecks() {
      await repository.deleteAllChecks(database);
      get().reset();
    },

    reset: () => set({ checks: [] }),
  }));
}
