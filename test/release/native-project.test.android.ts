import { existsSync, readFileSync } from 'node:fs';

import { packages } from '@/package-lock.json';
import { CACHE_CAPACITY_BYTES } from '@/src/lib/storage/result-cache';
import { setUpNativeProject } from '@/test/release/expo-cli';

const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

function readLibraryManifests() {
  return Object.keys(packages)
    .map((directory) => `./${directory}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Returns the permissions that remain after Gradle merges `manifests`. */
function mergePermissions(manifests: string[]) {
  const elements = [...manifests.join().matchAll(/<uses-permission[^>]*:name="([^"]+)"[^>]*>/g)];
  const permissions = new Set(elements.map(([, name]) => name));
  for (const [element, name] of elements) {
    if (element.includes('tools:node="remove"')) {
      permissions.delete(name);
    }
  }
  return [...permissions].sort();
}

describe('the release variant', () => {
  const readProjectFile = setUpNativeProject('android');

  test('has only the network and microphone permissions', () => {
    const permissions = mergePermissions([
      readProjectFile(MANIFEST_PATH),
      ...readLibraryManifests(),
    ]);

    expect(permissions).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
    ]);
  });

  test('disables Auto Backup', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('does not lock the orientation', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:screenOrientation="unspecified"');
  });

  test('registers the hitzontzi scheme', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('<data android:scheme="hitzontzi"/>');
  });

  test('allows a database of at least twice the cache capacity', () => {
    const [, sizeMb] = readProjectFile('gradle.properties').match(
      /^AsyncStorage_db_size_in_MB=(\d+)$/m,
    );

    expect(Number(sizeMb) * 2 ** 20).toBeGreaterThan(2 * CACHE_CAPACITY_BYTES);
  });

  test('has a themed icon', () => {
    const icon = readProjectFile('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon).toContain('<monochrome');
  });
});

describe('the development variant', () => {
  const readProjectFile = setUpNativeProject('android', 'development');

  test('has its own identifier, name and scheme', () => {
    expect(readProjectFile('app/build.gradle')).toContain("applicationId 'eus.hitzontzi.app.dev'");
    expect(readProjectFile('app/src/main/res/values/strings.xml')).toContain('>Hitzontzi Dev<');
    expect(readProjectFile(MANIFEST_PATH)).toContain('<data android:scheme="hitzontzi-dev"/>');
  });
});
