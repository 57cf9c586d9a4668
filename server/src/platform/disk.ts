import fs from 'node:fs';
import path from 'node:path';
import { MEGABYTE } from '@hypno/contract/limits';

/** Windows can neither open nor sync a folder. */
export const CAN_SYNC_FOLDERS = process.platform !== 'win32';

export async function syncToDisk(target: string): Promise<void> {
  const isFolder = (await fs.promises.stat(target)).isDirectory();
  if (isFolder && !CAN_SYNC_FOLDERS) return;
  const handle = await fs.promises.open(target, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

/** Gives a finished file or folder its name, so that a power cut leaves all of it or none. */
export async function publishDurably(from: string, to: string): Promise<void> {
  if ((await fs.promises.stat(from)).isDirectory()) {
    const entries = await fs.promises.readdir(from, { recursive: true });
    for (const entry of entries) await syncToDisk(path.join(from, entry));
  }
  await syncToDisk(from);
  await fs.promises.rename(from, to);
  await syncToDisk(path.dirname(to));
}

// Two segments of PostgreSQL's log.
const WORKING_ROOM = 32 * MEGABYTE;

/** Refuses, as the disk itself would, to begin work that cannot be stopped cleanly if it runs out of room. */
export async function requireRoom(folder: string): Promise<void> {
  const { bavail, bsize } = await fs.promises.statfs(folder);
  if (bavail * bsize < WORKING_ROOM) {
    throw Object.assign(new Error(`${folder} has less than 32 MB free`), { code: 'ENOSPC' });
  }
}
