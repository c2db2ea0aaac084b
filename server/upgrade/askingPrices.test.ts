import { column } from '#server/testing/dataFolder';
import { foldersForEachTest } from '#server/testing/folders';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, serve } = foldersForEachTest();

test('the ads of 0.1.0 are in the price guide', async () => {
  const folder = empty();
  restoreRelease(folder);
  const { visitor } = await serve(folder);
  const priced = `from ads where status = 'active' and price is not null`;
  const gameIds = column(folder, `select distinct gameId ${priced}`);
  expect(gameIds).not.toEqual([]);
  for (const id of gameIds) {
    const { count, high } = (await visitor.get(`/games/${id}/market`)).asking;
    expect([count]).toEqual(column(folder, `select count(*) ${priced} and gameId = ${id}`));
    expect([high]).toEqual(column(folder, `select max(price) / 100.0 ${priced} and gameId = ${id}`));
  }
});
