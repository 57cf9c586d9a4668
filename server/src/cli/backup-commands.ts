import { createWriteStream, existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { type ArchiveFacts, checkArchive } from '../backup/archive';
import { takeBackup } from '../backup/live-backup';
import { restoreArchive } from '../backup/restore';
import { publishDurably } from '../platform/disk';
import { SetupError } from '../platform/refusal';
import { withProgress } from './progress';
import { loadSettings, storageConfig } from './settings';

interface Options {
  settings?: string;
  check?: boolean;
}

async function read(label: string, file: string): Promise<AsyncIterable<Buffer>> {
  const handle = await open(file);
  return withProgress(label, handle.createReadStream(), (await handle.stat()).size);
}

function report(outcome: string, { takenAt, records, files, missingFiles }: ArchiveFacts): void {
  console.log(`${outcome}: ${records} records and ${files} files, as they were at ${takenAt}.`);
  if (missingFiles.length === 0) return;
  console.warn(`These files were not in the media store, having been erased meanwhile or lost:`);
  for (const key of missingFiles) console.warn(`  ${key}`);
}

export async function backup(named: string | undefined, { settings }: Options): Promise<void> {
  const config = storageConfig(loadSettings(settings));
  const file = named ?? `practice-${new Date().toISOString().slice(0, 19).replaceAll(':', '-')}.backup`;
  if (existsSync(file)) throw new SetupError(`${file} already exists. Name a new file for the backup.`);

  // It gets its name only once it has been read back whole.
  const unfinished = `${file}.${process.pid}.part`;
  try {
    await pipeline(withProgress('Writing', takeBackup(config)), createWriteStream(unfinished, { mode: 0o600 }));
    const facts = await checkArchive(await read('Checking', unfinished), config.secretKeys);
    await publishDurably(unfinished, file);
    report(`Wrote ${file}`, facts);
  } finally {
    await rm(unfinished, { force: true });
  }
}

export async function restore(file: string, { settings, check }: Options): Promise<void> {
  const config = storageConfig(loadSettings(settings));
  const facts = await checkArchive(await read('Checking', file), config.secretKeys);
  if (check) return report('This backup is whole', facts);
  await restoreArchive(() => read('Restoring', file), facts, config);
  report('Restored', facts);
}
