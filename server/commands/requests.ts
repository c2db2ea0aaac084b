import { listRequests } from '#server/features/catalogue/listRequests';
import type { Settings } from '#server/settings';
import { PLATFORMS } from '#src/utils/rules/game/platforms';
import { withMarketplace } from './withMarketplace';

const HEADER = 'Members\tTitle\tPlatform\tProvisional game';

export function showRequests(settings: Settings): Promise<void> {
  return withMarketplace(settings, true, async ({ db }) => {
    const requests = await listRequests(db);
    requests.sort((a, b) => b.memberIds.size - a.memberIds.size || (a.key < b.key ? -1 : 1));
    const lines = requests.map(({ memberIds, title, platformId, gameId }) =>
      [memberIds.size, title, platformId ? PLATFORMS[platformId].name : 'any', ...(gameId ? [gameId] : [])].join('\t'),
    );
    return lines.length > 0 ? [HEADER, ...lines].join('\n') : 'No member has asked for a game';
  });
}
