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
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest/nativeModules.js', '<rootDir>/jest/network.js', '<rootDir>/jest/eachTest.js'],
  // The build of superagent that Metro picks.
  moduleNameMapper: { '^superagent$': 'superagent/lib/client.js' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/server', '<rootDir>/src', '<rootDir>/scripts'],
      testMatch: ['**/*.test.ts'],
      // Node wants the built file's name in a dynamic import.
      moduleNameMapper: { '^(\\.\\.?/(?:demo|infra|features|embedded|opensearch)/[\\w/]+)\\.js$': '$1' },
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
    phone('ios'),
    phone('android'),
  ],
};
