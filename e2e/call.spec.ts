import type { Page } from '@playwright/test';
import { mediaCounters } from '../bench/support/call-measures';
import { signInTab } from './support/app';
import {
  admit,
  button,
  endSession,
  enterWaitingRoom,
  expectVideoAndSound,
  sampleCheckIn,
  sendBack,
} from './support/call';
import { arrangeSession, openings } from './support/call-session';
import { expect, expectAccessible, test } from './support/fixtures';
import { MediaWire } from './support/media-wire';

const choice = (page: Page, name: string) => page.getByRole('radio', { name });

/** Both are connected and have traded a good many pulses, yet no RTP packet has gone either way. */
async function expectLinkedInSilence(...pages: Page[]) {
  for (const page of pages) {
    await expect.poll(async () => (await openings(page)).pulsesReceived).toBeGreaterThan(5);
    expect(await mediaCounters(page)).toMatchObject({ packetsSent: 0, packetsReceived: 0 });
  }
}

test('check 7: Admit puts both in the call, and nothing is sent before it or after a send-back', async ({
  server,
  newDevice,
}) => {
  const { hers, his, bothWait, status } = await arrangeSession(server, newDevice);
  await bothWait();
  await expect(his.getByText('Your practitioner cannot see or hear you yet')).toBeVisible();
  await expect(hers.getByText('Just arrived')).toBeVisible();
  expect(await status()).toBe('in_waiting');
  await expectLinkedInSilence(hers, his);
  await choice(hers, '10 min').click();
  await expect(his.getByText('Dana Whitlock is running about 10 minutes late.')).toBeVisible();
  for (const page of [hers, his]) await expectAccessible(page);

  await admit(hers);
  await expectVideoAndSound(hers, his);
  expect(await status()).toBe('in_progress');
  await expect(hers.getByText(/\d+ min · \d+ min left/)).toBeVisible();
  await button(hers, 'Client details').click();
  await expect(hers.getByText(sampleCheckIn.location)).toBeVisible();
  await button(hers, 'Close').click();

  await sendBack(hers);
  await expect(his.getByText('Your practitioner will let you in shortly.')).toBeVisible();
  await expectLinkedInSilence(hers, his);

  await admit(hers);
  await expectVideoAndSound(hers, his);
  await endSession(hers);
  await expect(his.getByText('Your session has ended')).toBeVisible();
  expect(await status()).toBe('completed');
  for (const page of [hers, his]) {
    await expect.poll(() => openings(page)).toMatchObject({ liveDevices: 0, peersOpen: 0 });
  }
});

test('check 8: another microphone takes over on the same connection', async ({ server, newDevice }) => {
  const { hers, his, client, talk, open } = await arrangeSession(server, newDevice);
  await talk();
  const [hisBefore, herBefore] = [await openings(his), await openings(hers)];
  const sent = () => expect.poll(() => openings(his));

  await button(his, 'Devices').click();
  await choice(his, 'Fake Audio Input 2').click();
  await sent().toMatchObject({ microphone: 'Fake Audio Input 2', liveDevices: 2, noiseSuppression: true });
  await choice(his, 'fake_device_2').click();
  await choice(his, 'Fake Audio Output 1').click();
  await his.getByRole('switch', { name: 'Soft voice' }).click();
  await sent().toMatchObject({
    microphone: 'Fake Audio Input 2',
    camera: 'fake_device_2',
    noiseSuppression: false,
  });
  await sent().toMatchObject({ speaker: 'Fake Audio Output 1' });
  await button(his, 'Close').click();
  await expectVideoAndSound(hers, his);
  expect((await openings(his)).peersMade).toBe(hisBefore.peersMade);
  expect((await openings(hers)).peersMade).toBe(herBefore.peersMade);

  await test.step('mute and camera-off are shown to the other side', async () => {
    await button(his, 'Mute').click();
    await button(his, 'Turn camera off').click();
    await expect(hers.getByText('Sam Okafor is muted')).toBeVisible();
    await expect(hers.getByText('Camera off')).toBeVisible();
    await sent().toMatchObject({ liveDevices: 1, microphoneEnabled: false });
    await button(his, 'Unmute').click();
    await button(his, 'Turn camera on').click();
    await expect(hers.getByTestId('their-tile').getByTestId('speaking')).toBeVisible();
  });

  await test.step('a stray touch does nothing to the rest view', async () => {
    await button(his, 'Rest').click();
    const moon = button(his, 'Hold to show the controls');
    await moon.waitFor();
    const leave = (await his.getByLabel('Leave', { exact: true }).boundingBox())!;
    await his.mouse.click(leave.x + leave.width / 2, leave.y + leave.height / 2);
    await expectVideoAndSound(hers);
    await expect(his.getByText('Dana Whitlock can still see and hear you')).toBeVisible();
    await moon.hover();
    await his.mouse.down();
    await expect(moon).toBeHidden();
    await his.mouse.up();
  });

  await test.step('the choices outlast a reload, which needs no second admission', async () => {
    await open(his, client.token);
    await button(his, 'Rejoin').click();
    await sent().toMatchObject({ microphone: 'Fake Audio Input 2', camera: 'fake_device_2' });
    await expectVideoAndSound(hers, his);
  });

  await test.step('an unplugged microphone falls back and says so', async () => {
    await his.evaluate(() => {
      const list = navigator.mediaDevices.enumerateDevices.bind(navigator.mediaDevices);
      navigator.mediaDevices.enumerateDevices = async () =>
        (await list()).filter(({ label }) => label !== 'Fake Audio Input 2');
      navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
    });
    await expect(
      his.getByText('Fake Audio Input 2 was disconnected. Now using Fake Default Audio Input.'),
    ).toBeVisible();
    await sent().toMatchObject({ microphone: 'Fake Default Audio Input' });
  });

  await test.step('the call carries on while she is elsewhere in the app', async () => {
    await button(hers, 'Minimise the call').click();
    const { audioEnergy } = await mediaCounters(hers);
    await expect.poll(async () => (await mediaCounters(hers)).audioEnergy).toBeGreaterThan(audioEnergy);
    await expectVideoAndSound(his);
    await button(hers, 'In session. Return to the call').click();
    await expectVideoAndSound(hers);
  });
});

test('check 9: after ten seconds without a network the call resumes in the same room', async ({
  server,
  newDevice,
}) => {
  const { hers, his, talk, status } = await arrangeSession(server, newDevice);
  const wire = new MediaWire();
  await Promise.all([wire.attach(hers), wire.attach(his)]);
  await talk();
  const { peersMade } = await openings(his);

  wire.loss = 1;
  await his.context().setOffline(true);
  const outage = his.waitForTimeout(10_000);
  for (const page of [hers, his]) await expect(page.getByText('Reconnecting…')).toBeVisible();
  await outage;
  wire.loss = 0;
  await his.context().setOffline(false);

  await expectVideoAndSound(hers, his);
  for (const page of [hers, his]) await expect(page.getByText('Reconnecting…')).toBeHidden();
  expect([await status(), (await openings(his)).peersMade]).toEqual(['in_progress', peersMade]);

  await test.step('on a poor link the picture gives way and the sound stays', async () => {
    wire.loss = 0.2;
    await expect(hers.getByText('Weak connection')).toBeVisible();
    await expect.poll(async () => (await openings(his)).sendsPicture, { timeout: 60_000 }).toBe(false);
    await expect(hers.getByText('Video is paused to keep the sound clear')).toBeVisible();
    const { audioEnergy } = await mediaCounters(hers);
    await expect.poll(async () => (await mediaCounters(hers)).audioEnergy).toBeGreaterThan(audioEnergy);
  });
  wire.close();
});

test('with a blocked microphone and a busy camera a client can listen, and then move to another device', async ({
  server,
  newDevice,
}) => {
  const { hers, his, practitioner, client, open } = await arrangeSession(server, newDevice);
  await his.addInitScript(() => {
    const real = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      if (wanted?.audio) throw new DOMException('', 'NotAllowedError');
      if (!('cameraIsFree' in window)) throw new DOMException('', 'NotReadableError');
      return real(wanted);
    };
  });
  await Promise.all([open(his, client.token), signInTab(hers, practitioner.token)]);
  await expect(his.getByText('Your microphone is blocked')).toBeVisible();
  await expect(his.getByText('Your camera is busy')).toBeVisible();
  await expect(his.getByText(/Your connection (looks good|is slow)/)).toBeVisible();
  await expectAccessible(his);
  await enterWaitingRoom(his);
  await expect(his.getByText('Dana Whitlock is not here yet.')).toBeVisible();
  await button(his, 'Message your practitioner').click();
  await expect(his).toHaveURL(/\/conversation\//);
  await button(his, 'In the waiting room. Return to the call').click();

  await admit(hers);
  await expectVideoAndSound(his);
  await expect(hers.getByText('Sam Okafor can hear you, but has no microphone')).toBeVisible();
  await expect(hers.getByText('Camera off')).toBeVisible();
  await his.evaluate('window.cameraIsFree = true');
  await button(his, 'Devices').click();
  await button(his, 'Try the camera again').click();
  await expect.poll(async () => (await mediaCounters(hers)).framesDecoded).toBeGreaterThan(0);

  const tablet = await newDevice();
  await open(tablet, client.token);
  await button(tablet, 'Rejoin').click();
  await expect(tablet.getByText('You are already in this session on another device.')).toBeVisible();
  await button(tablet, 'Continue on this device').click();
  await expect(his.getByText('You joined on another device')).toBeVisible();
  await expectVideoAndSound(hers);

  await button(tablet, 'Leave').click();
  await expect(hers.getByText('Sam Okafor is not in the room just now.')).toBeVisible();
});
