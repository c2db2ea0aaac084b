import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';

export function UndoLine({ text, onUndo }: { text: string; onUndo?: () => void }): ReactNode {
  const t = useT();
  return (
    <Row gap="xs">
      <Stack fill>
        <Text aria-live="polite" size="small" tone="muted" numberOfLines={2}>
          {text}
        </Text>
      </Stack>
      {onUndo && <Button look="quiet" label={t('ui.undo')} onPress={onUndo} />}
    </Row>
  );
}
