import type { Feature } from '../platform/feature';
import { answerRoutes } from './answer-routes';
import { templateRoutes } from './template-routes';

export const formsFeature: Feature = { routes: [templateRoutes, answerRoutes] };
