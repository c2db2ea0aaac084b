import type { Row } from '#server/infra/db/schema';
import type { Position } from '#src/utils/rules/place/distance';
import type { IdRange } from './NearestSwaps';

// Finds the ads that may match, by their games alone and from covering indexes. The rule has the last word.

/** What some ads of one member offer and ask for, and where they are. */
export interface Interest {
  memberId: number;
  offered: number[];
  wanted: number[];
  positions: Position[];
}

/** What can still get on the page. It narrows as the page fills. */
export interface Opening {
  reachKm: () => number;
  kmTo: (position: Position) => number;
  idsAt: (position: Position) => IdRange;
}

export type Candidate = Pick<Row<'ads'>, 'id' | 'lat' | 'lng'>;
