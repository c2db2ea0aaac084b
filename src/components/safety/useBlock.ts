import { useBlockMutation } from '#src/utils/api/safety';
import { toast } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';

/** The member whom a page is about, or who is behind it. */
export interface Other {
  id: string;
  name: string;
  isBlocked: boolean;
}

/** Returns a function that blocks a member, and throws if the server refuses. */
export function useBlock(): (other: Other) => Promise<void> {
  const t = useT();
  const [block] = useBlockMutation();
  return async ({ id, name }) => {
    await block(id).unwrap();
    toast(t('safety.blocked', { name }));
  };
}
