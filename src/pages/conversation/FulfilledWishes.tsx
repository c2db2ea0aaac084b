import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { Notice } from '#src/components/ui/Notice';
import { useRemoveWishMutation, useWishlistInfiniteQuery } from '#src/utils/api/wishlist';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { otherParty } from '#src/utils/rules/ad/adTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';

/** Offers to take the games that a completed deal has brought off the wishlist. */
export function FulfilledWishes({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const [removeWish] = useRemoveWishMutation();
  const { busy, failure, submit } = useSubmit();
  const received = itemsOf(offer, otherParty(offer.role));
  const { currentData } = useWishlistInfiniteQuery(undefined, { skip: received.length === 0 });
  const wishes = (currentData?.pages.flatMap(page => page.items) ?? []).filter(wish =>
    received.some(({ gameId, platformId }) => gameId === wish.gameId && (wish.platformId ?? platformId) === platformId),
  );
  if (wishes.length === 0) return null;

  const remove = async (): Promise<void> => void (await Promise.all(wishes.map(({ id }) => removeWish(id).unwrap())));
  return (
    <>
      <Notice isError>{failure}</Notice>
      <Button
        look="secondary"
        icon="heart"
        label={t('conversationPage.removeWishes', { count: wishes.length })}
        busy={busy}
        onPress={() => submit(remove)}
      />
    </>
  );
}
