import type { Feature } from '../platform/feature';
import { packageRoutes } from './packages';
import { paymentRoutes } from './routes';
import { sheetRoutes } from './sheet';
import { testPaymentJob } from './test-provider';

export const paymentsFeature: Feature = {
  routes: [packageRoutes, paymentRoutes, sheetRoutes],
  jobs: [testPaymentJob],
};
