import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';

/** Lends a folder on the media folder's own disk, so that a finished file moves in by a rename. */
export async function withScratchFolder<Result>(
  { dataDir }: Config,
  body: (folder: string) => Promise<Result>,
): Promise<Result> {
  const parent = path.join(dataDir, 'uploads');
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(parent + path.sep);
  try {
    return await body(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
