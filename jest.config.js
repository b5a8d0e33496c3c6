const path = require('node:path');

const transform = {
  '\\.(js|mjs|ts|tsx)$': [
    'babel-jest',
    { configFile: path.join(__dirname, 'mobile/babel.config.js') },
  ],
};

/** Libraries published as Flow, TypeScript or ES modules. The rest run as they are. */
const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@noble',
  '@notifee',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const common = {
  transform,
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiled.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/mobile/(android|ios|vendor)/'],
};

const platform = process.env.PLATFORM ?? 'ios';

module.exports = {
  // The first test of a file also compiles the app when Jest's cache is cold.
  testTimeout: 120_000,
  // By default Jest leaves a core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  // Each file leaves its modules behind, and a swollen worker is slow to run and to exit.
  workerIdleMemoryLimit: '700MB',
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{packages,dev,test/faults,test/fixtures}/**/*.test.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
    },
    {
      ...common,
      displayName: platform,
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
      // The sources, which Metro uses too. Babel misses worklets in the CommonJS build.
      moduleNameMapper: {
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/(ReanimatedSwipeable)$':
          'react-native-gesture-handler/src/components/$1',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{mobile,test/screens}/**/*.test.{ts,tsx}'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
      ],
      setupFilesAfterEnv: [
        '<rootDir>/test/support/mockLibraries.ts',
        '<rootDir>/test/support/failOnConsole.ts',
      ],
    },
  ],
};
