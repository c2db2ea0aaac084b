import { MINUTE } from '#src/utils/rules/core/time';

export async function saveFile(fileName: string, mimeType: string, text: string): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).dispatchEvent(new MouseEvent('click'));
  // Safari asks first, and reads the address only then.
  setTimeout(() => URL.revokeObjectURL(href), 10 * MINUTE);
  return true;
}
