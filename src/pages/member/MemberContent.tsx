import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardGrid } from '#src/components/ad/CardGrid';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Row, Stack } from '#src/components/ui/Layout';
import { Heading } from '#src/components/ui/Text';
import { useMemberAdsInfiniteQuery, useMemberRatingsInfiniteQuery } from '#src/utils/api/members';
import { useT } from '#src/utils/hooks/useT';
import { useViewerLocation } from '#src/utils/hooks/useViewerLocation';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Member } from '#src/utils/rules/member/memberViews';
import { useUser } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { AllRatings } from './AllRatings';
import { LatestRatings } from './LatestRatings';
import { MemberSummary } from './MemberSummary';
import { useChooseSeveral } from './useChooseSeveral';

interface Props {
  member: Member;
  refetchMember: () => PromiseLike<unknown>;
}

/** One scroll: who they are, what others say, and what they sell. */
export function MemberContent({ member, refetchMember }: Props): ReactNode {
  const t = useT();
  const { id, displayName } = member;
  const navigation = useAppNavigation();
  const isMine = useUser()?.id === id;
  const { location: position } = useViewerLocation();
  const ads = useMemberAdsInfiniteQuery({ id, position }, { refetchOnFocus: true });
  const ratings = useMemberRatingsInfiniteQuery(id, { refetchOnFocus: true });
  // Together, so that the counts agree with the ratings under them.
  const refetch = (): Promise<unknown> => Promise.all([refetchMember(), ratings.refetch(), ads.refetch()]);
  useOnReturn(refetch);
  const [showsAll, setShowsAll] = useState(false);
  const several = useChooseSeveral(id);
  const hasSeveral = !isMine && (ads.currentData?.pages[0].items.length ?? 0) > 1;
  const total = member.ratings.positive + member.ratings.negative;

  return (
    <>
      <CardGrid
        query={{ ...ads, refetch }}
        ListHeaderComponent={
          <Stack gap="xl" style={styles.header}>
            <MemberSummary member={member} />
            {total > 0 && <LatestRatings query={ratings} total={total} onShowAll={() => setShowsAll(true)} />}
            <Row wrap style={styles.onSale}>
              <Heading>{t('ad.onSale')}</Heading>
              {hasSeveral && several.button}
            </Row>
          </Stack>
        }
        empty={
          member.isBlocked ? (
            <EmptyState icon="slash" message={t('memberPage.blocked', { name: displayName })}>
              <UnblockButton id={id} name={displayName} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="tag"
              message={isMine ? t('memberPage.youSellNothing') : t('memberPage.sellsNothing', { name: displayName })}
            >
              {isMine ? (
                <Button look="secondary" label={t('screen.Wizard')} onPress={() => navigation.navigate('Wizard')} />
              ) : (
                <Button
                  look="secondary"
                  label={t('ad.browse')}
                  onPress={() => showTab(navigation, { screen: 'Browse' })}
                />
              )}
            </EmptyState>
          )
        }
      />
      {/* Outside the grid, since a list within a list does not scroll by itself. */}
      {several.sheet}
      {showsAll && <AllRatings name={displayName} query={ratings} onClose={() => setShowsAll(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.m },
  onSale: { justifyContent: 'space-between', minHeight: 48 },
});
