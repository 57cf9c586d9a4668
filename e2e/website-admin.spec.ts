import { readFile } from 'node:fs/promises';
import { DAY, shift } from '@hypno/contract/time';
import { Caller } from '../server/testing/caller';
import { addClient, addStaff, createPractice, newEmail } from '../server/testing/people';
import { desktop } from './support/browser';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  button,
  chooseFromRowMenu,
  finishDialog,
  openSiteAs,
  openSitePage,
  row,
  signInToSite,
} from './support/site';

test('at 400 wide, an admin settles payments, exports them, moves a client and handles a deletion', async ({
  server,
  newDevice,
}) => {
  server.platform.config.payments = 'direct';
  const owner = await createPractice(server);
  const priya = await addStaff(server, owner, 'practitioner');
  const name = '=Sam Okafor';
  const client = await addClient(server, priya, { name });
  await priya.put('/working-hours', {
    weekly: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, from: '09:00', to: '17:00' })),
  });
  const service = await owner.post('/services', {
    name: 'Session',
    durationMin: 60,
    priceMinor: 6000,
    depositMinor: 2000,
  });

  async function bookAndClaim(kind: string) {
    const choice = { serviceId: service.id, clientProfileId: client.profileId };
    const { slots } = await client.get(`/slots?${new URLSearchParams(choice)}`);
    const booking = await client.post('/bookings', {
      ...choice,
      start: slots[100].start,
      termsAccepted: true,
    });
    const { sheetUrl } = await client.post('/payments/intent', { bookingId: booking.id, kind });
    await new Caller(server.url).post(sheetUrl, { choice: 'paid' });
    return () => client.get(`/bookings/${booking.id}`);
  }

  const page = await newDevice({ ...desktop, viewport: { width: 400, height: 800 } });
  async function expectTidy() {
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(400);
    await expectAccessible(page);
  }

  const unpaid = await bookAndClaim('full');
  await openSiteAs(page, owner.token);
  await page.getByRole('link', { name: 'Review' }).click();
  await button(page, 'Decline').click();
  await finishDialog(page, 'Decline payment');
  await expect(row(page, /£60\.00/)).toContainText('Declined');
  expect((await unpaid()).status).toBe('cancelled');

  const paid = await bookAndClaim('deposit');
  await page.reload();
  await expect(row(page, /£20\.00/)).toContainText('To check');
  await expectTidy();
  await button(page, 'Mark received').click();
  await finishDialog(page, 'It has arrived');
  await expect(row(page, /£20\.00/)).toContainText('Received');
  expect((await paid()).paidMinor).toBe(2000);

  await openSitePage(page, 'Team');
  await chooseFromRowMenu(page, 'Priya Nair', 'Remove');
  await finishDialog(page, 'Remove');
  await expect(page.getByRole('alert')).toContainText('Move the clients of Priya Nair');
  await button(page, 'Dismiss').click();
  await openSitePage(page, 'Clients');
  await chooseFromRowMenu(page, name, 'Move to another practitioner');
  await button(page, 'Move').click();
  await expect(page.getByText('Moved 1 client and 1 booked session.')).toBeVisible();
  await finishDialog(page, 'Done');
  await expectTidy();
  await chooseFromRowMenu(page, name, 'See who opened their records');
  await expect(row(page, 'Dana Whitlock changed: practitioner')).toContainText(name);
  await openSitePage(page, 'Team');
  await chooseFromRowMenu(page, 'Priya Nair', 'Remove');
  await finishDialog(page, 'Remove');
  await expect(row(page, 'Priya Nair')).toBeHidden();

  await openSitePage(page, 'Bookings');
  await expect(row(page, name)).toContainText('with Dana Whitlock · £20.00 of £60.00 received');
  await expectTidy();
  await chooseFromRowMenu(page, name, 'Cancel session');
  await expect(page.getByRole('dialog')).toContainText('a refund of £20.00');
  await finishDialog(page, 'Cancel session');
  await expect(page.getByText('No upcoming sessions')).toBeVisible();
  await openSitePage(page, 'Payments');
  await button(page, 'Mark sent').click();
  await finishDialog(page, 'I have sent it');
  await expect(page.getByText('Refund sent')).toBeVisible();

  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), finishDialog(page, 'Download CSV')]);
  const exported = await readFile(await download.path(), 'utf8');
  expect(exported).toMatch(/^\ufeff"Date",/);
  expect(exported).toContain(`"'${name}","refund","Refund sent","20.00","GBP"`);

  await client.post('/auth/code', { email: client.email });
  await client.post('/me/deletion', { code: await server.mailbox.nextCode(client.email) });
  server.clock.advance(14 * DAY);
  await server.runJobs();
  await openSitePage(page, 'Deletion requests');
  await button(page, 'Keep until…').click();
  await page.getByLabel('Keep until', { exact: true }).fill(shift(server.clock.now(), 2 * DAY).slice(0, 10));
  await finishDialog(page, 'Save');
  await expect(row(page, name)).toContainText('Kept until');
  await expectTidy();
  server.clock.advance(4 * DAY);
  await server.runJobs();
  await page.reload();
  await button(page, 'Erase').click();
  await finishDialog(page, 'Erase for good');
  await expect(row(page, 'A former client')).toContainText('Erased');
});

test('a second admin is invited by keyboard alone, joins on the site, and is warned of changes that did not save', async ({
  server,
  newDevice,
}) => {
  const owner = await createPractice(server);
  const page = await newDevice(desktop);
  const email = newEmail();
  async function tabTo(name: string) {
    const focused = () => page.evaluate(() => (document.activeElement as HTMLElement).innerText);
    for (let presses = 0; presses < 30 && (await focused()) !== name; presses++)
      await page.keyboard.press('Tab');
    expect(await focused()).toBe(name);
    await page.keyboard.press('Enter');
  }

  await openSiteAs(page, owner.token);
  await expect(page.getByRole('heading', { name: 'Sample Practice' })).toBeVisible();
  await tabTo('Team');
  await expect(row(page, 'Dana Whitlock')).toBeVisible();
  await tabTo('Invite a colleague');
  await expect(page.getByLabel('Email', { exact: true })).toBeFocused();
  await page.keyboard.type(email);
  for (const key of ['Escape', 'Tab', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(row(page, email)).toContainText('Admin');
  await expect(button(page, 'Invite a colleague')).toBeFocused();

  const second = await newDevice(desktop);
  await signInToSite(second, server, email, (await server.mailbox.next(email)).text.match(/http\S+/)![0]);
  await second.getByLabel('Your name').fill('Lee Chan');
  await button(second, 'Join').click();
  await openSitePage(second, 'Practice');
  await second.context().setOffline(true);
  await second.getByLabel('Practice name').fill('Still Water');
  await expect(second.getByRole('alert')).toContainText('cannot be reached');
  await openSitePage(second, 'Team');
  await finishDialog(second, 'Stay');
  await second.context().setOffline(false);
  await button(second, 'Try again').click();
  await expect(second.getByRole('button', { name: /Still Water/ })).toBeVisible();

  await owner.put(`/team/${(await owner.get('/team')).team[1].id}/roles`, { roles: ['practitioner'] });
  await second.reload();
  await expect(second.getByRole('navigation').getByRole('link')).toHaveText(['Working hours', 'Library']);
  await second.getByRole('button', { name: /Still Water/ }).click();
  await second.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(button(second, 'Email me a code')).toBeVisible();
});
