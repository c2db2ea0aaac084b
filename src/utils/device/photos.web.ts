import pLimit from 'p-limit';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { LocalPhoto, PhotoSource, PreparedPhoto } from './photoTypes';

const JPEG_QUALITY = 0.9;
// A camera's photo can take 200 MB once it is decoded, and eight can be chosen at once.
const oneAtATime = pLimit(1);

export function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<LocalPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: selectionLimit > 1,
  });
  if (source === 'camera') input.capture = 'environment';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () =>
      resolve([...(input.files ?? [])].map(file => ({ uri: URL.createObjectURL(file), bytes: file.size })));
    input.click();
  });
}

/** Whatever the browser can show is sent as a JPEG, no larger than the server would keep it. */
export async function preparePhoto({ uri }: LocalPhoto): Promise<PreparedPhoto> {
  // A file's address ends with the page that made it, so a draft's is dead after a reload.
  if (!(await fetch(uri).catch(() => null))) return { refusal: 'device.photoGone' };
  const part = await oneAtATime(() => load(uri).then(toJpeg)).catch(() => null);
  return part ? { part } : { refusal: 'device.photoUnreadable' };
}

/** An image element turns a photo upright, and takes more formats than createImageBitmap. */
function load(src: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image: HTMLImageElement = Object.assign(new Image(), { onload: () => resolve(image), onerror: reject, src });
  });
}

async function toJpeg(image: HTMLImageElement): Promise<Blob | null> {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(image.width, image.height));
  const [width, height] = [image.width, image.height].map(edge => Math.max(1, Math.round(edge * scale)));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) return null;
  // A JPEG has no transparency, and would show black in its place.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}
