// UTC, a zone with DST behind it, and the zone furthest ahead of it.
const HOST_TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'];
const ESM_ONLY_PACKAGES = ['p-map', 'p-retry', 'is-network-error'];

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/.cache'],
};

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
        '<rootDir>/{src,functions/src,dev,test/contracts}/**/*.test.ts',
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
  ],
};
