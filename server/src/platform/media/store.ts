import { createReadStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { publishDurably } from '../disk';

export interface MediaStore {
  /** Takes a finished file from the uploads folder. Once this resolves, it survives a crash. */
  put(key: string, file: string): Promise<void>;
  /** `end` is inclusive, as in HTTP. */
  read(key: string, range?: { start: number; end: number }): Promise<Readable>;
  remove(key: string): Promise<void>;
}

export function folderStore(folder: string): MediaStore {
  return {
    async put(key, file) {
      await mkdir(folder, { recursive: true });
      await publishDurably(file, path.join(folder, key));
    },
    read: async (key, range) => createReadStream(path.join(folder, key), range),
    remove: (key) => rm(path.join(folder, key), { force: true }),
  };
}
