import fc from 'fast-check';
import { listRequests } from '#server/features/catalogue/listRequests';
import { SINGLE_ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp, signUpMany } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { adFor, listAnyway, storeGame, swapOf } from '#server/testing/entries';
import { allPages } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { MINUTE } from '#src/utils/rules/core/time';
import { joinGames } from './joinGames';

const market = marketForEachTest();
const queue = async () => (await mo.get('/moderation/games')).items;
const decide = (action, body) => mo.call('POST', `/moderation/games/${action}`, body);
const ask = (member, title, platformId?) => member.ok('POST', '/games/requests', { title, platformId });
const told = async () => (await market.takeMail()).map(({ recipient, subject }) => `${recipient} ${subject}`);
const logged = () => market.context.db.selectFrom('moderationLog').selectAll().orderBy('id').execute();
const ARRIVED = 'A game you asked for is in the catalogue';

let ana, ben, mo;
beforeEach(async () => {
  [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
});

test('the queue has requested and provisional games, the most wanted first', async () => {
  await ask(ana, 'Sun Miner');
  const ad = await listAnyway(ana, 'moon farmr', 'saturn');
  await ask(ben, 'Moon Farmr', 'saturn');
  expect(await queue()).toMatchObject([
    { title: 'moon farmr', platformId: 'saturn', members: 2, gameId: ad.gameId, ads: 1 },
    { title: 'Sun Miner', platformId: null, members: 1, gameId: null, ads: 0 },
  ]);
});

test('deciding a line of the first page skips none on the second', async () => {
  for (let number = 0; number < 30; number++) await ask(ana, `Game ${number}`);
  const first = await mo.get('/moderation/games');
  await decide('reject', { key: first.items[0].key, reason: 'No game' });
  const second = await mo.get(`/moderation/games?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(line => line.title)).toEqual(
    Array.from({ length: 30 }, (_, number) => `Game ${number}`),
  );
});

test('confirming corrects the title everywhere, and answers those who asked in either writing, once', async () => {
  const ad = await listAnyway(ana, 'moon farmr', 'saturn');
  await ask(ben, 'Moon Farmer');
  await ask(ben, 'Moon Farmer', 'vita');
  const { key } = (await queue()).find(line => line.gameId);
  const body = { key, title: 'Moon Farmer', platformId: 'saturn', releaseYear: 1996 };
  const answers = await Promise.all([decide('confirm', body), decide('confirm', body)]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ben.game('moon farmer')).toEqual(expect.objectContaining({ id: ad.gameId, releaseYear: 1996 }));
  expect(await ben.search('q=moon farmer')).toMatchObject([{ id: ad.id, title: 'Moon Farmer' }]);
  expect(await told()).toEqual([`ana@example.com ${ARRIVED}`, `ben@example.com ${ARRIVED}`]);
  expect(await queue()).toMatchObject([{ platformId: 'vita' }]);
  expect(await logged()).toMatchObject([
    { action: 'confirmGame', moderatorId: Number(mo.user.id), gameId: Number(ad.gameId) },
  ]);
});

test('a request becomes a game, but not a second entry for a known one', async () => {
  await storeGame(market.context, 'Thrones', 'ps3', { releaseYear: 2012 });
  await ask(ana, 'trones');
  const body = { key: (await queue())[0].key, title: 'Thrones', platformId: 'ps3' };
  for (const releaseYear of [undefined, 2012])
    expect(await decide('confirm', { ...body, releaseYear })).toMatchObject({
      status: 422,
      body: { fields: { title: expect.stringContaining('Merge') } },
    });
  expect((await decide('confirm', { ...body, releaseYear: 2014 })).status).toBe(200);
  expect((await ana.get('/games/search?q=thrones')).items.map(game => game.releaseYear).sort()).toEqual([2012, 2014]);
});

test('wishlists, ads and offers follow a merge', async () => {
  const known = await storeGame(market.context, 'Moon Farmer', 'ps1');
  const ad = await listAnyway(ana, 'Mondbauer', 'saturn');
  const wanted = await ben.publish({ exchangeMode: 'any' });
  await ana.offer(wanted, swapOf(ad.game));
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId });
  await market.takeMail();
  const { key } = (await queue())[0];

  expect((await decide('merge', { key, intoGameId: ad.gameId })).status).toBe(422);
  expect((await decide('merge', { key, intoGameId: known.id, platformId: 'saturn' })).status).toBe(200);
  expect(await ben.get(`/ads/${ad.id}`)).toMatchObject({ gameId: known.id, game: { platforms: ['ps1', 'saturn'] } });
  expect(await ben.offers('received')).toMatchObject([{ offeredGameId: known.id }]);
  expect((await ben.get('/me/wishlist')).items).toMatchObject([{ gameId: known.id }]);
  expect(await told()).toEqual([`ana@example.com ${ARRIVED}`]);
  expect(await queue()).toEqual([]);
  expect(await logged()).toMatchObject([{ action: 'mergeGame', reason: '' }]);
});

test('a request that is merged gives the game its platform, and tells any number of members', async () => {
  const known = await storeGame(market.context, 'Moon Farmer', 'ps1');
  for (const member of await signUpMany(market, 'Fan', 55)) await ask(member, 'Mondbauer', 'saturn');
  await decide('merge', { key: (await queue())[0].key, intoGameId: known.id, platformId: 'saturn' });
  expect((await ana.get(`/games/${known.id}`)).platforms).toEqual(['ps1', 'saturn']);
  expect(new Set(await told()).size).toBe(55);
  expect(await queue()).toEqual([]);
});

test('rejecting hides the ads that show the title, tells their sellers why, and keeps it out', async () => {
  const ad = await listAnyway(ana, 'Cheap pills', 'ps4');
  const innocent = await ben.publish({ price: 30 });
  await ben.ok('POST', '/me/wishlist', { gameId: ad.gameId });
  const { key } = (await queue())[0];

  expect((await decide('reject', { key })).status).toBe(422);
  expect((await decide('reject', { key, reason: 'This is no game' })).status).toBe(200);
  expect(await market.visitor.search()).toMatchObject([{ id: innocent.id }]);
  market.wait(MINUTE);
  const mail = await market.takeMail();
  expect(mail.map(({ recipient }) => recipient).sort()).toEqual(['ana@example.com', 'ben@example.com']);
  for (const { text } of mail) expect(text).toContain('This is no game');
  expect([await queue(), (await ben.get('/me/wishlist')).items, await ana.game('cheap pills')]).toEqual([
    [],
    [],
    undefined,
  ]);
  expect((await ana.get(`/ads/${ad.id}`)).status).toBe('hidden');
  expect((await ben.call('POST', '/games', { title: 'CHEAP PILLS', platformId: 'ps4' })).status).toBe(422);
  expect((await ben.call('POST', '/ads', adFor(ad.game))).body.fields).toHaveProperty('gameId');
});

test('rejecting a title is carried through, also where the moderator’s own ad wants it', async () => {
  const { gameId } = await listAnyway(ana, 'Not a game', 'saturn');
  const wanting = { exchangeMode: 'specific', exchangeGameId: gameId };
  for (let count = 0; count < SINGLE_ROWS_PER_STEP; count++) await ben.publish({ ...wanting, price: 1 + count });
  await mo.publish(wanting);
  await ben.ok('POST', '/me/wishlist', { gameId });
  expect((await decide('reject', { key: (await queue())[0].key, reason: 'No game' })).status).toBe(200);
  expect([await ben.search('methods=exchange'), (await ben.get('/me/wishlist')).items, market.logs]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the queue agrees with the requests themselves, whatever is asked, listed, merged and deleted', async () => {
  const { context } = market;
  const members = [ana, ben, await signUp(market, 'Cleo')];
  const step = fc.tuple(
    fc.constantFrom('ask', 'ask', 'list', 'list', 'merge', 'reject'),
    fc.constantFrom(...members),
    fc.constantFrom('Alpha', 'Beta', 'Gamma', 'Delta'),
    fc.constantFrom('nes', 'saturn'),
  );
  for (const [number, [kind, member, name, platformId]] of fc.sample(step, { seed: 18, numRuns: 120 }).entries()) {
    const title = `${name} Quest ${Math.floor(number / 30)}`;
    const lines = await allPages(mo, '/moderation/games');
    const provisional = [...new Set(lines.flatMap(line => line.gameId ?? []))].map(Number);
    if (kind === 'ask') await ask(member, title, number % 3 ? platformId : undefined);
    if (kind === 'list') await member.call('POST', '/games', { title, platformId });
    if (kind === 'merge' && provisional.length > 1) await joinGames(context, provisional[0], provisional.at(-1));
    if (kind === 'reject' && lines.length > 0) await decide('reject', { key: lines.at(-1).key, reason: 'No game' });

    const recounted = (await listRequests(context.db)).filter(line => line.memberIds.size > 0);
    recounted.sort((a, b) => b.memberIds.size - a.memberIds.size || a.requestIds[0] - b.requestIds[0]);
    expect((await allPages(mo, '/moderation/games')).filter(line => line.members > 0)).toMatchObject(
      recounted.map(({ key, title, memberIds, gameId }) => ({
        key,
        title,
        members: memberIds.size,
        gameId: gameId && String(gameId),
      })),
    );
  }
});
