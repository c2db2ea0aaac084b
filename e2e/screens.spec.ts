// Walks through every screen of the demo. The pictures land in test-results/screens for a person to look at.
import { signUp } from '#server/testing/client';
import {
  addPhotos,
  answer,
  button,
  cards,
  choose,
  click,
  deals,
  field,
  fillProfile,
  openDeal,
  pickGame,
  signIn,
  tap,
  text,
  tick,
  SHOW_ADS,
} from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

test.use({ demo: true });

function numbered(look) {
  let count = 0;
  return name => look(`${String(++count).padStart(2, '0')}-${name}`);
}

for (const { name: size, options, look: inBothSchemes } of LOOKS) {
  test(`every screen is accessible: ${size}`, async ({ market, open }) => {
    test.slow();
    const page = await open('/', undefined, options);
    const look = numbered(name => inBothSchemes(page, name));

    await expect(cards(page).first()).toBeVisible();
    await expect(page.getByText('This is a demo with sample ads')).toBeVisible();
    await look('browse');
    await tap(page, 'Filters');
    await field(page, 'Postcode or town').fill('101');
    await expect(button(page, /^10115 Berlin/)).toBeVisible();
    await look('filters');
    await tap(page, /^10115 Berlin/);
    await tap(page, SHOW_ADS);
    await field(page, 'Search games').fill('no such game');
    await expect(text(page, 'We know no game called “no such game”')).toBeVisible();
    await look('browse-empty');
    await field(page, 'Search games').fill('zelda ps4');
    await expect(button(page, /^\d+\+? ads? on /).first()).toBeVisible();
    await look('browse-ways-on');
    await field(page, 'Search games').fill('zedla');
    await expect(page.getByText('Showing results for')).toBeVisible();
    await look('browse-corrected');
    await tap(page, 'Filters');
    await tap(page, 'More platforms');
    await tick(page.getByRole('dialog'), 'Other console');
    await look('filters-platforms');
    await tap(page, 'Close');
    await tap(page, 'Clear search');

    await tap(page, 'Sell');
    await expect(page.getByText('Your code appears in the terminal')).toBeVisible();
    await look('sign-in');
    await signIn(page, market, 'ana@example.com');
    await expect(field(page, 'Display name')).toBeVisible();
    await look('profile');
    await fillProfile(page, 'Ana', '10967');
    await field(page, 'Search the catalogue').fill('zelda');
    await expect(button(page, /Ocarina of Time/)).toBeVisible();
    await look('picker');
    await tap(page, 'More platforms');
    await look('picker-platforms');
    await tick(page, 'Dreamcast');
    await expect(text(page, 'Game not found on Dreamcast')).toBeVisible();
    await look('picker-elsewhere');
    await field(page, 'Search the catalogue').fill('Moon Farmer');
    await expect(text(page, 'Game not found')).toBeVisible();
    await tap(page, 'Request addition');
    await expect(page.getByText('We have your request')).toBeVisible();
    await look('picker-requested');
    await tap(page, 'List it anyway');
    await look('picker-anyway');
    await tap(page, 'List it anyway');
    await expect(page.getByText('your ad needs a photo')).toBeVisible();
    await look('step-game-provisional');
    await tap(page, /Change$/);
    await pickGame(page, 'zelda breath', 'Breath of the Wild');
    await choose(page, 'Switch');
    await look('step-game');
    await tap(page, 'Next');
    await choose(page, 'Like new');
    await look('step-condition');
    await tap(page, 'Next');
    await choose(page, 'Open to offers');
    await field(page, 'Asking price (optional)').fill('32,50');
    await look('step-price');
    await tap(page, 'Next');
    await choose(page, 'A specific game');
    await tap(page, /Choose a game/);
    await field(page, 'Search the catalogue').fill('minecarft');
    await expect(page.getByText('Showing results for')).toBeVisible();
    await look('picker-wanted');
    await pickGame(page, 'hades ps5', 'Hades');
    await look('step-exchange-game');
    await choose(page, 'Any game');
    await look('step-exchange');
    await tap(page, 'Next');
    await tick(page, 'Cash on delivery');
    await tap(page, 'Next');
    await look('step-handover');
    await field(page, 'Delivery cost').fill('3,90');
    await tap(page, 'Next');
    await addPhotos(page, await market.visitor.get('/demo/art/9/2'), Buffer.from('not a photo'));
    await field(page, 'Description (optional)').fill('Finished it twice. The case has no scratches.');
    await expect(page.getByText('Choose a JPEG or PNG')).toBeVisible();
    await look('step-photos');
    await tap(page, 'Remove photo 2');
    await tap(page, 'Next');
    await look('step-preview');
    await tap(page, 'Publish');
    await expect(cards(page)).toHaveCount(1);

    const [ad] = await market.visitor.search();
    const [ben, cleo] = [await signUp(market, 'Ben'), await signUp(market, 'Cleo')];
    await ben.offer(ad, { amount: 28, handover: 'cod', message: 'Could you post it this week?' });
    const offeredGameId = (await cleo.game('Metroid Dread')).id;
    await cleo.offer(ad, {
      type: 'exchange',
      offeredGameId,
      offeredPlatformId: 'switch',
      offeredCondition: 'good',
      topUpAmount: 5,
      topUpPayer: 'buyer',
    });
    await page.reload();
    await expect(text(page, '2 pending offers')).toBeVisible();
    await look('my-ads');
    await click(cards(page));
    await expect(button(page, 'Mark sold')).toBeVisible();
    await look('ad-owner');
    await tap(page, /full screen$/);
    await look('photo');
    await tap(page, 'Close');
    await tap(page, 'Delete');
    await look('confirm');
    await tap(page, 'Cancel');
    await tap(page, 'Back');
    await tap(page, 'Offers, 2 waiting');
    await openDeal(page, 'Cleo');
    await tap(page, 'Accept');
    await look('accept');
    await tap(page.getByRole('dialog'), 'Accept');
    await expect(text(page, 'cleo@example.com')).toBeVisible();
    await tap(page, 'Back');
    await expect(deals(page)).toContainText([/Accepted/, /On hold/]);
    await look('offers');
    await tap(page, 'Account');
    await expect(text(page, 'Beta')).toBeVisible();
    await look('account');

    const swap = (await market.visitor.search('methods=exchange')).find(
      card => card.id !== ad.id && card.exchangeMode === 'any',
    );
    await page.goto(`/ad/${swap.id}`);
    await expect(button(page, 'Propose exchange')).toBeVisible();
    await look('ad-buyer');
    await tap(page, 'Propose exchange');
    await tap(page, /Choose a game/);
    await pickGame(page, 'hades', 'Hades');
    await choose(page, 'PS5');
    await choose(page, 'Good');
    await look('offer-sheet');
    await tap(page, 'Close');

    await page.goto('/wishlist');
    await expect(button(page, 'Add a game')).toBeVisible();
    await look('wishlist-empty');
    await tap(page, 'Add a game');
    await pickGame(page, swap.title, swap.title);
    await expect(button(page, 'No thanks')).toBeVisible();
    await look('wishlist-consent');
    await tap(page, 'No thanks');
    for (const title of ['Ocarina of Time', 'Bloodborne']) {
      await tap(page, 'Add');
      await pickGame(page, title, title);
      await expect(page.getByRole('article').first()).toContainText(title);
    }
    await look('wishlist-mail-off');
    await tap(page, 'Turn on e-mail alerts');
    await tap(page, /^Edit Bloodborne/);
    await field(page, 'Highest price (optional)').fill('30');
    await choose(page, '25 km');
    await look('wishlist-terms');
    await tap(page, 'Save');
    await tap(page, /^Edit .*Ocarina/);
    await tap(page, 'Remove');
    await look('wishlist-removed');
    // Sample sellers answer a wish within seconds, so the log is not empty for long.
    await page.route('**/me/alerts*', route => route.fulfill({ json: { items: [], nextCursor: null } }));
    await page.reload();
    await click(page.getByRole('tab', { name: 'Recent alerts' }));
    await expect(page.getByText('its ad shows up here')).toBeVisible();
    await look('wishlist-no-alerts');
    await page.unroute('**/me/alerts*');
    const sold = await cleo.publish({ title: 'Bloodborne', price: 19 });
    const listed = await ben.publish({ title: 'Bloodborne', price: 22 });
    await expect.poll(() => market.output()).toContain(`/ad/${listed.id}`);
    await cleo.ok('DELETE', `/ads/${sold.id}`);
    await expect(async () => {
      await page.reload();
      await expect(text(page, /E-mailed$/).first()).toBeVisible({ timeout: 3_000 });
    }).toPass();
    await look('wishlist-alerts');
    await click(page.getByRole('tab', { name: 'Games' }));
    await click(page.getByRole('link', { name: /Bloodborne/ }));
    await expect(cards(page).first()).toBeVisible();
    await look('wishlist-ads');
  });

  test(`every screen of a deal is accessible: ${size}`, async ({ market, open }) => {
    test.slow();
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    const ad = await ana.publish({ priceMode: 'offers', exchangeMode: 'any' });
    const page = await open('/offers', ben, options);
    const look = numbered(name => inBothSchemes(page, `deal-${name}`));
    await expect(button(page, 'Find a game')).toBeVisible();
    await look('messages-empty');
    await page.goto(`/ad/${ad.id}`);
    await expect(button(page, 'Ask the seller')).toBeVisible();
    await look('ad');
    await tap(page, 'Ask the seller');
    await field(page, 'Message').fill('Is the case included?');
    await look('conversation-new');
    await tap(page, 'Send');
    await expect(page.getByRole('article', { name: 'You' })).toHaveText(/\d$/);

    const { id } = await ben.ok('PUT', `/ads/${ad.id}/conversation`);
    await page.goto('/offers');
    await ana.ok('POST', `/conversations/${id}/messages`, { text: 'Yes, and the map. It has no scratches.' });
    const offer = await ben.offer(ad, { amount: 18, message: 'I could come by tonight.' });
    await ana.ok('POST', `/offers/${offer.id}/counter`, { amount: 22 });
    await expect(deals(page)).toContainText(/Your turn.*1 new/);
    await look('messages');
    await openDeal(page);
    await expect(text(page, 'Ana’s counter-offer')).toBeVisible();
    await look('conversation');
    await tap(page, 'Counter');
    await field(page, 'Your price').fill('20');
    await look('counter-sheet');
    await tap(page, 'Close');
    await tap(page, 'Accept');
    await tap(page.getByRole('dialog'), 'Accept');
    await expect(button(page, 'Call off')).toBeVisible();
    await look('conversation-agreed');
    await ana.ok('POST', `/ads/${ad.id}/sold`);
    await expect(button(page, 'It did not happen')).toBeVisible();
    await answer(page, 'I have got it');
    await tap(page, 'Rate Ana');
    await choose(page, 'Good');
    await field(page, 'What should others know? (optional)').fill('Friendly and on time.');
    await look('rating');
    await tap(page, 'Publish rating');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await click(page.getByRole('link', { name: /^Ana/ }).last());
    await expect(text(page, 'Friendly and on time.')).toBeVisible();
    await look('member');
  });
}
