import type { Feature } from '../platform/feature';

export const formsFeature: Feature = {};
