import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useMarketQuery } from '#src/utils/api/market';
import type { AdForm } from '#src/utils/drafts/drafts';
import { useT } from '#src/utils/hooks/useT';
import { gradeOf } from '#src/utils/rules/ad/copyFacts';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { moneyText } from '#src/utils/text/translator';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { PriceHint } from './PriceHint';

interface Props {
  form: AdForm;
  isWanted: boolean;
  onPrice: (price: string) => void;
}

/** Keeps its room while it loads, so that the rows below do not move under a finger. */
export function RowGuide({ form: { game, platformId, condition }, isWanted, onPrice }: Props): ReactNode {
  const t = useT();
  const { currentData: guide, isError } = useMarketQuery(
    isWanted && game ? { gameId: game.id, platformId, withoutOwn: true } : skipToken,
  );
  const grade = gradeOf(condition);
  const lack = guide
    ? usualPrice(guide.grades[grade]) === null && t('sellSeveralPage.noPrices')
    : isError && t('sellSeveralPage.noGuide');
  return (
    <Stack style={styles.room}>
      <PriceHint guide={guide} grade={grade} onUse={euros => onPrice(moneyText(t, euros))} />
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
