import type { Feature } from '../platform/feature';
import { acceptanceRoutes } from './acceptance';
import { invitationRoutes } from './invitations';

export const clientsFeature: Feature = { routes: [invitationRoutes, acceptanceRoutes] };
