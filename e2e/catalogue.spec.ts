import { signUp } from '#server/testing/client';
import { startFakeService } from '#server/testing/fakeService';
import { picture } from '#server/testing/fixtures';
import { datFile, GAMECUBE_LIST, writeLists } from '#server/testing/libretroFiles';
import { mustRun, runCli, startServer } from '#server/testing/process';
import { button, cards, choose, field, goToStep, pickGame, tap, text, tick } from './support/actions';
import { expect, test as base } from './support/test';

const test = base.extend({
  market: async ({ dataDir }, provide) => {
    const host = await startFakeService(async ({ path }) => ({
      body: await (path.includes('Boxarts') ? picture(512, 720) : picture(640, 480)).png().toBuffer(),
    }));
    const env = { LIBRETRO_PICTURES_URL: host.url, PICTURE_HOSTS: '127.0.0.1' };
    writeLists(dataDir, { [GAMECUBE_LIST]: datFile([['Pikmin 2 (Europe) (En,Fr,De)', 'DL-DOL-GPVP-EUR']]) });
    await runCli(dataDir, ['import', 'games', '--libretro', dataDir, '--pictures'], { env });
    const market = await startServer(dataDir, { env });
    await provide(market);
    await market.stop();
    host.close();
  },
});

// `open` fails a test whose browser calls any other host.
test('a new GameCube ad shows its cover and a screenshot with no typing, from our own server', async ({
  market,
  open,
}) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await pickGame(page, 'pikmin 2 gamecube', 'Pikmin 2');
  await tap(page, 'Next');
  await choose(page, 'Good');
  await tap(page, 'Next');
  await field(page, 'Price').fill('40');
  await tap(page, 'Next');
  await goToStep(page, 'Preview');
  await expect(page.getByRole('img', { name: 'Cover of Pikmin 2' }).first()).toHaveJSProperty('naturalWidth', 228);
  const screenshot = page.getByRole('img', { name: 'Screenshot 1' }).first();
  await expect(screenshot.locator('img')).toHaveJSProperty('naturalWidth', 640);
  await expect(page.getByRole('link', { name: 'Find a video on YouTube' })).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/catalogue-preview.png' });
});

test('a moderator removes a picture and splits a game', async ({ market, dataDir, open }) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish({ title: 'Pikmin 2', platformId: 'gamecube' });
  await mustRun(dataDir, 'moderator', 'add', 'ana@example.com');
  const page = await open('/moderation?tab=games', ana);
  await tap(page, 'Correct a game');
  await pickGame(page, 'pikmin 2', 'Pikmin 2');
  await expect(button(page, /^Remove picture/)).toHaveCount(2);
  await page.screenshot({ path: 'test-results/screens/catalogue-correct.png' });
  await tap(page, /^Remove picture 1/);
  await tap(page, 'Remove for good');
  await expect(text(page, 'The picture is removed')).toBeVisible();

  await tap(page, 'Correct a game');
  await pickGame(page, 'elden ring', 'Elden Ring');
  await tap(page, 'Split in two');
  await tick(page, 'PS4');
  await page.screenshot({ path: 'test-results/screens/catalogue-split.png' });
  await tap(page, 'Split');
  await expect(text(page, 'The game is now two entries')).toBeVisible();
  await page.goto('/');
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page).locator('img')).toHaveCount(0);
});

test('a German reader gets German titles, and is told of an edition that nobody has', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  for (const title of ['Pokémon Sword', 'Harry Potter and the Chamber of Secrets', 'Hades', "Layton's Mystery Journey"])
    await ana.publish({ title });
  const page = await open('/', undefined, { locale: 'de-DE' });
  await expect(text(page, 'Pokémon Schwert')).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/catalogue-cases.png' });
  await page.getByRole('textbox').fill('pokemon sword steelbook');
  await expect(text(page, /^Keins in dieser Ausgabe/)).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
});
