import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberGate } from '#src/components/account/MemberGate';
import { Chip, ChipRows } from '#src/components/form/Chips';
import { Screen } from '#src/components/shell/Screen';
import { useT } from '#src/utils/hooks/useT';
import type { TabParams } from '#src/utils/navigation/routes';
import { OFFER_BOXES } from '#src/utils/rules/offer/offerStates';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { NegotiationList } from './NegotiationList';

export function OffersPage({ route: { params }, navigation }: BottomTabScreenProps<TabParams, 'Offers'>): ReactNode {
  const t = useT();
  // An address can hold anything.
  const box = OFFER_BOXES.find(name => name === params?.box);
  const adId = params?.ad;
  const showAll = (): void => navigation.setParams({ box: undefined, ad: undefined });
  return (
    <Screen title={t('screen.Offers')} width="form">
      <MemberGate signInTitle={t('offersPage.signIn')}>
        {user => (
          <>
            <ChipRows style={styles.chips}>
              {adId ? (
                <Chip isOn label={t('offersPage.onOneAd')} onPress={showAll} />
              ) : (
                OFFER_BOXES.map(name => (
                  <Chip
                    key={name}
                    label={t(`offersPage.box.${name}`)}
                    isOn={name === box}
                    onPress={() => navigation.setParams({ box: name === box ? undefined : name })}
                  />
                ))
              )}
            </ChipRows>
            <NegotiationList key={`${box} ${adId}`} memberId={user.id} box={box} adId={adId} onShowAll={showAll} />
          </>
        )}
      </MemberGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { ...column('form'), paddingHorizontal: SPACE.l } });
