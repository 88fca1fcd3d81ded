// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'mobx',
  'react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['__tests__', 'src'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

module.exports = {
  projects: [
    {...sharedConfig, displayName: 'ios', testMatch: ['**/*.test.js']},
    {
      ...sharedConfig,
      displayName: 'android',
      testMatch: ['**/__tests__/index.test.js'],
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
    },
  ],
  // With a cold cache, the first render in a file transforms most of React Native.
  testTimeout: 60000,
};
