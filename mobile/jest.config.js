const expoPreset = require('jest-expo/jest-preset');

const [expoPackages, ...neverTransformed] = expoPreset.transformIgnorePatterns;
const alsoUntranspiled = [
  'heroui-native',
  'phosphor-react-native',
  '@dicebear',
  '@gorhom',
  '@shopify/flash-list',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    expoPackages.replace('(?!(', `(?!(${alsoUntranspiled.join('|')}|`),
    ...neverTransformed,
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/no-styles.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
});

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/testing/start-server.js',
  globalTeardown: '<rootDir>/testing/stop-server.js',
  // The first test on a fresh clone waits for React Native itself to be compiled.
  testTimeout: 240_000,
};
