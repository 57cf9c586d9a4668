import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import tar from 'tar-stream';
import { openDatabase } from '../../server/src/platform/database/database';
import { startTestServer } from '../../server/testing/test-server';

/** Holds one folder for each release. */
export const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

export const SAMPLE = {
  note: 'Sample note: the beach imagery worked well.',
  reflection: 'Sample reflection: calmer this week 🌙',
  message: 'Sample message: see you on Monday.',
  unsynced: 'Sample reflection, written offline.',
};

export const serveFolder = async (dataDir: string) =>
  startTestServer({ dataDir }, { database: await openDatabase({ dataDir }) });

export async function packFolder(folder: string, file: string) {
  const pack = tar.pack();
  const packed = buffer(pack as AsyncIterable<Buffer>);
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  // PostgreSQL's three databases are nearly alike, and compress well only side by side.
  for (const entry of entries.sort((a, b) => a.name.localeCompare(b.name))) {
    const name = path.relative(folder, path.join(entry.parentPath, entry.name));
    if (entry.isDirectory()) pack.entry({ name, type: 'directory' });
    else pack.entry({ name }, await readFile(path.join(folder, name)));
  }
  pack.finalize();
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await writeFile(file, brotliCompressSync(await packed, { params }));
}

export async function unpackFolder(file: string, folder: string) {
  const entries = tar.extract();
  entries.end(brotliDecompressSync(await readFile(file)));
  for await (const entry of entries) {
    const target = path.join(folder, entry.header.name);
    const content = await buffer(entry as AsyncIterable<Buffer>);
    await mkdir(entry.header.type === 'directory' ? target : path.dirname(target), { recursive: true });
    if (entry.header.type !== 'directory') await writeFile(target, content);
  }
}
