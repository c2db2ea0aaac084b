import { starterGames } from '#server/features/catalogue/starter/starterGames';
import { signUp } from '#server/testing/client';
import { button, cards, choose, click, countTaps, field, paste, tap, text, tick } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const NOTE = [
  'Hallo, ich verkaufe folgende Spiele:',
  '- Zelda BotW (Switch) 30€ VB',
  'Super Metroid SNES lose PAL 55,-',
  'PS4:',
  'Bloodborne',
  'Uncharted 9 €',
].join('\n');

async function pasteIntoPicker(page, list) {
  await expect(field(page, 'Search the catalogue')).toBeFocused();
  await paste(page, list);
}

test('a spreadsheet of 50 games is live in at most 15 taps', async ({ market, open }) => {
  const shelf = starterGames()
    .filter((_, index) => index % 7 === 0)
    .slice(0, 50)
    .map(({ title, platforms }, index) => [title, platforms[0], 10 + index]);
  const ana = await signUp(market, 'Ana');
  const page = await open('/', ana);
  const tapsSoFar = await countTaps(page);
  await tap(page, 'Sell');
  const rows = shelf.map(([title, platform, price]) => `${title}\t${platform}\t${price},00 €`);
  await pasteIntoPicker(page, ['Titel\tPlattform\tPreis', ...rows].join('\r\n'));
  await choose(page, 'Good');
  await tap(page, 'Next');
  await tap(page, 'Publish 50 games');
  await expect(page).toHaveURL(/my-ads/, { timeout: 30_000 });
  console.log(`Fifty pasted games took ${await tapsSoFar()} taps`);
  expect(await tapsSoFar()).toBeLessThanOrEqual(15);
  const ads = [];
  for (let cursor = ''; cursor !== null;) {
    const found = await ana.get(`/ads/search?sort=cheapest&cursor=${cursor}`);
    ads.push(...found.items);
    cursor = found.nextCursor;
  }
  expect(ads.map(ad => [ad.title, ad.platformId, ad.price])).toEqual(shelf);
});

test('a file past 200 lines keeps its rest over a restart', async ({ market, open }) => {
  const page = await open('/sell-several', await signUp(market, 'Ana'));
  await tap(page, 'Paste it');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a CSV file');
  const buffer = Buffer.from(`\ufeffSpiel;Preis\r\n${'Bloodborne;9,50\r\n'.repeat(203)}`);
  await (await chooser).setFiles({ name: 'shelf.csv', mimeType: 'text/csv', buffer });
  await expect(text(page, /^One pass takes 200 games/)).toBeVisible();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await page.goto('/my-ads');
  await tap(page, 'Go on with your pasted list');
  await tap(page, 'Add the rest of the list');
  await expect(field(page, 'Price of Bloodborne')).toHaveCount(3);
});

for (const { name, options, look } of LOOKS) {
  test(`a note becomes ads, and My ads changes them: ${name}`, async ({ market, open }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    await ben.publish({ title: 'Bloodborne', price: 14 });
    await ana.publish({ title: 'Bloodborne', price: 90 });
    const page = await open('/sell', ana, options);
    await tap(page, 'Paste it');
    await field(page, 'Your list').fill(NOTE);
    await look(page, 'paste-form');
    await tap(page, 'Read the list');
    await expect(text(page, /^1 line needs a look/)).toBeVisible();
    await expect(text(page, /Hallo, ich verkaufe/)).toBeVisible();
    await look(page, 'paste-rows');
    await tap(page, 'Next');
    const doubtful = page.getByRole('group', { name: 'Uncharted 9 €' });
    await doubtful.scrollIntoViewIfNeeded();
    await look(page, 'paste-doubt');
    await tap(doubtful, /Uncharted 4/);
    await choose(page, 'Worn');
    await tap(page, 'Undo');
    await expect(text(page, 'Condition of the 3 games that have none')).toBeVisible();
    await choose(page, 'Good');
    await tap(page, 'Fill in the usual prices');
    await expect(field(page, 'Price of Bloodborne')).toHaveValue('14');
    await tap(page, 'Next');
    await expect(page.getByRole('listitem')).toHaveText([
      /Uncharted 4.*9 €/,
      /Breath.*offers.*30 €/,
      /Metroid.*55 €.*PAL/,
      /14 €/,
    ]);
    await look(page, 'paste-summary');
    await tap(page, 'Publish 4 games');
    await expect(cards(page)).toHaveCount(5);

    await tap(page, /Change the price of Super Metroid/);
    await field(page, 'Price of Super Metroid').fill('49,50');
    await look(page, 'my-ads-price');
    await tap(page, 'Save');
    await expect(button(page, /^49.50 €/)).toBeVisible();
    await field(page, 'Search my ads').fill('blood');
    await expect(cards(page)).toHaveCount(2);
    await tap(page, 'Select');
    await tap(page, 'Select all shown');
    await look(page, 'my-ads-several');
    await tap(page, 'Pause');
    await expect(text(page, '2 ads paused')).toBeVisible();
    expect((await ben.search('sort=cheapest')).map(ad => ad.price)).toEqual([9, 14, 30, 49.5]);
  });

  test(`a note becomes wishes: ${name}`, async ({ market, open }) => {
    const ana = await signUp(market, 'Ana');
    const page = await open('/wishlist?add=', ana, options);
    await pasteIntoPicker(page, NOTE);
    await expect(button(page, 'Add 3 games')).toBeVisible();
    await look(page, 'paste-wishes');
    await tap(page, /Uncharted 4/);
    await tap(page, 'Add 4 games');
    await tap(page, 'No thanks');
    expect((await ana.get('/me/wishlist')).items.map(item => [item.platformId, item.maxPrice]).sort()).toEqual([
      ['ps4', null],
      ['ps4', 9],
      ['snes', 55],
      ['switch', 30],
    ]);
  });

  test(`what a copy is reaches the buyer: ${name}`, async ({ market, open }) => {
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    await ana.publish({ title: 'Hades' });
    const page = await open(`/sell?game=${(await ana.game('Super Metroid')).id}&platform=snes`, ana, options);
    await tap(page, 'Next');
    await choose(page, 'Good');
    for (const fact of ['PAL', 'With manual']) await tick(page, fact);
    await tap(page, 'Add the age rating');
    await tick(page, 'USK 18');
    await look(page, 'copy-facts');
    await tap(page, 'Next');
    await field(page, 'Price').fill('80');
    await tap(page, /^Step \d: Preview/);
    await tap(page, 'Publish');
    await expect(cards(page)).toHaveCount(2);

    const buyer = await open('/?maxAge=16', ben, options);
    await expect(text(buyer, 'Ads without an age rating are left out')).toBeVisible();
    await buyer.goto('/?regions=pal');
    await click(cards(buyer));
    await expect(text(buyer, /Good · PAL · With manual/)).toBeVisible();
    await tap(buyer, 'Buy for 80 €');
    await tap(buyer.getByRole('dialog'), 'Ask to buy');
    await expect(text(buyer, /^This game is rated 18/).first()).toBeVisible();
    await look(buyer, 'copy-age');
    await tick(buyer, 'I am 18 or older');
    await tap(buyer.getByRole('dialog'), 'Ask to buy');
    await expect(buyer).toHaveURL(/conversation/);
    await page.goto(buyer.url());
    await expect(text(page, /Check their ID/)).toBeVisible();
  });
}

test('condition, region and age are one chip in Filters until one is used', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const condition of ['good', 'worn']) await ana.publish({ condition });
  const page = await open('/');
  await tap(page, 'Filters');
  await expect(page.getByRole('checkbox', { name: 'Worn' })).toBeHidden();
  await tap(page, 'Condition, region, age');
  await tick(page, 'Worn');
  await tap(page, 'Show 1 ad');
  await tap(page, /^Filters/);
  await expect(page.getByRole('checkbox', { name: 'Worn' })).toBeChecked();
});
