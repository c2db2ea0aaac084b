import { seedAds } from '../demo/seed';
import { count, progressPrinter } from '../infra/text/terminal';
import type { Settings } from '../settings';
import { withMarketplace } from './withMarketplace';

export function seed(settings: Settings, ads: number): Promise<void> {
  return withMarketplace(settings, false, async context => {
    await seedAds(context, ads, progressPrinter('ads'));
    return `Added ${count(ads)} sample ads`;
  });
}
