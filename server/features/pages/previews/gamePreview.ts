import type { Context } from '#server/context';
import { descriptionIn, findGame, toGameSummary } from '#server/features/catalogue/games';
import { markup } from '#server/features/pages/markup';
import type { Db } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { toEuros } from '#src/utils/rules/core/money';
import { gamePath } from '#src/utils/rules/core/pagePaths';
import { forPlatform, inSize } from '#src/utils/rules/game/pictureUrls';
import { platformName, titleOn, type PlatformId } from '#src/utils/rules/game/platforms';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { cover } from './firstView';
import type { Preview } from './preview';

/** So that a popular game's page costs no more than another's. */
const MOST_COUNTED = 100;

export async function gamePreview({ db, t }: Context, id: number, params: Record<string, unknown>): Promise<Preview> {
  const row = await findGame(db, id);
  if (!row || row.isRejected) throw notFound('game');
  const game = toGameSummary(t, row);
  const platformId = game.platforms.find(each => each === params.platform);
  const facts = dotted(
    game.releaseYear,
    (platformId ? [platformId] : game.platforms).map(id => platformName(t, id)).join(', '),
  );
  const coverUrl = game.coverUrl && (platformId ? forPlatform(game.coverUrl, platformId) : game.coverUrl);
  // Wikipedia's words may only be shown with their link.
  const { text, articleUrl } = descriptionIn(t, row);
  const onSale = await onSaleText(t, db, row.id, platformId);
  return {
    title: titleOn(t, game.title, platformId),
    description: dotted(onSale, facts, !articleUrl && text),
    // No moderator has seen a provisional title yet.
    isIndexed: !game.provisional,
    path: gamePath(game.id),
    picture: coverUrl && inSize(coverUrl, 'large'),
    firstView: markup`<div class="summary">${cover(coverUrl)}<div>
<h1>${game.title}</h1>
<p class="muted">${facts}</p>
<p class="strong">${onSale}</p>
</div></div>`,
    requests: [`/games/${game.id}`, `/games/${game.id}/market`],
  };
}

async function onSaleText(t: Translator, db: Db, gameId: number, platformId?: PlatformId): Promise<string> {
  const ads = await db
    .selectFrom('ads')
    .select(['price', 'minOffer'])
    .where('gameId', '=', gameId)
    .where('status', '=', 'active')
    .where(ad => ad.and(platformId ? { platformId } : {}))
    .limit(MOST_COUNTED + 1)
    .execute();
  if (ads.length === 0) return t('preview.noCopy');
  if (ads.length > MOST_COUNTED) return t('preview.manyCopies', { count: MOST_COUNTED });
  const copies = t('preview.copies', { count: ads.length });
  const prices = ads.flatMap(ad => listedPrice(ad) ?? []);
  return prices.length > 0 ? t('preview.copiesFrom', { copies, price: toEuros(Math.min(...prices)) }) : copies;
}
