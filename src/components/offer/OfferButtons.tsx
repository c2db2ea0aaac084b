import { type ReactNode, useState } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Row } from '#src/components/ui/Layout';
import { Text } from '#src/components/ui/Text';
import { apiError } from '#src/utils/api/http';
import { type AnswerAction, useAnswerOfferMutation } from '#src/utils/api/offers';
import { toastError } from '#src/utils/device/toast';
import { copyFacts } from '#src/utils/rules/ad/adWording';
import { allowedActions, obstacleTo, type OfferAction, waitsForMe } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { type CounterForm, newCounterForm } from './counterForm';
import { CounterSheet } from './CounterSheet';
import { questionFor } from './offerQuestions';
import { TermList } from './TermList';

export function OfferButtons({ offer }: { offer: Offer }): ReactNode {
  const [answerOffer] = useAnswerOfferMutation();
  // The offer as it was when the question opened: an answer is never applied to a state that came later.
  const [asking, setAsking] = useState<{ offer: Offer; action: OfferAction } | null>(null);
  // Held here by the offer's id, so that what was typed outlives a closed sheet.
  const [counters, setCounters] = useState<Record<string, CounterForm>>({});
  const actions = allowedActions(offer).reverse();
  const whyNoAccept = waitsForMe(offer) && obstacleTo('accept', offer);
  const close = (): void => setAsking(null);

  async function answer(asked: Offer, action: AnswerAction): Promise<void> {
    const { error } = await answerOffer({ offer: asked, action });
    if (error) toastError(apiError(error).message);
  }

  function sheetFor(asked: Offer, action: OfferAction): ReactNode {
    if (action === 'counter') {
      const form = counters[asked.id] ?? newCounterForm(asked);
      const change = (changes: Partial<CounterForm>): void => setCounters({ [asked.id]: { ...form, ...changes } });
      return <CounterSheet offer={asked} form={form} onChange={change} onClose={close} />;
    }
    return (
      <ConfirmSheet {...questionFor(action, asked)} onConfirm={() => answer(asked, action)} onClose={close}>
        <GameRow game={asked.ad} platformId={asked.ad.platformId} facts={copyFacts(asked.ad)} />
        <TermList terms={describeTerms(asked)} />
      </ConfirmSheet>
    );
  }

  return (
    <>
      {whyNoAccept && <Text size="small" tone="muted">{`${whyNoAccept}.`}</Text>}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action}
              grow
              look={action === 'accept' ? 'primary' : 'secondary'}
              label={action === 'counter' ? 'Counter' : questionFor(action, offer).confirmLabel}
              onPress={() => setAsking({ offer, action })}
            />
          ))}
        </Row>
      )}
      {asking && sheetFor(asking.offer, asking.action)}
    </>
  );
}
