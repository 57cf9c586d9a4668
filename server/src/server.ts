import type { AddressInfo } from 'node:net';
import { features } from './features';
import { createCipher } from './platform/cipher';
import { type Clock, systemClock } from './platform/clock';
import type { Config } from './platform/config';
import { type Database, openDatabase } from './platform/database/database';
import { claimInstallation } from './platform/database/installation';
import { migrate } from './platform/database/migrate';
import { scheduleUpkeep } from './platform/database/upkeep';
import { loggable } from './platform/failures';
import type { Feature } from './platform/feature';
import type { RouteEntry } from './platform/http/api';
import { createHttpServer, serveApi } from './platform/http/http-server';
import { servePages } from './platform/http/pages';
import { limitRequests } from './platform/http/rate-limit';
import { addSecurityHeaders } from './platform/http/security-headers';
import { trackWrites } from './platform/http/writes-in-flight';
import { mailHandler } from './platform/jobs/handlers';
import { type JobRunner, startJobRunner } from './platform/jobs/runner';
import { type Mailer, smtpMailer } from './platform/mail';
import { sweepHandler } from './platform/media/files';
import { clearScratch } from './platform/media/scratch';
import { openMediaStore } from './platform/media/store';
import type { Platform } from './platform/platform';
import { joinCluster } from './platform/realtime/cluster';
import { serveSocketEvents } from './platform/realtime/events';
import { dropFloodingSockets } from './platform/realtime/flooding';
import { createSocketServer } from './platform/realtime/sockets';

export interface ServerParts {
  clock?: Clock;
  mailer?: Mailer;
  database?: Database;
  extraFeatures?: Feature[];
}

export interface RunningServer {
  platform: Platform;
  port: number;
  routes: RouteEntry[];
  socketEvents: string[];
  jobs: JobRunner;
  close(): Promise<void>;
}

export async function startServer(config: Config, parts: ServerParts = {}): Promise<RunningServer> {
  const database = parts.database ?? (await openDatabase(config));
  const cleanUps: (() => unknown)[] = [() => database.close()];
  const close = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    const cipher = createCipher(config.secretKeys);
    await migrate(database.db);
    await claimInstallation(database.db, config.mode, cipher);
    await clearScratch(config);

    const app = createHttpServer(config);
    const finishWrites = trackWrites(app);
    addSecurityHeaders(app, config);
    const platform: Platform = {
      config,
      cipher,
      database,
      clock: parts.clock ?? systemClock,
      mailer: parts.mailer ?? smtpMailer(config),
      media: await openMediaStore(config),
      io: createSocketServer(app.server),
      log: app.log,
      wakeJobs: () => jobs.wake(),
    };
    const served = [...features, ...(parts.extraFeatures ?? [])];

    const jobs = startJobRunner(platform, [
      mailHandler,
      sweepHandler,
      ...served.flatMap(({ jobs = [] }) => jobs),
    ]);
    cleanUps.push(jobs.stop);
    cleanUps.push(
      scheduleUpkeep(database, config.dataDir, (error) =>
        app.log.error(loggable(error), 'database upkeep failed'),
      ),
    );

    if (config.databaseUrl) cleanUps.push(joinCluster(platform, config.databaseUrl));
    if (config.requestsPerMinute) {
      await limitRequests(app, platform, config.requestsPerMinute);
      dropFloodingSockets(platform.io, config.requestsPerMinute);
    }

    const events = serveSocketEvents(platform);
    for (const feature of served) feature.sockets?.(events, platform);
    const routes = await serveApi(app, platform, served);
    await servePages(app);
    // Sockets are dropped as by a lost network, so that devices come back by themselves after a restart.
    cleanUps.push(() => Promise.all([platform.io.close(), app.close()]), finishWrites);
    await app.listen({ host: config.host, port: config.port });

    const { port } = app.server.address() as AddressInfo;
    return { platform, port, routes, socketEvents: events.names(), jobs, close };
  } catch (error) {
    await close();
    throw error;
  }
}
