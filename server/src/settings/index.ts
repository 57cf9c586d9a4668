import type { Feature } from '../platform/feature';

export const settingsFeature: Feature = {};
