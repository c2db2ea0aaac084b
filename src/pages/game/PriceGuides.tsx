import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../../components/Layout';
import { PriceFigures } from '../../components/PriceFigures';
import { Heading, Text } from '../../components/Text';
import { hasFigures } from '../../utils/format/priceGuide';
import type { Market } from '../../utils/rules/marketViews';
import { platformName } from '../../utils/rules/platforms';
import { SPACE } from '../../utils/theme/tokens';
import { useIsWide } from '../../utils/theme/useTheme';

const WIDE_PANEL = 352;

/** Leaves out each platform about which nothing is known, and is gone if that is all of them. */
export function PriceGuides({ guides }: { guides: Market['platforms'] }): ReactNode {
  const isWide = useIsWide();
  const known = guides.filter(hasFigures);
  if (known.length === 0) return null;
  return (
    <Stack gap="s">
      <Heading>Price guide</Heading>
      <Stack gap={isWide ? 'l' : 's'} style={isWide && styles.grid}>
        {known.map(guide => (
          <View key={guide.platformId} style={isWide && styles.cell}>
            <PriceFigures title={platformName(guide.platformId)} guide={guide} />
          </View>
        ))}
      </Stack>
      {known.some(guide => guide.sold ?? guide.asking) && (
        <Text size="caption" tone="muted" style={styles.note}>
          Middle prices, without delivery. A sold price needs three deals between different people in the last year.
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: WIDE_PANEL },
  note: { paddingTop: SPACE.xs },
});
