import type { ReactNode } from 'react';
import { Badge } from '#src/components/ui/Badge';
import { waitsForMe } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';

const LABELS = {
  pending: 'Pending',
  accepted: 'Accepted',
  declined: 'Declined',
  countered: 'Countered',
  withdrawn: 'Withdrawn',
  expired: 'Expired',
};

export function OfferBadge({ offer }: { offer: Offer }): ReactNode {
  if (waitsForMe(offer)) return <Badge label="Your turn" tone="accent" />;
  if (offer.completed) return <Badge label="Completed" tone="exchange" icon="check" />;
  if (offer.calledOff) return <Badge label="Called off" />;
  return <Badge label={LABELS[offer.status]} tone={offer.status === 'accepted' ? 'exchange' : 'fill'} />;
}
