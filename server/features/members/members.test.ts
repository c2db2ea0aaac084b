import { DAY, HOUR, MINUTE } from '../../../src/utils/rules/time';
import { signUp } from '../../testing/client';
import { marketForEachTest } from '../../testing/eachTest';
import { jpeg } from '../../testing/fixtures';
import { sendCode } from './signIn';

const market = marketForEachTest();
const EMAIL = 'ana@example.com';
const ask = (email = EMAIL) => market.visitor.call('POST', '/auth/code', { email });
const verify = (code, email = EMAIL) => market.visitor.call('POST', '/auth/verify', { email, code });

async function everythingStored() {
  const { db } = market.context;
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(
      tables.map(({ name }) =>
        db
          .selectFrom(name as never)
          .selectAll()
          .execute(),
      ),
    ),
  );
}

test('an address in any case or padding is one account', async () => {
  await ask('Ana@Example.com ');
  const first = await verify(await market.codeFor(EMAIL));
  await ask();
  const second = await verify(await market.codeFor(EMAIL), ' ANA@example.COM');
  expect(first.body.user).toMatchObject({ email: EMAIL, contactEmail: EMAIL });
  expect(second.body.user.id).toBe(first.body.user.id);
});

test.each([' 012 345 ', '012-345', '012\u00a0345\n', '\u200e012345', '０１２３４５'])(
  'the code 012345 is accepted as %j',
  async typed => {
    await sendCode(market.context, EMAIL, '012345');
    expect((await verify(typed)).status).toBe(200);
  },
);

test('a code works once, for ten minutes, and a new one replaces it', async () => {
  await sendCode(market.context, EMAIL, '111111');
  await sendCode(market.context, EMAIL, '222222');
  expect((await verify('111111')).status).toBe(422);
  expect((await verify('222222', 'ben@example.com')).status).toBe(422);
  expect((await verify('222222')).status).toBe(200);
  expect((await verify('222222')).status).toBe(422);
  await sendCode(market.context, EMAIL, '333333');
  market.wait(10 * MINUTE);
  expect((await verify('333333')).body.fields.code).toMatch(/expired/);
});

test('five wrong tries lock an address for an hour, whatever is resent', async () => {
  const tries = await Promise.all(Array.from({ length: 8 }, () => verify('999999')));
  expect(tries.filter(({ status }) => status === 422)).toHaveLength(5);
  await sendCode(market.context, EMAIL, '123456');
  expect((await verify('123456')).status).toBe(429);
  market.wait(HOUR);
  await sendCode(market.context, EMAIL, '123456');
  expect((await verify('123456')).status).toBe(200);
});

test('an address gets ten codes an hour', async () => {
  for (let sent = 0; sent < 10; sent++) expect((await ask()).status).toBe(200);
  expect((await ask()).status).toBe(429);
});

test('no code or token is kept readable once the mail is sent', async () => {
  const answer = await ask();
  const code = await market.codeFor(EMAIL);
  expect(JSON.stringify(answer.body) + (await everythingStored())).not.toMatch(new RegExp(`\\b${code}\\b`));
  const { token } = (await verify(code)).body;
  expect(await everythingStored()).not.toContain(token);
});

test('a session lasts 90 days', async () => {
  const ana = await signUp(market, 'Ana');
  market.wait(90 * DAY - 1);
  expect((await ana.call('GET', '/me')).status).toBe(200);
  market.wait(1);
  expect((await ana.call('GET', '/me')).status).toBe(401);
});

test.each([
  [{ displayName: 'A' }, 'displayName'],
  [{ displayName: 'x'.repeat(31) }, 'displayName'],
  [{ contactEmail: 'a@b.com\nBcc: c@d.com' }, 'contactEmail'],
  [{ contactEmail: 'a@b.com,c@d.com' }, 'contactEmail'],
  [{ country: 'Germany', postcode: '10115' }, 'country'],
  [{ country: 'NL' }, 'postcode'],
  [{ town: 'Atlantis' }, 'town'],
])('the profile refuses %j', async (changes, field) => {
  const { status, body } = await (await signUp(market, 'Ana')).call('PATCH', '/me', changes);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
});

test('a name and a place come before a first ad or offer', async () => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const ben = await signUp(market, 'Ben', null);
  expect((await ben.tryOffer(ad)).body.fields).toHaveProperty('displayName');
  await ben.ok('PATCH', '/me', { displayName: 'Ben' });
  expect((await ben.call('POST', '/ads', await ben.adBody())).body.fields).toHaveProperty('placeId');
});

test('deleting an account removes its ads, closes its offers and erases what was personal', async () => {
  const [zora, ben] = [await signUp(market, 'Zorabel'), await signUp(market, 'Ben')];
  const photo = await zora.upload(await jpeg());
  const ad = await zora.publish({ photos: [photo.id], description: 'Ring the Zorabel bell' });
  await zora.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
  await zora.offer(await ben.publish({ title: 'Hades' }), { message: 'Zorabel here' });
  await market.takeMail();

  await zora.ok('DELETE', '/me');
  expect(await everythingStored()).not.toMatch(/zorabel/i);
  expect((await market.visitor.search()).map(card => card.title)).toEqual(['Hades']);
  expect((await market.visitor.call('GET', photo.url)).status).toBe(404);
  expect((await zora.call('GET', '/me')).status).toBe(401);
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined', otherName: 'A former member' }]);
  expect(await ben.offers('received')).toMatchObject([{ status: 'withdrawn' }]);
  expect((await market.takeMail()).map(mail => mail.recipient)).toEqual(['ben@example.com', 'ben@example.com']);
  expect((await signUp(market, 'Zorabel')).user.id).not.toBe(zora.user.id);
});
