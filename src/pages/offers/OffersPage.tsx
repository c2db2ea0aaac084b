import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberGate } from '../../components/account/MemberGate';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { LIVE, useOffersInfiniteQuery } from '../../utils/api/offers';
import { showTab, type TabParams, useAppNavigation } from '../../utils/navigation/routes';
import { useOnReturn } from '../../utils/navigation/useOnReturn';
import type { OfferBox } from '../../utils/rules/offerStates';
import { SPACE } from '../../utils/theme/tokens';
import { column } from '../../utils/theme/useTheme';
import { OfferCard } from './OfferCard';
import { useHeldBack } from './useHeldBack';

const BOX_NAMES = { received: 'Received', sent: 'Sent' };

export function OffersPage({ route, navigation }: BottomTabScreenProps<TabParams, 'Offers'>): ReactNode {
  const box = route.params?.box === 'sent' ? 'sent' : 'received';
  return (
    <Screen title="Offers" width="form">
      <MemberGate signInTitle="Sign in to see your offers">
        {() => (
          <>
            <Segments
              width="form"
              labels={BOX_NAMES}
              value={box}
              onChange={chosen => navigation.setParams({ box: chosen })}
            />
            <Offers key={box} box={box} />
          </>
        )}
      </MemberGate>
    </Screen>
  );
}

function Offers({ box }: { box: OfferBox }): ReactNode {
  const navigation = useAppNavigation();
  const { query, newestId, waiting, release } = useHeldBack(
    useOffersInfiniteQuery(box, useIsFocused() ? LIVE : undefined),
  );
  useOnReturn(query.refetch);
  const empty =
    box === 'received' ? (
      <EmptyState icon="inbox" message="Offers on your ads arrive here">
        <Button label="Sell a game" onPress={() => navigation.navigate('Wizard')} />
      </EmptyState>
    ) : (
      <EmptyState icon="send" message="You have not made an offer yet">
        <Button label="Find a game" onPress={() => showTab(navigation, { screen: 'Browse' })} />
      </EmptyState>
    );
  return (
    <Stack fill>
      <PagedList
        key={newestId}
        query={query}
        empty={empty}
        renderItem={({ item }) => <OfferCard offer={item} />}
        contentContainerStyle={styles.list}
      />
      {waiting > 0 && (
        <Button
          icon="arrow-up"
          label={`${waiting} new ${waiting === 1 ? 'offer' : 'offers'}`}
          onPress={release}
          style={styles.news}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { ...column('form'), padding: SPACE.l, gap: SPACE.m },
  news: { position: 'absolute', top: SPACE.xs, alignSelf: 'center' },
});
