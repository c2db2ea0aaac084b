import { signUp } from '#server/testing/client';
import { mustRun } from '#server/testing/process';
import { button, click, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const reason = 'It asks for payment in advance by gift card';

async function moderatorOf(market, dataDir) {
  await mustRun(dataDir, 'moderator', 'add', 'mo@example.com');
  const mo = await signUp(market, 'Mo');
  return (path: string) => mo.ok('POST', `/moderation/${path}`, { reason });
}

test('a member who is suspended while the app is open learns why, and finds the imprint', async ({
  market,
  dataDir,
  open,
}) => {
  const decide = await moderatorOf(market, dataDir);
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const page = await open(`/ad/${(await ben.publish()).id}`, ana);
  await tap(page, /^Buy/);
  await expect(button(page, 'Ask to buy')).toBeVisible();
  await decide(`members/${ana.user.id}/suspend`);
  await tap(page, 'Ask to buy');
  await expect(text(page, `Reason: ${reason}`)).toBeVisible();
  await click(page.getByRole('link', { name: 'Open the imprint' }));
  await expect(page).toHaveURL(/\/imprint$/);
  await expect(text(page, `Reason: ${reason}`)).toBeHidden();
});

for (const { name: size, options, look: inBothSchemes } of LOOKS) {
  test(`a takedown and a suspension give their reason: ${size}`, async ({ market, dataDir, open }) => {
    const decide = await moderatorOf(market, dataDir);
    const ana = await signUp(market, 'Ana');
    const ad = await ana.publish();
    await decide(`ads/${ad.id}/hide`);
    await decide(`members/${ana.user.id}/suspend`);
    for (const [name, path] of Object.entries({ ad: `/ad/${ad.id}`, account: '/account', sell: '/sell' })) {
      const page = await open(path, ana, options);
      await expect(text(page, `Reason: ${reason}`)).toBeVisible();
      await inBothSchemes(page, `takedowns-${name}`);
    }
  });
}
