import { expect, test } from '@playwright/test';

import { API_URL } from '@/playwright.config';

async function submitSearch(page, query) {
  await page.getByRole('textbox').fill(query);
  await page.getByRole('textbox').press('Enter');
}

async function lookUpHeadwords(page, headwords) {
  for (const headword of headwords) {
    await submitSearch(page, headword);
    await expect(page.getByRole('heading', { name: headword, exact: true })).toBeVisible();
  }
}

test.beforeEach(({ page }) => page.goto('/dictionary'));

for (const [directionName, query, translation] of [
  ['Basque → Spanish', 'etxe', 'casa'],
  ['Basque → French', 'etxe', 'maison'],
  ['Basque → English', 'etxe', 'house'],
  ['Spanish → Basque', 'perro', 'txakur'],
  ['French → Basque', 'chien', 'txakur'],
  ['English → Basque', 'dog', 'txakur'],
]) {
  test(`${directionName}: the first translation of ${query} is ${translation}`, async ({
    page,
  }) => {
    await page.getByLabel(/^Direction: /).click();
    await page.getByRole('radio', { name: directionName }).click();

    await submitSearch(page, query);

    await expect(page.getByLabel(/^Search for /).first()).toHaveText(translation);
  });
}

test('a pasted inflected form opens its headword', async ({ page }) => {
  await submitSearch(page, '«Etxeetatik»,');

  await expect(page.getByRole('heading', { name: 'etxe', exact: true })).toBeVisible();
});

test('a misspelled word offers the headword', async ({ page }) => {
  await submitSearch(page, 'etche');

  await expect(page.getByLabel('Search for etxe', { exact: true })).toBeVisible();
});

test('a result reopens from the cache after a reload without the server', async ({ page }) => {
  await lookUpHeadwords(page, ['etxe']);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await submitSearch(page, 'etxe');

  await expect(page.getByText('cached')).toBeVisible();
});

test('the last of 13 dropdown rows can be tapped in the space above a keyboard', async ({
  page,
}) => {
  await lookUpHeadwords(page, ['belaun', 'belarri', 'beso', 'behi', 'berde']);
  const providerTerms = ['bera', 'behar', 'beste', 'beti', 'behin', 'begi', 'bero', 'beltz'];
  await page.route(`${API_URL}/suggest?*`, (route) => route.fulfill({ json: providerTerms }));
  await page.setViewportSize({ width: 360, height: 640 });
  // A keyboard leaves the window's size unchanged and reduces the height of the screen's content.
  await page.addStyleTag({ content: '#root { height: 360px; }' });
  await page.getByRole('textbox').fill('be');
  const rows = page.getByTestId('completion-list').getByRole('button');
  await expect(rows).toHaveCount(13);

  await rows.last().tap();

  await expect(page.getByRole('heading', { name: 'beltz' })).toBeVisible();
});

test('swiping a history entry deletes it', async ({ page }) => {
  await lookUpHeadwords(page, ['etxe', 'mendi']);
  await page.goto('/more/history');
  const { x, y, width, height } = await page.getByLabel(/^etxe, /).boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByLabel(', Dictionary · ')).toHaveText([/mendi/]);
  await expect(page).toHaveURL('/more/history');
});
