import { expect, test } from '@playwright/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ page }) => {
  await page.goto('/translator');
});

test('a misspelled word is corrected, and the sentence is translated and copied', async ({
  page,
}) => {
  const field = page.getByLabel('Text to translate');

  await field.pressSequentially('Gaur etchera noa.');
  await page.getByLabel('Replace etchera with etxera').tap();
  await page.getByRole('button', { name: 'Translate', exact: true }).tap();
  await page.getByRole('button', { name: 'Copy' }).tap();

  await expect(field).toHaveValue('Gaur etxera noa.');
  await expect(page.getByText('Hoy voy a casa.')).toBeVisible();
  await expect(page.getByText('Translation copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Hoy voy a casa.');
});

test('an inflected word of the glossary opens its dictionary entry', async ({ page }) => {
  await page.getByLabel('Text to translate').fill('Gaur etxera noa.');
  await page.getByRole('button', { name: 'Translate', exact: true }).tap();

  await page.getByLabel('etxera (etxe): casa').tap();

  await expect(page.getByRole('heading', { name: 'etxe', exact: true })).toBeVisible();
});

test('a replacement and Translate stay visible above the keyboard of a small phone', async ({
  page,
}) => {
  const keyboardHeight = 260;
  await page.setViewportSize({ width: 360, height: 640 - keyboardHeight });

  await page.getByLabel('Text to translate').fill('Gaur etchera noa.');

  await expect(page.getByLabel('Replace etchera with etxera')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Translate', { exact: true })).toBeInViewport({ ratio: 1 });
});
