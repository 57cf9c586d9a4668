import type { Feature } from '../platform/feature';
import { watchPresence } from './presence';
import { callRoutes } from './routes';
import { callSockets } from './sockets';
import { waitingMailHandler } from './waiting-mail';

export const callFeature: Feature = {
  routes: [callRoutes, watchPresence],
  sockets: callSockets,
  jobs: [waitingMailHandler],
};
