import { platformName, titleOn } from '#src/utils/rules/game/platforms';
import type { Miss, WayOn } from '#src/utils/rules/search/searchViews';
import { NO_FILTERS, type Filters, type Search } from '#src/utils/state/browse';
import type { Translator } from '#src/utils/text/translator';
import { isFiltered } from './filters';

export function missText(t: Translator, { reason, game, platformId, waysOn }: Miss, { text, filters }: Search): string {
  if (reason === 'unknown') return t('browse.unknownGame', { text });
  if (reason === 'unlisted') {
    if (!game && platformId) return t('browse.nobodySellsFor', { platform: platformName(t, platformId) });
    return t('browse.nobodySells', { title: game?.title ?? t('format.quoted', { text }) });
  }

  // A way to another platform has the text without the words that name this one.
  const title = waysOn.find(way => way.kind === 'platform')?.q;
  const reach = isFiltered(filters) ? 'noFilteredAds' : 'noAds';
  if (title === undefined || !platformId)
    return title === '' ? t(`browse.${reach}.any`) : t(`browse.${reach}.text`, { text: title ?? text });
  return t(`browse.${reach}.${title ? 'textOn' : 'anyOn'}`, { text: title, platform: platformName(t, platformId) });
}

export function wayText(t: Translator, { kind, platformId, maxKm, count, more }: WayOn): string {
  const ads = t(more ? 'browse.manyAds' : 'ad.count', { count });
  if (kind === 'platform') return titleOn(t, ads, platformId);
  if (kind === 'all') return t('browse.withoutFilters', { ads });
  return maxKm ? t('browse.withinKm', { ads, km: maxKm }) : t('browse.atAnyDistance', { ads });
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
