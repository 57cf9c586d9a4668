export const AAC_SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000, 7350,
];
export const AAC_FRAME_SAMPLES = 1024;

export interface AacFormat {
  /** MPEG-4 audio object type; 2 is the usual low-complexity profile. */
  objectType: number;
  sampleRate: number;
  channels: number;
}

/** Players read a chunk at a time, so the frames are grouped into chunks of about a second. */
const FRAMES_PER_CHUNK = 48;
const IDENTITY_MATRIX = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000];

function words(values: number[]): Buffer {
  const buffer = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => buffer.writeUInt32BE(value, index * 4));
  return buffer;
}

function box(type: string, ...parts: (Buffer | number[])[]): Buffer {
  const body = Buffer.concat(parts.map((part) => (Array.isArray(part) ? words(part) : part)));
  return Buffer.concat([words([body.length + 8]), Buffer.from(type), body]);
}

function describeAac({ objectType, sampleRate, channels }: AacFormat): Buffer {
  const descriptor = (tag: number, bytes: number[]): number[] => [tag, bytes.length, ...bytes];
  const config = (objectType << 11) | (AAC_SAMPLE_RATES.indexOf(sampleRate) << 7) | (channels << 3);
  const specific = descriptor(5, [config >> 8, config & 0xff]);
  const decoder = descriptor(4, [0x40, 0x15, ...Buffer.alloc(11), ...specific]);
  const esds = box('esds', [0], Buffer.from(descriptor(3, [0, 1, 0, ...decoder, ...descriptor(6, [2])])));
  const fixedPointRate = sampleRate < 0x10000 ? sampleRate * 0x10000 : 0;
  return box('stsd', [0, 1], box('mp4a', [0, 1, 0, 0, (channels << 16) | 16, 0, fixedPointRate], esds));
}

function sampleTable(format: AacFormat, frameSizes: number[], firstOffset: number): Buffer {
  const chunkOffsets: number[] = [];
  let offset = firstOffset;
  frameSizes.forEach((size, index) => {
    if (index % FRAMES_PER_CHUNK === 0) chunkOffsets.push(offset);
    offset += size;
  });
  const lastChunk = [chunkOffsets.length, frameSizes.length % FRAMES_PER_CHUNK || FRAMES_PER_CHUNK, 1];
  const chunkRuns = chunkOffsets.length > 1 ? [2, 1, FRAMES_PER_CHUNK, 1, ...lastChunk] : [1, ...lastChunk];
  return box(
    'stbl',
    describeAac(format),
    box('stts', [0, 1, frameSizes.length, AAC_FRAME_SAMPLES]),
    box('stsc', [0], chunkRuns),
    box('stsz', [0, 0, frameSizes.length], frameSizes),
    box('stco', [0, chunkOffsets.length], chunkOffsets),
  );
}

/** Everything in an M4A file (ISO 14496-12) that comes before its AAC frames. */
export function m4aHeader(format: AacFormat, frameSizes: number[]): Buffer {
  const duration = frameSizes.length * AAC_FRAME_SAMPLES;
  const audioBytes = frameSizes.reduce((sum, size) => sum + size, 0);
  const build = (firstOffset: number): Buffer => {
    const media = box(
      'mdia',
      box('mdhd', [0, 0, 0, format.sampleRate, duration, 0x55c40000]),
      box('hdlr', [0, 0], Buffer.from('soun'), [0, 0, 0, 0]),
      box(
        'minf',
        box('smhd', [0, 0]),
        box('dinf', box('dref', [0, 1], box('url ', [1]))),
        sampleTable(format, frameSizes, firstOffset),
      ),
    );
    const movie = box(
      'moov',
      box(
        'mvhd',
        [0, 0, 0, format.sampleRate, duration, 0x10000, 0x1000000, 0, 0],
        IDENTITY_MATRIX,
        Buffer.alloc(24),
        [2],
      ),
      box('trak', box('tkhd', [3, 0, 0, 1, 0, duration, 0, 0, 0, 0x1000000], IDENTITY_MATRIX, [0, 0]), media),
    );
    const fileType = box('ftyp', Buffer.from('M4A '), [0], Buffer.from('M4A isommp42'));
    return Buffer.concat([fileType, movie, words([audioBytes + 8]), Buffer.from('mdat')]);
  };
  // The table points past the header that holds it, so the header is built once to learn its size.
  return build(build(0).length);
}
