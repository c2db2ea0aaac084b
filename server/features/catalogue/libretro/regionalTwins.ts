import { longerTitles, tellingWords } from '#server/features/catalogue/lookalikes';
import type { RowName } from './rowName';

// Europe's "Ducati World" is America's "Ducati World Racing Challenge", and no code ties the two.

const LEAST_WORDS = 2;
/** A game for the whole world has no twin, and Japan's longer titles are mostly later versions. */
const WITHOUT_TWINS = ['World', 'Japan'];

const regionsOf = (rows: RowName[]): string[] => rows.flatMap(row => row.regions);

function isBundle(long: string, short: string): boolean {
  return long.includes(' + ') || long.split(' & ').length > short.split(' & ').length;
}

/** Joins two games where one title is the other with more words, no third has those words, and no region had both. */
export function joinRegionalTwins<Row extends RowName>(games: Row[][]): Row[][] {
  const titles = games.map(rows => ({ rows, words: tellingWords(rows[0].title) }));
  const longerThan = longerTitles(titles);
  for (const short of titles) {
    const [long, ...more] = longerThan(short);
    if (!long || more.length > 0 || short.words.length < LEAST_WORDS || long.rows.length === 0) continue;
    const [own, others] = [regionsOf(short.rows), regionsOf(long.rows)];
    const wereSoldApart =
      !own.some(region => others.includes(region)) &&
      !WITHOUT_TWINS.some(region => region === own[0] || region === others[0]);
    const addsNumber = long.words.some(word => /\d/.test(word) && !short.words.includes(word));
    if (wereSoldApart && !addsNumber && !isBundle(long.rows[0].title, short.rows[0].title))
      long.rows.push(...short.rows.splice(0));
  }
  return games.filter(rows => rows.length > 0);
}
