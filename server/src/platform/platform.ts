import type { FastifyBaseLogger } from 'fastify';
import type { Cipher } from './cipher';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database } from './database/database';
import type { Mailer } from './mail';
import type { MediaStore } from './media/store';
import type { SocketServer } from './realtime/sockets';

/** What every feature is built on. */
export interface Platform {
  config: Config;
  clock: Clock;
  cipher: Cipher;
  database: Database;
  mailer: Mailer;
  media: MediaStore;
  io: SocketServer;
  log: FastifyBaseLogger;
  /** Looks for due jobs now, rather than at the next poll. */
  wakeJobs(): void;
}
