import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { parseFile } from 'music-metadata';
import { afterAll, describe, expect, test } from 'vitest';
import { mp3Frame, silentAac, silentM4a, silentMp3, silentWav } from '../../../testing/audio';
import { examineAudio, type PlayableAudio } from './examine';

const folder = mkdtempSync(join(tmpdir(), 'examine-'));
const upload = join(folder, 'upload');
afterAll(() => rmSync(folder, { recursive: true }));

function examine(...parts: Buffer[]) {
  writeFileSync(upload, Buffer.concat(parts));
  return examineAudio(upload, join(folder, 'spare'));
}

async function playable(...parts: Buffer[]): Promise<PlayableAudio> {
  const result = await examine(...parts);
  expect(result).toHaveProperty('playable');
  return (result as { playable: PlayableAudio }).playable;
}

/** A 2 MB tag whose picture happens to hold MP3 frames. */
const coverArt = Buffer.concat([
  Buffer.from('ID3\x03\0\0\x01\0\0\0', 'latin1'),
  Buffer.alloc(2 ** 21, mp3Frame()),
]);

function headerPromising(seconds: number) {
  const frame = mp3Frame({ kbps: 64 });
  frame.write('Xing\0\0\0\x01', 13, 'latin1');
  frame.writeUInt32BE(Math.round(seconds / 0.024), 21);
  return frame;
}

describe('duration', () => {
  test.each([
    ['an MP3', [silentMp3(60)], 'mp3'],
    ['an MP3 behind cover art', [coverArt, silentMp3(60)], 'mp3'],
    [
      'an MP3 with padding and a closing tag',
      [Buffer.alloc(500), silentMp3(60), Buffer.from('TAG'.padEnd(128))],
      'mp3',
    ],
    ['two tagged MP3s joined', [coverArt, silentMp3(30), coverArt, silentMp3(30)], 'mp3'],
    ['an M4A', [silentM4a(60)], 'm4a'],
  ])('%s is measured and kept as it is', async (_name, parts, extension) => {
    expect(await playable(...parts)).toEqual({ path: upload, extension, seconds: expect.closeTo(60, 1) });
  });

  test.each([
    ['a variable bit rate and no header', [Buffer.alloc(4800, mp3Frame({ kbps: 64 })), silentMp3(59.4)]],
    ['a header that counts half of it', [headerPromising(30), silentMp3(60)]],
  ])('an MP3 with %s is given a header that players can trust', async (_name, parts) => {
    const { path, seconds } = await playable(...parts);
    expect(seconds).toBeCloseTo(60, 1);
    expect(path).not.toBe(upload);
    expect((await parseFile(path)).format.duration).toBeCloseTo(60, 1);
    expect(await playable(readFileSync(path))).toMatchObject({ path: upload, seconds });
  });

  test('raw AAC becomes an M4A', async () => {
    const { path, extension } = await playable(silentAac(60));
    expect(extension).toBe('m4a');
    expect((await parseFile(path)).format).toMatchObject({ codec: 'MPEG-4/AAC', duration: 60 });
  });

  test('a WAV is passed on for conversion', async () => {
    expect(await examine(silentWav(1))).toMatchObject({ convert: { demuxer: 'wav' } });
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', Buffer.alloc(0), 'empty_file'],
    ['a document', Buffer.from('%PDF-1.7\n'.repeat(500)), 'not_audio'],
    ['a playlist', Buffer.from('#EXTM3U\n#EXTINF:10,\nother.mp3\n'), 'not_audio'],
    ['an MP3 cut inside a frame', silentMp3(10).subarray(0, -40), 'cut_short'],
    ['an MP3 cut inside a header', silentMp3(10).subarray(0, -94), 'cut_short'],
    ['an MP3 cut between frames', Buffer.concat([headerPromising(60), silentMp3(50)]), 'cut_short'],
    ['an MP3 cut inside its cover art', coverArt.subarray(0, 5000), 'cut_short'],
    ['an M4A cut in its sound', silentM4a(10).subarray(0, -100), 'cut_short'],
    ['an M4A cut in its index', silentM4a(10).subarray(0, 600), 'cut_short'],
    ['a cut AAC', silentAac(10).subarray(0, -2), 'cut_short'],
    ['a cut WAV', silentWav(2).subarray(0, 20_000), 'cut_short'],
  ])('%s', async (_name, file, fault) => {
    expect(await examine(file)).toEqual({ fault });
  });

  test('four hours is the limit', async () => {
    expect((await playable(silentM4a(4 * 3600))).seconds).toBeCloseTo(4 * 3600);
    expect(await examine(silentM4a(4 * 3600 + 5))).toEqual({ fault: 'too_long' });
  });

  test('a file with any bytes changed gets an answer, never a crash', async () => {
    const files = [silentMp3(0.2), silentM4a(0.2), silentAac(0.2), silentWav(0.01)];
    const changes = fc.array(fc.tuple(fc.nat(700), fc.constantFrom(0, 1, 127, 255)), { maxLength: 6 });
    const property = fc.asyncProperty(fc.constantFrom(...files), changes, async (original, edits) => {
      const file = Buffer.from(original);
      for (const [position, byte] of edits) file[position % file.length] = byte;
      expect(Object.keys(await examine(file))).toHaveLength(1);
    });
    await fc.assert(property, { seed: 5, numRuns: 400 });
  });
});
