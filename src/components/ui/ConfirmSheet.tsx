import type { ReactNode } from 'react';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { Button } from './Button';
import { BottomBar, FormScroll, Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  consequence: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends Question {
  onConfirm: () => unknown;
  onClose: () => void;
  /** What is being confirmed, shown above its consequence. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  consequence,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const t = useT();
  const { busy, failure, submit } = useSubmit();
  const confirm = async (): Promise<void> => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        {children}
        <Text>{consequence}</Text>
        <Notice isError>{failure}</Notice>
      </FormScroll>
      <BottomBar>
        <Row wrap>
          <Button grow look="secondary" label={cancelLabel ?? t('ui.cancel')} onPress={onClose} />
          <Button
            grow
            look={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            busy={busy}
            onPress={() => submit(confirm)}
          />
        </Row>
      </BottomBar>
    </Sheet>
  );
}
