import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MemberGate } from '../../components/account/MemberGate';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SwapsLink } from '../../components/SwapsLink';
import { useMyAdsInfiniteQuery } from '../../utils/api/ads';
import { type TabParams, useAppNavigation } from '../../utils/navigation/routes';
import { useOnReturn } from '../../utils/navigation/useOnReturn';
import { MY_AD_TABS, type MyAdTab } from '../../utils/rules/adStates';
import { useUser } from '../../utils/state/store';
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
