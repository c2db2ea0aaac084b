import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '#src/components/ui/Text';
import { useMarketQuery } from '#src/utils/api/market';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { gradeOf } from '#src/utils/rules/ad/copyFacts';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { TYPE } from '#src/utils/theme/tokens';

/** Fewer sellers say little, and the ad's own is one of them. */
const LEAST_SELLERS = 3;
const ABOUT_THE_SAME = 0.1;

/** How the price compares with the guide. It keeps its line while that loads, so that nothing moves. */
export function PriceNote({ ad: { gameId, platformId, condition, price } }: { ad: Ad }): ReactNode {
  const t = useT();
  const { currentData } = useMarketQuery({ gameId }, { skip: price === null, refetchOnMountOrArgChange: true });
  if (price === null) return null;

  const figures = currentData?.platforms.find(each => each.platformId === platformId)?.grades[gradeOf(condition)];
  const usual = figures && (figures.sold || (figures.asking?.count ?? 0) >= LEAST_SELLERS) ? usualPrice(figures) : null;
  const verdict =
    usual && (Math.abs(price - usual) <= ABOUT_THE_SAME * usual ? 'about' : price < usual ? 'below' : 'above');
  return (
    <Text size="small" strong={verdict === 'below'} tone={verdict === 'below' ? 'accent' : 'muted'} style={styles.line}>
      {usual && verdict ? t(`adPage.usual.${verdict}`, { price: usual }) : ''}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TYPE.small.lineHeight } });
