import type { Feature } from '../platform/feature';

export const notesFeature: Feature = {};
