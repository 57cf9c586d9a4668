import type { Feature } from '../platform/feature';
import { creationRoutes } from './create';

export const practicesFeature: Feature = { routes: [creationRoutes] };
