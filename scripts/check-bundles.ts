/**
 * `npm run check:bundles`: exports the production bundles and checks what they contain.
 * With `--update`, it first rewrites the package list from which the licence screen is generated.
 */

import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sum from 'lodash/sum';
import uniq from 'lodash/uniq';

import { findBundleErrors, listPackageNames } from '@/scripts/bundle-sources';

const PACKAGE_LIST_PATH = 'scripts/bundled-packages.json';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

interface Bundle {
  platform: string;
  sources: string[];
  codeBytes: number;
  assetBytes: number;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8')) as T;
}

function exportBundles(outputDirectory: string): void {
  const expoArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    expoArguments.push('--no-bytecode');
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: {
      ...process.env,
      APP_VARIANT: '',
      EXPO_PUBLIC_API_URL: 'https://api.example.org',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readBundles(outputDirectory: string): Bundle[] {
  const getSize = (filePath: string): number => statSync(path.join(outputDirectory, filePath)).size;
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    sources: readJson<{ sources: string[] }>(path.join(outputDirectory, `${bundle}.map`)).sources,
    codeBytes: getSize(bundle),
    assetBytes: sum(uniq(assets.map((asset) => asset.path)).map(getSize)),
  }));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const { values: options } = parseArgs({ options: { update: { type: 'boolean' } } });
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hitzontzi-bundles-'));
process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

exportBundles(outputDirectory);
const bundles = readBundles(outputDirectory);

if (options.update) {
  const packageNames = listPackageNames(bundles.flatMap((bundle) => bundle.sources));
  writeFileSync(PACKAGE_LIST_PATH, `${JSON.stringify(packageNames, null, 2)}\n`);
}

for (const { platform, sources, codeBytes, assetBytes } of bundles) {
  console.log(
    `${platform}: ${sources.length} sources, ${formatMegabytes(codeBytes)} of code, ${formatMegabytes(assetBytes)} of assets`,
  );
  for (const message of findBundleErrors(sources, readJson<string[]>(PACKAGE_LIST_PATH))) {
    console.error(`${platform}: ${message}`);
    process.exitCode = 1;
  }
}
