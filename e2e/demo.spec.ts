import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runDemo } from '../server/src/demo/run-demo';
import { phone } from './support/browser';
import { admit, button, enterWaitingRoom, watchCalls } from './support/call';
import { expect, expectAccessible, test, watchForFaults } from './support/fixtures';
import { mediaCounters } from '../bench/support/call-measures';

test('a newcomer opens the demo in two tabs of one browser, and is in a call', async ({ browser }) => {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'hypnotherapy-demo-'));
  const demo = await runDemo({}, { PORT: '0', DATA_DIR });
  const context = await browser.newContext(phone);
  try {
    const faults: string[] = [];
    watchForFaults(context, demo.platform.config.publicUrl, faults);
    const front = await context.newPage();
    await front.goto(demo.platform.config.publicUrl);
    await expectAccessible(front);

    async function openAs(name: RegExp) {
      const tab = await context.newPage();
      await watchCalls(tab);
      await tab.goto(
        await front.getByRole('link', { name }).evaluate((link: HTMLAnchorElement) => link.href),
      );
      return tab;
    }
    const [client, practitioner] = [await openAs(/the client/), await openAs(/the practitioner/)];
    await button(client, 'Join').click();
    await enterWaitingRoom(client);
    await admit(practitioner, 'Sam Sample');
    for (const tab of [client, practitioner]) {
      await expect.poll(async () => (await mediaCounters(tab)).framesDecoded).toBeGreaterThan(5);
    }
    expect(faults).toEqual([]);
  } finally {
    await context.close();
    await demo.close();
    rmSync(DATA_DIR, { recursive: true });
  }
});

test('a real server has no sample sign-in', async ({ server }) => {
  expect((await server.stranger.request('POST', '/demo/signin', { role: 'client' })).status).toBe(404);
});
