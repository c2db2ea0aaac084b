import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { LIMITS } from '#src/utils/rules/core/limits';
import { appT } from '#src/utils/text/appLanguage';
import { askForCamera } from './cameraAccess';
import type { LocalPhoto, PhotoSource, PreparedPhoto } from './photoTypes';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoEdge,
  maxHeight: LIMITS.photoEdge,
  quality: 0.9,
  // Makes iOS hand over a JPEG in place of a HEIC.
  assetRepresentationMode: 'compatible',
} as const;

export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<LocalPhoto[]> {
  if (source === 'camera' && !(await askForCamera())) return [];
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit }));
  if (errorCode) throw new Error(appT()(`device.picker.${errorCode}`));
  return assets.flatMap(({ uri, fileSize = 0 }) => (uri ? { uri, bytes: fileSize } : []));
}

export async function preparePhoto({ uri, bytes }: LocalPhoto): Promise<PreparedPhoto> {
  if (bytes > LIMITS.photoBytes) return { refusal: 'invalid.photoTooLarge' };
  // The picker's copy lies in a cache that the phone may purge. Uploading a missing file hangs on iOS, and looks like
  // a lost connection on Android, while reading it fails at once on both.
  if (!(await fetch(uri).catch(() => null))) return { refusal: 'device.photoGone' };
  // React Native's FormData takes a description of a file where a browser's takes a Blob.
  return { part: { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob };
}
