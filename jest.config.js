const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src', '<rootDir>/tools'],
};
const esModules = 'jotai|uuid|fast-check|pure-rand';

module.exports = {
  projects: [
    {
      // Rules and storage: plain Node, which starts much faster than the React Native preset.
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
      transformIgnorePatterns: [`/node_modules/(?!(${esModules}|expo/virtual)/)`],
    },
    {
      // Whatever imports React Native or Expo, run as the phone's code.
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/tools/setup/jestPhone.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@gorhom|${esModules}))`,
      ],
      testTimeout: 60_000,
    },
  ],
};
