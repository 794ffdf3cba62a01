import type { Services } from '../../src/services';
import { createFakeFetch } from './fakeFetch';
import { createSqliteConnection } from './sqliteConnection';

let idCount = 0;

function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

/**
 * Fake Services and the controls that a test uses to change the phone's state. The database is
 * real SQLite and outlives the app, so rendering again with the same phone is a restart.
 */
export function createFakePhone(overrides: Partial<Services> = {}) {
  const connection = createSqliteConnection();
  const state = { isOnline: true, clipboardText: '', timeMs: new Date(2026, 2, 12, 12).getTime() };
  const networkEvents = createEmitter<boolean>();
  const foregroundEvents = createEmitter();
  const incomingTextEvents = createEmitter<string>();

  const services: Services = {
    fetchNoRedirect: createFakeFetch({}).fetchNoRedirect,
    blogSource: { fetchPosts: async () => ({ posts: [], ids: [] }) },
    openSqliteConnection: async () => connection,
    getIsOnline: async () => state.isOnline,
    subscribeToIsOnline: networkEvents.subscribe,
    subscribeToForeground: foregroundEvents.subscribe,
    subscribeToIncomingText: incomingTextEvents.subscribe,
    readClipboard: jest.fn(async () => state.clipboardText),
    writeClipboard: async (text) => void (state.clipboardText = text),
    openUrl: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    shareImage: jest.fn(async () => undefined),
    saveImage: jest.fn(async () => 'saved' as const),
    deleteExportedImages: jest.fn(async () => undefined),
    deleteExpiredImages: jest.fn(async () => undefined),
    playHaptic: jest.fn(),
    getCurrentTime: () => new Date(state.timeMs),
    createId: () => `id-${++idCount}`,
    appVersion: '1.0.0',
    ...overrides,
  };

  return {
    services,
    connection,
    state,
    setIsOnline(isOnline: boolean) {
      state.isOnline = isOnline;
      networkEvents.emit(isOnline);
    },
    advanceClock: (durationMs: number) => void (state.timeMs += durationMs),
    bringToForeground: foregroundEvents.emit,
    sendIncomingText: incomingTextEvents.emit,
  };
}
