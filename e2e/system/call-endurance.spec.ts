import type { Page } from '@playwright/test';
import { button, expectVideoAndSound } from '../support/call';
import { arrangeSession, openings, watchForBanner } from '../support/call-session';
import { expect, test } from '../support/fixtures';

const CALLS = 20;
const QUIET_CALL_MS = 5 * 60_000;

/** Runs in the page. Counts open sockets, intervals, and timeouts short enough to be a loop's. */
function countLeftovers() {
  const timers = new Set<number>();
  const sockets = new Set<WebSocket>();
  const { setTimeout, setInterval, clearTimeout } = window;
  const clear = (id: number) => {
    timers.delete(id);
    clearTimeout(id);
  };
  Object.assign(window, {
    clearTimeout: clear,
    clearInterval: clear,
    setInterval(...args: Parameters<Window['setInterval']>) {
      const id = setInterval(...args);
      timers.add(id);
      return id;
    },
    setTimeout(run: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) {
      const id: number = setTimeout(() => (timers.delete(id), run(...args)), ms);
      if (ms <= 1000) timers.add(id);
      return id;
    },
    WebSocket: class extends WebSocket {
      constructor(...args: ConstructorParameters<typeof WebSocket>) {
        super(...args);
        sockets.add(this);
        this.addEventListener('close', () => sockets.delete(this));
      }
    },
    leftovers: () => ({ timers: timers.size, sockets: sockets.size }),
  });
}
const leftovers = (page: Page) => page.evaluate<{ timers: number; sockets: number }>('leftovers()');

async function heapBytes(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('HeapProfiler.collectGarbage');
  return (await devtools.send('Runtime.getHeapUsage')).usedSize;
}

async function twentyCalls({ hers, his, talk }: Awaited<ReturnType<typeof arrangeSession>>) {
  const pages = [hers, his];
  for (const page of pages) await page.addInitScript(countLeftovers);

  async function bothLeave() {
    await button(his, 'Leave').click();
    await button(hers, 'Leave').click();
    await button(hers, 'Step out').click();
    for (const page of pages) {
      await expect.poll(() => openings(page)).toMatchObject({ liveDevices: 0, peersOpen: 0 });
      await expect.poll(async () => (await leftovers(page)).sockets).toBe(1);
      await button(page, 'Rejoin').waitFor();
    }
  }

  // The first call loads code that stays, so growth is measured from its end.
  await talk();
  await bothLeave();
  const heaps = await Promise.all(pages.map(heapBytes));
  const before = await Promise.all(pages.map(leftovers));
  for (let call = 0; call < CALLS; call++) {
    for (const page of pages) await button(page, 'Rejoin').click();
    await expectVideoAndSound(...pages);
    await bothLeave();
  }
  for (const [index, page] of pages.entries()) {
    await expect.poll(async () => (await leftovers(page)).timers).toBeLessThanOrEqual(before[index]!.timers);
    const growth = (await heapBytes(page)) - heaps[index]!;
    console.log(`After ${CALLS} calls the heap has grown by ${(growth / 1e6).toFixed(1)} MB`);
    expect(growth).toBeLessThan(10e6);
  }
}

// One test, so that the twenty calls can fill the five minutes of the other.
test('five minutes of mute and camera-off raise no banner, and twenty calls leave nothing open', async ({
  server,
  newDevice,
}) => {
  test.setTimeout(12 * 60_000);
  const quiet = await arrangeSession(server, newDevice);
  const pages = [quiet.hers, quiet.his];
  await quiet.talk();
  const bannersSeen = await Promise.all(pages.map(watchForBanner));
  const fiveMinutes = quiet.his.waitForTimeout(QUIET_CALL_MS);
  for (const page of pages) {
    await button(page, 'Mute').click();
    await button(page, 'Turn camera off').click();
  }

  await twentyCalls(await arrangeSession(server, newDevice));

  await fiveMinutes;
  for (const page of pages) {
    await button(page, 'Unmute').click();
    await button(page, 'Turn camera on').click();
  }
  await expectVideoAndSound(...pages);
  expect(await Promise.all(bannersSeen.map((seen) => seen()))).toEqual([false, false]);
});
