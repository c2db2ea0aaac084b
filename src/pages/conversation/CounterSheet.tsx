import type { ReactNode } from 'react';
import { ChooseMany } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameRow } from '#src/components/game/GameRow';
import { OfferMessageField } from '#src/components/offer/OfferMessageField';
import { TermList } from '#src/components/offer/TermList';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useCounterOfferMutation } from '#src/utils/api/offers';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { copyFacts } from '#src/utils/rules/ad/adWording';
import { accountOf } from '#src/utils/rules/offer/dealAccount';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms, itemsOf } from '#src/utils/rules/offer/offerWording';
import { checkCounter, counterBody, type CounterForm } from './counterForm';

const PAYER_NAMES = {
  buyer: { buyer: 'offer.payer.me', seller: 'offer.payer.them' },
  seller: { buyer: 'offer.payer.them', seller: 'offer.payer.me' },
} as const;

interface Props {
  offer: Offer;
  form: CounterForm;
  onChange: (changes: Partial<CounterForm>) => void;
  onClose: () => void;
}

export function CounterSheet({ offer, form, onChange, onClose }: Props): ReactNode {
  const t = useT();
  const [counterOffer] = useCounterOfferMutation();
  const body = counterBody(form, offer);
  const { busy, errors, summary, submit, clear } = useSubmit(body);
  const checked = checkCounter(t, form, offer);
  const ifAccepted = offer.offeredAd ? 'offer.counterEffectOnTwoAds' : 'offer.counterEffect';
  const effect = accountOf(t, offer).turn ? ifAccepted : 'offer.counterEffectOnHold';

  const droppable = offer.items.flatMap(({ adId, owner }) => (adId && itemsOf(offer, owner).length > 1 ? adId : []));

  function change(changes: Partial<CounterForm>): void {
    clear();
    onChange(changes);
  }
  const send = (): void =>
    submit(async () => {
      if (Object.keys(checked.errors).length > 0) return checked.errors;
      await counterOffer({ offer, body }).unwrap();
      toast(t('offer.counterSent'));
      onClose();
    });

  return (
    <Sheet title={t('offer.counterTitle')} onClose={onClose}>
      <FormScroll>
        <Stack gap="m">
          <GameRow game={offer.ad} platformId={offer.ad.platformId} facts={copyFacts(t, offer.ad)} />
          <Text size="small" strong>
            {t('offer.theirs.first', { name: offer.otherName })}
          </Text>
          <TermList terms={describeTerms(t, offer)} />
        </Stack>
        {droppable.length > 0 && (
          <ChooseMany
            label={t('conversationPage.gamesToKeep')}
            options={droppable}
            nameOf={id => offer.items.find(item => item.adId === id)?.title ?? ''}
            values={droppable.filter(id => !form.dropAdIds.includes(id))}
            error={errors.dropAdIds}
            onChange={kept => change({ dropAdIds: droppable.filter(id => !kept.includes(id)) })}
          />
        )}
        {offer.type === 'price' ? (
          <MoneyField
            label={t('offer.yourPrice')}
            hint={offer.deliveryCost ? t('offer.withoutDelivery') : undefined}
            value={form.amount}
            error={errors.amount}
            onChangeText={amount => change({ amount })}
          />
        ) : (
          <TopUpFields form={form} errors={errors} payerNames={PAYER_NAMES[offer.role]} onChange={change} />
        )}
        <OfferMessageField value={form.message} error={errors.message} onChangeText={message => change({ message })} />
      </FormScroll>
      <BottomBar>
        {checked.total && <TermList terms={[{ ...checked.total, label: t('offer.newTotal') }]} />}
        <Text size="caption" tone="muted">
          {t(effect, { name: offer.otherName })}
        </Text>
        <Notice isError>{summary}</Notice>
        <Button label={t('offer.sendCounter')} busy={busy} onPress={send} />
      </BottomBar>
    </Sheet>
  );
}
