import { Platform } from 'react-native';

import { openSqliteConnection } from './sqlite';

const mockCalls = [];

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => mockCalls.push('open'),
}));
jest.mock('../../modules/backup-exclusion', () => ({
  createExcludedDirectory: async (path) => mockCalls.push(`exclude ${path}`),
}));

it('excludes the directory from iOS backups before the database exists', async () => {
  await openSqliteConnection();

  expect(mockCalls).toEqual(
    Platform.select({ ios: ['exclude /Documents/SQLite', 'open'], android: ['open'] }),
  );
});
