import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DB } from '../../../generated/tables';
import type { Config } from '../config';
import { columnTypes } from './column-types';
import { type EmbeddedSource, startEmbedded } from './embedded';
import { lockFolder } from './folder-lock';
import { preparedPool } from './prepared-pool';

export type Db = Kysely<DB>;

export interface Database {
  engine: 'embedded' | 'postgres';
  /** Not bound by row security. Embedded, using it inside a transaction waits for ever. */
  db: Db;
  pool: pg.Pool;
  close(): Promise<void>;
}

function connect(engine: Database['engine'], options: pg.PoolConfig): Database {
  const pool = new pg.Pool({ ...options, types: columnTypes });
  // A lost connection fails the query on it, and the pool opens another: neither should end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  const db = new Kysely<DB>({
    dialect: new PostgresDialect({ pool: preparedPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
  return { engine, db, pool, close: () => pool.end() };
}

export function openPostgres(url: string): Database {
  return connect('postgres', {
    connectionString: url,
    options: '-c timezone=UTC -c jit=off',
    connectionTimeoutMillis: 15_000,
  });
}

export async function openEmbedded(source: EmbeddedSource): Promise<Database> {
  const unlock = 'folder' in source ? await lockFolder(source.folder) : undefined;
  const embedded = await startEmbedded(source);
  const database = connect('embedded', embedded.pool);
  return {
    ...database,
    async close() {
      await database.close();
      await embedded.stop();
      await unlock?.();
    },
  };
}

export const embeddedFolder = (dataDir: string): string => path.join(dataDir, 'database');

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Config, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded({ folder: embeddedFolder(dataDir) });
}
