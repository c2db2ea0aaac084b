import { isSameItem } from '../../../src/utils/rules/adTerms';
import type { Context } from '../../context';
import type { Row } from '../../infra/db/schema';
import { currentGameId } from '../catalogue/games';

type Item = Pick<Row<'ads'>, 'gameId' | 'platformId' | 'condition'>;

/** Two entries that were joined are one game, so a join changes no item. */
export async function isStillSameItem({ db }: Context, a: Item, b: Item): Promise<boolean> {
  const current = async (item: Item): Promise<Item> => ({ ...item, gameId: await currentGameId(db, item.gameId) });
  return isSameItem(await current(a), await current(b));
}
