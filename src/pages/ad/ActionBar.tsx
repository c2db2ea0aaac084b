import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BottomBar, Row } from '../../components/Layout';
import { Price, Text } from '../../components/Text';
import { priceText } from '../../utils/format/ad';
import type { Ad } from '../../utils/rules/views';
import { SPACE } from '../../utils/theme/tokens';
import { useIsWide } from '../../utils/theme/useTheme';

/** Keeps the price and the buttons in view while the ad scrolls. */
export function ActionBar({ ad, note, children }: { ad: Ad; note?: string; children?: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <BottomBar width="page">
      <Row wrap style={styles.bar}>
        <Row wrap style={styles.summary}>
          <Price size="heading">{priceText(ad)}</Price>
          {note && (
            <Text size="small" tone="muted" style={styles.note}>
              {note}
            </Text>
          )}
        </Row>
        {children && (
          <Row wrap style={isWide ? styles.wideButtons : styles.buttons}>
            {children}
          </Row>
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', columnGap: SPACE.xl },
  summary: { flexShrink: 1, rowGap: 0, columnGap: SPACE.m },
  note: { flexShrink: 1 },
  buttons: { flexGrow: 1, flexShrink: 1 },
  wideButtons: { minWidth: 320 },
});
