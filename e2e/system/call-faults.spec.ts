// Real packets, cut between network namespaces.
import { setTimeout as pause } from 'node:timers/promises';
import type { Page } from '@playwright/test';
import { measureCut, mediaRoute } from '../../bench/support/call-measures';
import {
  addAlertnessRecording,
  admit,
  button,
  expectVideoAndSound,
  sampleCheckIn,
  sendBack,
} from '../support/call';
import { watchForBanner } from '../support/call-session';
import { expect, test } from './support/fixtures';
import { type Installation, newInstallation } from './support/installation';
import { arrangeLabSession } from './support/lab-call';
import { NetworkLab } from './support/network-lab';

// One call lives through every fault in turn, as a real one would have to.
test.describe.configure({ mode: 'serial' });

let lab: NetworkLab;
let installation: Installation;
let session: Awaited<ReturnType<typeof arrangeLabSession>>;
let pages: Page[];

/** Runs in the page. The app's player is not in the document, so it is caught as it starts. */
function recordPlayers() {
  const { play } = HTMLMediaElement.prototype;
  const players = new Set<HTMLMediaElement>();
  HTMLMediaElement.prototype.play = function () {
    players.add(this);
    return play.call(this);
  };
  Object.assign(window, {
    secondsPlaying: () =>
      [...players].find(({ src, paused }) => src.startsWith('blob:') && !paused)?.currentTime ?? 0,
  });
}
const secondsPlaying = (page: Page) => page.evaluate<number>('secondsPlaying()');

async function expectMended() {
  await expectVideoAndSound(...pages);
  for (const page of pages) await expect(page.getByText('Reconnecting…')).toBeHidden();
}

test.beforeAll(async () => {
  test.setTimeout(180_000);
  lab = await NetworkLab.open({ roundTripMs: 80 });
  const turn = await lab.startTurn();
  installation = await newInstallation({ TURN_URLS: turn.urls.join(','), TURN_SECRET: turn.secret });
  session = await arrangeLabSession(lab, installation);
  pages = [session.hers, session.his];
  await addAlertnessRecording(session.practitioner);
  await session.his.addInitScript(recordPlayers);
  await session.enter();
  await expect(session.his.getByText('The return-to-alertness recording is on this device.')).toBeVisible();
  await admit(session.hers);
  await expectVideoAndSound(...pages);
});

test.afterAll(async () => {
  await installation?.close();
  await lab?.close();
});

for (const seconds of [10, 25]) {
  for (const side of ['client', 'practitioner']) {
    test(`sound and video return after the ${side} is cut off for ${seconds} s`, async () => {
      const { his, hers, hisPhone, herPhone } = session;
      const cutOff =
        side === 'client'
          ? { phone: hisPhone, page: his, otherPage: hers }
          : { phone: herPhone, page: hers, otherPage: his };
      await measureCut({ ...cutOff, seconds, banner: 'Reconnecting' });
      await expectMended();
    });
  }
}

test('sound and video return after either side changes its address', async () => {
  for (const [phone, order] of [
    [session.hisPhone, 'add-first'],
    [session.herPhone, 'remove-first'],
  ] as const) {
    await phone.changeAddress(order);
    // Lets whatever was sent to the old address arrive, so that only the new one can pass the check.
    await pause(1000);
    await expectMended();
  }
});

test('a server restart does not disturb the call, and the room works afterwards', async () => {
  const bannersSeen = await Promise.all(pages.map(watchForBanner));
  await session.server.kill('SIGKILL');
  await expectVideoAndSound(...pages);
  await session.server.start();
  await expectVideoAndSound(...pages);
  expect(await Promise.all(bannersSeen.map((seen) => seen()))).toEqual([false, false]);

  // She may ask before her socket is back, and is then told to try again.
  await expect(() => sendBack(session.hers, 2000)).toPass();
  await admit(session.hers);
  await expectMended();
});

for (const transport of ['udp', 'tcp'] as const) {
  test(`with no direct path the call goes through coturn over ${transport}`, async () => {
    await sendBack(session.hers);
    await lab.forceRelay(transport);
    await admit(session.hers);
    await expect
      .poll(async () => (await Promise.all(pages.map(mediaRoute))).map((route) => route?.relayProtocol), {
        timeout: 30_000,
      })
      .toContain(transport);
    await expectMended();
  });
}

test('a 45 s cut ends in Connection lost, the recording, and a Rejoin with no second admission', async () => {
  const { his, hers, hisPhone, client, booking } = session;
  await lab.allowDirect();
  const cutAt = await hisPhone.cut();
  for (const page of pages) await expect(page.getByText('Connection lost')).toBeVisible({ timeout: 60_000 });
  expect(Date.now() - cutAt).toBeGreaterThanOrEqual(30_000);
  await expect.poll(() => secondsPlaying(his)).toBeGreaterThan(1);
  await expect(hers.getByText(sampleCheckIn.phone)).toBeVisible();
  await pause(cutAt + 45_000 - Date.now());
  await hisPhone.restore();

  for (const page of pages) await button(page, 'Rejoin').click();
  await expectMended();
  expect(await secondsPlaying(his)).toBe(0);
  expect((await client.get(`/bookings/${booking.id}`)).status).toBe('in_progress');
});
