import type { ReactNode } from 'react';
import { useOpenConversation } from '../utils/navigation/useOpenConversation';
import type { Offer } from '../utils/rules/views';
import { Button } from './Button';

/** Opens the conversation that an offer belongs to. A deleted member cannot be written to. */
export function MessageButton({ offer }: { offer: Offer }): ReactNode {
  const { open, busy } = useOpenConversation();
  if (offer.otherId === null) return null;
  return (
    <Button
      look="quiet"
      icon="message-circle"
      label="Message"
      aria-label={`Message ${offer.otherName}`}
      busy={busy}
      onPress={() => open({ offerId: offer.id })}
    />
  );
}
