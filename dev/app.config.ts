import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

// This project is only served, never prebuilt: the native project comes from ../app.config.ts.
const config: ExpoConfig = {
  name: 'Short Link Checker',
  slug: 'short-link-checker',
  scheme: 'shortlinkchecker',
  version,
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
