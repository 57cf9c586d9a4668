import type { Feature } from '../platform/feature';
import { appLinkRoutes } from './app-links';
import { auditLogRoutes } from './audit-log';
import { creationRoutes } from './create';
import { directoryRoutes } from './directory';
import { exportRoutes } from './exports';
import { historyRoutes } from './history';
import { invitationPageRoutes } from './invitation-page';
import { movingRoutes } from './moving';
import { settingsRoutes } from './settings';
import { teamRoutes } from './team';

export const practicesFeature: Feature = {
  routes: [
    creationRoutes,
    settingsRoutes,
    teamRoutes,
    directoryRoutes,
    movingRoutes,
    historyRoutes,
    auditLogRoutes,
    exportRoutes,
    invitationPageRoutes,
    appLinkRoutes,
  ],
};
