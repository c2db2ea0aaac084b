import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useT } from '#src/utils/hooks/useT';
import { useOpenConversation } from '#src/utils/navigation/useOpenConversation';
import type { Offer } from '#src/utils/rules/offer/offerViews';

/** Opens the conversation that an offer belongs to. A deleted member cannot be written to. */
export function MessageButton({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const { open, busy } = useOpenConversation();
  if (offer.otherId === null) return null;
  return (
    <Button
      look="quiet"
      icon="message-circle"
      label={t('offersPage.message')}
      aria-label={t('offersPage.messageTo', { name: offer.otherName })}
      busy={busy}
      onPress={() => open({ offerId: offer.id })}
    />
  );
}
