import type { Feature } from '../platform/feature';
import { mediaRoutes } from './routes';

export const mediaFeature: Feature = { routes: [mediaRoutes] };
