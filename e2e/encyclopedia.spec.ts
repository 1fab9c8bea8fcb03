import { expect, test } from '@playwright/test';

import { API_URL } from '@/playwright.config';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getLink(page, name) {
  return page.getByRole('link', { name, exact: true });
}

async function expectArticle(page, title) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

async function selectTitle(page, title, query = title) {
  await page.getByRole('textbox').fill(query);
  await getButton(page, title).click();
  await expectArticle(page, title);
}

test.beforeEach(({ page }) => page.goto('/encyclopedia'));

test('an article reopens offline with its lead image', async ({ page }) => {
  const leadImage = page.locator('img[src^="data:image/jpeg"]');
  await selectTitle(page, 'Donostia', 'donos');
  await expect(leadImage).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto('/encyclopedia?q=donostia');

  await expect(page.getByText('Gipuzkoako hiriburua da.')).toBeVisible();
  await expect(leadImage).toHaveJSProperty('naturalWidth', 960);
});

test('a figure loads through the server', async ({ page }) => {
  await selectTitle(page, 'Donostia');

  await getButton(page, 'Geografia').click();
  await page.getByText('Belaontziak').scrollIntoViewIfNeeded();

  await expect(page.locator(`img[src^="${API_URL}/images"]`)).toHaveJSProperty('naturalWidth', 960);
});

test('the table of contents scrolls to a section below an expanded one', async ({ page }) => {
  await selectTitle(page, 'Donostia');
  await getButton(page, 'Geografia').click();

  await getButton(page, 'Contents').click();
  await page.getByRole('menuitem', { name: 'Kultura' }).click();

  await expect(page.getByText('danborrada')).toBeInViewport();
});

test('Back restores the scroll position of the previous article', async ({ page }) => {
  await selectTitle(page, 'Donostia');
  await getButton(page, 'Geografia').click();
  await getButton(page, 'Historia').click();
  const link = getLink(page, 'Iruñeko');
  await link.scrollIntoViewIfNeeded();
  const expectedBox = await link.boundingBox();
  await link.click();
  await expectArticle(page, 'Iruñea');

  await getButton(page, 'Back').click();

  expect(await link.boundingBox()).toEqual(expectedBox);
});

test('a redirect opens its target', async ({ page }) => {
  await page.getByRole('textbox').fill('pamplona');
  await page.getByRole('textbox').press('Enter');

  await expectArticle(page, 'Iruñea');
});

test('a disambiguation page shows its links without collapsed sections', async ({ page }) => {
  await selectTitle(page, 'Donostia (argipena)');

  await getLink(page, 'Donostia').click();

  await expectArticle(page, 'Donostia');
});

for (const title of ['Nor da?', 'AC/DC', 'C++', '100%', 'Iruñea']) {
  test(`${title} opens from a link`, async ({ page }) => {
    await selectTitle(page, 'Euskara');
    await getButton(page, 'Ikus, gainera').click();

    await getLink(page, title).click();

    await expectArticle(page, title);
  });

  test(`${title} opens from search and then from History`, async ({ page }) => {
    await selectTitle(page, title);
    await page.goto('/more/history');

    await page.getByLabel(`${title}, Encyclopedia`).click();

    await expectArticle(page, title);
  });
}
