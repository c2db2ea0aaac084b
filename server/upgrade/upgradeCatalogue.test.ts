import path from 'node:path';
import SQLite from 'better-sqlite3';
import { starterGames } from '#server/features/catalogue/starter/starterGames';
import { Member } from '#server/testing/client';
import { eventually, writeInto } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { launch, mustRun } from '#server/testing/process';
import { asOfToday } from '#server/testing/releases/answers';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, serve } = foldersForEachTest();

function inDatabase(folder, work) {
  const database = new SQLite(path.join(folder, 'marketplace.sqlite'));
  try {
    return work(database);
  } finally {
    database.close();
  }
}
const select = (folder, query, ...values) => inDatabase(folder, database => database.prepare(query).all(...values));
const keyIn010 = title => title.toLowerCase().replace(/[\s':;,.!?-]+/g, '');

/** A used 0.1.0 folder, with more games as its importer stored them. Their ids start at 1001. */
function folderWith(games) {
  const folder = empty();
  const release = restoreRelease(folder);
  inDatabase(folder, database => {
    const insert = database.prepare("insert into games values (?, ?, ?, null, ?, ?, ?, ?, ?, '', '', '')");
    database.transaction(() =>
      games.forEach(([title, platforms, year, cover = null], index) =>
        insert.run(1001 + index, keyIn010(title), year ?? 0, 1001 + index, title, year, platforms, cover),
      ),
    )();
  });
  return { folder, release };
}

test('duplicates are joined with their ads and offers, and namesakes stay apart', async () => {
  const { folder, release } = folderWith([
    ['Moon Farmer', 'ps4', 2020],
    ['Grand Theft Auto V', 'ps4 xboxone', 2014, 'https://example.com/gta.jpg'],
    ['Grand Theft Auto V', 'ps5', 2022],
    ['Minecraft', 'ps5', null],
    ['Final Fantasy 7', 'ps1', 1997],
    ['Legend of Zelda, The - The Wind Waker', 'gamecube', 2003],
    ['Resident Evil 4', 'ps5', 2023],
    ['Game of Thrones', 'ps3', 2012],
    ['Game of Thrones', 'ps3', 2014],
    ['Game of Thrones', 'ps3', null],
    ['Wario Land: Shake It! - •Wario Land: The Shake DimensionPAL', 'wii', 2008],
  ]);
  const [{ id: moonFarmer }] = select(folder, "select id from games where title = 'Moon Farmer' and keyYear = 2019");
  inDatabase(folder, database => {
    for (const table of ['ads', 'offers'])
      expect(database.prepare(`update ${table} set gameId = 1001 where gameId = ?`).run(moonFarmer).changes).not.toBe(
        0,
      );
  });

  const market = await serve(folder);
  const games = await Promise.all(
    Array.from({ length: 11 }, (_, index) => market.visitor.get(`/games/${1001 + index}`)),
  );
  expect(games.map(game => (Number(game.id) > 1000 ? game.id : `${game.title} ${game.releaseYear}`))).toEqual([
    'Moon Farmer 2019',
    'Grand Theft Auto V 2013',
    'Grand Theft Auto V 2013',
    'Minecraft 2011',
    'Final Fantasy VII 1997',
    'The Legend of Zelda: The Wind Waker 2002',
    ...['1007', '1008', '1009', '1010', '1011'],
  ]);
  expect(select(folder, `select coverUrl from games where id = ${games[1].id}`)).toEqual([
    { coverUrl: 'https://example.com/gta.jpg' },
  ]);
  expect(games[3].platforms).toContain('ps5');
  expect(select(folder, 'select title, otherNames from games where id = 1011')).toEqual([
    { title: 'Wario Land: Shake It!', otherNames: 'Wario Land: The Shake Dimension' },
  ]);

  expect(
    select(folder, 'select id from ads where gameId = 1001 union select id from offerItems where gameId = 1001'),
  ).toEqual([]);
  const ben = new Member(market.url, release.members.ben.tokens[0], null);
  expect(await ben.get('/me/offers?box=sent')).toMatchObject(
    asOfToday(release.members.ben.answers['/me/offers?box=sent'].body as object),
  );

  const list = 'title,platform,year\nMoon Farmer,ps4,2020\nGrand Theft Auto V,ps5,2022\nGame of Thrones,ps3,2014';
  expect(await mustRun(folder, 'import', 'games', writeInto(folder, 'games.csv', list))).toContain(
    '0 added, 0 updated',
  );
});

test('every starter game is there and well known, what the operator imported stays, and it happens once', async () => {
  const { folder } = folderWith([['Crazy Taxi', 'gamecube', 2002]]);
  inDatabase(folder, database =>
    database.exec(`
      update games set description = 'Our words' where title = 'Halo 3';
      delete from games where title = 'Patapon';
      insert into gameRequests values (3, 'samplequestii', 'Sample Quest II', 'snes', 1), (3, 'samplequest2', 'Sample Quest 2', 'snes', 2),
        (3, 'salt&pepper', 'Salt & Pepper', null, 3), (3, 'patapon', 'Patapon', 'psp', 4)`),
  );
  await mustRun(folder, 'requests');

  expect(select(folder, "select releaseYear from games where title = 'Crazy Taxi' and mergedInto is null")).toEqual([
    { releaseYear: 1999 },
  ]);
  const wellKnown = select(folder, 'select title from games where popularity > 0 and mergedInto is null').map(
    game => game.title,
  );
  expect(wellKnown.sort()).toEqual(
    starterGames()
      .map(game => game.title)
      .sort(),
  );
  expect(select(folder, "select description from games where title = 'Halo 3'")).toEqual([
    { description: 'Our words' },
  ]);
  expect(select(folder, 'select titleKey from gameRequests order by titleKey').map(row => row.titleKey)).toEqual([
    'saltandpepper',
    'samplequest',
    'samplequest2',
  ]);

  const games = select(folder, 'select * from games');
  await mustRun(folder, 'requests');
  expect(select(folder, 'select * from games')).toEqual(games);
});

test('kills during the upgrade, and two processes that finish it together, change nothing in its result', async () => {
  const games = Array.from({ length: 400 }, (_, index) => [
    [`Farm ${index} 2JP`, 'ps3', 2012],
    [`Farm ${index} 2`, 'ps4', 2013],
    [`Farm ${index} 2`, 'switch', null],
    [`Farm ${index} 2`, 'ps3', 2016],
  ]).flat();
  const [calm, troubled] = [folderWith(games).folder, folderWith(games).folder];
  await mustRun(calm, 'requests');

  for (const phase of ['titles upgraded', 'duplicate games joined']) {
    const { child, output, exited } = launch(troubled, ['requests']);
    child.stderr?.on('data', () => output().includes(phase) && child.kill('SIGKILL'));
    await eventually(() => output().includes(phase));
    await exited;
  }
  await Promise.all([mustRun(troubled, 'requests'), mustRun(troubled, 'requests')]);

  const query = 'select id, title, releaseYear, platforms, mergedInto from games order by id';
  expect(select(troubled, query)).toEqual(select(calm, query));
  expect(select(calm, "select id from games where title like 'Farm %' and mergedInto is null")).toHaveLength(800);
}, 200_000);
