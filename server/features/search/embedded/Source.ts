import type { Order } from './AdColumns';
import type { AdList } from './AdList';

/** Lists that together hold every ad that passes one of the filters. Only the source that is chosen gathers them. */
export interface Source {
  /** The order of each list, or for `distance` of the lists themselves. */
  order: Order | 'distance';
  size: number;
  listCount: number;
  lists: () => Iterable<AdList>;
}

export function sourceOf(lists: AdList[]): Source {
  const size = lists.reduce((sum, list) => sum + list.size, 0);
  return { order: lists[0]?.order ?? 'age', size, listCount: lists.length, lists: () => lists };
}

/** For sources whose lists are by age. */
export function unionOf(sources: Source[]): Source {
  return {
    order: 'age',
    size: sources.reduce((sum, source) => sum + source.size, 0),
    listCount: sources.reduce((sum, source) => sum + source.listCount, 0),
    *lists() {
      for (const source of sources) yield* source.lists();
    },
  };
}
