import { LANGUAGES } from '@/src/lib/languages';
import { setUpNativeProject } from '@/test/release/expo-cli';

const INFO_PLIST_PATH = 'Hitzontzi/Info.plist';
const PROMPT_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const readProjectFile = setUpNativeProject('ios');

/** Returns the strings in the value of `key` in Info.plist. */
function readInfoStrings(key: string) {
  const [value] = readProjectFile(INFO_PLIST_PATH).split(`<key>${key}</key>`)[1].split('<key>');
  return value.match(/(?<=<string>)[^<]+/g);
}

function readLocalizedPrompt(language: string, key: string) {
  const strings = readProjectFile(`Hitzontzi/Supporting/${language}.lproj/InfoPlist.strings`);
  return strings.match(new RegExp(`^${key} = "([^"]+)";$`, 'm'))[1];
}

test('declares no other permission prompt', () => {
  const keys = readProjectFile(INFO_PLIST_PATH).match(/NS\w+UsageDescription/g);

  // A build phase of expo-dev-client removes its local network prompt from release builds.
  expect(keys.sort()).toEqual(['NSLocalNetworkUsageDescription', ...PROMPT_KEYS]);
});

test.each(PROMPT_KEYS)('%s defaults to the English text', (key) => {
  expect(readInfoStrings(key)).toEqual([readLocalizedPrompt('en', key)]);
});

test.each(PROMPT_KEYS)('%s has a different text in each language', (key) => {
  const prompts = new Set(LANGUAGES.map((language) => readLocalizedPrompt(language, key)));

  expect(prompts.size).toBe(4);
});

test('declares the interface languages', () => {
  expect(readInfoStrings('CFBundleLocalizations')).toEqual(['eu', 'es', 'fr', 'en']);
});

test('registers the hitzontzi scheme and no development scheme', () => {
  expect(readInfoStrings('CFBundleURLSchemes')).toContain('hitzontzi');
  expect(readProjectFile(INFO_PLIST_PATH)).not.toContain('exp+');
});

test('follows the system appearance', () => {
  expect(readInfoStrings('UIUserInterfaceStyle')).toEqual(['Automatic']);
});

test('supports all four orientations', () => {
  expect(readInfoStrings('UISupportedInterfaceOrientations')).toHaveLength(4);
});

test('targets iPhone and iPad', () => {
  const project = readProjectFile('Hitzontzi.xcodeproj/project.pbxproj');

  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
});
