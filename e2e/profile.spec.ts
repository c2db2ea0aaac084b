import { signUp } from '#server/testing/client';
import { field, networkRests, tap, text } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

test('saving only the town keeps the name that another device changed', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/account?part=profile', ana);
  await field(page, 'Postcode or town').fill('50667');
  await networkRests(page);
  const changes = { displayName: 'Ana B' };
  await ana.ok('PATCH', '/me', changes);
  await expect(field(page, 'Display name')).toHaveValue('Ana');
  await tap(page, 'Save profile');

  await expect(field(page, 'Display name')).toHaveValue('Ana B');
  expect(await ana.get('/me')).toMatchObject({ ...changes, town: 'Köln' });
});

test('a change of town asks whether the ads move too', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  await Promise.all([ana.publish(), ana.publish()]);
  const towns = async () => (await market.visitor.search()).map(card => card.town);
  const page = await open('/account?part=profile', ana);
  const moveTo = async postcode => {
    await field(page, 'Postcode or town').fill(postcode);
    await tap(page, 'Save profile');
    await expect(text(page, 'Move your 2 ads too?')).toBeVisible();
  };

  await moveTo('50667');
  await expectAccessible(page);
  await page.screenshot({ path: 'test-results/screens/move-ads.png' });
  await tap(page, 'Move to Köln');
  await expect.poll(towns).toEqual(['Köln', 'Köln']);
  await moveTo('01097');
  await tap(page, 'Leave there');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await towns()).toEqual(['Köln', 'Köln']);
});

test('a field’s error goes when that field is corrected, and not before', async ({ market, open }) => {
  const page = await open('/account?part=profile', await signUp(market, 'Ana'));
  await field(page, 'Display name').fill('A');
  await tap(page, 'Save profile');
  const nameError = text(page, 'Use 2 characters at least');
  await expect(nameError).toBeVisible();
  await field(page, 'Postcode or town').fill('50667');
  await expect(nameError).toBeVisible();
  await field(page, 'Display name').fill('Anna');
  await expect(nameError).toBeHidden();
});
