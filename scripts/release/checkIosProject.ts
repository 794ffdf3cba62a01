import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';

import { queryAutolinking } from './nativeProjects';
import { runCheck } from './runCheck';

export async function checkIosProject(iosDirectory: string): Promise<void> {
  async function readInfoPlist(targetName: string) {
    return plist.parse(await readFile(path.join(iosDirectory, targetName, 'Info.plist'), 'utf8'));
  }
  const appPlist = await readInfoPlist('ShortLinkChecker');
  const extensionPlist = await readInfoPlist('expo-sharing-extension');

  await runCheck('iOS has no usage description', () => {
    const keys = Object.keys({ ...appPlist, ...extensionPlist });
    const usageDescriptionKeys = keys.filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageDescriptionKeys, []);
  });

  await runCheck('iOS allows http://, with no key that overrides that', () => {
    assert.deepEqual({ ...appPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: true });
  });

  await runCheck('iOS opens shortlinkchecker:// links', () => {
    assert.ok(appPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('shortlinkchecker'));
  });

  await runCheck('iOS receives shared text and URLs', () => {
    assert.deepEqual(
      { ...extensionPlist.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
      {
        NSExtensionActivationSupportsText: true,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      },
    );
  });

  await runCheck('iOS shows the app name for the share extension', () => {
    assert.equal(extensionPlist.CFBundleDisplayName, 'Short Link Checker');
  });

  await runCheck('iOS autolinks the local modules, the backup exclusion among them', async () => {
    type Result = { modules: { modules: { class: string }[] }[] };
    const { modules: libraries } = await queryAutolinking<Result>('resolve', 'apple');
    const classNames = libraries.flatMap(({ modules }) => modules.map((module) => module.class));
    for (const className of ['LinkFetcherModule', 'SystemSheetsModule', 'BackupExclusionModule']) {
      assert.ok(classNames.includes(className), `${className} is not linked.`);
    }
  });
}
