import type { Api } from './http/api';
import type { JobHandler } from './jobs/handlers';
import type { Platform } from './platform';
import type { SocketEvents } from './realtime/events';

export interface Feature {
  routes?: ((app: Api, platform: Platform) => void)[];
  sockets?: (events: SocketEvents, platform: Platform) => void;
  jobs?: JobHandler[];
}
