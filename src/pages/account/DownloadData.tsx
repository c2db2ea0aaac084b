import type { ReactNode } from 'react';
import { Notice } from '#src/components/ui/Notice';
import { saveDownload } from '#src/utils/device/saveDownload';
import { serverUrl } from '#src/utils/device/serverUrl';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { FieldErrors } from '#src/utils/rules/core/fields';
import { EXPORT_FILE_STEM } from '#src/utils/rules/member/accountInput';
import { useAppSelector } from '#src/utils/state/store';
import { AccountRow } from './AccountRow';

export function DownloadData(): ReactNode {
  const t = useT();
  const token = useAppSelector(state => state.session.token);
  const { busy, failure, submit } = useSubmit();

  async function download(): Promise<FieldErrors | void> {
    const headers = { Authorization: `Bearer ${token}`, 'Accept-Language': t.language };
    try {
      const outcome = await saveDownload(`${serverUrl}/me/export.zip`, headers, `${EXPORT_FILE_STEM}.zip`);
      if (outcome === 'saved') toast(t('accountPage.downloaded'));
      else if (outcome !== 'dismissed') return { file: outcome.message };
    } catch {
      return { file: t('accountPage.notSaved') };
    }
  }

  return (
    <>
      <AccountRow icon="download" label={t('accountPage.download')} busy={busy} onPress={() => submit(download)} />
      <Notice isError>{failure}</Notice>
    </>
  );
}
