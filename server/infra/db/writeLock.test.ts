import { inDatabase, indexed } from '#server/testing/dataFolder';
import { foldersForEachTest } from '#server/testing/folders';
import { holdRequest } from '#server/testing/heldRequest';
import { openShop } from '#server/testing/trading';

const { prepared, serve } = foldersForEachTest();

test('while another process holds the write lock, reads are answered and a write waits for it', async () => {
  const folder = prepared();
  const { market, seller } = await openShop(await serve(folder));
  const ad = await seller.publish();
  await indexed(folder);
  const publishing = await holdRequest(seller, 'POST', '/ads', await seller.adBody({ title: 'Hades' }));
  const events: string[] = [];
  const published = publishing.answer.then(({ status }) => events.push(`publish ${status}`));

  await inDatabase(folder, db =>
    db.transaction().execute(async () => {
      await publishing.release();
      // The first round might overtake the publish.
      for (let round = 0; round < 3; round++) {
        expect(await market.visitor.get('/health')).toEqual({ status: 'ok' });
        expect(await market.visitor.search()).toMatchObject([{ id: ad.id }]);
        expect(await market.visitor.get(`/ads/${ad.id}`)).toMatchObject({ id: ad.id });
        expect(await seller.get('/me')).toEqual(seller.user);
      }
      events.push('lock released');
    }),
  );

  await published;
  expect(events).toEqual(['lock released', 'publish 201']);
  await indexed(folder);
  expect(await market.visitor.search('q=hades')).toHaveLength(1);
});
