import type { ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { MoneyField } from '#src/components/form/Field';
import { GameRow } from '#src/components/game/GameRow';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { useOfferableAdsQuery } from '#src/utils/api/ads';
import { useSendOfferMutation } from '#src/utils/api/offers';
import { toast } from '#src/utils/device/toast';
import { offerRangeText } from '#src/utils/format/ad';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import { handoversOf, type Handover } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { copyFacts } from '#src/utils/rules/ad/adWording';
import type { OfferKind } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { dotted } from '#src/utils/text/isolate';
import { formatMoney } from '#src/utils/text/translator';
import { ExchangeFields } from './ExchangeFields';
import { checkOffer, offerBody, type OfferForm } from './offerForm';
import { OfferMessageField } from './OfferMessageField';
import { TermList } from './TermList';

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
  onSent: (offer: Offer) => void;
}

export function OfferFields({ ad, kind, form, onChange, onSent }: Props): ReactNode {
  const t = useT();
  const [sendOffer] = useSendOfferMutation();
  const body = offerBody(kind, form, ad);
  const { busy, errors, summary, submit, clear } = useSubmit(
    Object.fromEntries([...FIELDS[kind], 'handover', 'message'].map(name => [name, body[name]])),
  );
  const checked = checkOffer(t, kind, form, ad);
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
      const offer = await sendOffer({ adId: ad.id, body }).unwrap();
      toast(t(kind === 'buy' ? 'offer.askedToBuy' : 'offer.sent'));
      onSent(offer);
    });

  const handoverName = (handover: Handover): string =>
    dotted(t(`method.${handover}`), handover === 'cod' ? formatMoney(t, ad.deliveryCost ?? 0) : ad.town);
  return (
    <>
      <FormScroll>
        <GameRow game={ad} platformId={ad.platformId} facts={copyFacts(t, ad)} />
        {kind === 'price' && (
          <MoneyField
            label={t('offer.yourPrice')}
            hint={offerRangeText(t, ad)}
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
          label={t('offer.handover')}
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
          {t('offer.effect', { name: ad.sellerName })}
        </Text>
        <Notice isError>{summary}</Notice>
        <Button label={t(kind === 'buy' ? 'offer.askToBuy' : 'offer.send')} busy={busy} onPress={send} />
      </BottomBar>
    </>
  );
}
