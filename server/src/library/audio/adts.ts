import { closeSync, openSync, writeSync } from 'node:fs';
import { AudioFault, refuseIfTooLong } from './faults';
import type { FileWindow } from './file-window';
import { type Frame, walkFrames } from './frames';
import { AAC_FRAME_SAMPLES, AAC_SAMPLE_RATES, type AacFormat, m4aHeader } from './m4a-header';

interface AdtsFrame extends Frame, AacFormat {
  headerBytes: number;
}

export function readAdtsHeader(file: FileWindow, position: number): AdtsFrame | null {
  const header = file.read(position, 7);
  if (header.length < 7 || (header.readUInt16BE(0) & 0xfff6) !== 0xfff0) return null;
  const format = header.readUInt16BE(2);
  const sampleRate = AAC_SAMPLE_RATES[(format >> 10) & 15];
  const headerBytes = header.readUInt8(1) & 1 ? 7 : 9;
  const bytes = (header.readUIntBE(3, 3) >> 5) & 0x1fff;
  if (!sampleRate || bytes <= headerBytes) return null;
  const [objectType, channels] = [(format >> 14) + 1, (format >> 6) & 7];
  return { bytes, headerBytes, sampleRate, samples: AAC_FRAME_SAMPLES, objectType, channels };
}

/** Many Android recorders save raw AAC, in which players cannot seek. This moves its frames into an M4A. */
export function wrapAdts(
  file: FileWindow,
  start: number,
  outputPath: string,
): { path: string; seconds: number } {
  const format = readAdtsHeader(file, start);
  if (!format) throw new AudioFault('not_audio');
  const frameSizes: number[] = [];
  const seconds = (): number => (frameSizes.length * format.samples) / format.sampleRate;
  const endsWhole = walkFrames(file, start, readAdtsHeader, (frame) => {
    frameSizes.push(frame.bytes - frame.headerBytes);
    refuseIfTooLong(seconds());
  });
  if (!endsWhole) throw new AudioFault('cut_short');

  const output = openSync(outputPath, 'w', 0o600);
  try {
    writeSync(output, m4aHeader(format, frameSizes));
    walkFrames(file, start, readAdtsHeader, ({ bytes, headerBytes }, position) =>
      writeSync(output, file.read(position + headerBytes, bytes - headerBytes)),
    );
  } finally {
    closeSync(output);
  }
  return { path: outputPath, seconds: seconds() };
}
