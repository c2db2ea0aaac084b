import type { Context } from '#server/context';
import type { SearchEngine } from '#server/features/search/engine';
import { LEGAL_SCREENS } from '#src/utils/rules/core/legalViews';
import type { PAGE_PATHS } from '#src/utils/rules/core/pagePaths';
import { adPreview } from './adPreview';
import { browsePreview, type Params } from './browsePreview';
import { gamePreview } from './gamePreview';
import { memberPreview } from './memberPreview';
import { unlisted, type Preview } from './preview';

type Screen = keyof typeof PAGE_PATHS;

/** Each reads as a visitor would, and refuses with 404 what a visitor may not see. */
const RECORDS: Partial<Record<Screen, (context: Context, id: number, params: Params) => Promise<Preview>>> = {
  Ad: adPreview,
  Game: gamePreview,
  Member: memberPreview,
};

/** A screen is private unless it is named here. */
export async function previewOf(
  context: Context,
  engine: SearchEngine,
  screen: Screen,
  id: number,
  params: Params,
): Promise<Preview> {
  if (RECORDS[screen]) return RECORDS[screen](context, id, params);
  if (screen === 'Browse') return browsePreview(context, engine, params);
  const legal = LEGAL_SCREENS.find(each => each === screen);
  return { ...unlisted(context), ...(legal && { title: context.t(`screen.${legal}`), isIndexed: true }) };
}
