import { createContext, use } from 'react';

import type { SqliteConnection } from './database/database';
import type { BlogSource } from './features/blog/blogSource';
import type { FetchNoRedirect } from './link/fetchNoRedirect';

export type Unsubscribe = () => void;

export type HapticEffect = 'selection' | 'light' | 'medium' | 'success' | 'warning' | 'error';

export type PngImage = { fileName: string; base64: string };

/** Everything that touches the outside. An entry point creates it and passes it to `App`. */
export type Services = {
  fetchNoRedirect: FetchNoRedirect;
  blogSource: BlogSource;
  openSqliteConnection(): Promise<SqliteConnection>;

  getIsOnline(): Promise<boolean>;
  subscribeToIsOnline(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
  /**
   * Calls `listener` with the text of each share or deep link that another app sends, including
   * the one that launched the app.
   */
  subscribeToIncomingText(listener: (text: string) => void): Unsubscribe;

  /** Resolves to an empty string if the clipboard has no text or the user refuses access. */
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  /** Opens an http or https URL outside the app. */
  openUrl(url: string): Promise<void>;

  /** The three sheet functions resolve if the user cancels, and reject on failure. */
  shareText(text: string): Promise<void>;
  shareImage(image: PngImage): Promise<void>;
  saveImage(image: PngImage): Promise<'saved' | 'cancelled'>;
  deleteExportedImages(): Promise<void>;
  /** Deletes only the exported images that no receiving app can still be reading. */
  deleteExpiredImages(): Promise<void>;

  playHaptic(effect: HapticEffect): void;
  getCurrentTime(): Date;
  createId(): string;
  appVersion: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
