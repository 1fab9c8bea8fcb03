import { type Browser, expect, type Page, test } from '@playwright/test';

import { API_URL } from '../playwright.config';

const API_PATTERN = `${API_URL}/**`;

/** Signs in with the test login of server/dev/inbox.py, and waits until the socket is connected. */
async function openInbox(browser: Browser) {
  const inbox = await browser.newPage();
  await inbox.goto(`${API_URL}/inbox/`);
  await inbox.getByLabel('Email').fill('maintainer@example.org');
  await inbox.getByLabel('Password').fill('hitzontzi-dev-password');
  await inbox.getByRole('button', { name: 'Sign in' }).click();
  await expect(inbox.getByRole('status')).toHaveText('Live');
  return inbox;
}

async function sendMessage(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

let inbox: Page;

test.beforeEach(async ({ page, browser }) => {
  await page.clock.install();
  await page.goto('/more/suggestions');
  inbox = await openInbox(browser);
});

test.afterEach(() => inbox.close());

test('a suggestion sent while requests are aborted arrives once in an open inbox', async ({
  page,
}) => {
  const body = 'The entry for <b>txoko</b> has no example.';
  await page.route(API_PATTERN, (route) => route.abort());
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('switch', { name: 'Attach a screenshot' }).click();
  const file = { name: 'screenshot.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await (await fileChooser).setFiles(file);
  await sendMessage(page, body);
  await expect(page.getByText('Queued · next try in 1 min')).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Queued/)).toBeVisible();
  await page.unroute(API_PATTERN);
  await page.clock.fastForward('05:00');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const rows = inbox.getByRole('article').filter({ hasText: body });
  await expect(rows).toHaveCount(1);
  await expect(rows.getByAltText('Attached screenshot')).toHaveJSProperty('naturalWidth', 390);
});

test('a retry after a lost response does not duplicate the suggestion', async ({ page }) => {
  const body = 'Add verb tables, please.';
  await page.route(API_PATTERN, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sendMessage(page, body);
  await expect(page.getByText('Queued · next try in 1 min')).toBeVisible();
  await expect(inbox.getByText(body)).toBeVisible();

  await page.clock.fastForward('01:00');

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await inbox.reload();
  await expect(inbox.getByText(body)).toHaveCount(1);
});

test('the inbox deletes a suggestion only after confirmation', async ({ page }) => {
  const body = 'This suggestion is to be deleted.';
  await sendMessage(page, body);
  const row = inbox.getByRole('article').filter({ hasText: body });

  inbox.once('dialog', (dialog) => dialog.dismiss());
  await row.getByRole('button', { name: 'Delete' }).click();
  await inbox.reload();
  await expect(row).toBeVisible();

  inbox.once('dialog', (dialog) => dialog.accept());
  await row.getByRole('button', { name: 'Delete' }).click();
  await expect(row).toBeHidden();
});
