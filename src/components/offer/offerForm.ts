import type { Condition, Handover, Party } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import type { Listing } from '#src/utils/rules/ad/cardViews';
import { fieldErrors, worded, type FieldErrors } from '#src/utils/rules/core/fields';
import { toEuros } from '#src/utils/rules/core/money';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { offerInput, offerMismatches } from '#src/utils/rules/offer/offerInput';
import {
  commonHandovers,
  deliveryCostFor,
  offerTotal,
  pricesOf,
  suitedHandover,
  type OfferKind,
} from '#src/utils/rules/offer/offerTerms';
import { totalTerm, type Term } from '#src/utils/rules/offer/offerWording';
import { suggestedTopUp } from '#src/utils/rules/offer/swapTerms';
import { moneyText, type Translator } from '#src/utils/text/translator';

export interface OfferForm {
  /** Null until the buyer types one. */
  amount: string | null;
  /** Further ads of the same seller. */
  extraAdIds: string[];
  /** Some of the buyer's own ads. They go before the game, platform and condition. */
  offeredAds: Listing[];
  offeredGame: GameSummary | null;
  offeredPlatformId: PlatformId | null;
  offeredCondition: Condition | null;
  /** Null until the buyer types one. A suggestion never replaces their own figure. */
  topUp: TypedTopUp | null;
  /** Null until the buyer chooses. */
  handover: Handover | null;
  message: string;
  isAdult: boolean;
}

export interface TypedTopUp {
  topUpAmount: string;
  topUpPayer: Party | null;
}

/** The ads that an offer asks for. */
export interface Wanted {
  ad: Ad;
  extras: Listing[];
}

export const NEW_OFFER: OfferForm = {
  amount: null,
  extraAdIds: [],
  offeredAds: [],
  offeredGame: null,
  offeredPlatformId: null,
  offeredCondition: null,
  topUp: null,
  handover: null,
  message: '',
  isAdult: false,
};

export function kindLabel(t: Translator, kind: OfferKind, ad: Ad): string {
  return t(`offer.make.${kind}`, { price: ad.price ?? 0 });
}

/** Among several ads, one that takes offers opens the price of all. */
export function kindFor(asked: OfferKind, { ad, extras }: Wanted): OfferKind {
  return asked === 'exchange' ? asked : pricesOf([ad, ...extras]).isFixed ? 'buy' : 'price';
}

/** What the fields show: the buyer's own choices, or else what suits the ads. */
export function shownTerms(
  t: Translator,
  form: OfferForm,
  { ad, extras }: Wanted,
): TypedTopUp & { amount: string; handover: Handover } {
  const ads = [ad, ...extras];
  const ways = commonHandovers(ads);
  const { topUpAmount, topUpPayer } = suggestedTopUp(ads, form.offeredAds);
  return {
    amount: form.amount ?? (extras.length > 0 ? moneyText(t, pricesOf(ads).asked || null) : ''),
    ...(form.topUp ?? { topUpAmount: moneyText(t, topUpAmount), topUpPayer }),
    handover: ways.find(way => way === form.handover) ?? suitedHandover(ways, ad.kmFromHome),
  };
}

/** Where a top-up comes from that the buyer did not type. */
export function topUpHint(
  t: Translator,
  { offeredAds: mine, topUp }: OfferForm,
  { ad, extras }: Wanted,
): string | undefined {
  const theirs = [ad, ...extras];
  if (mine.length === 0 || topUp || !suggestedTopUp(theirs, mine).topUpAmount) return undefined;
  if (mine.some(own => own.topUpAmount)) return t('offer.topUpAsBothState');
  if (theirs.some(each => each.topUpAmount)) return t('offer.topUpAsStated');
  return t('offer.topUpSuggested', { theirs: pricesOf(theirs).asked, mine: pricesOf(mine).asked });
}

export function offeredGame(form: OfferForm, ad: Ad): GameSummary | null {
  return ad.exchangeGame ?? form.offeredGame;
}

/** The ad's terms go before the form, which may be older than they are. */
export function offeredPlatform(form: OfferForm, ad: Ad): PlatformId | null {
  const platforms = offeredGame(form, ad)?.platforms ?? [];
  return ad.exchangePlatformId ?? platforms.find(id => id === form.offeredPlatformId || platforms.length === 1) ?? null;
}

/** An ad's copy is sent with it, so that the server refuses if the ad has been edited since it was chosen. */
function offeredCopy(form: OfferForm, ad: Ad): Record<string, unknown> {
  const own = form.offeredAds.at(0);
  return {
    offeredAdIds: form.offeredAds.map(({ id }) => id),
    offeredGameId: own?.gameId ?? offeredGame(form, ad)?.id,
    offeredPlatformId: own?.platformId ?? offeredPlatform(form, ad),
    offeredCondition: own?.condition ?? form.offeredCondition,
  };
}

export function offerBody(t: Translator, kind: OfferKind, form: OfferForm, wanted: Wanted): Record<string, unknown> {
  const { ad, extras } = wanted;
  const { amount, topUpAmount, topUpPayer, handover } = shownTerms(t, form, wanted);
  const terms =
    kind === 'exchange'
      ? { type: 'exchange', ...offeredCopy(form, ad), topUpAmount, topUpPayer }
      : { type: 'price', amount: kind === 'buy' ? pricesOf([ad, ...extras]).asked : amount };
  return {
    ...terms,
    handover,
    message: form.message,
    isAdult: form.isAdult,
    adUpdatedAt: ad.updatedAt,
    extraAdIds: extras.map(({ id }) => id),
    extraUpdatedAt: Object.fromEntries(extras.map(({ id, updatedAt }) => [id, updatedAt])),
  };
}

/** What is wrong with the form, and its total once it is complete. */
export function checkOffer(
  t: Translator,
  kind: OfferKind,
  form: OfferForm,
  wanted: Wanted,
): { errors: FieldErrors; total: Term | null } {
  const { ad, extras } = wanted;
  const { data: offer, error } = offerInput.safeParse(offerBody(t, kind, form, wanted));
  if (!offer) return { errors: fieldErrors(t, error), total: null };
  const buyerPays = offerTotal({
    amount: toEuros(offer.amount),
    topUpAmount: toEuros(offer.topUpAmount),
    topUpPayer: offer.topUpPayer,
    deliveryCost: deliveryCostFor(offer.handover, [ad, ...extras]),
  });
  const described = { gameId: offer.offeredGameId ?? '', platformId: offer.offeredPlatformId ?? '' };
  const copies = form.offeredAds.length > 0 ? form.offeredAds : [described];
  return { errors: worded(t, offerMismatches(offer, ad, extras, copies)), total: totalTerm(t, buyerPays, 'buyer') };
}
