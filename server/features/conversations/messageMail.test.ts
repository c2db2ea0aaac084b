import { FinalFailure } from '#server/infra/jobs/job';
import { signUp, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { listAnyway } from '#server/testing/entries';
import { ask, linksIn, read, write } from '#server/testing/messages';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();

let ana, ben, ad;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  ad = await ana.publish();
});

/** The recipients of the mail that is due after this long. */
async function mailedAfter(ms) {
  market.wait(ms);
  return (await market.takeMail()).map(mail => mail.recipient.split('@')[0]);
}

/** Runs as the mail service is handed the next mail. */
function onNextMail(work) {
  const { sendMail } = market.context;
  market.context.sendMail = async mail => {
    market.context.sendMail = sendMail;
    await work();
    return sendMail(mail);
  };
}

test('the first mail goes at once, with a link and without the message', async () => {
  const { conversationId } = await ask(ben, ad, 'Secret words');
  const [mail, ...others] = await market.takeMail();
  expect(others).toEqual([]);
  expect(mail).toMatchObject({
    recipient: 'ana@example.com',
    subject: `New message about ${ZELDA}`,
    text: expect.stringContaining('From: Ben'),
    mentions: ['ben@example.com'],
  });
  expect(linksIn(mail)).toEqual([conversationId]);
  expect(mail.text).not.toMatch(/Secret|ben@/);
});

test('a provisional title stays out of the subject', async () => {
  await ask(ben, await listAnyway(ana, 'Pay at evil.example', 'nes'));
  expect(await market.takeMail()).toMatchObject([{ subject: 'New message about a game' }]);
});

test('messages that come during the hour are told of when it is over, and never again', async () => {
  const { conversationId: id } = await ask(ben, ad);
  expect(await mailedAfter(0)).toEqual(['ana']);
  for (const member of [ben, ben, ana]) await write(member, id);
  expect(await mailedAfter(0)).toEqual(['ben']);
  expect(await mailedAfter(HOUR - 1)).toEqual([]);
  expect(await mailedAfter(1)).toEqual(['ana']);
  expect(await mailedAfter(DAY)).toEqual([]);
  expect(await market.context.db.selectFrom('jobs').select('name').where('lane', '=', 'mail').execute()).toEqual([]);
});

test('what was read brings no mail, and uses up no hour', async () => {
  const { conversationId: id } = await ask(ben, ad);
  await read(ana, id);
  expect(await mailedAfter(MINUTE)).toEqual([]);
  await write(ben, id);
  expect(await mailedAfter(0)).toEqual(['ana']);
  await write(ben, id);
  await read(ana, id);
  expect(await mailedAfter(HOUR)).toEqual([]);
});

test('a reader who has the conversation open is mailed only if they do not fetch the message', async () => {
  const { conversationId: id } = await ask(ben, ad);
  await read(ana, id);
  await write(ben, id);
  expect(await mailedAfter(3_000)).toEqual([]);
  await read(ana, id);
  await write(ben, id);
  expect(await mailedAfter(7_000)).toEqual([]);
  expect(await mailedAfter(3_000)).toEqual(['ana']);
});

test('a message that comes while the mail is on its way gets the next one', async () => {
  const { conversationId: id } = await ask(ben, ad);
  onNextMail(() => write(ben, id));
  expect([await mailedAfter(0), await mailedAfter(HOUR - 1), await mailedAfter(1)]).toEqual([['ana'], [], ['ana']]);
});

test('a mail that is refused for good is not tried again, but later messages are told of', async () => {
  const { conversationId: id } = await ask(ben, ad);
  onNextMail(() => Promise.reject(new FinalFailure('refused')));
  expect([await mailedAfter(0), await mailedAfter(HOUR)]).toEqual([[], []]);
  await write(ben, id);
  expect(await mailedAfter(0)).toEqual(['ana']);
});

test('one member’s questions about many ads bring three mails, and then one for the rest', async () => {
  const mails = [];
  for (let count = 0; count < 28; count++) {
    await ask(ben, await ana.publish());
    mails.push(...(await market.takeMail()));
  }
  expect(mails).toHaveLength(3);
  await ask(await signUp(market, 'Cleo'), ad);
  expect(await mailedAfter(0)).toEqual(['ana']);

  market.wait(HOUR);
  const rest = await market.takeMail();
  expect(rest).toMatchObject([
    { subject: 'New messages about 25 ads', text: expect.stringMatching(/5 more.*\n.*\/offers$/) },
  ]);
  expect(linksIn(rest[0])).toHaveLength(20);
  expect(await mailedAfter(DAY)).toEqual([]);
});
