import fc from 'fast-check';
import sharp from 'sharp';
import { readSettings } from '#server/settings';
import { startInMemory } from '#server/testing/inMemory';

const env = { BANNER_IMAGE_URL: 'https://cdn.example/a b.png?v=2', BANNER_LINK_URL: 'https://shop.example/sale/' };

async function bannerOf(options, check?) {
  const market = await startInMemory(options);
  try {
    const { banner } = await market.visitor.get('/meta');
    await check?.(market, banner);
    return banner;
  } finally {
    await market.close();
  }
}

test('without the settings there is no banner, and no sample', async () => {
  const hasNoSample = async market => expect((await market.visitor.call('GET', '/demo/banner')).status).toBe(404);
  expect(await bannerOf({}, hasNoSample)).toBeNull();
});

test.each([false, true])('the operator’s banner keeps its addresses (demo: %s)', async demo => {
  expect(await bannerOf({ demo, env })).toEqual({
    imageUrl: 'https://cdn.example/a%20b.png?v=2',
    linkUrl: 'https://shop.example/sale/',
    description: 'Advertisement for shop.example',
  });
});

test('the demo draws a sample', async () => {
  const banner = await bannerOf({ demo: true }, async (market, { imageUrl }) => {
    const picture = await (await fetch(market.url + imageUrl)).arrayBuffer();
    expect(await sharp(Buffer.from(picture)).metadata()).toMatchObject({ format: 'jpeg', width: 720, height: 200 });
  });
  expect(banner.description).toMatch(/^Sample banner/);
});

test.each([
  [{ BANNER_IMAGE_URL: ' ' }, 'The banner is only partly set up: BANNER_IMAGE_URL must be set too'],
  [{ BANNER_LINK_URL: '' }, 'The banner is only partly set up: BANNER_LINK_URL must be set too'],
  [{ BANNER_IMAGE_URL: 'banner.png' }, 'BANNER_IMAGE_URL must be an address'],
  [{ BANNER_LINK_URL: 'javascript:alert(1)' }, 'BANNER_LINK_URL must be an address'],
  [{ BANNER_IMAGE_URL: 'https://me:secret@cdn.example/a.png' }, 'BANNER_IMAGE_URL must hold no user name or password'],
])('%j is refused', (change, message) => {
  expect(() => readSettings({ ...env, ...change })).toThrow(message);
});

test('any link is either refused by name or comes out as a whole web address', () => {
  const start = fc.constantFrom('', 'http:', 'https://', 'HTTPS://shop.example/', '//', 'data:');
  fc.assert(
    fc.property(start, fc.string(), (scheme, rest) => {
      let outcome;
      try {
        outcome = readSettings({ ...env, BANNER_LINK_URL: scheme + rest }).banner.linkUrl;
      } catch (error) {
        outcome = error.message;
      }
      expect(outcome).toMatch(/^https?:\/\/\S+$|BANNER_LINK_URL must/);
    }),
    { seed: 8, numRuns: 500 },
  );
});
