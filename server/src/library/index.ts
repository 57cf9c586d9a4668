import type { Feature } from '../platform/feature';
import { recordingRoutes } from './recordings';
import { libraryRoutes } from './routes';

export const libraryFeature: Feature = { routes: [libraryRoutes, recordingRoutes] };
