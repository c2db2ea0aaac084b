import { photoForm, signUpMany } from '#server/testing/client';
import { jpeg } from '#server/testing/fixtures';
import { foldersForEachTest } from '#server/testing/folders';
import { holdRequest } from '#server/testing/heldRequest';
import { LIMITS } from '#src/utils/rules/core/limits';

const { prepared, serve } = foldersForEachTest();

test('a server with 1 GB takes 16 uploads of 10 MB from each of six members at once', async () => {
  const market = await serve(prepared(), { prelude: 'ulimit -d 1000000' });
  const members = await signUpMany(market, 'Member', 6);
  const form = photoForm(Buffer.concat([await jpeg(2000, 1500)], LIMITS.photoBytes));
  const answers = await Promise.all(
    members.flatMap(member => Array.from({ length: 16 }, () => member.call('POST', '/photos', form))),
  );

  expect(answers.filter(({ status }) => status !== 201 && status !== 429)).toEqual([]);
  expect(answers.filter(({ status }) => status === 201).length).toBeGreaterThan(answers.length / 2);
  expect(await market.visitor.get('/health')).toEqual({ status: 'ok' });
});

test('with 128 uploads open the next is refused, and the places come back', async () => {
  const members = await signUpMany(await serve(prepared()), 'Member', 17);
  const bytes = await jpeg(16, 16);
  const uploads = await Promise.all(
    Array.from({ length: 129 }, (_, index) =>
      holdRequest(members[index % members.length], 'POST', '/photos', photoForm(bytes)),
    ),
  );

  const refused = await Promise.race(uploads.map(upload => upload.answer.then(() => upload)));
  expect(await refused.answer).toMatchObject({
    status: 429,
    body: { message: expect.stringContaining('Many photos') },
  });
  const admitted = uploads.filter(upload => upload !== refused);
  await Promise.all(admitted.map(upload => upload.release()));
  expect(await Promise.all(admitted.map(async upload => (await upload.answer).status))).toEqual(Array(128).fill(201));
  await members[0].upload(bytes);
});
