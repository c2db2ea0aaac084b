import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { OwnBanner } from '#src/utils/rules/core/siteViews';
import type { Context } from '#server/context';

export const SAMPLE_BANNER_PATH = '/demo/banner';

/** The banner that browsers show between the cards. Phones show AdMob's. */
export function ownBanner({ settings: { banner, demo }, t }: Context): OwnBanner | null {
  if (banner) return { ...banner, description: t('answer.bannerFor', { host: new URL(banner.linkUrl).hostname }) };
  return demo
    ? { imageUrl: SAMPLE_BANNER_PATH, linkUrl: PAGE_PATHS.Browse, description: t('answer.sampleBanner') }
    : null;
}
