import { chown, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, run, startDaemon, type Daemon } from './processes';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  port: number;
  /** An empty database, as its owner: not a superuser, but with CREATEROLE and CREATEDB. */
  url: string;
  superuserUrl: string;
  /** Makes another empty database with the same owner, and gives its URL. */
  createDatabase(): Promise<string>;
  /** Stops at once and without a checkpoint, so that the next start has to recover. */
  crash(): Promise<void>;
  start(): Promise<void>;
  restart(): Promise<void>;
  /** Stops the cluster and deletes it. */
  stop(): Promise<void>;
}

export async function queryOnce<Row = any>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A throwaway cluster on a free loopback port. `settings` are postgresql.conf entries. */
export async function startPostgres(settings: Record<string, string | number> = {}): Promise<Postgres> {
  const newest = Math.max(...(await readdir(DEBIAN_VERSIONS)).map(Number));
  const program = (name: string) => join(DEBIAN_VERSIONS, String(newest), 'bin', name);
  const folder = await mkdtemp(join(tmpdir(), 'hypno-postgres-'));
  const account = { ...(await unprivilegedAccount()), cwd: folder };
  await chown(folder, account.uid, account.gid);
  await run(
    program('initdb'),
    ['-D', folder, '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync'],
    account,
  );

  const port = await freePort();
  const superuserUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    ...settings,
  });
  let daemon: Daemon;
  let databases = 0;

  async function start() {
    daemon = startDaemon(
      [program('postgres'), '-D', folder, ...flags.map(([key, value]) => `--${key}=${value}`)],
      {
        ...account,
        orphanSignal: 'QUIT',
      },
    );
    await daemon.until(() => queryOnce(superuserUrl, 'select 1'));
  }

  async function createDatabase() {
    const name = `practice_${++databases}`;
    await queryOnce(superuserUrl, `create database ${name} owner hypno`);
    return `postgres://hypno@127.0.0.1:${port}/${name}`;
  }

  const crash = () => daemon.stop('SIGQUIT');

  await start();
  await queryOnce(superuserUrl, 'create role hypno login createrole createdb');
  return {
    port,
    url: await createDatabase(),
    superuserUrl,
    createDatabase,
    crash,
    start,
    restart: () => crash().then(start),
    stop: () => crash().then(() => rm(folder, { recursive: true, force: true })),
  };
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedAccount() {
  const user = process.getuid!() === 0 ? ['postgres'] : [];
  const id = async (flag: string) => Number((await run('id', [flag, ...user])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}
