import net from 'node:net';
import { text } from 'node:stream/consumers';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { breakWrites } from '#server/testing/brokenWrites';
import { signUp, signUpMany } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
const OFFERS = 2.5 * ROWS_PER_STEP;
let seller, buyers, ad;
beforeEach(async () => {
  seller = await signUp(market, 'Ana');
  ad = await seller.publish();
  buyers = await signUpMany(market, 'Buyer', OFFERS);
  for (const buyer of buyers) await buyer.offer(ad);
  await market.takeMail();
});

async function expectEachToldOnce(reason) {
  market.wait(MINUTE);
  await market.runJobs('chores');
  const mails = (await market.takeMail()).filter(mail => mail.recipient !== seller.user.email);
  expect(mails.map(mail => mail.recipient).sort()).toEqual(buyers.map(buyer => buyer.user.email).sort());
  for (const mail of mails) expect(mail.text).toMatch(new RegExp(`was declined[^]*${reason}`));
}

test('selling declines every offer and tells each buyer once, answering others between the steps', async () => {
  // This request lacks only its last line, which is sent as the first step commits.
  const socket = net.connect(Number(new URL(market.url).port), '127.0.0.1');
  socket.write(`GET /me/inbox HTTP/1.0\r\nauthorization: Bearer ${seller.token}\r\n`);
  await market.visitor.get('/health');
  market.context.jobsQueued = jest.fn().mockImplementationOnce(() => {
    socket.write('\r\n');
    // Stands still, so that the line has arrived before the server next looks.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 250);
  });

  await seller.ok('POST', `/ads/${ad.id}/sold`);
  expect(await seller.get('/me/inbox')).toMatchObject({ pending: 0 });
  const meanwhile = JSON.parse((await text(socket)).split('\r\n\r\n')[1]);
  expect([OFFERS - ROWS_PER_STEP, OFFERS - 2 * ROWS_PER_STEP]).toContain(meanwhile.pending);
  await expectEachToldOnce('has been sold');
});

test('after a change of condition, an old offer cannot be accepted before its turn, and a new one stays', async () => {
  const last = buyers.at(-1);
  const [old] = await last.offers('sent');
  const mend = await breakWrites(market.context, 'update', 'offers', `old.id = ${old.id}`);
  await seller.ok('PUT', `/ads/${ad.id}`, await seller.adBody({ condition: 'like_new' }));
  await mend();

  expect(await last.offers('sent')).toMatchObject([{ status: 'pending' }]);
  expect(await seller.call('POST', `/offers/${old.id}/accept`)).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('edition changed') },
  });
  const newer = await (await signUp(market, 'Cleo')).offer(ad);

  await expectEachToldOnce('changed the ad');
  expect(await seller.get('/me/inbox')).toMatchObject({ pending: 1 });
  expect(await seller.ok('POST', `/offers/${newer.id}/accept`)).toMatchObject({ status: 'accepted' });
});
