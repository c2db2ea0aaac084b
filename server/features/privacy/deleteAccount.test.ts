import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { breakWrites } from '#server/testing/brokenWrites';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { jpeg } from '#server/testing/fixtures';
import { nthGame } from '#server/testing/games';
import { everythingStored, filesIn } from '#server/testing/stored';
import { MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();

test('deleting an account removes its ads, closes its offers and erases what was personal', async () => {
  const [zora, ben] = [await signUp(market, 'Zorabel'), await signUp(market, 'Ben')];
  const photo = await zora.upload(await jpeg());
  const ad = await zora.publish({ photos: [photo.id], description: 'Ring the Zorabel bell' });
  await zora.ok('POST', `/offers/${(await ben.offer(ad)).id}/accept`);
  await zora.offer(await ben.publish({ title: 'Hades' }), { message: 'Is it boxed?' });
  await market.takeMail();

  await zora.ok('DELETE', '/me');
  expect(await everythingStored(market.context)).not.toMatch(/zorabel/i);
  expect((await market.visitor.search()).map(card => card.title)).toEqual(['Hades']);
  expect((await market.visitor.call('GET', photo.url)).status).toBe(404);
  expect((await zora.call('GET', '/me')).status).toBe(401);
  expect(await ben.offers('sent')).toMatchObject([{ status: 'declined', otherName: 'A former member' }]);
  expect(await ben.offers('received')).toMatchObject([{ status: 'withdrawn' }]);
  expect((await market.takeMail()).map(mail => mail.recipient)).toEqual(['ben@example.com', 'ben@example.com']);
  expect((await signUp(market, 'Zorabel')).user.id).not.toBe(zora.user.id);
});

test('mail that waits at the deletion neither goes to the member nor names them', async () => {
  const [zora, ben] = [await signUp(market, 'Zorabel'), await signUp(market, 'Ben')];
  await ben.offer(await zora.publish());
  await zora.offer(await ben.publish());
  await market.visitor.ok('POST', '/auth/code', { email: zora.user.email });
  await zora.ok('DELETE', '/me');

  expect(await everythingStored(market.context)).not.toMatch(/zorabel/i);
  const mails = [...(await market.takeMail()), ...(await market.takeMail('codes'))];
  expect(mails).toHaveLength(3);
  expect(JSON.stringify(mails)).not.toMatch(/zorabel/i);
});

describe('an account too large for one step', () => {
  let zora, ben;
  beforeEach(async () => {
    [zora, ben] = [await signUp(market, 'Zorabel'), await signUp(market, 'Ben')];
    const bytes = await jpeg(16, 16);
    for (let count = 0; count < ROWS_PER_STEP + 5; count++) {
      await zora.upload(bytes);
      await ben.offer(await zora.publish({ ...(await nthGame(zora, count)), edition: 'Signed for Zorabel' }));
      await zora.ok('POST', '/games/requests', { title: `Zorabel Quest ${count}` });
    }
    await market.takeMail();
  });

  async function expectErased() {
    expect(await market.visitor.search()).toEqual([]);
    expect(await everythingStored(market.context)).not.toMatch(/zorabel/i);
    expect(await market.takeMail()).toHaveLength(ROWS_PER_STEP + 5);
    await market.runJobs('chores');
    expect(filesIn(market.context.settings.dataDir)).toEqual([]);
  }

  test('is gone when the answer comes', async () => {
    await zora.ok('DELETE', '/me');
    await expectErased();
  });

  test('is finished by a job if a later step fails', async () => {
    const mend = await breakWrites(market.context, 'update', 'offers', 'old.id = 50');
    await zora.ok('DELETE', '/me');
    expect(await everythingStored(market.context)).toMatch(/zorabel/i);
    await mend();
    market.wait(MINUTE);
    await market.runJobs('chores');
    await expectErased();
  });
});
