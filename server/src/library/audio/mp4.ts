import { AudioFault } from './faults';
import type { FileWindow } from './file-window';

interface Box {
  type: string;
  /** Of the contents, after the box's own header. */
  start: number;
  end: number;
}

const wordAt = (file: FileWindow, position: number): number => file.read(position, 4).readUInt32BE(0);

function* boxesIn(file: FileWindow, parent: Box): Generator<Box> {
  for (let position = parent.start; position + 8 <= parent.end;) {
    const size = wordAt(file, position);
    const type = file.text(position + 4, 4);
    const start = position + (size === 1 ? 16 : 8);
    const length = size === 1 ? Number(file.read(position + 8, 8).readBigUInt64BE(0)) : size;
    const end = size === 0 ? parent.end : position + length;
    if (end > parent.end && ['moov', 'moof', 'mdat'].includes(type)) throw new AudioFault('cut_short');
    // Anything else that does not fit is a tag that some program appended.
    if (end > parent.end || end < start) return;
    yield { type, start, end };
    position = end;
  }
}

function* boxesAt(file: FileWindow, parent: Box, path: string): Generator<Box> {
  const [type, ...rest] = path.split('/');
  for (const child of boxesIn(file, parent)) {
    if (child.type !== type) continue;
    if (rest.length) yield* boxesAt(file, child, rest.join('/'));
    else yield child;
  }
}

function boxAt(file: FileWindow, parent: Box, path: string): Box {
  const [found] = boxesAt(file, parent, path);
  if (!found) throw new AudioFault('damaged_audio');
  return found;
}

function tableTicks(file: FileWindow, track: Box): number {
  const { start, end } = boxAt(file, track, 'mdia/minf/stbl/stts');
  let ticks = 0;
  for (let entry = start + 8; entry + 8 <= end; entry += 8)
    ticks += wordAt(file, entry) * wordAt(file, entry + 4);
  return ticks;
}

/** A browser's recorder writes fragments, each with its own timing, and leaves the main table empty. */
function fragmentTicks(file: FileWindow, root: Box): number {
  const [defaults] = boxesAt(file, root, 'moov/mvex/trex');
  if (!defaults) return 0;
  let ticks = 0;
  for (const fragment of boxesAt(file, root, 'moof/traf')) {
    const header = boxAt(file, fragment, 'tfhd').start;
    const flags = wordAt(file, header);
    const usualAt = flags & 8 ? header + 8 + (flags & 1 ? 8 : 0) + (flags & 2 ? 4 : 0) : defaults.start + 12;
    const usual = wordAt(file, usualAt);
    for (const run of boxesAt(file, fragment, 'trun')) {
      const fields = wordAt(file, run.start);
      const bytesFor = (...bits: number[]): number => 4 * bits.filter((bit) => fields & bit).length;
      const stride = bytesFor(0x100, 0x200, 0x400, 0x800);
      if (!(fields & 0x100)) ticks += wordAt(file, run.start + 4) * usual;
      else
        for (let at = run.start + 8 + bytesFor(1, 4); at < run.end; at += stride) ticks += wordAt(file, at);
    }
  }
  return ticks;
}

/** The length of a file that phones play as it is, or null for one to convert: a video, or not AAC. */
export function measureMp4(file: FileWindow): number | null {
  const root = { type: 'file', start: 0, end: file.size };
  const present = new Set([...boxesIn(file, root)].map(({ type }) => type));
  // Photos from phones (HEIC, AVIF) use the same container.
  if (present.has('meta') && !present.has('moov')) throw new AudioFault('not_audio');
  if (!present.has('moov') || !present.has('mdat')) throw new AudioFault('cut_short');

  const tracks = [...boxesAt(file, root, 'moov/trak')];
  const kinds = tracks.map((track) => file.text(boxAt(file, track, 'mdia/hdlr').start + 8, 4));
  const sound = tracks[kinds.indexOf('soun')];
  if (!sound) throw new AudioFault('not_audio');
  const codec = file.text(boxAt(file, sound, 'mdia/minf/stbl/stsd').start + 12, 4);
  if (codec !== 'mp4a' || kinds.includes('vide')) return null;

  const timing = boxAt(file, sound, 'mdia/mdhd').start;
  const ticksPerSecond = wordAt(file, timing + (wordAt(file, timing) >>> 24 === 1 ? 20 : 12));
  return (tableTicks(file, sound) + fragmentTicks(file, root)) / ticksPerSecond;
}
