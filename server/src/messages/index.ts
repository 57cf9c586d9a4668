import type { Feature } from '../platform/feature';
import { messageEvents, messageRoutes } from './routes';
import { unreadNoticeHandler } from './unread-notice';

export const messagesFeature: Feature = {
  routes: [messageRoutes],
  sockets: messageEvents,
  jobs: [unreadNoticeHandler],
};
