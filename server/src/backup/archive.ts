// Inside the sealed stream is a tar file: batches of rows, then the media, then facts.json.
import { Readable } from 'node:stream';
import { buffer, json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Instant } from '@hypno/contract/time';
import tar from 'tar-stream';
import { createCipher } from '../platform/cipher';
import type { Database } from '../platform/database/database';
import { readMigrations } from '../platform/database/migrate';
import type { MediaStore } from '../platform/media/store';
import { SetupError } from '../platform/refusal';
import { type Batch, FILE_LIST, listTables, queryOn, readSequences, snapshotRows } from './records';
import { seal, unseal } from './sealed-stream';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export interface ArchiveFacts {
  takenAt: Instant;
  /** The migrations that gave the rows their shape. */
  migrations: string[];
  /** The ids of the keys that encrypted values inside the rows. */
  keyIds: string[];
  sequences: Record<string, string>;
  records: number;
  files: number;
  missingFiles: string[];
}

async function fill(pack: tar.Pack, database: Database, media: MediaStore): Promise<void> {
  const query = queryOn(database.pool);
  if ((await listTables(query)).length === 0)
    throw new SetupError('That database holds no practice to back up.');
  const column = async (text: string): Promise<string[]> =>
    (await query<{ value: string }>(text)).map(({ value }) => value);
  const add = (name: string, content: Buffer): Promise<void> =>
    pipeline(Readable.from(content), pack.entry({ name, size: content.length }));

  const takenAt = new Date().toISOString();
  const migrations = await column('select name as value from migrations.kysely_migration order by 1');
  const files: [key: string, size: number][] = [];
  let records = 0;
  for await (const batch of snapshotRows(database)) {
    files.push(...batch.flatMap(([table, row]) => (table === FILE_LIST ? [JSON.parse(row)] : [])));
    const rows = batch.filter(([table]) => table !== FILE_LIST);
    if (rows.length > 0) await add(`rows/${records}.json.gz`, await gzip(JSON.stringify(rows)));
    records += rows.length;
  }
  const sequences = await readSequences(query);
  const keyIds = await column('select id as value from secret_keys');

  // Files never change once stored, so copying them later still matches the rows.
  const missingFiles: string[] = [];
  for (const [key, size] of files) {
    const content = await media.read(key).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error;
      missingFiles.push(key);
    });
    if (content) await pipeline(content, pack.entry({ name: `media/${key}`, size }));
  }

  const copied = files.length - missingFiles.length;
  const facts: ArchiveFacts = {
    takenAt,
    migrations,
    keyIds,
    sequences,
    records,
    files: copied,
    missingFiles,
  };
  await add('facts.json', Buffer.from(JSON.stringify(facts)));
  pack.finalize();
}

export async function* writeArchive(
  database: Database,
  media: MediaStore,
  secretKeys: string[],
): AsyncGenerator<Buffer> {
  const pack = tar.pack();
  const filling = fill(pack, database, media).catch((error: Error) => pack.destroy(error));
  try {
    yield* seal(pack as AsyncIterable<Buffer>, secretKeys);
  } finally {
    pack.destroy();
    await filling;
  }
}

export interface ArchiveReader {
  rows(batch: Batch): Promise<void>;
  file(key: string, content: AsyncIterable<Buffer>): Promise<void>;
}

/** Reads to the end, which proves the archive whole. Without a reader it only passes over the contents. */
export async function readArchive(
  source: AsyncIterable<Buffer>,
  secretKeys: string[],
  reader?: ArchiveReader,
): Promise<ArchiveFacts> {
  const entries = tar.extract();
  Readable.from(unseal(source, secretKeys))
    .on('error', (error) => entries.destroy(error))
    .pipe(entries);

  let facts: ArchiveFacts | undefined;
  for await (const entry of entries) {
    const [kind, name = ''] = entry.header.name.split('/');
    if (kind === 'facts.json') facts = (await json(entry)) as ArchiveFacts;
    else if (!reader) entry.resume();
    else if (kind === 'rows') await reader.rows(JSON.parse((await gunzip(await buffer(entry))).toString()));
    else await reader.file(name, entry as AsyncIterable<Buffer>);
  }
  if (!facts) throw new SetupError('This backup is incomplete.');
  return facts;
}

/** Refuses an archive that is damaged, or that this release or these keys could not use. */
export async function checkArchive(
  source: AsyncIterable<Buffer>,
  secretKeys: string[],
): Promise<ArchiveFacts> {
  const facts = await readArchive(source, secretKeys);
  const known = readMigrations().map(([name]) => name);
  if (facts.migrations.some((name) => !known.includes(name))) {
    throw new SetupError('This backup is from a later release. Upgrade, then try again.');
  }
  const { keyIds } = createCipher(secretKeys);
  if (facts.keyIds.some((id) => !keyIds.includes(id))) {
    throw new SetupError('Some of these records were encrypted with a key that SECRET_KEY does not list.');
  }
  return facts;
}
