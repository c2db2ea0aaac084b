import { useAddWishMutation, type NewWish } from '#src/utils/api/wishlist';
import { useT } from '#src/utils/hooks/useT';
import type { WishlistItem } from '#src/utils/rules/wish/wishViews';
import { useFollow, type Following } from './useFollow';

export function useAddWish(onAdded?: (item: WishlistItem) => void): Following & { add: (wish: NewWish) => void } {
  const t = useT();
  const [addWish] = useAddWishMutation();
  const following = useFollow(t('wish.add'), t('wish.signIn'));
  const add = (wish: NewWish): void =>
    following.follow(async user => {
      // A distance needs a place, and the profile's is asked for only when the member chooses a distance.
      const outcome = await addWish({ ...wish, maxKm: user.placeId || wish.near ? wish.maxKm : null });
      if (outcome.data) onAdded?.(outcome.data);
      return outcome;
    });
  return { ...following, add };
}
