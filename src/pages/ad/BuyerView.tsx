import type { ReactNode } from 'react';
import { useMakeOffer } from '#src/components/offer/useMakeOffer';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { Button } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import { showTab, useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { AdLayout } from './AdLayout';
import { AskButton } from './AskButton';

export function BuyerView({ ad }: { ad: Ad }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const showSent = (): void => showTab(navigation, { screen: 'Offers', params: { box: 'sent' } });
  const { buttons, sheet } = useMakeOffer(ad, showSent);
  const ask = <AskButton adId={ad.id} />;

  if (ad.isSellerBlocked) {
    return (
      <AdLayout ad={ad} note={t('adPage.blocked')}>
        <UnblockButton grow id={ad.sellerId} name={ad.sellerName} />
      </AdLayout>
    );
  }
  // An offer of one's own can still be made while theirs is pending.
  if (ad.offeredToMeStatus === 'accepted') {
    const showReceived = (): void => showTab(navigation, { screen: 'Offers', params: { box: 'received' } });
    return (
      <AdLayout ad={ad} aside={ask} note={t('adPage.exchangeAgreed')}>
        <Button grow look="secondary" label={t('adPage.seeDeal')} onPress={showReceived} />
      </AdLayout>
    );
  }
  if (ad.myOfferStatus) {
    return (
      <AdLayout
        ad={ad}
        aside={ask}
        note={ad.myOfferStatus === 'accepted' ? t('adPage.accepted') : t('offer.isPending')}
      >
        <Button grow look="secondary" label={t('offer.seeYours')} onPress={showSent} />
      </AdLayout>
    );
  }
  const offered = ad.offeredToMeStatus && t('adPage.offeredToYou', { name: ad.sellerName });
  if (ad.status !== 'active') return <AdLayout ad={ad} note={offered ?? t(`adPage.takesNoOffers.${ad.status}`)} />;
  return (
    <AdLayout ad={ad} aside={ask} sheet={sheet} note={ad.reserved ? t('adPage.reservedButOpen') : offered}>
      {buttons}
    </AdLayout>
  );
}
