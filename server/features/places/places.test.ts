import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { readFact } from '#server/infra/db/facts';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { startFakeService } from '#server/testing/fakeService';
import { POSTCODES } from '#server/testing/fixtures';
import { downloadPostcodes } from './download';
import { parsePostcodes } from './geonames';
import { importPostcodes } from './merge';
import { searchPlaces } from './search';

const market = marketForEachTest();
const find = async q => (await market.visitor.get(`/places?q=${encodeURIComponent(q)}`)).items;
const row = (country, postcode, town, lat, lng) => ({ country, postcode, town, region: '', lat, lng });

test.each([
  ['DE', '01097', '01097', 'Dresden'],
  ['de', ' D-01097 ', '01097', 'Dresden'],
  ['DE', '01097 Dresden', '01097', 'Dresden'],
  ['NL', '2741 jv', '2741', 'Waddinxveen'],
  ['NL', '2741JV', '2741', 'Waddinxveen'],
  ['SK', '81101', '811 01', 'Bratislava'],
  ['SK', '811 01', '811 01', 'Bratislava'],
])('%s %j is %s %s', async (country, typed, postcode, town) => {
  expect(await find(typed)).toMatchObject([{ postcode, town }]);
  expect((await signUp(market, 'Ana', { country, postcode: typed })).user).toMatchObject({ postcode, town });
});

test.each(['Köln', 'koeln', 'KOLN', 'Köln, Germany', 'kö'])('%j finds Köln', async typed =>
  expect(await find(typed)).toMatchObject([{ town: 'Köln' }]),
);

test('a Dutch postcode is not taken for the start of a German one', async () => {
  await importPostcodes(market.context.db, [row('DE', '27412', 'Westertimke', 53.2, 9.1)]);
  expect(await find('2741 jv')).toMatchObject([{ country: 'NL' }]);
});

test('an unknown postcode suggests the town, and an ambiguous place names the cause', async () => {
  await importPostcodes(market.context.db, [
    row('AT', '2741', 'Neustadt', 47.8, 16.2),
    row('AT', '9999', 'Neustadt', 46.7, 13.1),
  ]);
  const ana = await signUp(market, 'Ana', null);
  const refusal = async place => (await ana.call('PATCH', '/me', place)).body.message;
  expect(await refusal({ country: 'DE', postcode: '1097' })).toMatch(/typing the town/);
  expect(await refusal({ country: 'DE', postcode: '101' })).toMatch(/typing the town/);
  expect(await refusal({ postcode: '2741' })).toMatch(/several countries/);
  expect(await refusal({ country: 'AT', town: 'Neustadt' })).toMatch(/Several towns/);
});

test('a postcode with several rows has one centre, and importing again keeps its id', async () => {
  const rows = [
    row('DE', '99998', 'Ober', 50, 10),
    row('DE', '99998', 'Mittel', 50.1, 10),
    row('DE', '99998', 'Unter', 50.2, 10),
  ];
  await importPostcodes(market.context.db, rows);
  const before = [await find('99998'), await find('Ober')];
  expect(before[0]).toMatchObject([{ town: 'Mittel', lat: 50.1, lng: 10 }]);
  expect(await importPostcodes(market.context.db, rows)).toEqual({ added: 0, updated: 0, unchanged: 1 });
  expect([await find('99998'), await find('Ober')]).toEqual(before);
});

test.each([
  ['semicolons and decimal commas', POSTCODES.replaceAll('\t', ';').replace(/(\d)\.(\d)/g, '$1,$2')],
  [
    'a title, a header and empty rows',
    `Postcodes 2027\n\ncountry\tpostcode\tplace\n${POSTCODES.replaceAll('\n', '\n\t\t\n')}`,
  ],
  ['lower-case countries', POSTCODES.replace(/^\w\w/gm, code => code.toLowerCase())],
])('a file with %s reads the same', (_name, text) => expect(parsePostcodes(text)).toEqual(parsePostcodes(POSTCODES)));

test('a bad row is named by line and cause', () => {
  expect(() => parsePostcodes(POSTCODES.replace('52.8', '52.8 north'))).toThrow(
    'Line 3: “52.8 north” is not a latitude',
  );
  expect(() => parsePostcodes(POSTCODES.replace('DE', 'Germany'))).toThrow(
    'Line 1: “Germany” is not a two-letter country code',
  );
});

test('a country’s postcodes come out of its GeoNames download', async () => {
  const zip = zipSync({ 'readme.txt': strToU8('About'), 'DE.txt': strToU8(POSTCODES) });
  const geonames = await startFakeService(({ path }) =>
    path === '/DE.zip' ? { body: zip } : { status: path === '/XX.zip' ? 404 : 503, body: '' },
  );
  expect(await downloadPostcodes(geonames.url, 'DE')).toBe(POSTCODES);
  await expect(downloadPostcodes(geonames.url, 'XX')).rejects.toThrow('no postcodes for XX');
  await expect(downloadPostcodes(geonames.url, 'NL')).rejects.toThrow('import places NL.txt');
  geonames.close();
});

test('a file with no usable row is refused', () =>
  expect(() => parsePostcodes(POSTCODES.replace(/\t[\d.]+\t[\d.]+\t4$/gm, '\t\t\t'))).toThrow('No row has both'));

test('a German postcode that was saved as a number reads as it was', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 99_999 }), number => {
      const [{ postcode }] = parsePostcodes(POSTCODES.replace('10115', String(number)));
      expect([postcode.length, Number(postcode)]).toEqual([5, number]);
    }),
    { seed: 1 },
  ));

test('whatever is typed gets an answer, and the place to take is the first one offered', async () => {
  const part = fc.oneof(
    fc.constantFrom('Berlin', 'köln', '10115', '2741', 'JV', 'D', 'NL', '811', '01', 'sw1a', '#', '%', '\uffff'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const typed = fc.array(fc.tuple(part, fc.constantFrom(' ', '', '-', ', ', '/', ' (')), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(typed, async parts => {
      const { places, meant } = await searchPlaces(market.context.db, parts.flat().join(''));
      expect([null, places[0]]).toContainEqual(meant);
      expect(new Set(places.map(place => place.id)).size).toBe(places.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('two imports at once each leave their country on record', async () => {
  const { db } = market.context;
  await Promise.all(['AT', 'CH'].map(country => importPostcodes(db, [row(country, '1010', 'Sample', 47, 10)])));
  expect(await readFact(db, 'postcodeCountries')).toEqual(expect.arrayContaining(['AT', 'CH', 'DE']));
});
