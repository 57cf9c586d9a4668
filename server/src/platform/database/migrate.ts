import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './database';

/** Each migration's SQL by name, in the order in which they run. */
export function readMigrations(): [name: string, script: string][] {
  return readdirSync(MIGRATIONS_DIR)
    .filter((file) => file.endsWith('.sql'))
    .sort()
    .map((file) => [path.parse(file).name, readFileSync(path.join(MIGRATIONS_DIR, file), 'utf8')]);
}

/** Applies what is missing, in one transaction and under a lock, so that servers can start together. */
export async function migrate(db: Db): Promise<void> {
  const migrations = readMigrations().map(([name, script]): [string, Migration] => [
    name,
    { up: async (transaction) => void (await sql.raw(script).execute(transaction)) },
  ]);
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    migrationTableSchema: 'migrations',
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error) throw error;
}
