import { randomUUID } from 'node:crypto';
import { stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY, shift } from '@hypno/contract/time';
import { handleOutsideJob } from '../jobs/handlers';
import { defineJob } from '../jobs/job';
import type { Platform } from '../platform';
import type { Scope } from '../scope';
import { unscoped, type Work } from '../work';
import { withScratchFolder } from './scratch';

export interface NewFile {
  /** A file to move into the store, or bytes to keep encrypted there, such as a signature. */
  source: { path: string } | { secret: Uint8Array };
  /** Without the dot. iOS plays nothing whose address lacks a real one. */
  extension: string;
  contentType: string;
  durationSec?: number;
}

export interface StoredFile {
  key: string;
  contentType: string;
  bytes: number;
  encrypted: boolean;
  durationSec: number;
}

const sweepJob = defineJob<string>('media sweep');

/** Removes a file that no record claims: one that was erased, or whose upload was cut off by a crash. */
export const sweepHandler = handleOutsideJob(sweepJob, async (key, { database, media }) => {
  const claimed = await database.db
    .selectFrom('media')
    .select('key')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!claimed) await media.remove(key);
});

/**
 * Stores a file, outside any transaction, and then runs `record`, which opens one and calls `registerFile`.
 * If that fails, the file is removed again.
 */
export async function storeFile<Result>(
  platform: Platform,
  { source, extension, contentType, durationSec = 0 }: NewFile,
  record: (file: StoredFile) => Promise<Result>,
): Promise<Result> {
  const key = `${randomUUID()}.${extension}`;
  const put = async (file: string): Promise<number> => {
    const { size } = await stat(file);
    await platform.media.put(key, file);
    return size;
  };
  await unscoped(platform, null, (work) => work.schedule(sweepJob, key, { at: shift(work.now, DAY) }));
  const bytes = await ('path' in source
    ? put(source.path)
    : withScratchFolder(platform.config, async (folder) => {
        await writeFile(path.join(folder, key), platform.cipher.encryptBytes(source.secret));
        return put(path.join(folder, key));
      }));
  try {
    return await record({
      key,
      contentType,
      bytes,
      encrypted: 'secret' in source,
      durationSec: Math.ceil(durationSec),
    });
  } catch (error) {
    await sweepHandler.run(platform, { id: randomUUID(), practiceId: null, payload: key }).catch(() => {});
    throw error;
  }
}

export async function registerFile({ db, practiceId }: Scope, file: StoredFile): Promise<void> {
  await db
    .insertInto('media')
    .values({ ...file, practiceId })
    .execute();
}

/** Call it outside row security, after deleting the records that point at these files. */
export async function eraseFiles(work: Work, keys: string[]): Promise<void> {
  for (const key of keys) {
    await work.db.deleteFrom('media').where('key', '=', key).execute();
    await work.schedule(sweepJob, key);
  }
}
