import fs from 'node:fs';
import type { Page } from '@playwright/test';
import { parseMarkdown } from '#server/features/pages/legal/markdown';
import { signUp, ZELDA } from '#server/testing/client';
import { ENGLISH } from '#server/testing/english';
import { unzipped } from '#server/testing/unzipped';
import { click, field, signIn, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true }).last();

const OWN_PAGE = `# Sample imprint

<img src=x onerror=alert(1)> and [a script](javascript:alert(1))

1. One
   - **Nested**, with \`code\`
2. > Quoted

| Data | Purpose | Kept for | Seen by |
| --- | --- | --- | --- |
| Address | Signing in | Until deletion | Nobody else |
`;

for (const { name: size, options, look } of LOOKS)
  test(`the legal pages and their links: ${size}`, async ({ market, open }) => {
    const page = await open('/account', undefined, options);
    const check = async (shown: Page, name: string, content: string) => {
      await expect(text(shown, content)).toBeVisible();
      await look(shown, `legal-${name}`);
    };
    await check(page, 'sign-in', 'By continuing you accept the terms.');
    await click(link(page, 'Terms'));
    await check(page, 'terms', 'What is forbidden');
    expect((await page.goto('/privacy'))?.status()).toBe(200);
    await check(page, 'privacy', 'How long we keep it');
    await page.route('**/legal/imprint', route =>
      route.fulfill({ json: { version: 'sample', blocks: parseMarkdown(ENGLISH, OWN_PAGE) } }),
    );
    await page.goto('/imprint');
    await check(page, 'own', 'Until deletion');
    await expect(page.getByText('<img src=x onerror=alert(1)> and [a script](javascript:alert(1))')).toBeVisible();

    const account = await open('/account', await signUp(market, 'Ana'), options);
    await link(account, 'Imprint').scrollIntoViewIfNeeded();
    await check(account, 'account', 'Download my data');
  });

test('a sign-in sheet keeps the address and the code while the terms are read', async ({ market, open }) => {
  const ad = await (await signUp(market, 'Ana')).publish();
  const page = await open(`/ad/${ad.id}`);
  await tap(page, /^Buy/);
  await field(page, 'E-mail address').fill('ben@example.com');
  await click(link(page, 'Terms'));
  await expect(page).toHaveURL('/terms');
  await page.goBack();
  await tap(page, 'Send code');
  await field(page, 'Code').fill(await market.codeFor('ben@example.com'));
  await click(link(page, 'Privacy'));
  await expect(text(page, 'How long we keep it')).toBeVisible();
  await page.goBack();
  await tap(page, 'Sign in');
  await expect(field(page, 'Display name')).toBeVisible();
});

test('a form that was open while the terms changed says so, and the same code then works', async ({ market, open }) => {
  const page = await open('/imprint');
  const meta = await market.visitor.get('/meta');
  // The old terms hold until the code is sent, however often the app asks before that.
  let termsVersion = 'earlier';
  await page.route('**/meta', route => route.fulfill({ json: { ...meta, termsVersion } }));
  await page.route('**/auth/verify', route => {
    termsVersion = meta.termsVersion;
    return route.continue();
  });
  await page.goto('/account');
  await signIn(page, market, 'ana@example.com');
  await expect(page.getByText('The terms have just changed')).toBeVisible();
  await tap(page, 'Sign in');
  await expect(text(page, 'ana@example.com')).toBeVisible();
});

test('the privacy notice leads to downloading and deleting in a browser', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  await ana.publish();
  const page = await open('/privacy', ana);
  await click(link(page, '/account'));
  const downloading = page.waitForEvent('download');
  await tap(page, 'Download my data');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('game-classifieds-data.zip');
  expect(unzipped(fs.readFileSync(await download.path())).data.ads).toMatchObject([{ title: ZELDA, price: 25 }]);
  await tap(page, 'Delete account');
  await tap(page.getByRole('dialog'), 'Delete account');
  await expect(text(page, 'Your account is deleted')).toBeVisible();
});

test('a link to a heading of the page jumps to it', async ({ open }) => {
  const page = await open('/');
  const source = `See [Fees](#fees--costs)\n\n${'A line\n\n'.repeat(80)}## Fees & costs\n\nNone`;
  await page.route('**/legal/terms', route =>
    route.fulfill({ json: { version: 'sample', blocks: parseMarkdown(ENGLISH, source) } }),
  );
  await page.goto('/terms');
  await expect(text(page, 'Fees & costs')).not.toBeInViewport();
  await click(link(page, 'Fees'));
  await expect(text(page, 'Fees & costs')).toBeInViewport();
});
