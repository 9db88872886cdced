/* global jest */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-toast-notifications renders the deprecated SafeAreaView, which warns in every App test.
const warn = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('SafeAreaView has been deprecated')) {
    warn(...args);
  }
};
