import { spawnSync } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_ENV } from '@/test/release/expo-cli';

/** Loads metro.config.js in a child process, which prints `cacheVersion`. */
function loadMetroConfig(apiUrl: string | undefined, env = {}) {
  return spawnSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    env: { EXPO_PUBLIC_API_URL: apiUrl, ...env },
    encoding: 'utf8',
  });
}

test('the bundling step of a native release build exits with one line for an HTTP address', () => {
  const options = ['--platform', 'android', '--dev', 'false', '--entry-file', 'index.ts'];
  const { status, stderr } = spawnSync(
    EXPO_CLI_PATH,
    ['export:embed', ...options, '--bundle-output', 'test-results/index.bundle'],
    { env: { ...OFFLINE_ENV, EXPO_PUBLIC_API_URL: 'http://api.example.org' }, encoding: 'utf8' },
  );

  expect(status).toBe(1);
  expect(stderr).toBe(
    'A release build requires an https:// base URL in EXPO_PUBLIC_API_URL; got "http://api.example.org".\n',
  );
});

test.each([
  undefined,
  '',
  'api.example.org',
  'https://',
  'https://api.example.org:port',
  'https://api.example.org ',
  'https://api.example.org?key=1',
])('a release build refuses the address %p', (apiUrl) => {
  const { status, stderr } = loadMetroConfig(apiUrl);

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL');
});

test('a release build accepts an HTTPS address with a port and a path', () => {
  expect(loadMetroConfig('https://example.org:8443/api/').status).toBe(0);
});

test('a debug bundle of the development variant accepts an HTTP address', () => {
  const env = { APP_VARIANT: 'development', NODE_ENV: 'development' };

  expect(loadMetroConfig('http://localhost:8000', env).status).toBe(0);
});

test('a production bundle of the development variant refuses an HTTP address', () => {
  const env = { APP_VARIANT: 'development', NODE_ENV: 'production' };

  expect(loadMetroConfig('http://localhost:8000', env).status).toBe(1);
});

test('another address invalidates the transform cache', () => {
  const oldCacheVersion = loadMetroConfig('https://old.example.org').stdout;
  const newCacheVersion = loadMetroConfig('https://new.example.org').stdout;

  expect(newCacheVersion).not.toBe(oldCacheVersion);
});
