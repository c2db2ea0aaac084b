import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMakeOffer } from '#src/components/offer/useMakeOffer';
import { ReportButton } from '#src/components/safety/ReportButton';
import { Row, Stack } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { useAdQuery } from '#src/utils/api/ads';
import { useT } from '#src/utils/hooks/useT';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Conversation } from '#src/utils/rules/offer/conversationViews';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import { totalTerm } from '#src/utils/rules/offer/offerWording';
import { dotted } from '#src/utils/text/isolate';
import { FulfilledWishes } from './FulfilledWishes';
import { HandoverButtons } from './handover/HandoverButtons';
import { OfferButtons } from './OfferButtons';
import { RateDeal } from './RateDeal';
import { SendTheRest } from './SendTheRest';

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
  const latest = offers.at(0);
  const completed = !open && offers.find(offer => offer.completed);
  const isOver = latest && !open && (latest.disputed || latest.endedByAdId);
  if (!open && !toRate && !mayOffer && !completed && !isOver) return null;

  return (
    <Stack gap="s" style={isHidden && styles.hidden}>
      {open && (
        <>
          <Text size="small" tone="muted">
            {dotted(totalTerm(t, open.total, role).value, accountOf(t, open).next)}
          </Text>

          {open.status === 'accepted' ? <HandoverButtons key={open.id} offer={open} /> : <OfferButtons offer={open} />}
        </>
      )}
      {isOver && role === 'buyer' && !closedBecause && <SendTheRest key={latest.id} offer={latest} />}
      {isOver && latest.disputed && conversation.canReport && (
        <Row>
          <Stack fill>
            <Text size="small" tone="muted">
              {t('conversationPage.wasItAScam')}
            </Text>
          </Stack>
          <ReportButton subject={{ kind: 'conversation', id: conversation.id }} />
        </Row>
      )}
      {completed && <FulfilledWishes offer={completed} />}
      {mayOffer && fullAd?.myOfferStatus === null && <NewOffer ad={fullAd} />}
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
