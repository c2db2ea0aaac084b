import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PushQuestion } from '#src/components/account/PushQuestion';
import { BANNER_ROOM } from '#src/components/list/ListBanner';
import { PagedList } from '#src/components/list/PagedList';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { Heading, Text } from '#src/components/ui/Text';
import { useT } from '#src/utils/hooks/useT';
import type { User } from '#src/utils/rules/member/accountViews';
import { refreshProfile } from '#src/utils/state/refreshProfile';
import { useAppDispatch } from '#src/utils/state/store';
import { SPACE } from '#src/utils/theme/tokens';
import { column } from '#src/utils/theme/useTheme';
import { MailOffNotice } from './MailOffNotice';
import { RemovedRow } from './RemovedRow';
import { savedSearchText, SearchRow } from './SearchRow';
import { TermsSheet } from './TermsSheet';
import { useFollowed } from './useFollowed';
import type { Removals } from './useRemovals';
import { WatchedRow } from './WatchedRow';
import { WishCard } from './WishCard';

interface Line {
  id: string;
  content: ReactElement;
}

export function WishedGames({ user, onAdd }: { user: User; onAdd: () => void }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const { query, wishes, searches, watched } = useFollowed();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = wishes.rows.find(({ id }) => id === editedId);

  function section<Item extends { id: string }>(
    name: 'onSale' | 'searches' | 'watched' | 'waiting',
    { rows, isRemoved, undo }: Removals<Item>,
    titleOf: (item: Item) => string,
    draw: (item: Item) => ReactElement,
  ): Line[] {
    const lines = rows.map(item => ({
      id: `${name} ${item.id}`,
      content: isRemoved(item) ? <RemovedRow title={titleOf(item)} undo={() => undo(item)} /> : draw(item),
    }));
    const heading = (
      <Heading size="small" tone="muted" style={styles.heading}>
        {t(`wishlistPage.section.${name}`)}
      </Heading>
    );
    return rows.length > 0 ? [{ id: name, content: heading }, ...lines] : [];
  }
  const games = (name: 'onSale' | 'waiting'): Line[] =>
    section(
      name,
      { ...wishes, rows: wishes.rows.filter(item => item.onSale.count > 0 === (name === 'onSale')) },
      item => item.game.title,
      item => <WishCard item={item} onEdit={() => setEditedId(item.id)} onRemove={() => wishes.remove(item)} />,
    );
  const lines = [
    ...games('onSale'),
    ...section(
      'searches',
      searches,
      item => savedSearchText(t, item),
      item => <SearchRow saved={item} onRemove={() => searches.remove(item)} />,
    ),
    ...section(
      'watched',
      watched,
      item => item.title,
      item => <WatchedRow ad={item} onRemove={() => watched.remove(item)} />,
    ),
    ...games('waiting'),
  ];

  return (
    <GestureHandlerRootView style={styles.root}>
      <PagedList
        query={{
          ...query,
          currentData: query.currentData && { pages: [{ items: lines, nextCursor: null }] },
          // The list goes to its top when this changes, which is near where an added game is.
          originalArgs: wishes.rows[0]?.createdAt,
          refetch: () => Promise.all([query.refetch(), dispatch(refreshProfile)]),
        }}
        ListHeaderComponent={
          lines.length > 0 ? (
            <>
              <PushQuestion about="wish" />
              {!user.emailAlerts && <MailOffNotice />}
            </>
          ) : null
        }
        ListFooterComponent={
          lines.length > 0 ? (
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
        initialNumToRender={14}
        renderItem={({ item }) => item.content}
        contentContainerStyle={styles.list}
      />
      {edited && (
        <TermsSheet
          item={edited}
          user={user}
          onRemove={() => wishes.remove(edited)}
          onClose={() => setEditedId(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  list: { ...column('form'), padding: SPACE.l, gap: SPACE.s },
  heading: { paddingTop: SPACE.s },
  note: { paddingTop: SPACE.s, paddingBottom: BANNER_ROOM },
});
