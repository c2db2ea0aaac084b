import { attemptJob } from '#server/infra/jobs/attempt';
import { claimJobs } from '#server/infra/jobs/leases';
import { marketForEachTest } from '#server/testing/eachTest';
import { everythingStored } from '#server/testing/stored';
import { HOUR, MINUTE } from '#src/utils/rules/core/time';
import { codeFrom, signInMail } from './signInMail';

const market = marketForEachTest();
const EMAIL = 'ana@example.com';
const MINE = '192.0.2.1';
const stranger = (index = 0) => `198.51.100.${index}`;

const post = (path, body, network = MINE) => market.visitor.call('POST', path, body, { 'x-forwarded-for': network });
const ask = (network?, email = EMAIL) => post('/auth/code', { email }, network);
const verify = (code, network?, email = EMAIL) => post('/auth/verify', { email, code }, network);
const open = (link, network?) => post('/auth/link', link, network);
const linkIn = mail => Object.fromEntries(new URL(/https:\S+/.exec(mail.text)![0]).searchParams);
const otherThan = code => (code === '000000' ? '000001' : '000000');

async function newCode() {
  await ask();
  return market.codeFor(EMAIL);
}

async function statusesOf(count, call) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await call(statuses.length)).status);
  return statuses;
}

test('an address in any case or padding is one account', async () => {
  await ask(MINE, 'Ana@Example.com ');
  const first = await verify(await market.codeFor(EMAIL));
  const second = await verify(await newCode(), MINE, ' ANA@example.COM');
  expect(first.body.user).toMatchObject({ email: EMAIL, contactEmail: EMAIL });
  expect(second.body.user.id).toBe(first.body.user.id);
});

test.each(['info@kfz-müller.example', 'Info@KFZ-MÜLLER.example', 'info@kfz-mu\u0308ller.example'])(
  '%j is the same member as its punycode form',
  async typed => {
    const ascii = 'info@xn--kfz-mller-u9a.example';
    const ids = [];
    for (const email of [typed, ascii]) {
      await ask(MINE, email);
      ids.push((await verify(await market.codeFor(ascii), MINE, email)).body.user.id);
    }
    expect(ids[0]).toBe(ids[1]);
  },
);

test.each([' 012 345 ', '012-345', '012\u00a0345\n', '\u200e012345', '０１２３４５'])(
  'the code 012345 is accepted as %j',
  async typed => {
    const seed = '23939';
    expect(codeFrom(seed)).toBe('012345');
    await ask();
    await market.context.db.updateTable('signInCodes').set({ seed }).execute();
    expect((await verify(typed)).status).toBe(200);
  },
);

test('a code works once, for its own address, for ten minutes', async () => {
  const code = await newCode();
  expect((await verify(code, MINE, 'ben@example.com')).status).toBe(422);
  expect((await verify(code)).status).toBe(200);
  expect((await verify(code)).status).toBe(422);
  const late = await newCode();
  market.wait(10 * MINUTE);
  expect((await verify(late)).body.fields.code).toMatch(/expired/);
});

test('five wrong tries lock their network out for an hour, whatever is resent', async () => {
  const wrong = otherThan(await newCode());
  const tries = await Promise.all(Array.from({ length: 8 }, () => verify(wrong)));
  expect(tries.filter(({ status }) => status === 422)).toHaveLength(5);
  expect((await verify(await newCode())).status).toBe(429);
  market.wait(HOUR);
  expect((await verify(await newCode())).status).toBe(200);
});

test('a stranger’s wrong codes and requests neither lock me out nor void my code', async () => {
  const code = await newCode();
  expect(await statusesOf(6, () => verify(otherThan(code), stranger()))).toEqual([...Array(5).fill(422), 429]);
  expect(await statusesOf(11, () => ask(stranger()))).toEqual([...Array(10).fill(200), 429]);
  expect((await ask()).status).toBe(200);
  expect(new Set((await market.takeMail('codes')).map(mail => mail.subject.slice(0, 6)))).toEqual(new Set([code]));
  expect((await verify(code)).status).toBe(200);
});

test('any number of networks get 25 tries and 30 mails an hour, and even then a link lets me in', async () => {
  const code = await newCode();
  const tries = await statusesOf(40, index => verify(otherThan(code), stranger(index)));
  expect(tries).toEqual([...Array(25).fill(422), ...Array(15).fill(429)]);
  expect(await statusesOf(30, index => ask(stranger(index)))).toEqual([...Array(29).fill(200), 429]);
  const [oldest] = await market.takeMail('codes');

  market.wait(HOUR - 1);
  for (const refused of [await ask(), await verify(code)])
    expect([refused.status, refused.body.message]).toEqual([429, expect.stringContaining('Open the link')]);
  expect(new Set(await statusesOf(250, () => open({ email: EMAIL, link: 'guess' })))).toEqual(new Set([422]));
  expect((await open(linkIn(oldest))).body.user.email).toBe(EMAIL);
  expect((await ask()).status).toBe(200);
});

test('a link works once, for its own address, for an hour, and signing in ends the others', async () => {
  await ask();
  await ask();
  const [first, second] = await market.takeMail('codes');
  expect((await open({ ...linkIn(first), email: 'ben@example.com' })).status).toBe(422);
  const both = await Promise.all([open(linkIn(first)), open(linkIn(first))]);
  expect(both.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect([(await open(linkIn(second))).status, (await verify(second.subject.slice(0, 6))).status]).toEqual([422, 422]);

  await ask();
  const [late] = await market.takeMail('codes');
  market.wait(HOUR);
  expect((await open(linkIn(late))).body.fields.link).toMatch(/expired/);
});

test('no code, link, token or network address is kept readable once the mail is sent', async () => {
  const answer = await ask();
  const [mail] = await market.takeMail('codes');
  const code = mail.subject.slice(0, 6);
  await verify(otherThan(code));
  expect(JSON.stringify(answer.body) + (await everythingStored(market.context))).not.toMatch(
    new RegExp(`\\b${code}\\b|${linkIn(mail).link}|${MINE}`),
  );
  const { token } = (await verify(code)).body;
  expect(await everythingStored(market.context)).not.toContain(token);
});

test('what is left of an unfinished sign-in is cleared within two hours', async () => {
  await verify(otherThan(await newCode()));
  await market.runJobs('chores');
  expect(await everythingStored(market.context)).toContain(EMAIL);
  market.wait(HOUR);
  await market.runJobs('chores');
  expect(await everythingStored(market.context)).not.toMatch(/ana@|emailHash/);
});

test('no table ever holds a usable link, and the link of a mail that is sent again stays good', async () => {
  const email = 'ana@example.com';
  await market.visitor.ok('POST', '/auth/code', { email });
  const queued = await everythingStored(market.context);
  const [row] = await claimJobs(market.context, 'codes', 1);
  await attemptJob(market.context, signInMail, row);
  market.wait(MINUTE);
  const links = (await market.takeMail('codes')).map(({ text }) => /link=([\w-]+)/.exec(text)[1]);
  expect(links).toHaveLength(2);
  for (const link of links) expect(queued + (await everythingStored(market.context))).not.toContain(link);
  expect((await market.visitor.call('POST', '/auth/link', { email, link: links[0] })).status).toBe(200);
});
