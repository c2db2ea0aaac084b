import type { StackScreenProps } from '@react-navigation/stack';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MemberGate } from '../../components/account/MemberGate';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { GameLink } from '../../components/GameLink';
import { GameRow } from '../../components/GameRow';
import { Screen } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { TopNavigation } from '../../components/TabBar';
import { isGone } from '../../utils/api/http';
import { useWishAdsInfiniteQuery, useWishQuery } from '../../utils/api/wishlist';
import { termsText } from '../../utils/format/wish';
import { showTab, type StackParams, useAppNavigation } from '../../utils/navigation/routes';
import { useOnReturn } from '../../utils/navigation/useOnReturn';
import type { User } from '../../utils/rules/views';
import { SPACE } from '../../utils/theme/tokens';
import { TermsSheet } from './TermsSheet';

/** The ads that match one wishlist item, cheapest first. */
export function WishPage({ route }: StackScreenProps<StackParams, 'Wish'>): ReactNode {
  const { id } = route.params;
  return (
    <>
      <TopNavigation />
      <Screen title="On sale now" leave="back">
        <MemberGate signInTitle="Sign in to see your wishlist">
          {user => <MatchingAds key={id} id={id} user={user} />}
        </MemberGate>
      </Screen>
    </>
  );
}

function MatchingAds({ id, user }: { id: string; user: User }): ReactNode {
  const navigation = useAppNavigation();
  const { currentData: item, error, refetch } = useWishQuery(id, { refetchOnFocus: true });
  const ads = useWishAdsInfiniteQuery(id, { refetchOnFocus: true });
  useOnReturn(ads.refetch);
  const [isEditing, setEditing] = useState(false);
  const edit = (): void => setEditing(true);

  if ([error, ads.error].some(isGone)) {
    return (
      <EmptyState icon="slash" message="This game is not on your wishlist">
        <Button label="Show your wishlist" onPress={() => showTab(navigation, { screen: 'Wishlist' })} />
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
              facts={termsText(item)}
              trailing={<Button look="quiet" label="Edit" onPress={edit} />}
            />
            <GameLink gameId={item.gameId} />
          </View>
        }
        empty={
          <EmptyState icon="search" message="Nobody is selling it on these terms right now">
            <Button look="secondary" label="Change the terms" onPress={edit} />
          </EmptyState>
        }
      />
      {isEditing && <TermsSheet item={item} user={user} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ terms: { paddingBottom: SPACE.m } });
