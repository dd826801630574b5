// UTC, a zone with DST behind it, and the zone furthest ahead of it.
const HOST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];
const ESM_ONLY_PACKAGES = ['p-map', 'p-retry', 'is-network-error'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
};

// Prefixes of the app's packages that ship JSX, Flow or ES modules to React Native.
const UNCOMPILED_APP_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'd3-',
  'immer',
  'nativewind',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

function createPhoneProject(platform) {
  const babelTransform = [
    'babel-jest',
    {
      caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
      // The preset leaves `import()` for Metro to compile.
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // "name.test.ts" runs on both platforms, and "name.test.android.ts" on one.
    testMatch: [`<rootDir>/test/native/**/*.test?(.${platform}).ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    globalSetup: '<rootDir>/test/native/support/compileStyles.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/mockModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUpEachTest.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/native/support/emptyModule.js',
      // The package's "react-native" entry, which Metro resolves and Jest does not.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED_APP_PACKAGES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...HOST_TIME_ZONES.map((timeZone) => ({
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      globals: { HOST_TIME_ZONE: timeZone },
    })),
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{src,functions/src,dev,bench,test/contracts}/**/*.test.ts',
        '<rootDir>/test/release/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'artifacts',
      testMatch: ['<rootDir>/test/release/artifacts/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/{backend,rules,simulation}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/backend/support/mockLogger.ts'],
    },
    ...['ios', 'android'].map(createPhoneProject),
  ],
};
