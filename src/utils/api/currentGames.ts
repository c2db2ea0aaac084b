// A draft holds copies of its games, which the catalogue may since have merged into others or confirmed.
import { createNextState } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { type CurrentGames, type Draft, gameIdsOf, gamesRefreshed, replaceGames } from '#src/utils/drafts/drafts';
import type { Ad } from '#src/utils/rules/ad/adViews';
import { gameSummaryView } from '#src/utils/rules/game/gameViews';
import { useAppDispatch } from '#src/utils/state/store';
import { api } from './api';
import { send } from './http';

type Store = Parameters<typeof send>[1];

/** A game that cannot be had is left out. */
async function fetchGames(ids: string[], store: Store): Promise<CurrentGames> {
  const games: CurrentGames = {};
  await Promise.all(
    ids.map(async id => {
      const { data } = gameSummaryView.safeParse((await send({ path: `/games/${id}` }, store)).data);
      if (data) games[id] = data;
    }),
  );
  return games;
}

/** The draft in a state to be compared with its ad, where a merged game must not pass for another one. */
export async function withCurrentGames(draft: Draft, ad: Ad, store: Store): Promise<Draft> {
  const doubtful = gameIdsOf(draft).filter(id => id !== ad.gameId && id !== ad.exchangeGameId);
  const games = await fetchGames(doubtful, store);
  return createNextState(draft, copy => replaceGames(copy, games));
}

async function refreshGames(ids: string[], store: Store): Promise<void> {
  const games = await fetchGames(ids, store);
  store.dispatch(gamesRefreshed(games));
  // An ad that was read before the merge would seem to be for another game than its draft.
  if (Object.entries(games).some(([id, game]) => id !== game.id)) store.dispatch(api.util.invalidateTags(['Ad']));
}

/** Refreshes a draft's games, and again when its ad's change. Returns whether that is still under way. */
export function useCurrentGames(draft: Draft | undefined, ad?: Ad): boolean {
  const dispatch = useAppDispatch();
  const ids = draft ? gameIdsOf(draft).join() : '';
  const occasion = [ids, ad?.gameId, ad?.exchangeGameId].join(' ');
  const [checked, setChecked] = useState('');
  useEffect(() => {
    if (!ids) return;
    let isLatest = true;
    void dispatch((_dispatch, getState) => refreshGames(ids.split(','), { dispatch, getState })).then(
      () => isLatest && setChecked(occasion),
    );
    return () => void (isLatest = false);
  }, [ids, occasion, dispatch]);
  return ids !== '' && checked !== occasion;
}
