import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import sharp from 'sharp';
import { photoForm, signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { eventually, jpeg, picture, writeInto } from '#server/testing/fixtures';
import { filesIn } from '#server/testing/stored';
import { DAY, HOUR, MINUTE } from '#src/utils/rules/core/time';

const market = marketForEachTest();
let ana;
beforeEach(async () => {
  ana = await signUp(market, 'Ana');
});
const served = async url => sharp(await market.visitor.get(url));
const statusOf = async photo => (await market.visitor.call('GET', photo.url)).status;

test('a 4000×3000 JPEG with orientation 6 comes out upright at 1200×1600', async () => {
  const redLeftEdge = {
    input: { create: { width: 400, height: 3000, channels: 3, background: 'red' } },
    left: 0,
    top: 0,
  } as const;
  const photo = await ana.upload(
    await picture(4000, 3000).composite([redLeftEdge]).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  expect(await (await served(photo.url)).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await (await served(photo.thumbnailUrl)).metadata()).toMatchObject({ width: 360, height: 480 });
  const [redAtTop] = await (
    await served(photo.url)
  )
    .extract({ left: 1100, top: 10, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(redAtTop).toBeGreaterThan(240);
});

test.each(['jpeg', 'png'] as const)('a small %s with GPS tags has no metadata in any size', async format => {
  const original = await picture(200, 100)
    .withExif({ IFD0: { Make: 'SecretCam' }, IFD3: { GPSLatitude: '52/1 29/1 0/1' } })
    .toFormat(format)
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  const photo = await ana.upload(original);
  for (const url of [photo.url, photo.thumbnailUrl]) {
    const { width, exif, xmp, iptc, icc } = await (await served(url)).metadata();
    expect([width, exif, xmp, iptc, icc]).toEqual([200, undefined, undefined, undefined, undefined]);
  }
});

test.each([
  ['a JPEG sent as image/jpg', () => jpeg(), 'image/jpg'],
  ['a PNG sent as bytes', () => picture().png().toBuffer(), 'application/octet-stream'],
  ['a grey PNG with transparency', () => picture().ensureAlpha(0.5).toColourspace('b-w').png().toBuffer(), 'image/png'],
  ['a 16-bit PNG', () => picture().toColourspace('rgb16').png().toBuffer(), 'image/png'],
  ['a CMYK JPEG', () => picture().toColourspace('cmyk').jpeg().toBuffer(), 'image/jpeg'],
])('%s is accepted', async (_name, make, type) => {
  const photo = await ana.ok('POST', '/photos', photoForm(await make(), type));
  expect(await (await served(photo.url)).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
});

test.each([
  ['a HEIC', async () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic\0\0\0\0', 'latin1')],
  ['an AVIF', () => picture(64, 64).avif().toBuffer()],
  ['a WebP', () => picture().webp().toBuffer()],
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty file', async () => Buffer.alloc(0)],
  ['half a JPEG', async () => (await jpeg()).subarray(0, 1500)],
])('%s named a.jpg gets a message naming the formats', async (_name, make) => {
  const { status, body } = await ana.call('POST', '/photos', photoForm(await make()));
  expect([status, body.fields.photo]).toEqual([422, expect.stringContaining('JPEG or PNG')]);
});

test.each([
  ['an interlaced 64-megapixel PNG', () => picture(8000, 8000).png({ progressive: true }), /interlaced.*50 megapixels/],
  [
    'a progressive 64-megapixel JPEG',
    () => picture(8000, 8000).jpeg({ progressive: true }),
    /progressive.*37 megapixels/,
  ],
  ['a PNG a million pixels wide', () => picture(1_000_000, 8).png(), /12,000 pixels wide/],
])('%s, a small file that takes much memory, is refused with the cause', async (_name, make, message) => {
  const { status, body } = await ana.call('POST', '/photos', photoForm(await make().toBuffer()));
  expect([status, body.fields.photo]).toEqual([422, expect.stringMatching(message)]);
});

test('a camera’s photo saved as a progressive JPEG is accepted', async () => {
  const photo = await ana.upload(
    await picture(6000, 4000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
  );
  expect((await (await served(photo.url)).metadata()).width).toBe(1600);
});

test('a member can have 16 uploads open, and gets the places back when they are cut off', async () => {
  const bytes = await jpeg();
  const tryUpload = async () => (await ana.call('POST', '/photos', photoForm(bytes))).status;
  const headers = {
    authorization: `Bearer ${ana.token}`,
    'content-type': 'multipart/form-data; boundary=b',
    expect: '100-continue',
  };
  const stalled = Array.from({ length: 17 }, () =>
    http.request(`${market.url}/photos`, { method: 'POST', headers }).on('error', () => {}),
  );
  // Whichever is admitted last is refused, which shows that all the others have their places.
  const refusal = new Promise(resolve => stalled.forEach(request => request.on('response', resolve)));
  await Promise.all(stalled.map(request => once(request, 'continue')));
  stalled.forEach((request, index) =>
    request.write(index % 2 ? '--b' : '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc'),
  );
  expect(await refusal).toMatchObject({ statusCode: 429 });
  expect(await tryUpload()).toBe(429);

  stalled.forEach(request => request.destroy());
  await eventually(async () => (await Promise.all(stalled.slice(1).map(tryUpload))).every(status => status === 201));
});

test('an upload that is cut off before its form is read gives its place back', async () => {
  const head = `POST /photos HTTP/1.1\r\nhost: a\r\nauthorization: Bearer ${ana.token}\r\ncontent-length: 99`;
  for (let cut = 0; cut < 20; cut++) {
    const socket = net.connect(Number(new URL(market.url).port), '127.0.0.1');
    socket.resume().end(`${head}\r\ncontent-type: multipart/form-data; boundary=b\r\n\r\n--b`);
    await once(socket, 'close');
  }
  const form = photoForm(await jpeg());
  await eventually(async () => (await ana.call('POST', '/photos', form)).status === 201, 20_000);
});

test('a photo belongs to its uploader and to one ad', async () => {
  const [photo, ben] = [await ana.upload(await jpeg()), await signUp(market, 'Ben')];
  expect((await ben.call('POST', '/ads', await ben.adBody({ photos: [photo.id] }))).status).toBe(422);
  await ana.publish({ photos: [photo.id] });
  expect((await ana.call('POST', '/ads', await ana.adBody({ photos: [photo.id] }))).status).toBe(422);
});

test('an edit deletes the photos that it drops, but a refused edit deletes none', async () => {
  const [kept, dropped] = [await ana.upload(await jpeg()), await ana.upload(await jpeg())];
  const ad = await ana.publish({ photos: [dropped.id, kept.id] });
  await ana.call('PUT', `/ads/${ad.id}`, { ...ad, photos: ['unknown'] });
  expect([await statusOf(kept), await statusOf(dropped)]).toEqual([200, 200]);
  await ana.ok('PUT', `/ads/${ad.id}`, { ...ad, photos: [kept.id] });
  expect([await statusOf(kept), await statusOf(dropped)]).toEqual([200, 404]);
});

test('photos never attached to an ad are cleared after 30 days', async () => {
  const [attached, forgotten] = [await ana.upload(await jpeg()), await ana.upload(await jpeg())];
  await ana.publish({ photos: [attached.id] });
  market.wait(2 * DAY);
  const recent = await ana.upload(await jpeg());
  market.wait(29 * DAY);
  await market.runJobs('chores');
  expect(await Promise.all([attached, forgotten, recent].map(statusOf))).toEqual([200, 404, 200]);
});

test('an upload that a crash left behind is cleared, and one that may be in use is not', async () => {
  await ana.upload(await jpeg());
  const folder = path.join(market.context.settings.dataDir, 'uploads');
  expect(filesIn(folder)).toEqual([]);
  const [, recent] = [2 * HOUR, MINUTE].map(age => writeInto(folder, `${market.context.now() - age}-sample`, 'bytes'));
  await market.runJobs('chores');
  expect(filesIn(folder)).toEqual([recent]);
});
