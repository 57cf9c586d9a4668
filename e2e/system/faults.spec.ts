import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { Caller } from '../../server/testing/caller';
import { startMailbox } from '../../server/testing/mailbox';
import { newEmail } from '../../server/testing/people';
import { expect, test } from './support/fixtures';
import type { Installation } from './support/installation';
import { Ledger } from './support/ledger';
import { openPractice } from './support/practice';
import { run } from './support/processes';

async function underLoad(installation: Installation) {
  const server = await installation.serve();
  const practice = await openPractice(server.url, installation.mailbox);
  const ledger = new Ledger(practice);
  await ledger.start(server.url);
  await expect.poll(() => ledger.recordings.size).toBeGreaterThan(0);
  return { server, practice, ledger };
}

const answersOf = ({ refusals }: Ledger) => [
  ...new Set(refusals.map(({ status, code }) => `${status} ${code}`)),
];

test('50 kills during writes, on both databases, lose nothing that was acknowledged', async ({
  install,
  postgres,
}) => {
  test.setTimeout(600_000);
  async function killOften(installation: Installation, kills: number) {
    const { server, ledger } = await underLoad(installation);
    for (let kill = 0; kill < kills; kill++) {
      await ledger.untilMore(2);
      await pause(Math.random() * 200);
      await server.kill();
      // Ages the embedded folder's lock, which a restart would otherwise spend six seconds waiting out.
      if (!installation.settings.DATABASE_URL)
        await utimes(join(installation.settings.DATA_DIR!, 'database.lock'), 0, 0);
      await server.start();
    }
    await ledger.stop();
    expect(await ledger.missingAt(server.url)).toEqual([]);
    expect(answersOf(ledger)).toEqual([]);
  }
  await Promise.all([
    killOften(await install(), 20),
    killOften(await install({ DATABASE_URL: postgres.url }), 30),
  ]);
});

test('while PostgreSQL is down the server says so, and it recovers by itself', async ({
  install,
  postgres,
}) => {
  const { server, practice, ledger } = await underLoad(await install({ DATABASE_URL: postgres.url }));
  for (let restart = 0; restart < 2; restart++) {
    await postgres.crash();
    expect(await practice.client.request('GET', '/me')).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('cannot reach its records') },
    });
    await postgres.start();
    await ledger.untilMore(20);
  }
  await ledger.stop();
  expect(await ledger.missingAt(server.url)).toEqual([]);
  expect(answersOf(ledger)).toEqual(['503 unavailable']);
});

test('in a mail outage sign-in says so, and other mail waits and goes once', async ({ install }) => {
  const installation = await install();
  const server = await installation.serve();
  const { practitioner } = await openPractice(server.url, installation.mailbox);
  const stranger = new Caller(server.url);
  const invited = newEmail();

  await installation.mailbox.close();
  expect(await stranger.request('POST', '/auth/code', { email: invited })).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining('could not send the email') },
  });
  const { code } = await practitioner.post('/invitations', { email: invited });
  await expect.poll(server.daemon.output).toContain('will be retried');

  const mailbox = await startMailbox(Number(new URL(installation.mailbox.url).port));
  expect((await mailbox.next(invited)).text).toContain(code);
  await stranger.post('/auth/code', { email: invited });
  const signInCode = await mailbox.nextCode(invited);
  expect(mailbox.to(invited)).toHaveLength(2);
  await mailbox.close();

  await server.kill('SIGTERM');
  for (const personal of [
    invited,
    code,
    `"${signInCode}"`,
    practitioner.email,
    practitioner.token,
    'Whitlock',
  ]) {
    expect(server.daemon.output()).not.toContain(personal);
  }
});

test('on a full disk writes are refused with the reason, and resume once there is room', async ({
  install,
}) => {
  const installation = await install();
  const disk = installation.settings.DATA_DIR!;
  await mkdir(disk);
  await run('mount', ['-t', 'tmpfs', '-o', 'size=200m', 'tmpfs', disk]);
  try {
    const { server, ledger } = await underLoad(installation);
    await expect(writeFile(join(disk, 'filler'), Buffer.alloc(200 * 1024 * 1024))).rejects.toThrow('ENOSPC');
    await expect.poll(() => ledger.refusals.length, { timeout: 60_000 }).toBeGreaterThan(100);

    await rm(join(disk, 'filler'));
    const recordings = ledger.recordings.size;
    await ledger.untilMore(50);
    await expect.poll(() => ledger.recordings.size).toBeGreaterThan(recordings);
    await ledger.stop();
    // If the database's log happens to fill too, a request that was waiting for it finds it gone.
    expect(answersOf(ledger).filter((answer) => answer !== '503 unavailable')).toEqual(['507 storage_full']);
    expect(await ledger.missingAt(server.url)).toEqual([]);
  } finally {
    await run('umount', ['--lazy', disk]);
  }
});

test('asked to stop, it answers the write under way and exits cleanly', async ({ install }) => {
  const installation = await install();
  const { server, practice, ledger } = await underLoad(installation);
  const socket = await practice.client.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));

  const halves = new TransformStream();
  const body = halves.writable.getWriter();
  const slowWrite = fetch(`${server.url}/activities`, {
    method: 'POST',
    headers: { authorization: `Bearer ${practice.practitioner.token}`, 'content-type': 'application/json' },
    body: halves.readable,
    duplex: 'half',
  } as RequestInit);
  await body.write(Buffer.from('{"title":"Three good moments",'));
  await ledger.untilMore(5);

  const stopped = server.kill('SIGTERM');
  await expect.poll(() => answersOf(ledger), { intervals: [20] }).toEqual(['503 unavailable']);
  await body.write(Buffer.from('"prompt":"What went well?"}'));
  await body.close();
  expect((await slowWrite).status).toBe(200);
  await stopped;
  expect(server.daemon.child.exitCode).toBe(0);
  // Any other reason would stop a device from reconnecting.
  expect(await dropped).toBe('transport close');

  await ledger.stop();
  await server.start();
  expect(await ledger.missingAt(server.url)).toEqual([]);
});
