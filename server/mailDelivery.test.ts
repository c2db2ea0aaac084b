import { DAY } from '#src/utils/rules/core/time';
import { signUpMany } from './testing/client';
import { inDatabase, jobsDone, makeJobsDue } from './testing/dataFolder';
import { mailgunForEachTest } from './testing/fakeMailgun';
import { foldersForEachTest } from './testing/folders';
import { mustRun } from './testing/process';
import { on, openShop } from './testing/trading';

const { prepared, serve } = foldersForEachTest();
const mailgun = mailgunForEachTest();

/** Signs members up while codes still go to the terminal, and leaves no server running. */
async function folderWith(signUpAll) {
  const folder = prepared();
  const market = await serve(folder);
  const members = await signUpAll(market);
  await market.stop();
  return { folder, members };
}

test('two servers on one folder send each of 100 offer mails once', async () => {
  const { folder, members } = await folderWith(market => signUpMany(market, 'Member', 20));
  const markets = await Promise.all([serve(folder, { env: mailgun.env }), serve(folder, { env: mailgun.env })]);
  const [sellers, buyers] = [members.slice(0, 10), members.slice(10)];
  const ads = await Promise.all(sellers.map(seller => on(markets[0], seller).publish()));
  await Promise.all(
    buyers.map(async (buyer, index) => {
      for (const ad of ads) await on(markets[index % 2], buyer).offer(ad);
    }),
  );
  await jobsDone(folder);
  // Stopping waits for any second copy that is on its way.
  await Promise.all(markets.map(market => market.stop()));

  expect(mailgun.taken.map(({ to, text }) => `${/Buyer: (\w+)/.exec(text)[1]} to ${to}`).sort()).toEqual(
    buyers.flatMap(buyer => sellers.map(seller => `${buyer.user.displayName} to ${seller.user.email}`)).sort(),
  );
});

test('after a day’s stop, a queued offer mail is sent and a queued code is not', async () => {
  const { folder, members } = await folderWith(openShop);
  mailgun.isDown = true;
  const before = await serve(folder, { env: mailgun.env });
  await on(before, members.buyer).offer(await on(before, members.seller).publish());
  await before.visitor.ok('POST', '/auth/code', { email: 'cleo@example.com' });
  await before.stop();

  // Only the queue is aged: the code's own rows stay, so that clearing them is not what holds the mail back.
  await inDatabase(folder, db =>
    db
      .updateTable('jobs')
      .set(job => ({ createdAt: job('createdAt', '-', DAY) }))
      .execute(),
  );
  await makeJobsDue(folder);
  mailgun.isDown = false;
  await serve(folder, { env: mailgun.env });
  await jobsDone(folder);
  expect(mailgun.taken).toMatchObject([{ to: 'ana@example.com', subject: expect.stringContaining('New offer') }]);
});

test('mail that a command causes has the server’s address, not the command’s', async () => {
  const { folder, members } = await folderWith(openShop);
  const market = await serve(folder, { env: mailgun.env });
  const ad = await on(market, members.seller).publish();
  const { conversationId } = await on(market, members.buyer).offer(ad);
  await mustRun(folder, 'hide', ad.id);
  await jobsDone(folder);

  const [mail] = mailgun.taken.filter(({ to }) => to === 'ben@example.com');
  expect(mail.text).toContain('taken down');
  expect(mail.text.match(/http\S+/g)).toEqual([`https://games.example/conversation/${conversationId}`]);
});
