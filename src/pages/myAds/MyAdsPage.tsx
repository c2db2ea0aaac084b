import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { MemberGate } from '#src/components/account/MemberGate';
import { SwapsLink } from '#src/components/ad/SwapsLink';
import { Screen } from '#src/components/shell/Screen';
import { Segments } from '#src/components/ui/Segments';
import { useT } from '#src/utils/hooks/useT';
import type { TabParams } from '#src/utils/navigation/routes';
import { MY_AD_TABS } from '#src/utils/rules/ad/adStates';
import { useUser } from '#src/utils/state/store';
import { MyAdList } from './MyAdList';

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
            <MyAdList key={tab} tab={tab} ownerId={user.id} />
          </>
        )}
      </MemberGate>
    </Screen>
  );
}
