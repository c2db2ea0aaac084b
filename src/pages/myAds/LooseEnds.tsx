import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '#src/components/ui/Button';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { droppedForgotten, listLeft } from '#src/utils/drafts/drafts';
import { droppedText } from '#src/utils/drafts/followDrafts';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';

/** What became of drafts that were discarded on their way, and the rest of a long list. */
export function LooseEnds({ ownerId }: { ownerId: string }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const dropped = Object.entries(useAppSelector(state => state.drafts.dropped)).filter(
    ([, each]) => each.ownerId === ownerId,
  );
  const hasRest = useAppSelector(state => Boolean(state.drafts.listsLeft[ownerId]?.rest));
  if (dropped.length === 0 && !hasRest) return null;
  return (
    <Stack gap="s" style={styles.notes}>
      {dropped.map(([id, each]) => (
        <Row key={id} gap="xs">
          <Stack fill>
            <Notice isError={Boolean(each.adId)}>{droppedText(t, each)}</Notice>
          </Stack>
          {each.adId !== undefined && (
            <IconButton label={t('ui.close')} icon="x" onPress={() => dispatch(droppedForgotten(id))} />
          )}
        </Row>
      ))}
      {hasRest && (
        <Row gap="xs">
          <Button
            grow
            look="secondary"
            icon="layers"
            label={t('myAdsPage.goOnWithList')}
            onPress={() => navigation.navigate('SellSeveral')}
          />
          <IconButton
            label={t('myAdsPage.discardRest')}
            icon="trash-2"
            onPress={() => dispatch(listLeft({ ownerId, skipped: [], rest: '' }))}
          />
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ notes: { paddingBottom: SPACE.m } });
