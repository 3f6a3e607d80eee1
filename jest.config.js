const {transformIgnorePatterns} = require('jest-expo/jest-preset');

/** Published as ES modules or TypeScript only, like the packages that jest-expo lists. */
const UNTRANSPILED_PACKAGES = [
  '@gorhom',
  '@shopify/flash-list',
  'flatbush',
  'flatqueue',
  'kdbush',
  'polylabel',
  'robust-predicates',
  'supercluster',
  'tinyqueue',
];

const [packagePattern, ...otherPatterns] = transformIgnorePatterns;

function createAppProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': ['<rootDir>/dev/testing/transformer.js', {platform}],
    },
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    testPathIgnorePatterns: ['/dev/fake-backend/', '/dev/phone-build/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.js'],
    moduleNameMapper: {
      // The entry that Metro loads; the compiled one lacks its worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
      // Already compiled, and large.
      '/react-native/Libraries/Renderer/implementations/',
    ],
    // Each lookup of a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createAppProject('ios', ['**/*.test.{ts,tsx}']),
    // Logic that is independent of the platform runs once, under ios.
    createAppProject('android', ['**/*.test.tsx', '**/native/**/*.test.ts']),
    {
      displayName: 'contract',
      roots: ['<rootDir>/dev/fake-backend'],
      testMatch: ['**/*.test.ts'],
    },
    {displayName: 'phone-build', roots: ['<rootDir>/dev/phone-build']},
  ],
};
