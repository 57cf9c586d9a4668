import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { refusalFor } from '../failures';
import { openEmbedded } from './database';

test('the embedded database comes back by itself after its log has run out of room', async () => {
  const disk = await mkdtemp(path.join(tmpdir(), 'small-disk-'));
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', disk]);
  onTestFinished(async () => {
    execFileSync('umount', ['--lazy', disk]);
    await rm(disk, { recursive: true });
  });
  const { pool, close } = await openEmbedded({ folder: path.join(disk, 'database') });
  await pool.query('create table kept as select 1 as n');

  await expect(writeFile(path.join(disk, 'filler'), Buffer.alloc(160 * 1024 * 1024))).rejects.toThrow(
    'ENOSPC',
  );
  const fillLog = `select pg_logical_emit_message(true, 'filler', repeat('x', 40000000))`;
  await expect(pool.query(fillLog)).rejects.toThrow('No space left');
  await expect
    .poll(() => pool.query('select 1').catch((error) => refusalFor(error).code))
    .toBe('storage_full');

  await rm(path.join(disk, 'filler'));
  expect((await pool.query('update kept set n = n + 1 returning n')).rows).toEqual([{ n: 2 }]);
  await close();
});
