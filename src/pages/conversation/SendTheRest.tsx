import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { checkOffer, kindFor, NEW_OFFER, offerBody, type OfferForm } from '#src/components/offer/offerForm';
import { useListings } from '#src/components/offer/useListings';
import { Button } from '#src/components/ui/Button';
import { Notice } from '#src/components/ui/Notice';
import { useAdQuery } from '#src/utils/api/ads';
import { useSendOfferMutation } from '#src/utils/api/offers';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { Party } from '#src/utils/rules/ad/adTerms';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import { pricesOf } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import { moneyText } from '#src/utils/text/translator';

/** After one of several games has ended an offer, sends the others again in one tap. */
export function SendTheRest({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const [sendOffer] = useSendOfferMutation();
  const { busy, failure, submit } = useSubmit();
  const restOf = (owner: Party): string[] =>
    offer.endedByAdId
      ? itemsOf(offer, owner).flatMap(({ adId }) => (adId && adId !== offer.endedByAdId ? adId : []))
      : [];
  const theirs = useListings(offer.otherId ?? '', restOf('seller'));
  const mine = useListings(offer.buyerId, restOf('buyer'));
  const [first, ...extras] = theirs.listings;
  const { currentData: ad } = useAdQuery(first ? { id: first.id } : skipToken);
  const described = offer.items.find(item => !item.adId);
  if (!ad || ad.myOfferStatus || !theirs.isSettled || !mine.isSettled) return null;

  const wanted = { ad, extras };
  const kind = kindFor(offer.type, wanted);
  const form: OfferForm = {
    ...NEW_OFFER,
    amount: moneyText(t, amountForTheRest(offer, theirs.listings)),
    handover: offer.handover,
    offeredAds: mine.listings,
    ...(described && {
      offeredGame: { id: described.gameId, platforms: [described.platformId] } as GameSummary,
      offeredCondition: described.condition,
    }),
  };
  const { errors, total } = checkOffer(t, kind, form, wanted);
  if (!total || Object.keys(errors).length > 0) return null;

  async function send(): Promise<void> {
    const { conversationId } = await sendOffer({ adId: first.id, body: offerBody(t, kind, form, wanted) }).unwrap();
    if (conversationId !== offer.conversationId) navigation.push('Conversation', { id: conversationId });
  }
  return (
    <>
      <Notice isError>{failure}</Notice>
      <Button label={dotted(t('conversationPage.sendTheRest'), total.value)} busy={busy} onPress={() => submit(send)} />
    </>
  );
}

/** The same share of what the ads ask, and no less than they take. */
function amountForTheRest({ amount, items }: Offer, rest: Listing[]): number {
  const askedBefore = itemsOf({ items }, 'seller').reduce((sum, item) => sum + (item.price ?? 0), 0);
  const { asked, least } = pricesOf(rest);
  return Math.max(least, Math.round((asked * (amount ?? 0)) / (askedBefore || 1)));
}
