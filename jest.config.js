process.env.TZ = 'Europe/Madrid';

const ESM_PACKAGES = [
  '@noble/hashes',
  '@shopify/flash-list',
  '@tabler/icons-react-native',
  'fast-check',
  'fractional-indexing',
  'pure-rand',
  'quickselect',
  'rbush',
  'uuid',
];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
// A global is slow to look up in Jest's sandbox, and Drizzle reads `Object` in its hottest function.
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{components,test/screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpScreenTests.ts'],
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
    moduleNameMapper,
    sandboxInjectedGlobals,
  };
}

module.exports = {
  // The first screen test of a run transforms every route.
  testTimeout: 180_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'domain',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,domains,dev,plugins,scripts,test/domain}/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
      moduleNameMapper,
      sandboxInjectedGlobals,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
