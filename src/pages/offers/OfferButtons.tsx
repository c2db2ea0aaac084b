import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet, type Question } from '../../components/ConfirmSheet';
import { Row } from '../../components/Layout';
import { apiError } from '../../utils/api/http';
import { useAnswerOfferMutation } from '../../utils/api/offers';
import { toastError } from '../../utils/device/toast';
import { allowedActions, type OfferAction } from '../../utils/rules/offerStates';
import type { Offer } from '../../utils/rules/views';

const LABELS = { accept: 'Accept', decline: 'Decline', withdraw: 'Withdraw' };

function callOffQuestion({ otherName }: Offer, action: OfferAction): Question {
  const consequence = `${otherName} gets an e-mail, and the ad is no longer reserved.`;
  return { title: 'Call this deal off?', consequence, confirmLabel: LABELS[action], isDestructive: true };
}

export function OfferButtons({ offer }: { offer: Offer }): ReactNode {
  const [answerOffer, { isLoading, originalArgs }] = useAnswerOfferMutation();
  const [callingOff, setCallingOff] = useState<OfferAction | null>(null);
  const actions = allowedActions(offer).reverse();
  if (actions.length === 0) return null;

  async function answer(action: OfferAction): Promise<void> {
    const { error } = await answerOffer({ offer, action });
    if (error) toastError(apiError(error).message);
  }

  return (
    <Row wrap>
      {actions.map(action => (
        <Button
          key={action}
          grow
          look={action === 'accept' ? 'primary' : 'secondary'}
          label={LABELS[action]}
          busy={isLoading && originalArgs?.action === action}
          onPress={() => (offer.status === 'accepted' ? setCallingOff(action) : answer(action))}
        />
      ))}
      {callingOff && (
        <ConfirmSheet
          {...callOffQuestion(offer, callingOff)}
          onConfirm={() => answer(callingOff)}
          onClose={() => setCallingOff(null)}
        />
      )}
    </Row>
  );
}
