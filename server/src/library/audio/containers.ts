import type { FileWindow } from './file-window';

/** A format that ffmpeg converts. */
export interface Container {
  /** ffmpeg is always told the format, so that no upload is ever read as a playlist of other files. */
  demuxer: string;
  /** Tested against the first bytes, read as Latin-1. */
  signature: RegExp;
  /** Whether the file ends before its own structure does. */
  isCutShort?: (file: FileWindow, start: number) => boolean;
}

/** Recorders that write to a stream cannot go back to fill in a size, and leave one near 2 or 4 GB. */
const isPlaceholder = (size: number): boolean => size >= 0x7f000000;

function soundChunkOverruns(file: FileWindow, start: number, name: string, order: 'LE' | 'BE'): boolean {
  for (let position = start + 12; position + 8 <= file.size;) {
    const size = file.read(position + 4, 4)[`readUInt32${order}`](0);
    if (file.text(position, 4) === name) return !isPlaceholder(size) && position + 8 + size > file.size + 8;
    position += 8 + size + (size % 2);
  }
  return true;
}

function lastOggPageOverruns(file: FileWindow, start: number): boolean {
  let position = start;
  while (file.text(position, 4) === 'OggS') {
    const segments = file.read(position + 26, 1)[0] ?? 0;
    position += 27 + segments + file.read(position + 27, segments).reduce((sum, size) => sum + size, 0);
  }
  return position > file.size;
}

function asfDataOverruns(file: FileWindow, start: number): boolean {
  const objectEnd = (position: number): number =>
    position + 24 > file.size ? Infinity : position + Number(file.read(position + 16, 8).readBigUInt64LE(0));
  return objectEnd(objectEnd(start)) > file.size;
}

export const containers: Container[] = [
  {
    demuxer: 'wav',
    signature: /^(RIFF|RF64).{4}WAVE/s,
    isCutShort: (file, start) => soundChunkOverruns(file, start, 'data', 'LE'),
  },
  {
    demuxer: 'aiff',
    signature: /^FORM.{4}AIF[FC]/s,
    isCutShort: (file, start) => soundChunkOverruns(file, start, 'SSND', 'BE'),
  },
  { demuxer: 'ogg', signature: /^OggS/, isCutShort: lastOggPageOverruns },
  { demuxer: 'asf', signature: /^0&\xb2u\x8ef\xcf/, isCutShort: asfDataOverruns },
  // A cut in either of these shows only in decoding.
  { demuxer: 'flac', signature: /^fLaC/ },
  { demuxer: 'matroska', signature: /^.E\xdf\xa3/s },
];
