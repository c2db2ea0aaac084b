import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PriceFigures } from '#src/components/game/PriceFigures';
import { Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Heading, Text } from '#src/components/ui/Text';
import { wantedText } from '#src/utils/format/priceGuide';
import { useT } from '#src/utils/hooks/useT';
import type { Market } from '#src/utils/rules/ad/marketViews';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { platformName, type PlatformId } from '#src/utils/rules/game/platforms';
import { SPACE } from '#src/utils/theme/tokens';
import { useIsWide } from '#src/utils/theme/useTheme';

const WIDE_PANEL = 352;

interface Props {
  market: Market;
  /** Null for all. */
  platformId: PlatformId | null;
}

/** A panel for each platform that has prices. Without any, only how many want the game, if someone does. */
export function PriceGuides({ market, platformId }: Props): ReactNode {
  const t = useT();
  const isWide = useIsWide();
  const shown = market.platforms.filter(guide => !platformId || guide.platformId === platformId);
  const priced = shown.filter(guide => usualPrice(guide) !== null);
  if (priced.length === 0)
    return <Notice icon="heart">{wantedText(t, (platformId ? shown[0] : market).wantedBy)}</Notice>;
  return (
    <Stack gap="s">
      <Heading>{t('gamePage.priceGuide')}</Heading>
      <Stack gap={isWide ? 'l' : 's'} style={isWide && styles.grid}>
        {priced.map(guide => (
          <View key={guide.platformId} style={isWide && styles.cell}>
            <PriceFigures title={platformName(t, guide.platformId)} guide={guide} />
          </View>
        ))}
      </Stack>
      <Text size="caption" tone="muted" style={styles.note}>
        {t('gamePage.priceGuideNote')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: WIDE_PANEL },
  note: { paddingTop: SPACE.xs },
});
