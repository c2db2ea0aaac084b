import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '#src/components/ui/Layout';
import { Price, Text } from '#src/components/ui/Text';
import { FIGURES, spreadText, wantedText } from '#src/utils/format/priceGuide';
import { useT } from '#src/utils/hooks/useT';
import { GRADES } from '#src/utils/rules/ad/copyFacts';
import type { PriceGuide } from '#src/utils/rules/ad/marketViews';
import { usualPrice } from '#src/utils/rules/ad/priceGuide';
import { formatMoney } from '#src/utils/text/translator';
import { RADIUS, SPACE } from '#src/utils/theme/tokens';
import { themed } from '#src/utils/theme/useTheme';

const NO_BREAK = '\u00a0';

interface Props {
  title: string;
  guide: PriceGuide;
  /** An action, under the figures. */
  children?: ReactNode;
}

/** One platform's price guide: for each grade that has prices, each median with its count and its extremes. */
export function PriceFigures({ title, guide, children }: Props): ReactNode {
  const t = useT();
  const grades = GRADES.filter(grade => usualPrice(guide.grades[grade]) !== null);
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
      {grades.map(grade => (
        <Row key={grade} role="group" aria-label={t(`prices.grade.${grade}`)} gap="m" style={styles.figures}>
          <Text size="small" strong style={styles.grade}>
            {t(`prices.grade.${grade}`)}
          </Text>
          {FIGURES.map(figure => {
            const range = guide.grades[grade][figure];
            return (
              range && (
                <Stack key={figure} fill>
                  <Text size="small">
                    {t(`prices.${figure}.label`)} <Price>{formatMoney(t, range.median).replace(' ', NO_BREAK)}</Price>
                  </Text>
                  <Text size="caption" tone="muted">
                    {spreadText(t, figure, range)}
                  </Text>
                </Stack>
              )
            );
          })}
        </Row>
      ))}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between' },
  figures: { alignItems: 'baseline' },
  grade: { minWidth: 64 },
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
