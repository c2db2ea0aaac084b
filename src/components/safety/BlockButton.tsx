import { type ReactNode, useState } from 'react';
import { HeaderButton } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { blockConsequence, type Other, useBlock } from './useBlock';

export function BlockButton({ other }: { other: Other }): ReactNode {
  const block = useBlock(other);
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {!other.isBlocked && <HeaderButton label="Block" onPress={() => setConfirming(true)} />}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Block ${other.name}?`}
          consequence={blockConsequence(other.name)}
          confirmLabel="Block"
          onConfirm={block}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
