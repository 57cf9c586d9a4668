import type { Feature } from '../platform/feature';
import { dayRoutes } from './day';
import { outcomeRoutes } from './outcomes';
import { sessionDetailRoutes } from './session-detail';

export const todayFeature: Feature = { routes: [dayRoutes, sessionDetailRoutes, outcomeRoutes] };
