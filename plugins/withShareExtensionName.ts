import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { type ConfigPlugin, withFinalizedMod } from 'expo/config-plugins';

/** Gives the iOS share extension the app's name. expo-sharing names it "expo-sharing-extension". */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const infoPlistPath = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const infoPlist = plist.parse(await readFile(infoPlistPath, 'utf8'));
      await writeFile(
        infoPlistPath,
        plist.build({ ...infoPlist, CFBundleDisplayName: config.name }),
      );
      return modConfig;
    },
  ]);

export default withShareExtensionName;
