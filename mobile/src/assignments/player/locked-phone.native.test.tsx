import { setTimeout as realDelay } from 'node:timers/promises';
import { HOUR, SECOND } from '@hypno/contract/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { clientWith, dataOf } from '@/api/client';
import { useCallStore } from '@/call/call-store';
import { silentMp3 } from '../../../../server/testing/audio';
import type * as Audio from '../../../__mocks__/expo-audio';
import type * as Disk from '../../../__mocks__/expo-file-system';
import { openApp } from '../../../testing/open-app';
import { samples } from '../../../testing/samples';
import { listenWrites, useRecentListens } from '../device-work';
import { useListeningPreferences } from '../preferences';
import { closePlayer, usePlayer } from './player-store';
import { startListening } from './start-listening';

const { phoneAudio }: typeof Audio = require('expo-audio');
const { phoneDisk }: typeof Disk = require('expo-file-system');
const practitioner = clientWith(samples.tokens.practitioner);
const player = () => phoneAudio.players[0]!;

async function assignRecording(seconds: number) {
  const part = (name: string) => `--part\r\nContent-Disposition: form-data; name=${name}\r\n\r\n`;
  const upload = await fetch(`${samples.url}/recordings`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${samples.tokens.practitioner}`,
      'content-type': 'multipart/form-data; boundary=part',
    },
    body: Buffer.concat([
      Buffer.from(`${part('"title"')}A long night\r\n${part('"file"; filename="night.mp3"')}`),
      silentMp3(seconds),
      Buffer.from('\r\n--part--\r\n'),
    ]),
  });
  const body = { clientProfileId: samples.profileId, contentItemIds: [(await upload.json()).id] };
  const { assignments } = await dataOf(practitioner.POST('/assignments', { body: body as never }));
  // Other tests share this library and expect its first items.
  const params = { path: { id: body.contentItemIds[0] } };
  await practitioner.PATCH('/library/{id}', { params, body: { archived: true } });
  phoneAudio.durationSec = seconds;
  return assignments[0]!;
}

async function startPlaying(seconds: number, downloadLabel = 'Downloaded') {
  const assignment = await assignRecording(seconds);
  await openApp(`/player/${assignment.id}`, samples.tokens.client);
  useListeningPreferences.setState({ safetyAcknowledged: true });
  await screen.findByText(downloadLabel);
  fireEvent.press(screen.getByLabelText('Play'));
  await waitFor(() => expect(usePlayer.getState().current?.state).toBe('playing'));
  return assignment;
}

/** From here on the clock moves but no timer fires. React Native's immediates are microtasks, which go on. */
function lockPhone() {
  phoneAudio.locked = true;
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] });
}

async function listenFor(seconds: number) {
  for (let elapsed = 0; elapsed < seconds;) {
    const step = player().tick();
    elapsed += step;
    jest.setSystemTime(Date.now() + step * SECOND);
    await new Promise((resolve) => process.nextTick(resolve));
  }
}

async function until(condition: () => boolean) {
  for (let tries = 0; !condition() && tries < 3000; tries++) await realDelay(10);
  expect(condition()).toBe(true);
}

async function onServer({ id }: { id: string }) {
  await until(() => listenWrites.pending().length === 0);
  return dataOf(practitioner.GET('/assignments/{id}', { params: { path: { id } } }));
}

afterEach(() => {
  closePlayer();
  jest.useRealTimers();
  jest.restoreAllMocks();
  phoneAudio.locked = false;
  phoneDisk.download = 'whole';
});

test('check 10: 30 minutes, locked, with timers stopped, plays to its end and completes once', async () => {
  const assignment = await startPlaying(1800);
  expect(player().uri).toMatch(/^file:.*\.mp3$/);
  expect(player().lockScreen?.title).toBe('Your recording');
  lockPhone();

  await listenFor(1615);
  expect((await onServer(assignment)).status).toBe('in_progress');
  await listenFor(5);
  expect((await onServer(assignment)).status).toBe('completed');
  expect(player().playing).toBe(true);

  await listenFor(185);
  expect((await onServer(assignment)).occurrences).toMatchObject([{ heard: [{ from: 0, to: 1800 }] }]);
  const path = { id: samples.profileId };
  const { listens } = await dataOf(practitioner.GET('/clients/{id}/progress', { params: { path } }));
  expect(listens.filter(({ assignmentId }) => assignmentId === assignment.id)).toHaveLength(1);

  player().pressRemotePlay();
  expect(player().playing).toBe(false);
});

test('a stream that breaks is taken up where it stopped, and lock-screen scrubbing adds nothing', async () => {
  phoneDisk.download = 'cut short';
  const assignment = await startPlaying(600, 'Download again');
  expect([...phoneDisk.files.keys()].join()).not.toContain(assignment.mediaKey);
  const firstLink = player().uri;
  lockPhone();

  await listenFor(30);
  player().fail();
  await until(() => player().playing);
  expect([player().uri === firstLink, player().currentTime]).toEqual([false, 30]);

  await listenFor(30);
  await player().seekTo(540, 0, 0);
  await listenFor(60);
  expect(await onServer(assignment)).toMatchObject({ status: 'in_progress', progressSec: 120 });
  if (Platform.OS === 'ios') expect(player().activations).toBe(1);
});

test('a call pauses it, and nothing plays until the call is over', async () => {
  const assignment = await startPlaying(600);
  useCallStore.setState({ current: { call: { outcome: null } } as never });
  const playingAtCall = player().playing;
  const refused = startListening(assignment);
  useCallStore.setState({ current: null });
  await refused;
  expect([playingAtCall, usePlayer.getState().current?.state]).toEqual([false, 'paused']);

  phoneAudio.mode = { allowsRecording: true };
  await startListening(assignment);
  await waitFor(() => expect(player().playing).toBe(true));
  expect(phoneAudio.mode).toMatchObject({ allowsRecording: false, shouldPlayInBackground: true });
});

test('left paused overnight and offline, the next sound is a listen of its own', async () => {
  const assignment = await startPlaying(600);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  lockPhone();
  await listenFor(60);
  player().pause();
  await listenFor(1);

  jest.setSystemTime(Date.now() + 23 * HOUR);
  await player().seekTo(0, 0, 0);
  player().pressRemotePlay();
  await listenFor(30);
  const listens = useRecentListens
    .getState()
    .listens.filter(({ assignmentId }) => assignmentId === assignment.id);
  expect(listens.map(({ ranges }) => ranges)).toEqual([[{ from: 0, to: 60 }], [{ from: 0, to: 30 }]]);
  expect(listenWrites.pending()).toHaveLength(2);
});
