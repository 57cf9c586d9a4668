import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { CompiledQuery } from 'kysely';
import type { StorageConfig } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { migrate } from '../platform/database/migrate';
import { withScratchFolder } from '../platform/media/scratch';
import { openMediaStore } from '../platform/media/store';
import { SetupError } from '../platform/refusal';
import { type ArchiveFacts, readArchive } from './archive';
import { listTables, type Query, queryOn, startLoading } from './records';

/**
 * Builds the tables as they were when the backup was made and fills them, all in one transaction, so that a
 * failure leaves the database empty. Then brings them up to this release.
 */
export async function restoreArchive(
  open: () => Promise<AsyncIterable<Buffer>>,
  facts: ArchiveFacts,
  config: StorageConfig,
): Promise<void> {
  const media = await openMediaStore(config);
  const database = await openDatabase(config);

  const file = (key: string, content: AsyncIterable<Buffer>): Promise<void> =>
    withScratchFolder(config, async (folder) => {
      await pipeline(content, createWriteStream(path.join(folder, key)));
      await media.put(key, path.join(folder, key));
    });

  try {
    if ((await listTables(queryOn(database.pool))).length > 0) {
      const place = config.databaseUrl ? 'DATABASE_URL to a new, empty database' : 'DATA_DIR to a new folder';
      throw new SetupError(`This database is already in use, and a restore never overwrites one. Set ${place}.`);
    }
    let restored = false;
    await migrate(database.db, facts.migrations, async (transaction) => {
      const query: Query = async <Row>(text: string, values: unknown[] = []) =>
        (await transaction.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
      const loader = await startLoading(query);
      await readArchive(await open(), config.secretKeys, { rows: loader.insert, file });
      await loader.finish(facts.sequences);
      restored = true;
    });
    if (!restored) throw new SetupError('A server began using this database first, so nothing was restored.');
    await migrate(database.db);
  } finally {
    await database.close();
  }
}
