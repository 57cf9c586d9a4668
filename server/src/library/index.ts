import type { Feature } from '../platform/feature';

export const libraryFeature: Feature = {};
