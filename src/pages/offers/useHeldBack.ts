import { useCallback, useEffect, useMemo, useState } from 'react';
import type { PagedQuery } from '#src/components/list/PagedList';
import type { Page } from '#src/utils/rules/core/paging';
import type { Negotiation } from '#src/utils/rules/offer/conversationViews';
import { keepOrder, NOTHING_SHOWN, type HeldOrder } from './heldOrder';

type Pages = { pages: Page<Negotiation>[] } | undefined;

const rowsIn = (data: Pages): Negotiation[] => data?.pages.flatMap(page => page.items) ?? [];

interface Held {
  /** What `order` was last brought up to date with. */
  data: Pages;
  order: HeldOrder<Negotiation>;
  round: number;
}

interface HeldBack {
  query: PagedQuery<Negotiation>;
  /** Changes when new rows are let in, so that the list can start again at its top. */
  round: number;
  heldBack: number;
  release: () => void;
}

function sortedAnew({ order, round }: Held, data: Pages): Held {
  const hasNews = keepOrder(order, rowsIn(data)).heldBack > 0;
  return { data, order: keepOrder(NOTHING_SHOWN, rowsIn(data)), round: round + Number(hasNews) };
}

/** Keeps a list that is being read in its order, and new rows out of it, until its reader asks for them. */
export function useHeldBack(
  query: PagedQuery<Negotiation> & { refetch: () => PromiseLike<{ data?: Pages }> },
): HeldBack {
  const { currentData, hasNextPage, isFetching, error, fetchNextPage } = query;
  const fetchAgain: () => PromiseLike<{ data?: Pages }> = query.refetch;
  const [held, setHeld] = useState<Held>({ data: undefined, order: NOTHING_SHOWN, round: 0 });
  if (currentData !== held.data)
    setHeld({ ...held, data: currentData, order: keepOrder(held.order, rowsIn(currentData)) });
  const { shown, heldBack, hasLostRow } = held.order;

  // A row that no longer waits for me can fall behind the pages that were read.
  const mustReadOn = hasLostRow && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (mustReadOn) fetchNextPage();
  }, [mustReadOn, fetchNextPage, currentData]);

  const pages = useMemo(() => currentData && { pages: [{ items: shown, nextCursor: null }] }, [currentData, shown]);
  const refetch = useCallback(async () => {
    const { data } = await fetchAgain();
    if (data) setHeld(before => sortedAnew(before, data));
  }, [fetchAgain]);
  return {
    query: { ...query, currentData: pages, refetch },
    round: held.round,
    heldBack,
    release: () => setHeld(sortedAnew(held, currentData)),
  };
}
