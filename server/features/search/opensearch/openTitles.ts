import type { Db } from '../../../infra/db/open';
import type { Indexes, Titles } from './textSeam';

export function openTitles(_db: Db, _indexes: Indexes): Titles {
  const missing = (): Promise<never> => Promise.reject(new Error('Titles are not in OpenSearch yet'));
  return { understandForAds: missing, findGames: missing };
}
