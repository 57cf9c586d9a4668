import { HOUR, MINUTE, shift } from '@hypno/contract/time';
import type { Page } from '@playwright/test';
import { at, openDiary } from '../server/testing/diary';
import { publishForm } from '../server/testing/forms';
import { addClient } from '../server/testing/people';
import { openTab, signInTab } from './support/app';
import { acceptTerms, bookFirstSlot, expectBooked, reviewFirstSlot } from './support/booking';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const pressOnSheet = (page: Page, name: string) =>
  page.frameLocator('iframe').getByRole('button', { name }).click();

test('check 2: a deposit of 30 on a price of 100 confirms the booking, after the terms', async ({
  server,
  page,
}) => {
  const { client, service } = await openDiary(server, { priceMinor: 100, depositMinor: 30, currency: 'JPY' });
  server.clock.set(server.clock.now());
  await signInTab(page, client.token);
  await reviewFirstSlot(page, service.name);
  await expect(
    shown(page, 'Cancel for a full refund, or move, up to 24 hours before the start.'),
  ).toBeVisible();
  await expect(shown(page, /50% of what you paid is refunded/)).toBeVisible();
  await acceptTerms(page);
  await button(page, 'Pay JP¥30 deposit').click();

  await expect(page.getByRole('timer')).toContainText('held for');
  await pressOnSheet(page, 'Make it fail');
  await button(page, 'Try again').click();
  await pressOnSheet(page, 'Make test payment');
  await expectBooked(page);
  expect((await client.get('/bookings')).bookings).toMatchObject([{ status: 'confirmed', paidMinor: 30 }]);

  await button(page, 'Done').click();
  await openTab(page, 'Home');
  await button(page, 'Pay balance').click();
  await pressOnSheet(page, 'Make test payment');
  await expect(shown(page, 'Your balance is paid.')).toBeVisible();
  expect((await client.get('/bookings')).bookings).toMatchObject([{ paidMinor: 100, balanceDue: false }]);
});

test('check 3: paying is off until the terms are ticked, and without a connection', async ({
  server,
  page,
}) => {
  const { client, service } = await openDiary(server);
  await signInTab(page, client.token);
  await reviewFirstSlot(page, service.name);
  const pay = button(page, 'Pay £30.00 deposit');
  await expect(pay).toBeDisabled();
  await acceptTerms(page);
  await expect(pay).toBeEnabled();

  await page.context().setOffline(true);
  await expect(shown(page, 'Booking needs a connection.')).toBeVisible();
  await expect(pay).toBeDisabled();
  await page.context().setOffline(false);
  await expect(pay).toBeEnabled();
  await acceptTerms(page);
  await expect(pay).toBeDisabled();
});

test('check 4: the second client to ask for a slot is told that it is gone', async ({
  server,
  page,
  newDevice,
}) => {
  const { owner, client, service } = await openDiary(server);
  const second = await newDevice();
  await signInTab(page, client.token);
  await signInTab(second, (await addClient(server, owner, { name: 'Noor Haddad' })).token);
  for (const device of [page, second]) {
    await reviewFirstSlot(device, service.name);
    await acceptTerms(device);
  }

  await button(page, 'Pay £30.00 deposit').click();
  await expect(page.getByRole('timer')).toContainText('held for');
  await button(second, 'Pay £30.00 deposit').click();
  await expect(second.getByRole('alert')).toContainText('Slot no longer available');
  await expect(second.getByTestId('slot').first()).toHaveText('10:00');
  expect((await owner.get('/bookings')).bookings).toMatchObject([
    { clientName: client.name, start: at(0, '09:00') },
  ]);

  server.clock.advance(10 * MINUTE);
  await server.runJobs();
  await button(page, 'Choose a time again').click();
  await expect(page.getByTestId('slot').first()).toHaveText('09:00');
});

test('check 5: cancelling five hours before previews and refunds half of 60', async ({ server, page }) => {
  const { client, book, refunds } = await openDiary(server, { priceMinor: 6000 });
  const { id, start } = await book(at(3, '14:00'));
  await signInTab(page, client.token, '/sessions');
  await button(page, /^Cancel:/).click();
  await expect(shown(page, 'You will be refunded £60.00.')).toBeVisible();

  server.clock.freeze(shift(start, -5 * HOUR));
  await button(page, 'Cancel session').click();
  await expect(shown(page, 'The refund has changed. Still cancel?')).toBeVisible();
  await expect(shown(page, /refunded £30\.00 of the £60\.00 paid/)).toBeVisible();
  expect(await refunds(id)).toEqual([]);

  await button(page, 'Cancel session').click();
  await expect(shown(page, 'Nothing booked')).toBeVisible();
  await page.getByRole('radio', { name: 'Past and cancelled' }).click();
  await expect(shown(page, '£30.00 to be refunded')).toBeVisible();
  expect(await refunds(id)).toMatchObject([{ kind: 'refund', amountMinor: 3000 }]);
});

test('check 12: a guardian adds a child, books for them, and signs their form', async ({ server, page }) => {
  const { owner, client, service } = await openDiary(server, { priceMinor: 0, depositMinor: 0 });
  const form = await publishForm(owner);
  await signInTab(page, client.token, '/profile');
  await button(page, /Children/).click();
  await button(page, 'Add a child').click();
  await page.getByLabel('Child’s name').fill('Mia Okafor');
  await page.getByLabel('Child’s date of birth').fill('2020-03-01');
  await button(page, 'Add child').click();
  await expect(button(page, 'Mia Okafor. Switch profile')).toBeVisible();

  await bookFirstSlot(page, service.name);
  await button(page, /1 form due/).click();
  await expect(shown(page, 'For Mia Okafor, with Dana Whitlock')).toBeVisible();
  await button(page, form.title).click();
  await page.getByLabel('Full name').fill('Mia Okafor');
  await expect(shown(page, 'Signing as Sam Okafor, guardian of Mia Okafor')).toBeVisible();
  await button(page, 'Type my name instead').click();
  await page.getByPlaceholder('Type your full name').fill('Sam Okafor');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Your form has been sent.')).toBeVisible();

  const [booking] = (await owner.get('/bookings')).bookings;
  expect(booking).toMatchObject({ clientName: 'Mia Okafor', status: 'confirmed', formsDue: [] });
  const { submissions } = await owner.get(`/clients/${booking.clientProfileId}/form-submissions`);
  expect(submissions).toMatchObject([{ signerName: 'Sam Okafor', signedAsGuardian: true }]);

  await page.goto('/app/sessions');
  await expect(button(page, /Confirmed/)).toBeVisible();
  await button(page, /Switch profile/).click();
  await page.getByRole('radio', { name: client.name }).click();
  await expect(shown(page, 'Nothing booked')).toBeVisible();
});

test('a package paid by transfer books a suggested session, which the practitioner moves and cancels', async ({
  server,
  page,
  newDevice,
}) => {
  server.platform.config.payments = 'direct';
  const { owner, client, service, credits } = await openDiary(server);
  await owner.patch('/practice', { paymentInstructions: 'Transfer to 00-00-00 12345678' });
  await owner.post('/packages', { name: 'Course', sessions: 4, priceMinor: 20_000, validDays: 90 });
  await signInTab(page, client.token, '/sessions');
  await button(page, /Packages/).click();
  await button(page, /Buy for £200\.00/).click();
  await expect(page.frameLocator('iframe').getByText('Transfer to 00-00-00 12345678')).toBeVisible();
  await expectAccessible(page);
  await pressOnSheet(page, 'I have paid');
  await expect(shown(page, /Yours once the practice receives/)).toBeVisible();
  await owner.post(`/payments/${(await owner.get('/payments?needsAction=true')).payments[0].id}/received`);
  await expect(shown(page, '4 credits left')).toBeVisible();

  await owner.put(`/clients/${client.profileId}/suggested-session`, {
    serviceId: service.id,
    start: at(3, '10:00'),
  });
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await button(page, 'Review').click();
  await acceptTerms(page);
  await button(page, 'Book with a credit').click();
  await expectBooked(page);
  expect(await credits()).toMatchObject([{ remaining: 3 }]);

  const hers = await newDevice();
  await signInTab(hers, owner.token, `/booking/${(await owner.get('/bookings')).bookings[0].id}`);
  await button(hers, /^Move:/).click();
  await button(hers, 'Thu 9 Jan, 15:00').click();
  await button(hers, 'Move session').click();
  await expect(shown(page, 'Thu 9 Jan, 15:00')).toBeVisible();
  await button(hers, /^Cancel:/).click();
  await expect(shown(hers, /Sam Okafor will get the credit back/)).toBeVisible();
  await button(hers, 'Cancel session').click();
  await expect(shown(page, 'The practice cancelled this session.')).toBeVisible();
  expect(await credits()).toMatchObject([{ remaining: 4 }]);
});
