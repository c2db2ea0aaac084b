import type { ReactNode } from 'react';
import { useCounterOfferMutation } from '../../utils/api/offers';
import { toast } from '../../utils/device/toast';
import { copyFacts } from '../../utils/rules/adWording';
import { describeTerms } from '../../utils/rules/offerWording';
import type { Offer } from '../../utils/rules/views';
import { useSubmit } from '../../utils/state/useSubmit';
import { Button } from '../Button';
import { MoneyField } from '../Field';
import { GameRow } from '../GameRow';
import { BottomBar, FormScroll, Stack } from '../Layout';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TermList } from '../TermList';
import { Text } from '../Text';
import { TopUpFields } from '../TopUpFields';
import { checkCounter, counterBody, type CounterForm } from './counterForm';
import { OfferMessageField } from './OfferMessageField';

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
