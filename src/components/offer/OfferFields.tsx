import { useState, type ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { Field, MoneyField } from '#src/components/form/Field';
import { Option } from '#src/components/form/Option';
import { GameRow } from '#src/components/game/GameRow';
import { Button } from '#src/components/ui/Button';
import { BottomBar, FormScroll, Stack } from '#src/components/ui/Layout';
import { Notice } from '#src/components/ui/Notice';
import { Spinner } from '#src/components/ui/Spinner';
import { Text } from '#src/components/ui/Text';
import { useOfferableAdsQuery } from '#src/utils/api/ads';
import { useSendOfferMutation } from '#src/utils/api/offers';
import { toast } from '#src/utils/device/toast';
import { offerRangeText } from '#src/utils/format/ad';
import { useSubmit } from '#src/utils/hooks/useSubmit';
import { useT } from '#src/utils/hooks/useT';
import type { Handover, Party } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import { LIMITS } from '#src/utils/rules/core/limits';
import { isForAdults } from '#src/utils/rules/game/ageRatings';
import { goTogether } from '#src/utils/rules/offer/offerInput';
import { commonHandovers, deliveryCostFor, pricesOf, type OfferKind } from '#src/utils/rules/offer/offerTerms';
import type { Offer } from '#src/utils/rules/offer/offerViews';
import { useUser } from '#src/utils/state/store';
import { dotted } from '#src/utils/text/isolate';
import { formatMoney } from '#src/utils/text/translator';
import { ExchangeFields } from './ExchangeFields';
import { ListingPicker } from './ListingPicker';
import { checkOffer, kindFor, offerBody, shownTerms, type OfferForm } from './offerForm';
import { OfferMessageField } from './OfferMessageField';
import { TermList } from './TermList';
import { useListings } from './useListings';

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

export function OfferFields({ ad, kind: asked, form, onChange, onSent }: Props): ReactNode {
  const t = useT();
  const [sendOffer] = useSendOfferMutation();
  const memberId = useUser()?.id ?? '';
  const [picking, setPicking] = useState<Party | null>(null);
  const { listings: extras, isSettled } = useListings(ad.sellerId, form.extraAdIds);
  const [wanted, ads] = [{ ad, extras }, [ad, ...extras]];
  const kind = kindFor(asked, wanted);
  const { amount, handover } = shownTerms(t, form, wanted);
  const body = offerBody(t, kind, form, wanted);
  const { busy, errors, summary, submit, clear } = useSubmit(
    Object.fromEntries([...FIELDS[kind], 'handover', 'isAdult', 'message'].map(name => [name, body[name]])),
  );
  const checked = checkOffer(t, kind, form, wanted);
  // Should this fail, any game can still be offered through the picker.
  const ownAds = useOfferableAdsQuery(
    { gameId: ad.exchangeGame?.id, platformId: ad.exchangePlatformId ?? undefined },
    { skip: kind !== 'exchange' },
  );
  // The list would otherwise push the fields away under a finger.
  if (ownAds.isLoading && form.offeredAds.length === 0) return <Spinner />;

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

  const handoverName = (way: Handover): string =>
    dotted(t(`method.${way}`), way === 'cod' ? formatMoney(t, deliveryCostFor(way, ads) ?? 0) : ad.town);
  const { asked: sum, least } = pricesOf(ads);

  function pick(changes: Partial<OfferForm>): void {
    change(changes);
    setPicking(null);
  }

  if (picking === 'seller') {
    return (
      <ListingPicker
        memberId={ad.sellerId}
        chosen={extras}
        most={LIMITS.gamesOnOneSide - 1}
        fits={(other, ticked) =>
          other.id !== ad.id && goTogether([ad, ...ticked, other], kind === 'exchange' ? 'exchange' : 'price')
        }
        onDone={chosen => pick({ extraAdIds: chosen.map(({ id }) => id), amount: null })}
      />
    );
  }
  if (picking === 'buyer') {
    return (
      <ListingPicker
        memberId={memberId}
        chosen={form.offeredAds}
        most={LIMITS.gamesOnOneSide}
        fits={own => !own.reserved}
        onDone={offeredAds => pick({ offeredAds })}
      />
    );
  }
  return (
    <>
      <FormScroll>
        <Stack gap="s">
          {ads.map(each => (
            <GameRow
              key={each.id}
              game={each}
              platformId={each.platformId}
              facts={dotted(extras.length > 0 && priceText(t, each), copyFacts(t, each))}
            />
          ))}
          {isSettled && extras.length < form.extraAdIds.length && <Notice>{t('offer.extraGone')}</Notice>}
          {ad.sellerHasMore && (
            <Button
              look="quiet"
              icon="plus"
              label={t(extras.length > 0 ? 'offer.changeGames' : 'offer.addTheirs', { name: ad.sellerName })}
              onPress={() => setPicking('seller')}
            />
          )}
        </Stack>
        {kind === 'price' && (
          <MoneyField
            label={t('offer.yourPrice')}
            hint={offerRangeText(t, extras.length > 0 ? { price: sum || null, minOffer: least || null } : ad)}
            value={amount}
            error={errors.amount}
            onChangeText={typed => change({ amount: typed })}
          />
        )}
        {kind === 'exchange' && (
          <ExchangeFields
            ownAds={ownAds.currentData?.items ?? []}
            ad={ad}
            extras={extras}
            onAddOwn={() => setPicking('buyer')}
            form={form}
            errors={errors}
            onChange={change}
          />
        )}
        <ChooseOne
          label={t('offer.handover')}
          options={commonHandovers(ads)}
          nameOf={handoverName}
          value={handover}
          error={errors.handover}
          onChange={way => change({ handover: way })}
        />
        {ads.some(isForAdults) && (
          <Field error={errors.isAdult}>
            <Option
              role="checkbox"
              label={t('offer.iAmAdult')}
              hint={t('offer.showAge')}
              isOn={form.isAdult}
              onPress={() => change({ isAdult: !form.isAdult })}
            />
          </Field>
        )}
        <OfferMessageField value={form.message} error={errors.message} onChangeText={message => change({ message })} />
      </FormScroll>
      <BottomBar>
        {checked.total && <TermList terms={[checked.total]} />}
        <Text size="caption" tone="muted">
          {t('offer.effect', { name: ad.sellerName })}
        </Text>
        <Notice isError>{summary}</Notice>
        <Button label={t(kind === 'buy' ? 'offer.askToBuy' : 'offer.send')} busy={busy || !isSettled} onPress={send} />
      </BottomBar>
    </>
  );
}
