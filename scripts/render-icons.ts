/** `npm run generate:icons`: renders the icons, splash images and store graphics from the logo. */

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import playwrightConfig from '@/playwright.config';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/lib/theme/colors';

interface ImageDefinition {
  path: string;
  width: number;
  height?: number;
  /** The logo's diameter, as a fraction of the image's height. */
  logoScale: number;
  style: string;
  titleHtml?: string;
}

const PLAY_STORE_DIRECTORY = 'fastlane/metadata/android/en-US/images';
const FOREGROUND_STYLE = `color: ${LIGHT_COLORS.onPrimary}; --speech-bubble-color: ${DARK_COLORS.primary}`;
const ICON_STYLE = `${FOREGROUND_STYLE}; background: ${LIGHT_COLORS.primary}`;

const IMAGES: ImageDefinition[] = [
  { path: 'assets/icon.png', width: 1024, logoScale: 0.9, style: ICON_STYLE },
  // A launcher's mask keeps at least a circle of 66 dp out of 108 dp.
  { path: 'assets/adaptive-icon.png', width: 1024, logoScale: 62 / 108, style: FOREGROUND_STYLE },
  { path: 'assets/splash.png', width: 720, logoScale: 1, style: `color: ${LIGHT_COLORS.primary}` },
  {
    path: 'assets/splash-dark.png',
    width: 720,
    logoScale: 1,
    style: `color: ${DARK_COLORS.primary}`,
  },
  { path: `${PLAY_STORE_DIRECTORY}/icon.png`, width: 512, logoScale: 0.9, style: ICON_STYLE },
  {
    path: `${PLAY_STORE_DIRECTORY}/featureGraphic.png`,
    width: 1024,
    height: 500,
    logoScale: 0.7,
    style: ICON_STYLE,
    titleHtml: '<p>Hitzontzi<small>Euskara · Español · Français · English</small></p>',
  },
];

const LOGO_SVG = readFileSync('assets/logo.svg', 'utf8');
const FONT_BASE64 = readFileSync(
  require.resolve('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
  'base64',
);

function buildHtml({ logoScale, style, titleHtml = '' }: ImageDefinition): string {
  return `<!doctype html>
    <style>
      @font-face { font-family: Literata; src: url(data:font/ttf;base64,${FONT_BASE64}) }
      body { display: flex; align-items: center; justify-content: center; height: 100vh; margin: 0 }
      svg { height: ${logoScale * 100}vh }
      p { margin: 0 48px 0 0; font: 104px/1.3 Literata }
      small { display: block; font-size: 27px }
    </style>
    <body style="${style}">${LOGO_SVG}${titleHtml}</body>`;
}

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setViewportSize({ width: image.width, height: image.height ?? image.width });
    await page.setContent(buildHtml(image));
    await page.screenshot({ path: image.path, omitBackground: true });
  }
  await browser.close();
}

void renderImages();
