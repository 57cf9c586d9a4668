import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterEach, expect, test, vi } from 'vitest';
import { silentM4a, silentMp3, silentWav } from '../../testing/audio';
import { type Caller, uploadForm } from '../../testing/caller';
import { addClient, addStaff, createPractice } from '../../testing/people';
import { serverForFile } from '../../testing/per-file';

const server = serverForFile();
afterEach(() => vi.unstubAllEnvs());

const upload = (caller: Caller, fields = {}, audio = silentMp3(12.6), name = 'calm.mp3') =>
  caller.post('/recordings', uploadForm({ title: 'Calm', ...fields }, audio, name));
const titles = async (caller: Caller, query = '') =>
  (await caller.get(`/library${query}`)).items.map((item: any) => item.title);
const filesOnDisk = () =>
  readdirSync(server.platform.config.dataDir, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  ).length;

test('a recording is stored with its true length, as what it is and not what it is called', async () => {
  const owner = await createPractice(server);
  const audio = silentM4a(12.6);
  const item = await upload(owner, { title: '  Deep sleep ', ending: 'asleep' }, audio, 'misnamed.mp3');
  expect(item).toMatchObject({ kind: 'recording', title: 'Deep sleep', ending: 'asleep', durationSec: 13 });
  expect(item.durationMs).toBeCloseTo(12_600, -2);
  expect(item.mediaKey).toMatch(/\.m4a$/);

  const served = await fetch((await owner.get(`/media/${item.mediaKey}`)).url);
  expect(served.headers.get('content-type')).toBe('audio/mp4');
  expect(Buffer.from(await served.arrayBuffer())).toEqual(audio);
});

test('a refused upload says why and leaves nothing behind', async () => {
  const owner = await createPractice(server);
  const before = filesOnDisk();
  await expect(upload(owner, {}, Buffer.from('Dear client, '.repeat(99)))).rejects.toThrow(
    '400 That file is not audio',
  );
  await expect(upload(owner, {}, silentM4a(5).subarray(0, -50))).rejects.toThrow(
    '400 That recording is cut short',
  );
  await expect(upload(owner, {}, silentM4a(4.1 * 3600))).rejects.toThrow(
    '413 That recording is over the limit of 4 hours',
  );
  await expect(upload(owner, { title: ' ' })).rejects.toThrow('Enter a title.');
  vi.stubEnv('PATH', server.platform.config.dataDir);
  await expect(upload(owner, {}, silentWav(1))).rejects.toThrow('apt install ffmpeg');

  expect(await titles(owner)).toEqual([]);
  expect(filesOnDisk()).toBe(before);
});

test('a file over 1 GB is refused before it is sent', async () => {
  const { token } = await createPractice(server);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': 1.1e9,
  };
  const sending = request(`${server.url}/recordings`, { method: 'POST', headers });
  sending.flushHeaders();
  const [response] = await once(sending, 'response');
  expect(await json(response)).toMatchObject({ message: expect.stringContaining('over the limit of 1 GB') });
  sending.destroy();
});

test('a personal recording is stored once, and only its practitioner finds it', async () => {
  const owner = await createPractice(server);
  const colleague = await addStaff(server, owner, 'practitioner');
  const [client, other] = [await addClient(server, colleague), await addClient(server, colleague)];
  const personal = { id: randomUUID(), title: 'For Sam', clientProfileId: client.profileId };

  const item = await upload(colleague, personal);
  expect(await upload(colleague, personal)).toEqual(item);
  expect(await titles(colleague, `?clientProfileId=${client.profileId}`)).toEqual(['For Sam']);
  expect(await titles(colleague, `?clientProfileId=${other.profileId}`)).toEqual([]);
  expect(await titles(colleague)).toEqual([]);

  expect(await titles(owner, `?clientProfileId=${client.profileId}`)).toEqual([]);
  for (const outsider of [owner, other])
    await expect(outsider.get(`/media/${item.mediaKey}`)).rejects.toThrow('404');
  await expect(owner.patch(`/library/${item.id}`, { title: 'Mine' })).rejects.toThrow('404');
  await expect(upload(owner, { clientProfileId: client.profileId })).rejects.toThrow('404');
  await expect(colleague.patch(`/library/${item.id}`, { returnToAlertness: true })).rejects.toThrow(
    'A personal recording',
  );
});

test('one recording at a time is the return to alertness, and any client can fetch it', async () => {
  const owner = await createPractice(server);
  const client = await addClient(server, owner);
  const marked = async () => (await client.get('/library/return-to-alertness')).item;
  const first = await upload(owner, { title: 'First', returnToAlertness: 'true' });
  const second = await upload(owner, { title: 'Second' });
  expect(await marked()).toEqual(first);
  await expect(client.get(`/media/${second.mediaKey}`)).rejects.toThrow('404');

  await owner.patch(`/library/${second.id}`, { returnToAlertness: true });
  expect((await marked()).id).toBe(second.id);
  expect(await client.get(`/media/${second.mediaKey}`)).toHaveProperty('url');
  await expect(owner.patch(`/library/${second.id}`, { ending: 'asleep' })).rejects.toThrow('ends awake');

  await owner.patch(`/library/${second.id}`, { archived: true });
  expect(await marked()).toBeNull();
});

test('replacing a recording archives the old one and keeps its audio', async () => {
  const owner = await createPractice(server);
  const old = await upload(owner, { title: 'Old' });
  await upload(owner, { title: 'New', replacesId: old.id }, silentMp3(20));
  expect(await titles(owner)).toEqual(['New']);
  expect((await owner.get('/library?archived=true')).items).toEqual([
    { ...old, archivedAt: expect.any(String) },
  ]);
  expect((await fetch((await owner.get(`/media/${old.mediaKey}`)).url)).status).toBe(200);
});

test('staff write, edit, archive and restore activities; clients do none of it', async () => {
  const owner = await createPractice(server);
  const { id } = await owner.post('/activities', { title: 'Safe place', prompt: 'Describe it.' });
  expect(await owner.patch(`/library/${id}`, { prompt: 'Picture it.', archived: true })).toMatchObject({
    prompt: 'Picture it.',
  });
  expect(await titles(owner)).toEqual([]);
  await owner.patch(`/library/${id}`, { archived: false });
  expect(await titles(owner)).toEqual(['Safe place']);
  await expect(owner.post('/activities', { title: 'Blank', prompt: ' \n' })).rejects.toThrow(
    'what the client is asked',
  );

  const client = await addClient(server, owner);
  await expect(client.get('/library')).rejects.toThrow('403');
  await expect(upload(client)).rejects.toThrow('403');
});
