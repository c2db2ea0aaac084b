import type { Context } from '#server/context';
import { areOneGame } from '#server/features/catalogue/games';
import type { Row } from '#server/infra/db/schema';
import { isSameItem } from '#src/utils/rules/ad/adTerms';
import type { NewItem } from './items';

type Item = Pick<Row<'ads'>, 'gameId' | 'platformId' | 'condition' | 'edition' | 'region' | 'hasManual'>;

/** Neither a join nor a split changes an item. */
export async function isStillSameItem({ db }: Context, a: Item, b: Item): Promise<boolean> {
  return isSameItem({ ...a, gameId: b.gameId }, b) && areOneGame(db, a.gameId, b.gameId, a.platformId);
}

/** The first of an offer's copies whose ad now describes another. */
export async function findChangedItem(context: Context, items: NewItem[]): Promise<NewItem | undefined> {
  const ads = await context.db
    .selectFrom('ads')
    .select(['id', 'gameId', 'platformId', 'condition', 'edition', 'region', 'hasManual'])
    .where(
      'id',
      'in',
      items.flatMap(item => item.adId ?? []),
    )
    .execute();
  for (const item of items) {
    const ad = ads.find(({ id }) => id === item.adId);
    if (ad && !(await isStillSameItem(context, item, ad))) return item;
  }
}
