import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PushQuestion } from '#src/components/account/PushQuestion';
import { BANNER_ROOM } from '#src/components/list/ListBanner';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Text } from '#src/components/ui/Text';
import { useWishlistInfiniteQuery } from '#src/utils/api/wishlist';
import { useT } from '#src/utils/hooks/useT';
import { useOnReturn } from '#src/utils/navigation/useOnReturn';
import type { User } from '#src/utils/rules/member/accountViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { useAppDispatch } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { MailOffNotice } from './MailOffNotice';
import { RemovedRow } from './RemovedRow';
import { TermsSheet } from './TermsSheet';
import { useRemovals } from './useRemovals';
import { WishCard } from './WishCard';

export function WishedGames({ user, onAdd }: { user: User; onAdd: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const query = useWishlistInfiniteQuery(undefined, { refetchOnFocus: true, refetchOnMountOrArgChange: true });
  useOnReturn(query.refetch);
  const { rows, isRemoved, remove, undo } = useRemovals(query.currentData?.pages[0].items);
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = rows?.find(({ id }) => id === editedId);

  return (
    <GestureHandlerRootView style={styles.root}>
      <PagedList
        query={{
          ...query,
          currentData: rows && { pages: [{ items: rows, nextCursor: null }] },
          // The list goes to its top when this changes, which is where an added game is.
          originalArgs: rows?.[0]?.id,
          refetch: () => Promise.all([query.refetch(), dispatch(refreshProfile)]),
        }}
        ListHeaderComponent={
          rows?.length ? (
            <>
              <PushQuestion about="wish" />
              {!user.emailAlerts && <MailOffNotice />}
            </>
          ) : null
        }
        ListFooterComponent={
          rows?.length ? (
            <Text size="small" tone="muted" style={styles.note}>
              {t('wishlistPage.whoSeesIt')}
            </Text>
          ) : null
        }
        empty={
          <EmptyState icon="heart" message={t('wishlistPage.empty')}>
            <Button label={t('wishlistPage.addGame')} onPress={onAdd} />
          </EmptyState>
        }
        renderItem={({ item }) =>
          isRemoved(item) ? (
            <RemovedRow title={item.game.title} undo={() => undo(item)} />
          ) : (
            <WishCard item={item} onEdit={() => setEditedId(item.id)} onRemove={() => remove(item)} />
          )
        }
        contentContainerStyle={styles.list}
      />
      {edited && <TermsSheet item={edited} user={user} onClose={() => setEditedId(null)} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  list: { ...column('form'), padding: SPACE.l, gap: SPACE.m },
  note: { paddingTop: SPACE.s, paddingBottom: BANNER_ROOM },
});
