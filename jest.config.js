const UNTRANSPILED_PACKAGES = [
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  'uuid',
];

const REAL_TIMER_APIS = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'queueMicrotask',
  'nextTick',
  'hrtime',
  'performance',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'test', 'contract'],
  testMatch: ['**/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['./test/support/jestSetup.ts'],
  // Only Date is faked, so that no test depends on the day or crosses midnight.
  fakeTimers: {
    enableGlobally: true,
    now: Date.parse('2027-03-10T12:00:00Z'),
    advanceTimers: true,
    doNotFake: REAL_TIMER_APIS,
  },
  transform: {
    // Metro implements import() itself; Jest needs it compiled to require().
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // The first test of a run compiles React Native.
  testTimeout: 180_000,
  maxWorkers: 2,
};
