import { parseGames } from '#server/features/catalogue/lists/csv';
import { mergeGames } from '#server/features/catalogue/merge';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { foldersForEachTest } from '#server/testing/folders';
import { signUpModerator } from '#server/testing/moderators';
import { runCli } from '#server/testing/process';
import { joinGames } from './joinGames';

const market = marketForEachTest();
const { prepared } = foldersForEachTest();
const ROWS = [
  'Moon Farmer,ps4,2016,https://example.com/4.jpg',
  'Moon Farmer,xboxone,2016,',
  'Moon Farmer,switch,2018,https://example.com/s.jpg',
];
const load = rows => mergeGames(market.context.db, parseGames(['title,platform,year,cover', ...rows].join('\n')).games);
const entries = async () =>
  (await market.visitor.get('/games/search?q=moon+farmer')).items
    .map(game => `${game.releaseYear} ${game.platforms}`)
    .sort();

let gameId, mo;
const split = body => mo.call('POST', `/moderation/games/${gameId}/split`, body);
beforeEach(async () => {
  await load(ROWS);
  [gameId, mo] = [(await market.visitor.game('Moon Farmer')).id, await signUpModerator(market)];
});

test('ads, offers and wishes follow their platform; nothing ends and nobody is alerted', async () => {
  const [ana, ben, cem] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUp(market, 'Cem')];
  const [moved, kept] = [
    await ana.publish({ gameId, platformId: 'switch' }),
    await ana.publish({ gameId, platformId: 'ps4' }),
  ];
  const wanting = await ben.publish({ exchangeMode: 'specific', exchangeGameId: gameId, exchangePlatformId: 'switch' });
  const offer = await ben.offer(moved);
  await cem.ok('PATCH', '/me', { emailAlerts: true });
  for (const platformId of ['switch', null]) await cem.ok('POST', '/me/wishlist', { gameId, platformId });

  const newId = (await split({ platforms: ['switch'] })).body.gameId;
  await market.runJobs('chores');
  expect(await entries()).toEqual(['2016 ps4,xboxone', '2018 switch']);
  expect((await market.visitor.search(`gameId=${newId}`)).map(ad => ad.id)).toEqual([moved.id]);
  expect((await market.visitor.search(`gameId=${gameId}`)).map(ad => ad.id)).toEqual([kept.id]);
  expect((await market.visitor.get(`/ads/${wanting.id}`)).exchangeGameId).toBe(newId);
  expect((await cem.get('/me/wishlist')).items.map(wish => wish.gameId)).toEqual([gameId, newId]);
  expect((await cem.get('/me/alerts')).items).toEqual([]);
  expect(await ana.ok('POST', `/offers/${offer.id}/accept`)).toMatchObject({
    status: 'accepted',
    items: [{ gameId: newId }],
  });
  // A draft from before the split still names the old entry.
  expect((await ana.publish({ gameId, platformId: 'switch' })).gameId).toBe(newId);
});

test('no import undoes it, and a merge does', async () => {
  const newId = (await split({ platforms: ['xboxone'], releaseYear: 2020 })).body.gameId;
  await load(ROWS);
  await load(['Moon Farmer,xboxone,2016,']);
  await load(['Moon Farmer,xboxone,,']);
  await mergeGames(market.context.db, [
    { igdbId: 5, title: 'Moon Farmer', releaseYear: 2016, platforms: ['ps4', 'xboxone'] },
  ]);
  expect(await entries()).toEqual(['2016 switch,ps4', '2020 xboxone']);
  await joinGames(market.context, Number(newId), Number(gameId));
  await load(ROWS);
  expect(await entries()).toEqual(['2016 switch,ps4,xboxone']);
});

test('a second tap, a platform that it lacks and all of its platforms are refused', async () => {
  expect((await split({ platforms: ['switch', 'ps4', 'xboxone'] })).status).toBe(422);
  expect((await split({ platforms: ['wii'] })).status).toBe(409);
  expect(
    (await Promise.all([1, 2].map(() => split({ platforms: ['switch'] })))).map(answer => answer.status).sort(),
  ).toEqual([200, 409]);
  expect(await entries()).toHaveLength(2);
});

test('the command takes usual names of platforms', async () => {
  const folder = prepared();
  expect(await runCli(folder, ['split', '1', 'pc'])).toEqual({
    code: 1,
    output: expect.stringContaining('“pc” is not a platform'),
  });
  expect((await runCli(folder, ['split', '1', 'Wii U', '--year', '2018'])).code).toBe(0);
  expect((await runCli(folder, ['games', 'breath of the wild'])).output).toMatch(/\t2017\tSwitch\n.*\t2018\tWii U\n/);
});
