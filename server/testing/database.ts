import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { type Database, openEmbedded, openPostgres } from '../src/platform/database/database';
import { migratedSnapshot } from './snapshot';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: in memory, or on the PostgreSQL at TEST_DATABASE_URL, whose user may create databases. */
export async function openTestDatabase(): Promise<Database & { url?: string }> {
  const cluster = process.env.TEST_DATABASE_URL;
  if (!cluster) return openEmbedded({ snapshot: await migratedSnapshot() });

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(cluster, `create database ${name}`);
  const url = Object.assign(new URL(cluster), { pathname: name }).href;
  const database = openPostgres(url);
  return {
    ...database,
    url,
    async close() {
      await database.close();
      await administer(cluster, `drop database ${name} with (force)`);
    },
  };
}
