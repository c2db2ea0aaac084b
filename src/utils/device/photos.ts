import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { LIMITS } from '../rules/limits';
import type { LocalPhoto, PhotoSource } from './photoTypes';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: LIMITS.photoEdge,
  maxHeight: LIMITS.photoEdge,
  quality: 0.9,
  // Makes iOS hand over a JPEG in place of a HEIC.
  assetRepresentationMode: 'compatible',
} as const;

const PROBLEMS = {
  permission: 'Allow access to the camera and photos in Settings',
  camera_unavailable: 'This device has no camera. Choose from the library',
  others: 'The photo could not be opened. Try another',
};

export async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<LocalPhoto[]> {
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit }));
  if (errorCode) throw new Error(PROBLEMS[errorCode]);
  return assets.flatMap(({ uri, fileSize = 0 }) => (uri ? { uri, bytes: fileSize } : []));
}

/** React Native's FormData takes a description of a file where a browser's takes a Blob. */
export async function formPart({ uri }: LocalPhoto): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
