import fs from 'node:fs';
import { signUp } from '#server/testing/client';
import {
  column,
  execute,
  filesOfPhoto,
  inDatabase,
  jobsDone,
  makeJobsDue,
  photoFiles,
  savedMails,
} from '#server/testing/dataFolder';
import { eventually } from '#server/testing/fixtures';
import { foldersForEachTest, testOfEmbedded } from '#server/testing/folders';
import { ask, write } from '#server/testing/messages';
import { mustRun } from '#server/testing/process';
import { everythingStored, filesIn } from '#server/testing/stored';
import { openShop, publishWithPhotos, uploadPhoto } from '#server/testing/trading';
import { DAY } from '#src/utils/rules/core/time';
import { WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const { empty, prepared, serve } = foldersForEachTest();
const PERSONAL = [
  'zorabel@example.com',
  'Zorabel',
  'Ring the quokka bell',
  'Signed by a wombat',
  'Meet at the numbat',
  'Ask the echidna',
];

test('a deleted account leaves only its messages in a running server’s files, after 30 days nothing, and others’ mail stays', async () => {
  const folder = prepared();
  const { market, seller: ana, buyer: ben } = await openShop(await serve(folder));
  const zora = await signUp(market, 'Zorabel');
  const [, , description, edition, message, question] = PERSONAL;
  const photos = [await uploadPhoto(zora), await uploadPhoto(zora)];
  const zorasAd = await zora.publish({ description, edition, photos: [photos[0].id] });
  await zora.ok('POST', `/offers/${(await ben.offer(zorasAd)).id}/accept`);
  const anasAd = await publishWithPhotos(ana, 1);
  await zora.offer(anasAd, { message });
  await ask(zora, anasAd, question);
  await write(zora, (await ask(ben, zorasAd)).conversationId, question);
  await ben.offer(anasAd);
  await jobsDone(folder);

  const traces = async () => {
    const rows = await inDatabase(folder, db => everythingStored({ db }));
    const texts = [rows, ...filesIn(folder).map(file => fs.readFileSync(file, 'latin1')), ...savedMails(folder)];
    return PERSONAL.filter(words => texts.some(text => text.includes(words)));
  };
  expect(await traces()).toEqual(PERSONAL);
  await zora.ok('DELETE', '/me');
  await jobsDone(folder);
  expect(await traces()).toEqual([message, question]);

  // Moves the account's one date, since the clock of a running server cannot be moved.
  await inDatabase(folder, db =>
    db
      .updateTable('users')
      .set(user => ({ wordsKeptUntil: user('wordsKeptUntil', '-', WORDS_KEPT_DAYS * DAY) }))
      .execute(),
  );
  await eventually(async () => {
    await makeJobsDue(folder);
    await jobsDone(folder);
    return (await traces()).length === 0;
  });
  expect((await photoFiles(folder)).sort()).toEqual(filesOfPhoto(folder, anasAd.gallery[0].id));
  for (const kept of [/^To: ana@.*\r\nSubject: New offer for/m, /^To: ben@.*\r\nSubject: \d{6} is your/m])
    expect(savedMails(folder)).toContainEqual(expect.stringMatching(kept));
});

testOfEmbedded('fragments that SQLite did not overwrite go in one rebuild at night, and are in no backup', async () => {
  const [folder, copy] = [prepared(), empty()];
  const { market, seller, buyer } = await openShop(await serve(folder));
  // Whether moving rows leaves a copy depends on how pages happen to fill, so one is planted.
  execute(
    folder,
    `insert into facts values ('planted', hex(zeroblob(9000)) || 'A stray quokka' || hex(zeroblob(9000))), ('kept', '1');
    delete from facts where name = 'planted'`,
  );
  await seller.ok('DELETE', '/me');
  await buyer.ok('DELETE', '/me');
  await jobsDone(folder);
  const hasFragment = where => filesIn(where).some(file => fs.readFileSync(file).includes('A stray quokka'));
  expect(hasFragment(folder)).toBe(true);
  await mustRun(folder, 'backup', copy);
  expect(hasFragment(copy)).toBe(false);

  const rebuilds = () => column(folder, `select runAt from jobs where name = 'erase fragments'`);
  expect(rebuilds().map(time => new Date(time).getHours())).toEqual([4]);
  execute(folder, `update jobs set runAt = 0 where name = 'erase fragments'`);
  await eventually(() => rebuilds().length === 0);
  expect(hasFragment(folder)).toBe(false);
  expect((await (await signUp(market, 'Cleo')).publish()).status).toBe('active');
});
