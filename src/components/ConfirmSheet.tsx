import type { ReactNode } from 'react';
import { useSubmit } from '../utils/state/useSubmit';
import { Button } from './Button';
import { BottomBar, FormScroll, Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Question {
  title: string;
  consequence: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Props extends Question {
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  consequence,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const { busy, failure, submit } = useSubmit();
  const confirm = async (): Promise<void> => {
    await onConfirm();
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <FormScroll>
        <Text>{consequence}</Text>
        <Notice isError>{failure}</Notice>
      </FormScroll>
      <BottomBar>
        <Row wrap>
          <Button grow look="secondary" label="Cancel" onPress={onClose} />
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
