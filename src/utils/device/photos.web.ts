import type { LocalPhoto, PhotoSource } from './photoTypes';

export function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<LocalPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/jpeg,image/png',
    multiple: selectionLimit > 1,
  });
  if (source === 'camera') input.capture = 'environment';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () =>
      resolve([...(input.files ?? [])].map(file => ({ uri: URL.createObjectURL(file), bytes: file.size })));
    input.click();
  });
}

export async function formPart({ uri }: LocalPhoto): Promise<Blob> {
  return (await fetch(uri)).blob();
}
