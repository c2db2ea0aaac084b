import { MOST_LIST_BYTES } from '#src/utils/rules/list/listInput';
import { appT } from '#src/utils/text/appLanguage';

export async function pickTextFile(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt,text/*' });
  const file = await new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  if (file && file.size > MOST_LIST_BYTES) throw new Error(appT()('invalid.listTooLarge'));
  return file ? file.text() : null;
}
