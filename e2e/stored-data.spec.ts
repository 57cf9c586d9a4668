import { createReadStream, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { checkArchive } from '../server/src/backup/archive';
import { restoreArchive } from '../server/src/backup/restore';
import { toneMp3 } from '../server/testing/audio';
import { Caller } from '../server/testing/caller';
import { TEST_SECRET_KEY } from '../server/testing/test-server';
import { RELEASES, SAMPLE, serveFolder, unpackFolder } from './stored-data/stored-data';
import { phone } from './support/browser';

async function restore(file: string, dataDir: string) {
  const secretKeys = [TEST_SECRET_KEY];
  const facts = await checkArchive(createReadStream(file), secretKeys);
  await restoreArchive(async () => createReadStream(file), facts, { secretKeys, dataDir });
}

for (const release of readdirSync(RELEASES)) {
  for (const [source, open] of [
    ['data-folder.tar.br', unpackFolder],
    ['practice.backup', restore],
  ] as const) {
    test(`release ${release}: its ${source} opens, and takes a device’s unsynced work`, async ({
      browser,
    }, info) => {
      const stored = (name: string) => path.join(RELEASES, release, name);
      const facts = JSON.parse(await readFile(stored('facts.json'), 'utf8'));
      await open(stored(source), info.outputPath('data'));
      const server = await serveFolder(info.outputPath('data'));
      server.clock.set(facts.openAt);
      const practitioner = new Caller(server.url, facts.practitionerToken);
      const client = new Caller(server.url, facts.clientToken);
      const journal = async () =>
        (await client.get(`/clients/${facts.clientProfileId}/reflections`)).reflections
          .map(({ body }: any) => body)
          .sort();

      try {
        expect(await practitioner.get(`/bookings/${facts.bookingId}/note`)).toMatchObject({
          body: SAMPLE.note,
        });
        expect(await practitioner.get(`/assignments/${facts.assignmentId}`)).toMatchObject({
          status: 'completed',
        });
        expect((await client.get(`/conversations/${facts.clientProfileId}`)).messages).toMatchObject([
          { body: SAMPLE.message },
        ]);
        const audio = await fetch((await client.get(`/media/${facts.mediaKey}`)).url);
        expect(Buffer.from(await audio.arrayBuffer()).equals(toneMp3(3))).toBe(true);
        expect(await journal()).toEqual([SAMPLE.reflection]);

        const device = JSON.parse(String(brotliDecompressSync(await readFile(stored('device.json.br')))));
        const storageState = { cookies: [], origins: [{ ...device, origin: server.url }] };
        const page = await browser.newPage({ ...phone, serviceWorkers: 'block', storageState });
        await page.goto(`${server.url}/app/`);
        await expect.poll(journal).toEqual([SAMPLE.reflection, SAMPLE.unsynced].sort());
        await page.close();
      } finally {
        await server.close();
      }
    });
  }
}
