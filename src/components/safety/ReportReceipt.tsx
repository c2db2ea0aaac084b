import type { ReactNode } from 'react';
import type { Receipt } from '../../utils/rules/moderationViews';
import { useUser } from '../../utils/state/store';
import { useSubmit } from '../../utils/state/useSubmit';
import { Button } from '../Button';
import { BottomBar, FormScroll, Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { blockConsequence, type Other, useBlock } from './useBlock';

interface Props {
  receipt: Receipt;
  other: Other;
  onClose: () => void;
}

/** It asks about a block in the same sheet, since a phone cannot open one sheet while another closes. */
export function ReportReceipt({ receipt, other, onClose }: Props): ReactNode {
  const block = useBlock(other);
  const { busy, failure, submit } = useSubmit();
  const mayBlock = useUser() !== null && !other.isBlocked;
  return (
    <>
      <FormScroll>
        <Text role="alert">{receipt.message}</Text>
        {mayBlock && (
          <Stack gap="xs">
            <Text strong>Block {other.name} too?</Text>
            <Text size="small" tone="muted">
              {blockConsequence(other.name)}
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
              label="Block"
              busy={busy}
              onPress={() => submit(() => block().then(onClose))}
            />
          )}
          <Button grow label="Done" onPress={onClose} />
        </Row>
      </BottomBar>
    </>
  );
}
