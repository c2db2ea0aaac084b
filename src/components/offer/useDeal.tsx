import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { Button } from '#src/components/ui/Button';
import { useOfferQuery } from '#src/utils/api/offers';
import { useT } from '#src/utils/hooks/useT';
import { useAppNavigation } from '#src/utils/navigation/routes';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import { dotted } from '#src/utils/text/isolate';

interface Deal {
  /** What comes next. */
  note: string;
  button: ReactNode;
}

/** How an offer stands, and the way to its conversation, for a screen that knows only its id. Null while it loads. */
export function useDeal(offerId: string | null): Deal | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { currentData: offer } = useOfferQuery(offerId ?? skipToken, { refetchOnFocus: true });
  if (!offer || !offerId) return null;
  const { turn, label, next } = accountOf(t, offer);
  const open = (): void => navigation.navigate('Conversation', { id: offer.conversationId });
  return {
    note: offer.status === 'pending' && next ? next : dotted(label, next),
    button: (
      <Button
        grow
        look={turn === 'mine' ? 'primary' : 'secondary'}
        label={t(turn === 'mine' ? 'deal.answer' : 'deal.open')}
        onPress={open}
      />
    ),
  };
}
