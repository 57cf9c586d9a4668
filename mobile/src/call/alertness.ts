import { create } from 'zustand';
import { client, dataOf } from '@/api/client';
import { fetchMediaLink } from '@/assignments/media-link';
import { findDownload, saveDownload } from '@/device/downloads';
import { openAudio } from '@/device/player';
import type { OpenAudio } from '@/device/player-types';

type AlertnessStage = 'none' | 'downloading' | 'failed' | 'ready' | 'playing';

/** The recording that brings a client out of trance when their practitioner's voice is lost. */
export const useAlertness = create<{ stage: AlertnessStage }>(() => ({ stage: 'none' }));

let prepared: { bookingId: string; uri: string | null } | null = null;
let playing: OpenAudio | null = null;

async function fetchRecording(bookingId: string): Promise<string | null> {
  const [{ answers, confirmed }, { item }] = await Promise.all([
    dataOf(client.GET('/bookings/{id}/check-in', { params: { path: { id: bookingId } } })),
    dataOf(client.GET('/library/return-to-alertness')),
  ]);
  const key = item?.mediaKey;
  if (!key || !confirmed || !answers?.playAlertnessRecording) return null;
  if (!(await findDownload(key))) {
    useAlertness.setState({ stage: 'downloading' });
    await saveDownload(key, (await fetchMediaLink(key)).uri);
  }
  return findDownload(key);
}

/** Puts the recording on this device, if there is one and the client agreed to it for this session. */
export async function prepareAlertness(bookingId: string): Promise<void> {
  if (prepared?.bookingId !== bookingId) {
    prepared = { bookingId, uri: null };
    useAlertness.setState({ stage: 'none' });
  }
  const wanted = prepared;
  let failed = false;
  try {
    wanted.uri = await fetchRecording(bookingId);
  } catch {
    // What an earlier try fetched still stands.
    failed = ['downloading', 'failed'].includes(useAlertness.getState().stage);
  }
  if (prepared === wanted && !playing) useAlertness.setState({ stage: wanted.uri ? 'ready' : failed ? 'failed' : 'none' });
}

export function playAlertness(): void {
  if (!prepared?.uri) return;
  useAlertness.setState({ stage: 'playing' });
  playing = openAudio({
    uri: prepared.uri,
    autoplay: true,
    onStatus: ({ state }) => ['ended', 'failed', 'closed'].includes(state) && stopAlertness(),
  });
}

export function stopAlertness(): void {
  const audio = playing;
  if (!audio) return;
  playing = null;
  audio.close();
  useAlertness.setState({ stage: 'ready' });
}
