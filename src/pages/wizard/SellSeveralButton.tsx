import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { Touchable } from '#src/components/ui/Touchable';
import { draftsStored, type Draft } from '#src/utils/drafts/drafts';
import { asRow } from '#src/utils/drafts/shelves';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { TOUCH_TARGET, TYPE } from '#src/utils/theme/tokens';

/** A draft that has its game becomes the shelf's first row, and keeps its idempotency key. */
export function SellSeveralButton({ start }: { start: Draft }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const draft = useAppSelector(state => state.drafts.byId[start.id]) ?? start;

  function sellSeveral(): void {
    if (!draft.form.game) return navigation.replace('SellSeveral');
    const shelfId = draft.shelf?.id ?? nanoid();
    if (!draft.shelf) dispatch(draftsStored([asRow(draft, shelfId, 0)]));
    navigation.replace('SellSeveral', { draft: shelfId });
  }
  return (
    <Touchable onPress={sellSeveral} style={styles.target}>
      <Text size="small" strong tone="accent">
        {t('screen.SellSeveral')}
      </Text>
    </Touchable>
  );
}

// The target reaches down over the question's line, so that the first step is laid out like the others.
const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, marginBottom: TYPE.small.lineHeight - TOUCH_TARGET },
});
