import { randomUUID } from 'node:crypto';
import { MINUTE, shift } from '@hypno/contract/time';
import type { Page } from '@playwright/test';
import { addActivity } from '../server/testing/assignments';
import { arrangeBooking } from '../server/testing/bookings';
import { seated } from '../server/testing/call';
import { addClient, createPractice } from '../server/testing/people';
import type { TestServer } from '../server/testing/test-server';
import { openTab, signInTab } from './support/app';
import {
  admit,
  admitButton,
  button,
  enterWaitingRoom,
  expectVideoAndSound,
  watchCalls,
} from './support/call';
import { expect, expectAccessible, test } from './support/fixtures';

const at = (time: string) => `2027-02-03T${time}:00.000Z`;
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const entry = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Timeline' }).getByRole('button', { name });
const notes = (page: Page) => page.getByRole('textbox', { name: 'Private notes' });

/** Devices take their time from the server's replies, so each is prompted to ask for one. */
function jumpTo(server: TestServer, moment: string) {
  server.clock.set(moment);
  server.platform.io.emit('changed', { topic: 'booking' });
}

test('a whole day: an early arrival, an overrun, a wrap-up, a no-show and a note typed offline', async ({
  server,
  page,
  newDevice,
}) => {
  server.clock.set(at('08:40'));
  const dana = await createPractice(server);
  const sam = await addClient(server, dana);
  const mia = await addClient(server, dana, { name: 'Mia Torres' });
  const service = await dana.post('/services', {
    name: 'Follow-up',
    durationMin: 60,
    priceMinor: 0,
    depositMinor: 0,
  });
  const first = await arrangeBooking(server, sam, { start: at('09:00'), serviceId: service.id });
  const second = await arrangeBooking(server, mia, { start: at('10:00') });
  const third = await arrangeBooking(server, await addClient(server, dana, { name: 'Noor Aziz' }), {
    start: at('14:00'),
  });
  await addActivity(dana);
  await dana.put('/working-hours', { weekly: [{ weekday: 3, from: '09:00', to: '17:00' }] });
  const phone = await newDevice();
  await Promise.all([watchCalls(page), watchCalls(phone)]);

  await test.step('Join turns on by itself, and an early arrival is mailed to her', async () => {
    await signInTab(phone, sam.token);
    await expect(shown(phone, 'Join opens at 08:50.')).toBeVisible();
    await expect(button(phone, 'Join')).toBeDisabled();
    jumpTo(server, shift(at('08:50'), -2000));
    await button(phone, 'Join').click();
    await enterWaitingRoom(phone);
    jumpTo(server, at('08:53'));
    await server.runJobs();
    expect((await server.mailbox.next(dana.email, /waiting/)).text).not.toContain('Sam');
  });

  await test.step('one tap takes her from opening the app to talking', async () => {
    await signInTab(page, dana.token);
    await expect(entry(page, 'Sam Okafor')).toContainText('Waiting');
    await expect(shown(page, '3 h free')).toBeVisible();
    await page
      .getByRole('group', { name: 'In your waiting room' })
      .getByRole('button', { name: 'Admit' })
      .click();
    await expectVideoAndSound(page, phone);
    await button(page, 'Private notes').click();
    await notes(page).fill('Responds to the staircase.');
    await expect(shown(page, /^Saved$/)).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('she overruns, and the next client is told and announced', async () => {
    const miasPhone = await newDevice();
    jumpTo(server, at('10:02'));
    await signInTab(miasPhone, mia.token);
    await expect(shown(miasPhone, 'Dana Whitlock is running about 5 minutes late.')).toBeVisible();
    await miasPhone.close();
    const waiting = await seated(mia, second.id);
    await expect(admitButton(page, 'Mia Torres')).toBeVisible();
    await button(page, 'Leave').click();
    await button(page, 'End session').click();
    await phone.close();

    await test.step('wrap-up takes five taps', async () => {
      await expect(notes(page)).toHaveValue('Responds to the staircase.');
      await button(page, 'Assign a recording or activity').click();
      await page.getByRole('checkbox', { name: 'Three good moments' }).click();
      await button(page, 'Assign 1 item').click();
      await page.getByRole('button', { name: /^Suggest Wed 10 Feb, 09:00/ }).click();
      await expect(shown(page, 'Session suggested')).toBeVisible();
      await button(page, 'Done').click();
    });
    await expect(entry(page, 'Sam Okafor')).toContainText('Completed');
    expect((await sam.get(`/assignments?clientProfileId=${sam.profileId}`)).assignments).toHaveLength(1);

    await admit(page, 'Mia Torres');
    await expect.poll(() => waiting.heard('room:admitted')).toHaveLength(1);
    await button(page, 'Leave').click();
    await button(page, 'End session').click();
    await button(page, 'Done').click();
    await page.getByRole('button', { name: 'Needs you' }).click();
    await expect(page.getByRole('button', { name: /Mia Torres No note/ })).toBeVisible();
  });

  await test.step('a no-show is marked and undone', async () => {
    jumpTo(server, at('14:16'));
    await button(page, 'Did not come').click();
    await expect(shown(page, /counts as a late cancellation/)).toBeVisible();
    await button(page, 'Mark no-show').click();
    await expect(entry(page, 'Noor Aziz')).toContainText('No-show');
    await expectAccessible(page);
    await entry(page, 'Noor Aziz').click();
    await button(page, 'Undo no-show').click();
    await expect(button(page, 'Join')).toBeEnabled();
    expect((await dana.get(`/bookings/${third.id}`)).status).toBe('confirmed');
  });

  await test.step('a note typed offline survives a reload, and is sent afterwards', async () => {
    // The app's own files stay within reach, as they do on a phone.
    const isApi = (url: URL) => !url.pathname.startsWith('/app');
    await page.route(isApi, (route) => route.abort());
    await notes(page).fill('Left a voicemail.');
    await expect(shown(page, 'Saved on this device')).toBeVisible();
    await expect(shown(page, 'Joining needs a connection.')).toBeVisible();
    await page.reload();
    await expect(notes(page)).toHaveValue('Left a voicemail.');
    await button(page, 'Back').click();
    await expect(entry(page, 'Noor Aziz')).toBeVisible();
    await page.unroute(isApi);
    await expect
      .poll(async () => (await dana.get(`/bookings/${third.id}/note`)).body)
      .toBe('Left a voicemail.');
    expect((await dana.get(`/bookings/${first.id}/note`)).body).toBe('Responds to the staircase.');
  });
});

test('the day is right on a fast device, on days of 23 and 25 hours, and a date ahead of the practice', async ({
  server,
  newDevice,
}) => {
  // Auckland's 4 April has 25 hours and its 26 September 23. Each begins at noon or so, UTC, the day before.
  for (const [midnight, hours, date] of [
    ['2027-04-03T11:00:00.000Z', 25, 'Sun 4 April'],
    ['2027-09-25T12:00:00.000Z', 23, 'Sun 26 September'],
  ] as const) {
    const minutesIn = (minutes: number) => shift(midnight, minutes * MINUTE);
    server.clock.freeze(minutesIn(-3));
    const dana = await createPractice(server, { timezone: 'America/Los_Angeles' });
    for (const [name, minutes] of [
      ['First Client', 10],
      ['Last Client', hours * 60 - 60],
      ['Next Day', hours * 60],
    ] as const) {
      await arrangeBooking(server, await addClient(server, dana, { name }), { start: minutesIn(minutes) });
    }
    const page = await newDevice({ timezoneId: 'Pacific/Auckland' });
    await page.clock.setSystemTime(minutesIn(4));
    await signInTab(page, dana.token);
    await expect(shown(page, 'In 13 min')).toBeVisible();
    await expect(page.getByRole('radio', { name: /^Saturday.*today/ })).toBeChecked();
    await expect(button(page, 'Join')).toBeDisabled();

    server.clock.freeze(minutesIn(1));
    await page.clock.fastForward(4 * MINUTE);
    await expect(shown(page, `${date} · 2 sessions`)).toBeVisible();
    await expect(button(page, 'Join')).toBeEnabled();
    await expect(entry(page, 'First Client')).toContainText(/\d in Los Angeles/);
    await expect(entry(page, 'Last Client')).toBeVisible();
    await button(page, 'Next week').click();
    await page.getByRole('radio', { name: /^Monday/ }).click();
    await expect(entry(page, 'Next Day')).toBeVisible();
    await page.close();
  }
});

test('check 11: a client never gets a note, nor a practitioner an unshared reflection', async ({
  server,
  page,
  newDevice,
}) => {
  const dana = await createPractice(server);
  const sam = await addClient(server, dana);
  const { id } = await arrangeBooking(server, sam);
  const [hers, his] = [await seated(dana, id), await seated(sam, id)];
  const [note, reflection] = ['Guarded about his father', 'I did not tell her everything'];
  await dana.put(`/bookings/${id}/note`, { body: note, version: { a: 1 } });
  await sam.put(`/reflections/${randomUUID()}`, {
    clientProfileId: sam.profileId,
    body: reflection,
    version: { b: 1 },
    writtenAt: server.clock.now(),
  });
  await hers.send('room:admit');
  await hers.send('call:end');
  await expect.poll(() => his.heard('call:end')).toHaveLength(1);
  expect(JSON.stringify(his.socket.heard)).not.toMatch(/father|"notes"/);
  expect(JSON.stringify(hers.socket.heard)).not.toMatch(/everything|"reflections"/);

  const [toHer, toHim] = [[] as unknown[], [] as unknown[]];
  for (const { url } of server.routes.filter(
    ({ method, url }) => method === 'GET' && /^\/(bookings|clients)\/:id/.test(url),
  )) {
    const path = url.replace(':id', url.startsWith('/bookings') ? id : sam.profileId);
    toHer.push((await dana.request('GET', path)).body);
    toHim.push((await sam.request('GET', path)).body);
  }
  expect(JSON.stringify(toHer)).toContain(note);
  expect(JSON.stringify(toHer)).not.toContain(reflection);
  expect(JSON.stringify(toHim)).toContain(reflection);
  expect(JSON.stringify(toHim)).not.toContain(note);

  await signInTab(page, dana.token, `/session/${id}`);
  await expect(notes(page)).toHaveValue(note);
  await expect(page.getByRole('heading', { name: 'Shared reflections' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(reflection);

  const phone = await newDevice();
  await signInTab(phone, sam.token, `/session/${id}`);
  await expect(shown(phone, 'Only a practitioner can do that.')).toBeVisible();
  await expect(notes(phone)).toHaveCount(0);
  await phone.goto(`/app/booking/${id}`);
  await expect(shown(phone, 'Hypnotherapy session')).toBeVisible();
  await expect(phone.locator('body')).not.toContainText(note);
});

test('she finds a client without the accents, and invites, resends and revokes', async ({ server, page }) => {
  const dana = await createPractice(server);
  await addClient(server, dana);
  await addClient(server, dana, { name: 'Zoë Ångström' });
  await signInTab(page, dana.token);
  await openTab(page, 'Clients');
  await page.getByLabel('Search clients').fill('ANGSTROM');
  await expect(page.getByRole('button', { name: 'Zoë Ångström' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sam Okafor' })).toBeHidden();
  await page.getByLabel('Search clients').clear();

  await button(page, 'Invite').click();
  await page.getByLabel('Email address').fill('new@');
  await button(page, 'Send invitation').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await page.getByLabel('Email address').fill(' New@Example.com ');
  await button(page, 'Send invitation').click();
  await server.mailbox.next('new@example.com');

  const invitation = page.getByRole('button', { name: /^new@example.com/ });
  await invitation.click();
  await button(page, 'Resend by email').click();
  await server.mailbox.next('new@example.com');
  await invitation.click();
  await button(page, 'Revoke').click();
  await expect(invitation).toBeHidden();
});
