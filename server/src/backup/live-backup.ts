// Only one process can open the embedded database. While a server has it, `backup` asks that server for the
// archive, at a loopback address that only those who can read DATA_DIR know.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { StorageConfig } from '../platform/config';
import { embeddedFolder, openDatabase } from '../platform/database/database';
import { loggable } from '../platform/failures';
import { openMediaStore } from '../platform/media/store';
import type { Platform } from '../platform/platform';
import { SetupError } from '../platform/refusal';
import { writeArchive } from './archive';

const addressFile = (dataDir: string): string => path.join(dataDir, 'backup-address');

export async function offerBackups({ config, database, media, log }: Platform): Promise<() => Promise<void>> {
  const secretPath = `/${randomUUID()}`;
  const server = createServer((request, response) => {
    if (request.url !== secretPath) return void response.writeHead(404).end();
    pipeline(writeArchive(database, media, config.secretKeys), response).catch((error: unknown) =>
      log.error(loggable(error), 'a backup failed'),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(addressFile(config.dataDir), `http://127.0.0.1:${port}${secretPath}`, { mode: 0o600 });

  return async () => {
    server.close().closeAllConnections();
    await rm(addressFile(config.dataDir), { force: true });
  };
}

/** Gives nothing if no server is running. One that crashed has left a dead address behind. */
async function askServer(dataDir: string): Promise<IncomingMessage | undefined> {
  try {
    const [response] = await once(get(await readFile(addressFile(dataDir), 'utf8')), 'response');
    return response.statusCode === 200 ? response : void response.destroy();
  } catch {
    return undefined;
  }
}

export async function* takeBackup(config: StorageConfig): AsyncGenerator<Buffer> {
  if (!config.databaseUrl) {
    if (!existsSync(embeddedFolder(config.dataDir))) {
      throw new SetupError(`There is no practice in ${config.dataDir} to back up. Check DATA_DIR.`);
    }
    const fromServer = await askServer(config.dataDir);
    if (fromServer) {
      try {
        return yield* fromServer;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'ECONNRESET') throw error;
        throw new SetupError('The server stopped part-way through the backup. Its log says why.');
      }
    }
  }
  const media = await openMediaStore(config);
  const database = await openDatabase(config);
  try {
    yield* writeArchive(database, media, config.secretKeys);
  } finally {
    await database.close();
  }
}
