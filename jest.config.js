const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/tools'],
};
const esModules = 'jotai|uuid|fast-check|pure-rand';

// Whatever imports React Native or Expo runs as each phone's code.
const phone = {
  ...shared,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['<rootDir>/tools/setup/jestPhone.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@gorhom|${esModules}))`,
  ],
};

module.exports = {
  // Jest reads this only here. With a cold cache, the first test to draw the app also compiles it.
  testTimeout: 180_000,
  projects: [
    {
      // Rules and storage: plain Node, which starts much faster than the React Native preset.
      ...shared,
      displayName: 'logic',
      // A global is looked up many times more slowly in Jest's sandbox, and the rules use these in every loop.
      sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${esModules}|expo/virtual)/)`],
    },
    { ...phone, displayName: 'ios', preset: 'jest-expo', testPathIgnorePatterns: ['\\.android\\.test\\.'] },
    {
      ...phone,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Each of these names its platform itself, so once is enough.
      testPathIgnorePatterns: ['/services/(reminders|tips|widgets)/', '\\.ios\\.test\\.'],
    },
  ],
};
