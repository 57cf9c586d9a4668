import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { MINUTE } from '@hypno/contract/time';
import { expect, test } from 'vitest';
import { toneMp3 } from '../../testing/audio';
import { uploadForm } from '../../testing/caller';
import { addClient, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';
import { storeFile } from '../platform/media/files';

const server = serverForFile();

async function recordingLink() {
  const owner = await createPractice(server);
  const { mediaKey } = await owner.post(
    '/recordings',
    uploadForm({ title: 'Calm' }, toneMp3(120), 'calm.mp3'),
  );
  return { owner, mediaKey, ...(await owner.get(`/media/${mediaKey}`)) };
}

test('a link serves the whole file, and ranges of it', async () => {
  const { url, bytes } = await recordingLink();
  const whole = Buffer.from(await (await fetch(url)).arrayBuffer());
  expect(whole.length).toBe(bytes);
  const part = await fetch(url, { headers: { range: 'bytes=100-199' } });
  expect([part.status, part.headers.get('content-type'), part.headers.get('content-range')]).toEqual([
    206,
    'audio/mpeg',
    `bytes 100-199/${bytes}`,
  ]);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(100, 200));
  expect((await fetch(url, { headers: { range: `bytes=${bytes}-` } })).status).toBe(416);
});

test('a link outlasts its recording, and then expires', async () => {
  const { url } = await recordingLink();
  server.clock.advance(11 * MINUTE);
  expect((await fetch(url)).status).toBe(200);
  server.clock.advance(2 * MINUTE);
  expect((await fetch(url)).status).toBe(410);
});

test('a link opens one file, and ends with its token', async () => {
  const [mine, theirs] = [await recordingLink(), await recordingLink()];
  expect((await fetch(mine.url.replace(mine.mediaKey, theirs.mediaKey))).status).toBe(404);
  await mine.owner.post('/auth/signout');
  expect((await fetch(mine.url)).status).toBe(401);
});

test('a client gets no link to a recording that was not assigned', async () => {
  const { owner, mediaKey } = await recordingLink();
  expect((await (await addClient(server, owner)).request('GET', `/media/${mediaKey}`)).status).toBe(404);
});

test('a secret file is encrypted on disk, and goes again if its record fails', async () => {
  const folder = path.join(server.platform.config.dataDir, 'media');
  const source = { secret: Buffer.from('a signature') };
  const stored = storeFile(
    server.platform,
    { source, extension: 'svg', contentType: 'image/svg+xml' },
    async ({ key }) => {
      throw new Error(`in the clear: ${readFileSync(path.join(folder, key)).includes('a signature')}`);
    },
  );
  await expect(stored).rejects.toThrow('in the clear: false');
  expect(readdirSync(folder).filter((file) => file.endsWith('.svg'))).toEqual([]);
});
