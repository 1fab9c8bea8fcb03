import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const EXPO_CLI_PATH = path.resolve('node_modules/.bin/expo');
export const OFFLINE_ENV = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Generates a native project for the enclosing tests, and returns a reader of its files. */
export function setUpNativeProject(platform: 'android' | 'ios', appVariant = '') {
  let projectDirectory: string;

  beforeAll(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'hitzontzi-prebuild-'));
    for (const fileName of ['app.config.ts', 'package.json']) {
      copyFileSync(fileName, path.join(projectDirectory, fileName));
    }
    for (const directoryName of ['assets', 'locales', 'node_modules', 'plugins', 'src']) {
      symlinkSync(path.resolve(directoryName), path.join(projectDirectory, directoryName));
    }
    execFileSync(EXPO_CLI_PATH, ['prebuild', '--no-install', '--platform', platform], {
      cwd: projectDirectory,
      env: { ...OFFLINE_ENV, APP_VARIANT: appVariant },
      stdio: 'pipe',
    });
  });

  afterAll(() => rmSync(projectDirectory, { recursive: true }));

  return (filePath: string) =>
    readFileSync(path.join(projectDirectory, platform, filePath), 'utf8');
}
