import { PLATFORMS } from '../../src/utils/rules/platforms';
import { listRequests } from '../features/catalogue/requests';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function showRequests(settings: Settings): Promise<void> {
  return withMarketplace(settings, true, async ({ db }) => {
    const lines = (await listRequests(db)).map(({ members, title, platformId }) =>
      [members, title, platformId ? PLATFORMS[platformId].name : 'any'].join('\t'),
    );
    return lines.length > 0 ? ['Members\tTitle\tPlatform', ...lines].join('\n') : 'No member has asked for a game';
  });
}
