import fc from 'fast-check';
import { Caller, type Member, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { decide, queueOf, report, reportsIn } from '#server/testing/reports';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { mailboxHash } from './mailbox';

const market = marketForEachTest({ env: { OPERATOR_EMAIL: 'help@games.example' } });
let ana: Member, ben: Member, mo: Member, ad;

beforeEach(async () => {
  [ana, ben, mo] = [await signUp(market, 'Ana'), await signUp(market, 'Ben'), await signUpModerator(market)];
  ad = await ana.publish({ description: 'Pay first' });
});

const statusOf = async (caller: Caller, body: object) =>
  (await caller.call('POST', '/reports', { reason: 'fake', ...body })).status;

test.each([
  ['hide', 'no longer on the marketplace'],
  ['suspend', 'has been suspended'],
  ['dismiss', 'no action'],
])('reporters get a receipt, then word of %s, and the one reported learns nothing of them', async (decision, words) => {
  const receipt = await report(ben, { adId: ad.id, note: 'Wants gift cards' });
  await report(market.visitor, { adId: ad.id, email: 'vera@example.com' });
  const recipients = [{ recipient: 'ben@example.com' }, { recipient: 'vera@example.com' }];
  expect(await market.takeMail()).toMatchObject(recipients);
  expect(await reportsIn(mo, receipt)).toMatchObject([
    { id: receipt.id, source: 'member', reporterName: 'Ben', note: 'Wants gift cards' },
    { source: 'visitor', reporterName: null, note: '' },
  ]);

  await decide(mo, receipt, decision, 'For our eyes');
  const mail = await market.takeMail();
  const outcomes = mail.filter(({ subject }) => subject === 'The decision on your report');
  expect(outcomes).toMatchObject(recipients);
  for (const { text } of outcomes) {
    expect(text).toContain(words);
    expect(text).toContain('help@games.example');
    expect(text).not.toContain('For our eyes');
  }
  const toAna = mail.filter(({ recipient }) => recipient === 'ana@example.com');
  expect(toAna).toHaveLength(decision === 'dismiss' ? 0 : 1);
  expect(JSON.stringify([toAna, await ana.get('/me'), await ana.get(`/ads/${ad.id}`)])).not.toMatch(
    /\b(ben|vera|gift cards)\b/i,
  );
});

test('only what the reporter can see can be reported, and not their own', async () => {
  const cleo = await signUp(market, 'Cleo');
  const { conversationId } = await ask(ben, ad);
  const visitor = (body: object) => statusOf(market.visitor, { email: 'vera@example.com', ...body });
  expect(await statusOf(ana, { adId: ad.id })).toBe(403);
  expect(await statusOf(ana, { memberId: ana.user.id })).toBe(403);
  for (const field of ['adId', 'memberId', 'conversationId']) expect(await statusOf(ben, { [field]: '99' })).toBe(404);
  for (const outsider of [cleo, mo]) expect(await statusOf(outsider, { conversationId })).toBe(404);
  expect(await visitor({ conversationId })).toBe(401);
  // Cleo has shown her name to nobody.
  expect(await visitor({ memberId: cleo.user.id })).toBe(404);
  await ana.ok('POST', `/ads/${ad.id}/pause`);
  expect([await visitor({ adId: ad.id }), await statusOf(cleo, { adId: ad.id })]).toEqual([404, 404]);
  expect(await queueOf(mo)).toEqual([]);
  expect([await statusOf(ben, { adId: ad.id }), await visitor({ memberId: ben.user.id })]).toEqual([201, 201]);
});

test('bad input is refused by its field, and an ended session is asked to sign in', async () => {
  for (const [caller, body, field] of [
    [ben, {}, 'adId'],
    [ben, { adId: ad.id, memberId: ana.user.id }, 'adId'],
    [ben, { adId: ad.id, reason: 'dull' }, 'reason'],
    [ben, { adId: ad.id, note: 'x'.repeat(LIMITS.reportNoteLength + 1) }, 'note'],
    [market.visitor, { adId: ad.id }, 'email'],
    [market.visitor, { adId: ad.id, email: 'vera' }, 'email'],
  ] as const) {
    const answer = await caller.call('POST', '/reports', { reason: 'fake', ...body });
    expect([answer.status, JSON.stringify(answer.body)]).toEqual([422, expect.stringContaining(`"${field}":`)]);
  }
  expect(await statusOf(new Caller(market.url, 'ended'), { adId: ad.id })).toBe(401);
});

test('a blocked, blocking or suspended member can still report', async () => {
  const { conversationId } = await ask(ben, ad);
  await ana.ok('PUT', `/me/blocks/${ben.user.id}`);
  await ben.ok('PUT', `/me/blocks/${ana.user.id}`);
  await mo.ok('POST', `/moderation/members/${ben.user.id}/suspend`, { reason: 'Rude' });
  for (const about of [{ adId: ad.id }, { memberId: ana.user.id }, { conversationId }])
    expect(await statusOf(ben, about)).toBe(201);
});

test('a repeat is the same report until the decision, and a new one after it', async () => {
  const [first, second] = await Promise.all([1, 2].map(() => report(ben, { adId: ad.id })));
  expect(second.id).toBe(first.id);
  expect(await queueOf(mo)).toMatchObject([{ id: first.id, reportCount: 1 }]);
  expect(await market.takeMail()).toHaveLength(1);
  await decide(mo, first, 'dismiss');
  const later = await report(ben, { adId: ad.id });
  expect(later.id).not.toBe(first.id);
  expect(await queueOf(mo)).toMatchObject([{ id: later.id, reportCount: 1 }]);
});

test('a member has an hourly rate', async () => {
  for (let count = 0; count < LIMITS.reportsPerHour; count++) await report(ben, { adId: ad.id });
  expect([await statusOf(ben, { adId: ad.id }), await statusOf(mo, { adId: ad.id })]).toEqual([429, 201]);
});

describe('a visitor', () => {
  const reportAs = (email: string, adId = ad.id) => report(market.visitor, { adId, email, note: 'Buy my pills' });

  test('counts once for a mailbox, and cannot tell from the answer whether an address has reported', async () => {
    const first = await reportAs('vera@example.com');
    for (const email of ['V.era+2@example.com', 'walt@example.com', 'ben@example.com'])
      expect(await reportAs(email)).toEqual(first);
    expect(await queueOf(mo)).toMatchObject([{ reportCount: 3 }]);
    expect(await market.takeMail()).toHaveLength(3);
  });

  test('can neither flood a mailbox nor put words in it, and every report is still taken', async () => {
    await ana.ok('PATCH', '/me', { displayName: 'Pills' });
    const count = LIMITS.receiptsToVisitorPerDay + 2;
    for (let index = 0; index < count; index++)
      await reportAs(`vera+${index}@example.com`, (await ana.publish({ edition: 'Pills', description: 'Pills' })).id);
    const cases = await queueOf(mo);
    expect(cases).toHaveLength(count);
    for (const each of cases) await decide(mo, each, 'dismiss', 'Pills');
    const mail = await market.takeMail();
    expect(mail).toHaveLength(2 * LIMITS.receiptsToVisitorPerDay);
    expect(JSON.stringify(mail)).not.toMatch(/pills|zelda|https?:/i);

    market.wait(DAY);
    await reportAs('vera@example.com');
    expect(await market.takeMail()).toHaveLength(1);
  });

  test('has one mailbox whatever the dots and the tag, and another at another domain', () => {
    const word = fc.stringMatching(/^[a-z0-9]{1,8}$/);
    fc.assert(
      fc.property(word, word, word, (first, last, tag) => {
        const plain = mailboxHash(`${first}${last}@example.com`);
        expect(mailboxHash(`${first}.${last}+${tag}@example.com`)).toBe(plain);
        expect(mailboxHash(`${first}${last}@example.org`)).not.toBe(plain);
      }),
      { seed: 12 },
    );
  });
});

describe('an ad enters the queue by itself', () => {
  const edit = async (description: string) => ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ description }));

  test('when a new member publishes a link or a phone number, and stays up', async () => {
    await ana.publish({ description: 'CUSA-12345, from 2017, was 59.99' });
    const linked = await ana.publish({ description: 'Pay at scam.example.com' });
    const phoned = await ana.publish({ edition: '+49 171 2345678' });
    expect(await queueOf(mo)).toMatchObject([
      { adId: linked.id, note: 'The ad holds a link.' },
      { adId: phoned.id, note: 'The ad holds a phone number.' },
    ]);
    const [first] = await queueOf(mo);
    expect(await reportsIn(mo, first)).toMatchObject([{ source: 'automatic', reporterName: null }]);
    expect((await market.visitor.get(`/ads/${linked.id}`)).status).toBe('active');
    await decide(mo, first, 'dismiss');
    expect(await market.takeMail()).toEqual([]);
  });

  test('on an edit too, and as one report', async () => {
    await edit('Call 0171 2345678');
    await edit('Call 0171 2345679');
    const cases = await queueOf(mo);
    expect(cases).toMatchObject([{ adId: ad.id, reportCount: 1 }]);
  });

  test('not once the member is no longer new', async () => {
    market.wait(LIMITS.newMemberDays * DAY);
    await edit('Call 0171 2345678');
    expect(await queueOf(mo)).toEqual([]);
  });
});
