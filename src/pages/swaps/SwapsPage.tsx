import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberGate } from '#src/components/account/MemberGate';
import { PagedList } from '#src/components/list/PagedList';
import { NEW_OFFER, type OfferForm } from '#src/components/offer/offerForm';
import { OfferSheet } from '#src/components/offer/OfferSheet';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { useSwapsInfiniteQuery } from '#src/utils/api/swaps';
import { useMarkListSeen } from '#src/utils/hooks/useNews';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { SwapCard } from './SwapCard';
import { byMember, type Trade } from './trades';

const READ_AGAIN_MS = 10_000;

export function SwapsPage(): ReactNode {
  const t = useT();
  return (
    <>
      <TopNavigation />
      <Screen title={t('screen.Swaps')} leave="back" width="form">
        <MemberGate signInTitle={t('swapsPage.signIn')}>{user => <Matches key={user.id} />}</MemberGate>
      </Screen>
    </>
  );
}

function Matches(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useSwapsInfiniteQuery(undefined, {
    refetchOnFocus: true,
    // No event tells of a change to an ad that the member has no conversation about.
    pollingInterval: useIsFocused() ? READ_AGAIN_MS : 0,
    skipPollingIfUnfocused: true,
  });
  useOnReturn(query.refetch);
  const pages = useMemo(() => query.currentData && { pages: byMember(query.currentData.pages) }, [query.currentData]);
  const [trade, setTrade] = useState<Trade | null>(null);
  // Held here, so that what was typed outlives a closed sheet.
  const [edits, setEdits] = useState<Record<string, Partial<OfferForm>>>({});

  const swaps = query.currentData?.pages.flatMap(page => page.items);
  const asItIsNow = (ad: Listing): Listing => swaps?.find(swap => swap.mine.id === ad.id)?.mine ?? ad;

  function sheetFor({ mine, theirs: [first, ...others], swap }: Trade): ReactNode {
    const key = [...mine, first, ...others].map(({ id }) => id).join();
    const start = { offeredAds: mine.map(asItIsNow), extraAdIds: others.map(({ id }) => id), handover: swap.handover };
    return (
      <OfferSheet
        title={t('offer.make.exchange')}
        adId={first.id}
        kind="exchange"
        form={{ ...NEW_OFFER, ...start, ...edits[key] }}
        onChange={changes => setEdits({ ...edits, [key]: { ...edits[key], ...changes } })}
        onClose={() => setTrade(null)}
      />
    );
  }
  useMarkListSeen('swaps');
  return (
    <>
      <PagedList
        query={{ ...query, currentData: pages }}
        empty={
          <EmptyState icon="repeat" message={t('swapsPage.empty')}>
            <Button label={t('wish.show')} onPress={() => showTab(navigation, { screen: 'Wishlist' })} />
          </EmptyState>
        }
        renderItem={({ item }) => <SwapCard swaps={item.swaps} onPropose={setTrade} />}
        contentContainerStyle={styles.list}
      />
      {trade && sheetFor(trade)}
    </>
  );
}

const styles = StyleSheet.create({ list: { ...column('form'), padding: SPACE.l, gap: SPACE.m } });
