import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { useExportDataMutation } from '#src/utils/api/account';
import { saveFile } from '#src/utils/device/saveFile';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { EXPORT_FILE_NAME } from '#src/utils/rules/member/accountInput';

export function DownloadData(): ReactNode {
  const t = useT();
  const [exportData, { reset }] = useExportDataMutation();
  const { busy, failure, submit } = useSubmit();

  async function download(): Promise<FieldErrors | void> {
    const text = await exportData().unwrap();
    reset();
    try {
      if (await saveFile(EXPORT_FILE_NAME, 'application/json', text)) toast(t('accountPage.downloaded'));
    } catch {
      return { file: t('accountPage.notSaved') };
    }
  }

  return (
    <Stack gap="s">
      <Button
        look="secondary"
        icon="download"
        label={t('accountPage.download')}
        busy={busy}
        onPress={() => submit(download)}
      />
      <Notice isError>{failure}</Notice>
    </Stack>
  );
}
