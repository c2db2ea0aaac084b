import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { apiError } from '#src/utils/api/http';
import { useUnblockMutation } from '#src/utils/api/safety';
import { toast, toastError } from '#src/utils/device/toast';

/** Asks no question, since blocking again undoes it. */
export function UnblockButton({ id, name, grow }: { id: string; name: string; grow?: boolean }): ReactNode {
  const [unblock, { isLoading }] = useUnblockMutation();
  async function lift(): Promise<void> {
    const { error } = await unblock(id);
    if (error) toastError(apiError(error).message);
    else toast(`${name} is unblocked`);
  }
  return (
    <Button
      look="secondary"
      label="Unblock"
      aria-label={`Unblock ${name}`}
      grow={grow}
      busy={isLoading}
      onPress={lift}
    />
  );
}
