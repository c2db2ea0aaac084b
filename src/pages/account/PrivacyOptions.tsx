import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { usePrivacyOptions } from '../../utils/device/banners';
import { toastError } from '../../utils/device/toast';
import { useSubmit } from '../../utils/state/useSubmit';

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
