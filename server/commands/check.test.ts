import sharp from 'sharp';
import { signUp } from '#server/testing/client';
import { mailgunForEachTest } from '#server/testing/fakeMailgun';
import { picture, writeInto } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { mustRun, runCli } from '#server/testing/process';
import { smtpForEachTest } from '#server/testing/smtpServer';

const { empty, prepared, serve } = foldersForEachTest();
const [smtp, mailgun] = [smtpForEachTest(), mailgunForEachTest()];
const OPERATOR = { OPERATOR_NAME: 'Sample', OPERATOR_ADDRESS: 'Musterweg 1', OPERATOR_EMAIL: 'op@example.com' };

test('check lists all that a new marketplace lacks, and passes once it is there', async () => {
  const bare = await runCli(empty(), ['check']);
  expect([bare.code, bare.output.match(/^MISSING/gm).length]).toEqual([1, 6]);

  const folder = prepared();
  await mustRun(folder, 'moderator', 'add', 'mo@example.com');
  await mustRun(
    folder,
    'import',
    'games',
    writeInto(folder, 'g.csv', 'title,platform,cover\nMoon Farmer,ps4,https://example.com/c.jpg'),
  );
  const ready = await runCli(folder, ['check'], { env: { ...smtp.env, ...OPERATOR } });
  expect(ready).toMatchObject({ code: 0, output: expect.stringMatching(/ok +SMTP[^]*ready to open at https:/) });
  expect(smtp.taken).toEqual([]);
});

test('check names each service that fails, and no password', async () => {
  const env = { ...smtp.env, SMTP_URL: smtp.env.SMTP_URL.replace('p%40ss', 'hunter2'), SITE_ICON: 'missing.png' };
  const { code, output } = await runCli(prepared(), ['check'], { env });
  expect([code, output.match(/(?<=^FAILED +)\w+/gm), output.includes('hunter2')]).toEqual([1, ['SMTP', 'Icon'], false]);
  expect((await runCli(prepared(), ['check'], { env: mailgun.env })).output).toMatch(/ok +Mailgun/);
  expect(mailgun.taken).toMatchObject([{ 'o:testmode': 'yes' }]);
});

test('the operator’s name and icon are in pages, manifest and mail, and https brings HSTS', async () => {
  const folder = prepared();
  const SITE_ICON = writeInto(folder, 'icon.png', await picture(300, 200).png().toBuffer());
  const market = await serve(folder, {
    env: { SITE_NAME: 'Pixel <&> Post', SITE_ICON, PUBLIC_URL: 'https://games.example' },
  });
  const { visitor } = market;
  const { headers, body } = await visitor.call('GET', '/terms');
  expect(String(body)).toContain('Pixel &lt;&amp;&gt; Post');
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=/);
  expect((await visitor.get('/manifest.webmanifest')).name).toBe('Pixel <&> Post');
  const ana = await signUp(market, 'Ana');
  expect((await ana.call('PATCH', '/me', { displayName: 'pixel <&> post' })).status).toBe(422);
  expect([String(body), market.output(), JSON.stringify(await visitor.get('/legal/terms'))].join()).not.toContain(
    'Game Classifieds',
  );
  const colourOf = async image => (await sharp(image).stats()).dominant;
  for (const path of [(await visitor.get('/meta')).iconUrl, '/icons/any-512.png'])
    expect(await colourOf(await visitor.get(path))).toEqual(await colourOf(SITE_ICON));
});

test('without PUBLIC_URL, no page names an address', async () => {
  const market = await serve(prepared());
  const ad = await (await signUp(market, 'Ana')).publish();
  for (const path of ['/', `/ad/${ad.id}`, '/robots.txt', '/sitemap.xml']) {
    const { headers, body } = await market.visitor.call('GET', path);
    expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).not.toMatch(/127\.0\.0\.1|undefined|localhost/);
    expect(headers.get('strict-transport-security')).toBeNull();
  }
});
