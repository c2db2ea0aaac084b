// What tells an exact repeat of a hidden ad. It is a hash, so it can outlast the ad and its seller's account.
import type { Context } from '#server/context';
import { digest } from '#server/features/members/sessions';
import { contentHashes } from '#server/features/photos/store';
import { type Row, splitList } from '#server/infra/db/schema';
import { invalid } from '#server/infra/errors';
import { hasLink } from '#server/infra/text/contactDetails';

type Content = Pick<
  Row<'ads'>,
  'sellerId' | 'gameId' | 'platformId' | 'condition' | 'price' | 'edition' | 'description' | 'photoIds'
>;

/** Two strangers can both write "Good condition, works fine". */
const MAX_PLAIN_WORDS = 5;
const LONG_NUMBER = /(?:\d[ /()-]{0,2}){7}/;

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase();
  return plain.replace(/\p{Default_Ignorable_Code_Point}/gu, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Leaves out the game, whose id changes in a merge. */
export async function fingerprintOf(context: Context, ad: Content): Promise<string> {
  const text = `${ad.edition ?? ''} ${ad.description}`;
  const isDistinct = wordsOf(ad.description).length > MAX_PLAIN_WORDS || hasLink(text) || LONG_NUMBER.test(text);
  const photos = isDistinct ? [] : await contentHashes(context, splitList(ad.photoIds));
  // With nothing of its own, an ad can be repeated only by its seller.
  const seller = isDistinct || photos.length > 0 ? null : ad.sellerId;
  return digest(JSON.stringify([ad.platformId, ad.condition, ad.price, wordsOf(text).join(''), photos, seller]));
}

export async function refuseRepeat(context: Context, ad: Content): Promise<void> {
  const twins = await context.db
    .selectFrom('ads')
    .select('gameId')
    .distinct()
    .where('hiddenFingerprint', '=', await fingerprintOf(context, ad))
    .execute();
  if (twins.some(twin => twin.gameId === ad.gameId)) throw invalid({ description: 'refusal.repeatsHiddenAd' });
}
