import { signUp } from '#server/testing/client';
import { column, execute } from '#server/testing/dataFolder';
import { writeInto } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { AWKWARD_POSTCODES } from '#server/testing/postcodeFiles';
import { mustRun } from '#server/testing/process';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, serve } = foldersForEachTest();

// As 0.1.0 stored them: built-in towns, then what it made of an import.
const PLACES = `insert into places values
  (1, 'DE', null, 'Frankfurt (Oder)', 'Brandenburg', 'frankfurt oder', 52.34714, 14.55062),
  (2, 'DE', null, 'Frankfurt am Main', 'Hesse', 'frankfurt am main', 50.11552, 8.68417),
  (3, 'DE', null, 'Munich', 'Bavaria', 'munich', 48.13743, 11.57549),
  (4, 'DE', null, 'München', 'Bavaria', 'munchen', 48.13743, 11.57549),
  (5, 'AT', null, 'Innsbruck', 'Tyrol', 'innsbruck', 47.26266, 11.39454),
  (6, 'NL', null, 'Rotterdam', 'South Holland', 'rotterdam', 51.9225, 4.47917),
  (7, 'NL', null, 'Rotterdam', 'South Holland', 'rotterdam', 51.86, 3.94),
  (8, 'DE', null, 'Daimler AG', 'Baden-Württemberg', 'daimler ag', 48.79, 9.24),
  (9, 'DE', '70322', 'Daimler AG', 'Baden-Württemberg', '#70322', 48.79, 9.24),
  (10, 'AT', '6020', 'Natters', 'Tirol', '#6020', 47.2367, 11.3833),
  (11, 'LU', 'L-4906', 'Dippach', 'Capellen', '#l4906', 49.59, 5.98),
  (12, 'DE', '1067', 'Dresden', 'Sachsen', '#1067', 51.06, 13.72),
  (13, 'DE', '1097', 'Dresden', 'Sachsen', '#1097', 51.07, 13.74)`;

async function upgraded() {
  const folder = empty();
  restoreRelease(folder);
  execute(folder, PLACES);
  const market = await serve(folder);
  const find = async q => (await market.visitor.get(`/places?q=${encodeURIComponent(q)}`)).items;
  return { folder, market, find, ids: async q => (await find(q)).map(place => Number(place.id)) };
}

test('the upgrade ranks stored towns and mends stored postcodes under their ids', async () => {
  const { folder, market, ids } = await upgraded();
  expect(market.output()).toContain('run “import places” again for DE, NL, SK');
  expect(await ids('Frankfurt')).toEqual([2, 1]);
  expect((await signUp(market, 'Gus', { town: 'Frankfurt' })).user.placeId).toBe('2');
  expect(column(folder, 'select id from places where population > 1e6')).toEqual([3, 4]);
  expect([await ids('4906'), await ids('L-4906'), await ids('01067')]).toEqual([[11], [11], [12]]);
  expect(await ids('01097')).toEqual([171123]);
  expect(await mustRun(folder, 'requests')).not.toContain('import places');
});

test('importing again mends names and duplicates, and members and ads keep their places', async () => {
  const { folder, market, find, ids } = await upgraded();
  const gus = await signUp(market, 'Gus', { placeId: '8' });
  const ad = await gus.publish({ placeId: '9' });
  const cardTown = async () => (await market.visitor.search()).find(card => card.id === ad.id).town;
  expect([await cardTown(), await ids('Rotterdam')]).toEqual(['Daimler AG', [6, 7]]);

  await mustRun(folder, 'import', 'places', writeInto(folder, 'postcodes.txt', AWKWARD_POSTCODES));
  expect([await ids('Daimler'), await ids('Rotterdam'), await ids('L-4906')]).toEqual([[], [6], [11]]);
  expect(await find('6020')).toMatchObject([{ id: '10', town: 'Innsbruck' }]);
  expect(await gus.get('/me')).toMatchObject({ placeId: '8', town: 'Stuttgart' });
  expect(await gus.get(`/ads/${ad.id}`)).toMatchObject({ town: 'Stuttgart', own: { place: { id: '9' } } });
  expect(await cardTown()).toBe('Stuttgart');
  expect(await gus.publish()).toMatchObject({ town: 'Stuttgart' });
});
