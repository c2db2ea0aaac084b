import type { Context } from '#server/context';
import { findGame, toGameSummary } from '#server/features/catalogue/games';
import { markup } from '#server/features/pages/markup';
import type { Db } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { dotted } from '#src/utils/rules/ad/adWording';
import { formatMoney, toEuros } from '#src/utils/rules/core/money';
import { gamePath } from '#src/utils/rules/core/pagePaths';
import { platformName } from '#src/utils/rules/game/platforms';
import { cover, firstView } from './firstView';
import type { Preview } from './preview';

/** So that a popular game's page costs no more than another's. */
const MOST_COUNTED = 100;

export async function gamePreview({ db }: Context, id: number): Promise<Preview> {
  const row = await findGame(db, id);
  if (!row || row.isRejected) throw notFound('game');
  const game = toGameSummary(row);
  const facts = dotted(game.releaseYear, game.platforms.map(platformName).join(', '));
  const onSale = await onSaleText(db, row.id);
  return {
    title: game.title,
    description: dotted(onSale, facts, row.description),
    // No moderator has seen a provisional title yet.
    isIndexed: !game.provisional,
    path: gamePath(game.id),
    picture: game.coverUrl,
    firstView: firstView(markup`<div class="summary">${cover(game.coverUrl)}<div>
<h1>${game.title}</h1>
<p class="muted">${facts}</p>
<p class="strong">${onSale}</p>
</div></div>`),
    requests: [`/games/${game.id}`, `/games/${game.id}/market`],
  };
}

async function onSaleText(db: Db, gameId: number): Promise<string> {
  const ads = await db
    .selectFrom('ads')
    .select(['price', 'minOffer'])
    .where('gameId', '=', gameId)
    .where('status', '=', 'active')
    .limit(MOST_COUNTED + 1)
    .execute();
  if (ads.length === 0) return 'No copy on sale right now';
  if (ads.length > MOST_COUNTED) return `Over ${MOST_COUNTED} copies on sale`;
  const copies = `${ads.length} ${ads.length === 1 ? 'copy' : 'copies'} on sale`;
  const prices = ads.flatMap(ad => listedPrice(ad) ?? []);
  return prices.length > 0 ? `${copies}, from ${formatMoney(toEuros(Math.min(...prices)))}` : copies;
}
