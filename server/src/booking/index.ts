import type { Feature } from '../platform/feature';
import { hoursRoutes } from './hours';
import { bookingJobs } from './jobs';
import { bookingRoutes } from './routes';
import { serviceRoutes } from './services';
import { suggestionRoutes } from './suggestions';

export const bookingFeature: Feature = {
  routes: [serviceRoutes, hoursRoutes, bookingRoutes, suggestionRoutes],
  jobs: bookingJobs,
};
