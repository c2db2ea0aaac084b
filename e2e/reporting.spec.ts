import { signUp } from '#server/testing/client';
import { column } from '#server/testing/dataFolder';
import { ask } from '#server/testing/messages';
import { button, choose, doubleTap, field, tap, text } from './support/actions';
import { LOOKS } from './support/looks';
import { expect, test } from './support/test';

const NOTE = 'What should we know? (optional)';

test('a report keeps its words through a close and a lost answer, and is made once', async ({
  market,
  open,
  dataDir,
}) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  const page = await open(`/ad/${(await ana.publish()).id}`, ben);
  await tap(page, 'Report');
  await choose(page, 'Scam or fake');
  await field(page, NOTE).fill('Wants payment first');
  await tap(page, 'Close');
  await expect(field(page, NOTE)).toBeHidden();
  await tap(page, 'Report');

  await page.route('**/reports', route => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Send report');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(field(page, NOTE)).toHaveValue('Wants payment first');
  // The second tap lands on the receipt's buttons.
  await doubleTap(button(page, 'Send report'), 200, () => expect(text(page, 'Report sent')).toBeVisible());
  await expect(text(page, 'Block Ana too?')).toBeVisible();
  expect(column(dataDir, 'select note from reports')).toEqual(['Wants payment first']);
  expect((await ben.get('/me/blocks')).items).toEqual([]);
});

test('a member whose session has ended can go on as a visitor, and keeps their words', async ({
  market,
  open,
  dataDir,
}) => {
  const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
  await ana.publish();
  const page = await open(`/member/${ana.user.id}`, ben);
  await tap(page, 'Report');
  await choose(page, 'Offensive');
  await field(page, NOTE).fill('The name');
  await ben.ok('POST', '/auth/signout');
  await tap(page, 'Send report');
  await expect(text(page, 'Your session has ended. Sign in again')).toBeVisible();
  await field(page, 'Your e-mail address').fill('ben@example.com');
  await tap(page, 'Send report');
  await expect(text(page, 'Report sent')).toBeVisible();
  expect(column(dataDir, 'select note from reports')).toEqual(['The name']);
});

test('one’s own ad and page have no Report', async ({ market, open }) => {
  const ana = await signUp(market, 'Ana');
  const page = await open('/', ana);
  for (const path of [`/ad/${(await ana.publish()).id}`, `/member/${ana.user.id}`]) {
    await page.goto(path);
    await expect(button(page, 'Share')).toBeVisible();
    await expect(button(page, /^(Report|Block)$/)).toHaveCount(0);
  }
});

for (const { name, options, look } of LOOKS) {
  test(`reporting is accessible: ${name}`, async ({ market, open }) => {
    test.slow();
    const [ana, ben] = [await signUp(market, 'Ana'), await signUp(market, 'Ben')];
    await ana.ok('PATCH', '/me', { displayName: 'Anastasia Wolkenstein-Rodenegg' });
    const ad = await ana.publish();
    const visitor = await open(`/ad/${ad.id}`, undefined, options);
    await expect(button(visitor, 'Report')).toBeVisible();
    await look(visitor, 'report-ad');
    await tap(visitor, 'Report');
    await choose(visitor, 'Scam or fake');
    await tap(visitor, 'Send report');
    await expect(visitor.getByText('Enter an e-mail address')).toBeVisible();
    await look(visitor, 'report-visitor');

    const page = await open(`/conversation/${(await ask(ben, ad)).conversationId}`, ben, options);
    await expect(text(page, 'Is the case included?')).toBeVisible();
    await look(page, 'report-conversation');
    await tap(page, 'Report');
    await choose(page, 'Offensive');
    await tap(page, 'Send report');
    await expect(text(page, 'Report sent')).toBeVisible();
    await look(page, 'report-receipt');
  });
}
