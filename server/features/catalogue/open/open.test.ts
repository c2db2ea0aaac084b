import { mergeGames } from '#server/features/catalogue/merge';
import { readSettings } from '#server/settings';
import { Caller, signUp, ZELDA } from '#server/testing/client';
import { inDatabase, makeJobsDue, values } from '#server/testing/dataFolder';
import { marketForEachTest } from '#server/testing/eachTest';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { datFile, GAMECUBE_LIST } from '#server/testing/libretroFiles';
import { article, dated, startOpenSources } from '#server/testing/openSources';
import { runCli } from '#server/testing/process';
import { writeFact } from '#server/infra/db/facts';
import { DAY } from '#src/utils/rules/core/time';
import { importOpen } from './importOpen';
import { readOpenState } from './openState';

const market = marketForEachTest();
const { prepared, serve } = foldersForEachTest();
const [SWITCH, PS4, SNES, WII_U] = ['wd:Q19610114', 'wd:Q5014725', 'wd:Q183259', 'wd:Q56942'];
const game = (id, label, rest, kind = 'Q7889') => `wd:${id} wdt:P31 wd:${kind}; rdfs:label ${label}; ${rest} .`;
const TRIPLES = [
  game(
    'Q1',
    `"${ZELDA}"@en`,
    `wdt:P400 ${SWITCH}, ${WII_U}; ${dated(2017)}; wikibase:sitelinks 60; wdt:P914 wd:Q14920392; wdt:P908 wd:Q14915514, wd:Q14915515; wdt:P1651 "zw47_q9wbBE"`,
  ),
  game(
    'Q2',
    '"Moon Farmer"@mul, "Mondbauer"@de, "Fermier"@fr',
    `wdt:P400 ${PS4}, wd:Q1406; ${dated(2019)}; ${dated(2016, 'Deprecated')}; skos:altLabel "Luna Acres"@en; wikibase:sitelinks 9`,
  ),
  game('Q3', '"Moon Farmer (2020 video game)"@en', `wdt:P400 ${SWITCH}; ${dated(2020)}`),
  game('Q4', '"Beetle Red"@en', `wdt:P400 ${SNES}, ${SWITCH}; ${dated(1994)}`, 'Q116809654'),
  game('Q5', '"Never Made"@en', `wdt:P31 wd:Q61475894; wdt:P400 ${PS4}`),
  game('Q6', '"Moon Farmer Series"@en', `wdt:P400 ${PS4}`, 'Q7058673'),
  game('Q7', '"Beetle Party"@en', `wdt:P400 ${SNES}`),
  ...[
    ['Q1', 'en', ZELDA],
    ['Q2', 'en', 'Moon Farmer'],
    ['Q2', 'de', 'Mondbauer'],
    ['Q3', 'en', 'Gone'],
    ['Q4', 'en', 'beetle Red'],
    ['Q7', 'en', 'Beetle Party'],
  ].map(link => article(...link)),
].join('\n');

let sources;
beforeEach(async () => {
  sources = await startOpenSources();
  sources.setTriples(TRIPLES);
  sources.pages = {
    [`en ${ZELDA}`]: { extract: 'An adventure of 2017.\nA second paragraph.', picture: `${sources.url}/zelda.jpg` },
    'en Moon Farmer': { extract: 'A game about farming.' },
    'de Mondbauer': { extract: 'Ein Spiel über Ackerbau.' },
    'en Beetle Red': { redirect: { to: 'Beetle Red and Blue' } },
    'en Beetle Red and Blue': { extract: 'Two games about beetles.' },
    'en Beetle Party': { redirect: { to: 'Beetle (series)', tofragment: 'Spin-offs' } },
    'en Beetle (series)': { extract: 'A series.' },
  };
  sources.lists = { [GAMECUBE_LIST]: datFile([['Kite Racer (Europe)', 'DL-DOL-GKRP-EUR']]) };
});
afterEach(() => sources.close());

const run = (withPictures = false, pace = {}) =>
  importOpen(
    { ...market.context, settings: { ...market.context.settings, openSources: readSettings(sources.env).openSources } },
    withPictures,
    { gapMs: 0, firstRetryMs: 1, timeoutMs: 5_000, ...pace },
  );
const details = async (title, caller = market.visitor) => caller.get(`/games/${(await caller.game(title)).id}`);
const rows = () => market.context.db.selectFrom('games').selectAll().orderBy('id').execute();
const added = async () =>
  (await rows())
    .slice(218)
    .map(({ title, releaseYear, platforms }) => `${title} ${releaseYear} ${platforms}`)
    .sort();

test('it brings boxed games with their facts, and a second run writes nothing', async () => {
  expect((await run()).failures).toEqual([]);
  expect(await added()).toEqual([
    'Beetle Party null snes',
    'Beetle Red 1994 snes',
    'Kite Racer null gamecube',
    'Moon Farmer 2019 ps4',
    'Moon Farmer 2020 switch',
  ]);
  expect(await details(ZELDA)).toMatchObject({
    id: '1',
    description: 'An adventure of 2017.',
    articleUrl: 'https://en.wikipedia.org/wiki/The_Legend_of_Zelda%3A_Breath_of_the_Wild',
    ageRatings: ['usk12', 'pegi12'],
    videoUrls: ['https://www.youtube.com/watch?v=zw47_q9wbBE'],
    coverUrl: null,
  });
  expect((await details('Beetle Red')).description).toBe('Two games about beetles.');
  expect((await details('Beetle Party')).description).toBe('');
  const before = await rows();
  await run();
  expect(await rows()).toEqual(before);
});

test('titles and descriptions follow the reader, and either name finds the game', async () => {
  await run();
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ title: 'luna acres' });
  const german = new Caller(market.url, undefined, 'de');
  expect(await details('moon farmer ps4', german)).toMatchObject({
    title: 'Mondbauer',
    description: 'Ein Spiel über Ackerbau.',
    articleUrl: 'https://de.wikipedia.org/wiki/Mondbauer',
  });
  for (const [reader, title] of [
    [german, 'Mondbauer'],
    [market.visitor, 'Moon Farmer'],
    [german, 'Mondbauer'],
  ]) {
    for (const q of ['mondbauer', 'moon farmer']) expect(await reader.search(`q=${q}`)).toMatchObject([{ title }]);
    expect(await reader.get(`/ads/${ad.id}`)).toMatchObject({ title, game: { title } });
  }
  await ana.ok('PATCH', '/me', { language: 'de' });
  await (await signUp(market, 'Ben')).offer(ad);
  expect((await market.takeMail()).at(-1).subject).toContain('Mondbauer');
});

test('an id finds its game under a new title', async () => {
  await run();
  const { id } = await market.visitor.game('Beetle Party');
  sources.setTriples(game('Q7', '"Bug Bash"@en', `wdt:P400 ${SNES}`));
  await run();
  expect((await market.visitor.game('Bug Bash')).id).toBe(id);
});

test('pictures come only when asked for, and IGDB’s details stay', async () => {
  await run(true);
  expect(await details('Kite Racer')).toMatchObject({
    coverUrl: expect.any(String),
    screenshotUrls: [expect.any(String)],
  });
  expect(JSON.parse((await rows())[0].covers)).toEqual({ any: [`${sources.url}/zelda.jpg`] });

  const fromIgdb = { description: 'IGDB’s words', videoUrls: ['https://example.com/v'], popularity: 7 };
  await mergeGames(market.context.db, [
    { igdbId: 1, title: ZELDA, releaseYear: 2017, platforms: ['switch'], ...fromIgdb },
  ]);
  await run(true);
  expect(await details(ZELDA)).toMatchObject({
    description: 'IGDB’s words',
    articleUrl: null,
    videoUrls: fromIgdb.videoUrls,
  });
  expect((await rows())[0].popularity).toBe(7);
});

test('it keeps its pace, and waits as long as a 429 asks', async () => {
  sources.interfere = () => sources.received.length === 2 && { status: 429, headers: { 'retry-after': '1' }, body: '' };
  expect((await run(false, { gapMs: 20 })).failures).toEqual([]);
  const times = sources.received.filter(request => request.path === '/sparql').map(request => request.at);
  expect(times[2] - times[1]).toBeGreaterThanOrEqual(990);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBeGreaterThanOrEqual(18);
});

test.each([
  ['sparql', 'Wikidata', ['Kite Racer']],
  ['wikipedia', 'Wikipedia', ['Beetle Red', 'Kite Racer']],
  ['libretro', 'libretro-database', ['Beetle Red']],
])('with /%s down the others are read, and the next run makes up for it', async (path, name, titles) => {
  sources.interfere = request => request.path.startsWith(`/${path}`) && { status: 503, body: '' };
  expect((await run()).failures).toEqual([expect.stringContaining(`${name} answered 503`)]);
  expect((await added()).flatMap(line => /^Beetle Red|^Kite Racer/.exec(line) ?? [])).toEqual(titles);
  sources.interfere = () => {};
  expect((await run()).failures).toEqual([]);
  expect(await added()).toHaveLength(5);
  expect((await details('Beetle Red')).description).toBe('Two games about beetles.');
});

test('an interrupted run goes on after the last batch that it stored', async () => {
  sources.setTriples(
    Array.from({ length: 200 }, (_, n) => game(`Q${n + 1}`, `"Sample ${n + 1}"@en`, `wdt:P400 ${PS4}`)).join('\n'),
  );
  const asksFor = (request, id) => new URLSearchParams(request.body).get('query')?.includes(`wd:${id} `);
  sources.interfere = request => asksFor(request, 'Q200') && 'drop';
  await run();
  expect(await added()).toHaveLength(151);
  sources.interfere = () => {};
  sources.received.length = 0;
  await run();
  expect(await added()).toHaveLength(201);
  expect(sources.received.some(request => asksFor(request, 'Q1'))).toBe(false);
});

test('setup brings postcodes and games, and a week later the server refreshes them', async () => {
  const [folder, { env }] = [prepared(), sources];
  const { code, output } = await runCli(folder, ['setup', '--country', 'de'], { env });
  expect([code, output]).toEqual([
    0,
    expect.stringMatching(/postcodes: [^]*Wikidata: 4 added[^]*libretro-database: 1 added/),
  ]);

  sources.setTriples(game('Q9', '"Brand New"@en', `wdt:P400 ${PS4}`));
  const hasIt = async () =>
    (await values(folder, db => db.selectFrom('games').select('id').where('title', '=', 'Brand New'))).length > 0;
  await inDatabase(folder, db =>
    writeFact(db, 'openCatalogue', { withPictures: false, finishedAt: Date.now() - 7 * DAY }),
  );
  await makeJobsDue(folder);
  await serve(folder, { env });
  await eventually(hasIt);
  await eventually(async () => (await inDatabase(folder, readOpenState)).finishedAt > Date.now() - DAY);
});
