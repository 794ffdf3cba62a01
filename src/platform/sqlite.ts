import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createExcludedDirectory } from '../../modules/backup-exclusion';
import type { SqliteConnection } from '../database/database';

const DATABASE_NAME = 'short-link-checker.db';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  // On Android the manifest turns backups off for the whole app.
  if (Platform.OS === 'ios') await createExcludedDirectory(defaultDatabaseDirectory);
  return openDatabaseAsync(DATABASE_NAME);
}
