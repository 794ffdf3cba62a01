import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { queryAutolinking } from './nativeProjects';
import { runCheck } from './runCheck';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type ExpoLibrary = { sourceDir: string; modules: { classifier: string }[] };
type ReactNativeConfig = {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
};

async function findExpoLibraries(): Promise<ExpoLibrary[]> {
  type Result = { modules: { projects?: ExpoLibrary[] }[] };
  const { modules } = await queryAutolinking<Result>('resolve', 'android');
  return modules.flatMap(({ projects = [] }) => projects);
}

async function findReactNativeLibraryDirectories(): Promise<string[]> {
  const config = await queryAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    path.join(config.reactNativePath, 'ReactAndroid'),
    ...Object.values(config.dependencies).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}

/** Merges as Gradle does: the union of all manifests, less the entries marked for removal. */
async function getMergedPermissions(libraryDirectories: string[]): Promise<string[]> {
  const manifestPaths = libraryDirectories
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  // readAndroidManifestAsync rejects the empty manifest that many libraries have.
  const manifests = (await Promise.all(
    manifestPaths.map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  )) as Partial<AndroidConfig.Manifest.AndroidManifest>[];
  const entries = manifests.flatMap(({ manifest }) => [
    ...(manifest?.['uses-permission'] ?? []),
    ...(manifest?.['uses-permission-sdk-23'] ?? []),
  ]);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

export async function checkAndroidProject(androidDirectory: string): Promise<void> {
  const appDirectory = path.join(androidDirectory, 'app');
  const readResource = (resourcePath: string) =>
    readFile(path.join(appDirectory, 'src/main/res', resourcePath), 'utf8');
  const manifest = await readAndroidManifestAsync(
    path.join(appDirectory, 'src/main/AndroidManifest.xml'),
  );
  const application = getMainApplicationOrThrow(manifest).$;
  const intentFilters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const expoLibraries = await findExpoLibraries();

  function getIntentData(action: string) {
    return intentFilters
      .filter((filter) => filter.action?.some(({ $ }) => $['android:name'] === action))
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => ({ ...$ }));
  }

  await runCheck('Android has only the two network permissions, libraries included', async () => {
    const permissions = await getMergedPermissions([
      appDirectory,
      ...expoLibraries.map(({ sourceDir }) => sourceDir),
      ...(await findReactNativeLibraryDirectories()),
    ]);
    assert.deepEqual(permissions, [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
    ]);
  });

  await runCheck('Android allows http://', () => {
    assert.equal(application['android:usesCleartextTraffic'], 'true');
  });

  await runCheck('Android backups are off', () => {
    assert.equal(application['android:allowBackup'], 'false');
  });

  await runCheck('Android excludes the database directory from device transfer', async () => {
    const resourceName = application['android:dataExtractionRules']?.replace('@', '');
    const rules = await readResource(`${resourceName}.xml`);
    // expo-sqlite stores the database under getFilesDir(), which is the "file" domain.
    assert.match(
      rules,
      /<device-transfer>.*<exclude domain="file" path="\."\/>.*<\/device-transfer>/s,
    );
  });

  await runCheck('Android opens shortlinkchecker:// links', () => {
    const data = getIntentData('android.intent.action.VIEW');
    assert.deepEqual(data, [{ 'android:scheme': 'shortlinkchecker' }]);
  });

  await runCheck('Android receives shared text', () => {
    const data = getIntentData('android.intent.action.SEND');
    assert.deepEqual(data, [{ 'android:mimeType': 'text/plain' }]);
  });

  await runCheck('Android has an adaptive icon with a monochrome layer', async () => {
    assert.match(await readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  await runCheck('Android autolinks the local modules', () => {
    const classNames = expoLibraries.flatMap(({ modules }) =>
      modules.map(({ classifier }) => classifier),
    );
    assert.ok(classNames.includes('expo.modules.linkfetcher.LinkFetcherModule'));
    assert.ok(classNames.includes('expo.modules.systemsheets.SystemSheetsModule'));
  });
}
