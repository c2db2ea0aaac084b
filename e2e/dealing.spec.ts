import path from 'node:path';
import SQLite from 'better-sqlite3';
import { signUp } from '#server/testing/client';
import { DAY } from '#src/utils/rules/core/time';
import {
  button,
  cards,
  choose,
  click,
  conversationOf,
  deals,
  field,
  fillProfile,
  openDeal,
  pickGame,
  signIn,
  tap,
  text,
  timeline,
} from './support/actions';
import { expect, test } from './support/test';

async function acceptAndSeeContacts(sellerPage, buyerPage) {
  await expect(text(buyerPage, 'Pending')).toBeVisible();
  await expect(button(sellerPage, 'Accept')).toBeVisible();
  await expect(sellerPage.getByText('ben@example.com')).toBeHidden();
  await tap(sellerPage, 'Accept');
  await tap(sellerPage.getByRole('dialog'), 'Accept');
  await expect(text(sellerPage, 'ben@example.com')).toBeVisible();
  await expect(text(buyerPage, /^Ana accepted/)).toBeVisible();
  await expect(text(buyerPage, 'ana@example.com')).toBeVisible();
}

test('check 9: a visitor buys at the fixed price by cash on delivery', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ codEnabled: true, deliveryCost: 3.9 });
  const buyer = await open(`/ad/${ad.id}`);
  await expect(button(buyer, 'Buy for 25 €')).toBeVisible();
  await expect(button(buyer, /Propose/)).toHaveCount(0);
  await tap(buyer, 'Buy for 25 €');
  await signIn(buyer, market, 'ben@example.com');
  await fillProfile(buyer, 'Ben', '10115');
  await choose(buyer, 'Cash on delivery');
  await expect(text(buyer, 'You pay 28.90 €')).toBeVisible();
  await expect(buyer.getByText(/each other’s e-mail address.*holds no money/)).toBeVisible();
  await tap(buyer, 'Ask to buy');
  await expect(buyer).toHaveURL(/\/conversation\//);

  const seller = await open('/my-ads', ana);
  await expect(cards(seller)).toHaveText([/1 pending offer/]);
  await tap(seller, 'Offers, 1 waiting');
  await openDeal(seller);
  await expect(text(seller, 'You get 28.90 €')).toBeVisible();
  await acceptAndSeeContacts(seller, buyer);
  await expect(button(buyer, 'Give your address')).toBeVisible();
  await tap(seller, 'Back');
  await expect(button(seller, 'Offers')).toBeVisible();
  await buyer.goto('/');
  await expect(cards(buyer)).toHaveText([/Reserved/]);
});

test('a price proposal must reach the minimum; the mail’s link leads the seller to it', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ priceMode: 'offers', price: 30, minOffer: 20 });
  const buyer = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'));
  await tap(buyer, 'Propose price');
  await field(buyer, 'Your price').fill('15');
  await field(buyer, 'Message (optional)').fill('Tonight at eight?');
  await tap(buyer, 'Send offer');
  await expect(text(buyer, 'The seller takes offers from 20 €')).toBeVisible();
  await field(buyer, 'Your price').fill('22,50');
  await tap(buyer, 'Send offer');

  await expect.poll(market.output).toContain('New offer for');
  const seller = await open(/http\S+\/conversation\/\d+/.exec(market.output())![0]);
  await signIn(seller, market, 'ana@example.com');
  await expect(seller.getByRole('article')).toContainText(/22\.50 €.*Tonight at eight\?/);
  await acceptAndSeeContacts(seller, buyer);
});

test('a swap with a top-up is agreed, then called off', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ exchangeMode: 'any' });
  const buyer = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'));
  await tap(buyer, 'Propose exchange');
  await tap(buyer, /Choose a game/);
  await pickGame(buyer, 'elden', 'Elden Ring');
  await choose(buyer, 'PS5');
  await choose(buyer, 'Like new');
  await field(buyer, 'Top-up (optional)').fill('5');
  await choose(buyer, 'You get');
  await expect(text(buyer, 'You get 5 €')).toBeVisible();
  await tap(buyer, 'Send offer');
  await expect(button(buyer, 'Withdraw')).toBeVisible();

  const seller = await open('/offers', ana);
  await openDeal(seller);
  await expect(seller.getByRole('article')).toContainText(/Elden Ring \(PS5, Like new\).*You pay 5 €/);
  await acceptAndSeeContacts(seller, buyer);
  await tap(buyer, 'Call off');
  await expect(button(buyer, 'Keep the deal')).toBeVisible();
  await tap(buyer.getByRole('dialog'), 'Call off');
  await expect(text(buyer, 'Called off')).toBeVisible();
  await expect(timeline(seller).getByRole('article').last()).toContainText('Ben called the deal off');
  await expect.poll(market.output).toMatch(/Mail to ana@example.com: The deal for .* was called off/);
  await expect(text(buyer, 'ana@example.com')).toBeHidden();
});

test('check 10: an offer older than 7 days shows as expired', async ({ market, dataDir, open }) => {
  const ben = await signUp(market, 'Ben');
  await ben.offer(await (await signUp(market, 'Ana')).publish());
  const database = new SQLite(path.join(dataDir, 'marketplace.sqlite'));
  database.prepare('update offers set createdAt = createdAt - ?').run(7 * DAY);
  database.close();

  const page = await open('/offers', ben);
  await openDeal(page, 'Expired');
  await expect(text(page, /^The offer has expired/)).toBeVisible();
  await expect(button(page, /Accept|Counter|Decline|Withdraw/)).toHaveCount(0);
});

test('check 12: marking an ad sold declines both offers and takes it out of Browse', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  for (const name of ['Ben', 'Cleo']) await (await signUp(market, name)).offer(ad);
  const page = await open('/', ana);
  await click(cards(page));
  await tap(page, 'Mark sold');
  await tap(page.getByRole('dialog'), 'Mark sold');
  await expect(text(page, 'Sold')).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByText('Nothing is for sale yet')).toBeVisible();
  await tap(page, /^Offers/);
  await expect(deals(page)).toHaveText([/Ended.*The game has been sold/, /Ended.*The game has been sold/]);
  await tap(page, 'My ads');
  await click(page.getByRole('tab', { name: 'Sold' }));
  await expect(cards(page)).toHaveCount(1);
});

test('a withdrawal that crosses an acceptance loses, and the screen catches up', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const offer = await ben.offer(await ana.publish());
  const page = await open(conversationOf(offer), ben);
  await tap(page, 'Withdraw');
  await page.route(/\/withdraw$/, async route => {
    await ana.ok('POST', `/offers/${offer.id}/accept`);
    await route.fallback();
  });
  await tap(page.getByRole('dialog'), 'Withdraw');
  await expect(text(page, 'This offer is now accepted')).toBeVisible();
  await expect(text(page, 'ana@example.com')).toBeVisible();
});

test('a member changes the profile, signs out and deletes the account', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish();
  const page = await open('/account?part=profile', ana);
  await field(page, 'Display name').fill('Ana B');
  await tap(page, 'Save profile');
  await expect(text(page, 'Profile saved')).toBeVisible();
  await page.goto('/account');
  await tap(page, 'Sign out');
  await signIn(page, market, 'ana@example.com');
  expect((await ana.call('GET', '/me')).status).toBe(401);
  await expect(page.getByText('Ana B').first()).toBeVisible();

  await tap(page, 'Delete account');
  await tap(page.getByRole('dialog'), 'Delete account');
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/example\.com|sessionToken/);
  expect(await market.visitor.search()).toEqual([]);
});

test('nothing moves when offers come and go while I read, and Accept is confirmed with its terms', async ({
  market,
  open,
}) => {
  const [ana, ben, cleo, dana] = await Promise.all(['Ana', 'Ben', 'Cleo', 'Dana'].map(name => signUp(market, name)));
  const ad = await ana.publish({ priceMode: 'offers', price: 50 });
  await ben.offer(ad, { amount: 45 });
  const leaving = await cleo.offer(ad, { amount: 30 });
  const page = await open('/offers', ana);
  const row = deals(page).filter({ hasText: 'Ben' });
  const before = await row.boundingBox();

  await dana.offer(ad, { amount: 1 });
  await cleo.ok('POST', `/offers/${leaving.id}/withdraw`);
  await expect(button(page, '1 new')).toBeVisible();
  await expect(text(page, 'Withdrawn')).toBeVisible();
  expect(await row.boundingBox()).toEqual(before);
  await page.screenshot({ path: 'test-results/screens/new-offer.png' });

  await tap(page, '1 new');
  await expect(deals(page)).toContainText(['Dana', 'Ben', 'Cleo']);
  await click(row);
  await tap(page, 'Accept');
  await expect(page.getByRole('dialog')).toContainText(/Accept this offer\?.*You get 45 €.*Ben gets an e-mail/);
});

test('a buyer sees a deal end with its ad, and a sale outlast it', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  for (const isSold of [true, false]) {
    const ad = await ana.publish();
    const deal = await ana.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
    if (isSold) for (const member of [ana, ben]) await member.ok('POST', `/offers/${deal.id}/confirm`);
    await ana.ok('DELETE', `/ads/${ad.id}`);
  }
  const page = await open('/offers', ben);
  await expect(deals(page)).toContainText([/Called off.*The seller deleted the ad/, /Completed/]);
  await openDeal(page, 'Called off');
  await expect(timeline(page).getByRole('article').last()).toContainText('The deal is off. The seller deleted the ad.');
  await expect(timeline(page)).not.toContainText('ana@example.com');
  await expect(button(page, 'Propose a meeting').or(button(page, 'Call off'))).toHaveCount(0);
});
