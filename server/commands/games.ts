import { gamesContaining } from '#server/features/catalogue/gamesNamed';
import { splitList } from '#server/infra/db/schema';
import type { Settings } from '#server/settings';
import { type PlatformId, PLATFORMS } from '#src/utils/rules/game/platforms';
import { withMarketplace } from './withMarketplace';

const MAX_LINES = 100;

export function showGames(settings: Settings, text: string): Promise<void> {
  return withMarketplace(settings, true, async context => {
    const games = await gamesContaining(context, text, MAX_LINES + 1);
    if (games.length === 0) return 'No game in the catalogue has this in its title';
    const lines = games.map(({ id, title, releaseYear, platforms }) => {
      const names = splitList<PlatformId>(platforms).map(platform => PLATFORMS[platform].short);
      return [id, title, releaseYear, names.join(', ')].join('\t');
    });
    if (lines.length > MAX_LINES) lines[MAX_LINES] = 'There are more. Give more of the title';
    return ['Id\tTitle\tYear\tPlatforms', ...lines].join('\n');
  });
}
