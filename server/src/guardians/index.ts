import type { Feature } from '../platform/feature';
import { comingOfAgeJob } from './coming-of-age';
import { guardianRoutes } from './routes';

export const guardiansFeature: Feature = { routes: [guardianRoutes], jobs: [comingOfAgeJob] };
