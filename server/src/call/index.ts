import type { Feature } from '../platform/feature';

export const callFeature: Feature = {};
