import { copiedInto, roomFor } from '#server/features/search/columns';
import { closenessOf, type Fit, rankInSeries, rankOf, untypedRankOf } from '#server/features/search/typed/closeness';
import type { Reading } from '#server/features/search/typed/reading';
import type { Shape } from '#server/features/search/typed/terms';
import type { WordMatches } from '#server/features/search/WordIndex';

/** Valid until the next search of the same index. */
export interface FoundGames {
  reading: Reading;
  matches: WordMatches;
  /** The games whose names have all the words about the title, or all that an edition leaves. */
  ids: number[];
}

const [TELLING, NUMERALS, SUBTITLE, STANDING, SERIES, FIELDS] = [0, 1, 2, 3, 4, 5];

/** What ranking needs of each game, side by side in one array, since a few letters can match thousands. */
export class GameRanks {
  private fields = new Int32Array(0);
  private readonly seriesNumbers = new Map<string, number>();
  /** By series number. Number 0 is no series. */
  private readonly seriesSizes = [0];

  constructor(private readonly titleOf: (id: number) => string) {}

  put(id: number, { telling, numerals, subtitle }: Shape, standing: number, seriesName: string): void {
    if ((id + 1) * FIELDS > this.fields.length)
      this.fields = copiedInto(new Int32Array(roomFor(id) * FIELDS), this.fields);
    this.remove(id);
    const series = this.seriesNumbers.get(seriesName) ?? this.seriesSizes.push(0) - 1;
    this.seriesNumbers.set(seriesName, series);
    this.seriesSizes[series]++;
    this.fields.set([telling, numerals, subtitle, standing, series], id * FIELDS);
  }

  remove(id: number): void {
    const series = this.fields[id * FIELDS + SERIES];
    if (!series) return;
    this.seriesSizes[series]--;
    this.fields[id * FIELDS + SERIES] = 0;
  }

  closeness(found: FoundGames, id: number): number {
    return closenessOf(this.fit(found.matches, id), found.reading.titleText, id, this.titleOf);
  }

  rank(found: FoundGames, id: number): number {
    const at = id * FIELDS;
    const seriesSize = this.seriesSizes[this.fields[at + SERIES]];
    const rank = rankOf(this.fit(found.matches, id), this.closeness(found, id), this.fields[at + STANDING]);
    return rankInSeries(rank, seriesSize);
  }

  untypedRank(id: number): number {
    return untypedRankOf(this.fields[id * FIELDS + STANDING]);
  }

  private fit({ costs, covered }: WordMatches, id: number): Fit {
    const { fields } = this;
    const at = id * FIELDS;
    return {
      telling: fields[at + TELLING],
      numerals: fields[at + NUMERALS],
      subtitle: fields[at + SUBTITLE],
      cost: costs[id],
      covered: covered[id],
    };
  }
}
