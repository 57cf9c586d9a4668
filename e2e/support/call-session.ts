import { expect, type Page } from '@playwright/test';
import { arrangeBooking } from '../../server/testing/bookings';
import { addClient, createPractice } from '../../server/testing/people';
import type { TestServer } from '../../server/testing/test-server';
import { signInTab } from './app';
import { admit, button, enterWaitingRoom, expectVideoAndSound, watchCalls } from './call';

/** Runs in the page. Keeps what the app opens, so that a test can see which device is sent and what is left. */
function recordOpenings() {
  const opened = { tracks: [] as MediaStreamTrack[], peers: [] as WeakRef<RTCPeerConnection>[] };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    opened.tracks.push(...stream.getTracks());
    return stream;
  };
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(settings?: RTCConfiguration) {
      super(settings);
      opened.peers.push(new WeakRef(this));
    }
  };
  Object.assign(window, { opened });
}

export function openings(page: Page) {
  return page.evaluate(async () => {
    const { tracks, peers } = (window as any).opened as {
      tracks: MediaStreamTrack[];
      peers: WeakRef<RTCPeerConnection>[];
    };
    const open = peers
      .flatMap((peer) => peer.deref() ?? [])
      .filter((peer) => peer.signalingState !== 'closed');
    const sender = (kind: string) => open[0]?.getSenders().find(({ track }) => track?.kind === kind);
    const sent = (kind: string) => sender(kind)?.track;
    const stats = [...((await open[0]?.getStats())?.values() ?? [])];
    const sinkId = document.querySelector('audio')?.sinkId;
    const devices = await navigator.mediaDevices.enumerateDevices();
    return {
      liveDevices: tracks.filter(({ readyState }) => readyState === 'live').length,
      peersMade: peers.length,
      peersOpen: open.length,
      microphone: sent('audio')?.label,
      noiseSuppression: sent('audio')?.getSettings().noiseSuppression,
      microphoneEnabled: sent('audio')?.enabled,
      camera: sent('video')?.label,
      sendsPicture: sender('video')?.getParameters().encodings[0]?.active,
      speaker: devices.find(({ kind, deviceId }) => kind === 'audiooutput' && deviceId === sinkId)?.label,
      pulsesReceived: stats.find(({ type }) => type === 'data-channel')?.messagesReceived ?? 0,
    };
  });
}

/** A practice with a session in five minutes, and a blank page for each of its two people. */
export async function arrangeSession(server: TestServer, newDevice: () => Promise<Page>) {
  const practitioner = await createPractice(server);
  const client = await addClient(server, practitioner);
  const booking = await arrangeBooking(server, client);
  const [hers, his] = [await newDevice(), await newDevice()];
  for (const page of [hers, his]) {
    await watchCalls(page);
    await page.addInitScript(recordOpenings);
  }

  const open = (page: Page, token: string) => signInTab(page, token, `/join/${booking.id}`, server.url);

  async function bothWait() {
    await Promise.all([open(hers, practitioner.token), open(his, client.token)]);
    await enterWaitingRoom(his);
    await button(hers, 'Enter waiting room').click();
    await expect(his.getByText('Dana Whitlock is here and getting ready.')).toBeVisible();
  }

  async function talk() {
    await bothWait();
    await admit(hers);
    await expectVideoAndSound(hers, his);
  }

  const status = async () => (await client.get(`/bookings/${booking.id}`)).status;
  return { practitioner, client, booking, hers, his, open, bothWait, talk, status };
}

/** Gives a function that tells whether the banner has shown since, however briefly. */
export async function watchForBanner(page: Page) {
  const watch = await page.evaluateHandle(() => {
    const state = { seen: false };
    new MutationObserver(() => (state.seen ||= document.body.textContent.includes('Reconnecting'))).observe(
      document.body,
      {
        childList: true,
        characterData: true,
        subtree: true,
      },
    );
    return state;
  });
  return () => watch.evaluate(({ seen }) => seen);
}
