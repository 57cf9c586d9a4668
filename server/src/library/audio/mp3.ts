import { closeSync, openSync, writeSync } from 'node:fs';
import { AudioFault, fallsShort, refuseIfTooLong } from './faults';
import type { FileWindow } from './file-window';
import { type Frame, walkFrames } from './frames';

interface Mp3Frame extends Frame {
  header: number;
  kbps: number;
  /** Where the side information ends, which is where an encoder puts its summary. */
  summaryOffset: number;
}

const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const RATE_DIVISORS = [4, 0, 2, 1];
const SYNC_AND_LAYER_3 = 0xffe2;

function decodeHeader(header: number): Mp3Frame | null {
  if (((header >>> 16) & 0xffe6) !== SYNC_AND_LAYER_3) return null;
  const divisor = RATE_DIVISORS[(header >>> 19) & 3];
  const mpeg1 = divisor === 1;
  const kbps = (mpeg1 ? MPEG1_KBPS : MPEG2_KBPS)[(header >>> 12) & 15];
  const baseRate = MPEG1_SAMPLE_RATES[(header >>> 10) & 3];
  if (!divisor || !kbps || !baseRate) return null;

  const sampleRate = baseRate / divisor;
  const samples = mpeg1 ? 1152 : 576;
  const mono = ((header >>> 6) & 3) === 3;
  const sideInfo = mpeg1 ? (mono ? 17 : 32) : mono ? 9 : 17;
  const bytes = Math.floor((samples * kbps * 125) / sampleRate) + ((header >>> 9) & 1);
  return { header, kbps, sampleRate, samples, bytes, summaryOffset: 4 + sideInfo };
}

export function readMp3Header(file: FileWindow, position: number): Mp3Frame | null {
  return position + 4 <= file.size ? decodeHeader(file.read(position, 4).readUInt32BE(0)) : null;
}

/** What the encoder wrote in a silent first frame: how many frames follow, and how many samples are padding. */
function readSummary(
  file: FileWindow,
  start: number,
  first: Mp3Frame,
): { frames: number; padding: number } | null {
  const tag = start + first.summaryOffset;
  if (file.text(start + 36, 4) === 'VBRI')
    return { frames: file.read(start + 50, 4).readUInt32BE(0), padding: 0 };
  if (!['Xing', 'Info'].includes(file.text(tag, 4))) return null;

  const counted = file.read(tag + 7, 1).readUInt8(0) & 1;
  const frames = counted ? file.read(tag + 8, 4).readUInt32BE(0) : 0;
  if (!/^(LAME|Lav[cf])/.test(file.text(tag + 120, 4))) return { frames, padding: 0 };
  const trims = file.read(tag + 141, 3).readUIntBE(0, 3);
  return { frames, padding: (trims >>> 12) + (trims & 0xfff) };
}

/** A first frame holding the true count and a seek table. `offsets` is where each frame starts, then the end. */
function summaryFrame(like: Mp3Frame, offsets: number[]): Buffer {
  // Bit rate 9 leaves room for the table at every sample rate. The frame has no checksum and no padding.
  const header = ((like.header & 0xffff0dff) | 0x00019000) >>> 0;
  const frame = Buffer.alloc(decodeHeader(header)?.bytes ?? 0);
  const frames = offsets.length - 1;
  const totalBytes = frame.length + (offsets[frames] ?? 0);
  frame.writeUInt32BE(header);
  frame.write('Xing', like.summaryOffset);
  [0b111, frames, totalBytes].forEach((value, index) =>
    frame.writeUInt32BE(value, like.summaryOffset + 4 * (index + 1)),
  );
  for (let percent = 0; percent < 100; percent++) {
    const offset = frame.length + (offsets[Math.floor((frames * percent) / 100)] ?? 0);
    frame[like.summaryOffset + 16 + percent] = Math.floor((256 * offset) / totalBytes);
  }
  return frame;
}

/**
 * Counts the frames, since headers lie. Players trust the header, or guess from the first frame's bit
 * rate, so where either would mislead them the audio is copied to `repairPath` behind a true header.
 */
export function measureMp3(
  file: FileWindow,
  start: number,
  repairPath: string,
): { path: string; seconds: number } {
  const first = readMp3Header(file, start);
  if (!first) throw new AudioFault('not_audio');
  const summary = readSummary(file, start, first);
  const audioStart = summary ? start + first.bytes : start;

  const offsets = [0];
  const bitRates = new Set<number>();
  let [seconds, bytes] = [0, 0];
  const endsWhole = walkFrames(file, audioStart, readMp3Header, (frame) => {
    seconds += frame.samples / frame.sampleRate;
    refuseIfTooLong(seconds);
    offsets.push((bytes += frame.bytes));
    bitRates.add(frame.kbps);
  });

  const promised = ((summary?.frames ?? 0) * first.samples) / first.sampleRate;
  if (promised ? fallsShort(seconds, promised) : !endsWhole) throw new AudioFault('cut_short');
  const misleading = promised ? fallsShort(promised, seconds) : bitRates.size > 1;
  if (!misleading) return { path: file.path, seconds: seconds - (summary?.padding ?? 0) / first.sampleRate };

  const output = openSync(repairPath, 'w', 0o600);
  try {
    writeSync(output, summaryFrame(first, offsets));
    walkFrames(file, audioStart, readMp3Header, (frame, at) => writeSync(output, file.read(at, frame.bytes)));
  } finally {
    closeSync(output);
  }
  return { path: repairPath, seconds };
}
