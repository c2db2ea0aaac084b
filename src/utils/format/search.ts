import { conditionOn } from '#src/utils/rules/ad/adWording';
import { REGION_NAMES } from '#src/utils/rules/ad/copyFacts';
import { platformName } from '#src/utils/rules/game/platforms';
import type { Search } from '#src/utils/state/browse';
import { dotted } from '#src/utils/text/isolate';
import type { Translator } from '#src/utils/text/translator';

/** A search in one line. `place` names where its distance counts from. */
export function searchText(t: Translator, { text, filters }: Search, place: string = ''): string {
  const { platforms, conditions, regions, methods, priceMin, priceMax, maxKm, maxAge, posted } = filters;
  return dotted(
    text && t('format.quoted', { text }),
    platforms.map(id => platformName(t, id)).join(', '),
    conditions.map(id => conditionOn(t, null, id).label).join(', '),
    regions.map(id => REGION_NAMES[id]).join(', '),
    methods.map(id => t(`method.${id}`)).join(', '),
    priceMin && t('browse.fromPrice', { price: priceMin }),
    priceMax && t('browse.upToPrice', { price: priceMax }),
    maxKm && reachText(t, maxKm, place),
    maxAge !== null && t('browse.upToAge', { age: maxAge }),
    posted && t(`browse.posted.${posted}`),
  );
}

export function reachText(t: Translator, km: number, place: string = ''): string {
  return place ? t('wish.withinOf', { km, place }) : t('wish.within', { km });
}
