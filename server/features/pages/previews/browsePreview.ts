import type { Context } from '#server/context';
import type { Markup } from '#server/features/pages/markup';
import { markup } from '#server/features/pages/markup';
import type { SearchEngine } from '#server/features/search/engine';
import { activeCards } from '#server/features/wishlist/wishedAds';
import { idsOf } from '#server/infra/jobs/stages';
import { copyFacts, priceText } from '#src/utils/rules/ad/adWording';
import type { Card } from '#src/utils/rules/ad/cardViews';
import { adPath, PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { forPlatform, inSize } from '#src/utils/rules/game/pictureUrls';
import { platformName, USUAL_PLATFORMS, type PlatformId } from '#src/utils/rules/game/platforms';
import { adQuery, type AdQuery } from '#src/utils/rules/search/searchInput';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';
import { cover } from './firstView';
import { unlisted, type Preview } from './preview';

/** A tall screen's worth. */
const CARDS = 12;

export type Params = Record<string, unknown>;

export async function browsePreview(context: Context, engine: SearchEngine, params: Params): Promise<Preview> {
  // An address has no position.
  const sort = params.sort === 'nearest' ? undefined : params.sort;
  const { data: query } = adQuery.safeParse({ ...params, maxKm: undefined, cursor: undefined, sort });
  // The app has its own way of saying that search is away.
  const cards = query && (await firstCards(context, engine, query).catch(() => []));
  return {
    ...unlisted(context),
    isIndexed: true,
    path: PAGE_PATHS.Browse,
    firstView: cards?.length ? browseView(context, query?.q ?? '', cards) : undefined,
    requests: Object.keys(params).length > 0 ? ['/meta'] : ['/meta', '/ads/search'],
  };
}

async function firstCards(context: Context, engine: SearchEngine, query: AdQuery): Promise<Card[]> {
  await engine.freshen('ads');
  const found = await engine.inTurn(() => engine.adsAbout(query.q, context.now()).run({ ...query, notSellers: [] }));
  const ids = idsOf(found.slice(0, CARDS));
  const cards = await activeCards(context, ids, null);
  return ids.flatMap(id => cards.get(id) ?? []);
}

/** Laid out as BrowsePage is. The form and the links work without the app. */
function browseView({ t, settings }: Context, text: string, cards: Card[]): Markup {
  const label = t('browse.search');
  const chip = (id: PlatformId): Markup => markup`<a href="/?platforms=${id}">${platformName(t, id)}</a>`;
  return markup`<form action="/" role="search"><h1>${t('screen.Browse')}</h1>
<input name="q" value="${text}" aria-label="${label}" placeholder="${label}" enterkeyhint="search" autocapitalize="none" autocomplete="off"><span></span>
</form>
<nav>${USUAL_PLATFORMS.map(chip)}</nav>
${settings.demo && markup`<p class="caption note">${t('browse.demo')}</p>`}
<div class="cards">${cards.map(card => cardView(t, card))}</div>`;
}

function cardView(t: Translator, card: Card): Markup {
  const coverUrl = card.coverUrl && inSize(forPlatform(card.coverUrl, card.platformId), 'small');
  return markup`<a href="${adPath(card.id)}">${cover(coverUrl ?? card.thumbnailUrl)}<div>
<p class="strong">${priceText(t, card)}</p>
<p class="small">${card.title}</p>
<p class="caption">${copyFacts(t, card)}</p>
<p class="caption">${dotted(card.town, card.reserved && t('ad.reserved'))}</p>
</div></a>`;
}
