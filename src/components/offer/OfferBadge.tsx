import type { ReactNode } from 'react';
import { waitsForMe } from '../../utils/rules/offerStates';
import type { Offer } from '../../utils/rules/views';
import { Badge } from '../Badge';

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
