import { titleOn } from '#src/utils/format/ad';
import { platformName } from '#src/utils/rules/game/platforms';
import type { Miss, WayOn } from '#src/utils/rules/search/searchViews';
import { type Filters, NO_FILTERS, type Search } from '#src/utils/state/browse';
import { activeCount } from './filters';

export function missText({ reason, game, platformId, waysOn }: Miss, { text, filters }: Search): string {
  if (reason === 'unknown') return `We know no game called “${text}”`;
  if (reason === 'unlisted') {
    const sought = game?.title ?? (platformId ? `${platformName(platformId)} games` : `“${text}”`);
    return `Nobody is selling ${sought} right now`;
  }
  // A way to another platform has the text without the words that name this one.
  const title = waysOn.find(way => way.kind === 'platform')?.q;
  const ads =
    title === undefined ? `No ads for “${text}”` : titleOn(title ? `No ads for “${title}”` : 'No ads', platformId);
  return activeCount({ ...filters, sort: NO_FILTERS.sort }) > 0 ? `${ads} match these filters` : ads;
}

export function wayText({ kind, platformId, maxKm, count, more }: WayOn): string {
  const ads = more ? `${count}+ ads` : `${count} ${count === 1 ? 'ad' : 'ads'}`;
  if (kind === 'platform') return titleOn(ads, platformId);
  if (kind === 'all') return `${ads} without filters`;
  return maxKm ? `${ads} within ${maxKm} km` : `${ads} at any distance`;
}

/** The search that a way on stands for. */
export function searchOf({ kind, q, platformId, maxKm }: WayOn, filters: Filters): Search {
  const changes: Record<WayOn['kind'], Partial<Filters>> = {
    platform: { platforms: platformId ? [platformId] : [] },
    distance: { maxKm: maxKm ?? null },
    all: { ...NO_FILTERS, sort: filters.sort },
  };
  return { text: q, filters: { ...filters, ...changes[kind] } };
}
