import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ErrorState } from '#src/components/ui/EmptyState';
import { FormScroll, Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Spinner } from '#src/components/ui/Spinner';
import { Heading, Text } from '#src/components/ui/Text';
import { useModerationWeeksQuery } from '#src/utils/api/moderation';
import { longDate } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import type { OpeningNeed, Weeks } from '#src/utils/rules/moderation/moderationViews';
import { themed } from '#src/utils/theme/useTheme';

const SERIES = ['ads', 'deals', 'members'] as const;
const CHART_HEIGHT = 56;

/** What is missing before opening, and how the marketplace grows. */
export function SiteState({ missing }: { missing: OpeningNeed[] }): ReactNode {
  const t = useT();
  const { currentData, error, refetch } = useModerationWeeksQuery();
  return (
    <FormScroll tabIndex={0}>
      {missing.length > 0 && (
        <Stack gap="s">
          <Heading>{t('moderationPage.beforeOpening')}</Heading>
          {missing.map(need => (
            <Notice key={need} icon="alert-circle">
              {t(`moderationPage.need.${need}`)}
            </Notice>
          ))}
        </Stack>
      )}
      {currentData ? (
        SERIES.map(name => <Chart key={name} name={name} weeks={currentData.items} />)
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Spinner />
      )}
    </FormScroll>
  );
}

function Chart({ name, weeks }: { name: (typeof SERIES)[number]; weeks: Weeks['items'] }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const counts = weeks.map(week => week[name]);
  const most = Math.max(...counts);
  const title = t(`moderationPage.weekly.${name}`);
  return (
    <Stack gap="xs">
      <Row wrap style={styles.ends}>
        <Heading size="body">{title}</Heading>
        <Text size="caption" tone="muted">
          {t('moderationPage.bestWeek', { count: most })}
        </Text>
      </Row>
      <Row accessible role="img" aria-label={`${title}: ${counts.join(', ')}`} gap="xs" style={styles.bars}>
        {counts.map((count, index) => (
          <View
            key={weeks[index].from}
            style={[styles.bar, { height: count && Math.max(2, (CHART_HEIGHT * count) / most) }]}
          />
        ))}
      </Row>
      <Row wrap style={styles.ends}>
        <Text size="caption" tone="muted">
          {longDate(t, weeks[0].from)}
        </Text>
        <Text size="caption" strong>
          {t('moderationPage.lastWeek', { count: counts[counts.length - 1] })}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = themed(colors => ({
  ends: { justifyContent: 'space-between' },
  bars: { height: CHART_HEIGHT + 1, alignItems: 'flex-end', borderBottomWidth: 1, borderColor: colors.outline },
  bar: { flex: 1, borderTopLeftRadius: 2, borderTopRightRadius: 2, backgroundColor: colors.accent },
}));
