import path from 'node:path';
import SQLite from 'better-sqlite3';
import { signUp } from '#server/testing/client';
import { ADDRESS, BY_POST, stepIn } from '#server/testing/deals';
import { jpeg } from '#server/testing/fixtures';
import { listForSwap, wishFor } from '#server/testing/swaps';
import {
  answer,
  button,
  choose,
  click,
  conversationOf,
  deals,
  field,
  goToStep,
  myAds,
  openDeal,
  startAd,
  tap,
  text,
  tick,
  timeline,
} from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const COLOGNE = { country: 'DE', postcode: '50667' };

async function rate(page, name) {
  await tap(page, `Rate ${name}`);
  await choose(page, 'Good');
  await tap(page, 'Publish rating');
  await expect(text(page, 'Your rating: good')).toBeVisible();
}

async function shop(market, place?) {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben', place)];
  const ads = [];
  for (const [title, price] of [
    ['Hades', 20],
    ['Celeste', 10],
    ['Elden Ring', 30],
  ])
    ads.push(await ana.publish({ ...BY_POST, title, price }));
  return { ana, ben, ads };
}

for (const { name, options, look } of LOOKS) {
  test(`three games are bought by cash on delivery in at most 20 taps (${name})`, async ({ market, open }) => {
    test.slow();
    const { ana, ben, ads } = await shop(market, COLOGNE);
    await wishFor(ben, 'Celeste');
    const buyer = await open(`/ad/${ads[0].id}`, ben, options);
    await buyer.evaluate(() => addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true));
    await expect(button(buyer, 'This seller has 1 more game from your wishlist')).toBeVisible();
    await look(buyer, 'bundle-1-ad');
    await tap(buyer, 'Buy for 20 €');
    await tap(buyer, 'Add more from Ana');
    for (const title of [/Celeste/, /Elden Ring/]) await click(buyer.getByRole('checkbox', { name: title }));
    await look(buyer, 'bundle-2-picker');
    await tap(buyer, 'Go on with 2 games');
    // From Cologne, the post is chosen already.
    await expect(text(buyer, 'You pay 64 €')).toBeVisible();
    await look(buyer, 'bundle-3-sheet');
    await tap(buyer, 'Ask to buy');

    const seller = await open('/offers', ana, options);
    await openDeal(seller, 'Hades and 2 more');
    await answer(seller, 'Accept');
    await tap(buyer, 'Give your address');
    for (const [label, words] of [
      ['Full name', ADDRESS.name],
      ['Street and number', ADDRESS.street],
    ]) {
      await click(field(buyer, label));
      await buyer.keyboard.type(words);
    }
    await tick(buyer, 'Remember it');
    await look(buyer, 'bundle-4-address');
    await tap(buyer, 'Send address');
    await expect(text(seller, 'Sam Sample, Musterweg 12, 50667 Köln, DE')).toBeVisible();
    await look(seller, 'bundle-5-to-send');
    await tap(seller, 'Mark sent');
    await choose(seller, 'DHL');
    await field(seller, 'Tracking number (optional)').fill('0034 0434');
    await look(seller, 'bundle-6-shipment');
    await tap(seller.getByRole('dialog'), 'Mark sent');
    await expect(buyer.getByRole('link', { name: 'Track' })).toBeVisible();
    await look(buyer, 'bundle-7-sent');
    await answer(buyer, 'I have got it');
    await answer(seller, 'Mark sold');
    await expect(button(buyer, 'Rate Ana')).toBeVisible();
    await look(buyer, 'bundle-8-complete');
    await tap(buyer, 'Take this game off your wishlist');
    await rate(buyer, 'Ana');
    await rate(seller, 'Ben');

    expect(await buyer.evaluate(() => window.taps)).toBeLessThanOrEqual(20);
    expect([await market.visitor.search(), (await ben.get('/me/wishlist')).items]).toEqual([[], []]);
    expect(await market.visitor.get(`/members/${ana.user.id}`)).toMatchObject({ deals: 1, ratings: { positive: 1 } });
    expect(await buyer.evaluate(() => localStorage.getItem('chat:address'))).toContain('Musterweg');
    expect(await seller.evaluate(() => JSON.stringify(localStorage))).not.toContain('Musterweg');
  });

  test(`two games are swapped for one at a meeting (${name})`, async ({ market, open }) => {
    test.slow();
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    await listForSwap(ana, 'Elden Ring', null, { price: 30 });
    for (const [title, price] of [
      ['Hades', 15],
      ['Celeste', 15],
      ['Bloodborne', 9],
    ]) {
      await listForSwap(ben, title, 'Elden Ring', { price });
      await wishFor(ana, title);
    }
    const buyer = await open('/swaps', ben, options);
    await expect(buyer.getByRole('article')).toHaveText([/Elden Ring.*Celeste.*Hades.*In person.*1 more match/]);
    await look(buyer, 'meeting-1-match');
    await tap(buyer, 'Propose exchange');
    await expect(text(buyer, 'Your games')).toBeVisible();
    await look(buyer, 'meeting-2-sheet');
    await tap(buyer, 'Send offer');

    const seller = await open('/offers', ana, options);
    await openDeal(seller);
    await answer(seller, 'Accept');
    await tap(seller, 'Propose a meeting');
    await tap(seller, 'Propose');
    await expect(text(seller, 'Enter a time, such as 18:30')).toBeVisible();
    await field(seller, 'Time').fill('18.30');
    await field(seller, 'Place').fill('Hermannplatz, at the fountain');
    await tap(seller, 'Close');
    await tap(seller, 'Propose a meeting');
    await look(seller, 'meeting-3-propose');
    await tap(seller, 'Propose');
    await tap(buyer, 'Propose another time or place');
    await field(buyer, 'Time').fill('19');
    await tap(buyer, 'Propose');
    await expect(button(seller, 'Agree to meet')).toBeVisible();
    await look(seller, 'meeting-4-agree');
    await tap(seller, 'Agree to meet');
    await expect(text(buyer, /Confirm once you have met Ana$/)).toBeVisible();
    await expect(text(buyer, 'Tomorrow, 19:00 · Hermannplatz, at the fountain')).toBeVisible();
    for (const page of [buyer, seller]) await answer(page, 'Mark sold');
    await expect(button(buyer, 'Rate Ana')).toBeVisible();
    expect(await market.visitor.search()).toMatchObject([{ title: 'Bloodborne' }]);
  });

  test(`a false “sold” is undone (${name})`, async ({ market, open }) => {
    const [xaver, vera] = [await signUp(market, 'Xaver'), await signUp(market, 'Vera')];
    const [his, hers] = [
      await xaver.publish({ priceMode: 'swap', exchangeMode: 'any' }),
      await vera.publish({ title: 'Hades' }),
    ];
    const page = await open(`/ad/${his.id}`, vera, options);
    await expect(button(page, /^(Buy|Propose)/)).toHaveText(['Propose exchange']);
    await tap(page, 'Propose exchange');
    await tap(page, /Hades/);
    await tap(page, 'Send offer');
    await expect(button(page, 'Withdraw')).toBeVisible();
    await stepIn(xaver, (await xaver.offers('received'))[0], 'accept');
    await xaver.ok('POST', `/ads/${his.id}/sold`);

    await expect(text(page, /Xaver says that the handover has happened$/)).toBeVisible();
    await look(page, 'dispute-1-claim');
    await answer(page, 'It did not happen');
    await expect(text(page, 'Disputed')).toBeVisible();
    await expect(button(page, 'Report')).toHaveCount(2);
    await look(page, 'dispute-2-after');
    expect(await market.visitor.search()).toMatchObject([{ id: hers.id, reserved: false }]);
  });
}

test('games are ticked on the member page, a sale of one ends the offer, and one tap sends the rest', async ({
  market,
  open,
}) => {
  const { ana, ben, ads } = await shop(market);
  const page = await open(`/member/${ana.user.id}`, ben);
  await tap(page, 'Choose several');
  for (const title of [/Hades/, /Celeste/, /Elden Ring/]) await click(page.getByRole('checkbox', { name: title }));
  await tap(page, 'Go on with 3 games');
  await expect(text(page, 'You pay 60 €')).toBeVisible();
  await tap(page, 'Ask to buy');
  await expect(button(page, 'Withdraw')).toBeVisible();
  await ana.ok('POST', `/ads/${ads[0].id}/sold`);
  await expect(timeline(page)).toContainText('Hades: The offer has ended');
  await tap(page, 'Send the rest again · You pay 40 €');

  const seller = await open('/offers', ana);
  await openDeal(seller, 'Your turn');
  await tap(seller, 'Counter');
  await tick(seller, 'Elden Ring');
  await field(seller, 'Your price').fill('10');
  await tap(seller, 'Send counter-offer');
  await answer(page, 'Accept');
  expect((await market.visitor.search()).map(card => [card.title, card.reserved])).toEqual([
    ['Elden Ring', false],
    ['Celeste', true],
  ]);
});

test('whoever has waited for three days calls the deal off in one tap', async ({ market, dataDir, open }) => {
  const { ana, ben, ads } = await shop(market);
  const deal = await ben.offer(ads[0], { handover: 'cod' });
  await stepIn(ana, deal, 'accept');
  const database = new SQLite(path.join(dataDir, 'marketplace.sqlite'));
  database.exec(`update offers set steppedAt = 0, dueAt = 1; update jobs set runAt = 0 where name = 'follow deals'`);
  database.close();
  const buyer = await open('/offers', ben);
  await expect(deals(buyer)).toContainText(/Your step.*waits for your next step/);
  await tap(await open(conversationOf(deal), ana), 'Call the deal off');
  await expect(deals(buyer)).toContainText('Called off');
});

test('a photo is sent in a conversation, and only its two parties can load it', async ({ market, open }) => {
  const { ana, ben, ads } = await shop(market);
  const offer = await ben.offer(ads[0]);
  const [seller, buyer] = [await open(conversationOf(offer), ana), await open(conversationOf(offer), ben)];
  await field(seller, 'Message').fill('Half a thought');
  const chooser = seller.waitForEvent('filechooser');
  await tap(seller, 'Send a photo');
  await (await chooser).setFiles({ name: 'disc.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await tap(buyer, 'Photo 1 of 1');
  await expect
    .poll(() =>
      buyer
        .getByRole('dialog')
        .locator('img')
        .evaluate(image => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  await expect(field(seller, 'Message')).toHaveValue('Half a thought');
  const [{ photo }] = (await ben.get(`/conversations/${offer.conversationId}/messages`)).items;
  expect((await market.visitor.call('GET', photo.url)).status).toBe(404);
});

test('an ad can be listed for exchange only', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Price');
  await choose(page, 'Exchange only');
  await expect(field(page, 'Price')).toHaveCount(0);
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(myAds(page)).toHaveText([/Exchange only/]);
});
