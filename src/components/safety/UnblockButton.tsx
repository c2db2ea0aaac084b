import type { ReactNode } from 'react';
import { apiError } from '../../utils/api/http';
import { useUnblockMutation } from '../../utils/api/safety';
import { toast, toastError } from '../../utils/device/toast';
import { Button } from '../Button';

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
