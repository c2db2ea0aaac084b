// Turns the ad form into an ad's columns.
import type { Context } from '#server/context';
import { chosenGame, refuseIfBarred, toGameSummary } from '#server/features/catalogue/games';
import { townKey } from '#server/features/places/keys';
import { placeById, resolvePlace } from '#server/features/places/lookup';
import { joinList, splitList, type Row } from '#server/infra/db/schema';
import { invalid } from '#server/infra/errors';
import { photoErrors, type AdInput } from '#src/utils/rules/ad/adInput';
import { toAnswer, toFlag } from '#src/utils/rules/ad/adTerms';
import { decidingRating } from '#src/utils/rules/game/ageRatings';

export type AdTermColumns = Awaited<ReturnType<typeof termColumns>>;

export function placeColumns({
  id,
  town,
  lat,
  lng,
}: Row<'places'>): Pick<Row<'ads'>, 'placeId' | 'town' | 'lat' | 'lng'> {
  return { placeId: id, town, lat, lng };
}

/** Refuses what the catalogue and the places do not agree with. */
export async function termColumns(context: Context, input: AdInput, usualPlaceId: number, before?: Row<'ads'>) {
  const { db } = context;
  const { photos, inPerson, codEnabled, exchangeGameId, ...terms } = input;
  const game = await chosenGame(db, ['gameId', input.gameId], ['platformId', input.platformId]);
  refuseIfBarred(game, 'gameId');
  const errors = photoErrors(toGameSummary(context.t, game), photos.length);
  if (errors.photos) throw invalid(errors);
  const wanted = exchangeGameId
    ? await chosenGame(db, ['exchangeGameId', exchangeGameId], ['exchangePlatformId', input.exchangePlatformId])
    : null;
  const kept = before?.gameId === game.id ? before : { region: null, hasManual: null, ageRating: null };
  const { region = kept.region, hasManual = toAnswer(kept.hasManual), ageRating = kept.ageRating } = input;
  return {
    ...terms,
    region,
    hasManual: toFlag(hasManual),
    ageRating: decidingRating(splitList(game.ageRatings)) ?? ageRating,
    ...placeColumns(await placeOfAd(context, input, usualPlaceId)),
    gameId: game.id,
    exchangeGameId: wanted?.id ?? null,
    inPerson: Number(inPerson),
    codEnabled: Number(codEnabled),
    photoIds: joinList(photos),
  };
}

async function placeOfAd({ db }: Context, { placeId, town }: AdInput, usualPlaceId: number): Promise<Row<'places'>> {
  const place = await placeById(db, placeId ?? usualPlaceId);
  // "Berlin" from a member in Berlin Kreuzberg names the same place, and the postcode is the more exact.
  if (placeId || !town || `${townKey(place.town)} `.startsWith(`${townKey(town)} `)) return place;
  return resolvePlace(db, 'town', town, { usualCountry: place.country });
}
