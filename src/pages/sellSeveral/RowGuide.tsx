import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../components/Layout';
import { PriceHint } from '../../components/PriceHint';
import { Text } from '../../components/Text';
import { useMarketQuery } from '../../utils/api/market';
import { hasFigures } from '../../utils/format/priceGuide';
import { moneyText } from '../../utils/rules/money';
import type { AdForm } from '../../utils/state/drafts';
import { SPACE, TOUCH_TARGET } from '../../utils/theme/tokens';

interface Props {
  form: AdForm;
  isWanted: boolean;
  onPrice: (price: string) => void;
}

/** Keeps its room while it loads, so that the rows below do not move under a finger. */
export function RowGuide({ form: { game, platformId }, isWanted, onPrice }: Props): ReactNode {
  const { currentData: guide, isError } = useMarketQuery(
    isWanted && game ? { gameId: game.id, platformId } : skipToken,
  );
  const lack = guide
    ? !hasFigures(guide) && 'No prices for this game yet'
    : isError && 'The price guide is not available';
  return (
    <Stack style={styles.room}>
      <PriceHint guide={guide} onUse={euros => onPrice(moneyText(euros))} />
      {lack && (
        <Text size="small" tone="muted">
          {lack}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  room: { minHeight: TOUCH_TARGET, marginVertical: -SPACE.s, justifyContent: 'center' },
});
