import { json } from 'node:stream/consumers';
import { isDeepStrictEqual } from 'node:util';
import { erasePhotoFiles } from '#server/features/photos/files';
import { exportMember } from '#server/features/privacy/export/exportMember';
import { ACCESS, setScene } from '#server/testing/accessScene';
import { photoForm, ZELDA } from '#server/testing/client';
import { inDatabase } from '#server/testing/dataFolder';
import { marketForEachTest } from '#server/testing/eachTest';
import { eventually, jpeg, scratchFolder } from '#server/testing/fixtures';
import { removeFolder } from '#server/testing/folders';
import { holdRequest } from '#server/testing/heldRequest';
import { startInMemory } from '#server/testing/inMemory';
import { read } from '#server/testing/messages';
import { signUpModerator } from '#server/testing/moderators';
import { giveRoom } from '#server/testing/rooms';
import { takeRoom } from '#server/testing/services';
import { everythingStored } from '#server/testing/stored';
import { listForSwap, wishFor } from '#server/testing/swaps';
// Rules that are tried on every route in the access table, which must list them all.
const market = marketForEachTest({ demo: true });
const ROUTES = ACCESS.map(([route, visitor]) => [...route.split(' '), visitor] as const);
const payloadFor = async (method, pattern, body) =>
  method === 'GET' ? undefined : pattern === '/photos' ? photoForm(await jpeg(8, 8)) : body;

describe('a block', () => {
  /** The routes by which the buyer changes anything that is stored about the seller, or has them mailed. */
  async function routesThatReach(isBlocked) {
    const { seller, buyer, body, pathOf } = await setScene(market);
    await seller.ok('PATCH', '/me', { emailAlerts: true });
    await wishFor(seller, ZELDA);
    await listForSwap(seller, 'Hades', 'Celeste');
    const theirs = await listForSwap(buyer, 'Celeste', 'Hades', { edition: 'Unwelcome' });
    await wishFor(seller, 'Celeste');
    if (isBlocked) await seller.ok('PUT', `/me/blocks/${buyer.user.id}`);
    const sellerId = Number(seller.user.id);
    async function sellersSide() {
      await market.runJobs('chores');
      const mail = [...(await market.takeMail()), ...(await market.takeMail('alerts'))];
      const stored = { ...((await json(await exportMember(market.context, sellerId))) as object), exportedAt: null };
      return { stored, isMailed: mail.some(({ recipient }) => recipient === seller.user.email) };
    }

    const reaching = [];
    for (const [method, pattern] of ROUTES.filter(([method]) => method === 'GET')) {
      const answer = await seller.call(method, pathOf(pattern));
      if (JSON.stringify(answer.body).includes(theirs.edition)) reaching.push(`${method} ${pattern}`);
    }
    // The buyer's own blocks, and their leaving, are not ways to reach anyone.
    const writes = ROUTES.filter(
      ([method, pattern]) => method !== 'GET' && !/^\/(auth\/signout|me|me\/blocks\/:id)$/.test(pattern),
    );
    for (const [method, pattern] of writes) {
      const { stored } = await sellersSide();
      await buyer.call(method, pathOf(pattern), await payloadFor(method, pattern, body));
      if (!isDeepStrictEqual(await sellersSide(), { stored, isMailed: false })) reaching.push(`${method} ${pattern}`);
    }
    return reaching;
  }

  test('lets no route bring the two members together', async () => {
    expect(await routesThatReach(true)).toEqual([]);
  });

  test('is what stops them', async () => {
    expect(await routesThatReach(false)).toEqual(
      expect.arrayContaining(['GET /ads/search', 'GET /me/swaps', 'POST /ads', 'POST /ads/:id/messages']),
    );
  });
});

test('no request stores anything once its account has been deleted, however far it had come', async () => {
  const { body, pathOf } = await setScene(market);
  const stored = async () => {
    await market.context.db.deleteFrom('recentActivity').execute();
    // The one job that a refused upload leaves clears up after it.
    await market.context.db.deleteFrom('jobs').where('name', '=', erasePhotoFiles.name).execute();
    return everythingStored(market.context);
  };
  const writes = ROUTES.filter(
    ([method, pattern, visitor]) => method !== 'GET' && (visitor === 401 || pattern === '/reports'),
  );
  const statuses = new Set();
  for (const [index, [method, pattern]] of writes.entries()) {
    const member = await signUpModerator(market, `Leaver${index}`);
    const held = await holdRequest(member, method, pathOf(pattern), await payloadFor(method, pattern, body));
    // By this answer the held request's token has been checked.
    await member.get('/me');
    await member.ok('DELETE', '/me');
    const before = await stored();
    await held.release();
    statuses.add((await held.answer).status);
    expect([method, pattern, (await stored()) === before]).toEqual([method, pattern, true]);
  }
  expect(statuses).toContain(401);
});

test('every page can be read while another process holds the write lock', async () => {
  const room = await takeRoom();
  const home = { dataDir: scratchFolder(), env: room.env };
  giveRoom(home.dataDir, async () => room);
  const shared = await startInMemory({ home, demo: true });
  const { seller, offer, pathOf } = await setScene(shared);
  const statuses = {};
  await inDatabase(home.dataDir, db =>
    db.transaction().execute(async () => {
      for (const [method, pattern] of [
        ...ROUTES.filter(([method]) => method === 'GET'),
        ['PUT', '/offers/:id/conversation'],
      ])
        statuses[`${method} ${pattern}`] = (await seller.call(method, pathOf(pattern))).status;
      expect(await read(seller, '1')).toEqual(['Private words in a message']);
    }),
  );
  // The messages were given, and are marked read as soon as that can be written.
  await eventually(async () => (await seller.get('/me/inbox')).unread === 0);
  await shared.close();
  await removeFolder(home.dataDir);
  expect([offer.id, ACCESS.filter(row => row[0] in statuses && statuses[row[0]] !== row.at(-1))]).toEqual(['1', []]);
});
