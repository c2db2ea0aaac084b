// Native builds cannot run in these tests, so the settings that the app relies on are read back.
import fs from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';

const read = file => fs.readFileSync(file, 'utf8');

test('iOS explains each permission, loads the icon font and takes the link scheme', () => {
  expect(plist.parse(read('ios/GameClassifieds/Info.plist'))).toMatchObject({
    NSCameraUsageDescription: expect.stringContaining('photos'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('far'),
    UIAppFonts: ['Feather.ttf'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['gameclassifieds'] }],
  });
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
