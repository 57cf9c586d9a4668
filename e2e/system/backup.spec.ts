import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openDatabase } from '../../server/src/platform/database/database';
import { addActivity, assignItem } from '../../server/testing/assignments';
import { publishForm } from '../../server/testing/forms';
import { expect, test } from './support/fixtures';
import type { Installation } from './support/installation';
import { Ledger } from './support/ledger';
import { at, openPractice } from './support/practice';

/** Every row of every table, read without the backup's own code. */
async function allRows({ settings }: Installation) {
  const database = await openDatabase({ dataDir: settings.DATA_DIR!, databaseUrl: settings.DATABASE_URL });
  const tables = await database.pool.query(`select tablename from pg_tables where schemaname = 'public'`);
  const rows: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const stored = await database.pool.query(
      `select to_jsonb(stored.*)::text as json from "${tablename}" stored`,
    );
    rows[tablename] = stored.rows.map(({ json }) => json).sort();
  }
  await database.close();
  return rows;
}

async function succeed(installation: Installation, ...args: string[]) {
  const { code, output } = await installation.command(args);
  expect(code, output).toBe(0);
  return output;
}

test('a backup under load moves a practice from embedded to PostgreSQL and S3, and back', async ({
  install,
  postgres,
  s3,
}) => {
  test.setTimeout(600_000);
  const first = await install();
  const { SECRET_KEY } = first.settings as { SECRET_KEY: string };
  const server = await first.serve();
  const practice = await openPractice(server.url, first.mailbox);
  const booking = await practice.bookSoon();
  await assignItem(practice.practitioner, practice.client, await addActivity(practice.practitioner));
  await publishForm(practice.practitioner);
  const ledger = new Ledger(practice);

  async function backUpUnderLoad(installation: Installation, url: string, writes: Ledger) {
    await writes.start(url);
    await writes.untilMore(120);
    const acknowledged = writes.copy();
    const file = join(installation.folder, 'live.backup');
    expect(await succeed(installation, 'backup', file)).toMatch(
      /Writing: .*Checking: .*\d+ records and [1-9]\d* files/s,
    );
    await writes.stop();
    expect(writes.count).toBeGreaterThan(acknowledged.count);
    expect(writes.refusals).toEqual([]);
    return { file, acknowledged };
  }

  const embedded = await backUpUnderLoad(first, server.url, ledger);
  expect((await readFile(embedded.file)).includes('Sam Okafor')).toBe(false);
  const second = await install({ SECRET_KEY, DATABASE_URL: postgres.url, ...s3.settings });
  expect(await succeed(second, 'restore', embedded.file)).toContain('Restoring: ');
  const moved = await second.serve();
  expect(await embedded.acknowledged.missingAt(moved.url)).toEqual([]);
  expect(await at(moved.url, practice.client).get(`/bookings/${booking.id}`)).toMatchObject({
    status: 'confirmed',
  });

  const onPostgres = await backUpUnderLoad(second, moved.url, embedded.acknowledged);
  const third = await install({ SECRET_KEY });
  await succeed(third, 'restore', onPostgres.file);
  const back = await third.serve();
  expect(await onPostgres.acknowledged.missingAt(back.url)).toEqual([]);

  await test.step('at rest, every row of every table is the same', async () => {
    await back.kill('SIGTERM');
    const file = join(third.folder, 'stopped.backup');
    await succeed(third, 'backup', file);
    const fourth = await install({ SECRET_KEY, DATABASE_URL: await postgres.createDatabase() });
    await succeed(fourth, 'restore', file);
    const original = await allRows(third);
    expect(original.messages!.length).toBeGreaterThan(50);
    expect(await allRows(fourth)).toEqual(original);

    const again = await fourth.command(['restore', embedded.file]);
    expect(again).toMatchObject({ code: 1, output: expect.stringContaining('never overwrites') });
    expect(await allRows(fourth)).toEqual(original);
  });

  await test.step('a wrong key or a damaged file is refused before anything is written', async () => {
    const fresh = await install();
    expect((await fresh.command(['restore', embedded.file])).output).toContain('SECRET_KEY is not the key');
    await writeFile(join(fresh.folder, 'cut.backup'), (await readFile(embedded.file)).subarray(0, -100));
    expect((await fresh.command(['restore', 'cut.backup'], { SECRET_KEY })).output).toContain(
      'damaged or incomplete',
    );
    expect((await fresh.command(['backup'])).output).toContain('There is no practice in');
    expect(await readdir(fresh.folder)).toEqual(['cut.backup', 'turnserver.conf']);
    expect((await first.command(['backup', embedded.file])).output).toContain('already exists');
  });
});
