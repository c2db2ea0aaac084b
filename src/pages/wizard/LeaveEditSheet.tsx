import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Row } from '#src/components/ui/Layout';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { editedParts } from '#src/utils/drafts/draftMerge';
import { draftDiscarded, type Draft } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { useAppDispatch } from '#src/utils/state/store';
import { changesText } from './UnsavedChanges';

interface Props {
  draft: Draft;
  onLeave: () => void;
  onClose: () => void;
}

export function LeaveEditSheet({ draft, onLeave, onClose }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  function discard(): void {
    dispatch(draftDiscarded(draft.id));
    onLeave();
  }
  return (
    <Sheet title={t('wizardPage.keepQuestion')} onClose={onClose}>
      <FormScroll>
        <Text strong>{changesText(t, editedParts(draft), draft.form)}</Text>
        <Text>{t('wizardPage.keepEffect')}</Text>
      </FormScroll>
      <BottomBar>
        <Row wrap>
          <Button grow look="secondary" label={t('ui.discard')} onPress={discard} />
          <Button grow label={t('wizardPage.keepForLater')} onPress={onLeave} />
        </Row>
      </BottomBar>
    </Sheet>
  );
}
