import fc from 'fast-check';
import { insertAll } from '#server/infra/db/bulk';
import { inTransaction } from '#server/infra/db/transaction';
import { claimJobs, LEASE_MS } from '#server/infra/jobs/leases';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp, signUpMany } from '#server/testing/client';
import { startInMemory } from '#server/testing/inMemory';
import { twoProcessesForFile } from '#server/testing/twoProcesses';
import { DAY, HOUR } from '#src/utils/rules/core/time';
import { alertMail } from './alertMail';
import { matchAd } from './matchAd';

const terms = fc.record({
  price: fc.constantFrom(10, 20, 30),
  platformId: fc.constantFrom('switch', 'wiiu'),
  codEnabled: fc.boolean(),
});
const anAd = fc.nat(20);
const step = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('publish'), terms }) },
  { weight: 4, arbitrary: fc.record({ kind: fc.constant('edit'), ad: anAd, terms }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('pause or resume'), ad: anAd }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('block'), member: fc.nat(1), bySeller: fc.boolean() }) },
  {
    weight: 5,
    arbitrary: fc.record({ kind: fc.constantFrom('match', 'send', 'die matching', 'die sending', 'wait') }),
  },
);

// Every wisher lives 5 km from the seller.
const WISHES = [
  [{}],
  [{ maxPrice: 20 }, { platformId: 'wiiu' }],
  [{ platformId: 'switch', maxPrice: 10 }],
  [{ maxKm: 2 }],
];
const suits = (ad, { maxPrice = Infinity, platformId = ad.platformId, maxKm }) =>
  ad.isActive && ad.price <= maxPrice && ad.platformId === platformId && (!maxKm || ad.codEnabled);

async function setUp(market) {
  const seller = await signUp(market, 'Seller', { country: 'DE', postcode: '10115' });
  const members = await signUpMany(market, 'Member', WISHES.length);
  const { db } = market.context;
  for (const [index, member] of members.entries()) {
    await member.ok('PATCH', '/me', { emailAlerts: true });
    // A member's page must be public before they can be blocked.
    await member.publish({ title: 'Hades' });
    for (const wish of WISHES[index]) await member.ok('POST', '/me/wishlist', { gameId: '1', ...wish });
    if (index !== 1) continue;
    // Bystanders, so that matching takes two steps with members in each.
    for (let count = 0; count < ROWS_PER_STEP; count++) {
      const { id } = await db
        .insertInto('users')
        .values({ isSample: 1, createdAt: 0 })
        .returning('id')
        .executeTakeFirst();
      await insertAll(db, 'wishes', [{ userId: id, gameId: 1, alertsOn: 0, createdAt: 0 }]);
    }
  }
  return { seller, members };
}

/** A process claims a job, does part of it, and is gone. Another takes over when the lease ends. */
async function die(market, lane, part) {
  const [row] = await claimJobs(market.context, lane, 1);
  if (row) await part(row.name, JSON.parse(row.payload), row);
  market.wait(LEASE_MS);
}

jest.setTimeout(900_000);

test.each([
  ['one process', startInMemory, 40],
  ['two processes', twoProcessesForFile(), 10],
])('in %s, no alert is missed or repeated, and none crosses a block', async (_name, start, numRuns) => {
  const seen = { mails: 0, digests: 0, deaths: 0, blocks: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 70, size: 'max' }), async steps => {
      const market = await start();
      try {
        const { seller, members } = await setUp(market);
        const { context } = market;
        const ads = [];
        const told = [];
        const parted = new Set();
        const send = async () => {
          for (const { recipient, subject, text } of await market.takeMail('alerts')) {
            expect(parted).not.toContain(recipient);
            seen[subject.includes(' more ') ? 'digests' : 'mails']++;
            for (const [, id] of text.matchAll(/\/ad\/(\d+)/g)) {
              const wishes = WISHES[members.findIndex(member => member.user.email === recipient)];
              expect(
                wishes.some(wish =>
                  suits(
                    ads.find(ad => ad.id === id),
                    wish,
                  ),
                ),
              ).toBe(true);
              told.push(`${recipient} ${id}`);
            }
          }
        };
        const bodyOf = changes => seller.adBody({ ...changes, deliveryCost: 3 });

        for (const { kind, ad: index, terms: changes, member: which, bySeller } of steps) {
          const ad = ads[index % ads.length];
          if (kind === 'publish')
            ads.push({ ...changes, isActive: true, id: (await seller.ok('POST', '/ads', await bodyOf(changes))).id });
          if (kind === 'edit' && ad)
            await seller.ok('PUT', `/ads/${Object.assign(ad, changes).id}`, await bodyOf(changes));
          if (kind === 'pause or resume' && ad) {
            ad.isActive = !ad.isActive;
            await seller.ok('POST', `/ads/${ad.id}/${ad.isActive ? 'resume' : 'pause'}`);
          }
          if (kind === 'block' && ads.length > 5) {
            const pair = [members[which], seller];
            const [blocker, blocked] = bySeller ? pair.reverse() : pair;
            await blocker.ok('PUT', `/me/blocks/${blocked.user.id}`);
            parted.add(members[which].user.email);
            seen.blocks++;
          }
          if (kind === 'match') await market.runJobs('chores');
          if (kind === 'send') await send();
          if (kind === 'wait') market.wait(5 * HOUR);
          if (kind === 'die matching')
            await die(market, 'chores', async (name, payload) => {
              if (name === matchAd.name)
                seen.deaths += Number(
                  Boolean(await inTransaction(context, each => matchAd.begin(payload, each)(each))),
                );
            });
          if (kind === 'die sending')
            await die(market, 'alerts', async (name, payload, row) => {
              if (name === alertMail.name) await alertMail.run({ ...context, sendMail: async () => {} }, payload, row);
            });
        }
        await market.runJobs('chores');
        await send();
        market.wait(2 * DAY);
        await send();

        expect(told.length).toBe(new Set(told).size);
        const owed = members.flatMap((member, index) =>
          ads.filter(ad => WISHES[index].some(wish => suits(ad, wish))).map(ad => `${member.user.email} ${ad.id}`),
        );
        expect(told).toEqual(expect.arrayContaining(owed.filter(line => !parted.has(line.split(' ')[0]))));
      } finally {
        await market.close();
      }
    }),
    { seed: 10, numRuns, endOnFailure: true },
  );
  const least = { mails: 7.5 * numRuns, digests: 0, deaths: numRuns / 4, blocks: numRuns / 4 };
  expect(Object.keys(least).filter(kind => seen[kind] <= least[kind])).toEqual([]);
});
