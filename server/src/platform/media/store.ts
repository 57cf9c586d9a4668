import { mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from '../config';
import { publishDurably } from '../disk';

export interface MediaStore {
  /** Takes a finished file from the uploads folder. Once this resolves, it survives a crash. */
  put(key: string, file: string): Promise<void>;
  /** `end` is inclusive, as in HTTP. A missing file rejects with the code ENOENT. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  remove(key: string): Promise<void>;
}

export async function openMediaStore({ s3, dataDir }: Pick<Config, 's3' | 'dataDir'>): Promise<MediaStore> {
  // The S3 client is large, and most installations do without it.
  return s3 ? (await import('./s3-store')).openS3Store(s3) : folderStore(path.join(dataDir, 'media'));
}

function folderStore(folder: string): MediaStore {
  return {
    async put(key, file) {
      await mkdir(folder, { recursive: true });
      await publishDurably(file, path.join(folder, key));
    },
    read: async (key, range) => (await open(path.join(folder, key))).createReadStream(range),
    remove: (key) => rm(path.join(folder, key), { force: true }),
  };
}
