require('./scripts/testLocale.cjs');
const { ALIAS, ALIAS_TARGET } = require('./scripts/aliases.cjs');

const ALIASES = { [`${ALIAS.source}(.*)`]: `${ALIAS_TARGET}$2` };
/** Looking up a global is slow in Jest's sandbox. */
const HOT_GLOBALS = ['Object', 'Array', 'Math', 'Number', 'String', 'Symbol', 'Map', 'Set', 'JSON'];
const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
];

const phone = platform => ({
  displayName: platform,

  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  sandboxInjectedGlobals: HOT_GLOBALS,
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/nativeModules.js', '<rootDir>/jest/network.js', '<rootDir>/jest/eachTest.js'],
  // The build of superagent that Metro picks.
  moduleNameMapper: { ...ALIASES, '^superagent$': 'superagent/lib/client.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
});

// `npm run test:services` sets this. Its run leaves out what `npm test` has covered and no service can change.
const { TEST_SERVICES } = process.env;
const KILLS_SERVICES = ['<rootDir>/server/outages.test.ts'];
const EMBEDDED_ONLY = ['<rootDir>/server/upgrade', '<rootDir>/server/commands/backup.test.ts'];
const LEFT_OUT = { all: EMBEDDED_ONLY, 'no-kills': [...EMBEDDED_ONLY, ...KILLS_SERVICES] };

module.exports = {
  // With OpenSearch, a property test makes thousands of calls to it.
  testTimeout: process.env.TEST_BONSAI_URL ? 600_000 : 120_000,
  maxWorkers: process.env.TEST_WORKERS ?? '75%',
  globalSetup: '<rootDir>/jest/globalSetup.js',
  // A worker keeps something of each file that it has run.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/server', ...(TEST_SERVICES ? [] : ['<rootDir>/src', '<rootDir>/scripts'])],
      testPathIgnorePatterns: LEFT_OUT[TEST_SERVICES] ?? KILLS_SERVICES,
      testMatch: ['**/*.test.ts'],
      // The built decoder starts in a third of the time.
      moduleNameMapper: { ...ALIASES, '^\\./decoder$': '<rootDir>/dist/server/features/photos/decoder.js' },
      sandboxInjectedGlobals: HOT_GLOBALS,
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
          },
        ],
      },
    },
    ...(TEST_SERVICES ? [] : [phone('ios'), phone('android')]),
  ],
};
