import fc from 'fast-check';
import { signUpMany, ZELDA } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { signUpModerator } from '#server/testing/moderators';
import { DAY } from '#src/utils/rules/core/time';

const market = marketForEachTest();
const MEMBERS = 6;

function rangeOf(cents: number[]) {
  const sorted = [...cents].sort((a, b) => a - b);
  const half = sorted.length >> 1;
  const median = sorted.length % 2 ? sorted[half] : Math.round((sorted[half - 1] + sorted[half]) / 2);
  const [low, high] = [sorted[0], sorted[sorted.length - 1]];
  return sorted.length ? { count: sorted.length, low: low / 100, median: median / 100, high: high / 100 } : null;
}

async function scanner() {
  const { db, now } = market.context;
  const ads = await db.selectFrom('ads').selectAll().execute();
  const offers = await db
    .selectFrom('offers')
    .innerJoin('offerItems', 'offerId', 'offers.id')
    .selectAll('offers')
    .select(['gameId', 'platformId', 'condition'])
    .orderBy('completedAt')
    .orderBy('offers.id')
    .execute();
  const wishes = await db.selectFrom('wishes').selectAll().execute();
  const users = await db.selectFrom('users').selectAll().execute();
  const isFree = id => users.some(user => user.id === id && user.suspendedAt === null);
  function figures(fits) {
    const deals = offers.filter(
      offer =>
        fits(offer) &&
        offer.type === 'price' &&
        offer.completedAt! > now() - 365 * DAY &&
        [offer.sellerId, offer.buyerId].every(isFree) &&
        ads.some(ad => ad.id === offer.adId && ad.hiddenAt === null),
    );
    const sides = deals.map(deal => [deal.sellerId, deal.buyerId].sort());
    const latest = [...new Map(deals.map((deal, index) => [sides[index].join(), deal])).values()];
    const asked = ads.filter(ad => fits(ad) && ad.status === 'active' && ad.price);
    const ofEachSeller = (rows, figure) =>
      users.map(user => rows.filter(row => row.sellerId === user.id)).flatMap(own => (own.length ? figure(own) : []));
    const paidTo = own => Math.round(100 * rangeOf(own.map(deal => deal.amount))!.median);
    return {
      asking: rangeOf(ofEachSeller(asked, own => Math.min(...own.map(ad => ad.price)))),
      sold:
        latest.length >= 3 && new Set(sides.flat()).size >= 4
          ? { ...rangeOf(latest.map(deal => deal.amount!)), median: rangeOf(ofEachSeller(latest, paidTo))!.median }
          : null,
    };
  }
  return (gameId: number, platformId?: string) => {
    const fits = row => row.gameId === gameId && (!platformId || !row.platformId || row.platformId === platformId);
    const graded = (...conditions) => figures(row => fits(row) && conditions.includes(row.condition));
    return {
      ...figures(fits),
      grades: { loose: graded('disc_only'), boxed: graded('good', 'worn'), sealed: graded('new_sealed') },
      wantedBy: new Set(wishes.filter(wish => fits(wish) && isFree(wish.userId)).map(wish => wish.userId)).size,
    };
  };
}

test('after any changes, every guide is what a scan of all rows gives', async () => {
  const [members, mo] = [await signUpMany(market, 'Player', MEMBERS), await signUpModerator(market)];
  const games = [await mo.game(ZELDA), await mo.game('Hades')];
  const ads: { id: string; seller: (typeof members)[number] }[] = [];
  const reason = { reason: 'A sample reason' };
  const terms = ({ game, platform, price, pick = 0 }) => ({
    gameId: games[game].id,
    platformId: games[game].platforms[platform],
    condition: ['good', 'worn', 'good', 'disc_only', 'new_sealed'][pick % 5],
    priceMode: 'offers',
    price,
    inPerson: true,
  });
  async function publish(step) {
    const seller = members[step.member];
    const { status, body } = await seller.call('POST', '/ads', terms(step));
    if (status === 201) ads.push({ id: body.id, seller });
    return body;
  }
  const own = action => (_step, ad) => ad.seller.call('POST', `/ads/${ad.id}/${action}`);
  // Many steps are refused, such as resuming a sold ad, which must change nothing either.
  const changes = {
    publish,
    async deal(step) {
      const [ad, seller] = [await publish(step), members[step.member]];
      const { body: offer } = await members[step.other].tryOffer(ad, { amount: 1 + step.pick / 100 });
      await seller.call('POST', `/offers/${offer.id}/accept`);
      await seller.call('POST', `/ads/${ad.id}/sold`, { offerId: offer.id });
      await members[step.other].call('POST', `/offers/${offer.id}/confirm`);
    },
    edit: (step, ad) => ad.seller.call('PUT', `/ads/${ad.id}`, terms(step)),
    pause: own('pause'),
    resume: own('resume'),
    sold: own('sold'),
    remove: (_step, ad) => ad.seller.call('DELETE', `/ads/${ad.id}`),
    async suspendForAWhile(step) {
      await mo.ok('POST', `/moderation/members/${members[step.member].user.id}/suspend`, reason);
      await compare();
      await mo.ok('POST', `/moderation/members/${members[step.member].user.id}/reinstate`);
    },
    wish: step => members[step.member].call('POST', '/me/wishlist', { ...terms(step), ...(!step.price && ANY) }),
  };
  const ANY = { platformId: null };
  const seen = new Set<string>();
  async function compare() {
    const scan = await scanner();
    for (const game of games) {
      const answer = await market.visitor.get(`/games/${game.id}/market`);
      const platforms = game.platforms.map(platformId => ({ platformId, ...scan(Number(game.id), platformId) }));
      expect(answer).toEqual({ ...scan(Number(game.id)), platforms });
      for (const each of platforms) for (const name in each) if (each[name]) seen.add(name);
    }
  }

  const steps = fc.record({
    change: fc.constantFrom(...Object.keys(changes), 'publish', 'publish', 'deal', 'deal', 'edit'),
    member: fc.nat(MEMBERS - 1),
    other: fc.nat(MEMBERS - 1),
    game: fc.nat(1),
    platform: fc.nat(1),
    price: fc.constantFrom(null, 10, 10, 12.55, 30),
    pick: fc.nat(999),
  });
  await publish({ member: 0, game: 0, platform: 0, price: 10 });
  // One marketplace runs on through all steps, so there is nothing to shrink.
  for (const step of fc.sample(steps, { seed: 14, numRuns: 120 })) {
    await changes[step.change](step, ads[step.pick % ads.length]);
    await compare();
  }
  expect([...seen].sort()).toEqual(['asking', 'grades', 'platformId', 'sold', 'wantedBy']);
}, 120_000);
