import { AAC_FRAME_SAMPLES, m4aHeader } from '../src/library/audio/m4a-header';

// Valid audio of any length, written bit by bit so that tests need no encoder.

/** Packs [value, width] pairs into `bytes` bytes, padded with zeros. */
function packBits(bytes: number, ...fields: [number, number][]): Buffer {
  const bits = fields.map(([value, width]) => value.toString(2).padStart(width, '0')).join('');
  return Buffer.from(
    bits
      .padEnd(bytes * 8, '0')
      .match(/.{8}/g)!
      .map((byte) => parseInt(byte, 2)),
  );
}

const MP3_FRAMES_PER_SECOND = 24_000 / 576;

/** One frame of MPEG-2 layer III, 24 kHz mono. Its spectrum is empty, or holds a single low line. */
export function mp3Frame({ kbps = 32, audible = false } = {}): Buffer {
  const header: [number, number][] = [
    [0xfff3, 16],
    [kbps / 8, 4],
    [1, 2],
    [0, 2],
    [0xc0, 8],
  ];
  if (!audible) return packBits(kbps * 3, ...header);
  const emptyPairs = 5;
  return packBits(
    kbps * 3,
    ...header,
    [0, 9], // no bit reservoir
    [emptyPairs + 3, 12], // bits of spectrum
    [emptyPairs + 1, 9], // pairs of lines
    [196, 8], // gain
    [0, 10], // no scale factors, long window
    [0b00001_00001_00001, 15], // Huffman table 1 in every region
    [0, 9],
    [2 ** emptyPairs - 1, emptyPairs], // "1" is a pair of zeros
    [0b010, 3], // "01" is the pair (1, 0), and then its sign
  );
}

function repeatMp3(frame: Buffer, seconds: number): Buffer {
  return Buffer.alloc(frame.length * Math.round(seconds * MP3_FRAMES_PER_SECOND), frame);
}

/** 4 KB a second, true to within 12 ms. */
export const silentMp3 = (seconds: number): Buffer => repeatMp3(mp3Frame(), seconds);

/** A steady hum, for tests that listen for sound. */
export const toneMp3 = (seconds: number): Buffer => repeatMp3(mp3Frame({ audible: true }), seconds);

const AAC_FORMAT = { objectType: 2, sampleRate: 32_000, channels: 1 };
/** A mono element with no bands, then the end marker. */
const SILENT_AAC_FRAME = packBits(4, [0, 7], [100, 8], [0, 14], [7, 3]);
const aacFrames = (seconds: number): number =>
  Math.round((seconds * AAC_FORMAT.sampleRate) / AAC_FRAME_SAMPLES);

export function silentM4a(seconds: number): Buffer {
  const sizes = Array<number>(aacFrames(seconds)).fill(SILENT_AAC_FRAME.length);
  const frames = Buffer.alloc(sizes.length * SILENT_AAC_FRAME.length, SILENT_AAC_FRAME);
  return Buffer.concat([m4aHeader(AAC_FORMAT, sizes), frames]);
}

/** Raw AAC, as a .aac file holds it. */
export function silentAac(seconds: number): Buffer {
  const bytes = 7 + SILENT_AAC_FRAME.length;
  const header = packBits(7, [0xfff1, 16], [1, 2], [5, 4], [1, 4], [0, 4], [bytes, 13], [0x7ff, 11]);
  return Buffer.alloc(bytes * aacFrames(seconds), Buffer.concat([header, SILENT_AAC_FRAME]));
}

/** 16-bit mono. The server needs ffmpeg to take it. */
export function silentWav(seconds: number, sampleRate = 8000): Buffer {
  const dataBytes = Math.round(seconds * sampleRate) * 2;
  const file = Buffer.alloc(44 + dataBytes);
  file.write('RIFF....WAVEfmt ');
  [
    [4, 36 + dataBytes],
    [16, 16],
    [20, 0x10001],
    [24, sampleRate],
    [28, sampleRate * 2],
    [32, 0x100002],
    [40, dataBytes],
  ].forEach(([offset, value]) => file.writeUInt32LE(value!, offset));
  file.write('data', 36);
  return file;
}
