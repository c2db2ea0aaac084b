import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { apiError } from '#src/utils/api/http';
import { useUnblockMutation } from '#src/utils/api/safety';
import { toast, toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';

/** Asks no question, since blocking again undoes it. */
export function UnblockButton({ id, name, grow }: { id: string; name: string; grow?: boolean }): ReactNode {
  const t = useT();
  const [unblock, { isLoading }] = useUnblockMutation();
  async function lift(): Promise<void> {
    const { error } = await unblock(id);
    if (error) toastError(apiError(error).message);
    else toast(t('safety.unblocked', { name }));
  }
  return (
    <Button
      look="secondary"
      label={t('safety.unblock')}
      aria-label={t('safety.unblockName', { name })}
      grow={grow}
      busy={isLoading}
      onPress={lift}
    />
  );
}
