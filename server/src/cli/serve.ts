import { offerBackups } from '../backup/live-backup';
import { checkMailServer } from '../platform/mail-check';
import { type RunningServer, startServer } from '../server';
import { loadSettings, serverConfig } from './settings';

export async function serve({ settings }: { settings?: string }): Promise<Pick<RunningServer, 'close'>> {
  const config = serverConfig(loadSettings(settings));
  const server = await startServer(config);
  const { database, log } = server.platform;
  const stopOffering = database.engine === 'embedded' ? await offerBackups(server.platform) : undefined;

  log.info({ database: database.engine, media: config.s3 ? 's3' : 'folder' }, `serving ${config.publicUrl}`);
  if (!config.turn) log.warn('TURN_URLS is not set, so calls between different networks may not connect');
  // Only a warning: sessions must go on through a mail outage.
  void checkMailServer(config).then((problem) => problem && log.warn(problem));

  return {
    async close() {
      await stopOffering?.();
      await server.close();
      log.info('stopped');
    },
  };
}
