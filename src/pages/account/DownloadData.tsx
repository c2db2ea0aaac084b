import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useExportDataMutation } from '../../utils/api/account';
import { saveFile } from '../../utils/device/saveFile';
import { toast } from '../../utils/device/toast';
import { EXPORT_FILE_NAME } from '../../utils/rules/accountInput';
import type { FieldErrors } from '../../utils/rules/fields';
import { useSubmit } from '../../utils/state/useSubmit';

export function DownloadData(): ReactNode {
  const [exportData, { reset }] = useExportDataMutation();
  const { busy, failure, submit } = useSubmit();

  async function download(): Promise<FieldErrors | void> {
    const text = await exportData().unwrap();
    reset();
    try {
      if (await saveFile(EXPORT_FILE_NAME, 'application/json', text)) toast('Your data is downloaded');
    } catch {
      return { file: 'The file could not be saved. Check that there is room for it and try again' };
    }
  }

  return (
    <Stack gap="s">
      <Button look="secondary" icon="download" label="Download my data" busy={busy} onPress={() => submit(download)} />
      <Notice isError>{failure}</Notice>
    </Stack>
  );
}
