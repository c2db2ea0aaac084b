import type { ReactNode } from 'react';
import { useOfferableAdsQuery } from '../../utils/api/ads';
import { useSendOfferMutation } from '../../utils/api/offers';
import { toast } from '../../utils/device/toast';
import { offerRangeText } from '../../utils/format/ad';
import { type Handover, HANDOVERS, handoversOf } from '../../utils/rules/adTerms';
import { copyFacts, dotted } from '../../utils/rules/adWording';
import { formatMoney } from '../../utils/rules/money';
import type { OfferKind } from '../../utils/rules/offerTerms';
import type { Ad } from '../../utils/rules/views';
import { useSubmit } from '../../utils/state/useSubmit';
import { Button } from '../Button';
import { ChooseOne } from '../Chips';
import { MoneyField } from '../Field';
import { GameRow } from '../GameRow';
import { BottomBar, FormScroll } from '../Layout';
import { Notice } from '../Notice';
import { Spinner } from '../Spinner';
import { TermList } from '../TermList';
import { Text } from '../Text';
import { ExchangeFields } from './ExchangeFields';
import { checkOffer, offerBody, type OfferForm } from './offerForm';
import { OfferMessageField } from './OfferMessageField';

const FIELDS: Record<OfferKind, string[]> = {
  buy: [],
  price: ['amount'],
  exchange: ['offeredAdId', 'offeredGameId', 'offeredPlatformId', 'offeredCondition', 'topUpAmount', 'topUpPayer'],
};

interface Props {
  ad: Ad;
  kind: OfferKind;
  form: OfferForm;
  onChange: (changes: Partial<OfferForm>) => void;
  onSent: () => void;
}

export function OfferFields({ ad, kind, form, onChange, onSent }: Props): ReactNode {
  const [sendOffer] = useSendOfferMutation();
  const body = offerBody(kind, form, ad);
  const { busy, errors, summary, submit, clear } = useSubmit(
    Object.fromEntries([...FIELDS[kind], 'handover', 'message'].map(name => [name, body[name]])),
  );
  const checked = checkOffer(kind, form, ad);
  // Should this fail, any game can still be offered through the picker.
  const ownAds = useOfferableAdsQuery(
    { gameId: ad.exchangeGame?.id, platformId: ad.exchangePlatformId ?? undefined },
    { skip: kind !== 'exchange' },
  );
  // The list would otherwise push the fields away under a finger.
  if (ownAds.isLoading && !form.offeredAd) return <Spinner />;

  function change(changes: Partial<OfferForm>): void {
    clear();
    onChange(changes);
  }
  const send = (): void =>
    submit(async () => {
      if (Object.keys(checked.errors).length > 0) return checked.errors;
      await sendOffer({ adId: ad.id, body }).unwrap();
      toast('Offer sent');
      onSent();
    });

  const handoverName = (handover: Handover): string =>
    dotted(HANDOVERS[handover], handover === 'cod' ? formatMoney(ad.deliveryCost ?? 0) : ad.town);
  return (
    <>
      <FormScroll>
        <GameRow game={ad} platformId={ad.platformId} facts={copyFacts(ad)} />
        {kind === 'price' && (
          <MoneyField
            label="Your price"
            hint={offerRangeText(ad)}
            value={form.amount}
            error={errors.amount}
            onChangeText={amount => change({ amount })}
          />
        )}
        {kind === 'exchange' && (
          <ExchangeFields
            ownAds={ownAds.currentData?.items ?? []}
            ad={ad}
            form={form}
            errors={errors}
            onChange={change}
          />
        )}
        <ChooseOne
          label="Handover"
          options={handoversOf(ad)}
          nameOf={handoverName}
          value={form.handover}
          error={errors.handover}
          onChange={handover => change({ handover })}
        />
        <OfferMessageField value={form.message} error={errors.message} onChangeText={message => change({ message })} />
      </FormScroll>
      <BottomBar>
        {checked.total && <TermList terms={[checked.total]} />}
        <Text size="caption" tone="muted">
          If {ad.sellerName} accepts, you see each other’s e-mail address. The marketplace holds no money.
        </Text>
        <Notice isError>{summary}</Notice>
        <Button label="Send offer" busy={busy} onPress={send} />
      </BottomBar>
    </>
  );
}
