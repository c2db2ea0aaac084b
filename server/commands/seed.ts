import { seedAds } from '#server/demo/seed';
import { count, progressPrinter } from '#server/infra/text/terminal';
import type { Settings } from '#server/settings';
import { withMarketplace } from './withMarketplace';

export function seed(settings: Settings, ads: number): Promise<void> {
  return withMarketplace(settings, false, async context => {
    await seedAds(context, ads, progressPrinter('ads'));
    return `Added ${count(ads)} sample ads`;
  });
}
