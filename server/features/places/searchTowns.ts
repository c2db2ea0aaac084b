import { countryName } from './countries';
import { shortTownKey, townKey } from './keys';
import {
  type Found,
  foundAmong,
  HOME_VILLAGE_WEIGHT,
  NOTHING,
  type PlaceReader,
  type RankedPlace,
  SUGGESTIONS,
} from './ranking';

const NAMESAKES = 200;
// After these, the towns of just the typed name come next: typing on would never bring them up.
const LEADERS = 3;
const LONGEST_NAME_WORDS = 6;

/** Towns by a name or its start, or by a name and something after it: "Frankfurt/Main", "London, Ontario". */
export async function searchTowns(read: PlaceReader, typed: string): Promise<Found> {
  const key = townKey(typed);
  if (!key) return NOTHING;
  const started = await read(key, `${key}\uffff`, 2 * SUGGESTIONS);
  if (started.length === 0) return searchByFirstWords(read, typed);
  const named = await townsCalled(read, key);
  const exact = named.filter(place => place.searchKey === key);
  return foundAmong(named, [...named.slice(0, LEADERS), ...exact, ...named, ...started]);
}

async function searchByFirstWords(read: PlaceReader, typed: string): Promise<Found> {
  const words = townKey(typed).split(' ');
  const beforePunctuation = townKey(typed.replace(/[(/,].*/s, ''));
  for (let length = Math.min(words.length - 1, LONGEST_NAME_WORDS); length > 0; length--) {
    const key = words.slice(0, length).join(' ');
    const rest = words.slice(length);
    const named = await townsCalled(read, key);
    const fitting = [
      named.filter(place => liesIn(place, rest.join(' '))),
      // People shorten or leave out the words between: "Frankfurt a. M.", "Halle an der Saale".
      named.filter(place => startInOrder(rest.slice(-1), place.searchKey.split(' ').slice(length))),
      // What is left is taken for a district or a province. But "Bad Nowhere" is not a part of a far village called Bad.
      named.filter(place => key === beforePunctuation || place.weight >= HOME_VILLAGE_WEIGHT),
    ].find(places => places.length > 0);
    if (fitting) return foundAmong(fitting);
  }
  return NOTHING;
}

/** By their whole name or their short one, best first. */
async function townsCalled(read: PlaceReader, key: string): Promise<RankedPlace[]> {
  const exact = await read(key, key, NAMESAKES);
  const longer = await read(`${key} `, `${key} \uffff`, NAMESAKES);
  return [...exact, ...longer.filter(place => shortTownKey(place.town) === key)].sort((a, b) => b.weight - a.weight);
}

/** Whether each typed word starts one of a name's words, in their order. */
export function startInOrder(typed: string[], name: string[]): boolean {
  return (
    name.reduce((next, word) => (next < typed.length && word.startsWith(typed[next]) ? next + 1 : next), 0) ===
    typed.length
  );
}

/** Whether a key is that of the place's region or country, or of both. */
export function liesIn({ region, country }: RankedPlace, key: string): boolean {
  return [country, countryName(country) ?? country]
    .flatMap(name => [name, `${region} ${name}`])
    .concat(region)
    .some(name => townKey(name) === key);
}
