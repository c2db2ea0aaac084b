import { photoForm, signUp } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { startFlakyProxy } from '#server/testing/flakyProxy';
import { startInMemory } from '#server/testing/inMemory';
import { storesForEachTest } from '#server/testing/moving';
import { ON_S3 } from '#server/testing/services';
import { publishWithPhotos } from '#server/testing/trading';
import { MINUTE } from '#src/utils/rules/core/time';
import { readPhotoFiles } from './files';

const { newRoom, afterTest } = storesForEachTest();

(ON_S3 ? test : test.skip)('while S3 is away photos give 503, trade goes on, and erasing waits for it', async () => {
  const proxy = await startFlakyProxy((await newRoom()).S3_URL);
  afterTest(proxy.close);
  const market = await startInMemory({ env: { S3_URL: proxy.url } });
  afterTest(market.close);
  const ana = await signUp(market, 'Ana');
  const [kept, deleted] = [await publishWithPhotos(ana, 1), await publishWithPhotos(ana, 1)];
  const filesOfDeleted = () => readPhotoFiles(market.context.photoStore, deleted.photos[0]);

  proxy.treat = () => 'drop';
  const photo = await market.visitor.call('GET', kept.gallery[0].url);
  expect([photo.status, photo.headers.get('cache-control')]).toEqual([503, 'no-store']);
  expect((await ana.call('POST', '/photos', photoForm(await jpeg(64, 48)))).status).toBe(503);
  await ana.publish({ price: 77 });
  await ana.ok('DELETE', `/ads/${deleted.id}`);
  await market.runJobs('chores');

  proxy.treat = () => 'pass';
  expect((await market.visitor.call('GET', kept.gallery[0].url)).status).toBe(200);
  expect(await filesOfDeleted()).not.toBeNull();
  market.wait(MINUTE);
  await market.runJobs('chores');
  expect(await filesOfDeleted()).toBeNull();
});
