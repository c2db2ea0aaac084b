import fs from 'node:fs';
import path from 'node:path';
import { Caller, photoForm, signUp } from './testing/client';
import { indexed } from './testing/dataFolder';
import { startFakeService } from './testing/fakeService';
import { eventually, jpeg, picture, writeInto } from './testing/fixtures';
import { foldersForEachTest } from './testing/folders';
import { mustRun, runCli } from './testing/process';
import { ON_POSTGRES, ON_S3 } from './testing/services';

const { empty, prepared, serve } = foldersForEachTest();

test('a fresh install has towns and the starter catalogue, and its demo stays apart', async () => {
  const folder = empty();
  const demo = await serve(folder, { demo: true, env: { LOG_LEVEL: '' } });
  expect(demo.output()).toMatch(/This is a demo[^]*Sign-in codes/);
  expect(await demo.visitor.search()).toHaveLength(24);
  await demo.stop();
  expect(demo.output()).not.toContain('{');

  const market = await serve(folder);
  expect(await market.visitor.search()).toEqual([]);
  const ana = await signUp(market, 'Ana', { country: 'DE', town: 'berlin' });
  expect(await ana.publish()).toMatchObject({ town: 'Berlin', coverUrl: null });
  expect((await market.visitor.get('/places?q=berlin')).items[0]).toMatchObject({ country: 'DE' });
  const [mail] = fs.readdirSync(path.join(folder, 'mail'));
  expect(fs.readFileSync(path.join(folder, 'mail', mail), 'utf8')).toMatch(/^To: ana@example.com\r\nSubject: \d{6} /m);
  expect(await runCli(folder, ['seed', '--ads', '5'])).toMatchObject({
    code: 1,
    output: expect.stringContaining('real members'),
  });
});

test.each([
  [['serve'], { MAILGUN_API_KEY: 'key', MAILGUN_DOMAIN: 'mg.example.com' }, 'Set PUBLIC_URL'],
  [['serve'], { SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM must be set'],
  [['serve'], { SITE_ICON: 'missing.png' }, 'SITE_ICON must name'],
  [['serve'], { MAILGUN_API_KEY: 'key' }, 'MAILGUN_DOMAIN must be set'],
  [['serve'], { MAILGUN_DOMAIN: 'mg.example.com' }, 'MAILGUN_API_KEY must be set'],
  [['serve'], { BANNER_IMAGE_URL: 'https://shop.example/a.png' }, 'BANNER_LINK_URL must be set'],
  [['serve'], { PORT: 'eighty' }, 'PORT must be'],
  [['serve'], { PUBLIC_URL: 'games.example' }, 'PUBLIC_URL must be'],
  [['serve'], { TRUST_PROXY: 'yes please' }, 'TRUST_PROXY must be'],
  [['import', 'games', '--igdb'], { IGDB_CLIENT_ID: 'id' }, 'IGDB_CLIENT_SECRET must be set'],
  [['import', 'games', '--igdb'], {}, 'Set IGDB_CLIENT_ID'],
  [['import', 'games', 'missing.csv'], {}, 'There is no file'],
  [['seed', '--ads', 'many'], {}, 'whole number'],
  [['backup', 'copy'], {}, ON_POSTGRES && ON_S3 ? 'Nothing was backed up' : 'There is no marketplace'],
])('%j with %j stops with a message, having written nothing', async (args, env, message) => {
  const folder = empty();
  expect(await runCli(folder, args, { env })).toEqual({ code: 1, output: expect.stringContaining(message) });
  expect(fs.readdirSync(folder)).toEqual([]);
});

test('a refused import changes nothing; hide and imports reach a running server at once', async () => {
  const folder = prepared();
  const market = await serve(folder);
  const refused = await runCli(folder, [
    'import',
    'games',
    writeInto(folder, 'bad.csv', 'title,platform\nMoon Farmer,ps4\n,ps4'),
  ]);
  expect(refused).toEqual({ code: 1, output: expect.stringContaining('Line 3: the title is empty') });
  expect(await market.visitor.game('moon farmer')).toBeUndefined();

  const igdb = await startFakeService(({ path: route, body }) => ({
    body:
      route === '/token'
        ? { access_token: 't' }
        : body.includes('id > 0')
          ? [{ id: 1, name: 'Moon Farmer', platforms: [48] }]
          : [],
  }));
  const env = {
    IGDB_CLIENT_ID: 'id',
    IGDB_CLIENT_SECRET: 'secret',
    IGDB_URL: igdb.url,
    IGDB_TOKEN_URL: `${igdb.url}/token`,
  };
  expect((await runCli(folder, ['import', 'games', '--igdb'], { env })).output).toMatch(/1 games read[^]*1 added/);
  igdb.close();

  await indexed(folder);
  const ad = await (await signUp(market, 'Ana')).publish({ title: 'moon farmer' });
  await indexed(folder);
  expect(await market.visitor.search('q=moon')).toHaveLength(1);
  await mustRun(folder, 'hide', ad.id);
  expect(await market.visitor.search('q=moon')).toEqual([]);
});

test('with Mailgun set, each request is logged as JSON, with no code, token, address or position', async () => {
  const mailgun = await startFakeService(() =>
    mailgun.received.length === 1 ? { status: 500, body: { message: 'Oops' } } : { body: { message: 'Queued' } },
  );
  const market = await serve(prepared(), {
    env: {
      LOG_LEVEL: '',
      MAILGUN_API_KEY: 'secret-key',
      MAILGUN_DOMAIN: 'mg.example.com',
      MAILGUN_URL: mailgun.url,
      PUBLIC_URL: 'https://games.example',
    },
  });
  await market.visitor.ok('POST', '/auth/code', { email: 'ana@example.com' });
  const [, code] = /(\d{6}) is your/.exec((await eventually(() => mailgun.received[1])).body)!;
  const { token } = await market.visitor.ok('POST', '/auth/verify', { email: 'ana@example.com', code });
  for (const route of ['/ads/search?', '/ads/search?sort=x&', '/nowhere?'])
    await new Caller(market.url, token).call('GET', `${route}lat=48.77&lng=9.18`);
  await market.stop();
  mailgun.close();
  expect(market.output()).toContain('will be tried again');
  const lines = market
    .output()
    .match(/^{.*/gm)!
    .map(line => JSON.parse(line));
  expect(lines.filter(line => line.req).map(({ req, status }) => `${req.method} ${req.route} ${status}`)).toEqual([
    'POST /auth/code 200',
    'POST /auth/verify 200',
    'GET /ads/search 200',
    'GET /ads/search 422',
    'GET null 404',
  ]);
  expect(lines.filter(line => line.req).map(line => Object.keys({ ...line, ...line.req }).join())).toEqual(
    Array(5).fill('level,time,req,status,ms,msg,method,route'),
  );
  for (const secret of [code, token, 'ana@', '48.77', 'secret-key']) expect(market.output()).not.toContain(secret);
});

test('pages carry a content security policy, and static files are compressed and cached', async () => {
  const { visitor } = await serve(prepared());
  const page = await visitor.call('GET', '/ad/1');
  expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  const script = await visitor.call('GET', /\/assets\/index[^"]+\.js/.exec(page.body.toString())![0], undefined, {
    'accept-encoding': 'br, gzip',
  });
  expect([script.headers.get('content-encoding'), script.headers.get('cache-control')]).toEqual([
    'br',
    expect.stringContaining('immutable'),
  ]);
  for (const route of ['/assets/..%2F..%2Fpackage.json', '/assets/missing.js'])
    expect((await visitor.call('GET', route)).status).toBe(404);
});

test('under a memory cap, input past the limits is refused and the largest allowed photos pass', async () => {
  // On Linux, ulimit -d caps the heap and native buffers alike.
  const market = await serve(prepared(), {
    prelude: 'ulimit -d 900000',
    env: { NODE_OPTIONS: '--max-old-space-size=96' },
  });
  const ana = await signUp(market, 'Ana');
  const small = await jpeg(16, 16);
  const claimsToBeHuge = Buffer.from(small);
  claimsToBeHuge.writeUInt32BE(0x75307530, small.indexOf('ffc0', 0, 'hex') + 5);
  const largest = await picture(8000, 8000).png().toBuffer();

  const answers = await Promise.all([
    ana.call('POST', '/ads', { description: 'x'.repeat(70_000) }),
    ana.call('POST', '/photos', photoForm(Buffer.concat([small, Buffer.alloc(10 * 1024 * 1024)]))),
    ana.call('POST', '/photos', photoForm(Buffer.alloc(60 * 1024 * 1024))),
    ana.call('POST', '/photos', photoForm(claimsToBeHuge)),
    ana.call('GET', `/ads/search?q=${'a'.repeat(20_000)}`),
    ...Array.from({ length: 8 }, () => ana.call('POST', '/photos', photoForm(largest))),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([413, 413, 413, 422, 431, ...Array(8).fill(201)]);
  expect(answers[3].body.message).toContain('64 megapixels');
});
