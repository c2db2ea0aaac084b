// Puts an import's records into an order of their own, so that the order of a file's rows decides nothing.
import { joinList } from '#server/infra/db/schema';
import { byCertainty, platformYearsOf, type Identity } from './identity';
import { allPlatforms, possibleKeys, romanNumerals, titleKey, type GameRecord } from './record';

/** Records that are one game on their face: one title and year or, without a year, one title and platform. */
export interface Release extends Identity {
  records: GameRecord[];
}

/** All that an import has under one title. */
export interface Namesakes<Item = GameRecord> {
  keys: string[];
  items: Item[];
}

export function groupByTitle<Item extends { title: string }>(items: Item[]): Namesakes<Item>[] {
  const groups = new Map<string, Namesakes<Item>>();
  for (const item of items) {
    const keys = possibleKeys(item.title);
    const group = groups.get(keys[0]);
    if (!group) groups.set(keys[0], { keys, items: [item] });
    else {
      group.keys.push(...keys.filter(key => !group.keys.includes(key)));
      group.items.push(item);
    }
  }
  return [...groups.values()];
}

export function releasesOf({ keys, items }: Namesakes): Release[] {
  const releases = new Map<string, Release>();
  for (const record of [...items].sort(byWriting)) {
    const { title, releaseYear, igdbId = null } = record;
    const key = keys.length === 1 ? keys[0] : titleKey(title);
    const sourceIds = joinList(record.sourceIds ?? []);
    const name = `${key} ${romanNumerals(title)} ${igdbId} ${sourceIds} ${releaseYear ?? joinList(allPlatforms(record.platforms))}`;
    const release = releases.get(name);
    if (release) release.records.push(record);
    else
      releases.set(name, {
        title,
        titleKey: key,
        igdbId,
        sourceIds,
        releaseYear,
        platforms: '',
        platformYears: '',
        elsewhere: '',
        records: [record],
      });
  }
  for (const release of releases.values()) {
    const platforms = allPlatforms(release.records.flatMap(record => record.platforms));
    release.platforms = joinList(platforms);
    release.platformYears = platformYearsOf(release.records[0], platforms);
  }
  return [...releases.values()].sort(byCertainty);
}

/** A title in both cases comes before one that shouts or whispers, and the fuller of two writings first. */
function byWriting(one: GameRecord, other: GameRecord): number {
  const isOneCase = ({ title }: GameRecord): number =>
    Number(title === title.toLowerCase() || title === title.toUpperCase());
  return (
    (one.igdbId ?? 0) - (other.igdbId ?? 0) ||
    (other.popularity ?? 0) - (one.popularity ?? 0) ||
    isOneCase(one) - isOneCase(other) ||
    other.title.length - one.title.length ||
    (JSON.stringify(one) < JSON.stringify(other) ? -1 : 1)
  );
}
