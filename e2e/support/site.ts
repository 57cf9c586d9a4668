import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../server/testing/test-server';

// The website's steps, as an owner takes them. They work at any window width.

export type Upload = string | { name: string; mimeType: string; buffer: Buffer };

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const row = (page: Page, name: string | RegExp) => page.getByRole('group', { name, exact: true });

export async function openSitePage(page: Page, name: string) {
  await expect(page.locator('#content')).toBeVisible();
  if (await button(page, 'Menu').isVisible()) await button(page, 'Menu').click();
  await page
    .getByRole('navigation', { name: 'Pages', exact: true })
    .getByRole('link', { name, exact: true })
    .click();
}

/** Presses a dialog's button, and waits for the dialog to go. */
export async function finishDialog(page: Page, action: string) {
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function chooseFromRowMenu(page: Page, name: string, action: string) {
  await page.getByRole('button', { name: `Options for ${name}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

export const expectSaved = (page: Page) =>
  expect(page.getByRole('main').getByRole('status')).toHaveText('Saved');

export async function signInToSite(page: Page, server: TestServer, email: string, path = '/manage/') {
  await page.goto(path);
  await page.getByLabel('Email').fill(email);
  await button(page, 'Email me a code').click();
  await page.getByLabel('Code').fill(await server.mailbox.nextCode(email));
  await button(page, 'Sign in').click();
}

/** Skips the code, for a test that made its practice through the API. */
export async function openSiteAs(page: Page, token: string, path = '') {
  await page.goto('/health');
  await page.evaluate(
    (state) => localStorage.setItem('manage.signin', JSON.stringify({ state, version: 0 })),
    { token },
  );
  await page.goto(`/manage/${path}`);
}

/** The time zone and currency are the browser's own. */
export async function createPracticeOnSite(
  page: Page,
  { name = 'Sample Practice', ownerName = 'Dana Whitlock' } = {},
) {
  await page.getByLabel('Practice name').fill(name);
  await page.getByLabel('Your name').fill(ownerName);
  await button(page, 'Create practice').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function addServiceOnSite(
  page: Page,
  { name = 'First session', minutes = 60, price = '0', deposit = '' } = {},
) {
  await openSitePage(page, 'Services');
  await button(page, 'Add a service').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Length in minutes').fill(String(minutes));
  await page.getByLabel(/^Price/).fill(price);
  await page.getByLabel(/^Deposit/).fill(deposit);
  await finishDialog(page, 'Save');
  await expect(row(page, name)).toBeVisible();
}

/** The same hours on all seven days. The default is round the clock. */
export async function setHoursOnSite(page: Page, { from = '00:00', to = '00:00' } = {}) {
  await openSitePage(page, 'Working hours');
  await page.getByRole('switch', { name: 'Monday' }).check();
  await page.getByLabel('Monday from').fill(from);
  await page.getByLabel('Monday to').fill(to);
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
    await page.getByRole('switch', { name }).check();
  }
  await expectSaved(page);
}

export async function uploadRecordingOnSite(page: Page, title: string, file: Upload) {
  await openSitePage(page, 'Library');
  await button(page, 'Upload a recording').click();
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByLabel('Title').fill(title);
  await finishDialog(page, 'Upload');
  await expect(row(page, title)).toBeVisible();
}

/** Gives the link from the mail that the client receives. */
export async function inviteClientOnSite(page: Page, server: TestServer, email: string) {
  await openSitePage(page, 'Clients');
  await button(page, 'Invite a client').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await finishDialog(page, 'Send invitation');
  return (await server.mailbox.next(email, /invitation/i)).text.match(/http\S+/)![0];
}
