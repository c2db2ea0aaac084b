import { signUp } from '#server/testing/client';
import {
  button,
  cards,
  choose,
  click,
  doubleTap,
  field,
  flickLeft,
  networkRests,
  pickGame,
  signIn,
  swipe,
  tap,
  text,
  tick,
} from './support/actions';
import { removeWish } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const PRICE = 'Highest price (optional)';
const MAIL_OFF = /^E-mail alerts are off/;
const rows = page => page.getByRole('article');
const toggle = (page, name) => page.getByRole('switch', { name });
const itemsOf = async member => (await member.get('/me/wishlist')).items;
const alertsOf = async member => (await member.get('/me/alerts')).items;
const wish = async (member, title, terms?) =>
  member.ok('POST', '/me/wishlist', { gameId: (await member.game(title)).id, ...terms });

async function signUpForAlerts(market, name, place?) {
  const member = await signUp(market, name, place);
  await member.ok('PATCH', '/me', { emailAlerts: true });
  return member;
}

test('check 8: an ad within the wished price sends one e-mail, and editing it sends no second', async ({
  market,
  open,
}) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const page = await open('/wishlist', ben);
  await tap(page, 'Add a game');
  await pickGame(page, 'hades', 'Hades');
  await tap(page, 'E-mail me');
  await tap(page, 'Edit Hades');
  await field(page, PRICE).fill('30');
  await tap(page, 'Save');
  await expect(rows(page)).toHaveText([/Hades.*up to 30 €.*None on sale now/]);

  const ad = await ana.publish({ title: 'Hades', price: 25 });
  await expect.poll(() => alertsOf(ben)).toMatchObject([{ adId: ad.id, status: 'sent' }]);
  await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ title: 'Hades', price: 24 }));
  // Once a later ad's alert is out, the edit has had its turn.
  const later = await ana.publish({ title: 'Hades', price: 29 });
  await expect.poll(() => alertsOf(ben)).toMatchObject([later, ad].map(({ id }) => ({ adId: id, status: 'sent' })));
  const mailsAbout = ({ id }) =>
    market
      .output()
      .split('Mail to ')
      .filter(mail => mail.startsWith('ben@example.com') && mail.includes(`/ad/${id}`));
  await expect.poll(() => mailsAbout(later)).toHaveLength(1);
  expect(mailsAbout(ad)).toHaveLength(1);

  await click(page.getByRole('tab', { name: 'Recent alerts' }));
  await expect(page.getByRole('link')).toHaveText([/Hades.*29 €.*E-mailed/, /Hades.*24 €.*E-mailed/]);
  await click(page.getByRole('link').last());
  await expect(button(page, 'Buy for 24 €')).toBeVisible();
});

test('a visitor adds from an ad by signing in, and is asked about mail once', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const [hades, other] = [await ana.publish({ title: 'Hades', platformId: 'ps5' }), await ana.publish()];
  const page = await open(`/ad/${hades.id}`);
  await tap(page, 'Add game to wishlist');
  await signIn(page, market, 'ben@example.com');
  await expect(text(page, 'Get alerts by e-mail?')).toBeVisible();
  await Promise.all([page.waitForResponse(answer => answer.request().method() === 'PATCH'), tap(page, 'Close')]);
  await expect(button(page, 'On your wishlist')).toBeVisible();

  await page.goto(`/ad/${other.id}`);
  await doubleTap(button(page, 'Add game to wishlist'), 150, () => button(page, 'On your wishlist').waitFor());
  await expect(page).toHaveURL(`/ad/${other.id}`);
  await tap(page, 'On your wishlist');
  await expect(rows(page)).toHaveText([/Zelda/, /Hades.*PS5.*1 from 25 €/]);
  await expect(text(page, MAIL_OFF)).toBeVisible();
});

test('a yes on another device is not asked for again, and a no there shows here', async ({ market, open }) => {
  const ben = await signUp(market, 'Ben');
  const page = await open('/wishlist', ben);
  await tap(page, 'Add');
  await networkRests(page);
  await ben.ok('PATCH', '/me', { emailAlerts: true });
  await pickGame(page, 'hades', 'Hades');
  await expect(rows(page)).toHaveCount(1);
  await expect(button(page, 'Add')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, MAIL_OFF)).toBeHidden();

  await tap(page, 'Browse');
  await ben.ok('PATCH', '/me', { emailAlerts: false });
  await tap(page, 'Wishlist');
  await tap(page, 'Turn on e-mail alerts');
  await expect(text(page, MAIL_OFF)).toBeHidden();
  expect((await ben.get('/me')).emailAlerts).toBe(true);

  await tap(page, 'Account');
  await expect(toggle(page, 'E-mail alerts')).toBeChecked();
  await click(toggle(page, 'E-mail alerts'));
  await expect.poll(async () => (await ben.get('/me')).emailAlerts).toBe(false);
  await tap(page, 'Back');
  await expect(text(page, MAIL_OFF)).toBeVisible();
});

test('a search that finds nothing becomes an item with its terms, or opens the picker', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben');
  const page = await open('/?q=hades+ps5&priceMax=19,50&maxKm=25', ben);
  await tap(page, 'Add Hades to wishlist');
  await expect(text(page, 'Added to your wishlist: PS5 · up to 19.50 € · within 25 km')).toBeVisible();
  await expect(button(page, 'On your wishlist')).toBeVisible();

  await field(page, 'Search games').fill('Moon Farmer');
  await tap(page, 'Pick a game for your wishlist');
  await expect(field(page, 'Search the catalogue')).toHaveValue('Moon Farmer');
  await tap(page, 'Add it anyway');
  await choose(page, 'PS4');
  await tap(page, 'Add it anyway');
  await expect(rows(page)).toHaveText([/Moon Farmer.*PS4/, /Hades/]);
  await expect(page).toHaveURL('/wishlist');
});

test('a member without a place is asked for one only on choosing a distance', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben', null);
  const page = await open('/?q=bloodborne&priceMax=0&maxKm=25', ben);
  await tap(page, 'Add Bloodborne to wishlist');
  await tap(page, 'On your wishlist');
  expect(await itemsOf(ben)).toMatchObject([{ maxPrice: null, maxKm: null }]);
  await tap(page, /^Edit Bloodborne/);
  await expect(field(page, 'Postcode or town')).toBeHidden();
  await choose(page, '50 km');
  await tap(page, 'Save');
  await expect(text(page, 'Enter your postcode or town')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Postcode or town').fill('50667');
  await tap(page, 'Save');
  await expect(rows(page)).toHaveText([/within 50 km/]);
  expect((await ben.get('/me')).town).toBe('Köln');
});

test('an edit is checked, keeps what another device changed, and cannot make a duplicate', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben');
  await wish(ben, 'Hades', { platformId: 'ps5' });
  const { id } = await wish(ben, 'Hades');
  const page = await open('/wishlist', ben);
  await tap(page, 'Edit Hades');
  await ben.ok('PATCH', `/me/wishlist/${id}`, { maxKm: 10 });
  await field(page, PRICE).fill('cheap');
  await tap(page, 'Save');
  await expect(text(page, 'Enter an amount, such as 12.50')).toBeVisible();
  await field(page, PRICE).fill('12,5');
  await choose(page, 'PS5');
  await tap(page, 'Save');
  await expect(page.getByRole('radio', { name: '10 km' })).toBeChecked();
  await expect(text(page, 'This game is already on your wishlist')).toBeVisible();
  await choose(page, 'Switch');
  await tap(page, 'Save');
  await expect(rows(page).first()).toContainText('Switch · up to 12.50 € · within 10 km');

  await tap(page, 'Edit Hades on Switch');
  await click(toggle(page, 'Alerts'));
  await tap(page, 'Close');
  await expect.poll(() => itemsOf(ben)).toMatchObject([{ alertsOn: false }, { alertsOn: true }]);
  await tap(page, 'Add');
  await tick(page, 'PS5');
  await pickGame(page, 'hades', 'Hades');
  await expect(text(page, 'This game is already on your wishlist')).toBeVisible();
});

test('a game added far down a long list comes into view, and the 101st is refused', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben');
  const games = [];
  for (let cursor = ''; games.length < 99;) {
    const { items, nextCursor } = await ben.get(`/games/search?q=${cursor && `&cursor=${cursor}`}`);
    games.push(...items.filter(({ title }) => !/Hades|Bloodborne/.test(title)));
    cursor = nextCursor;
  }
  for (const { id } of games.slice(0, 99)) await ben.ok('POST', '/me/wishlist', { gameId: id });
  const page = await open('/wishlist', ben);
  await rows(page).nth(9).scrollIntoViewIfNeeded();
  await tap(page, 'Add');
  await pickGame(page, 'hades', 'Hades');
  await expect(button(page, 'Edit Hades')).toBeInViewport();
  await tap(page, 'Add');
  await pickGame(page, 'bloodborne', 'Bloodborne');
  await expect(text(page, /^A wishlist holds 100 games at most/)).toBeVisible();
});

test('an item opens its ads, cheapest first, at an address of its own', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUpForAlerts(market, 'Ben')];
  for (const price of [28, 22, 45, 25]) await ana.publish({ title: 'Hades', price });
  const { id } = await wish(ben, 'Hades', { maxPrice: 30 });
  const page = await open('/wishlist', ben);
  await click(text(page, '3 from 22 €'));
  await expect(page).toHaveURL(`/wishlist/${id}`);
  await page.reload();
  await expect(cards(page)).toHaveText([/22 €/, /25 €/, /28 €/]);
  await tap(page, 'Edit');
  await field(page, PRICE).fill('20');
  await tap(page, 'Save');
  await expect(text(page, 'Nobody is selling it on these terms right now')).toBeVisible();

  await ben.ok('DELETE', `/me/wishlist/${id}`);
  await page.reload();
  await tap(page, 'Show your wishlist');
  await expect(button(page, 'Add a game')).toBeVisible();
});

test('a swipe removes and a nudge does not, and Undo brings the terms back', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben');
  const terms = { platformId: 'ps5', maxPrice: 19.5, maxKm: 25, alertsOn: false };
  await wish(ben, 'Hades', terms);
  await wish(ben, 'Bloodborne');
  const page = await open('/wishlist', ben, { hasTouch: true });
  await expect(rows(page)).toHaveCount(2);
  await swipe(rows(page).first(), -40);
  await swipe(rows(page).first(), 150);
  await swipe(rows(page).last(), -170);
  await expect(text(page, 'Removed Hades')).toBeVisible();
  await expect.poll(() => itemsOf(ben)).toMatchObject([{ game: { title: 'Bloodborne' } }]);
  await tap(page, 'Undo');
  await expect(rows(page)).toHaveText([/Bloodborne/, /Hades/]);
  await expect.poll(async () => (await itemsOf(ben))[1]).toMatchObject(terms);

  const { x, y } = await rows(page).last().boundingBox();
  await page.mouse.move(x + 200, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 240, y + 40, { steps: 10 });
  await page.mouse.up();
  await flickLeft(rows(page).last());
  await expect(page).toHaveURL('/wishlist');
  await expect(text(page, 'Removed Hades')).toBeVisible();
  await click(page.getByRole('link', { name: /Bloodborne/ }));
  await tap(page, 'Back');
  await expect(rows(page)).toHaveText([/Bloodborne/]);
  await expect(button(page, 'Undo')).toBeHidden();
});

test('offline, a removal and a switch go back and say why; an item that is gone just leaves', async ({
  market,
  open,
}) => {
  const ben = await signUpForAlerts(market, 'Ben');
  const { id } = await wish(ben, 'Hades');
  const page = await open('/wishlist', ben);
  await expect(rows(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await removeWish(page, 'Hades');
  await expect(text(page, 'You’re offline. Check your connection and try again')).toBeVisible();
  await tap(page, 'Edit Hades');
  await click(toggle(page, 'Alerts'));
  await expect(toggle(page, 'Alerts')).toBeChecked();
  await tap(page, 'Close');
  await Promise.all([page.waitForResponse('/me/wishlist'), page.context().setOffline(false)]);
  await networkRests(page);

  await ben.ok('DELETE', `/me/wishlist/${id}`);
  await Promise.all([page.waitForResponse('/me/wishlist'), removeWish(page, 'Hades')]);
  await tap(page, 'Undo');
  await expect.poll(() => itemsOf(ben)).toHaveLength(1);
});

test('an ad that matches two items is one alert, and a sold one says that it is gone', async ({ market, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUpForAlerts(market, 'Ben')];
  await wish(ben, 'Hades');
  await wish(ben, 'Hades', { platformId: 'ps5' });
  const ad = await ana.publish({ title: 'Hades', platformId: 'ps5' });
  await expect.poll(() => alertsOf(ben)).toHaveLength(2);
  const page = await open('/wishlist?tab=alerts', ben);
  await expect(page.getByRole('link')).toHaveText([/Hades.*25 €.*E-mailed/]);
  await ana.ok('POST', `/ads/${ad.id}/sold`);
  await page.reload();
  await expect(text(page, 'Hades is no longer on sale')).toHaveCount(1);
});

test('the next person on the device sees nothing of the last one’s wishlist', async ({ market, open }) => {
  const ben = await signUpForAlerts(market, 'Ben');
  await wish(ben, 'Hades');
  await wish(ben, 'Bloodborne');
  const page = await open('/wishlist', ben);
  await removeWish(page, 'Hades');
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await tap(page, 'Back');
  await signIn(page, market, 'cleo@example.com');
  await expect(button(page, 'Add a game')).toBeVisible();
});

test('Browse does not wait for the swipe’s code, and the tabs stay when that cannot be had', async ({ open }) => {
  const page = await open('/');
  await page.route(/assets\/WishlistPage/, route => route.abort());
  await page.reload();
  await tap(page, 'Wishlist');
  await expect(text(page, 'This screen could not be downloaded. Check your connection')).toBeVisible();
  await tap(page, 'Browse');
  await expect(field(page, 'Search games')).toBeVisible();
});
