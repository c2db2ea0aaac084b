import { seededRandom } from '#server/demo/random';
import { signUp } from '#server/testing/client';
import { adBodies } from '#server/testing/games';
import { button, click, networkRests, SHOW_ADS, tap, text } from './support/actions';
import { expect, test } from './support/test';

const [UPRIGHT, SIDEWAYS] = [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];
const HERE = { latitude: 52.5249, longitude: 13.38 };
const screen = page => page.locator('[role=main]:not([inert])').last();
const cardOf = (page, id) => screen(page).locator(`a[href="/ad/${id}"]`);

/** The ids of the cards whose middle can be seen. */
const inView = page =>
  screen(page)
    .locator('a[href^="/ad/"]')
    .evaluateAll(all =>
      all
        .filter(card => {
          const { x, y, width, height } = card.getBoundingClientRect();
          return card.contains(document.elementFromPoint(x + width / 2, y + height / 2));
        })
        .map(card => card.getAttribute('href').slice(4)),
    );

async function scroll(page, pixels) {
  await page.mouse.move(200, 250);
  for (let left = Math.abs(pixels); left > 0; left -= 400) {
    await page.mouse.wheel(0, Math.sign(pixels) * 400);
    await page.waitForTimeout(60);
  }
  await networkRests(page);
}

test('in a random walk, Browse keeps its place, and it, a game’s page and Wishlist agree with the API', async ({
  market,
  open,
}) => {
  test.slow();
  const random = seededRandom(25);
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  for (const body of await adBodies(ana, 200)) await ana.ok('POST', '/ads', body);
  await ben.ok('PATCH', '/me', { emailAlerts: false });
  const page = await open('/', ben, { permissions: ['geolocation'], geolocation: HERE });
  await tap(page, 'Filters');
  await tap(page, 'Change');
  await tap(page, 'Use my location');
  await expect(button(page, 'Change')).toBeVisible();
  await tap(page, SHOW_ADS);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(text(page, 'Your location')).toBeVisible();
  await expect.poll(() => inView(page)).not.toEqual([]);
  await scroll(page, 8_000);
  const returnToApp = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const newPrice = async id =>
    (await ana.ok('PUT', `/ads/${id}/price`, { price: 30 + random.pick([...Array(60).keys()]) })).price;

  const steps = {
    async loseTheConnection() {
      await page.context().setOffline(true);
      await page.waitForTimeout(500);
      await page.context().setOffline(false);
    },
    async moveALittle() {
      await page.context().setGeolocation({ ...HERE, latitude: HERE.latitude + random.pick([0.0012, 0.0101]) });
      await returnToApp();
    },
    async turnThePhoneAndBack(id) {
      await page.setViewportSize(SIDEWAYS);
      await expect.poll(() => inView(page)).toContain(id);
      await page.setViewportSize(UPRIGHT);
    },
    async openAChangedAd(id) {
      const price = await newPrice(id);
      await click(cardOf(page, id));
      await expect(text(screen(page), `${price} €`)).toBeVisible();
      await tap(screen(page), 'Back');
      await expect(cardOf(page, id)).toContainText(`${price} €`);
    },
    async compareCopies(id) {
      await click(cardOf(page, id));
      await click(screen(page).getByRole('link', { name: /^All copies/ }));
      await expect(cardOf(page, id)).toBeVisible();
      const { gameId } = await ana.get(`/ads/${id}`);
      await newPrice(id);
      await returnToApp();
      const copies = await ana.search(`gameId=${gameId}`);
      for (const copy of copies) await expect(cardOf(page, copy.id)).toContainText(`${copy.price} €`);
      await expect(screen(page)).toContainText(`${copies.length} cop`);
      await expect(screen(page)).toContainText(`Asking now ${Math.min(...copies.map(copy => copy.price))} €`);
      for (let times = 0; times < 2; times++) await tap(screen(page), 'Back');
    },
    async followOnWishlist(id) {
      const { gameId, title } = await ana.get(`/ads/${id}`);
      await ben.call('POST', '/me/wishlist', { gameId });
      await ben.ok('PUT', `/me/watched/${id}`);
      const price = await newPrice(id);
      const lowest = Math.min(...(await ana.search(`gameId=${gameId}`)).map(copy => copy.price));
      await tap(page, /^Wishlist/);
      await expect(page.getByRole('article').filter({ hasText: title })).toContainText([
        `from ${lowest} €`,
        `${price} €`,
      ]);
      await tap(page, 'Browse');
    },
  };

  const walk = [...Object.keys(steps), ...Object.keys(steps)].map(name => [random.next(), name] as const).sort();
  for (const [, name] of walk) {
    await scroll(page, random.pick([-400, 400, 800]));
    const [top] = await inView(page);
    await steps[name](top);
    await networkRests(page);
    // Two columns may put its neighbour first.
    await expect.poll(async () => (await inView(page)).slice(0, 2), name).toContain(top);
  }

  await page.context().setOffline(true);
  await scroll(page, 8_000);
  const last = await inView(page);
  await Promise.all([page.waitForResponse(/ads\/search.*cursor/), page.context().setOffline(false)]);
  await networkRests(page);
  expect(await inView(page)).toContain(last[1]);
});
