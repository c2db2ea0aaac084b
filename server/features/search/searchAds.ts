import { splitPage } from '#server/infra/db/paging';
import type { AdPage } from '#src/utils/rules/search/searchViews';
import type { AdSearch } from './AdSearch';
import type { CardWriter } from './cardWriter';
import type { SearchEngine } from './engine';
import { explainMiss } from './explainMiss';

/** How many pages are tried while an index that is behind gives only ads that have ended. */
const MOST_PAGES = 4;

interface AdsAsJson {
  items: Uint8Array[];
  rest: Omit<AdPage, 'items'>;
}

export async function searchAds(
  engine: SearchEngine,
  writeCards: CardWriter,
  query: AdSearch,
  now: number,
): Promise<AdsAsJson> {
  const search = engine.adsAbout(query.q, now);
  const { first, corrected, miss } = await engine.inTurn(async () => {
    const ads = await search.run(query);
    const { corrected } = await search.meaning();
    const isMiss = ads.length === 0 && !query.cursor;
    const miss = isMiss ? await explainMiss(engine, { ...query, q: corrected ?? query.q }, search, now) : undefined;
    return { first: ads, corrected, miss };
  });

  for (let pages = 1, found = first; ; pages++) {
    const { items: ads, nextCursor } = splitPage(found, ad => ad);
    const items = await writeCards(
      ads.map(({ id }) => id),
      query.position,
    );
    if (items.length > 0 || !nextCursor || pages === MOST_PAGES)
      return { items, rest: { nextCursor, corrected, miss } };
    found = await search.run({ ...query, cursor: ads.at(-1) });
  }
}
