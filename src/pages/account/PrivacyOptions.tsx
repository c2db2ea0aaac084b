import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { usePrivacyOptions } from '#src/utils/device/banners';
import { toastError } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';

/** Lets anyone, signed in or not, change what they told AdMob's consent form. */
export function PrivacyOptions(): ReactNode {
  const open = usePrivacyOptions();
  const { busy, submit } = useSubmit();
  if (!open) return null;
  const fail = (): void => toastError('The privacy options could not be opened. Check your connection and try again');
  return (
    <Button
      look="secondary"
      icon="shield"
      label="Advertising privacy options"
      busy={busy}
      onPress={() => submit(() => open().catch(fail))}
    />
  );
}
