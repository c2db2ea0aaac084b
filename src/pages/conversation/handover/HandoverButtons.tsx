import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { ConfirmSheet, type Question } from '#src/components/ui/ConfirmSheet';
import { Row } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { OfferButtons } from '#src/pages/conversation/OfferButtons';
import { useAnswerOfferMutation, useTakeStepMutation } from '#src/utils/api/offers';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { accountOf, isLeftWaiting } from '#src/utils/rules/offer/dealAccount';
import { OBJECTION_TIME_DAYS } from '#src/utils/rules/offer/handoverSteps';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { itemsOf } from '#src/utils/rules/offer/offerWording';
import type { Translator } from '#src/utils/text/translator';
import { AddressSheet } from './AddressSheet';
import { HandoverFacts } from './HandoverFacts';
import { MeetingSheet } from './MeetingSheet';
import { ShipmentSheet } from './ShipmentSheet';
import type { StepProps } from './StepSheet';

type Asking = 'meeting' | 'address' | 'shipment' | 'confirm' | 'dispute';

const SHEET_FOR = { meet: 'meeting', address: 'address', ship: 'shipment', confirm: 'confirm' } as const;

/** An agreed deal's one next step as the main button, and the quiet ways beside it. */
export function HandoverButtons({ offer }: { offer: Offer }): ReactNode {
  const t = useT();
  const [takeStep] = useTakeStepMutation();
  const [answerOffer] = useAnswerOfferMutation();
  const { busy, failure, submit } = useSubmit();
  const [asking, setAsking] = useState<Asking | null>(null);
  const [typed, setTyped] = useState<Partial<Record<Asking, object>>>({});
  const { id, role, meeting, confirmedBy } = offer;
  const { step } = accountOf(t, offer);
  const isClaimed = confirmedBy.length > 0;
  const givesUp = isLeftWaiting(offer);
  const confirmLabel = t(
    itemsOf(offer, role).some(item => item.ad) ? 'conversationPage.markSold' : 'conversationPage.gotIt',
  );
  const close = (): void => setAsking(null);

  async function send(name: Asking, body?: object): Promise<void> {
    await takeStep({ id, step: name, body }).unwrap();
    setTyped({ ...typed, [name]: undefined });
  }

  const propsFor = (name: Asking): StepProps => ({
    offer,
    typed: typed[name],
    onType: changes => setTyped({ ...typed, [name]: { ...typed[name], ...changes } }),
    onSend: body => send(name, body),
    onClose: close,
  });

  const callOff = async (): Promise<void> =>
    void (await answerOffer({ offer, action: role === 'seller' ? 'decline' : 'withdraw' }).unwrap());
  const quiet = (label: string, opens: Asking): ReactNode => (
    <Button look="quiet" label={label} onPress={() => setAsking(opens)} />
  );

  return (
    <>
      <HandoverFacts offer={offer} onChange={setAsking} />
      <Notice isError>{failure}</Notice>
      {step === 'agree' && meeting && (
        <Button
          label={t('conversationPage.agree')}
          busy={busy}
          onPress={() => submit(() => send('meeting', { at: meeting.at, place: meeting.place }))}
        />
      )}
      {step && step !== 'agree' && (
        <Button
          label={step === 'confirm' ? confirmLabel : t(`conversationPage.step.${step}`)}
          onPress={() => setAsking(SHEET_FOR[step])}
        />
      )}
      {givesUp && <Button label={t('conversationPage.giveUp')} busy={busy} onPress={() => submit(callOff)} />}
      {!confirmedBy.includes(role) && (
        <Row wrap style={styles.others}>
          {step !== 'confirm' && quiet(confirmLabel, 'confirm')}
          {isClaimed ? quiet(t('conversationPage.dispute'), 'dispute') : !givesUp && <OfferButtons offer={offer} />}
        </Row>
      )}

      {asking === 'meeting' && <MeetingSheet {...propsFor(asking)} />}
      {asking === 'address' && <AddressSheet {...propsFor(asking)} />}
      {asking === 'shipment' && <ShipmentSheet {...propsFor(asking)} />}
      {(asking === 'confirm' || asking === 'dispute') && (
        <ConfirmSheet
          {...questionAbout(t, asking, offer, confirmLabel)}
          onConfirm={() => send(asking)}
          onClose={close}
        />
      )}
    </>
  );
}

function questionAbout(t: Translator, asking: 'confirm' | 'dispute', offer: Offer, confirmLabel: string): Question {
  const { role, confirmedBy, otherName: name } = offer;
  if (asking === 'dispute') {
    return {
      title: t('conversationPage.disputeQuestion'),
      consequence: t('conversationPage.disputeEffect', { name }),
      confirmLabel: t('conversationPage.dispute'),
      isDestructive: true,
    };
  }
  const count = itemsOf(offer, role).filter(item => item.ad).length;
  const then =
    confirmedBy.length > 0
      ? t('conversationPage.completesNow')
      : t('conversationPage.asksOther', { name, days: OBJECTION_TIME_DAYS });
  return {
    title: t('conversationPage.confirmQuestion'),
    consequence: count > 0 ? `${t('conversationPage.sellsAds', { count })} ${then}` : then,
    confirmLabel,
  };
}

const styles = StyleSheet.create({ others: { justifyContent: 'space-evenly', rowGap: 0 } });
