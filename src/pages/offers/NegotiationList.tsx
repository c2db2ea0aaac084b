import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Stack } from '#src/components/ui/Layout';
import { useNegotiationsInfiniteQuery, type NegotiationFilter } from '#src/utils/api/conversations';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Negotiation } from '#src/utils/rules/offer/conversationViews';
import { rowsKept } from '#src/utils/state/kept';
import { waitingIn } from '#src/utils/state/outbox';
import { useAppDispatch, useAppSelector } from '#src/utils/state/store';
import { SPACE, TOUCH_TARGET } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { NegotiationRow } from './NegotiationRow';
import { useHeldBack } from './useHeldBack';

interface Props extends NegotiationFilter {
  memberId: string;
  onShowAll: () => void;
}

export function NegotiationList({ memberId, box, adId, onShowAll }: Props): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isNarrowed = Boolean(box ?? adId);
  const latest = useNegotiationsInfiniteQuery({ box, adId }, { refetchOnFocus: true });
  const { query, round, heldBack, release } = useHeldBack(latest);
  useOnReturn(query.refetch);

  const kept = useAppSelector(state => state.kept);
  const firstPage = isNarrowed ? undefined : latest.currentData?.pages[0].items;
  useEffect(() => void (firstPage && dispatch(rowsKept(firstPage))), [firstPage, dispatch]);
  const standIn = (!isNarrowed && latest.error && kept.rows) || undefined;

  // A first question that has not gone out is in no list of the server's.
  const unsent = useAppSelector(state => state.outbox.unsent);
  const listed = idsIn(query.currentData?.pages[0].items ?? standIn ?? []);
  const unlisted = waitingIn(unsent, memberId).flatMap(id =>
    isNarrowed || listed.has(id) ? [] : (kept.chats[id]?.conversation ?? []),
  );

  const empty = isNarrowed ? (
    <EmptyState
      icon="inbox"
      message={t(adId ? 'offersPage.noneOnAd' : box === 'sent' ? 'offersPage.noneSent' : 'offersPage.noneReceived')}
    >
      <Button label={t('offersPage.showAll')} onPress={onShowAll} />
    </EmptyState>
  ) : (
    <EmptyState icon="inbox" message={t('offersPage.none')}>
      <Button label={t('game.find')} onPress={() => showTab(navigation, { screen: 'Browse' })} />
    </EmptyState>
  );

  return (
    <Stack fill>
      <PagedList
        key={round}
        query={query}
        standIn={standIn}
        ListHeaderComponent={
          unlisted.length > 0 ? (
            <Stack gap="s">
              {unlisted.map(each => (
                <NegotiationRow
                  key={each.id}
                  memberId={memberId}
                  row={{ ...each, offer: null, step: null, hasUnseen: false, rank: 0 }}
                />
              ))}
            </Stack>
          ) : null
        }
        empty={unlisted.length > 0 ? <></> : empty}
        renderItem={({ item }) => <NegotiationRow memberId={memberId} row={item} />}
        contentContainerStyle={styles.list}
      />
      {heldBack > 0 && (
        <Button icon="arrow-up" label={t('ui.new', { count: heldBack })} onPress={release} style={styles.news} />
      )}
    </Stack>
  );
}

const idsIn = (rows: Negotiation[]): Set<string> => new Set(rows.map(row => row.id));

const styles = StyleSheet.create({
  list: { ...column('form'), padding: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.s },
  // Beside the chips, so that it covers no row.
  news: { position: 'absolute', top: -TOUCH_TARGET, right: SPACE.l },
});
