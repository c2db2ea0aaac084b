import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { PushQuestion } from '#src/components/account/PushQuestion';
import { CardGrid } from '#src/components/ad/CardGrid';
import { SwapsLink } from '#src/components/ad/SwapsLink';
import { Screen } from '#src/components/shell/Screen';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Segments } from '#src/components/ui/Segments';
import { useMyAdsInfiniteQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation, type TabParams } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { MY_AD_TABS, type MyAdTab } from '#src/utils/rules/ad/adStates';
import { useUser } from '#src/utils/state/store';
import { DraftList } from './DraftList';
import { ExpiredAds } from './ExpiredAds';

const EMPTY_ICONS = { active: 'tag', paused: 'pause', sold: 'check' } as const;

export function MyAdsPage({ route, navigation }: BottomTabScreenProps<TabParams, 'MyAds'>): ReactNode {
  const t = useT();
  const tab = MY_AD_TABS.find(name => name === route.params?.tab) ?? 'active';
  const isMember = useUser() !== null;
  return (
    <Screen title={t('screen.MyAds')} trailing={isMember && <SwapsLink />}>
      <MemberGate signInTitle={t('myAdsPage.signIn')}>
        {user => (
          <>
            <Segments
              tabs={MY_AD_TABS}
              nameOf={name => t(`myAdsPage.tab.${name}`)}
              value={tab}
              onChange={chosen => navigation.setParams({ tab: chosen })}
            />
            <MyAds key={tab} tab={tab} ownerId={user.id} />
          </>
        )}
      </MemberGate>
    </Screen>
  );
}

function MyAds({ tab, ownerId }: { tab: MyAdTab; ownerId: string }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const query = useMyAdsInfiniteQuery(tab, { refetchOnFocus: true });
  useOnReturn(query.refetch);
  return (
    <CardGrid
      query={query}
      ListHeaderComponent={
        <>
          {tab === 'active' && Boolean(query.currentData?.pages[0].items.length) && <PushQuestion about="ad" />}
          {tab !== 'sold' && <ExpiredAds count={query.currentData?.pages[0].expiredCount ?? 0} />}
          {tab === 'active' && <DraftList ownerId={ownerId} />}
        </>
      }
      empty={
        <EmptyState icon={EMPTY_ICONS[tab]} message={t(`myAdsPage.empty.${tab}`)}>
          <Button label={t('screen.Wizard')} onPress={() => navigation.navigate('Wizard')} />
        </EmptyState>
      }
    />
  );
}
