import { parseFile } from 'music-metadata';
import { readAdtsHeader, wrapAdts } from './adts';
import { containers } from './containers';
import { AudioFault, type AudioFaultCode, refuseIfTooLong } from './faults';
import { FileWindow } from './file-window';
import { findRun, skipId3Tags } from './frames';
import { measureMp3, readMp3Header } from './mp3';
import { measureMp4 } from './mp4';

export interface PlayableAudio {
  path: string;
  extension: 'mp3' | 'm4a';
  seconds: number;
}

export interface Conversion {
  demuxer: string;
  /** The length that the file's header gives, where decoding less than it is the only sign of a cut. */
  promisedSeconds: number;
}

export type Examination = { playable: PlayableAudio } | { convert: Conversion } | { fault: AudioFaultCode };

/** Videos and archives can hold MP3 frames too, but further in than any padding. */
const LATEST_FIRST_FRAME = 16 * 1024;

async function identify(file: FileWindow, sparePath: string): Promise<Examination> {
  if (file.size === 0) return { fault: 'empty_file' };
  const start = skipId3Tags(file, 0);
  if (start >= file.size) return { fault: 'cut_short' };
  const opening = file.text(start, 12);

  if (opening.slice(4, 8) === 'ftyp') {
    const seconds = measureMp4(file);
    if (seconds === null) return { convert: { demuxer: 'mov', promisedSeconds: 0 } };
    return { playable: { path: file.path, extension: 'm4a', seconds } };
  }

  const container = containers.find(({ signature }) => signature.test(opening));
  if (container) {
    if (container.isCutShort?.(file, start)) return { fault: 'cut_short' };
    const tags = container.isCutShort
      ? null
      : await parseFile(file.path, { skipCovers: true }).catch(() => null);
    return { convert: { demuxer: container.demuxer, promisedSeconds: tags?.format.duration ?? 0 } };
  }

  const aacStart = findRun(file, start, readAdtsHeader) ?? Infinity;
  const mp3Start = findRun(file, start, readMp3Header) ?? Infinity;
  if (Math.min(aacStart, mp3Start) > start + LATEST_FIRST_FRAME) return { fault: 'not_audio' };
  return aacStart < mp3Start
    ? { playable: { ...wrapAdts(file, aacStart, sparePath), extension: 'm4a' } }
    : { playable: { ...measureMp3(file, mp3Start, sparePath), extension: 'mp3' } };
}

/** Judges a file by its contents, never its name. A repaired copy, if one is needed, goes to `sparePath`. */
export async function examineAudio(path: string, sparePath: string): Promise<Examination> {
  const file = new FileWindow(path);
  try {
    const result = await identify(file, sparePath);
    if ('convert' in result) refuseIfTooLong(result.convert.promisedSeconds);
    if ('playable' in result) {
      if (!(result.playable.seconds > 0)) return { fault: 'empty_file' };
      refuseIfTooLong(result.playable.seconds);
    }
    return result;
  } catch (error) {
    if (error instanceof AudioFault) return { fault: error.code };
    // A field that lies past the end of the file.
    if (error instanceof RangeError) return { fault: 'cut_short' };
    throw error;
  } finally {
    file.close();
  }
}
