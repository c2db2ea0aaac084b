import type { ReactNode } from 'react';
import { Badge } from '#src/components/ui/Badge';
import { useT } from '#src/utils/hooks/useT';
import { waitsForMe } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';

export function OfferBadge({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  if (waitsForMe(offer)) return <Badge label={t('offer.yourTurn')} tone="accent" />;
  if (offer.completed) return <Badge label={t('offer.completed')} tone="exchange" icon="check" />;
  if (offer.calledOff) return <Badge label={t('offer.calledOff')} />;
  return <Badge label={t(`offer.status.${offer.status}`)} tone={offer.status === 'accepted' ? 'exchange' : 'fill'} />;
}
