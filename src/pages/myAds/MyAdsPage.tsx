import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { CardGrid } from '#src/components/ad/CardGrid';
import { SwapsLink } from '#src/components/ad/SwapsLink';
import { Screen } from '#src/components/shell/Screen';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Segments } from '#src/components/ui/Segments';
import { useMyAdsInfiniteQuery } from '#src/utils/api/ads';
import { type TabParams, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { MY_AD_TABS, type MyAdTab } from '#src/utils/rules/ad/adStates';
import { useUser } from '#src/utils/state/store';
import { DraftList } from './DraftList';
import { ExpiredAds } from './ExpiredAds';

const TAB_NAMES = { active: 'Active', paused: 'Paused', sold: 'Sold' };
const EMPTY = {
  active: { icon: 'tag', message: 'You have nothing for sale right now' },
  paused: { icon: 'pause', message: 'Paused and expired ads wait here, out of buyers’ sight' },
  sold: { icon: 'check', message: 'Games that you mark as sold are kept here' },
} as const;

export function MyAdsPage({ route, navigation }: BottomTabScreenProps<TabParams, 'MyAds'>): ReactNode {
  const tab = MY_AD_TABS.find(name => name === route.params?.tab) ?? 'active';
  const isMember = useUser() !== null;
  return (
    <Screen title="My ads" trailing={isMember && <SwapsLink />}>
      <MemberGate signInTitle="Sign in to see your ads">
        {user => (
          <>
            <Segments labels={TAB_NAMES} value={tab} onChange={chosen => navigation.setParams({ tab: chosen })} />
            <MyAds key={tab} tab={tab} ownerId={user.id} />
          </>
        )}
      </MemberGate>
    </Screen>
  );
}

function MyAds({ tab, ownerId }: { tab: MyAdTab; ownerId: string }): ReactNode {
  const navigation = useAppNavigation();
  const query = useMyAdsInfiniteQuery(tab, { refetchOnFocus: true });
  useOnReturn(query.refetch);
  return (
    <CardGrid
      query={query}
      ListHeaderComponent={
        <>
          {tab !== 'sold' && <ExpiredAds count={query.currentData?.pages[0].expiredCount ?? 0} />}
          {tab === 'active' && <DraftList ownerId={ownerId} />}
        </>
      }
      empty={
        <EmptyState {...EMPTY[tab]}>
          <Button label="Sell a game" onPress={() => navigation.navigate('Wizard')} />
        </EmptyState>
      }
    />
  );
}
