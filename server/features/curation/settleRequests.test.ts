import { listRequests } from '#server/features/catalogue/listRequests';
import { mergeGames } from '#server/features/catalogue/merge';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { listAnyway, storeGame } from '#server/testing/entries';
import { settlingRequests } from './settleRequests';

const market = marketForEachTest();
const ask = (member, title, platformId?) => member.ok('POST', '/games/requests', { title, platformId });
const open = async () =>
  (await listRequests(market.context.db)).map(({ title, platformId }) => `${title} ${platformId}`);
const record = (title, platforms, more = {}) => ({ title, platforms, releaseYear: 2019, ...more });
const importing = (...records) => settlingRequests(market.context, () => mergeGames(market.context.db, records));

let ana, ben;
beforeEach(async () => void ([ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')]));

test('each platform is a request of its own, and a member gets one mail for all that close', async () => {
  for (const platformId of ['switch', 'ps4', 'ps4', null, null]) await ask(ana, 'moon farmer!!', platformId);
  await ask(ana, 'Sonnengräber', 'wii');
  await ask(ben, 'Moon Farmer II');
  expect(await open()).toHaveLength(5);

  const games = [record('Moon Farmer', ['switch']), record('Sun Miner', ['wii'], { otherNames: ['Sonnengräber'] })];
  expect(await importing(...games)).toMatchObject({ closed: 3 });
  expect((await open()).sort()).toEqual(['Moon Farmer II null', 'moon farmer!! ps4']);
  const mails = await market.takeMail();
  expect(mails).toMatchObject([{ recipient: 'ana@example.com', subject: 'Games you asked for are in the catalogue' }]);
  expect(mails[0].text.match(/^- .*/gm).sort()).toEqual([
    '- Moon Farmer (2019): Nintendo Switch',
    '- Sun Miner (2019): Wii',
  ]);

  await importing(...games);
  expect(await market.takeMail()).toEqual([]);
});

test('a provisional game joins the imported one with its ads, also when only its platform was missing', async () => {
  await importing(record('Moon Farmer', ['switch']));
  const ad = await listAnyway(ana, 'moon farmer', 'vita');
  expect(await importing(record('Moon Farmer', ['switch', 'vita']))).toMatchObject({ joined: 1, closed: 1 });

  const { game } = await market.visitor.get(`/ads/${ad.id}`);
  expect([game.title, game.platforms, game.provisional]).toEqual(['Moon Farmer', ['switch', 'vita'], undefined]);
  expect(await market.takeMail()).toMatchObject([{ text: expect.stringContaining('need not list it again') }]);
  expect(await open()).toEqual([]);
});

test('namesakes leave a provisional game alone, and a plain request is told of them all', async () => {
  const ad = await listAnyway(ana, 'Thrones', 'ps3');
  await ask(ben, 'Thrones', 'ps3');
  await settlingRequests(market.context, async () => {
    for (const releaseYear of [2012, 2014]) await storeGame(market.context, 'Thrones', 'ps3', { releaseYear });
  });
  expect((await market.visitor.get(`/ads/${ad.id}`)).game.provisional).toBe(true);
  expect(await open()).toEqual(['Thrones ps3']);
  expect(await market.takeMail()).toMatchObject([
    { recipient: 'ben@example.com', text: expect.stringMatching(/2012[^]*2014/) },
  ]);
});

test('a request for what the catalogue had closes without a mail', async () => {
  await importing(record('Moon Farmer', ['switch'], { otherNames: ['Mondbauer'] }));
  await ask(ana, 'Moon Farmer');
  await ask(ana, 'Mondbauer', 'switch');
  expect(await importing(record('Moon Farmer', ['switch', 'ps4']))).toMatchObject({ closed: 2 });
  expect(await market.takeMail()).toEqual([]);
});

test('an import that was interrupted tells members when it is run again, though it then adds nothing', async () => {
  await ask(ana, 'Moon Farmer');
  // As 0.1.0 left it.
  await market.context.db.updateTable('gameRequests').set({ wasMissing: 0, titleKey: 'by another rule' }).execute();
  const interrupted = settlingRequests(market.context, async () => {
    await mergeGames(market.context.db, [record('Moon Farmer', ['switch'])]);
    throw new Error('Interrupted');
  });
  await expect(interrupted).rejects.toThrow('Interrupted');
  await importing(record('Moon Farmer', ['switch']));
  expect(await market.takeMail()).toMatchObject([{ subject: 'A game you asked for is in the catalogue' }]);
});

test('two imports at once send one mail, and a member who has left gets none', async () => {
  for (const member of [ana, ben]) await listAnyway(member, 'Moon Farmer', 'switch');
  await Promise.all([1, 2].map(() => importing(record('Moon Farmer', ['switch']))));
  await ben.ok('DELETE', '/me');
  expect(await market.takeMail()).toMatchObject([{ recipient: 'ana@example.com' }]);
});

test('a long list is cut short in the mail', async () => {
  const titles = Array.from({ length: 53 }, (_, index) => `Quest ${100 + index}`);
  for (const title of titles) await ask(ana, title);
  await importing(...titles.map(title => record(title, ['nes'])));
  expect(await market.takeMail()).toMatchObject([{ text: expect.stringContaining('- and 3 more') }]);
});
