import type { StackScreenProps } from '@react-navigation/stack';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberGate } from '#src/components/account/MemberGate';
import { CardGrid } from '#src/components/ad/CardGrid';
import { GameLink } from '#src/components/game/GameLink';
import { GameRow } from '#src/components/game/GameRow';
import { Screen } from '#src/components/shell/Screen';
import { TopNavigation } from '#src/components/shell/TabBar';
import { Button } from '#src/components/ui/Button';
import { EmptyState, ErrorState } from '#src/components/ui/EmptyState';
import { Spinner } from '#src/components/ui/Spinner';
import { isGone } from '#src/utils/api/http';
import { useWishAdsInfiniteQuery, useWishQuery } from '#src/utils/api/wishlist';
import { termsText } from '#src/utils/format/wish';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation, type StackParams } from '#src/utils/navigation/routes';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { User } from '#src/utils/rules/member/accountViews';
import { SPACE } from '#src/utils/theme/tokens';
import { TermsSheet } from './TermsSheet';

/** The ads that match one wishlist item, cheapest first. */
export function WishPage({ route }: StackScreenProps<StackParams, 'Wish'>): ReactNode {
  const t = useT();
  const { id } = route.params;
  return (
    <>
      <TopNavigation />
      <Screen title={t('screen.Wish')} leave="back">
        <MemberGate signInTitle={t('wishlistPage.signInToSee')}>
          {user => <MatchingAds key={id} id={id} user={user} />}
        </MemberGate>
      </Screen>
    </>
  );
}

function MatchingAds({ id, user }: { id: string; user: User }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { currentData: item, error, refetch } = useWishQuery(id, { refetchOnFocus: true });
  const ads = useWishAdsInfiniteQuery(id, { refetchOnFocus: true });
  useOnReturn(ads.refetch);
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  if ([error, ads.error].some(isGone)) {
    return (
      <EmptyState icon="slash" message={t('wishlistPage.notWished')}>
        <Button label={t('wish.show')} onPress={() => showTab(navigation, { screen: 'Wishlist' })} />
      </EmptyState>
    );
  }
  if (!item) return error ? <ErrorState error={error} onRetry={refetch} /> : <Spinner />;
  return (
    <>
      <CardGrid
        query={ads}
        ListHeaderComponent={
          <View style={styles.terms}>
            <GameRow
              game={item.game}
              platformId={item.platformId ?? item.game.platforms[0]}
              facts={termsText(t, item)}
              trailing={<Button look="quiet" label={t('ui.edit')} onPress={edit} />}
            />
            <GameLink gameId={item.gameId} platformId={item.platformId} />
          </View>
        }
        empty={
          <EmptyState icon="search" message={t('wishlistPage.nobodySells')}>
            <Button look="secondary" label={t('wishlistPage.changeTerms')} onPress={edit} />
          </EmptyState>
        }
      />
      {isEditing && <TermsSheet item={item} user={user} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ terms: { paddingBottom: SPACE.m } });
