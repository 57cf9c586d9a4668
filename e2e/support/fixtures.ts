import AxeBuilder from '@axe-core/playwright';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../server/testing/test-server';
import { phone } from './browser';

// The browser itself logs each refused request and lost connection. Tests cause those on purpose.
const BROWSER_NETWORK_NOTICE =
  /^Failed to load resource: (the server responded with a status of 4|net::)|^WebSocket connection to/;

/** Lists a device's console errors, uncaught errors and requests to any host but the server. */
export function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NETWORK_NOTICE.test(message.text()))
      faults.push(message.text());
  });
  context.on('weberror', (failure) => faults.push(failure.error().stack ?? failure.error().message));
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== serverUrl) faults.push(`A request went to ${origin}`);
  });
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`))).toEqual(
    [],
  );
}

interface Fixtures {
  server: TestServer;
  /** A page on a phone of its own. A fault on it fails the test, as does a serious axe finding on its last screen. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.close();
  },

  async newDevice({ browser, server }, use, testInfo) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({
        ...phone,
        baseURL: server.url,
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      watchForFaults(context, server.url, faults);
      return context.newPage();
    });
    try {
      expect(faults).toEqual([]);
      const pages = contexts
        .flatMap((context) => context.pages())
        .filter((page) => page.url().startsWith(server.url));
      if (testInfo.status === 'passed') for (const page of pages) await expectAccessible(page);
    } finally {
      await Promise.all(contexts.map((context) => context.close()));
    }
  },

  page: async ({ newDevice }, use) => use(await newDevice()),
});

export { expect };
