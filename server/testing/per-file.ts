import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer } from './test-server';

/** One server for a Vitest file. Each test makes its own practice, and begins at the real time. */
export function serverForFile(...options: Parameters<typeof startTestServer>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(...options)));
  beforeEach(() => server.clock.set(new Date().toISOString()));
  afterAll(() => server.close());
  return server;
}
