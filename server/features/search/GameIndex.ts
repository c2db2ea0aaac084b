import type { Page } from '../../../src/utils/rules/paging';
import { PLATFORM_IDS, type PlatformId } from '../../../src/utils/rules/platforms';
import type { GameQuery } from '../../../src/utils/rules/searchInput';
import { type GameSummary, gameSummaryView } from '../../../src/utils/rules/views';
import { splitPage } from '../../infra/db/paging';
import { squash } from '../../infra/text/words';
import { serializerFor } from './serializer';
import { Shortlist } from './Shortlist';
import { queryWords, WordIndex } from './WordIndex';

interface IndexedGame {
  title: string;
  /** The summary, serialised. */
  json: string;
  squashedTitle: string;
  platformBits: number;
  rank: number;
}

// An exact title comes first. After it, a described game is likelier to be the one meant, and then a short title.
const INEXACT = 10_000;
const UNDESCRIBED = 1_000;
const NOT_AT_START = 10;

const serializeSummary = serializerFor(gameSummaryView);

/** A string built by concatenation keeps all of its pieces alive; this copy does not. */
function flat(text: string): string {
  return Buffer.from(text).toString();
}

export function platformBits(platforms: readonly PlatformId[]): number {
  return platforms.reduce((bits, platform) => bits | (1 << PLATFORM_IDS.indexOf(platform)), 0);
}

export class GameIndex {
  private readonly games: IndexedGame[] = [];
  readonly titles = new WordIndex();

  put(summary: GameSummary, isDescribed: boolean): void {
    const id = Number(summary.id);
    const earlierTitle = this.games[id]?.title;
    if (earlierTitle !== summary.title) {
      if (earlierTitle !== undefined) this.titles.remove(id, earlierTitle);
      this.titles.add(id, summary.title);
    }
    const rank = summary.title.length + (isDescribed ? 0 : UNDESCRIBED);
    this.games[id] = {
      title: summary.title,
      json: flat(serializeSummary(summary)),
      squashedTitle: squash(summary.title),
      platformBits: platformBits(summary.platforms),
      rank,
    };
  }

  /** A page of summaries as JSON. */
  search({ q, platform, cursor }: GameQuery): Page<string> {
    const wanted = platform ? platformBits([platform]) : -1;
    const squashed = squash(q);
    const best = new Shortlist(cursor);
    const consider = (id: number): void => {
      const { platformBits: bits, squashedTitle, rank } = this.games[id];
      if ((bits & wanted) === 0) return;
      if (squashedTitle === squashed) best.offer(rank, id);
      else if (INEXACT + rank <= best.bar.key)
        best.offer(INEXACT + rank + (squashedTitle.startsWith(squashed) ? 0 : NOT_AT_START), id);
    };

    if (q.trim() === '') this.games.forEach((_game, id) => consider(id));
    else {
      const { ids, masks, all } = this.titles.match(queryWords(q));
      for (const id of ids) if (masks[id] === all) consider(id);
    }
    const { items, nextCursor } = splitPage(best.entries, entry => entry);
    return { items: items.map(({ id }) => this.games[id].json), nextCursor };
  }
}
