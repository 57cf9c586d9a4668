import { HOUR, DAY, MINUTE } from '@hypno/contract/time';
import type { Page } from '@playwright/test';
import { addActivity, addRecording, assignItem, listenTo } from '../server/testing/assignments';
import { toneMp3 } from '../server/testing/audio';
import { addClient, createPractice } from '../server/testing/people';
import type { TestServer } from '../server/testing/test-server';
import { signInTab } from './support/app';
import { expect, test } from './support/fixtures';

/** Where it is about noon now, so that no test runs across the turn of a day. */
const hoursBehind = new Date().getUTCHours() - 12;
const timezoneId = `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;

const BYTES_A_MINUTE = toneMp3(60).length;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const positionOf = (page: Page) => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);

async function people(server: TestServer) {
  const dana = await createPractice(server, { timezone: timezoneId });
  return { dana, sam: await addClient(server, dana) };
}

async function playFirstTime(page: Page) {
  await button(page, 'Play').click();
  await button(page, 'I understand').click();
}

/** Does to a page what locking does to a phone: it is hidden, and no timer that it sets will fire. */
function lock(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    for (let timer = window.setTimeout(() => {}); timer > 0; timer--) clearTimeout(timer);
    Object.assign(window, { setTimeout: () => 0, setInterval: () => 0, requestAnimationFrame: () => 0 });
  });
}

test('check 10: a recording plays on while locked, and is completed at 90%', async ({ server, newDevice }) => {
  const { dana, sam } = await people(server);
  await addRecording(dana, 10);
  await addRecording(dana, 10, { title: 'Easing pain' });
  const [practitioner, client] = [await newDevice({ timezoneId }), await newDevice({ timezoneId })];
  await signInTab(practitioner, dana.token, `/client/${sam.profileId}`);
  await signInTab(client, sam.token, '/assignments');

  await test.step('four taps assign it', async () => {
    await button(practitioner, 'Assign').click();
    await practitioner.getByRole('checkbox', { name: 'Quiet shore' }).click();
    await practitioner.getByRole('radio', { name: 'Due in a week' }).click();
    await button(practitioner, 'Assign 1 item').click();
    await expect(button(practitioner, /Quiet shore.*Not started/)).toBeVisible();
  });

  await button(client, /Quiet shore/).click();
  await button(client, 'How calm do you feel right now?').click();
  await client.getByRole('radio', { name: '3' }).click();
  // Slow until it is locked, so that even on a busy machine the listening happens afterwards.
  const setSpeed = (rate: number) =>
    client.locator('audio').evaluate((audio: HTMLAudioElement, to) => {
      audio.defaultPlaybackRate = audio.playbackRate = to;
    }, rate);
  await setSpeed(0.1);
  await playFirstTime(client);
  await expect.poll(() => positionOf(client)).toBeGreaterThan(0);
  await lock(client);
  await setSpeed(1);

  await expect(button(practitioner, /Quiet shore.*Completed today/)).toBeVisible({ timeout: 60_000 });
  await expect(shown(practitioner, 'Heard from start to end')).toBeVisible();
  await expect(shown(practitioner, '1 of 1 done').first()).toBeVisible();
  await expect(shown(practitioner, 'Calm 3 before')).toBeVisible();
  expect(await client.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Your recording');
  await expect(client.locator('audio')).toHaveJSProperty('paused', true);
  await client.close();
});

test('work done offline survives a reload, and arrives once on its own day', async ({ server, newDevice }) => {
  const { dana, sam } = await people(server);
  await assignItem(dana, sam, await addRecording(dana, 4));
  await assignItem(dana, sam, await addActivity(dana));
  const client = await newDevice({ timezoneId, serviceWorkers: 'allow' });
  await signInTab(client, sam.token, '/assignments');
  await expect(button(client, /Quiet shore.*Downloaded/)).toBeVisible();
  await client.evaluate(() => navigator.serviceWorker.ready);
  await client.reload();
  await expect(button(client, /Quiet shore.*Downloaded/)).toBeVisible();

  await client.context().setOffline(true);
  await button(client, /Three good moments/).click();
  await client.getByLabel('Your answer').fill('The walk home');
  await button(client, 'Back').click();
  await button(client, /Quiet shore/).click();
  await playFirstTime(client);
  await client.getByRole('radio', { name: '8' }).click();
  await button(client, 'Back').click();
  await button(client, /Three good moments/).click();
  await expect(shown(client, 'Draft saved on this device')).toBeVisible();
  await client.reload();
  await expect(client.getByLabel('Your answer')).toHaveValue('The walk home');
  await button(client, 'Submit').click();
  await button(client, 'Back to assignments').click();
  await expect(button(client, /Completed today/)).toHaveCount(2);
  await expect(shown(client, 'Your progress is saved on this device')).toBeVisible();

  const { today, listens } = await dana.get(`/clients/${sam.profileId}/progress`);
  expect(listens).toEqual([]);
  server.clock.advance(2 * DAY);
  await client.context().setOffline(false);
  await expect
    .poll(() => dana.get(`/clients/${sam.profileId}/progress`))
    .toMatchObject({
      days: [{ day: today, completed: 2, counted: 2 }],
      listens: [{ day: today, ratingAfter: 8 }],
      answers: [{ day: today, response: 'The walk home' }],
    });

  const practitioner = await newDevice({ timezoneId });
  await signInTab(practitioner, dana.token, `/client/${sam.profileId}`);
  await expect(button(practitioner, /: Done$/)).toHaveText([String(Number(today.slice(8)))]);
  await expect(shown(practitioner, 'The walk home')).toBeVisible();
});

test('a failed download still streams, through a link that expires on the way', async ({ server, newDevice }) => {
  const { dana, sam } = await people(server);
  const assignment = await assignItem(dana, sam, await addRecording(dana, 600));
  const anHourAgo = new Date(Date.now() - HOUR - 10 * MINUTE).toISOString();
  await sam.post('/listens', listenTo(assignment, anHourAgo, [[0, 240]]));

  const client = await newDevice({ timezoneId });
  const statuses: number[] = [];
  let expire = () => {};
  const expired = new Promise<void>((resolve) => (expire = resolve));
  await client.route('**/files/**', async (route) => {
    const request = route.request();
    if (request.resourceType() !== 'media') return route.abort();
    // A minute of audio at a time, and none past the sixth until the link has expired.
    const from = Number(/\d+/.exec((await request.headerValue('range')) ?? '0'));
    if (from > 6 * BYTES_A_MINUTE) await expired;
    const response = await route.fetch({ headers: { range: `bytes=${from}-${from + BYTES_A_MINUTE}` } });
    statuses.push(response.status());
    await route.fulfill({ response });
  });
  await signInTab(client, sam.token, '/assignments');
  await button(client, /Quiet shore.*40% heard.*Not downloaded, plays online/).click();
  await playFirstTime(client);
  await expect(button(client, 'Carry on from 4:00')).toBeVisible();
  await button(client, 'Start again').click();
  await expect.poll(() => positionOf(client)).toBeGreaterThan(1);

  server.clock.advance(30 * MINUTE);
  expire();
  const slider = client.getByRole('slider', { name: 'Position' });
  await slider.click({ position: { x: (await slider.boundingBox())!.width * 0.95, y: 20 } });
  await expect.poll(() => statuses).toContain(410);
  await expect.poll(() => positionOf(client), { timeout: 60_000 }).toBeGreaterThan(573);

  await button(client, 'Back').click();
  await button(client, 'Pause').click();
  const seen = () => dana.get(`/assignments/${assignment.id}`);
  await expect.poll(async () => (await seen()).resume.positionSec).toBeGreaterThan(570);
  expect((await seen()).status).toBe('in_progress');
  await client.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a personal recording outlives a failed upload, and is assigned, paused and withdrawn', async ({ server, newDevice }) => {
  const { dana, sam } = await people(server);
  const page = await newDevice({ timezoneId });
  await signInTab(page, dana.token, `/assign/${sam.profileId}`);

  await test.step('a take can be made and thrown away', async () => {
    await button(page, 'Record').click();
    await button(page, 'Start recording').click();
    await expect(shown(page, /^0:(?!00)/)).toBeVisible();
    await button(page, 'Finish').click();
    await expect(page.getByLabel('Title')).toHaveValue(/^Recorded for you/);
    await button(page, 'Discard').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
    await expect(page.getByLabel('Title')).toBeHidden();
  });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Pick a file').click();
  await (await chooser).setFiles({ name: 'For Sam.mp3', mimeType: 'audio/mpeg', buffer: toneMp3(30) });
  await page.getByRole('radio', { name: 'Ends in sleep' }).click();
  await page.route('**/recordings', (route) => route.abort());
  await button(page, 'Upload').click();
  await expect(shown(page, 'It is safe on this device')).toBeVisible();
  await page.unroute('**/recordings');
  await page.reload();

  await page.getByRole('checkbox', { name: 'For Sam Personal · 30 sec · Ends in sleep' }).click();
  await page.getByRole('radio', { name: 'Nightly for 21 days' }).click();
  await button(page, 'Add note').click();
  await page.getByLabel('Personal note').fill('Lights off first');
  await button(page, 'Done').click();
  await button(page, 'Assign 1 item').click();

  await button(page, /For Sam.*0 of 21 done/).click();
  await expect(shown(page, 'Lights off first')).toBeVisible();
  await button(page, /^Pause/).click();
  await expect(button(page, /^Resume/)).toBeVisible();
  await button(page, 'Withdraw').click();
  await page.getByRole('dialog', { name: /^Withdraw/ }).getByRole('button', { name: 'Withdraw' }).click();
  await expect(button(page, /For Sam.*Withdrawn/)).toBeVisible();
});
