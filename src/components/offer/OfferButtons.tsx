import { type ReactNode, useState } from 'react';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { GameRow } from '../GameRow';
import { Row } from '../Layout';
import { TermList } from '../TermList';
import { apiError } from '../../utils/api/http';
import { useAnswerOfferMutation } from '../../utils/api/offers';
import { toastError } from '../../utils/device/toast';
import { copyFacts } from '../../utils/rules/adWording';
import { allowedActions, type OfferAction } from '../../utils/rules/offerStates';
import { describeTerms } from '../../utils/rules/offerWording';
import type { Offer } from '../../utils/rules/views';
import { questionFor } from './offerQuestions';

export function OfferButtons({ offer }: { offer: Offer }): ReactNode {
  const [answerOffer] = useAnswerOfferMutation();
  // The offer as it was when the question opened: an answer is never applied to a state that came later.
  const [asking, setAsking] = useState<{ offer: Offer; action: OfferAction } | null>(null);
  const actions = allowedActions(offer).reverse();

  async function answer(asked: NonNullable<typeof asking>): Promise<void> {
    const { error } = await answerOffer(asked);
    if (error) toastError(apiError(error).message);
  }

  return (
    <>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action}
              grow
              look={action === 'accept' ? 'primary' : 'secondary'}
              label={questionFor(action, offer).confirmLabel}
              onPress={() => setAsking({ offer, action })}
            />
          ))}
        </Row>
      )}
      {asking && (
        <ConfirmSheet
          {...questionFor(asking.action, asking.offer)}
          onConfirm={() => answer(asking)}
          onClose={() => setAsking(null)}
        >
          <GameRow game={offer.ad} platformId={offer.ad.platformId} facts={copyFacts(offer.ad)} />
          <TermList terms={describeTerms(offer)} />
        </ConfirmSheet>
      )}
    </>
  );
}
