import type { Feature } from '../platform/feature';

export const reflectionsFeature: Feature = {};
