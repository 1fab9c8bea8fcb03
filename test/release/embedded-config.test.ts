import { execFileSync } from 'node:child_process';

import { version } from '@/package.json';
import { EXPO_CLI_PATH, OFFLINE_ENV } from '@/test/release/expo-cli';

// What the app reads from Constants.expoConfig.
const embeddedConfig = JSON.parse(
  execFileSync(EXPO_CLI_PATH, ['config', '--type', 'public', '--json'], {
    env: OFFLINE_ENV,
    encoding: 'utf8',
  }),
);

test('has the version of package.json', () => {
  expect(embeddedConfig.version).toBe(version);
});

test('disables the sitemap route', () => {
  expect(embeddedConfig.extra.router.sitemap).toBe(false);
});
