import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { silentAac, silentWav } from '../../testing/audio';
import { uploadForm } from '../../testing/caller';
import { createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
const folder = mkdtempSync(join(tmpdir(), 'conversion-'));
afterAll(() => rmSync(folder, { recursive: true }));

const ffmpeg = (options: string) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...options.split(' ')], { cwd: folder, maxBuffer: 2 ** 26 });

function tone(options: string) {
  const piped = ffmpeg(`-f lavfi -i sine=440:d=6.5 ${options}`);
  return piped.length > 0 ? piped : readFileSync(join(folder, options.split(' ').at(-1)!));
}

async function upload(audio: Buffer) {
  const owner = await createPractice(server);
  const item = await owner.post('/recordings', uploadForm({ title: 'Tone' }, audio, 'recording'));
  const stored = join(server.platform.config.dataDir, 'media', item.mediaKey);
  const decoded = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-xerror',
    '-i',
    stored,
    ...'-ac 1 -ar 8000 -f s8 -'.split(' '),
  ]);
  return {
    item,
    seconds: decoded.length / 8000,
    peak: Math.max(...new Int8Array(decoded.subarray(8000, 9000))),
  };
}

test.each([
  ['WAV', 'tone.wav'],
  ['surround WAV at 96 kHz', '-ac 6 -ar 96000 -c:a pcm_s24le surround.wav'],
  ['AIFF', 'tone.aiff'],
  ['FLAC', 'tone.flac'],
  ['Ogg Vorbis', '-c:a libvorbis tone.ogg'],
  ['Ogg Opus', 'tone.opus'],
  ['WebM', 'tone.webm'],
  ['WebM with no duration, as from a browser', '-f webm -'],
  ['WMA', 'tone.wma'],
  ['lossless M4A', '-c:a alac lossless.m4a'],
  ['M4A with its index last', 'tone.m4a'],
  [
    'fragmented M4A, as from a browser',
    '-movflags frag_keyframe+empty_moov -frag_duration 1000000 parts.m4a',
  ],
  ['a video', '-f lavfi -i color=d=6.5:s=32x32 video.mp4'],
  ['MP3 at 8 kHz, where padding is long', '-ar 8000 tone.mp3'],
])('%s is stored playable with its true length, and refused when cut short', async (_name, options) => {
  const audio = tone(options);
  const { item, seconds, peak } = await upload(audio);
  expect(Math.abs(item.durationMs - 6500)).toBeLessThan(150);
  expect(Math.abs(seconds - 6.5)).toBeLessThan(0.15);
  expect(peak).toBeGreaterThan(5);
  await expect(upload(audio.subarray(0, Math.floor(audio.length * 0.7)))).rejects.toThrow('cut short');
});

test('the M4A and MP3 headers that the server writes itself are read by another decoder', async () => {
  expect((await upload(silentAac(8))).seconds).toBeCloseTo(8, 1);
  expect((await upload(tone('-q:a 5 -write_xing 0 bare.mp3'))).seconds).toBeCloseTo(6.5, 0);
});

test('a silent film is not audio, and an empty WAV is empty', async () => {
  ffmpeg('-f lavfi -i color=d=1:s=32x32 film.webm');
  await expect(upload(readFileSync(join(folder, 'film.webm')))).rejects.toThrow('not audio');
  await expect(upload(silentWav(0))).rejects.toThrow('empty');
});
