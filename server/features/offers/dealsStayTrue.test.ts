import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ENGLISH } from '#server/testing/english';
import { hideAsOperator } from '#server/testing/takedowns';
import { allowedActions } from '#src/utils/rules/offer/offerStates';

const market = marketForEachTest();
let ana, ben, ad, offer;
beforeEach(async () => {
  [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  ad = await ana.publish();
  offer = await ben.offer(ad);
  await ana.ok('POST', `/offers/${offer.id}/accept`);
  await market.takeMail();
});

/** A takedown also tells the seller. */
const mailToBuyer = async () => (await market.takeMail()).filter(mail => mail.recipient === ben.user.email);

const ENDINGS = [
  ['deleting the ad', () => ana.ok('DELETE', `/ads/${ad.id}`)],
  ['hiding the ad', () => hideAsOperator(market.context, Number(ad.id))],
  ['deleting the seller’s account', () => ana.ok('DELETE', '/me')],
] as const;

test.each(ENDINGS)('%s ends the deal, mails the buyer and takes the address back', async (_name, end) => {
  await end();
  const [seen] = await ben.offers('sent');
  expect(seen).toMatchObject({ status: 'declined', calledOff: true, ad: { reserved: false, sold: false } });
  expect(seen).not.toHaveProperty('contactEmail');
  expect(await mailToBuyer()).toMatchObject([{ subject: expect.stringMatching(/called off$/) }]);
});

test.each(ENDINGS)('after a sale, %s leaves it final', async (_name, end) => {
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  await market.takeMail();
  await end();
  const [seen] = await ben.offers('sent');
  expect([seen.status, seen.ad.sold, allowedActions(seen)]).toEqual(['accepted', true, []]);
  expect((await ben.call('POST', `/offers/${offer.id}/withdraw`, { from: 'accepted' })).status).toBe(409);
  expect(await mailToBuyer()).toEqual([]);
});

test('a sale stays final when its ad and then the buyer’s account are deleted', async () => {
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  await ana.ok('DELETE', `/ads/${ad.id}`);
  await ben.ok('DELETE', '/me');
  expect(await ana.offers('received')).toMatchObject([{ status: 'accepted', calledOff: false }]);
});

test.each([{ condition: 'worn' }, { platformId: 'wiiu' }, { title: 'Hades' }])(
  'a reserved ad cannot become %j until the deal is called off',
  async changes => {
    const edit = async () => ana.call('PUT', `/ads/${ad.id}`, await ana.adBody(changes));
    expect(await edit()).toMatchObject({ status: 409, body: { message: ENGLISH('invalid.itemIsReserved') } });
    expect(await ana.get(`/ads/${ad.id}`)).toMatchObject({ updatedAt: ad.updatedAt, reserved: true });
    await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, price: 30 });
    await ana.ok('POST', `/offers/${offer.id}/decline`, { from: 'accepted' });
    expect((await edit()).status).toBe(200);
  },
);

test('an offer that was never accepted is declined, not called off', async () => {
  const cleo = await signUp(market, 'Cleo');
  expect(await ana.ok('POST', `/offers/${(await cleo.offer(ad)).id}/decline`)).toMatchObject({ calledOff: false });
  expect((await market.takeMail()).at(-1)!.subject).toMatch(/declined$/);
});
