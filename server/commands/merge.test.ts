import { signUp } from '#server/testing/client';
import { column, indexed } from '#server/testing/dataFolder';
import { listAnyway } from '#server/testing/entries';
import { eventually, writeInto } from '#server/testing/fixtures';
import { foldersForEachTest, testOfEmbedded } from '#server/testing/folders';
import { mustRun, runCli } from '#server/testing/process';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, prepared, serve } = foldersForEachTest();
const importCsv = (folder, rows) =>
  mustRun(folder, 'import', 'games', writeInto(folder, 'games.csv', `title,platform,year\n${rows}`));

test('the operator finds the ids and merges while the server runs', async () => {
  const folder = prepared();
  const market = await serve(folder);
  await importCsv(folder, 'Moon Farmer,switch,2019\nLuna Farm,ps4,2019');
  await indexed(folder);
  const ana = await signUp(market, 'Ana');
  const ad = await listAnyway(ana, 'Mun Farmr', 'saturn');
  await ana.ok('POST', '/games/requests', { title: 'Sun Miner' });
  expect(await mustRun(folder, 'requests')).toBe(
    `Members\tTitle\tPlatform\tProvisional game\n1\tMun Farmr\tSega Saturn\t${ad.gameId}\n1\tSun Miner\tany\n`,
  );
  const [, kept] = /^(\d+)\tMoon Farmer\t2019\tSwitch$/m.exec(await mustRun(folder, 'games', 'moon', 'farm'));
  const [, twin] = /^(\d+)\tLuna Farm\t/m.exec(await mustRun(folder, 'games', 'luna farm'));

  const expectRefusal = async (from, into, reason) =>
    expect(await runCli(folder, ['merge', from, into])).toEqual({ code: 1, output: expect.stringContaining(reason) });
  await expectRefusal(kept, ad.gameId, 'is provisional');
  await expectRefusal(kept, kept, 'two different games');
  await expectRefusal(kept, '999999', 'There is no game 999999');
  await expectRefusal('moon', kept, 'whole number');

  expect(await mustRun(folder, 'merge', ad.gameId, kept)).toContain(`merged into game ${kept}, Moon Farmer`);
  await indexed(folder);
  expect(await market.visitor.search('q=moon farmer')).toMatchObject([{ id: ad.id, gameId: kept }]);
  await eventually(() => market.output().includes('Mail to ana@example.com: A game you asked for'));
  expect(await mustRun(folder, 'requests')).not.toContain('Farm');
  await expectRefusal(ad.gameId, twin, `already merged into game ${kept}`);
});

testOfEmbedded('an import closes a request that 0.1.0 stored, and its member is told', async () => {
  const folder = empty();
  restoreRelease(folder);
  expect(await mustRun(folder, 'requests')).toContain('\n1\tSample Quest\tSuper Nintendo');
  expect(await importCsv(folder, 'Sample Quest,snes,1994')).toContain('Requests closed: 1');
  expect(column(folder, 'select title from gameRequests')).toEqual([]);
  const market = await serve(folder);
  await eventually(() => market.output().includes('Mail to ben@example.com: A game you asked for'));
});
