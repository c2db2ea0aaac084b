import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '#src/components/ui/Layout';
import { Price, Text } from '#src/components/ui/Text';
import { FIGURES, spreadText, wantedText } from '#src/utils/format/priceGuide';
import { useT } from '#src/utils/hooks/useT';
import type { PriceGuide } from '#src/utils/rules/ad/marketViews';
import { formatMoney } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

interface Props {
  title: string;
  guide: PriceGuide;
  /** An action, under the figures. */
  children?: ReactNode;
}

/** One platform's price guide: each median with its count and its extremes. */
export function PriceFigures({ title, guide, children }: Props): ReactNode {
  const t = useT();
  const figures = FIGURES.flatMap(figure => {
    const range = guide[figure];
    return range ? [{ figure, range }] : [];
  });
  return (
    <Stack role="group" aria-label={title} gap="s" style={useStyles().panel}>
      <Row wrap gap="xs" style={styles.head}>
        <Text strong>{title}</Text>
        {guide.wantedBy > 0 && (
          <Text size="small" strong tone="muted">
            {wantedText(t, guide.wantedBy)}
          </Text>
        )}
      </Row>
      {figures.length > 0 && (
        <Row gap="l" style={styles.figures}>
          {figures.map(({ figure, range }) => (
            <Stack key={figure} fill>
              <Text size="small">
                {t(`prices.${figure}.label`)} <Price size="heading">{formatMoney(t, range.median)}</Price>
              </Text>
              <Text size="small" tone="muted">
                {spreadText(t, figure, range)}
              </Text>
            </Stack>
          ))}
        </Row>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  figures: { alignItems: 'flex-start' },
});

const useStyles = themed(colors => ({
  panel: {
    flexGrow: 1,
    padding: SPACE.m,
    borderRadius: RADIUS.cover,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
}));
