import { joinList, type Row } from '#server/infra/db/schema';
import { withOtherNames } from './otherNames';
import { type GameRecord, MAX_URLS } from './record';

export type Details = Pick<
  Row<'games'>,
  'coverUrl' | 'screenshotUrls' | 'videoUrls' | 'description' | 'popularity' | 'otherNames'
>;

/** An import's records of one game. The first kind replace stored details, and the second only fill gaps. */
export interface Sources {
  replacing: GameRecord[];
  filling: GameRecord[];
}

export function detailsFrom(game: Details & { title: string }, { replacing, filling }: Sources): Details {
  const [fresh, spare] = [replacing, filling].map(offered);
  const names = [...replacing, ...filling].flatMap(record => [record.title, ...(record.otherNames ?? [])]);
  return {
    coverUrl: fresh.coverUrl || game.coverUrl || spare.coverUrl,
    screenshotUrls: fresh.screenshotUrls || game.screenshotUrls || spare.screenshotUrls,
    videoUrls: fresh.videoUrls || game.videoUrls || spare.videoUrls,
    description: fresh.description || game.description || spare.description,
    popularity: fresh.popularity || game.popularity || spare.popularity,
    otherNames: withOtherNames(game.title, game.otherNames, names),
  };
}

const NOTHING = { coverUrl: null, screenshotUrls: '', videoUrls: '', description: '', popularity: 0 };

function offered(records: GameRecord[]): Omit<Details, 'otherNames'> {
  if (!records.some(hasDetails)) return NOTHING;
  const all = (field: 'screenshotUrls' | 'videoUrls'): string =>
    joinList([...new Set(records.flatMap(record => record[field] ?? []))].slice(0, MAX_URLS));
  return {
    coverUrl: records.find(record => record.coverUrl)?.coverUrl ?? null,
    screenshotUrls: all('screenshotUrls'),
    videoUrls: all('videoUrls'),
    description: records.find(record => record.description)?.description ?? '',
    popularity: records.find(record => record.popularity)?.popularity ?? 0,
  };
}

function hasDetails({ coverUrl, screenshotUrls, videoUrls, description, popularity }: GameRecord): boolean {
  return Boolean(coverUrl || screenshotUrls?.length || videoUrls?.length || description || popularity);
}
