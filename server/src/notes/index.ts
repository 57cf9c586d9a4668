import type { Feature } from '../platform/feature';
import { noteRoutes } from './routes';

export const notesFeature: Feature = { routes: [noteRoutes] };
