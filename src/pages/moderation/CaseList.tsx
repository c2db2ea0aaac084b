import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRows } from '#src/components/form/Chips';
import { Icon } from '#src/components/ui/Icon';
import { Row, Stack } from '#src/components/ui/Layout';
import { PageLink } from '#src/components/ui/PageLink';
import { Price, Text } from '#src/components/ui/Text';
import { useCasesInfiniteQuery } from '#src/utils/api/moderation';
import { age } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { casePath } from '#src/utils/rules/core/pagePaths';
import { cleanLine } from '#src/utils/rules/core/text';
import { CASE_STATUSES, type CaseStatus } from '#src/utils/rules/moderation/moderationTerms';
import type { CaseSummary } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import { RADIUS, SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column, themed, useIsWide } from '#src/utils/theme/useTheme';
import { Queue } from './Queue';
import { caseKind, caseTitle, KIND_ICONS } from './wording';

export function CaseList({
  status,
  onStatus,
}: {
  status: CaseStatus;
  onStatus: (status: CaseStatus) => void;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const query = useCasesInfiniteQuery(status);
  useOnReturn(query.refetch);
  return (
    <>
      <ChipRows role="radiogroup" aria-label={t('moderationPage.statusLabel')} style={styles.statuses}>
        {CASE_STATUSES.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`moderationPage.status.${option}`)}
            isOn={option === status}
            onPress={() => onStatus(option)}
          />
        ))}
      </ChipRows>
      <Queue key={status} query={query} empty={{ icon: 'check-circle', message: t(`moderationPage.empty.${status}`) }}>
        {item => <CaseRow item={item} />}
      </Queue>
    </>
  );
}

const CaseRow = memo(function CaseRow({ item }: { item: CaseSummary }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { id, kind, status, reportCount, reason, note, createdAt } = item;
  const isUrgent = status === 'open' && reportCount > 1;
  const [title, subject, why] = [caseTitle(t, item), caseKind(t, item), t(`reportReason.${reason}`)];
  return (
    <PageLink
      path={casePath(id)}
      aria-label={[
        title,
        subject,
        t('moderationPage.reportCount', { count: reportCount }),
        why,
        age(t, createdAt),
      ].join(', ')}
      onOpen={() => navigation.navigate('Case', { id })}
      style={styles.row}
    >
      <View style={[styles.count, isUrgent && styles.urgent]}>
        <Price size="small" tone={isUrgent ? 'onAccent' : 'text'}>
          {reportCount > 999 ? '999+' : reportCount}
        </Price>
      </View>
      <Stack fill>
        <Text strong numberOfLines={1}>
          {title}
        </Text>
        <Row gap="xs">
          <Icon name={KIND_ICONS[kind]} size={14} tone="muted" />
          <Text size="small" tone="muted" numberOfLines={1} style={styles.line}>
            {isWide ? subject : dotted(why, subject)}
          </Text>
        </Row>
      </Stack>
      {isWide && (
        <Stack fill>
          <Text size="small" strong>
            {why}
          </Text>
          <Text size="small" tone="muted" numberOfLines={1}>
            {cleanLine(note)}
          </Text>
        </Stack>
      )}
      <Text size="caption" tone="muted" style={isWide && styles.age}>
        {age(t, createdAt)}
      </Text>
    </PageLink>
  );
});

const useStyles = themed(colors => ({
  statuses: { ...column('page'), paddingHorizontal: SPACE.l },
  row: { minHeight: TOUCH_TARGET, paddingVertical: SPACE.xs, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  count: {
    minWidth: SPACE.xxl,
    padding: SPACE.xs,
    alignItems: 'center',
    borderRadius: RADIUS.cover,
    backgroundColor: colors.fill,
  },
  urgent: { backgroundColor: colors.danger },
  line: { flex: 1 },
  age: { width: 80, textAlign: 'right' },
}));
