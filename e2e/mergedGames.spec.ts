import { signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { mustRun } from '#server/testing/process';
import { button, choose, field, goToStep, myAds, networkRests, pickGame, tap, text } from './support/actions';
import { expect, test } from './support/test';

/** A member's own entry for Bloodborne, and the way to merge it into the catalogue's. */
async function duplicateOf(member, dataDir) {
  const { id } = await member.ok('POST', '/games', { title: 'Yharnam Nights', platformId: 'ps4' });
  return { id, merge: async () => mustRun(dataDir, 'merge', id, (await member.game('Bloodborne')).id) };
}

test('a draft follows its game into a merge, and needs no photo any more', async ({ market, dataDir, open }) => {
  const ana = await signUp(market, 'Ana');
  const duplicate = await duplicateOf(ana, dataDir);
  const page = await open('/sell', ana);
  await pickGame(page, 'yharnam', 'Yharnam Nights');
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').fill('9');
  await goToStep(page, 'Game');
  await duplicate.merge();
  await page.reload();
  await expect(button(page, /^Bloodborne/)).toBeVisible();
  await goToStep(page, 'Preview');
  await tap(page, 'Publish');
  await expect(myAds(page)).toHaveText([/Bloodborne.*9 €/]);
});

for (const reopens of [false, true]) {
  test(`an edit that ${reopens ? 'is reopened after' : 'stays open through'} a merge saves unasked, and declines no offer`, async ({
    market,
    dataDir,
    open,
  }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    const duplicate = await duplicateOf(ana, dataDir);
    const photos = [(await ana.upload(await jpeg())).id];
    const ad = await ana.publish({ gameId: duplicate.id, platformId: 'ps4', photos });
    await ben.offer(ad);
    const page = await open(`/ad/${ad.id}`, ana);
    await tap(page, 'Edit');
    await goToStep(page, 'Price');
    await field(page, 'Price').fill('19');
    await goToStep(page, 'Preview');
    await duplicate.merge();
    // A newer version of the ad, with nothing changed, makes the app compare its draft with it.
    await ana.ok('PUT', `/ads/${ad.id}`, await ana.adBody({ title: 'Bloodborne', photos }));
    await (reopens ? page.reload() : networkRests(page));
    await tap(page, 'Save changes');
    await expect(text(page, 'Changes saved')).toBeVisible();
    expect(await ana.search()).toMatchObject([{ title: 'Bloodborne', price: 19 }]);
    expect(await ben.offers('sent')).toMatchObject([{ status: 'pending' }]);
  });
}

test('an open offer sheet is sent after its game was merged', async ({ market, dataDir, open }) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const duplicate = await duplicateOf(ben, dataDir);
  const page = await open(`/ad/${(await ana.publish({ exchangeMode: 'any' })).id}`, ben);
  await tap(page, 'Propose exchange');
  await tap(page, /Choose a game/);
  await expect(button(page, 'Offer it anyway')).toBeVisible();
  await pickGame(page, 'yharnam', 'Yharnam Nights');
  await choose(page, 'Good');
  await duplicate.merge();
  await tap(page, 'Send offer');
  await expect(text(page, 'Bloodborne (PS4, Good)')).toBeVisible();
});
