import { column } from '#server/testing/dataFolder';
import { foldersForEachTest } from '#server/testing/folders';
import { restoreRelease } from '#server/testing/releases/folder';

const { empty, serve } = foldersForEachTest();

test('an ad that 0.1.0 hid counts as taken down, and no other does', async () => {
  const folder = empty();
  restoreRelease(folder);
  await serve(folder);
  expect(column(folder, 'select status from ads where hiddenAt is not null')).toEqual(['hidden']);
});
