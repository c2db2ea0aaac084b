import { sql } from 'kysely';
import sharp from 'sharp';
import { allPlatforms } from '#server/features/catalogue/record';
import { Caller } from '#server/testing/client';
import { values } from '#server/testing/dataFolder';
import { marketForEachTest } from '#server/testing/eachTest';
import { foldersForEachTest, testOfEmbedded } from '#server/testing/folders';
import { restoreRelease } from '#server/testing/releases/folder';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { LAUNCH_YEARS } from '#server/features/catalogue/launchYears';
import { starterGames } from './starterGames';

const market = marketForEachTest({ demo: true });
const { empty, prepared, serve } = foldersForEachTest();
const games = starterGames();
const titlesIn = folder =>
  values(folder, db => db.selectFrom('games').select('title').where('mergedInto', 'is', null).orderBy('id'));

test('each of at least 2,000 starter games is an entry of its own, and every console has some', async () => {
  expect(games.length).toBeGreaterThanOrEqual(2_000);
  const stored = await values(prepared(), db =>
    db.selectFrom('games').select(sql`title || ' on ' || platforms`.as('game')),
  );
  expect(stored.sort()).toEqual(games.map(game => `${game.title} on ${allPlatforms(game.platforms).join(' ')}`).sort());
  expect(new Set(games.flatMap(game => game.platforms))).toEqual(new Set(PLATFORM_IDS.filter(id => id !== 'other')));
});

test('each has a year that a console could have, a sentence in both languages, and no age rating', () => {
  const isWhole = ({ releaseYear, platforms, texts, ageRatings }) =>
    releaseYear >= 1978 &&
    platforms.some(id => releaseYear <= LAUNCH_YEARS[id] + 12) &&
    texts.en.text &&
    texts.de.text &&
    !ageRatings;
  expect(games.filter(game => !isWhole(game))).toEqual([]);
});

testOfEmbedded.each(['0.1.0', '0.2.0'])('a %s folder gains them without doubles', async release => {
  const folder = empty();
  restoreRelease(folder, release);
  const { visitor, url } = await serve(folder);
  expect(await visitor.game('Panzer Dragoon Saga')).toMatchObject({ platforms: ['saturn'], releaseYear: 1998 });
  const starters = new Set(games.map(game => game.title));
  expect((await titlesIn(folder)).filter(title => starters.has(title)).sort()).toEqual(
    games.map(game => game.title).sort(),
  );
  expect((await new Caller(url, undefined, 'de').get('/games/1')).description).toBe(games[0].texts.de.text);
});

test.each(['Sonic & Knuckles', 'Tetris', "The Legend of Zelda: Link's Awakening DX"])(
  'the demo draws a cover for %s',
  async title => {
    const { id } = await market.visitor.game(title);
    const cover = await market.visitor.get(`/demo/art/${id}/cover`);
    expect(await sharp(cover).metadata()).toMatchObject({ width: 420, height: 560 });
  },
);
