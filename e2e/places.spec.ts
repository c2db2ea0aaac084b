import { signUp } from '#server/testing/client';
import { button, cards, choose, field, goToStep, startAd, tap, text, SHOW_ADS } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

const PLACE = 'Postcode or town';

test('the profile takes the big city when nothing is picked, and asks about towns of like size', async ({
  market,
  open,
}) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/account?part=profile', ana);
  await field(page, PLACE).fill('Neustadt');
  await tap(page, 'Save profile');
  await expect(text(page, 'Choose your place from the list')).toBeVisible();
  await field(page, PLACE).fill('Frankfurt');
  await expect(button(page, /^Frankfurt/).first()).toContainText('Frankfurt am Main');
  await tap(page, 'Save profile');
  await expect.poll(async () => (await ana.get('/me')).town).toBe('Frankfurt am Main');
});

test('the wizard takes a typed town by its button or the return key', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Handover');
  await tap(page, 'Change');
  await field(page, PLACE).fill('Neustadt');
  await expect(button(page, /^Neustadt/).first()).toBeVisible();
  await tap(page, 'Use this place');
  await expect(text(page, 'Choose your place from the list')).toBeVisible();
  await expectAccessible(page);
  await field(page, PLACE).fill('Frankfurt/Main');
  await field(page, PLACE).press('Enter');
  await expect(text(page, 'Meet the buyer in Frankfurt am Main')).toBeVisible();
});

test('the distance filter measures from the big city when nothing is picked', async ({ market, open }) => {
  await (await signUp(market, 'Ana', { town: 'Offenbach' })).publish({ title: 'Hades' });
  const page = await open('/');
  await tap(page, 'Filters');
  await choose(page, '25 km');
  await field(page, PLACE).fill('Frankfurt');
  await tap(page, SHOW_ADS);
  await expect(button(page, 'Frankfurt am Main · 25 km')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
});
