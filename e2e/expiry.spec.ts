import { signUp } from '#server/testing/client';
import { expireInFolder } from '#server/testing/expiry';
import { eventually } from '#server/testing/fixtures';
import { button, cards, click, signIn, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

async function sellerWithExpiredAds(market, dataDir) {
  const ana = await signUp(market, 'Ana');
  const resting = await ana.publish({ title: 'Hades' });
  await ana.ok('POST', `/ads/${resting.id}/pause`);
  const expired = [await ana.publish({ title: 'Hades' }), await ana.publish({ title: 'Elden Ring' })];
  await (await signUp(market, 'Ben')).offer(expired[0]);
  await expireInFolder(dataDir, expired);
  return ana;
}

test('the mail’s link leads through sign-in to Renew all, which lists the expired ads again', async ({
  market,
  dataDir,
  open,
}) => {
  await sellerWithExpiredAds(market, dataDir);
  const link = await eventually(() => /2 ads have expired[^]*?(http\S+)/.exec(market.output())?.[1]);
  const page = await open(link);
  await signIn(page, market, 'ana@example.com');
  await expect(cards(page)).toHaveText([/Elden Ring.*Expired/, /Hades.*Expired/, /^Hades(?!.*Expired)/]);
  await tap(page, 'Renew all');
  await expect(cards(page)).toHaveText([/^(?!.*Expired).*Elden Ring/, /Hades.*1 pending offer/]);
  await expect(button(page, 'Renew all')).toBeHidden();
  await expect(cards(await open('/'))).toHaveCount(2);
});

for (const { name: size, options, look: inBothSchemes } of LOOKS) {
  test(`expired ads are accessible: ${size}`, async ({ market, dataDir, open }) => {
    const page = await open('/my-ads', await sellerWithExpiredAds(market, dataDir), options);
    async function look(name, words) {
      await expect(text(page, words)).toBeVisible();
      await inBothSchemes(page, `expiry-${name}`);
    }
    await look('active', '2 ads have expired');
    await click(page.getByRole('tab', { name: 'Paused' }));
    await look('paused', 'Elden Ring');
    await click(cards(page).nth(1));
    await look('expired-ad', /^1 pending offer · Expired on \d+ \w+ \d{4}$/);
    await tap(page, 'Renew');
    await look('renewed-ad', /^1 pending offer · Expires on \d+ \w+ \d{4}$/);
  });
}
