import { randomBytes } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { readSettings } from '#server/settings';
import { startFakeService } from '#server/testing/fakeService';
import { startFlakyProxy } from '#server/testing/flakyProxy';
import { only, storesForEachTest } from '#server/testing/moving';
import { runCli } from '#server/testing/process';
import { ON_S3 } from '#server/testing/services';
import { diskStore } from './diskStore';
import { openS3 } from './openS3';
import { s3Store } from './s3Store';

const { newFolder, newRoom, afterTest } = storesForEachTest();
const bucket = async () => readSettings(await newRoom()).s3!;
const refusal = (status, code, more = '') => ({ status, body: `<Error><Code>${code}</Code>${more}</Error>` });

for (const [name, isThere, open] of [
  ['disk', true, async () => diskStore(newFolder())],
  ['S3', ON_S3, async () => openS3(await bucket())],
] as const)
  (isThere ? describe : describe.skip)(`a store on ${name}`, () => {
    test('gives back, replaces and removes exactly what was put under a key', async () => {
      const store = await open();
      const keys = ['2d/-a_B.image.jpg', '2d/-a_B.thumbnail.jpg', 'ab/a b+c%20é?#.jpg', 'empty'];
      const contents = [3_000_000, 1, 100, 0].map(size => randomBytes(size));
      const holds = async (index, bytes) => (await store.get(keys[index]))?.equals(bytes);
      await Promise.all(keys.map((key, index) => store.put(key, contents[index])));
      for (const index of keys.keys()) expect(await holds(index, contents[index])).toBe(true);

      await store.put(keys[0], contents[2]);
      await store.remove(keys[1]);
      expect([await holds(0, contents[2]), await store.get(keys[1])]).toEqual([true, null]);
    });

    test('a key that holds nothing reads as null, can be removed, and is not another store’s', async () => {
      const [store, other] = [await open(), await open()];
      await other.put('ab/photo.jpg', randomBytes(8));
      await store.remove('ab/photo.jpg');
      expect([await store.get('ab/photo.jpg'), (await other.get('ab/photo.jpg'))?.length]).toEqual([null, 8]);
    });
  });

(ON_S3 ? describe : describe.skip)('S3', () => {
  async function behindProxy() {
    const settings = await bucket();
    const proxy = await startFlakyProxy(settings.url);
    afterTest(proxy.close);
    return { proxy, settings: { ...settings, url: proxy.url } };
  }

  test('a call outlasts two failures', async () => {
    const { proxy, settings } = await behindProxy();
    const store = s3Store(settings);
    const troubles = ['drop', refusal(503, 'SlowDown'), 'pass', refusal(500, 'InternalError'), 'drop'] as const;
    let calls = 0;
    proxy.treat = () => troubles[calls++] ?? 'pass';
    await store.put('a/b', Buffer.from('bytes'));
    expect(String(await store.get('a/b'))).toBe('bytes');
  });

  test('a move outlasts more of SlowDown than a member is made to wait for', async () => {
    const { proxy, settings } = await behindProxy();
    let refusals = 0;
    proxy.treat = () => (refusals-- > 0 ? refusal(503, 'SlowDown') : 'pass');
    const put = (count, options?) => ((refusals = count), s3Store(settings, options).put('a/b', randomBytes(1)));
    await put(4);
    await expect(put(5)).rejects.toMatchObject({ status: 503 });
    await put(5, { isBulk: true });
  });

  test('a removed file leaves no version in a bucket that keeps them', async () => {
    const usual = await bucket();
    const settings = { ...usual, url: `${new URL(usual.url).origin}/versions-${randomBytes(4).toString('hex')}` };
    const client = new AwsClient({ ...settings, service: 's3' });
    const store = s3Store(settings);
    await client.fetch(settings.url, { method: 'PUT' });
    await store.put('a/older', randomBytes(1));
    const body = '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>';
    await client.fetch(`${settings.url}?versioning`, { method: 'PUT', body });
    for (const key of ['a/b', 'a/b', 'a/kept', 'a/older']) await store.put(key, randomBytes(1));
    const versions = async () =>
      (await (await client.fetch(`${settings.url}?versions`)).text()).match(/(?<=<Key>)[^<]+/g);
    expect(await versions()).toHaveLength(5);
    for (const key of ['a/b', 'a/older', 'a/never']) await store.remove(key);
    expect(await versions()).toEqual(['a/kept']);
  });

  test.each(['hang', 'drop', refusal(404, 'NoSuchBucket'), { status: 404 }, refusal(403, 'AccessDenied')] as const)(
    '%j is an outage, never a missing file',
    async trouble => {
      const { proxy, settings } = await behindProxy();
      proxy.treat = () => trouble;
      const store = s3Store(settings, { tryLimitMs: 100 });
      for (const call of [() => store.get('a/b'), () => store.remove('a/b'), () => store.put('a/b', randomBytes(1))])
        await expect(call()).rejects.toMatchObject({ status: 503 });
    },
  );

  test('start-up names the wrong setting, and prints no key', async () => {
    const env = only(await newRoom(), 'S3');
    const closed = await startFakeService(() => 'drop');
    closed.close();
    for (const [change, fault] of [
      [{ S3_URL: `${closed.url}/photos` }, /^S3_URL leads to no working service .*ECONNREFUSED/],
      [{ S3_URL: new URL(env.S3_URL).origin }, /^S3_URL /],
      [{ S3_ACCESS_KEY_ID: 'mistyped-id' }, /^S3_ACCESS_KEY_ID is not known/],
      [{ S3_SECRET_ACCESS_KEY: 'mistyped-secret' }, /^S3_SECRET_ACCESS_KEY does not go/],
    ] as const) {
      const { code, output } = await runCli(newFolder(), ['requests'], { env: { ...env, ...change } });
      expect([code, output]).toEqual([1, expect.stringMatching(fault)]);
      for (const key of ['mistyped', env.S3_ACCESS_KEY_ID, env.S3_SECRET_ACCESS_KEY]) expect(output).not.toContain(key);
    }
  });

  // SeaweedFS has no regions, and makes a bucket on first use. These answers are from Amazon's list of errors.
  test.each([
    ['PUT', refusal(404, 'NoSuchBucket'), 'S3_URL names a bucket that does not exist'],
    ['PUT', refusal(400, 'AuthorizationHeaderMalformed', '<Region>eu-west-1</Region>'), 'S3_REGION must be eu-west-1'],
    ['PUT', refusal(403, 'AccessDenied'), 'S3_ACCESS_KEY_ID may not write'],
    ['GET', refusal(403, 'AccessDenied'), 'S3_ACCESS_KEY_ID may not read'],
    ['DELETE', refusal(403, 'AccessDenied'), 'S3_ACCESS_KEY_ID may not delete'],
    ['GET', { status: 200, body: '<html>' }, 'did not give back what was written'],
    ['DELETE', { status: 204 }, 'still gives what was deleted'],
  ])('start-up explains a %s that is answered %j', async (method, answer, message) => {
    const { proxy, settings } = await behindProxy();
    proxy.treat = request => (request.method === method ? answer : 'pass');
    await expect(openS3(settings)).rejects.toThrow(message);
  });
});
