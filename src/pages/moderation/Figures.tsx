import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '#src/components/ui/Layout';
import { Price, Text } from '#src/components/ui/Text';
import { useModerationSummaryQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import { SPACE } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';

const FIGURES = ['members', 'activeAds', 'deals', 'openReports', 'failingMail'] as const;

/** The summary keeps its room while it loads. The list below it is what tells of a failure. */
export function Figures(): ReactNode {
  const t = useT();
  const { currentData: summary } = useModerationSummaryQuery(undefined, { refetchOnFocus: true });
  const isWide = useIsWide();
  return (
    <Row wrap role="group" aria-label={t('moderationPage.summary')} style={[styles.figures, isWide && styles.wide]}>
      {FIGURES.map(name => (
        <View key={name} accessible>
          <Price size={isWide ? 'title' : 'body'} tone={name === 'failingMail' && summary?.[name] ? 'danger' : 'text'}>
            {summary?.[name].toLocaleString(t.language) ?? '–'}
          </Price>
          <Text size="caption" tone="muted">
            {t(`moderationPage.figure.${name}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { ...column('page'), paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs, justifyContent: 'space-between' },
  wide: { justifyContent: 'flex-start', gap: 2 * SPACE.xxl, paddingBottom: SPACE.s },
});
