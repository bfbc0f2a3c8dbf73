/* global jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
}));

// The preset's views lack it. Like a view that has no layout yet, they measure nothing.
require('@react-native/jest-preset/jest/MockNativeMethods').default.getBoundingClientRect = () => ({
  width: 0,
  height: 0,
});
