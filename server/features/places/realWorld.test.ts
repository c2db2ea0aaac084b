// What people type and import, against the built-in towns and their populations.
import { signUp } from '#server/testing/client';
import { indexed } from '#server/testing/dataFolder';
import { writeInto } from '#server/testing/fixtures';
import { folderWithRoom, removeFolder } from '#server/testing/folders';
import { AWKWARD_POSTCODES } from '#server/testing/postcodeFiles';
import { mustRun, startServer } from '#server/testing/process';

const folder = folderWithRoom();
let market, ana, report;
beforeAll(async () => {
  report = await mustRun(folder, 'import', 'places', writeInto(folder, 'postcodes.txt', AWKWARD_POSTCODES));
  market = await startServer(folder);
  await indexed(folder);
  ana = await signUp(market, 'Ana', { town: 'Stuttgart' });
});
afterAll(async () => {
  await market.stop('SIGKILL');
  await removeFolder(folder);
});

const suggest = (q, country?) =>
  market.visitor.get(`/places?${new URLSearchParams({ q, ...(country && { country }) })}`);
const label = ({ country, postcode, town }) => [country, postcode, town].filter(Boolean).join(' ');
const labels = async (q, country?) => (await suggest(q, country)).items.map(label);

test.each([
  ['Frankfurt', 'DE Frankfurt am Main'],
  ['London', 'GB London'],
  ['Porto', 'PT Porto'],
  ['Frankfurt/Main', 'DE Frankfurt am Main'],
  ['Frankfurt Main', 'DE Frankfurt am Main'],
  ['Frankfurt a. M.', 'DE Frankfurt am Main'],
  ['Frankfurt (Oder)', 'DE Frankfurt (Oder)'],
  ['Frankfurt an der Oder', 'DE Frankfurt (Oder)'],
  ['Milano (MI)', 'IT Milano'],
  ['Berlin Mitte', 'DE Berlin'],
  ['London, Ontario', 'CA London'],
  ['London Canada', 'CA London'],
  ['Rotterdam', 'NL Rotterdam'],
  ['L-4906', 'LU L-4906 Dippach'],
  ['lu 4906', 'LU L-4906 Dippach'],
  ['4906 Dippach', 'LU L-4906 Dippach'],
  ['4906 AB Oosterhout', 'NL 4906 Oosterhout'],
  ['sw1a1aa', 'GB SW1A London'],
  ['SW1A 1AA London', 'GB SW1A London'],
  ['de13ah', 'GB DE1 Derby'],
  ['75011 Paris', 'FR 75011 Paris'],
  ['Paris 75011', 'FR 75011 Paris'],
  ['75011 Accettura', 'IT 75011 Accettura'],
  ['6020 Madrid', 'ES Madrid'],
  ['6020', 'AT 6020 Innsbruck'],
  ['A-6020 Natters', 'AT 6020 Innsbruck'],
  ['70322', 'DE 70322 Stuttgart'],
  ['10150', 'DE 10150 Berlin'],
  ['38052', 'LT 38052 Panevėžys'],
  ['01067', 'DE 01067 Dresden'],
])('%j suggests %s first, and that is taken when nothing is picked', async (typed, expected) => {
  const { items, meantId } = await suggest(typed);
  expect([label(items[0]), meantId]).toEqual([expected, items[0].id]);
  expect(label(await ana.ok('PATCH', '/me', { town: typed }))).toBe(expected);
});

test('a postcode is read in the given country, and in the member’s own unless the text says otherwise', async () => {
  expect(await labels('4906', 'LU')).toEqual(['LU L-4906 Dippach']);
  expect(label(await ana.ok('PATCH', '/me', { country: 'LU', postcode: '4906' }))).toBe('LU L-4906 Dippach');
  expect((await ana.call('PATCH', '/me', { postcode: '6020' })).status).toBe(422);
  expect(label(await ana.ok('PATCH', '/me', { postcode: '75011 Accettura' }))).toBe('IT 75011 Accettura');
  expect(label(await ana.ok('PATCH', '/me', { postcode: '75011 Paris' }))).toBe('FR 75011 Paris');
  expect(await labels('B-4906')).toEqual([]);
});

test.each([
  ['Frankfurt', 'DE Frankfurt am Main'],
  ['London', 'GB London'],
  ['Halle', 'DE Halle (Saale)'],
  ['Halle, Belgium', 'BE Halle'],
])('an ad in %j by a member in Germany is in %s', async (town, expected) => {
  await ana.ok('PATCH', '/me', { country: 'DE', postcode: '70173' });
  const ad = await ana.publish({ town });
  expect(label((await ana.get(`/ads/${ad.id}`)).own.place)).toBe(expected);
});

test.each([
  ['Neustadt', /Several towns/],
  ['Springfield', /Several towns/],
  ['4906', /several countries/],
  ['70173 Hamburg', /70173 is in Stuttgart, not in Hamburg/],
  ['Frankf', /don’t know this town/],
])('%j stays a question', async (town, message) => {
  const { items, meantId } = await suggest(town);
  expect([items.length > 1, meantId]).toEqual([true, null]);
  expect((await ana.call('PATCH', '/me', { town })).body.message).toMatch(message);
});

test('the first letters suggest large towns, and a small one is offered for its whole name', async () => {
  expect((await labels('be'))[0]).toBe('DE Berlin');
  expect((await labels('mü')).slice(0, 3)).toContain('DE München');
  expect((await labels('Par')).slice(0, 5)).toEqual(expect.arrayContaining(['GB Par', 'FR Paris']));
});

test('a postcode with a wrong position makes no second town, and lies in its own', async () => {
  const { items } = await suggest('Rotterdam', 'NL');
  expect(items.filter(({ town }) => town === 'Rotterdam')).toHaveLength(1);
  expect((await suggest('3062', 'NL')).items[0].lng).toBeCloseTo(4.5, 1);
});

test('a larger town’s row under a far postcode gives it neither its name nor its position', async () =>
  expect((await suggest('2324', 'NL')).items).toMatchObject([{ town: 'Leiden', lng: 4.47 }]));

test('villages of one name in one district stay apart', async () =>
  expect(await labels('Kleinwinzigdorf')).toEqual(['DE Kleinwinzigdorf', 'DE Kleinwinzigdorf']));

test.each(['Daimler AG', 'Berliner Feuerwehr', 'Bad Nowhere'])('%j is no town', async town => {
  expect(await labels(town)).toEqual([]);
  expect((await ana.call('PATCH', '/me', { town })).status).toBe(422);
});

test.each(['Winzigamt', 'Winzigen AG'])('the village %j is not taken for a company', async town =>
  expect((await suggest(town)).items).toMatchObject([{ town }]),
);

test('the import counts the rows that it skipped or mended', async () => {
  expect(report).toMatch(/Skipped 2 rows \(the first on line \d+\) without a place name or a position/);
  expect(report).toMatch(/leading zeros, which spreadsheets drop, in 1 row/);
  expect(await labels('1067')).toEqual([]);
});
