// Searching turned round: one ad, and many searches that may find it.
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { haversine, toPoint } from '#src/utils/rules/place/distance';
import type { AdQuery } from '#src/utils/rules/search/searchInput';
import { ageKey, areasToTry, copyFilters, keyRanges, methodsOf, NO_PRICE, type IndexedAd } from './adKeys';
import { describeRow } from './gameRows';
import { neededOn } from './typed/fitting';
import type { Reading } from './typed/reading';
import { editionTerms, type Terms } from './typed/terms';
import { WordIndex } from './WordIndex';

/** All of a reading that decides which ads it fits. */
export type KeptReading = Pick<Reading, 'meanings' | 'needed' | 'aboutTitle' | 'platforms'>;

const KEY_LENGTH = 4;
/** No term starts with either. */
const ANY = '*';
const platformKey = (platform: string): string => `*${platform}`;

/** Every ad that a search finds has one of these among its own keys. */
export function keysOfSearch({ platforms }: AdQuery, reading: Reading | null): string[] {
  if (!reading?.needed) return platforms?.length ? platforms.map(platformKey) : [ANY];
  const { aboutTitle, needed, meanings, query } = reading;
  // Whichever word is taken, an ad must have it. The longest is the likeliest to be rare.
  const [word] = query.words
    .filter(({ bit }) => bit & (aboutTitle || needed))
    .sort((a, b) => b.text.length - a.text.length);
  const starts = meanings.filter(({ words }) => words & word.bit).map(({ terms }) => startOf(terms[0], KEY_LENGTH));
  return [...new Set([...starts, ...(aboutTitle ? [] : reading.platforms.map(platformKey))])];
}

const startOf = (term: string, length: number): string => [...term].slice(0, length).join('');

export class OneAd {
  private readonly names = new WordIndex();
  private readonly terms: Terms[];

  constructor(
    readonly ad: IndexedAd,
    game: Parameters<typeof describeRow>[0],
  ) {
    this.terms = [describeRow(game).terms, editionTerms(ad.edition ?? '')];
    this.terms.forEach((terms, id) => this.names.change(id, undefined, terms));
  }

  keys(): string[] {
    const starts = this.terms
      .flatMap(terms => [...terms.keys()])
      .flatMap(term => Array.from({ length: KEY_LENGTH }, (_, index) => startOf(term, index + 1)));
    return [...new Set([ANY, platformKey(this.ad.platformId), ...starts])];
  }

  isFoundBy(query: AdQuery, reading: KeptReading | null, now: number): boolean {
    return this.passesFilters(query, now) && (!reading || this.fits(reading));
  }

  private fits(reading: KeptReading): boolean {
    const { masks } = this.names.match(reading.meanings);
    return reading.needed !== 0 && (neededOn(this.ad.platformId, reading) & ~(masks[0] | masks[1])) === 0;
  }

  private passesFilters(query: AdQuery, now: number): boolean {
    const { ad } = this;
    const search = { ...query, sort: undefined, notSellers: [] };
    const { lowestPrice, highestPrice, highestAge } = keyRanges(search, now);
    const price = listedPrice(ad) ?? NO_PRICE;
    const [area] = areasToTry(search);
    return (
      (!query.gameId || query.gameId === ad.gameId) &&
      (!query.platforms?.length || query.platforms.includes(ad.platformId)) &&
      (!query.methods?.length || methodsOf(ad).some(method => query.methods?.includes(method))) &&
      copyFilters(search).every(([key, values]) => values.includes(ad[key] ?? '')) &&
      price >= lowestPrice &&
      price <= highestPrice &&
      ageKey(ad.createdAt) <= highestAge &&
      (!area || haversine(area.centre, toPoint(ad)) < area.limit)
    );
  }
}
