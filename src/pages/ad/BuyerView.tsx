import type { ReactNode } from 'react';
import { useMakeOffer } from '#src/components/offer/useMakeOffer';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { Button } from '#src/components/ui/Button';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { AdLayout } from './AdLayout';
import { AskButton } from './AskButton';

export function BuyerView({ ad }: { ad: Ad }): ReactNode {
  const navigation = useAppNavigation();
  const showSent = (): void => showTab(navigation, { screen: 'Offers', params: { box: 'sent' } });
  const { buttons, sheet } = useMakeOffer(ad, showSent);
  const ask = <AskButton adId={ad.id} />;

  if (ad.isSellerBlocked) {
    return (
      <AdLayout ad={ad} note="You have blocked this seller, so you cannot make an offer or write">
        <UnblockButton grow id={ad.sellerId} name={ad.sellerName} />
      </AdLayout>
    );
  }
  // An offer of one's own can still be made while theirs is pending.
  if (ad.offeredToMeStatus === 'accepted') {
    const showReceived = (): void => showTab(navigation, { screen: 'Offers', params: { box: 'received' } });
    return (
      <AdLayout ad={ad} aside={ask} note="You have agreed a swap for this game">
        <Button grow look="secondary" label="See your deal" onPress={showReceived} />
      </AdLayout>
    );
  }
  if (ad.myOfferStatus) {
    return (
      <AdLayout
        ad={ad}
        aside={ask}
        note={ad.myOfferStatus === 'accepted' ? 'Your offer was accepted' : 'Your offer is pending'}
      >
        <Button grow look="secondary" label="See your offer" onPress={showSent} />
      </AdLayout>
    );
  }
  const offered = ad.offeredToMeStatus && `${ad.sellerName} offers you this game in a swap`;
  if (ad.status !== 'active')
    return <AdLayout ad={ad} note={offered ?? `This ad is ${ad.status} and takes no offers`} />;
  return (
    <AdLayout
      ad={ad}
      aside={ask}
      sheet={sheet}
      note={ad.reserved ? 'Reserved, but you can offer in case that deal falls through' : offered}
    >
      {buttons}
    </AdLayout>
  );
}
