import { signUp } from '#server/testing/client';
import { agreeDeal, rate } from '#server/testing/deals';
import { mustRun } from '#server/testing/process';
import { report } from '#server/testing/reports';
import { uploadPhoto } from '#server/testing/trading';
import { choose, click, field, pickGame, tap, text, tick } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

async function newModerator(market, dataDir) {
  await mustRun(dataDir, 'moderator', 'add', 'mo@example.com');
  return signUp(market, 'Mo');
}

for (const { name: size, options, look } of LOOKS) {
  test(`a rating is reported, removed and restored: ${size}`, async ({ market, dataDir, open }) => {
    const [sam, vera] = [await signUp(market, 'Sam'), await signUp(market, 'Vera')];
    await rate(sam, await agreeDeal(sam, vera), false, 'A liar and a thief');
    const victim = await open(`/member/${vera.user.id}`, vera, options);
    await tap(victim, 'Report this rating');
    await choose(victim, 'Offensive');
    await tap(victim, 'Send report');
    await tap(victim, 'Done');

    const page = await open('/moderation', await newModerator(market, dataDir), options);
    await click(page.getByRole('link', { name: /A rating by Sam/ }));
    await expect(text(page, 'A liar and a thief')).toBeVisible();
    await look(page, 'remedy-rating');
    await tap(page, 'Remove rating');
    await tick(page, 'Offensive');
    await tap(page, 'Remove and send');
    const ratings = async () => (await vera.get(`/members/${vera.user.id}/ratings`)).items.length;
    await expect.poll(ratings).toBe(0);
    await tap(page, 'Restore rating');
    await tap(page, 'Restore and send');
    await expect.poll(ratings).toBe(1);
  });

  test(`a merge asks about the platform, and a barred game tells its seller why: ${size}`, async ({
    market,
    dataDir,
    open,
  }) => {
    const sam = await signUp(market, 'Sam');
    const { id: gameId } = await sam.ok('POST', '/games', { title: 'Mario Kart 8 Delux', platformId: 'ps5' });
    const ad = await sam.publish({ gameId, platformId: 'ps5', photos: [(await uploadPhoto(sam)).id] });
    const page = await open('/moderation?tab=games', await newModerator(market, dataDir), options);
    await expect(page.getByRole('link', { name: 'Ad 1 for Mario Kart 8 Delux' }).locator('img')).toBeVisible();
    await look(page, 'remedy-games');
    await tap(page, /^Merge Mario/);
    await tap(page, /^Mario Kart 8 Deluxe/);
    await tap(page, 'Merge for good');
    await expect(page.getByText('Choose one of its own, or add this one')).toBeVisible();
    await choose(page, 'Move its ads to Switch');
    await look(page, 'remedy-merge');
    await tap(page, 'Merge for good');
    await expect.poll(async () => (await sam.get(`/ads/${ad.id}`)).platformId).toBe('switch');

    await tap(page, 'Correct a game');
    await pickGame(page, 'mario kart 8', 'Mario Kart 8 Deluxe');
    await tap(page, 'Bar a game');
    await field(page, 'Reason').fill('A sample reason.');
    await look(page, 'remedy-bar');
    await tap(page, 'Bar and send');
    await expect(text(page, 'The game is barred')).toBeVisible();
    const seller = await open(`/ad/${ad.id}`, sam, options);
    await tap(seller, 'Delete');
    await expect(seller.getByRole('dialog')).toContainText('That ends any objection');
    await seller.goto('/sell');
    await pickGame(seller, 'mario kart 8', 'Mario Kart 8 Deluxe');
    await expect(text(seller, 'This game cannot be listed here. A sample reason.')).toBeVisible();
  });
}

test('a case shows an ad as it was reported and as it was edited, and leads to it', async ({
  market,
  dataDir,
  open,
}) => {
  const [sam, vera] = [await signUp(market, 'Sam'), await signUp(market, 'Vera')];
  const ad = await sam.publish({ description: 'Harmless words' });
  const { id } = await report(vera, { adId: ad.id });
  await sam.ok('PUT', `/ads/${ad.id}`, await sam.adBody({ description: 'Pay at cheats.com' }));
  const page = await open(`/moderation/case/${id}`, await newModerator(market, dataDir));
  for (const words of ['Harmless words', 'After an edit, version 2', 'Pay at cheats.com'])
    await expect(text(page, words)).toBeVisible();
  await LOOKS[0].look(page, 'remedy-edited');
  await click(page.getByRole('link', { name: 'Open the ad' }));
  await expect(page).toHaveURL(`/ad/${ad.id}`);
});
