// Two members go from a question to their ratings, through the screens alone.
import { signUp } from '#server/testing/client';
import {
  answer,
  button,
  cards,
  choose,
  click,
  deals,
  field,
  openDeal,
  pickGame,
  tap,
  text,
  timeline,
} from './support/actions';
import { expect, test } from './support/test';

const DEALS = {
  sale: {
    async propose(page) {
      await tap(page, 'Propose price');
      await field(page, 'Your price').fill('20');
    },
    fieldName: 'Your price',
    counters: ['28', '24'],
  },
  swap: {
    async propose(page) {
      await tap(page, 'Propose exchange');
      await tap(page, /Choose a game/);
      await pickGame(page, 'elden', 'Elden Ring');
      await choose(page, 'PS5');
      await choose(page, 'Like new');
      await field(page, 'Top-up (optional)').fill('2');
      await choose(page, 'You pay');
    },
    fieldName: 'Top-up (optional)',
    counters: ['9', '6'],
  },
};

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await tap(page, 'Send');
}

async function rate(page, name, words) {
  await tap(page, `Rate ${name}`);
  await choose(page, 'Good');
  await page.getByRole('dialog').getByRole('textbox').fill(words);
  await tap(page, 'Publish rating');
  await expect(text(page, 'Your rating: good')).toBeVisible();
}

for (const [kind, { propose, fieldName, counters }] of Object.entries(DEALS))
  test(`a ${kind}: ask, answer, counter twice, accept, complete and rate`, async ({ market, open }) => {
    test.slow();
    const ana = await signUp(market, 'Ana');
    const ad = await ana.publish({ priceMode: 'offers', price: 30, exchangeMode: 'any' });
    const buyer = await open(`/ad/${ad.id}`, await signUp(market, 'Ben'));
    await tap(buyer, 'Ask the seller');
    await say(buyer, 'Is the case included?');
    await expect.poll(async () => (await ana.get('/me/inbox')).unread).toBe(1);

    const seller = await open('/', ana);
    await tap(seller, 'Offers, 1 waiting');
    await click(seller.getByRole('link', { name: 'Is the case included?' }));
    await say(seller, 'Yes, and the map');
    await expect(text(buyer, 'Yes, and the map')).toBeVisible();

    await tap(buyer, 'Back');
    await propose(buyer);
    await tap(buyer, 'Send offer');
    await expect(text(buyer, /Waiting for Ana to answer$/)).toBeVisible();

    // The seller stays in the conversation, and the buyer comes back to it through Offers.
    await buyer.goto('/');
    await tap(seller, 'Counter');
    await field(seller, fieldName).fill(counters[0]);
    await tap(seller, 'Send counter-offer');
    await expect(button(seller, 'Withdraw')).toBeVisible();
    await tap(buyer, 'Offers, 1 waiting');
    await expect(deals(buyer)).toContainText(new RegExp(`Your turn.*You pay ${counters[0]} €`));
    await openDeal(buyer);
    await tap(buyer, 'Counter');
    await field(buyer, fieldName).fill(counters[1]);
    await tap(buyer, 'Send counter-offer');
    await expect(text(buyer, /Waiting for Ana to answer$/)).toBeVisible();

    await tap(seller, 'Accept');
    await expect(seller.getByRole('dialog')).toContainText(`You get ${counters[1]} €`);
    await tap(seller.getByRole('dialog'), 'Accept');
    await expect(seller.getByRole('dialog')).toBeHidden();
    await tap(seller, 'Back');
    await tap(seller, 'My ads');
    await click(cards(seller).filter({ visible: true }).last());
    await tap(seller, 'Mark sold');
    await tap(seller, 'Yes, to Ben');
    await click(seller.getByRole('link', { name: 'Sold to Ben' }));
    await answer(buyer, 'I have got it');
    await rate(seller, 'Ben', 'On time');

    await expect(timeline(buyer)).toContainText(/Completed.*ana@example\.com.*The deal is complete/);
    await rate(buyer, 'Ana', 'Just as described');
    await click(buyer.getByRole('link', { name: /Ana.*1 deal · 1 good rating/ }));
    await expect(buyer).toHaveURL(`/member/${ana.user.id}`);
    await expect(text(buyer, 'Just as described').last()).toBeVisible();
  });
