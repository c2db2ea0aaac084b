import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useWishlistInfiniteQuery, type NewWish } from '#src/utils/api/wishlist';
import { toast } from '#src/utils/device/toast';
import { termsText } from '#src/utils/format/wish';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import { useUser } from '#src/utils/state/store';
import { useAddWish } from './useAddWish';

interface Props {
  wish: NewWish;
  label: string;
  look: 'primary' | 'secondary';
  grow?: boolean;
}

/** Adds a game with one tap, or says that the wishlist has it and leads there. */
export function WishButton({ wish, label, look, grow }: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const isMember = useUser() !== null;
  const { add, busy, sheet } = useAddWish(item => toast(t('wish.added', { terms: termsText(t, item) })));
  const { currentData } = useWishlistInfiniteQuery(undefined, {
    skip: !isMember,
    refetchOnFocus: true,
    refetchOnMountOrArgChange: true,
  });
  const isWished = currentData?.pages[0].items.some(
    ({ gameId, platformId }) =>
      gameId === wish.gameId && (!platformId || !wish.platformId || platformId === wish.platformId),
  );
  const showWishlist = (): void => showTab(navigation, { screen: 'Wishlist', params: {} });
  return (
    <>
      {isWished ? (
        <Button grow={grow} look="secondary" icon="check" label={t('wish.isWished')} onPress={showWishlist} />
      ) : (
        <Button grow={grow} look={look} icon="plus" label={label} busy={busy} onPress={() => add(wish)} />
      )}
      {sheet}
    </>
  );
}
