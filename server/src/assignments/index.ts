import type { Feature } from '../platform/feature';
import { assigningRoutes, readingRoutes, syncingRoutes } from './routes';

export const assignmentsFeature: Feature = { routes: [assigningRoutes, readingRoutes, syncingRoutes] };
