import type { ReactNode } from 'react';
import { useDeal } from '#src/components/offer/useDeal';
import { useMakeOffer } from '#src/components/offer/useMakeOffer';
import { UnblockButton } from '#src/components/safety/UnblockButton';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { AdLayout } from './AdLayout';
import { AskButton } from './AskButton';
import { MoreWished } from './MoreWished';

export function BuyerView({ ad }: { ad: Ad }): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const { buttons, sheet, openWith } = useMakeOffer(ad, offer =>
    navigation.navigate('Conversation', { id: offer.conversationId }),
  );
  // An offer of one's own can still be made while theirs is pending.
  const dealId = ad.offeredToMeStatus === 'accepted' ? ad.offeredToMeId : ad.myOfferId;
  const deal = useDeal(dealId);
  const ask = (
    <>
      <AskButton adId={ad.id} />
      <MoreWished ad={ad} onPress={openWith} />
    </>
  );

  if (ad.isSellerBlocked) {
    return (
      <AdLayout ad={ad} note={t('adPage.blocked')}>
        <UnblockButton grow id={ad.sellerId} name={ad.sellerName} />
      </AdLayout>
    );
  }
  if (dealId)
    return (
      <AdLayout ad={ad} note={deal?.note}>
        {deal?.button}
      </AdLayout>
    );

  const offered = ad.offeredToMeStatus && t('adPage.offeredToYou', { name: ad.sellerName });
  if (ad.status !== 'active') return <AdLayout ad={ad} note={offered ?? t(`adPage.takesNoOffers.${ad.status}`)} />;
  return (
    <AdLayout ad={ad} aside={ask} sheet={sheet} note={ad.reserved ? t('adPage.reservedButOpen') : offered}>
      {buttons}
    </AdLayout>
  );
}
