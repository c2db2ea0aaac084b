import { editionTerms } from '#server/features/search/typed/terms';
import { signUpMany } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { Mirror } from './Mirror';

const market = marketForEachTest();
const ROUNDS = 500;

test('after thousands of edits, the index holds only the live editions and their words', async () => {
  const sellers = await signUpMany(market, 'Seller', 4);
  const body = await sellers[0].adBody();
  const ads = await Promise.all(sellers.map(seller => seller.publish()));
  // The server's own index is out of reach, so a second one follows the same database.
  const mirror = new Mirror(market.context.db);
  await mirror.load();
  // The first two ads always share their edition.
  const editionOf = (round, index) => `Boxed ${'aabc'[index]}${round}x`;
  for (let round = 1; round <= ROUNDS; round++) {
    await Promise.all(
      sellers.map((seller, index) =>
        seller.ok('PUT', `/ads/${ads[index].id}`, { ...body, edition: editionOf(round, index) }),
      ),
    );
    await Promise.all([mirror.catchUp(), market.visitor.search()]);
  }
  await sellers[0].ok('DELETE', `/ads/${ads[0].id}`);
  await sellers[3].ok('POST', `/ads/${ads[3].id}/pause`);
  await mirror.catchUp();

  const { editions } = mirror.ads;
  const live = [editionOf(ROUNDS, 1), editionOf(ROUNDS, 2)];
  expect([...editions['ids'].keys()].sort()).toEqual(live);
  expect([...editions['byId'].values()].map(({ name }) => name).sort()).toEqual(live);
  expect(editions['freeIds'].length).toBeLessThanOrEqual(ads.length);
  const terms = new Set(live.flatMap(edition => [...editionTerms(edition).keys()]));
  expect(new Set(editions.words['postings']['shards'].flatMap(shard => [...shard.keys()]))).toEqual(terms);
  expect([...editions.words['words']['words'].values()].flat().filter(term => !terms.has(term))).toEqual([]);

  const found = async words => (await market.visitor.search(`q=${words}`)).map(card => card.id).sort();
  expect(await found('boxed')).toEqual([ads[1].id, ads[2].id].sort());
  expect([await found(live[0]), await found(live[1])]).toEqual([[ads[1].id], [ads[2].id]]);
  for (const old of [editionOf(2, 0), editionOf(ROUNDS - 1, 1), editionOf(ROUNDS - 1, 2), editionOf(ROUNDS, 3)])
    expect(await found(old)).toEqual([]);
});
