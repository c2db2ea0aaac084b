import type { Page } from '@playwright/test';
import { signUp, type Member } from '#server/testing/client';
import {
  answer,
  button,
  choose,
  click,
  deals,
  field,
  fillProfile,
  networkRests,
  openDeal,
  signIn,
  tap,
  text,
  timeline,
} from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const composer = (page: Page) => field(page, 'Message');
const MESSAGES = /\/conversations\/\d+\/messages/;

async function begin(market, adChanges?) {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const ad = await ana.publish(adChanges);
  const { id } = await ben.ok('PUT', `/ads/${ad.id}/conversation`);
  const path = `/conversations/${id}/messages`;
  const say = (member: Member, words: string) => member.ok('POST', path, { text: words });
  return {
    ana,
    ben,
    ad,
    say,
    address: `/conversation/${id}`,
    stored: async () => (await ana.get(path)).items.map(message => message.text).reverse(),
    unreadFor: async (member: Member) => (await member.get(`/conversations/${id}`)).unread,
    async sayMany(member: Member, from: number, to: number) {
      for (let number = from; number <= to; number++) await say(member, `Note ${number}`);
    },
  };
}

async function write(page: Page, words: string) {
  await composer(page).fill(words);
  await tap(page, 'Send');
}

const notes = async (page: Page) =>
  (await text(timeline(page), /^Note \d+$/).allTextContents()).map(note => Number(note.slice(5)));
const range = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

test('a visitor asks from a small phone, signing in on the way, and the seller answers', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish({ exchangeMode: 'any' });
  const buyer = await open(`/ad/${ad.id}`, undefined, { viewport: { width: 320, height: 568 } });
  await tap(buyer, 'Ask the seller');
  await signIn(buyer, market, 'ben@example.com');
  await fillProfile(buyer, 'Ben', '10967');
  await expect(buyer.getByText('Never pay in advance')).toHaveCount(1);
  await write(buyer, 'Is the case included?');
  await expect(composer(buyer)).toHaveValue('');
  await buyer.screenshot({ path: 'test-results/screens/conversation-320.png' });
  const address = buyer.url();

  const seller = await open('/offers', ana, DESKTOP);
  await expect(text(seller, '1 new')).toBeVisible();
  await click(seller.getByRole('link', { name: /Is the case included/ }));
  await composer(seller).fill('Yes.');
  await seller.keyboard.press('Shift+Enter');
  await seller.keyboard.type('<b>See</b> https://example.com');
  await seller.keyboard.press('Enter');
  const answer = timeline(buyer).getByRole('article', { name: 'Ana' });
  await expect(answer).toHaveText(/^Yes\.\n<b>See<\/b> https:\/\/example\.com\d\d:\d\d$/);
  await expect(answer.locator('a, b')).toHaveCount(0);

  await tap(seller, 'Back');
  await expect(text(seller, /^You: Yes\./)).toBeVisible();
  await expect(text(seller, '1 new')).toHaveCount(0);

  await composer(buyer).fill('Half a thought');
  await tap(buyer, 'Back');
  await tap(buyer, 'Ask the seller');
  await expect(buyer).toHaveURL(address);
  await buyer.reload();
  await expect(composer(buyer)).toHaveValue('Half a thought');
});

test('a deal is made, completed and rated in the conversation, which stays open', async ({ market, open }) => {
  const { ana, ben, ad, address, say } = await begin(market, { priceMode: 'offers' });
  await say(ben, 'Hello');
  const [buyer, seller] = [await open(address, ben), await open(address, ana, DESKTOP)];
  await tap(buyer, 'Propose price');
  await field(buyer, 'Your price').fill('18');
  await tap(buyer, 'Send offer');
  await expect(button(buyer, 'Withdraw')).toBeVisible();
  await write(buyer, 'Would that do?');
  await expect(text(seller, 'Would that do?')).toBeVisible();
  await tap(seller, 'Counter');
  await field(seller, 'Your price').fill('22');
  await tap(seller, 'Send counter-offer');
  await tap(buyer, 'Accept');
  await tap(buyer.getByRole('dialog'), 'Accept');
  await expect(timeline(buyer).getByRole('article')).toHaveText([
    /^Hello/,
    /^Your offerCountered.*18/,
    /^Would that do/,
    /^Ana’s counter-offerAccepted.*22.*ana@example\.com/,
    /^You accepted/,
  ]);

  await ana.ok('POST', `/ads/${ad.id}/sold`);
  await expect(text(buyer, /Ana says that the handover has happened$/)).toBeVisible();
  await answer(buyer, 'I have got it');
  await tap(buyer, 'Rate Ana');
  await choose(buyer, 'Good');
  await tap(buyer, 'Publish rating');
  await expect(buyer.getByRole('dialog')).toHaveCount(0);
  await write(buyer, 'Thanks!');
  await expect(text(seller, 'Thanks!')).toBeVisible();
  await click(buyer.getByRole('link', { name: /^Ana/ }));
  await expect(buyer).toHaveURL(`/member/${ana.user.id}`);
  await click(seller.getByRole('link', { name: /Zelda.*Sold/ }));
  await expect(seller).toHaveURL(`/ad/${ad.id}`);
});

test('messages written offline go out by themselves, in their order, after a reconnect or a restart', async ({
  market,
  open,
}) => {
  const { ben, address, stored } = await begin(market);
  const page = await open(address, ben);
  await expect(timeline(page)).toBeVisible();
  await page.context().setOffline(true);
  for (const words of ['One', 'Two', 'Three']) await write(page, words);
  await expect(text(page, /^Not sent yet/)).toHaveCount(3);
  await expectAccessible(page);
  await page.screenshot({ path: 'test-results/screens/conversation-unsent.png' });
  await click(button(page, 'Discard').nth(1));
  await page.context().setOffline(false);
  await expect.poll(stored).toEqual(['One', 'Three']);

  await page.context().setOffline(true);
  await write(page, 'Four');
  await expect(text(page, /^Not sent yet/)).toHaveCount(1);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(stored).toEqual(['One', 'Three', 'Four']);
});

test('a first question that failed shows in Offers, and signing out asks before it drops it', async ({
  market,
  open,
}) => {
  const { ben, ad, stored } = await begin(market);
  const page = await open(`/ad/${ad.id}`, ben);
  await page.route(MESSAGES, route => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
  await tap(page, 'Ask the seller');
  await write(page, 'Still there?');
  await tap(page, 'Back');
  await page.goto('/offers');
  await expect(deals(page)).toHaveText([/Ana.*Not sent: Still there\?/]);
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Messages in 1 conversation have not gone out yet');
  await tap(page, 'Cancel');
  await page.unroute(MESSAGES);
  await expect.poll(stored, { timeout: 30_000 }).toEqual(['Still there?']);
});

test('a conversation opens without the server, as it was last loaded', async ({ market, open }) => {
  const { ana, ben, address, say, stored } = await begin(market);
  await say(ana, 'Platform 4, at six');
  const page = await open(address, ben);
  await expect(text(page, 'Platform 4, at six')).toBeVisible();
  await page.goto('/offers');
  await page.waitForResponse(/ConversationPage/);
  await networkRests(page);
  await page.context().setOffline(true);
  await openDeal(page);
  await expect(text(timeline(page), 'Platform 4, at six')).toBeVisible();
  await write(page, 'On my way');
  await page.context().setOffline(false);
  await expect.poll(stored).toEqual(['Platform 4, at six', 'On my way']);
});

test('a message whose answer was lost arrives once', async ({ market, open }) => {
  const { ben, address, stored } = await begin(market);
  const page = await open(address, ben);
  await expect(timeline(page)).toBeVisible();
  await page.route(MESSAGES, async route => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await write(page, 'Once');
  await expect(text(page, /^Not sent yet/)).toBeVisible();
  await page.waitForEvent('requestfailed', request => request.method() === 'POST');
  await page.unroute(MESSAGES);
  await expect(timeline(page).getByRole('article')).toHaveText([/^Once\d/]);
  expect(await stored()).toEqual(['Once']);
});

test('a reader who scrolled back is not moved, and misses nothing of a flood', async ({ market, open }) => {
  const { ana, ben, address, sayMany, unreadFor } = await begin(market);
  await sayMany(ana, 1, 60);
  const page = await open(address, ben);
  await expect(text(page, 'Note 60')).toBeInViewport();
  await expect(text(page, 'Note 1')).toHaveCount(0);
  await expect(async () => {
    await timeline(page).press('Home');
    await expect(text(page, 'Note 1')).toBeInViewport({ timeout: 1_000 });
    // Home scrolls smoothly, and earlier messages come meanwhile. The place is measured once it is at the very top.
    expect(await timeline(page).evaluate(list => list.scrollHeight + list.scrollTop - list.clientHeight)).toBe(0);
  }).toPass();
  await expect(page.getByText('Never pay in advance')).toBeInViewport({ ratio: 1 });
  const place = await text(page, 'Note 1').boundingBox();

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await sayMany(ana, 61, 120);
  await page.context().setOffline(false);
  await expect(button(page, '60 new')).toBeVisible();
  await expect.poll(() => text(page, 'Note 1').boundingBox()).toEqual(place);
  expect(await unreadFor(ben)).toBe(60);
  await tap(page, '60 new');
  await expect.poll(() => unreadFor(ben)).toBe(0);
  await expect(text(page, 'Note 120')).toBeInViewport();
  expect(await notes(page)).toEqual(range(1, 120));
});

test('nothing is marked read under another screen or in a hidden tab', async ({ market, open }) => {
  const { ana, ben, address, say, unreadFor } = await begin(market);
  const page = await open('/', ben);
  await page.clock.install();
  await page.goto(address);
  const show = (state: string) =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  const absences = {
    covered: [() => click(page.getByRole('link', { name: /Zelda/ })), () => page.goBack()],
    hidden: [() => show('hidden'), () => show('visible')],
  };
  await expect(timeline(page)).toBeVisible();
  for (const [name, [leave, comeBack]] of Object.entries(absences)) {
    await leave();
    await page.context().setOffline(true);
    await say(ana, name);
    const reconnected = page.waitForResponse('/me');
    await page.context().setOffline(false);
    await reconnected;
    await page.clock.runFor(10_000);
    await page.evaluate(() => fetch('/health'));
    expect(await unreadFor(ben)).toBe(1);
    await comeBack();
    await expect(text(timeline(page), name)).toBeVisible();
    await expect.poll(() => unreadFor(ben)).toBe(0);
  }
});

test('too long a text is kept and not sent, and signing out clears it', async ({ market, open }) => {
  const { ben, address, stored } = await begin(market);
  const page = await open(address, ben, DESKTOP);
  await write(page, 'x'.repeat(2_000));
  await expect.poll(stored).toEqual(['x'.repeat(2_000)]);
  await composer(page).fill('y'.repeat(2_001));
  await composer(page).press('Enter');
  await expect(text(page, 'Too long: 2001 of 2000 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  const isKept = () => page.evaluate(() => JSON.stringify({ ...localStorage }).includes('yyy'));
  expect(await isKept()).toBe(true);
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await expect.poll(isKept).toBe(false);
});

test('a link asks for sign-in, shows a stranger nothing, and says when the other side has left', async ({
  market,
  open,
}) => {
  const { ana, ben, address, say } = await begin(market);
  await say(ana, 'Private');
  await say(ben, 'Mine');
  const stranger = await open(address);
  await signIn(stranger, market, 'cleo@example.com');
  await expect(stranger.getByText('This conversation does not exist')).toBeVisible();

  const page = await open(address, ben);
  await expect(text(page, 'Private')).toBeVisible();
  await ana.ok('DELETE', '/me');
  await expect(composer(page)).toHaveCount(0);
  await expect(
    text(page, (await ben.get(address.replace('conversation', 'conversations'))).closedBecause),
  ).toBeVisible();
  await expect(text(page, 'Private')).toBeVisible();
});
