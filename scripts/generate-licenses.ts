/**
 * `npm run generate:licenses`: collects the licence screen's data from node_modules, offline.
 * It covers the packages in the JavaScript bundles and the autolinked Expo modules.
 */

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { packages as lockedPackages } from '@/package-lock.json';
import bundledPackageNames from '@/scripts/bundled-packages.json';

const OUTPUT_PATH = 'src/lib/components/about/licenses.generated.json';

interface InstalledPackage {
  directory: string;
  name: string;
  license: string;
  author?: string | { name: string };
  repository?: { url?: string };
}

function readShippedPackages(): InstalledPackage[] {
  return (
    Object.keys(lockedPackages)
      .map((directory) => path.join(directory, 'package.json'))
      // The lock file also lists optional packages for other operating systems.
      .filter((manifestPath) => existsSync(manifestPath))
      .map((manifestPath) => ({
        ...(JSON.parse(readFileSync(manifestPath, 'utf8')) as InstalledPackage),
        directory: path.dirname(manifestPath),
      }))
      .filter(
        ({ name, directory }) =>
          bundledPackageNames.includes(name) ||
          existsSync(path.join(directory, 'expo-module.config.json')),
      )
  );
}

/** Returns the paragraphs of a package's licence files, without their hard line breaks. */
function readParagraphs({ directory }: InstalledPackage): string[] {
  return readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)/i.test(fileName))
    .flatMap((fileName) =>
      readFileSync(path.join(directory, fileName), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

/** Some packages of a monorepo omit the licence file that its other packages include. */
function findParagraphs(target: InstalledPackage, packages: InstalledPackage[]): string[] {
  const repositoryUrl = target.repository?.url;
  const siblings = packages.filter(
    ({ repository, license }) =>
      repositoryUrl && repository?.url === repositoryUrl && license === target.license,
  );
  return [target, ...siblings].map(readParagraphs).find(({ length }) => length > 0) ?? [];
}

/** npm's string form of `author` is "Name <email> (url)". */
function getAuthorName({ author = '' }: InstalledPackage): string {
  return typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author.name;
}

const packages = sortBy(uniqBy(readShippedPackages(), 'name'), 'name');
// Most licences differ only in their copyright line, so each distinct paragraph is stored once.
const paragraphs = uniq(packages.flatMap(readParagraphs));
const libraries = packages.map((library) => ({
  name: library.name,
  license: library.license,
  author: getAuthorName(library),
  paragraphIndexes: findParagraphs(library, packages).map((text) => paragraphs.indexOf(text)),
}));
writeFileSync(OUTPUT_PATH, JSON.stringify({ libraries, paragraphs }));
