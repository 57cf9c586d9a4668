import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addActivity, assignItem } from '../server/testing/assignments';
import { arrangeBooking } from '../server/testing/bookings';
import { addClient, addStaff, createPractice } from '../server/testing/people';
import { writeMessage, writeReflection } from '../server/testing/writings';
import { openTab, signInByCode, signInTab } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

/** Every key and value that the browser holds for the app, apart from the app's own files. */
function storedInBrowser(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const stored: Record<string, string> = { ...localStorage, ...sessionStorage };
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        keys.forEach((key, place) => (stored[String(key)] = String(values[place])));
      }
      database.close();
    }
    return Object.fromEntries(Object.entries(stored).filter(([, value]) => value !== ''));
  });
}

const cacheSize = async (page: Page) =>
  Object.entries(await storedInBrowser(page)).find(([key]) => key.includes('/cache/'))?.[1].length ?? 0;

test('the app starts with no connection, shows what it had, and leaves nothing after signing out', async ({
  server,
  newDevice,
}) => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  await arrangeBooking(server, client);
  await assignItem(practitioner, client, await addActivity(practitioner));
  await writeMessage(client, 'See you on Friday', practitioner);
  const page = await newDevice({ serviceWorkers: 'allow' });
  const visitTabs = async () => {
    for (const [tab, text] of [
      ['Sessions', 'Hypnotherapy session'],
      ['Assignments', 'Three good moments'],
      ['Messages', 'See you on Friday'],
    ] as const) {
      await openTab(page, tab);
      await expect(shown(page, text)).toBeVisible();
    }
  };

  await signInTab(page, client.token);
  await visitTabs();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  // A second tab has nothing in memory, and the first stays open until it has saved all that it fetched.
  const cold = await page.context().newPage();
  await expect(async () => {
    await cold.goto('/app/messages');
    await expect(shown(cold, 'See you on Friday')).toBeVisible({ timeout: 5000 });
  }).toPass();
  await cold.close();

  await page.goto('/app/');
  await expect(shown(page, 'Offline')).toBeVisible();
  await visitTabs();
  expect(JSON.stringify(await storedInBrowser(page))).not.toMatch(/Friday|Okafor/);
  await writeMessage(client, 'Sent while you were away', practitioner);
  await page.context().setOffline(false);
  await expect(shown(page, 'Sent while you were away')).toBeVisible();
  await expect(page.getByText('Offline')).toHaveCount(0);

  await openTab(page, 'Profile');
  await press(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  await expect.poll(() => storedInBrowser(page)).toEqual({});
  await expect.poll(async () => (await client.request('GET', '/me')).status).toBe(401);
});

test('two tabs hold two people, and a 401 signs out one, keeping only unsent work', async ({
  server,
  page,
}) => {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  await writeMessage(client, 'Hello', practitioner);
  const other = await page.context().newPage();
  await signInTab(page, client.token, `/conversation/${client.profileId}`);
  await expect(shown(page, 'Hello')).toBeVisible();
  await expect.poll(() => cacheSize(page)).toBeGreaterThan(0);
  await signInTab(other, practitioner.token, '/profile');
  await expect(other.getByText(practitioner.email)).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Hello')).toBeVisible();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await client.post('/auth/signout', { everywhere: true });
  await page.getByRole('textbox').fill('Written on the train');
  await press(page, 'Send');
  await page.context().setOffline(false);
  await expect(page.getByText('You have been signed out.')).toBeVisible();
  const folders = Object.keys(await storedInBrowser(page)).filter((key) => key.startsWith(client.userId));
  expect(folders.filter((key) => /\/(cache|account)/.test(key))).toEqual([]);

  await signInByCode(page, server.mailbox, client.email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await openTab(other, 'Messages');
  await expect(shown(other, 'Written on the train')).toBeVisible();
});

test('from a link, a client signs in, asks for deletion, undoes it, and takes their data', async ({
  server,
  page,
}) => {
  const admin = await createPractice(server);
  const client = await addClient(server, admin, { child: { name: 'Kit', dateOfBirth: '2020-03-01' } });
  await writeReflection(server, client, 'Спокойнее 🌙');

  await page.goto('/app/settings/deletion');
  await signInByCode(page, server.mailbox, client.email);
  await expect(page.getByText('Your child’s records are part of this request.')).toBeVisible();
  await press(page, 'Email me a code to confirm');
  await page.getByLabel('Six-digit code').fill(await server.mailbox.nextCode(client.email));
  await expectAccessible(page);
  await press(page, 'Request deletion');
  await expect(page.getByText(/Your account closes on/)).toBeVisible();
  expect((await admin.get('/deletion-requests')).requests).toHaveLength(1);
  await press(page, 'Back');
  await press(page, 'Keep my account');
  await expect(page.getByText('Your account stays open.')).toBeVisible();
  expect((await admin.get('/deletion-requests')).requests).toEqual([]);

  const { userId: practitionerId } = await addStaff(server, admin, 'practitioner');
  await admin.post(`/clients/${client.profileId}/move`, { practitionerId });
  await press(page, 'Share earlier records');
  await expect
    .poll(() => server.db.selectFrom('clientProfiles').select('historyShared').execute())
    .toEqual([{ historyShared: true }]);

  await openTab(page, 'Profile');
  await press(page, 'Settings');
  await press(page, 'Notifications');
  await page.getByRole('switch', { name: 'Reminder the day before' }).click();
  await expect.poll(() => client.get('/me/settings')).toEqual({ wantsReminderMail: false });
  await expectAccessible(page);
  await press(page, 'Back');
  await press(page, 'Your data');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download my data')]);
  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.practices[0].profiles[0]).toMatchObject({
    name: 'Kit',
    reflections: [{ body: 'Спокойнее 🌙' }],
  });

  await press(page, 'Back');
  await press(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Email')).toBeVisible();
  expect((await client.request('GET', '/me')).status).toBe(401);
});
