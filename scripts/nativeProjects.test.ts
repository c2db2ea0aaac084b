// Native builds cannot run in these tests, so the settings that the app relies on are read back.
import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { APP_ID } from '#src/utils/device/appId';

const read = file => fs.readFileSync(file, 'utf8');
const PROJECT = read('ios/GameClassifieds.xcodeproj/project.pbxproj');

test('iOS explains each permission, loads the icon font and takes the link scheme', () => {
  expect(plist.parse(read('ios/GameClassifieds/Info.plist'))).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('photos'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('far'),
    // The App Store asks for it because the geolocation library contains the call, though the app never makes it.
    NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('far'),
    UIAppFonts: ['Feather.ttf'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['gameclassifieds'] }],
  });
});

test('iOS starts React Native in its one scene, which takes links both cold and while it runs', () => {
  expect(plist.parse(read('ios/GameClassifieds/Info.plist')).UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }],
    },
  });
  const scene = read('ios/GameClassifieds/SceneDelegate.swift');
  expect(scene).toMatch(/class SceneDelegate: .*UIWindowSceneDelegate/);
  expect(scene).toMatch(/UIWindow\(windowScene:[^]*urlContexts[^]*launchOptions\[\.url\] =[^]*startReactNative/);
  expect(scene).toContain(`withModuleName: "${JSON.parse(read('app.json')).name}"`);
  expect(scene).toMatch(/openURLContexts[^]*RCTLinkingManager\.application/);
  expect(read('ios/GameClassifieds/AppDelegate.swift')).not.toContain('startReactNative');
});

test.each(fs.readdirSync('ios/GameClassifieds').filter(name => name.endsWith('.swift')))('Xcode compiles %s', name => {
  const reference = new RegExp(`(\\w{24}) .*isa = PBXFileReference;.* path = GameClassifieds/${name};`).exec(
    PROJECT,
  )[1];
  const build = new RegExp(`(\\w{24}) .*isa = PBXBuildFile; fileRef = ${reference} `).exec(PROJECT)[1];
  expect(/isa = PBXSourcesBuildPhase;[^}]*/.exec(PROJECT)[0]).toContain(build);
  for (const id of [reference, build]) expect(PROJECT.match(new RegExp(`^\\t\\t${id} .* = \\{`, 'gm'))).toHaveLength(1);
});

test('the Podfile raises every pod target to an iOS that Xcode takes, and builds the camera’s permission', () => {
  const podfile = read('ios/Podfile');
  expect(podfile).toMatch(
    /react_native_post_install[^]*pods_project\.targets[^]*\['IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
  expect(podfile).toMatch(/react-native-permissions\/scripts\/setup\.rb[^]*setup_permissions\(.* : \['Camera'\]\)/);
  for (const [, major] of PROJECT.matchAll(/IPHONEOS_DEPLOYMENT_TARGET = (\d+)/g))
    expect(Number(major)).toBeGreaterThanOrEqual(15);
});

test('the Podfile builds react-native-file-access without its call for disk space', () => {
  expect(read('node_modules/react-native-file-access/ReactNativeFileAccess.podspec')).toContain('$RNFANoPrivacyAPI');
  expect(read('ios/Podfile')).toMatch(/^\$RNFANoPrivacyAPI = true$[^]*use_native_modules/m);
});

test.each(['cli', 'cli-platform-ios', 'cli-platform-android'])('%s is 20.2 or later, for Xcode 27', name => {
  const version = JSON.parse(read('package.json')).devDependencies[`@react-native-community/${name}`];
  expect(version.localeCompare('20.2.0', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

test('the privacy manifest declares what members give, and no tracking', () => {
  const kinds = [
    'EmailAddress',
    'Name',
    'UserID',
    'PhotosorVideos',
    'EmailsOrTextMessages',
    'OtherUserContent',
    'CoarseLocation',
  ];
  expect(plist.parse(read('ios/GameClassifieds/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: kinds.map(kind => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  });
  expect(/isa = PBXResourcesBuildPhase;[^}]*/.exec(PROJECT)[0]).toContain('PrivacyInfo.xcprivacy');
});

test('both projects have the id that the app gives to YouTube', () => {
  expect(new Set(PROJECT.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ")[^"]+/g))).toEqual(new Set([APP_ID]));
  expect(read('android/app/build.gradle')).toContain(`applicationId "${APP_ID}"`);
});

test('Android draws edge to edge, so that the safe area tells of its navigation bar', () => {
  expect(read('android/gradle.properties')).toMatch(/^edgeToEdgeEnabled=true$/m);
});

test('Android asks for no more than a rough location, loads the icon font and takes the link scheme', () => {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  const { manifest } = parser.parse(read('android/app/src/main/AndroidManifest.xml'));
  expect(manifest['uses-permission'].map(({ name }) => name)).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
  expect(manifest.application.activity['intent-filter'][1].data.scheme).toBe('gameclassifieds');
  expect(read('android/app/build.gradle')).toMatch(/Feather\.ttf[^]*fonts\.gradle/);
});

test('src holds the three folders of the layout and nothing else', () => {
  expect(fs.readdirSync('src').filter(name => !name.startsWith('.'))).toEqual(['components', 'pages', 'utils']);
});

test('AdMob has ids for both platforms, waits for consent, and keeps its consent form through ProGuard', () => {
  const { bannerUnitIds, 'react-native-google-mobile-ads': adMob } = JSON.parse(read('app.json'));
  for (const platform of ['android', 'ios']) {
    // Without an app id the build only warns, and the app crashes at launch.
    expect(adMob[`${platform}_app_id`]).toMatch(/^ca-app-pub-\d{16}~\d{10}$/);
    expect(bannerUnitIds[platform]).toMatch(/^(ca-app-pub-\d{16}\/\d{10})?$/);
  }
  expect(adMob).toMatchObject({ delay_app_measurement_init: true, sk_ad_network_items: ['cstr6suwn9.skadnetwork'] });
  // The package's build step adds these to Info.plist from app.json, but leaves a key that is there already.
  expect(read('ios/GameClassifieds/Info.plist')).not.toMatch(/GAD|SKAdNetwork/);
  // The privacy manifest declares no tracking.
  expect(adMob).not.toHaveProperty('user_tracking_usage_description');
  // The build step puts app.json between single quotes.
  expect(read('app.json')).not.toContain("'");
  expect(read('android/app/proguard-rules.pro')).toContain(
    '-keep class com.google.android.gms.internal.consent_sdk.** { *; }',
  );
});

test('Firebase is linked only for a platform whose file is there', () => {
  const linkedBut = isThere => {
    const spy = jest.spyOn(fs, 'existsSync').mockImplementation(isThere);
    let config;
    jest.isolateModules(() => (config = jest.requireActual('../react-native.config')));
    spy.mockRestore();
    return Object.values(config.dependencies).map(({ platforms }) => Object.keys(platforms).join());
  };
  expect(linkedBut(() => false)).toEqual(['android,ios', 'android,ios']);
  expect(linkedBut(file => file.endsWith('android/app/google-services.json'))).toEqual(['ios', 'ios']);
});
