/** `npm run screenshots`: captures the store screenshots from the web build. */

import { expect, test } from '@playwright/test';

// In store order. `readyText` is content from the server, which is the same in every language.
const SCREENS = {
  dictionary: { url: '/dictionary?q=etxeetatik&dir={direction}', readyText: 'etxe' },
  translator: { url: '/translator?q=Gaur etxera noa.&dir=eu-es', readyText: 'Hoy voy a casa.' },
  synonyms: { url: '/synonyms?q=azkar', readyText: 'bizkor', colorScheme: 'dark' },
  encyclopedia: { url: '/encyclopedia?q=Donostia', readyText: /Gipuzkoa/, imageCount: 1 },
};

const PLAY_STORE_DIRECTION_BY_LOCALE = {
  'en-US': 'eu-en',
  'es-ES': 'eu-es',
  'eu-ES': 'eu-es',
  'fr-FR': 'eu-fr',
};

// The App Store shows the screenshots of the primary locale in the other locales.
const APP_STORE_LISTING = { locale: 'en-US', direction: 'eu-en' };

const SCREENSHOT_SETS = [
  ...Object.entries(PLAY_STORE_DIRECTION_BY_LOCALE).map(([locale, direction]) => ({
    locale,
    direction,
    pathPrefix: `android/${locale}/images/phoneScreenshots/`,
    viewport: { width: 405, height: 720 },
    deviceScaleFactor: 8 / 3,
  })),
  {
    ...APP_STORE_LISTING,
    pathPrefix: 'ios/en-US/iphone-',
    viewport: { width: 430, height: 932 },
    deviceScaleFactor: 3,
  },
  {
    ...APP_STORE_LISTING,
    pathPrefix: 'ios/en-US/ipad-',
    viewport: { width: 1376, height: 1032 },
    deviceScaleFactor: 2,
  },
];

/** Runs in the page. An image fades in after it has loaded. */
function countVisibleImages() {
  return [...document.images].filter(
    (image) => image.complete && image.naturalWidth > 0 && getComputedStyle(image).opacity === '1',
  ).length;
}

for (const { pathPrefix, direction, ...contextOptions } of SCREENSHOT_SETS) {
  test.describe(pathPrefix, () => {
    test.use(contextOptions);

    Object.entries(SCREENS).forEach(
      ([name, { url, readyText, colorScheme, imageCount = 0 }], index) => {
        test(name, async ({ page }) => {
          await page.emulateMedia({ colorScheme });
          await page.goto(url.replace('{direction}', direction));
          await expect(page.getByText(readyText, { exact: true }).first()).toBeVisible();
          await expect.poll(() => page.evaluate(countVisibleImages)).toBe(imageCount);

          await page.screenshot({
            path: `fastlane/metadata/${pathPrefix}${index + 1}-${name}.jpg`,
            quality: 75,
            animations: 'disabled',
          });
        });
      },
    );
  });
}
