// Stand-ins for the modules that have native code. Everything else in a screen test is real.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-image-picker', () => require('./standIns/camera').imagePicker);
jest.mock('@react-native-community/geolocation', () => require('./standIns/location').geolocation);
jest.mock('react-native-localize', () => require('./standIns/locales').library);
jest.mock('@react-native-firebase/messaging', () => require('./standIns/push').messaging);
jest.mock('react-native-keychain', () => require('./standIns/keychain').library);
jest.mock('react-native-file-access', () => require('./standIns/files').fileAccess);
jest.mock('@react-native-documents/picker', () => require('./standIns/files').picker);
jest.mock(
  '../node_modules/react-native-google-mobile-ads/src/specs/components/GoogleMobileAdsBannerViewNativeComponent',
  () => require('./standIns/adMob').bannerView,
);

const { NativeModules } = require('react-native');
Object.assign(
  NativeModules,
  require('./standIns/camera').nativeModules,
  require('./standIns/sharing').nativeModules,
  require('./standIns/adMob').nativeModules,
);
// A stand-in resets itself before each test, and Jest takes such a hook only while a file loads.
require('./standIns/files');
require('./standIns/keychain');
require('./standIns/location');
require('./standIns/locales');
require('./standIns/push');

// Hermes lacks these.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'])
  Reflect.deleteProperty(Intl, name);

// The preset reports version 1000.0, which sends React Navigation to the deprecated API that it keeps for old releases.
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
