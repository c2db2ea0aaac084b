import { useCallback, useMemo, useState } from 'react';
import type { PagedQuery } from '../../components/PagedList';
import type { Page } from '../../utils/rules/paging';
import type { Offer } from '../../utils/rules/views';

type Pages = { pages: Page<Offer>[] } | undefined;

const newestIn = (data: Pages): number => Number(data?.pages[0].items[0]?.id ?? 0);

interface HeldBack {
  query: PagedQuery<Offer>;
  /** The newest offer that is shown. */
  newestId: number;
  waiting: number;
  release: () => void;
}

/** Keeps offers that arrive by themselves out of a list that is being read, until its reader asks for them. */
export function useHeldBack(query: PagedQuery<Offer> & { refetch: () => PromiseLike<{ data?: Pages }> }): HeldBack {
  const { currentData } = query;
  const fetchAgain: () => PromiseLike<{ data?: Pages }> = query.refetch;
  const [newestId, setNewestId] = useState(0);
  // An empty list has nothing that could move.
  if (newestId === 0 && newestIn(currentData) > 0) setNewestId(newestIn(currentData));

  const shown = useMemo(
    () =>
      currentData && {
        pages: currentData.pages.map(page => ({
          ...page,
          items: page.items.filter(({ id }) => Number(id) <= newestId),
        })),
      },
    [currentData, newestId],
  );
  const refetch = useCallback(async () => setNewestId(newestIn((await fetchAgain()).data)), [fetchAgain]);
  return {
    query: { ...query, currentData: shown, refetch },
    newestId,
    waiting: currentData?.pages.flatMap(page => page.items).filter(({ id }) => Number(id) > newestId).length ?? 0,
    release: () => setNewestId(newestIn(currentData)),
  };
}
