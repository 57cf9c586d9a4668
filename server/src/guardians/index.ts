import type { Feature } from '../platform/feature';

export const guardiansFeature: Feature = {};
