import type { Context } from '#server/context';
import { shownName } from '#server/features/members/standing';
import { splitPage } from '#server/infra/db/paging';
import { idsOf } from '#server/infra/jobs/stages';
import type { AdPage, FoundCount } from '#src/utils/rules/search/searchViews';
import { MOST_COUNTED } from './adKeys';
import type { AdSearch } from './AdSearch';
import type { CardWriter } from './cardWriter';
import type { Bytes, FoundAd, SearchEngine, TextSearch } from './engine';
import { explainMiss } from './explainMiss';
import { summaryOf } from './summaries';
import { withoutEdition } from './typed/editions';

/** How many pages are tried while an index that is behind gives only ads that have ended. */
const MOST_PAGES = 4;

interface Means extends Pick<Context, 'db' | 't'> {
  engine: SearchEngine;
  writeCards: CardWriter;
  now: number;
}

interface AdsAsJson {
  items: Bytes[];
  rest: Omit<AdPage, 'items'>;
}

interface Outcome extends Pick<AdPage, 'corrected' | 'missingEdition'> {
  search: TextSearch;
  ads: FoundAd[];
}

export async function searchAds(means: Means, query: AdSearch): Promise<AdsAsJson> {
  const { engine, writeCards, t, now } = means;
  const {
    search,
    ads: first,
    corrected,
    missingEdition,
    namesNoTitle,
    why,
  } = await engine.inTurn(async () => {
    const outcome = await runText(means, query);
    const isMiss = outcome.ads.length === 0 && !query.cursor;
    const asked = isMiss && { ...query, q: outcome.corrected ?? query.q };
    const { reading } = await outcome.search.meaning();
    return Object.assign(outcome, {
      namesNoTitle: reading?.aboutTitle === 0 || undefined,
      why: asked && (await explainMiss(engine, asked, outcome.search, now)),
    });
  });
  if (why) {
    const { gameId, ...miss } = why;
    const game = gameId ? await summaryOf(means.db, t, gameId) : undefined;
    return { items: [], rest: { nextCursor: null, corrected, miss: { ...miss, game } } };
  }
  for (let pages = 1, found = first; ; pages++) {
    const { items: ads, nextCursor } = splitPage(found, ad => ad);
    const items = await writeCards(
      t,
      ads.map(({ id }) => id),
      query.position,
    );
    if (items.length > 0 || !nextCursor || pages === MOST_PAGES) {
      const sellerNames = query.gameId ? await sellersOf(means, ads) : undefined;
      return { items, rest: { nextCursor, corrected, missingEdition, namesNoTitle, sellerNames } };
    }
    found = await search.run({ ...query, cursor: ads.at(-1) });
  }
}

/** Kept cards cannot hold a name, since the index does not hear when it changes. */
async function sellersOf({ db, t }: Means, ads: FoundAd[]): Promise<Record<string, string>> {
  const rows = await db
    .selectFrom('ads')
    .innerJoin('users', 'users.id', 'ads.sellerId')
    .select(['ads.id', 'displayName'])
    .where('ads.id', 'in', [0, ...idsOf(ads)])
    .where('status', '=', 'active')
    .execute();
  return Object.fromEntries(rows.map(({ id, displayName }) => [id, shownName(t, displayName)]));
}

/** How many ads the same search has on all of its pages. */
export async function countFound(engine: SearchEngine, query: AdSearch, now: number): Promise<FoundCount> {
  const count = await engine.inTurn(async () => {
    const { search } = await runText({ engine, now }, { ...query, cursor: undefined, postedAfter: undefined });
    return search.count(query);
  });
  return count > MOST_COUNTED ? { count: MOST_COUNTED, more: true } : { count };
}

/** Where no copy of a game is in the edition that was typed, it finds the other copies. */
async function runText({ engine, now }: Pick<Means, 'engine' | 'now'>, query: AdSearch): Promise<Outcome> {
  const search = engine.adsAbout(query.q, now);
  const asTyped = { search, ads: await search.run(query), corrected: (await search.meaning()).corrected };
  const typed = (asTyped.corrected || asTyped.ads.length === 0) && withoutEdition(query.q);
  if (!typed) return asTyped;

  const keepsEdition = !asTyped.corrected || withoutEdition(asTyped.corrected);
  if (!keepsEdition) return { ...asTyped, missingEdition: typed.edition };
  if (asTyped.ads.length > 0 || (query.cursor && (await search.run({ ...query, cursor: undefined })).length > 0))
    return asTyped;
  const meant = await search.likeliestGame();
  const plain = engine.adsAbout(typed.text, now);
  // Mario Kart 8 Deluxe is a game of its own.
  if (meant !== (await plain.likeliestGame())) return asTyped;
  const corrected = (await plain.meaning()).corrected ?? typed.text;
  return { search: plain, ads: await plain.run(query), corrected, missingEdition: typed.edition };
}
