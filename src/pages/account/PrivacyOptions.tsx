import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { usePrivacyOptions } from '#src/utils/device/banners';
import { toastError } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';

/** Lets anyone, signed in or not, change what they told AdMob's consent form. */
export function PrivacyOptions(): ReactNode {
  const t = useT();
  const open = usePrivacyOptions();
  const { busy, submit } = useSubmit();
  if (!open) return null;
  const fail = (): void => toastError(t('accountPage.adPrivacyFailed'));
  return (
    <Button
      look="secondary"
      icon="shield"
      label={t('accountPage.adPrivacy')}
      busy={busy}
      onPress={() => submit(() => open().catch(fail))}
    />
  );
}
