import { useState, type ReactNode } from 'react';
import { GameRow } from '#src/components/game/GameRow';
import { TermList } from '#src/components/offer/TermList';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet } from '#src/components/ui/ConfirmSheet';
import { Row } from '#src/components/ui/Layout';
import { apiError } from '#src/utils/api/http';
import { useAnswerOfferMutation, type AnswerAction } from '#src/utils/api/offers';
import { toastError } from '#src/utils/device/toast';
import { useT } from '#src/utils/hooks/useT';
import { copyFacts } from '#src/utils/rules/ad/adWording';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import type { OfferAction } from '#src/utils/rules/offer/offerStates';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms, itemsOf } from '#src/utils/rules/offer/offerWording';
import { newCounterForm, type CounterForm } from './counterForm';
import { CounterSheet } from './CounterSheet';
import { questionFor } from './offerQuestions';

/** The answers to an offer. Of a deal only "Call off" is left, which is quiet. */
export function OfferButtons({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const [answerOffer] = useAnswerOfferMutation();
  // The offer as it was when the question opened: an answer is never applied to a state that came later.
  const [asking, setAsking] = useState<{ offer: Offer; action: OfferAction } | null>(null);
  // Held here by the offer's id, so that what was typed outlives a closed sheet.
  const [counters, setCounters] = useState<Record<string, CounterForm>>({});
  const actions = accountOf(t, offer).actions.reverse();

  const close = (): void => setAsking(null);

  async function answer(asked: Offer, action: AnswerAction): Promise<void> {
    const { error } = await answerOffer({ offer: asked, action });
    if (error) toastError(apiError(error).message);
  }

  function sheetFor(asked: Offer, action: OfferAction): ReactNode {
    if (action === 'counter') {
      const form = counters[asked.id] ?? newCounterForm(t, asked);
      const change = (changes: Partial<CounterForm>): void => setCounters({ [asked.id]: { ...form, ...changes } });
      return <CounterSheet offer={asked} form={form} onChange={change} onClose={close} />;
    }
    return (
      <ConfirmSheet {...questionFor(t, action, asked)} onConfirm={() => answer(asked, action)} onClose={close}>
        {itemsOf(asked, 'seller').length === 1 && (
          <GameRow game={asked.ad} platformId={asked.ad.platformId} facts={copyFacts(t, asked.ad)} />
        )}
        <TermList terms={describeTerms(t, asked)} />
      </ConfirmSheet>
    );
  }

  return (
    <>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button
              key={action}
              grow
              look={action === 'accept' ? 'primary' : offer.status === 'accepted' ? 'muted' : 'secondary'}
              label={action === 'counter' ? t('offer.counter') : questionFor(t, action, offer).confirmLabel}
              onPress={() => setAsking({ offer, action })}
            />
          ))}
        </Row>
      )}
      {asking && sheetFor(asking.offer, asking.action)}
    </>
  );
}
