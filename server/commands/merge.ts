import { joinGames } from '#server/features/curation/joinGames';
import type { Settings } from '#server/settings';
import { changeCatalogue } from './changeCatalogue';

export function merge(settings: Settings, fromId: number, intoId: number): Promise<void> {
  return changeCatalogue(settings, true, async context => {
    const { id, title } = await joinGames(context, fromId, intoId);
    return `Game ${fromId} is merged into game ${id}, ${title}`;
  });
}
