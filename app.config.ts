import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kitcall',
  slug: 'kitcall',
  version: '1.0.0',
  scheme: 'kitcall',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kitcall' },
  android: { package: 'app.kitcall', allowBackup: false },
};

export default config;
