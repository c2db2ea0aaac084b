import { hideAd } from '../features/moderation/hideAd';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function hide(settings: Settings, adId: number): Promise<void> {
  return withMarketplace(settings, true, async context => {
    await hideAd(context, adId);
    return `Ad ${adId} is taken down, and its photos are deleted`;
  });
}
