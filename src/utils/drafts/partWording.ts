import type { Part } from '#src/utils/drafts/draftMerge';
import type { AdForm } from '#src/utils/drafts/drafts';
import { placeText } from '#src/utils/format/place';
import { conditionOn, manualText } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { ratingName } from '#src/utils/rules/game/ageRatings';
import { platformName, titleOn } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

/** Amounts are shown as typed, since a draft's may be unfinished. */
function euros(t: Translator, typed: string): string {
  return typed && t('format.money', { amount: typed.replace(/\s*€/, '') });
}

function describeExchange(form: AdForm, t: Translator): string {
  const { exchangeMode, exchangeGame, exchangePlatformId, topUpPayer } = form;
  if (exchangeMode === 'off') return t('adForm.exchange.off.label');
  const wanted =
    exchangeMode === 'any'
      ? t('adForm.exchange.any.label')
      : exchangeGame && titleOn(t, exchangeGame.title, exchangePlatformId);
  const amount = euros(t, form.topUpAmount);
  return dotted(wanted, amount && t(topUpPayer === 'seller' ? 'adForm.youAdd' : 'adForm.buyerAdds', { amount }));
}

export const DESCRIBE_PART: Record<Part, (form: AdForm, t: Translator) => string> = {
  game: ({ game, platformId }, t) => dotted(game?.title, platformId && platformName(t, platformId)),
  edition: form => form.edition,
  condition: ({ condition, platformId, region, hasManual, ageRating }, t) =>
    dotted(
      condition && conditionOn(t, platformId, condition).label,
      region && REGION_NAMES[region],
      manualText(t, hasManual),
      ageRating && ratingName(ageRating),
    ),
  price: ({ priceMode, price, minOffer }, t) =>
    priceMode === 'fixed'
      ? euros(t, price)
      : priceMode === 'swap'
        ? t('ad.priceMode.swap')
        : dotted(
            t('ad.priceMode.offers'),
            euros(t, price),
            minOffer && t('adForm.atLeast', { amount: euros(t, minOffer) }),
          ),
  exchange: describeExchange,
  handover: ({ inPerson, codEnabled, deliveryCost }, t) =>
    dotted(inPerson && t('method.in_person'), codEnabled && `${t('method.cod')} ${euros(t, deliveryCost)}`),
  place: ({ place }) => (place ? placeText(place) : ''),
  description: form => form.description,
  photos: form => String(form.photos.length),
};
