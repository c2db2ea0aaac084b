import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Text } from '#src/components/ui/Text';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { Receipt } from '#src/utils/rules/moderation/moderationViews';
import { useUser } from '#src/utils/state/store';
import { useBlock, type Other } from './useBlock';

interface Props {
  receipt: Receipt;
  other?: Other;
  onClose: () => void;
}

/** It asks about a block in the same sheet, since a phone cannot open one sheet while another closes. */
export function ReportReceipt({ receipt, other, onClose }: Props): ReactNode {
  const t = useT();
  const block = useBlock();
  const { busy, failure, submit } = useSubmit();
  const mayBlock = useUser() !== null && other && !other.isBlocked;
  return (
    <>
      <FormScroll>
        <Text role="alert">{receipt.message}</Text>
        {mayBlock && (
          <Stack gap="xs">
            <Text strong>{t('safety.blockToo', { name: other.name })}</Text>
            <Text size="small" tone="muted">
              {t('safety.blockEffect', { name: other.name })}
            </Text>
          </Stack>
        )}
        <Notice isError>{failure}</Notice>
      </FormScroll>
      <BottomBar>
        <Row wrap>
          {mayBlock && (
            <Button
              grow
              look="secondary"
              label={t('safety.block')}
              busy={busy}
              onPress={() => submit(() => block(other).then(onClose))}
            />
          )}
          <Button grow label={t('ui.done')} onPress={onClose} />
        </Row>
      </BottomBar>
    </>
  );
}
