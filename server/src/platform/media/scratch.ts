import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR } from '@hypno/contract/time';
import type { Config } from '../config';

const uploadsFolder = (dataDir: string): string => path.join(dataDir, 'uploads');

/** Lends a folder on the media folder's own disk, so that a finished file moves in by a rename. */
export async function withScratchFolder<Result>(
  { dataDir }: Pick<Config, 'dataDir'>,
  body: (folder: string) => Promise<Result>,
): Promise<Result> {
  const parent = uploadsFolder(dataDir);
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(parent + path.sep);
  try {
    return await body(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Deletes the uploads that a crash cut off. With PostgreSQL, a recent one may be another server's. */
export async function clearScratch({ dataDir, databaseUrl }: Config): Promise<void> {
  const parent = uploadsFolder(dataDir);
  await mkdir(parent, { recursive: true });
  for (const name of await readdir(parent)) {
    const folder = path.join(parent, name);
    const changed = (await stat(folder).catch(() => undefined))?.mtimeMs ?? 0;
    if (!databaseUrl || Date.now() - changed > 6 * HOUR) await rm(folder, { recursive: true, force: true });
  }
}
