import {
  type AdKey,
  ageKey,
  INDEXED_AD_FIELDS,
  type IndexedAd,
  methodsOf,
  NO_PRICE,
} from '#server/features/search/adKeys';
import { editionTerms } from '#server/features/search/typed/terms';
import type { IndexSpec } from '#server/infra/opensearch/FollowedIndex';
import { listedPrice } from '#src/utils/rules/ad/adTerms';
import { toPoint } from '#src/utils/rules/place/distance';
import { keywordsOf } from './titles/gamesIndex';

const KEYWORD = { type: 'keyword' };
const NUMBER = { type: 'long' };
const COORDINATE = { type: 'double', index: false };

/** The active ads, with nothing of their games but the id, so that a change to a game touches no ad. */
export const ADS_INDEX: IndexSpec<IndexedAd> = {
  table: 'ads',
  format: 2,
  columns: INDEXED_AD_FIELDS,
  rowsPerStep: 500,
  properties: {
    id: NUMBER,
    age: NUMBER,
    price: NUMBER,
    sellerId: KEYWORD,
    gameId: KEYWORD,
    platformId: KEYWORD,
    edition: KEYWORD,
    editionTerms: { ...KEYWORD, doc_values: false },
    methods: KEYWORD,
    condition: KEYWORD,
    region: KEYWORD,
    ageRating: KEYWORD,
    location: { type: 'geo_point' },
    // A geo_point is rounded, so exact distances come from the point on the unit sphere.
    x: COORDINATE,
    y: COORDINATE,
    z: COORDINATE,
  },
  toDocument(ad): (Record<AdKey, unknown> & Record<string, unknown>) | null {
    if (ad.status !== 'active') return null;
    const { id, sellerId, gameId, platformId, edition, condition, region, ageRating } = ad;
    return {
      id,
      age: ageKey(ad.createdAt),
      price: listedPrice(ad) ?? NO_PRICE,
      sellerId,
      gameId,
      platformId,
      edition,
      editionTerms: edition === null ? [] : keywordsOf(editionTerms(edition)),
      methods: methodsOf(ad),
      condition,
      region,
      ageRating,
      location: { lat: ad.lat, lon: ad.lng },
      ...toPoint(ad),
    };
  },
};
