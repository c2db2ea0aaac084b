import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../utils/navigation/routes';
import { type Draft, draftStored } from '../../utils/state/drafts';
import { asRow } from '../../utils/state/shelves';
import { useAppDispatch, useAppSelector } from '../../utils/state/store';
import { TOUCH_TARGET, TYPE } from '../../utils/theme/tokens';

/** A draft that has its game becomes the shelf's first row, and keeps its idempotency key. */
export function SellSeveralButton({ start }: { start: Draft }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const draft = useAppSelector(state => state.drafts.byId[start.id]) ?? start;

  function sellSeveral(): void {
    if (!draft.form.game) return navigation.replace('SellSeveral');
    const shelfId = draft.shelf?.id ?? nanoid();
    if (!draft.shelf) dispatch(draftStored(asRow(draft, shelfId, 0)));
    navigation.replace('SellSeveral', { draft: shelfId });
  }
  return (
    <Touchable onPress={sellSeveral} style={styles.target}>
      <Text size="small" strong tone="accent">
        Sell several
      </Text>
    </Touchable>
  );
}

// The target reaches down over the question's line, so that the first step is laid out like the others.
const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, marginBottom: TYPE.small.lineHeight - TOUCH_TARGET },
});
