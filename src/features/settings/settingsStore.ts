import { createStore } from 'zustand';

import type { Database } from '../../database/database';

const DEFAULT_SETTINGS = { autoCleanOnCopy: true, maskPasswords: true };

export type SettingName = keyof typeof DEFAULT_SETTINGS;

type SettingsState = typeof DEFAULT_SETTINGS & {
  loadSettings(): Promise<void>;
  /** Rejects, leaving the setting unchanged, if it cannot be stored. */
  saveSetting(name: SettingName, isEnabled: boolean): Promise<void>;
};

export function createSettingsStore(database: Database) {
  return createStore<SettingsState>((set) => ({
    ...DEFAULT_SETTINGS,

    async loadSettings() {
      const rows = await database.getRows<{ name: SettingName; is_enabled: number }>(
        'SELECT name, is_enabled FROM settings',
      );
      set(Object.fromEntries(rows.map((row) => [row.name, row.is_enabled === 1])));
    },

    async saveSetting(name, isEnabled) {
      await database.runStatement(
        'INSERT OR REPLACE INTO settings (name, is_enabled) VALUES (?, ?)',
        [name, Number(isEnabled)],
      );
      set({ [name]: isEnabled });
    },
  }));
}
