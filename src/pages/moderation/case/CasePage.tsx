import type { StackScreenProps } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Badge } from '#src/components/ui/Badge';
import { Button } from '#src/components/ui/Button';
import { EmptyState, ErrorState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { PageLink } from '#src/components/ui/PageLink';
import { Spinner } from '#src/components/ui/Spinner';
import { Heading, Text } from '#src/components/ui/Text';
import { ModeratorScreen } from '#src/pages/moderation/ModeratorScreen';
import { caseKind, caseTitle } from '#src/pages/moderation/wording';
import { apiError } from '#src/utils/api/http';
import { useCaseQuery, useCaseReportsInfiniteQuery } from '#src/utils/api/moderation';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation, type StackParams } from '#src/utils/navigation/routes';
import { adStateNote } from '#src/utils/rules/ad/adWording';
import { adPath } from '#src/utils/rules/core/pagePaths';
import type { Case } from '#src/utils/rules/moderation/moderationViews';
import { dotted } from '#src/utils/text/isolate';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column, useIsWide } from '#src/utils/theme/useTheme';
import { CaseActions } from './CaseActions';
import { copiesIn } from './copies';
import { EvidencePanel } from './EvidencePanel';
import { MemberPanel } from './MemberPanel';
import { ReportsPanel } from './ReportsPanel';

export function CasePage({ route }: StackScreenProps<StackParams, 'Case'>): ReactNode {
  const t = useT();
  return (
    <ModeratorScreen title={t('screen.Case')}>
      <CaseContent key={route.params.id} id={route.params.id} />
    </ModeratorScreen>
  );
}

function CaseContent({ id }: { id: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { currentData: item, error, refetch } = useCaseQuery(id, { refetchOnFocus: true });
  const query = useCaseReportsInfiniteQuery(id, { refetchOnFocus: true });
  const reports = query.currentData?.pages.flatMap(page => page.items);

  const { status, message } = apiError(error);
  // A moderator is refused the reports about themselves.
  if ([400, 403, 404].includes(status))
    return (
      <EmptyState icon="flag" message={status === 403 ? message : t('moderationPage.missing')}>
        <Button label={t('moderationPage.openQueue')} onPress={() => navigation.popTo('Moderation')} />
      </EmptyState>
    );
  // Nothing can be decided until the evidence is there.
  if (!item || !reports) {
    const failure = error ?? query.error;
    return failure ? <ErrorState error={failure} onRetry={() => [refetch(), query.refetch()]} /> : <Spinner />;
  }

  const copies = copiesIn(reports);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <CaseHeading item={item} />
        <Notice isError>{error ? t('ui.stale.failed') : null}</Notice>
        <Stack gap="m" style={isWide && styles.columns}>
          <Stack gap="m" style={isWide && styles.evidence}>
            {copies.map((copy, index) => (
              <EvidencePanel
                key={copy.reports[0].id}
                copy={copy}
                kind={item.kind}
                number={copies.length > 1 ? index + 1 : null}
              />
            ))}
          </Stack>
          <Stack gap="m" style={isWide && styles.aside}>
            <ReportsPanel reports={reports} total={item.reportCount} copies={copies} query={query} />
            <MemberPanel item={item} />
          </Stack>
        </Stack>
      </ScrollView>
      <CaseActions item={item} />
    </>
  );
}

function CaseHeading({ item }: { item: Case }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { status, adId, adStatus, isRatingRemoved, member, reportCount } = item;
  const adNote = adStatus && adStateNote(t, { status: adStatus, reserved: false });
  return (
    <Stack gap="xs">
      <Heading>{caseTitle(t, item)}</Heading>
      <Text size="small" tone="muted">
        {dotted(caseKind(t, item), t('moderationPage.reportCount', { count: reportCount }))}
      </Text>
      <Row wrap gap="xs">
        <Badge label={t(`moderationPage.status.${status}`)} tone={status === 'open' ? 'accent' : 'fill'} />
        {adNote && <Badge label={adNote} tone={adStatus === 'hidden' ? 'danger' : 'fill'} />}
        {isRatingRemoved && <Badge label={t('moderationPage.ruling.hideRating.done')} tone="danger" />}
        {member.isSuspended && <Badge label={t('moderationPage.memberSuspended')} tone="danger" />}
        {member.otherCases > 0 && (
          <Badge icon="flag" label={t('moderationPage.otherCases', { count: member.otherCases })} />
        )}
        {member.isDeleted && <Badge label={t('moderationPage.accountDeleted')} />}
        {adId && (adStatus === 'active' || adStatus === 'sold') && (
          <PageLink path={adPath(adId)} onOpen={() => navigation.navigate('Ad', { id: adId })} style={styles.adLink}>
            <Text size="small" strong tone="accent">
              {t('moderationPage.openAd')}
            </Text>
          </PageLink>
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  adLink: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.s, justifyContent: 'center' },
  page: { ...column('page'), paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl, gap: SPACE.m },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  evidence: { flex: 3 },
  aside: { flex: 2 },
});
