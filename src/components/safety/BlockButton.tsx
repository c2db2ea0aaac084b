import { useState, type ReactNode } from 'react';
import { IconButton } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { useT } from '#src/utils/hooks/useT';
import { useBlock, type Other } from './useBlock';

export function BlockButton({ other }: { other: Other }): ReactNode {
  const t = useT();
  const block = useBlock();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <>
      {!other.isBlocked && (
        <IconButton icon="slash" tone="muted" label={t('safety.block')} onPress={() => setConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('safety.blockQuestion', { name: other.name })}
          consequence={t('safety.blockEffect', { name: other.name })}
          confirmLabel={t('safety.block')}
          onConfirm={() => block(other)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
