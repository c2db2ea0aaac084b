import type { Negotiation } from '#src/utils/rules/offer/conversationViews';

type Ranked = Pick<Negotiation, 'id' | 'rank'>;

/** The rows of a list that is being read. */
export interface HeldOrder<Item extends Ranked> {
  /** Each in its latest known state, and in the place where it first showed. */
  shown: Item[];
  /** The last row as it was when it was placed. Whatever sorts after it can be added without moving anything. */
  end: Item | undefined;
  /** Rows that would have to go above some other. */
  heldBack: number;
  /** Whether some row is not among the pages that were read, so that its state is unknown. */
  hasLostRow: boolean;
}

export const NOTHING_SHOWN: HeldOrder<never> = { shown: [], end: undefined, heldBack: 0, hasLostRow: false };

function sortsAfter(row: Ranked, other: Ranked): boolean {
  return row.rank === other.rank ? Number(row.id) < Number(other.id) : row.rank < other.rank;
}

/** Brings the rows up to date with the server's list, and moves none of them. */
export function keepOrder<Item extends Ranked>({ shown, end }: HeldOrder<Item>, latest: Item[]): HeldOrder<Item> {
  const unplaced = new Map(latest.map(row => [row.id, row]));
  const hasLostRow = shown.some(row => !unplaced.has(row.id));
  const updated = shown.map(row => unplaced.get(row.id) ?? row);
  for (const { id } of shown) unplaced.delete(id);
  const added = [...unplaced.values()].filter(row => !end || sortsAfter(row, end));
  return {
    shown: [...updated, ...added],
    end: added.at(-1) ?? end,
    heldBack: unplaced.size - added.length,
    hasLostRow,
  };
}
