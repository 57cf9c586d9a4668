import type { Page } from '@playwright/test';
import { arrangeMessages } from '../server/testing/messages';
import { addClient, createPractice } from '../server/testing/people';
import { openTab, signInTab } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

const bubble = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

async function send(page: Page, body: string) {
  // Forcing skips the wait for the button to stand still, which would be most of the time that 200 take.
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click({ force: true });
}

test('a client and a practitioner write to each other, with badges, receipts and history', async ({
  server,
  page,
  newDevice,
}) => {
  const practitioner = await createPractice(server);
  await practitioner.patch('/practice', { crisisLine: 'We reply within a day. In a crisis, call 116 123.' });
  const client = await addClient(server, practitioner, { name: 'Zoë <i>李</i>' });
  await arrangeMessages(server, client, 90);
  const words = '<script>alert(1)</script> **Ça va** مرحبا 👩‍👧';
  const desk = await newDevice();
  await signInTab(desk, practitioner.token, '/profile');
  await signInTab(page, client.token, '/messages');

  await page.getByRole('button', { name: 'Dana Whitlock' }).click();
  await expect(page.getByText('In a crisis, call 116 123.')).toBeVisible();
  await expect(bubble(page, 'You: Message 90')).toBeInViewport();
  await send(page, words);
  await expect(page.getByText('· Sent')).toBeInViewport();

  await openTab(desk, 'Messages, 1 unread');
  await expectAccessible(desk);
  await desk.getByRole('button', { name: 'Zoë <i>李</i>, 1 unread' }).click();
  await expect(bubble(desk, `Zoë <i>李</i>: ${words}`)).toHaveText(words);
  await expect(page.getByText('· Sent')).toBeHidden();
  await send(desk, 'Good to hear');
  await expect(bubble(page, 'Dana Whitlock: Good to hear')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Dana Whitlock: Message 1')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 40_000 });
});

test('200 messages sent across disconnects and a restart arrive once each, in order', async ({
  server,
  page,
}) => {
  const client = await addClient(server, await createPractice(server));
  const bodies = Array.from({ length: 200 }, (_, index) => `${index + 1}`);
  const network = { down: false, lostMessages: 0, lostReplies: 0, seed: 7 };
  const roll = () => (network.seed = (network.seed * 48_271) % 2_147_483_647) % 100;

  // A cut loses a message on its way out, or the reply to one that was stored.
  await page.routeWebSocket(/socket\.io/, (device) => {
    const upstream = device.connectToServer();
    const cut = () => void Promise.all([device.close(), upstream.close()]);
    device.onMessage((frame) => {
      if (!String(frame).includes('message:send')) return upstream.send(frame);
      if (network.down) return cut();
      if (roll() >= 3) return upstream.send(frame);
      network.lostMessages++;
      cut();
    });
    upstream.onMessage((frame) => {
      if (!String(frame).includes('"senderUserId"') || roll() >= 3) return device.send(frame);
      network.lostReplies++;
      cut();
    });
  });
  await signInTab(page, client.token, '/messages');
  await page.getByRole('button', { name: 'Dana Whitlock' }).click();

  for (const body of bodies.slice(0, 30)) await send(page, body);
  network.down = true;
  for (const body of bodies.slice(30, 170)) await send(page, body);
  await expect(page.getByText('· Queued').first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Queued: 170' })).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Queued: 170' }).click();
  network.down = false;
  for (const body of bodies.slice(170)) await send(page, body);

  const stored = () => server.db.selectFrom('messages').select('body').orderBy('position').execute();
  await expect.poll(async () => (await stored()).length, { timeout: 120_000 }).toBeGreaterThanOrEqual(200);
  await expect(page.getByText('· Queued')).toHaveCount(0);
  expect((await stored()).map(({ body }) => server.platform.cipher.decrypt(body))).toEqual(bodies);
  expect(Math.min(network.lostMessages, network.lostReplies)).toBeGreaterThan(0);
});
