// Stand-ins for the modules that have native code. Everything else in a screen test is real.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  let saved = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => saved,
    setGenericPassword: async (username, password) => (saved = { username, password }),
    resetGenericPassword: async () => (saved = false),
  };
});

// The preset reports version 1000.0, which sends React Navigation to the deprecated API that it keeps for old releases.
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);
require('react-native').NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
