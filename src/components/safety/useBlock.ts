import { useBlockMutation } from '#src/utils/api/safety';
import { toast } from '#src/utils/device/toast';

/** The member whom a page is about, or who is behind it. */
export interface Other {
  id: string;
  name: string;
  isBlocked: boolean;
}

export function blockConsequence(name: string): string {
  return `Offers, messages and alerts stop both ways, and you no longer see their ads. Open offers and deals between you end for good. ${name} gets an e-mail about those, but is not told of the block. You can both still rate a deal.`;
}

/** Returns a function that blocks the member, and throws if the server refuses. */
export function useBlock({ id, name }: Other): () => Promise<void> {
  const [block] = useBlockMutation();
  return async () => {
    await block(id).unwrap();
    toast(`${name} is blocked`);
  };
}
