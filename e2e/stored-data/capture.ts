// Keeps what this release stores, for every later release to open. Run it once, just before a release:
//   npm run build && npx tsx e2e/stored-data/capture.ts
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { HOUR, shift } from '@hypno/contract/time';
import { chromium } from '@playwright/test';
import { writeArchive } from '../../server/src/backup/archive';
import { addRecording, assignItem, listenTo } from '../../server/testing/assignments';
import { arrangeBooking } from '../../server/testing/bookings';
import { addClient, createPractice } from '../../server/testing/people';
import { signInTab } from '../support/app';
import { launchOptions, phone } from '../support/browser';
import { packFolder, RELEASES, SAMPLE, serveFolder } from './stored-data';

const { version } = JSON.parse(await readFile('package.json', 'utf8'));
const release = path.join(RELEASES, version);
const dataDir = await mkdtemp(path.join(tmpdir(), 'stored-data-'));
const server = await serveFolder(dataDir);
const now = server.clock.now();

const practitioner = await createPractice(server);
const client = await addClient(server, practitioner);
const clientProfileId = client.profileId;
const booking = await arrangeBooking(server, client);
await practitioner.put(`/bookings/${booking.id}/note`, { body: SAMPLE.note, version: { desk: 1 } });
await client.put(`/reflections/${randomUUID()}`, {
  clientProfileId,
  body: SAMPLE.reflection,
  version: { tablet: 1 },
  writtenAt: now,
});
const { conversation } = await client.get(`/conversations/${clientProfileId}`);
await client.post('/messages', { id: randomUUID(), conversationId: conversation.id, body: SAMPLE.message });
const recording = await addRecording(practitioner, 3);
const assignment = await assignItem(practitioner, client, recording);
await client.post('/listens', listenTo(assignment, server.clock.now(), [[0, 3]]));

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...phone, serviceWorkers: 'block' });
await signInTab(page, client.token, '/reflections', server.url);
await page.getByRole('button', { name: 'Write a reflection' }).click();
const editor = page.getByRole('textbox', { name: 'Reflection' });
await editor.waitFor();
await page.context().setOffline(true);
await editor.fill(SAMPLE.unsynced);
await page.getByText('Saved on this device').waitFor();
await page.getByRole('button', { name: 'Back' }).click();
await page.getByText('Waiting to sync').waitFor();
const [device] = (await page.context().storageState({ indexedDB: true })).origins;
await browser.close();

const facts = {
  // The test sets its clock here, as the tokens end after 30 idle days.
  openAt: shift(now, 2 * HOUR),
  practitionerToken: practitioner.token,
  clientToken: client.token,
  clientProfileId,
  bookingId: booking.id,
  assignmentId: assignment.id,
  mediaKey: recording.mediaKey,
};
const { database, media, config } = server.platform;
await mkdir(release, { recursive: true });
await writeFile(path.join(release, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
await writeFile(path.join(release, 'device.json.br'), brotliCompressSync(JSON.stringify(device)));
await writeFile(path.join(release, 'practice.backup'), writeArchive(database, media, config.secretKeys));
await server.close();
await packFolder(dataDir, path.join(release, 'data-folder.tar.br'));
await rm(dataDir, { recursive: true });
console.log(`Wrote ${release}`);
