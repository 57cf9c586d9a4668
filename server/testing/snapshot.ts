import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createPgConfig } from '@electric-sql/pglite/node-postgres';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { openMemoryPglite } from '../src/platform/database/durable-pglite';
import { migrate, readMigrations } from '../src/platform/database/migrate';

const CACHE = fileURLToPath(new URL('../../node_modules/.cache/databases', import.meta.url));

export const schemaFingerprint = (): string =>
  createHash('sha256').update(JSON.stringify(readMigrations())).digest('hex').slice(0, 16);

/** A tar file of an empty, migrated database. Loading one is several times faster than making one. */
export async function migratedSnapshot(): Promise<string> {
  const file = path.join(CACHE, `${schemaFingerprint()}.tar`);
  if (existsSync(file)) return file;

  const pglite = await openMemoryPglite();
  const pool = new pg.Pool({ ...createPgConfig(pglite), max: 1 });
  await migrate(new Kysely({ dialect: new PostgresDialect({ pool }) }));
  await pool.end();
  await pglite.exec('checkpoint');
  const unfinished = `${file}.${randomUUID()}`;
  await mkdir(CACHE, { recursive: true });
  await writeFile(unfinished, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  await rename(unfinished, file);
  return file;
}
