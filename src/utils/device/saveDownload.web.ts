import { MINUTE } from '#src/utils/rules/core/time';

export async function saveDownload(
  url: string,
  headers: Record<string, string>,
  fileName: string,
): Promise<'saved' | { message: string }> {
  const answer = await fetch(url, { headers });
  if (!answer.ok) return answer.json();
  const href = URL.createObjectURL(await answer.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).dispatchEvent(new MouseEvent('click'));
  // Safari asks first, and reads the address only then.
  setTimeout(() => URL.revokeObjectURL(href), 10 * MINUTE);
  return 'saved';
}
