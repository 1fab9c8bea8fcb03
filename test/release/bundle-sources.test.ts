import { findBundleErrors, listPackageNames } from '@/scripts/bundle-sources';

test('accepts app sources and listed packages, whatever their own directories are named', () => {
  const sources = [
    '\0polyfill:assets-registry',
    '/index.ts',
    '/src/root.tsx',
    '/node_modules/expo/dev/index.js',
  ];

  expect(findBundleErrors(sources, ['expo'])).toEqual([]);
});

test.each(['/dev/fake-provider.ts', '/test/fake-storage.ts', '/src/lib/i18n.test.ts'])(
  'rejects %s',
  (source) => {
    expect(findBundleErrors(['/src/root.tsx', source], [])).toEqual([
      expect.stringContaining(source),
    ]);
  },
);

test('rejects a source map whose paths are not relative to the project root', () => {
  const sources = ['/project/src/root.tsx', '/project/dev/fake-provider.ts'];

  expect(findBundleErrors(sources, [])).toEqual(['The source map has no source in /src/.']);
});

test('rejects a package that the licence screen omits', () => {
  const sources = ['/src/root.tsx', '/node_modules/dayjs/index.js'];

  expect(findBundleErrors(sources, ['expo'])).toEqual([expect.stringContaining('omits dayjs')]);
});

test('lists each innermost package once, with its scope', () => {
  const sources = [
    '/node_modules/zod/index.js',
    '/node_modules/zod/core.js',
    '/node_modules/expo-router/node_modules/@expo/ui/index.js',
  ];

  expect(listPackageNames(sources)).toEqual(['@expo/ui', 'zod']);
});
