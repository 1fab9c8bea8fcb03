import { expect, test } from '@playwright/test';

import { API_URL } from '@/playwright.config';

const SCREEN_URLS = [
  '/dictionary',
  '/dictionary?q=etxeetatik',
  '/dictionary?q=perro',
  '/translator?q=Gaur%20etchera%20noa.&dir=eu-es',
  '/synonyms?q=polita',
  '/encyclopedia',
  '/encyclopedia?q=Donostia',
  '/more',
  '/more/history',
  '/more/cache',
  '/more/settings',
  '/more/suggestions',
  '/more/about',
  '/more/credits',
  '/more/licenses',
  '/more/license-text?name=react',
];

const DEVICES = [
  { width: 320, height: 568, locale: 'fr-FR', fontScale: 1 },
  { width: 320, height: 568, locale: 'eu-ES', fontScale: 2 },
  { width: 568, height: 320, locale: 'es-ES', fontScale: 1 },
  { width: 740, height: 360, locale: 'fr-FR', fontScale: 2 },
  { width: 1366, height: 1024, locale: 'en-US', fontScale: 1 },
];

/** Runs in the page. A browser has no font scale, so this enlarges the text as a phone does. */
function scaleText(fontScale) {
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea')];
  const originalSizes = elements
    .filter((element) => !element.closest('[role=tablist], [aria-hidden=true]'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
  for (const { element, fontSize, lineHeight } of originalSizes) {
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
}

/** Runs in the page. Lists text that overflows a container in a direction that does not scroll. */
function findClippedText() {
  const TOLERANCE_X = 1;
  // A font's line box can be taller than the line height.
  const TOLERANCE_Y = 8;

  function isClipped(textNode) {
    const range = new Range();
    range.selectNodeContents(textNode);
    // A space at the end of a line can extend past it.
    range.setEnd(textNode, textNode.data.trimEnd().length);
    const text = range.getBoundingClientRect();
    let scrollsX = false;
    let scrollsY = false;
    for (let parent = textNode.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, webkitLineClamp } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto' || webkitLineClamp !== 'none';
      const exceedsX = Math.max(box.left - text.left, text.right - box.right) > TOLERANCE_X;
      const exceedsY = Math.max(box.top - text.top, text.bottom - box.bottom) > TOLERANCE_Y;
      if (overflowX === 'hidden' && exceedsX && !scrollsX) return true;
      if (overflowY === 'hidden' && exceedsY && !scrollsY) return true;
    }
    return false;
  }

  return [...document.querySelectorAll('#root *')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], textarea'),
    )
    .flatMap((element) => [...element.childNodes])
    .filter((node) => node instanceof Text && node.data.trim() !== '' && isClipped(node))
    .map((node) => node.data);
}

for (const { width, height, locale, fontScale } of DEVICES) {
  test.describe(`${width}×${height}, ${locale}, font scale ${fontScale}`, () => {
    test.use({ viewport: { width, height }, locale });

    test('no screen clips its text', async ({ page }) => {
      for (const url of SCREEN_URLS) {
        await page.goto(url, { waitUntil: 'networkidle' });
        await expect(page.getByRole('heading').first()).toBeVisible();
        await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
        await page.evaluate(scaleText, fontScale);

        expect.soft(await page.evaluate(findClippedText), url).toEqual([]);
      }
    });
  });
}

for (const url of SCREEN_URLS.filter((screenUrl) => screenUrl.includes('?q='))) {
  test(`${url} keeps its input and gets two panes on rotation`, async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await page.goto(url, { waitUntil: 'networkidle' });

    await page.setViewportSize({ width: 1180, height: 820 });

    const query = new URLSearchParams(url.split('?')[1]).get('q');
    await expect(page.getByTestId('side-pane').getByRole('textbox')).toHaveValue(query);
    const sidePane = await page.getByTestId('side-pane').boundingBox();
    const mainPane = await page.getByTestId('main-pane').boundingBox();
    expect(mainPane.x).toBeCloseTo(sidePane.x + sidePane.width);
  });
}

test.describe('on the smallest phone', () => {
  const LONG_WORD = 'elektrokardiograma';
  test.use({ viewport: { width: 320, height: 568 } });

  /** Runs in the page. */
  function countLines(element) {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  }

  async function openLongWord(page) {
    const senses = [{ pos: 'iz.', translations: ['electrocardiograma'], examples: [] }];
    await page.route(`${API_URL}/dictionary?*`, (route) =>
      route.fulfill({ json: { headword: LONG_WORD, senses } }),
    );
    await page.goto(`/dictionary?q=${LONG_WORD}`);
    await expect(page.getByRole('heading', { name: LONG_WORD })).toBeVisible();
  }

  test('a long headword fits on one line', async ({ page }) => {
    await openLongWord(page);

    expect(await page.getByRole('heading', { name: LONG_WORD }).evaluate(countLines)).toBe(1);
  });

  test('a long recent term fits on one line', async ({ page }) => {
    await page.goto('/dictionary?q=etxe');
    await expect(page.getByRole('heading', { name: 'etxe' })).toBeVisible();
    await openLongWord(page);

    await page.getByLabel('Clear search').click();

    const term = page.getByLabel(`${LONG_WORD}, from history`).getByText(LONG_WORD);
    expect(await term.evaluate(countLines)).toBe(1);
  });

  test('the actions of the offline state are visible without scrolling', async ({ page }) => {
    await page.goto('/dictionary');
    await page.getByRole('textbox').fill('etxe');
    await page.context().setOffline(true);

    await page.getByRole('textbox').press('Enter');

    await expect(page.getByLabel('Open History')).toBeInViewport({ ratio: 1 });
  });
});
