import { hash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { readPhotoFiles } from '#server/features/photos/files';
import { readFact, writeFact } from '#server/infra/db/facts';
import { openDatabase } from '#server/infra/db/open';
import { connectToPostgres } from '#server/infra/db/postgres/open';
import { s3Store } from '#server/infra/storage/s3Store';
import { readSettings } from '#server/settings';
import { busyMember } from '#server/testing/busyMember';
import { Caller, signUp } from '#server/testing/client';
import { execute } from '#server/testing/dataFolder';
import { eventually } from '#server/testing/fixtures';
import { startFlakyProxy } from '#server/testing/flakyProxy';
import { asOfToday } from '#server/testing/releases/answers';
import { CATALOGUE_EDITION } from '#server/features/catalogue/starter/starterGames';
import { signUpModerator } from '#server/testing/moderators';
import { only, storesForEachTest } from '#server/testing/moving';
import { launch, runCli } from '#server/testing/process';
import { restoreRelease } from '#server/testing/releases/folder';
import { ON_POSTGRES, ON_S3 } from '#server/testing/services';
import { filesIn } from '#server/testing/stored';
import { on, publishWithPhotos } from '#server/testing/trading';

const { newFolder, newRoom, serve, usedFolder, afterTest } = storesForEachTest();
const onPostgres = ON_POSTGRES ? test : test.skip;
const onBoth = ON_POSTGRES && ON_S3 ? test : test.skip;

const importInto = (dataDir, source, env) => runCli(dataDir, ['import', 'folder', source], { env });
const ends = (code, pattern) => ({ code, output: expect.stringMatching(pattern) });
const contentsOf = folder => filesIn(folder).map(file => [file, hash('sha256', fs.readFileSync(file))]);
const shop = () =>
  usedFolder(async market => {
    const ana = await signUp(market, 'Ana');
    return { ana, ads: [await publishWithPhotos(ana, 1), await publishWithPhotos(ana, 1)] };
  });

async function answers(caller: Caller, paths: string[]) {
  const found = {};
  for (const route of paths) {
    const { status, body } = await caller.call('GET', route);
    found[route] = { status, body: Buffer.isBuffer(body) ? hash('sha256', body) : body };
  }
  return found;
}

async function rowsByTable(db) {
  const rows: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables())
    rows[name] = (await db.selectFrom(name).selectAll().execute()).map(row => JSON.stringify(row)).sort();
  return rows;
}

async function connect(env) {
  const db = await connectToPostgres(env.DATABASE_URL);
  afterTest(() => db.destroy());
  return db;
}

onPostgres('every row of every table arrives, the API answers as before, and no id is given twice', async () => {
  const [source, { members, heldPhoto }] = await usedFolder(async market => {
    const zora = await busyMember(market);
    const [ben, mo] = [await signUp(market, 'Ben'), await signUpModerator(market, 'Morgan')];
    const reported = await publishWithPhotos(ben, 1);
    await mo.ok('POST', '/reports', { adId: reported.id, reason: 'fake' });
    await ben.ok('DELETE', `/ads/${reported.id}`);
    await publishWithPhotos(ben, 2);
    const { db } = market.context;
    await db.insertInto('gameNames').values({ nameKey: 'sample name', gameId: 1 }).execute();
    await db.insertInto('pictures').values({ key: 'sample', bytes: 0, usedAt: 1, missingUntil: 2 }).execute();
    // Otherwise the import would add the starter games that a test's folder lacks.
    await writeFact(db, 'catalogueEdition', CATALOGUE_EDITION);
    await writeFact(db, 'searchIndexId', 'ofthefolder');
    // As if the newest ads' rows were gone.
    await sql`update sqlite_sequence set seq = 5000 where name = 'ads'`.execute(db);
    return { members: [zora, ben, mo], heldPhoto: reported.gallery[0].url };
  });
  const [twin, dataDir, env] = [newFolder(), newFolder(), await newRoom()];
  fs.cpSync(source, twin, { recursive: true });
  const untouched = contentsOf(source);
  expect(await importInto(dataDir, source, env)).toEqual(ends(0, /Copied and counted/));
  expect(contentsOf(source)).toEqual(untouched);
  expect(await importInto(dataDir, source, env)).toEqual(ends(1, /already has members, from an import/));

  const [original, target] = [await openDatabase(path.join(twin, 'marketplace.sqlite')), await connect(env)];
  const expected = await rowsByTable(original);
  const photos = await original.selectFrom('photos').select('id').execute();
  await original.destroy();
  expect(Object.keys(expected).filter(table => expected[table].length === 0)).toEqual([]);
  const facts = expect.arrayContaining(expected.facts.filter(fact => !fact.includes('searchIndexId')));
  expect(await rowsByTable(target)).toEqual({ ...expected, facts });
  expect(await readFact(target, 'searchIndexId')).toBeNull();
  await expect(target.deleteFrom('users').execute()).rejects.toThrow('foreign key');

  const [before, after] = await Promise.all([serve(twin), serve(dataDir, env)]);
  const paths = [
    ...['', '/ads', '/alerts', '/blocks', '/conversations', '/wishlist'].map(end => `/me${end}`),
    ...['/me/offers?box=sent', '/me/offers?box=received', '/members/1/ratings', '/members/2', '/games/search?q=zelda'],
    ...['/moderation/reports', '/moderation/log', '/moderation/games', '/ads/search', '/ads/3', heldPhoto],
    ...photos.flatMap(({ id }) => [`/photos/${id}`, `/photos/${id}/thumbnail`]),
  ];
  // A search engine answers once its new index is built.
  for (const route of ['/ads/search', '/games/search?q=zelda'])
    await eventually(async () => (await after.visitor.call('GET', route)).status === 200);
  for (const member of members)
    expect(await answers(on(after, member), paths)).toEqual(await answers(on(before, member), paths));
  expect((await on(after, members[2]).call('GET', heldPhoto)).status).toBe(200);
  expect((await on(after, members[1]).publish({ price: 99 })).id).toBe('5001');
});

onPostgres('a folder of 0.1.0 arrives whole in a database on which a server has started', async () => {
  const [source, dataDir, env] = [newFolder(), newFolder(), only(await newRoom(), 'DATABASE')];
  const release = restoreRelease(source);
  const untouched = contentsOf(source);
  const early = await Promise.all([serve(dataDir, env), serve(dataDir, env)]);
  expect(await importInto(dataDir, source, env)).toEqual(ends(1, /is using the database at DATABASE_URL. Stop it/));
  await Promise.all(early.map(server => server.stop()));
  expect(await importInto(dataDir, source, env)).toEqual(ends(0, /Photos in .*: [1-9]\d*\n/));
  expect(contentsOf(source)).toEqual(untouched);

  const market = await serve(dataDir, env);
  expect(await answers(market.visitor, Object.keys(release.visitor))).toMatchObject(asOfToday(release.visitor));
  for (const { tokens, answers: recorded } of Object.values(release.members))
    for (const token of tokens)
      expect(await answers(new Caller(market.url, token), Object.keys(recorded))).toMatchObject(asOfToday(recorded));
  for (const [url, digest] of Object.entries(release.photoHashes))
    expect(hash('sha256', await market.visitor.get(url))).toBe(digest);
  await eventually(() => market.output().includes('Your offer for Moon Farmer was declined'));
  const newcomer = await signUp(market, 'Gus');
  expect(Number(newcomer.user.id)).toBeGreaterThan(release.lastIds.users);
});

onPostgres('values that only SQLite allows lose no row', async () => {
  const [[source, { ads }], env] = [await shop(), await newRoom()];
  execute(
    source,
    `update ads set description = 'a' || char(0) || 'b\\u0000', createdAt = 1000.6 where id = ${ads[0].id};
     update ads set description = cast(x'61ff62' as text) where id = ${ads[1].id}`,
  );
  expect(await importInto(newFolder(), source, env)).toEqual(ends(0, /changed to fit PostgreSQL.*: 2\n/));
  expect(await (await connect(env)).selectFrom('ads').selectAll().orderBy('id').execute()).toMatchObject([
    { description: 'a\u2400b\\u0000', createdAt: 1001 },
    { description: 'a\ufffdb' },
  ]);
});

onPostgres('a folder in use is refused, and what a killed server acknowledged is taken along', async () => {
  const [[source, { ana }], dataDir, env] = [await shop(), newFolder(), await newRoom()];
  const old = await serve(source);
  const ad = await on(old, ana).publish({ price: 77 });
  expect(await importInto(dataDir, source, env)).toEqual(ends(1, /still using .* Stop it/));
  await old.stop('SIGKILL');
  const untouched = contentsOf(source);
  expect((await importInto(dataDir, source, env)).code).toBe(0);
  expect(contentsOf(source)).toEqual(untouched);
  expect((await (await serve(dataDir, env)).visitor.get(`/ads/${ad.id}`)).price).toBe(77);
});

onBoth('an import that is killed or overtaken opens for nobody, and the next leaves no deleted photo', async () => {
  const [[source, { ana, ads }], dataDir, room] = [await shop(), newFolder(), await newRoom()];
  const proxy = await startFlakyProxy(room.S3_URL);
  afterTest(proxy.close);
  const env = { ...room, S3_URL: proxy.url };
  const filesOf = ad => readPhotoFiles(s3Store(readSettings(room).s3!), ad.photos[0]);

  proxy.treat = request => (request.method === 'PUT' && request.url!.includes(ads[0].photos[0]) ? 'hang' : 'pass');
  const killed = launch(dataDir, ['import', 'folder', source], { env });
  await eventually(() => filesOf(ads[1]));
  killed.child.kill('SIGKILL');
  await killed.exited;
  await expect(serve(dataDir, room)).rejects.toThrow(/not finished.*import folder/);

  const old = await serve(source);
  await on(old, ana).ok('DELETE', `/ads/${ads[1].id}`);
  await old.stop();
  proxy.treat = request => {
    if (request.url!.includes(ads[0].photos[0])) execute(source, `update users set displayName = 'Anna'`);
    return 'pass';
  };
  expect(await importInto(dataDir, source, env)).toEqual(ends(1, /changed during the import/));
  await expect(serve(dataDir, room)).rejects.toThrow('not finished');

  expect((await importInto(dataDir, source, room)).code).toBe(0);
  expect([await filesOf(ads[1]), filesIn(dataDir)]).toEqual([null, []]);
  const market = await serve(dataDir, room);
  expect((await on(market, ana).get('/me')).displayName).toBe('Anna');
  await market.visitor.get(ads[0].gallery[0].url);
});

onPostgres('DATABASE_URL, set or unset by mistake, never shows an empty or outdated marketplace', async () => {
  const [[folder, { ana, ads }], env] = [await shop(), only(await newRoom(), 'DATABASE')];
  await expect(serve(folder, env)).rejects.toThrow(/holds members.*import folder/);
  expect((await importInto(folder, folder, env)).code).toBe(0);
  const moved = await serve(folder, env);
  await moved.visitor.get(ads[0].gallery[0].url);
  await expect(serve(newFolder(), env)).rejects.toThrow(/Photos .* are missing.*needs the same DATA_DIR/);
  await expect(serve(folder)).rejects.toThrow(/is in PostgreSQL. Set DATABASE_URL/);

  const copy = newFolder();
  expect(await runCli(folder, ['backup', copy], { env })).toEqual(ends(2, /not a whole backup[^]*pg_dump/));
  expect(filesIn(path.join(copy, 'photos'))).toHaveLength(4);
  await expect(serve(copy)).rejects.toThrow('is in PostgreSQL');

  fs.rmSync(path.join(folder, 'database-is-in-postgresql.txt'));
  await on(await serve(folder), ana).publish({ price: 77 });
  await expect(serve(folder, env)).rejects.toThrow('holds members or trade');
});

(ON_S3 ? test : test.skip)('photos move to S3 and back alone, and no store that lacks some is used', async () => {
  const [[folder, { ana, ads }], env] = [await shop(), only(await newRoom(), 'S3')];
  const importPhotos = () => runCli(folder, ['import', 'photos', folder], { env });
  await expect(serve(folder, env)).rejects.toThrow(/missing from the bucket.*import photos/);
  expect(await importPhotos()).toEqual(ends(0, /Photos in the bucket at S3_URL: 2\n/));
  const onDisk = await serve(folder);
  ads.push(await publishWithPhotos(on(onDisk, ana), 1));
  await onDisk.stop();
  await expect(serve(folder, env)).rejects.toThrow('missing from the bucket');
  expect(await importPhotos()).toEqual(ends(0, /Photos in the bucket at S3_URL: 3\n/));

  const onS3 = await serve(folder, env);
  ads.push(await publishWithPhotos(on(onS3, ana), 1));
  await expect(serve(folder)).rejects.toThrow(/last kept at http.*Set S3_URL/);
  const copy = newFolder();
  expect(await runCli(folder, ['backup', copy], { env })).toEqual(ends(0, /has the photos from S3 too/));
  for (const market of [onS3, await serve(copy)]) for (const ad of ads) await market.visitor.get(ad.gallery[0].url);
});

test('a move or backup that cannot be made says what to use, and leaves nothing', async () => {
  const [folder, copy] = [newFolder(), newFolder()];
  const closed = '127.0.0.1:1';
  const database = { DATABASE_URL: `postgres://${closed}/games` };
  const env = { ...database, S3_URL: `http://${closed}/photos`, S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'key' };
  expect(await importInto(folder, copy, {})).toEqual(ends(1, /Set DATABASE_URL.*import photos/));
  expect(await importInto(folder, copy, database)).toEqual(ends(1, /no marketplace in/));
  expect(await runCli(folder, ['backup', copy], { env })).toEqual(
    ends(1, /Nothing was backed up[^]*pg_dump[^]*bucket/),
  );
  expect([...filesIn(folder), ...filesIn(copy)]).toEqual([]);
});
