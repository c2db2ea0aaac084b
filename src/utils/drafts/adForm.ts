import { placeOfUser } from '#src/utils/format/place';
import { AD_SECTIONS, photoErrors, type AdField } from '#src/utils/rules/ad/adInput';
import { isSameItem } from '#src/utils/rules/ad/adTerms';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { manualMatters, PHOTO_ADVISED_FROM_CENTS, regionMatters } from '#src/utils/rules/ad/copyFacts';
import { fieldErrors, worded, type FieldErrors } from '#src/utils/rules/core/fields';
import { parseMoney } from '#src/utils/rules/core/money';
import { cleanLine } from '#src/utils/rules/core/text';
import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { User } from '#src/utils/rules/member/accountViews';
import { appT } from '#src/utils/text/appLanguage';
import { moneyText, type Translator } from '#src/utils/text/translator';
import type { AdForm, DraftPhoto, DraftsState, Habits } from './drafts';

export type Section = keyof typeof AD_SECTIONS;

export function newForm(user: User, habits?: Habits): AdForm {
  return {
    game: null,
    platformId: habits?.platformId ?? null,
    edition: '',
    condition: null,
    region: null,
    hasManual: null,
    ageRating: null,
    priceMode: 'fixed',
    price: '',
    minOffer: '',
    exchangeMode: 'off',
    exchangeGame: null,
    exchangePlatformId: null,
    topUpAmount: '',
    topUpPayer: null,
    inPerson: habits?.inPerson ?? true,
    codEnabled: habits?.codEnabled ?? false,
    deliveryCost: habits?.deliveryCost ?? '',
    place: placeOfUser(user),
    description: '',
    photos: [],
  };
}

export function formOfAd(ad: Ad): AdForm {
  const t = appT();
  return {
    game: ad.game,
    platformId: ad.platformId,
    condition: ad.condition,
    region: ad.region,
    hasManual: ad.hasManual,
    ageRating: ad.ageRating,
    priceMode: ad.priceMode,
    exchangeMode: ad.exchangeMode,
    exchangeGame: ad.exchangeGame,
    exchangePlatformId: ad.exchangePlatformId,
    topUpPayer: ad.topUpPayer,
    inPerson: ad.inPerson,
    codEnabled: ad.codEnabled,
    description: ad.description,
    edition: ad.edition ?? '',
    price: moneyText(t, ad.price),
    minOffer: moneyText(t, ad.minOffer),
    topUpAmount: moneyText(t, ad.topUpAmount),
    deliveryCost: moneyText(t, ad.deliveryCost),
    place: ad.own?.place ?? null,
    photos: ad.gallery.map(photo => ({ key: photo.id, uploaded: photo })),
  };
}

/** Amounts go as typed: the server reads them with the same rules as the form. */
export function adBody({
  game,
  exchangeGame,
  place,
  photos,
  ...fields
}: AdForm): Record<Exclude<AdField, 'town'>, unknown> {
  return {
    ...fields,
    gameId: game?.id,
    exchangeGameId: exchangeGame?.id,
    placeId: place?.id,
    photos: photos.flatMap(photo => photo.uploaded?.id ?? []),
  };
}

export function changesItem(form: AdForm, from: AdForm): boolean {
  const itemOf = ({ game, platformId, condition, edition, region, hasManual }: AdForm) => ({
    region,
    hasManual,
    gameId: game?.id ?? '',
    platformId: platformId ?? '',
    condition: condition ?? '',
    edition: cleanLine(edition),
  });
  return !isSameItem(itemOf(form), itemOf(from)) || form.ageRating !== from.ageRating;
}

/** The changes that come with choosing a game or a platform: what was said of another one goes. */
export function choosing(form: AdForm, game: GameSummary | null, platformId: PlatformId | null): Partial<AdForm> {
  const isOther = form.game !== null && game?.id !== form.game.id;
  return {
    game,
    platformId,
    ...(isOther && { edition: '', ageRating: null }),
    ...((isOther || (platformId && !regionMatters(platformId))) && { region: null }),
    ...((isOther || (platformId && !manualMatters(platformId, null))) && { hasManual: null }),
  };
}

export function isPhotoAdvised({ price, photos }: AdForm): boolean {
  const parsed = parseMoney(price);
  return photos.length === 0 && 'cents' in parsed && parsed.cents >= PHOTO_ADVISED_FROM_CENTS;
}

/** Why a photo is not uploaded yet. */
export function waitingText(t: Translator, { hindrance }: DraftPhoto): string {
  return hindrance ? t('adForm.photoHindered', { reason: hindrance }) : t('adForm.photoWaits');
}

export function isUploadingFor({ photos }: AdForm, uploads: DraftsState['uploads']): boolean {
  return photos.some(photo => photo.key in uploads);
}

export function sectionErrors(t: Translator, section: Section, form: AdForm, isUploading: boolean): FieldErrors {
  const errors = fieldErrors(t, AD_SECTIONS[section].safeParse(adBody(form)).error);
  if (section !== 'content') return errors;
  const usable = form.photos.filter(photo => !photo.refusal);
  const waiting = isUploading ? undefined : usable.find(photo => !photo.uploaded);
  return {
    ...worded(t, photoErrors(form.game, usable.length)),
    ...(waiting && { photos: waitingText(t, waiting) }),
    ...errors,
  };
}
