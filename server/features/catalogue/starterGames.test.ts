import sharp from 'sharp';
import { marketForEachTest } from '#server/testing/eachTest';
import { foldersForEachTest, testOfEmbedded } from '#server/testing/folders';
import { restoreRelease } from '#server/testing/releases/folder';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { STARTER_GAMES } from './starterGames';

const market = marketForEachTest({ demo: true });
const { empty, serve } = foldersForEachTest();
const catalogue = () => market.context.db.selectFrom('games').selectAll().orderBy('id').execute();

test('each starter game is an entry of its own, and every console has some', async () => {
  const games = await catalogue();
  expect(games.map(game => game.title)).toEqual(STARTER_GAMES.map(game => game.title));
  expect(new Set(STARTER_GAMES.flatMap(game => game.platforms))).toEqual(
    new Set(PLATFORM_IDS.filter(id => id !== 'other')),
  );
});

testOfEmbedded('a 0.1.0 folder gains the games of the added consoles', async () => {
  const folder = empty();
  restoreRelease(folder);
  const { visitor } = await serve(folder);
  expect(await visitor.game('Panzer Dragoon Saga')).toMatchObject({ platforms: ['saturn'], releaseYear: 1998 });
});

test.each(['Sonic & Knuckles', 'Tetris', "The Legend of Zelda: Link's Awakening DX"])(
  'the demo draws a cover for %s',
  async title => {
    const { id } = await market.visitor.game(title);
    const cover = await market.visitor.get(`/demo/art/${id}/cover`);
    expect(await sharp(cover).metadata()).toMatchObject({ width: 420, height: 560 });
  },
);
