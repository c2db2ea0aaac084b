// The camera and the photo library, as react-native-image-picker and react-native-permissions report them.
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { Platform } = require('react-native');
const { permissions } = require('./push');

/** `answer` is what the member says to iOS's one prompt. `files` is what they take or choose; none is a cancel. */
const camera = {};

function assetsOf(files) {
  if (files.length === 0) return { didCancel: true };
  return {
    assets: files.map(file => ({
      uri: pathToFileURL(file).href,
      fileName: path.basename(file),
      fileSize: fs.statSync(file).size,
      type: 'image/jpeg',
    })),
  };
}

async function request(permission) {
  if (permission === 'android.permission.POST_NOTIFICATIONS') return (await permissions.requestNotifications()).status;
  if (Platform.OS !== 'ios' || permission !== 'ios.permission.CAMERA') return 'unavailable';
  if (camera.access === 'unasked') {
    camera.prompts++;
    camera.access = camera.answer;
  }
  return camera.access === 'allowed' ? 'granted' : 'blocked';
}

const imagePicker = {
  launchCamera: jest.fn(async () => {
    if (!camera.exists) return { errorCode: 'camera_unavailable' };
    // A refused camera gives no error: iOS shows a black screen, which can only be cancelled.
    return assetsOf((await request('ios.permission.CAMERA')) === 'blocked' ? [] : camera.files.slice(0, 1));
  }),
  // Both systems' pickers run outside the app and need no permission. A limit of 0 means none.
  launchImageLibrary: jest.fn(async ({ selectionLimit = 1 }) =>
    assetsOf(camera.files.slice(0, selectionLimit || undefined)),
  ),
};

beforeEach(() => {
  Object.assign(camera, { exists: true, access: 'unasked', answer: 'allowed', prompts: 0, files: [] });
  for (const launch of Object.values(imagePicker)) launch.mockClear();
});

module.exports = {
  camera,
  imagePicker,
  nativeModules: { RNPermissions: { request, ...permissions } },
};
