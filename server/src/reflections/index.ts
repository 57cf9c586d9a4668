import type { Feature } from '../platform/feature';
import { journalRoutes, sharedRoutes } from './routes';

export const reflectionsFeature: Feature = { routes: [journalRoutes, sharedRoutes] };
