import type { FileWindow } from './file-window';

/** MP3 and raw AAC are both a run of self-describing frames, with no index to trust. */
export interface Frame {
  bytes: number;
  samples: number;
  sampleRate: number;
}

export type HeaderReader<F extends Frame> = (file: FileWindow, position: number) => F | null;

const FRAMES_IN_A_RUN = 4;
const LONGEST_HEADER_BYTES = 7;
/** Taggers and editors leave padding and scraps between frames, but never this much. */
const LONGEST_GAP_BYTES = 1024 * 1024;

export function skipId3Tags(file: FileWindow, from: number): number {
  let position = from;
  while (file.text(position, 3) === 'ID3' && position + 10 <= file.size) {
    const header = file.read(position, 10);
    const footer = header.readUInt8(5) & 0x10 ? 10 : 0;
    position += 10 + footer + header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
  }
  return position;
}

/** Any data holds stray sync words, so audio starts only where several frames follow each other. */
export function findRun<F extends Frame>(
  file: FileWindow,
  from: number,
  readHeader: HeaderReader<F>,
): number | null {
  for (let start = from; start < Math.min(file.size, from + LONGEST_GAP_BYTES); start++) {
    const first = readHeader(file, start);
    let [frame, position, count] = [first, start, 0];
    while (frame && frame.sampleRate === first?.sampleRate) {
      if (++count === FRAMES_IN_A_RUN) return start;
      position += frame.bytes;
      frame = readHeader(file, position);
    }
  }
  return null;
}

/** Visits every whole frame. Returns false if the file ends in the middle of one. */
export function walkFrames<F extends Frame>(
  file: FileWindow,
  start: number,
  readHeader: HeaderReader<F>,
  visit: (frame: F, position: number) => void,
): boolean {
  let position: number | null = start;
  while (position !== null && position < file.size) {
    const frame = readHeader(file, position);
    if (!frame) {
      if (file.size - position < LONGEST_HEADER_BYTES && file.text(position, 1) === '\xff') return false;
      position = findRun(file, skipId3Tags(file, position), readHeader);
      continue;
    }
    if (position + frame.bytes > file.size) return false;
    visit(frame, position);
    position += frame.bytes;
  }
  return true;
}
