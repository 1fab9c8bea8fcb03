import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Hitzontzi Dev',
  slug: 'hitzontzi-dev',
  scheme: 'hitzontzi',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { output: 'single' },
};

export default config;
