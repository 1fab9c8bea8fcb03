import { readFileSync } from 'node:fs';

const STORES = [
  {
    platform: 'android',
    locales: ['en-US', 'es-ES', 'eu-ES', 'fr-FR'],
    maxLengthByField: { title: 30, short_description: 80, full_description: 4000 },
  },
  {
    platform: 'ios',
    // App Store Connect has no Basque locale.
    locales: ['en-US', 'es-ES', 'fr-FR'],
    maxLengthByField: { name: 30, subtitle: 30, keywords: 100, description: 4000 },
  },
];

describe.each(STORES)('the $platform listing', ({ platform, locales, maxLengthByField }) => {
  describe.each(locales)('in %s', (locale) => {
    test.each(Object.entries(maxLengthByField))(
      'has a %s of at most %d characters',
      (field, maxLength) => {
        const text = readFileSync(`fastlane/metadata/${platform}/${locale}/${field}.txt`, 'utf8');

        expect(text.length).toBeLessThanOrEqual(maxLength);
      },
    );
  });
});
