import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './database';
import { openDurablePglite } from './durable-pglite';
import { tidyEmbedded } from './upkeep';

const parent = fs.mkdtempSync(path.join(tmpdir(), 'hypnotherapy-'));
const folder = path.join(parent, 'database');
afterAll(() => fs.rmSync(parent, { recursive: true }));

test('each commit is synced to disk before it is acknowledged', async () => {
  const pglite = await openDurablePglite(folder);
  onTestFinished(() => pglite.close());
  await pglite.exec('create table synced (id integer)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => fsync.mockRestore());
  for (let commits = 1; commits <= 5; commits++) {
    await pglite.exec('insert into synced values (1)');
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commits);
  }
});

test('a second process is refused the folder; killing the first mid-write loses nothing it acknowledged', async () => {
  const writer = spawn(process.execPath, ['--import', 'tsx', 'server/testing/database-writer.ts', folder], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void writer.kill('SIGKILL'));
  const acknowledged: number[] = [];
  const lines = createInterface(writer.stdout).on('line', (line) => acknowledged.push(Number(line)));
  await once(lines, 'line');

  await expect(openEmbedded({ folder })).rejects.toThrow(/Another server is using the database/);
  writer.kill('SIGKILL');
  await once(writer, 'close');

  const database = await openEmbedded({ folder });
  onTestFinished(() => database.close());
  const { rows } = await database.pool.query('select count(*) from writes where id = any ($1)', [
    acknowledged,
  ]);
  expect(acknowledged.length).toBeGreaterThan(10);
  expect(rows[0].count).toBe(acknowledged.length);
}, 120_000);

test('upkeep keeps a table that is often rewritten from growing', async () => {
  const database = await openEmbedded({ folder });
  onTestFinished(() => database.close());
  const { pool } = database;
  const size = async () => (await pool.query("select pg_relation_size('churn') as bytes")).rows[0].bytes;
  await pool.query('create table churn as select generate_series(1, 5000) as n');
  const start = await size();
  for (let round = 0; round < 8; round++) {
    await pool.query('update churn set n = n + 1');
    await tidyEmbedded(database);
  }
  expect(await size()).toBeLessThan(start * 3);
});
