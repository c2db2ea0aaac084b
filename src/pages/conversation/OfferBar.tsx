import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMakeOffer } from '#src/components/offer/useMakeOffer';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useAdQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import { totalTerm } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import { OfferButtons } from './OfferButtons';
import { RateDeal } from './RateDeal';

/** What can be done about the deal now. Hidden, it stays mounted, so that its sheets keep what was typed in them. */
export function OfferBar({ conversation, isHidden }: { conversation: Conversation; isHidden: boolean }): ReactNode {
  const t = useT();
  const { adId, ad, role, offers, closedBecause } = conversation;
  const open = offers.find(offer => accountOf(t, offer).isUnderWay);
  const deal = offers.find(({ canRate }) => canRate);
  const mayOffer = role === 'buyer' && !open && ad.status === 'active' && !closedBecause;
  const { currentData: fullAd } = useAdQuery({ id: adId }, { skip: !mayOffer, refetchOnFocus: true });

  // Until the handover, the offer's own buttons are enough.
  const toRate = !open && deal;
  if (!open && !toRate && !mayOffer) return null;

  return (
    <Stack gap="s" style={isHidden && styles.hidden}>
      {open && (
        <>
          <Text size="small" tone="muted">
            {dotted(totalTerm(t, open.total, role).value, accountOf(t, open).next)}
          </Text>

          <OfferButtons offer={open} />
        </>
      )}
      {mayOffer && fullAd && <NewOffer ad={fullAd} />}
      {toRate && <RateDeal key={toRate.id} offer={toRate} />}
    </Stack>
  );
}

function NewOffer({ ad }: { ad: Ad }): ReactNode {
  const { buttons, sheet } = useMakeOffer(ad);
  return (
    <>
      <Row wrap>{buttons}</Row>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
