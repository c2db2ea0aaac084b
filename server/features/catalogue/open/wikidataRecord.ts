import { LAUNCH_YEARS } from '#server/features/catalogue/launchYears';
import { readListedTitle } from '#server/features/catalogue/lists/listedTitle';
import { titleKey, type GameRecord, type LocalTitles } from '#server/features/catalogue/record';
import { LIMITS } from '#src/utils/rules/core/limits';
import { AGE_RATINGS } from '#src/utils/rules/game/ageRatings';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import { LANGUAGES } from '#src/utils/text/translator';
import type { Fact, Field, Item } from './wikidata';
import { PLATFORM_ITEMS, RATING_ITEMS } from './wikidataIds';

/** Wikidata lists downloads and backward compatibility too. A console that came later than this seldom got a box. */
const YEARS_TO_LAST_CONSOLE = 6;
const MAX_VIDEOS = 3;

export interface WikidataRecord extends GameRecord {
  articleTitles: LocalTitles;
}

/** Null for an item without a name that we can read, or without a boxed version. */
export function toRecord({ id, links }: Item, facts: Fact[]): WikidataRecord | null {
  // Sorted, since an answer's order is not fixed and a repeated import must change nothing.
  const values = (field: Field, language?: string): string[] =>
    facts.flatMap(fact => (fact.field === field && (!language || fact.language === language) ? fact.value : [])).sort();
  const labelIn = (language: string): string | undefined =>
    values('label', language)
      .map(label => readListedTitle(label).title)
      .find(Boolean);
  const title = ['en', 'mul', ...LANGUAGES].map(labelIn).find(Boolean);

  const years = values('date')
    .flatMap(date => /^\+?(19[7-9]\d|20\d\d)-/.exec(date)?.[1] ?? [])
    .map(Number);
  const releaseYear = years.length > 0 ? Math.min(...years) : null;
  const platforms = (Object.entries(PLATFORM_ITEMS) as [PlatformId, string[]][])
    .filter(([, ids]) => ids.some(item => values('platform').includes(item)))
    .map(([platform]) => platform)
    .filter(platform => LAUNCH_YEARS[platform] <= (releaseYear ?? Infinity) + YEARS_TO_LAST_CONSOLE);
  if (!title || title.length > LIMITS.titleLength || platforms.length === 0) return null;

  const isTranslation = (label?: string): boolean =>
    label !== undefined && label.length <= LIMITS.titleLength && titleKey(label) !== titleKey(title);
  return {
    sourceIds: [`wikidata:${id}`],
    title,
    releaseYear,
    isFirstYear: true,
    platforms,
    localTitles: Object.fromEntries(
      LANGUAGES.map(language => [language, labelIn(language)]).filter(([, label]) => isTranslation(label)),
    ),
    otherNames: values('alias'),
    // A game with pages in 30 wikis has about 500 ratings at IGDB.
    popularity: Math.ceil(links ** 2 / 2),
    ageRatings: AGE_RATINGS.filter(rating => values('rating').includes(RATING_ITEMS[rating])),
    videoUrls: values('video')
      .filter(video => /^[\w-]{11}$/.test(video))
      .slice(0, MAX_VIDEOS)
      .map(video => `https://www.youtube.com/watch?v=${video}`),
    articleTitles: Object.fromEntries(values('article').map(articleOf)),
  };
}

function articleOf(url: string): [language: string, title: string] {
  const { hostname, pathname } = new URL(url);
  return [hostname.split('.')[0], decodeURIComponent(pathname.slice('/wiki/'.length)).replaceAll('_', ' ')];
}
