/** Analysis of the `sources` of a bundle's source map, which are relative to the project root. */

import uniq from 'lodash/uniq';

/** Returns the innermost package in `filePath`, or undefined for a path outside node_modules. */
function getPackageName(filePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(filePath)?.[1];
}

export function listPackageNames(sources: string[]): string[] {
  return uniq(sources.flatMap((source) => getPackageName(source) ?? [])).sort();
}

/** Returns one message for each reason why a bundle with `sources` must not be released. */
export function findBundleErrors(sources: string[], listedPackageNames: string[]): string[] {
  if (!sources.some((source) => source.startsWith('/src/'))) {
    return ['The source map has no source in /src/.'];
  }
  return [
    ...sources
      .filter((source) => /^\/(dev|test)\/|^\/src\/.*\.test\./.test(source))
      .map((source) => `The bundle contains the development or test source ${source}.`),
    ...listPackageNames(sources)
      .filter((name) => !listedPackageNames.includes(name))
      .map(
        (name) => `The licence screen omits ${name}. Run \`npm run check:bundles -- --update\`.`,
      ),
  ];
}
