import type { Feature } from '../platform/feature';
import { closureHandler } from './closure';
import { deletionRoutes } from './deletion';
import { erasureRoutes, keepingEndsHandler } from './erasure';
import { personalDataRoutes } from './personal-data';
import { preferenceRoutes } from './preferences';
import { reminderHandler } from './reminder-mail';

export const settingsFeature: Feature = {
  routes: [preferenceRoutes, personalDataRoutes, deletionRoutes, erasureRoutes],
  jobs: [reminderHandler, closureHandler, keepingEndsHandler],
};
