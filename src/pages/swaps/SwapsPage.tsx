import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MemberGate } from '#src/components/account/MemberGate';
import { PagedList } from '#src/components/list/PagedList';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { useSwapsInfiniteQuery } from '#src/utils/api/swaps';
import { useMarkListSeen } from '#src/utils/hooks/useNews';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { SwapCard } from './SwapCard';
import { useSwapOffer } from './useSwapOffer';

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
  const query = useSwapsInfiniteQuery(undefined, { refetchOnFocus: true });
  useOnReturn(query.refetch);
  const { open, sheet } = useSwapOffer(offer => navigation.navigate('Conversation', { id: offer.conversationId }));
  useMarkListSeen('swaps');
  return (
    <>
      <PagedList
        query={query}
        empty={
          <EmptyState icon="repeat" message={t('swapsPage.empty')}>
            <Button label={t('wish.show')} onPress={() => showTab(navigation, { screen: 'Wishlist' })} />
          </EmptyState>
        }
        renderItem={({ item }) => <SwapCard swap={item} onPropose={() => open(item)} />}
        contentContainerStyle={styles.list}
      />
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ list: { ...column('form'), padding: SPACE.l, gap: SPACE.m } });
