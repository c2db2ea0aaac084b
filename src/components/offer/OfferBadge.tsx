import type { ReactNode } from 'react';
import { Badge } from '#src/components/ui/Badge';
import { useT } from '#src/utils/hooks/useT';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import type { Offer } from '#src/utils/rules/offer/offerViews';

export function OfferBadge({ offer }: { offer: Offer }): ReactNode {
  const { state, turn, label } = accountOf(useT(), offer);
  const isDeal = state === 'accepted' || state === 'completed';
  return (
    <Badge
      label={label}
      tone={turn === 'mine' ? 'accent' : isDeal ? 'exchange' : 'fill'}
      icon={state === 'completed' ? 'check' : undefined}
    />
  );
}
