import { signUp } from '#server/testing/client';
import { ask, write } from '#server/testing/messages';
import { button, choose, field, tap, text, SHOW_ADS } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

for (const { name: size, options, look } of LOOKS) {
  test(`a member changes their address and signs out their other devices: ${size}`, async ({ market, open }) => {
    const [ana, elsewhere] = [await signUp(market, 'Ana'), await signUp(market, 'Ana')];
    const page = await open('/account', ana, options);
    await tap(page, /Sign-in address/);
    await field(page, 'New address').fill('Anna@example.com');
    await tap(page, 'Send code');
    await field(page, 'Code').fill(await market.codeFor('anna@example.com'));
    await look(page, 'account-address');
    await tap(page, 'Use this address');
    await expect(button(page, /Sign-in address.*anna@example\.com/)).toBeVisible();
    await expect.poll(() => market.output()).toContain('Mail to ana@example.com: Your sign-in address has changed');

    await tap(page, /Devices/);
    await expect(page.getByText(/^Last used: Today/)).toBeVisible();
    await look(page, 'account-devices');
    await tap(page, 'Sign out the others');
    await expect(button(page, 'Sign out the others')).toBeHidden();
    expect((await elsewhere.call('GET', '/me')).status).toBe(401);
    await tap(page, 'Back');
    await tap(page, /Profile/);
    await expect(page.getByText(/can tell the postcode area/)).toBeVisible();
    await look(page, 'account-profile');
    await tap(page, 'Back');
    await tap(page, 'Delete account');
    await expect(page.getByRole('dialog')).toContainText('report your messages for 30 more days');
    await look(page, 'account-delete');
  });
}

test('a contact address is confirmed by its code, also when the answer is lost', async ({ market, open }) => {
  const page = await open('/account?part=profile', await signUp(market, 'Ana'));
  await tap(page, /Contact e-mail/);
  await field(page, 'New address').fill('trade@example.com');
  await tap(page, 'Send code');
  await field(page, 'Code').fill(await market.codeFor('trade@example.com'));
  await page.route('**/confirm', route => route.fetch().then(() => route.abort()));
  await tap(page, 'Use this address');
  await expect(button(page, /Contact e-mail.*trade@example\.com/)).toBeVisible();
});

test('a sign-out while offline reaches the server later, even after a restart', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/account', ana);
  await page.route('**/auth/signout', route => route.abort());
  await tap(page, 'Sign out');
  await expect(field(page, 'E-mail address')).toBeVisible();
  await page.goto('/robots.txt');
  await page.unroute('**/auth/signout');
  expect((await ana.call('GET', '/me')).status).toBe(200);
  await page.goto('/');
  await expect.poll(async () => (await ana.call('GET', '/me')).status).toBe(401);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(ana.token);
});

test('an ended session leaves a public page in view, and clears the search and the place', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const ad = await (await signUp(market, 'Ben')).publish();
  const page = await open('/?q=zelda', ana);
  await tap(page, 'Filters');
  await tap(page, 'Change');
  await field(page, 'Postcode or town').fill('10115');
  await tap(page, SHOW_ADS);
  await expect(button(page, /10115/)).toBeVisible();
  await ana.ok('POST', '/auth/signout');
  await page.goto(`/ad/${ad.id}`);
  await expect(text(page, 'Your session has ended. Sign in again')).toBeVisible();
  await expect(button(page, /^Buy/)).toBeVisible();
  await tap(page, 'Back');
  await expect(field(page, 'Search games')).toHaveValue('');
  await expect(button(page, /Set location/)).toBeVisible();
});

test('the victim of a deleted account still reads and reports the conversation', async ({ market, open }) => {
  const [sam, vera] = [await signUp(market, 'Sam'), await signUp(market, 'Vera')];
  const { conversationId } = await ask(vera, await sam.publish());
  await write(sam, conversationId, 'Pay me first');
  await sam.ok('DELETE', '/me');
  const page = await open(`/conversation/${conversationId}`, vera);
  await expect(text(page, 'Pay me first')).toBeVisible();
  await tap(page, 'Report');
  await choose(page, 'Scam or fake');
  await tap(page, 'Send report');
  await expect(text(page, 'Report sent')).toBeVisible();
});
