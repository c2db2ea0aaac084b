import { amongAny } from '#server/features/search/opensearch/clauses';
import { type GamesAsIds, pickerPage, suitsPicker } from '#server/features/search/pickerPage';
import { CLOSENESS, untypedRankOf } from '#server/features/search/typed/closeness';
import type { Reading } from '#server/features/search/typed/reading';
import { PAGE_PROBE } from '#server/infra/db/paging';
import { Shortlist } from '#server/infra/db/Shortlist';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { GameQuery } from '#src/utils/rules/search/searchInput';
import type { Candidate } from './candidates';
import { rankAmongAll, type Sources, understandRemotely } from './understandRemotely';

/** The ids on a page of the picker. Of the provisional games it has only the member's own. */
export async function pickGames(sources: Sources, query: GameQuery, ownIds: number[]): Promise<GamesAsIds> {
  const understood = await understandRemotely(sources, query.q, { seenAmong: async () => ownIds });
  const { reading, found } = understood;
  const games = found?.games ?? [];
  // With no word but a platform's, only a game of that very name stands out.
  const standsOut = (game: Candidate): boolean => reading.aboutTitle !== 0 || game.closeness <= CLOSENESS.sameName;

  const best = new Shortlist(query.cursor);
  for (const game of games) {
    const rank = standsOut(game) ? rankAmongAll(game, sources.dictionary) : untypedRankOf(game.standing);
    if (rank <= best.bar.key && suitsPicker(game.platforms, game.mask, reading, query.platform))
      best.offer(rank, game.id);
  }
  if (found ? reading.aboutTitle === 0 : query.q.trim() === '') {
    const ranked = games.filter(standsOut).map(game => game.id);
    for (const [standing, id] of await bestKnown(sources, query, reading, ownIds, ranked))
      best.offer(untypedRankOf(standing), id);
  }
  return pickerPage(
    best,
    understood,
    games.length > 0 ? (): PlatformId[] => games.flatMap(game => game.platforms) : null,
  );
}

/** The standings and ids of the next page of games that suit the platforms, whatever their names. */
async function bestKnown(
  { ask }: Sources,
  { platform, cursor }: GameQuery,
  { platforms: named }: Reading,
  ownIds: number[],
  except: number[],
): Promise<number[][]> {
  const platforms = platform ? [platform].filter(chosen => named.length === 0 || named.includes(chosen)) : named;
  const { hits } = await ask('games', {
    size: PAGE_PROBE,
    stored_fields: '_none_',
    sort: [{ standing: 'asc' }, { id: 'desc' }],
    search_after: cursor && [cursor.key - untypedRankOf(0), cursor.id],
    query: {
      bool: {
        filter: platform || named.length > 0 ? { terms: { platforms } } : { term: { hasPlatform: true } },
        must_not: amongAny('id', except),
        should: [{ term: { isProvisional: false } }, amongAny('id', ownIds)],
        minimum_should_match: 1,
      },
    },
  });
  return hits.hits.map(hit => hit.sort);
}
