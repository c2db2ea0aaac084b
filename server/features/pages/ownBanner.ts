import type { Settings } from '#server/settings';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { OwnBanner } from '#src/utils/rules/core/siteViews';

export const SAMPLE_BANNER: OwnBanner = {
  imageUrl: '/demo/banner',
  linkUrl: PAGE_PATHS.Browse,
  description: 'Sample banner: your own picture and link go here',
};

/** The banner that browsers show between the cards. Phones show AdMob's. */
export function ownBanner({ banner, demo }: Settings): OwnBanner | null {
  if (banner) return { ...banner, description: `Advertisement for ${new URL(banner.linkUrl).hostname}` };
  return demo ? SAMPLE_BANNER : null;
}
