import { LEGAL_SCREENS } from '#src/utils/rules/core/legalViews';
import { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import type { Context } from '#server/context';
import { adPreview } from './adPreview';
import { gamePreview } from './gamePreview';
import { memberPreview } from './memberPreview';
import { unlisted, type Preview } from './preview';

type Screen = keyof typeof PAGE_PATHS;

/** Each reads as a visitor would, and refuses with 404 what a visitor may not see. */
const RECORDS: Partial<Record<Screen, (context: Context, id: number) => Promise<Preview>>> = {
  Ad: adPreview,
  Game: gamePreview,
  Member: memberPreview,
};

/** A screen is private unless it is named here. */
export async function previewOf(context: Context, screen: Screen, id: number, hasQuery: boolean): Promise<Preview> {
  if (RECORDS[screen]) return RECORDS[screen](context, id);
  if (screen === 'Browse')
    return {
      ...unlisted(context.t),
      isIndexed: true,
      path: PAGE_PATHS.Browse,
      requests: hasQuery ? ['/meta'] : ['/meta', '/ads/search'],
    };
  const legal = LEGAL_SCREENS.find(each => each === screen);
  return { ...unlisted(context.t), ...(legal && { title: context.t(`screen.${legal}`), isIndexed: true }) };
}
