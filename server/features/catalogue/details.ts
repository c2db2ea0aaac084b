import { joinList, readMap, splitList, writeMap, type Row } from '#server/infra/db/schema';
import { strictestRatings } from '#src/utils/rules/game/ageRatings';
import { withOtherNames } from './otherNames';
import { withoutRemoved } from './pictures/slots';
import { MAX_URLS, type GameRecord } from './record';

const MAPS = ['localTitles', 'texts', 'covers', 'shots'] as const;
type Plain = Pick<Row<'games'>, 'coverUrl' | 'screenshotUrls' | 'videoUrls' | 'description' | 'popularity'>;
export type Details = Plain & Pick<Row<'games'>, (typeof MAPS)[number] | 'ageRatings' | 'otherNames'>;

/** An import's records of one game. The first kind replace stored details, and the second only fill gaps. */
export interface Sources {
  replacing: GameRecord[];
  filling: GameRecord[];
}

export function detailsFrom(game: Omit<Row<'games'>, 'id' | 'revision'>, { replacing, filling }: Sources): Details {
  const all = [...replacing, ...filling];
  // An open source keeps its own kinds of detail up to date, and gives way to IGDB and to lists in the others.
  const fresh = offered(replacing.filter(record => !record.sourceIds));
  const spare = offered(all);
  const elsewhere = readMap(game.elsewhere);
  const [localTitles, texts, covers, shots] = MAPS.map(name => {
    const given = (records: GameRecord[]): [string, unknown][] =>
      records.toReversed().flatMap(record => Object.entries(record[name] ?? {}).filter(([key]) => !(key in elsewhere)));
    return writeMap(
      Object.fromEntries([...given(filling), ...Object.entries(readMap(game[name])), ...given(replacing)]),
    );
  });
  const names = all.flatMap(record => [
    record.title,
    ...Object.values(record.localTitles ?? {}),
    ...(record.otherNames ?? []),
  ]);
  return {
    ...withoutRemoved(
      {
        coverUrl: fresh.coverUrl || game.coverUrl || spare.coverUrl,
        screenshotUrls: fresh.screenshotUrls || game.screenshotUrls || spare.screenshotUrls,
        covers,
        shots,
      },
      splitList(game.removedUrls),
    ),
    localTitles,
    texts,
    videoUrls: fresh.videoUrls || game.videoUrls || spare.videoUrls,
    description: fresh.description || game.description || spare.description,
    popularity: fresh.popularity || (game.igdbId && game.popularity) || Math.max(game.popularity, spare.popularity),
    ageRatings: joinList(strictestRatings(all.flatMap(record => record.ageRatings ?? []))) || game.ageRatings,
    otherNames: withOtherNames(game.title, game.otherNames, names),
  };
}

function offered(records: GameRecord[]): Plain {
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
