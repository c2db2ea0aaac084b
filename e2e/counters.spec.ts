import { signUp, signUpMany } from '#server/testing/client';
import { PAGE_SIZE } from '#src/utils/rules/core/paging';
import { button, choose, click, field, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const counter = (member, offer, terms) => member.ok('POST', `/offers/${offer.id}/counter`, terms);
const cardOf = (page, name) => page.getByRole('article').filter({ hasText: name });
const segment = (page, name) => page.getByRole('tab', { name, exact: true, selected: true });
const poll = page => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

async function haggle(market, adTerms = {}, offerTerms = {}) {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish({ priceMode: 'offers', price: 30, ...adTerms });
  return { ana, ben, ad, offer: await ben.offer(ad, { amount: 20, ...offerTerms }) };
}

test('a counter is checked, keeps its words, and shows at once in its parent’s place', async ({ market, open }) => {
  const { ana, ben, ad } = await haggle(market, { codEnabled: true, deliveryCost: 4 }, { handover: 'cod' });
  await (await signUp(market, 'Cleo')).offer(ad);
  const page = await open('/offers', ana);
  await tap(cardOf(page, 'Cleo'), 'Counter');
  await tap(page, 'Close');
  await tap(cardOf(page, 'Ben'), 'Counter');
  await tap(page, 'Send counter-offer');
  await expect(text(page, 'Enter your price')).toBeVisible();
  await field(page, 'Your price').fill('26,50');
  await field(page, 'Message (optional)').fill('It has the map');
  await expect(text(page, 'You get 30.50 €')).toBeVisible();
  await tap(page, 'Close');
  await tap(cardOf(page, 'Ben'), 'Counter');

  await page.route(/\/counter$/, route => route.abort(), { times: 1 });
  await tap(page, 'Send counter-offer');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  // The lists never answer again.
  await page.route(/\/me\/offers/, () => undefined);
  await tap(page, 'Send counter-offer');
  await expect(page.getByRole('article')).toContainText([
    /Cleo.*Your turn/,
    /You countered Ben’s offer of 20 €.*It has the map.*Waiting for Ben/,
  ]);
  await expect(button(cardOf(page, 'Ben'), /Accept|Counter|Decline|Withdraw/)).toHaveText(['Withdraw']);
  expect(await ben.offers('sent')).toMatchObject([{ amount: 26.5, total: 30.5 }, { status: 'countered' }]);
});

test('the other side’s counter moves nothing, and comes first once I ask for it', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  await counter(ana, await (await signUp(market, 'Cleo')).offer(ad), { amount: 29 });
  const mine = await counter(ana, offer, { amount: 28 });
  await (await signUp(market, 'Dana')).offer(ad);
  const page = await open('/offers', ana);
  await expect(page.getByRole('article')).toContainText(['Dana', 'Ben', 'Cleo']);
  const places = async () => Promise.all(['Dana', 'Ben', 'Cleo'].map(name => cardOf(page, name).boundingBox()));
  const before = await places();

  await counter(ben, mine, { amount: 24 });
  await poll(page);
  await expect(cardOf(page, 'Ben')).toContainText(/Countered.*28 €/);
  await expect(button(cardOf(page, 'Ben'), /Accept|Withdraw/)).toHaveCount(0);
  expect(await places()).toEqual(before);
  await tap(page, '1 new offer');
  await expect(page.getByRole('article')).toContainText([
    /Your turn.*Ben countered your offer of 28 €/,
    'Dana',
    'Cleo',
  ]);
});

test('an answered offer keeps its place, even when the server moves it to another page', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  for (const buyer of await signUpMany(market, 'Buyer', PAGE_SIZE + 2)) await buyer.offer(ad);
  const page = await open('/offers', ana);
  const first = page.getByRole('article').first();
  await tap(first, 'Accept');
  await tap(page.getByRole('dialog'), 'Accept');
  await expect(first).toContainText(`buyer${PAGE_SIZE + 2}@example.com`);
  await expect(page.getByRole('article').nth(1)).toContainText('Your ad is reserved for another deal');
  await expect(button(page, /new offer/)).toBeHidden();
});

test('Offers opens where something waits, unless the address names a box', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  await counter(ana, offer, { amount: 28 });
  await ana.ok('POST', `/offers/${(await (await signUp(market, 'Cleo')).offer(ad)).id}/accept`);
  await expect(segment(await open('/offers', ben), 'Sent, 1 waiting')).toBeVisible();
  const page = await open('/offers?box=received', ben);
  await expect(page.getByRole('tab', { name: 'Sent, 1 waiting', selected: false })).toBeVisible();

  await tap(page, 'Browse');
  await tap(page, 'Offers, 1 pending');
  await expect(page.getByText('The game is reserved for someone else')).toBeVisible();
  await expect(button(page, 'Accept')).toBeHidden();
  await tap(page, 'Decline');
  await expect(page.getByRole('dialog')).toContainText(/Decline this counter-offer\?.*Ana gets an e-mail/);
  await tap(page.getByRole('dialog'), 'Decline');
  await expect(segment(page, 'Sent')).toBeVisible();

  await ben.ok('POST', `/ads/${ad.id}/messages`, { text: 'Tell me if that falls through' });
  const seller = await open('/', ana);
  await tap(seller, 'Offers, 1 unread');
  await expect(segment(seller, 'Messages, 1 waiting')).toBeVisible();
  await expect(text(seller, 'Tell me if that falls through')).toBeVisible();
});

test('“1 pending offer” leads to that ad’s offers', async ({ market, open }) => {
  const { ana, ben, ad } = await haggle(market);
  await ben.offer(await ana.publish({ title: 'Hades' }));
  const page = await open(`/ad/${ad.id}`, ana);
  await click(page.getByRole('link', { name: '1 pending offer' }));
  await expect(page.getByRole('article')).toHaveText([/Breath of the Wild/]);
  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/Breath of the Wild/]);
  await tap(page, 'Show all');
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(page).toHaveURL('/offers?box=received');
  await expect(button(cardOf(page, 'Hades'), /Accept|Counter/)).toHaveText(['Accept']);
});

test('Mark sold asks about a deal that was struck while its sheet was open', async ({ market, open }) => {
  const { ana, ben, ad, offer } = await haggle(market);
  const mine = await counter(ana, offer, { amount: 28 });
  const page = await open(`/ad/${ad.id}`, ana);
  await expect(button(page, 'Mark sold')).toBeVisible();
  await Promise.all([page.waitForResponse(new RegExp(`/ads/${ad.id}`)), tap(page, 'Mark sold')]);
  await ben.ok('POST', `/offers/${mine.id}/accept`);

  await tap(page.getByRole('dialog'), 'Mark sold');
  await expect(text(page, 'Did the game go to Ben?')).toBeVisible();
  await expect(button(page, 'Yes, to Ben')).toBeEnabled();
  await tap(page, 'Cancel');
  expect((await ben.offers('sent'))[0]).toMatchObject({ status: 'accepted', completed: false, ad: { sold: false } });

  await tap(page, 'Mark sold');
  await tap(page, 'No, to someone else');
  await expect(text(page, 'Marked as sold')).toBeVisible();
  await expect((await open('/offers?box=sent', ben)).getByRole('article')).toContainText(/Called off.*Sold/);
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
    await tap(cardOf(page, 'Cleo'), 'Counter');
    await field(page, 'Top-up (optional)').fill('6');
    await choose(page, 'You get');
    await look('2-sheet', 'You get 6 €');
    await tap(page, 'Send counter-offer');
    await tap(cardOf(page, 'Ben'), 'Accept');
    await tap(page.getByRole('dialog'), 'Accept');
    await look('3-accepted', 'Accepted');
    await page.goto(`/ad/${ad.id}`);
    await look('4-ad', 'Reserved for Ben · 1 pending offer');
    await tap(page, 'Mark sold');
    await look('5-sold', 'Did the game go to Ben?');
    await tap(page, 'Yes, to Ben');
    await click(page.getByRole('link', { name: 'Sold to Ben' }));
    await look('6-completed', 'Completed');
  });
