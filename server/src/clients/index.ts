import type { Feature } from '../platform/feature';
import { acceptanceRoutes } from './acceptance';
import { directoryRoutes } from './directory';
import { invitationRoutes } from './invitations';
import { openInvitationRoutes } from './open-invitations';

export const clientsFeature: Feature = {
  routes: [invitationRoutes, openInvitationRoutes, acceptanceRoutes, directoryRoutes],
};
