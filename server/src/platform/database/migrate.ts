import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { MIGRATIONS_DIR } from '../paths';
import { SetupError } from '../refusal';
import type { Db } from './database';

/** Each migration's SQL by name, in the order in which they run. */
export function readMigrations(): [name: string, script: string][] {
  return readdirSync(MIGRATIONS_DIR)
    .filter((file) => file.endsWith('.sql'))
    .sort()
    .map((file) => [path.parse(file).name, readFileSync(path.join(MIGRATIONS_DIR, file), 'utf8')]);
}

/**
 * Applies what is missing, in one transaction and under a lock, so that servers can start together.
 * A restore applies `only` its backup's migrations, and has `fill` run in the transaction of the last.
 */
export async function migrate(
  db: Db,
  only?: string[],
  fill?: (transaction: Db) => Promise<void>,
): Promise<void> {
  const scripts = readMigrations().filter(([name]) => only?.includes(name) ?? true);
  const migrations = scripts.map(([name, script], index): [string, Migration] => [
    name,
    {
      async up(transaction) {
        await sql.raw(script).execute(transaction);
        if (index === scripts.length - 1) await fill?.(transaction);
      },
    },
  ]);
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    migrationTableSchema: 'migrations',
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
  }).migrateToLatest();
  if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
    throw new SetupError(`This database was made by a later release, or another build (${error.message}).`);
  }
  if (error) throw error;
}
