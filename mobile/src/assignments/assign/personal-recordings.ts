import type { Ending } from '@hypno/contract/library/schemas';
import { create } from 'zustand';
import { ApiError, GENERAL_FAILURE, unreachable } from '@/api/errors';
import { defineWrite } from '@/api/pending-writes';
import { onSignOut, personStore } from '@/api/person-store';
import { tokenFor } from '@/api/practice-tokens';
import { refreshTopics } from '@/api/query-client';
import { discardAllAudio, discardAudio, uploadAudio } from '@/device/own-audio';
import type { OwnAudio, UploadReply } from '@/device/own-audio-types';
import { serverUrl } from '@/device/server-url';

/** Audio for one client that is still only on this device. Once uploaded, its library item has the audio's id. */
export interface PersonalRecording {
  audio: OwnAudio;
  practiceId: string;
  clientProfileId: string;
  title: string;
  ending: Ending;
}

export const usePersonalRecordings = personStore('personal-recordings', { kept: [] as PersonalRecording[] });

/** The share sent so far of each upload under way, by audio id. */
export const useUploadProgress = create<Record<string, number | undefined>>(() => ({}));

export function keepRecording(recording: PersonalRecording): void {
  usePersonalRecordings.setState(({ kept }) => ({
    kept: kept.some(({ audio }) => audio.id === recording.audio.id)
      ? kept.map((other) => (other.audio.id === recording.audio.id ? recording : other))
      : [...kept, recording],
  }));
}

export async function dropRecording({ audio }: PersonalRecording): Promise<void> {
  usePersonalRecordings.setState(({ kept }) => ({
    kept: kept.filter((other) => other.audio.id !== audio.id),
  }));
  await discardAudio(audio);
}

function errorOf({ status, body }: UploadReply): ApiError {
  try {
    return new ApiError(status, JSON.parse(body));
  } catch {
    // A proxy in front of the server answers with a page.
    return new ApiError(status, {
      code: 'failed',
      message: status === 413 ? 'That file is too large to upload.' : GENERAL_FAILURE,
    });
  }
}

export const uploadWrites = defineWrite<PersonalRecording>('personal-recording', async (recording) => {
  const { audio, practiceId, clientProfileId, title, ending } = recording;
  const onProgress = (share: number | undefined): void => useUploadProgress.setState({ [audio.id]: share });
  onProgress(0);
  try {
    const fields = { id: audio.id, title, ending, clientProfileId };
    const upload = { url: `${serverUrl}/recordings`, token: await tokenFor(practiceId), fields, onProgress };
    const reply = await uploadAudio(audio, upload).catch(() => Promise.reject(unreachable()));
    if (reply.status !== 200) throw errorOf(reply);
    await refreshTopics('assignments');
    await dropRecording(recording);
  } finally {
    onProgress(undefined);
  }
});

onSignOut((_userId, forGood) => forGood && discardAllAudio());
