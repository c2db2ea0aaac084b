import { signUp, signUpMany } from '#server/testing/client';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import {
  answer,
  button,
  choose,
  click,
  conversationOf,
  deals,
  field,
  openDeal,
  tap,
  text,
  tick,
  timeline,
} from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const counter = (member, offer, terms) => member.ok('POST', `/offers/${offer.id}/counter`, terms);
const rowOf = (page, name) => deals(page).filter({ hasText: name });
const ANSWERS = /Accept|Counter|Decline|Withdraw/;

async function haggle(market, adTerms = {}, offerTerms = {}) {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ priceMode: 'offers', price: 30, ...adTerms });
  return { ana, ben, ad, offer: await ben.offer(ad, { amount: 20, ...offerTerms }) };
}

test('a counter is checked, keeps its words, and follows its parent', async ({ market, open }) => {
  const { ana, ben, offer } = await haggle(market, { codEnabled: true, deliveryCost: 4 }, { handover: 'cod' });
  const page = await open(conversationOf(offer), ana);
  await tap(page, 'Counter');
  await tap(page, 'Send counter-offer');
  await expect(text(page, 'Enter your price')).toBeVisible();
  await field(page, 'Your price').fill('26,50');
  await field(page, 'Message (optional)').fill('It has the map');
  await expect(text(page, 'You get 30.50 €')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Counter');

  await page.route(/\/counter$/, route => route.abort(), { times: 1 });
  await tap(page, 'Send counter-offer');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await tap(page, 'Send counter-offer');
  await expect(page.getByRole('article')).toContainText([/Ben’s offerCountered/, /Your counter-offer.*It has the map/]);
  await expect(button(page, ANSWERS)).toHaveText(['Withdraw']);
  expect(await ben.offers('sent')).toMatchObject([{ amount: 26.5, total: 30.5 }, { status: 'countered' }]);
});

test('the other side’s counter moves no row, and comes first when I return', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  const mine = await counter(ana, offer, { amount: 28 });
  await counter(ana, await (await signUp(market, 'Cleo')).offer(ad), { amount: 29 });
  await (await signUp(market, 'Dana')).offer(ad);
  const page = await open('/offers', ana);
  await expect(deals(page)).toContainText(['Dana', 'Cleo', 'Ben']);
  const places = async () => Promise.all(['Dana', 'Ben', 'Cleo'].map(name => rowOf(page, name).boundingBox()));
  const before = await places();

  await counter(ben, mine, { amount: 24 });
  await expect(rowOf(page, 'Ben')).toContainText(/Your turn.*You get 24 €/);
  expect(await places()).toEqual(before);
  await tap(page, 'Browse');
  await tap(page, /^Offers/);
  await expect(deals(page)).toContainText(['Ben', 'Dana', 'Cleo']);
});

test('a row keeps its place, even when the server moves it to another page', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  const offers = [];
  for (const buyer of await signUpMany(market, 'Buyer', PAGE_SIZE + 2)) offers.push(await buyer.offer(ad));
  const page = await open('/offers', ana);
  await expect(deals(page).first()).toContainText('Your turn');
  await ana.ok('POST', `/offers/${offers.at(-1).id}/decline`);
  await expect(deals(page).first()).toContainText(new RegExp(`Buyer${PAGE_SIZE + 2}Declined`));
  await expect(button(page, /^\d+ new$/)).toBeHidden();
});

test('accepted offers badge the buyer, chips narrow the list, and an offer on hold waits for nobody', async ({
  market,
  open,
}) => {
  const { ana, ben, ad, offer } = await haggle(market);
  await counter(ana, offer, { amount: 28 });
  const cleo = await signUp(market, 'Cleo');
  await ben.offer(await cleo.publish({ title: 'Hades' }));
  const agreed = await cleo.offer(ad);
  const page = await open('/', cleo);
  await expect(button(page, 'Offers, 1 waiting')).toBeVisible();
  await ana.ok('POST', `/offers/${agreed.id}/accept`);
  await tap(page, 'Offers, 2 waiting');
  await expect(deals(page)).toHaveCount(2);
  await tick(page, 'Sent');
  await expect(deals(page)).toHaveText([/AnaAccepted.*Ana accepted/]);
  await tick(page, 'Received');
  await expect(deals(page)).toHaveText([/BenYour turn/]);

  const waiting = await open('/offers', ben);
  await openDeal(waiting, 'On hold');
  await expect(waiting.getByText('The game is reserved for someone else')).toBeVisible();
  await expect(button(waiting, 'Accept')).toBeHidden();
  await tap(waiting, 'Counter');
  await expect(waiting.getByRole('dialog')).toContainText('cannot accept it now');
  await expect(waiting.getByRole('dialog')).not.toContainText('you have a deal');
  await tap(waiting, 'Close');
  await tap(waiting, 'Back');
  await expect(button(waiting, 'Offers')).toBeVisible();
});

test('the ad says that it is my turn and leads to that deal, whose end is explained', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  await ben.offer(await ana.publish({ title: 'Hades' }));
  const page = await open(`/ad/${ad.id}`, ben);
  await expect(text(page, 'Waiting for Ana to answer')).toBeVisible();
  await counter(ana, offer, { amount: 28 });
  await expect(text(page, 'It is your turn to answer Ana')).toBeVisible();
  await tap(page, 'Answer');
  await expect(page).toHaveURL(conversationOf(offer));

  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ priceMode: 'offers', price: 30, condition: 'worn' }));
  await expect(timeline(page).getByRole('article')).toContainText([
    /Ana’s counter-offerEnded/,
    /The offer has ended\. The seller changed the ad’s game, platform, condition or edition/,
  ]);
  await expect(page.getByText('Declined')).toHaveCount(0);
});

test('a lost answer to Accept ends in the true state', async ({ market, open }) => {
  const { ana, offer } = await haggle(market);
  const page = await open(conversationOf(offer), ana);
  await page.route(/\/accept$/, route => route.fetch().then(() => route.abort()));
  await answer(page, 'Accept');
  await expect(text(page, 'ben@example.com')).toBeVisible();
  await expect(page.getByText(/try again/i)).toHaveCount(0);
});

test('“1 pending offer” leads to that ad’s offers', async ({ market, open }) => {
  const { ana, ben, ad } = await haggle(market);
  await ben.offer(await ana.publish({ title: 'Hades' }));
  const page = await open(`/ad/${ad.id}`, ana);
  await click(page.getByRole('link', { name: '1 pending offer' }));
  await expect(deals(page)).toHaveText([/Breath of the Wild/]);
  await page.reload();
  await expect(deals(page)).toHaveText([/Breath of the Wild/]);
  await tick(page, 'Offers on one ad');
  await expect(deals(page)).toHaveCount(2);
  await expect(page).toHaveURL('/offers');
  await openDeal(page, 'Hades');
  await expect(button(page, /Accept|Counter/)).toHaveText(['Accept']);
});

test('Mark sold asks about a deal that was struck while its sheet was open', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  const mine = await counter(ana, offer, { amount: 28 });
  const page = await open(`/ad/${ad.id}`, ana);
  await expect(button(page, 'Mark sold')).toBeVisible();
  await Promise.all([page.waitForResponse(new RegExp(`/ads/${ad.id}`)), tap(page, 'Mark sold')]);
  await page.route(
    /\/sold$/,
    async route => {
      await ben.ok('POST', `/offers/${mine.id}/accept`);
      await route.fallback();
    },
    { times: 1 },
  );

  await tap(page.getByRole('dialog'), 'Mark sold');
  await expect(text(page, 'Did the game go to Ben?')).toBeVisible();
  await expect(button(page, 'Yes, to Ben')).toBeEnabled();
  await tap(page, 'Cancel');
  expect((await ben.offers('sent'))[0]).toMatchObject({ status: 'accepted', completed: false, ad: { sold: false } });

  await tap(page, 'Mark sold');
  await tap(page, 'No, to someone else');
  await expect(text(page, 'Marked as sold')).toBeVisible();
  await expect(deals(await open('/offers', ben))).toContainText(/Called off.*sold to someone else/);
});

for (const { name: size, options, look: inBothSchemes } of LOOKS)
  test(`counters and Mark sold are accessible: ${size}`, async ({ market, open }) => {
    test.slow();
    const { ana, ben, ad, offer } = await haggle(market, { exchangeMode: 'any' });
    await counter(ben, await counter(ana, offer, { amount: 28 }), { amount: 24, message: 'Meet me halfway?' });
    const cleo = await signUp(market, 'Cleo');
    const swap = { offeredGameId: (await cleo.game('Metroid Dread')).id, offeredPlatformId: 'switch' };
    await cleo.offer(ad, { type: 'exchange', ...swap, offeredCondition: 'good' });
    await cleo.ok('POST', `/ads/${ad.id}/messages`, { text: 'Is the case included?' });
    const page = await open('/offers', ana, options);
    async function look(name, shown) {
      await expect(text(page, shown).first()).toBeVisible();
      await inBothSchemes(page, `counters-${name}`);
    }

    await look('1-list', 'Your turn');
    await openDeal(page, 'Cleo');
    await tap(page, 'Counter');
    await field(page, 'Top-up (optional)').fill('6');
    await choose(page, 'You get');
    await look('2-sheet', 'You get 6 €');
    await tap(page, 'Send counter-offer');
    await tap(page, 'Back');
    await openDeal(page, 'Ben');
    await answer(page, 'Accept');
    await look('3-accepted', 'Accepted');
    await page.goto(`/ad/${ad.id}`);
    await look('4-ad', 'Reserved for Ben');
    await tap(page, 'Mark sold');
    await look('5-sold', 'Did the game go to Ben?');
    await tap(page, 'Yes, to Ben');
    await click(page.getByRole('link', { name: 'Sold to Ben' }));
    await look('6-sold', /Waiting for Ben to confirm$/);
  });
