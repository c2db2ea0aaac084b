import type { ReactNode } from 'react';
import { MoneyField } from '#src/components/form/Field';
import { TopUpFields } from '#src/components/form/TopUpFields';
import { GameRow } from '#src/components/game/GameRow';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Sheet } from '#src/components/ui/Sheet';
import { Text } from '#src/components/ui/Text';
import { useCounterOfferMutation } from '#src/utils/api/offers';
import { toast } from '#src/utils/device/toast';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { copyFacts } from '#src/utils/rules/ad/adWording';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { describeTerms } from '#src/utils/rules/offer/offerWording';
import { checkCounter, counterBody, type CounterForm } from './counterForm';
import { OfferMessageField } from './OfferMessageField';
import { TermList } from './TermList';

const PAYER_NAMES = {
  buyer: { buyer: 'You pay', seller: 'You get' },
  seller: { buyer: 'You get', seller: 'You pay' },
};

interface Props {
  offer: Offer;
  form: CounterForm;
  onChange: (changes: Partial<CounterForm>) => void;
  onClose: () => void;
}

export function CounterSheet({ offer, form, onChange, onClose }: Props): ReactNode {
  const [counterOffer] = useCounterOfferMutation();
  const body = counterBody(form, offer);
  const { busy, errors, summary, submit, clear } = useSubmit(body);
  const checked = checkCounter(form, offer);

  function change(changes: Partial<CounterForm>): void {
    clear();
    onChange(changes);
  }
  const send = (): void =>
    submit(async () => {
      if (Object.keys(checked.errors).length > 0) return checked.errors;
      await counterOffer({ offer, body }).unwrap();
      toast('Counter-offer sent');
      onClose();
    });

  return (
    <Sheet title="Counter-offer" onClose={onClose}>
      <FormScroll>
        <Stack gap="m">
          <GameRow game={offer.ad} platformId={offer.ad.platformId} facts={copyFacts(offer.ad)} />
          <Text size="small" strong>{`${offer.otherName}’s offer`}</Text>
          <TermList terms={describeTerms(offer)} />
        </Stack>
        {offer.type === 'price' ? (
          <MoneyField
            label="Your price"
            hint={offer.deliveryCost ? 'Without delivery, which is added to the total' : undefined}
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
        {checked.total && <TermList terms={[{ ...checked.total, label: 'New total' }]} />}
        <Text size="caption" tone="muted">
          {`This replaces ${offer.otherName}’s offer. If they accept, ${offer.offeredAd ? 'both ads are reserved and you' : 'you have a deal and'} see each other’s e-mail address.`}
        </Text>
        <Notice isError>{summary}</Notice>
        <Button label="Send counter-offer" busy={busy} onPress={send} />
      </BottomBar>
    </Sheet>
  );
}
