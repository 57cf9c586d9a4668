// The unused branch is dropped from a release build, and the catalogue with it.
export default __DEV__
  ? require('@/dev/CatalogueScreen').CatalogueScreen
  : require('@/shell/NotFoundScreen').NotFoundScreen;
