import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Config } from '../src/platform/config';
import { type ServerParts, startServer } from '../src/server';
import { Caller } from './caller';
import { TestClock } from './clock';
import { openTestDatabase } from './database';
import { startMailbox } from './mailbox';

export const TEST_SECRET_KEY = 'a key for tests only, which protects nothing';

/** The real server on loopback, with an empty database, a clock that tests set, and a mailbox. */
export async function startTestServer(settings: Partial<Config> = {}, parts: ServerParts = {}) {
  const [mailbox, database, dataDir] = await Promise.all([
    startMailbox(),
    parts.database ?? openTestDatabase(),
    mkdtemp(path.join(tmpdir(), 'hypnotherapy-')),
  ]);
  const clock = new TestClock();
  const config: Config = {
    mode: 'real',
    host: '127.0.0.1',
    port: 0,
    publicUrl: '',
    dataDir,
    databaseUrl: (database as { url?: string }).url,
    secretKeys: [TEST_SECRET_KEY],
    smtpUrl: mailbox.url,
    mailFrom: 'practice@example.com',
    ownerEmails: ['*'],
    payments: 'test',
    logLevel: 'error',
    ...settings,
  };
  const running = await startServer(config, { clock, ...parts, database });
  const url = `http://${config.host}:${running.port}`;
  config.publicUrl ||= url;
  return {
    ...running,
    url,
    clock,
    mailbox,
    /** Outside row security, to arrange and to inspect. */
    db: database.db,
    stranger: new Caller(url),
    /** Runs every job that is due by the clock, mail included. */
    runJobs: running.jobs.drain,
    async close() {
      await running.close();
      await mailbox.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
