import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactNode } from 'react';
import { Spinner } from '#src/components/ui/Spinner';
import { useGameQuery } from '#src/utils/api/catalogue';
import { useCurrentGames } from '#src/utils/api/currentGames';
import { newForm } from '#src/utils/drafts/adForm';
import { type AdForm, type Draft, startingDraft } from '#src/utils/drafts/drafts';
import { type Game, gameSummaryView } from '#src/utils/rules/game/gameViews';
import type { User } from '#src/utils/rules/member/accountViews';
import { useAppSelector } from '#src/utils/state/store';
import { Wizard } from './Wizard';

interface Props {
  user: User;
  draftId: string;
  /** What the address names. A stored draft has the last word, and a game that cannot be had leaves the picker. */
  picked: { game?: string; platform?: string };
}

export function NewAd({ user, draftId, picked }: Props): ReactNode {
  const habits = useAppSelector(state => state.drafts.habits[user.id]);
  const stored: Draft | undefined = useAppSelector(state => state.drafts.byId[draftId]);
  useCurrentGames(stored);
  const { currentData: game, isLoading } = useGameQuery(picked.game || skipToken);
  if (isLoading && !stored) return <Spinner />;
  const form = newForm(user, habits);
  const start = game ? withGame(form, game, picked.platform) : form;
  return <Wizard start={startingDraft({ id: draftId, ownerId: user.id, form: start })} />;
}

function withGame(form: AdForm, game: Game, platform?: string): AdForm {
  const { platforms } = game;
  const likely = platforms.find(id => id === platform) ?? platforms.find(id => id === form.platformId);
  return {
    ...form,
    game: gameSummaryView.parse(game),
    platformId: likely ?? (platforms.length === 1 ? platforms[0] : null),
  };
}
