import { buildApp } from '#server/app';
import { updateGame } from '#server/features/catalogue/games';
import { mergeGames } from '#server/features/catalogue/merge';
import { Cluster } from '#server/infra/opensearch/Cluster';
import { marketForEachTest } from '#server/testing/eachTest';
import { engineFedOnDemand } from '#server/testing/searchIndexes';
import { ON_OPENSEARCH } from '#server/testing/services';

(ON_OPENSEARCH ? describe : describe.skip)('titles in OpenSearch', () => {
  const market = marketForEachTest();
  const pick = async q => (await market.visitor.get(`/games/search?q=${q}`)).items;
  afterEach(() => jest.restoreAllMocks());

  test('an index that is behind shows no game that was merged away', async () => {
    const { context } = market;
    const [gone, ...others] = await pick('mario');
    const engine = await engineFedOnDemand(context, context.settings.bonsaiUrl);
    const unfed = await buildApp(context, { searchEngine: Object.assign(engine, { freshen: async () => {} }) });
    await updateGame(context.db, Number(gone.id), { mergedInto: Number(others[0].id) });
    const { items } = (await unfed.inject('/games/search?q=mario').finally(() => unfed.close())).json();
    expect(items.map(game => game.id).sort()).toEqual(others.map(game => game.id).sort());
  });

  test('a word takes one request, and so does a letter once its games have been read', async () => {
    const { db } = market.context;
    const titles = Array.from({ length: 2_500 }, (_, number) => `Quest ${number}`);
    await mergeGames(
      db,
      titles.map(title => ({ title, releaseYear: 2020, platforms: ['ps4'] })),
    );
    const [first] = await pick('q');
    const call = jest.spyOn(Cluster.prototype, 'call');
    const requestsFor = async q => {
      call.mockClear();
      await pick(q);
      return call.mock.calls.filter(([{ path }]) => path.endsWith('search')).length;
    };
    expect([await requestsFor('zelda'), await requestsFor('q')]).toEqual([1, 1]);

    await updateGame(db, 1, { popularity: 7 });
    expect(await requestsFor('q')).toBe(1);
    await updateGame(db, Number(first.id), { title: 'Quiz' });
    expect(await requestsFor('q')).toBe(2);
    await updateGame(db, 1_000, { title: 'Q' });
    expect((await pick('q'))[0].title).toBe('Q');
  });
});
