import { once } from 'node:events';
import { join } from 'node:path';
import { MINUTE } from '@hypno/contract/time';
import { Semaphore } from 'async-mutex';
import { startWorker } from '../../platform/workers';
import { convertToM4a } from './convert';
import type { Conversion, Examination, PlayableAudio } from './examine';
import { AudioFault, fallsShort } from './faults';

// Separate queues, so that an MP3 never waits behind a long conversion.
const examinations = new Semaphore(2);
const conversions = new Semaphore(2);

function examineInWorker(path: string, folder: string): Promise<PlayableAudio | Conversion> {
  return examinations.runExclusive(async () => {
    const workerData = { path, sparePath: join(folder, 'repaired') };
    const worker = startWorker('library/audio/examine', { workerData });
    try {
      const [result] = (await once(worker, 'message', { signal: AbortSignal.timeout(5 * MINUTE) })) as [
        Examination,
      ];
      if ('fault' in result) throw new AudioFault(result.fault);
      return 'playable' in result ? result.playable : result.convert;
    } finally {
      await worker.terminate();
    }
  });
}

/** Makes an upload into a file that both phones play, in `folder` if it cannot be used as it is. */
export async function prepareAudio(
  path: string,
  folder: string,
  signal: AbortSignal,
): Promise<PlayableAudio> {
  const original = await examineInWorker(path, folder);
  if (!('demuxer' in original)) return original;

  const convertedPath = join(folder, 'converted');
  await conversions.runExclusive(() => convertToM4a(path, original.demuxer, convertedPath, signal));
  const converted = await examineInWorker(convertedPath, folder).catch((error: unknown) => {
    // Given no samples, ffmpeg writes a file with no track.
    throw error instanceof AudioFault && error.code === 'not_audio' ? new AudioFault('empty_file') : error;
  });
  if ('demuxer' in converted) throw new AudioFault('damaged_audio');
  if (fallsShort(converted.seconds, original.promisedSeconds)) throw new AudioFault('cut_short');
  return converted;
}
