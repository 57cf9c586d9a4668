import type { Feature } from '../platform/feature';
import { identityRoutes } from './identity';
import { signinRoutes } from './routes';

export const signinFeature: Feature = { routes: [signinRoutes, identityRoutes] };
