import { randomBytes } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { signUp } from '#server/testing/client';
import { picture } from '#server/testing/fixtures';
import { LIMITS } from '#src/utils/rules/core/limits';
import { addPhotos, goToStep, startAd, tap } from './support/actions';
import { expect, expectAccessible, test } from './support/test';

/** Chooses a file, and returns the picture as the app sent it. */
async function sentFor(page: Page, buffer: Buffer, name: string, mimeType: string) {
  // The browser's tools do not show a file in a request's body, so it is taken on its way into the form.
  const sent = await page.evaluateHandle(() => {
    const { append } = FormData.prototype;
    const files: Blob[] = [];
    FormData.prototype.append = function (this: FormData, field: string, file: Blob) {
      files.push(file);
      append.call(this, field, file);
    } as typeof append;
    return files;
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'From library')]);
  expect(await chooser.element().getAttribute('accept')).toBe('image/*');
  const [answer] = await Promise.all([page.waitForResponse('**/photos'), chooser.setFiles({ name, mimeType, buffer })]);
  expect(answer.ok()).toBe(true);
  const base64 = await sent.evaluate(async ([file]) =>
    btoa(Array.from(new Uint8Array(await file.arrayBuffer()), byte => String.fromCharCode(byte)).join('')),
  );
  return sharp(Buffer.from(base64, 'base64'));
}

test('any picture goes as an upright JPEG on white, and a big one is scaled down first', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Photos');

  const clear = sharp({ create: { width: 300, height: 200, channels: 4, background: '#00000000' } });
  const webp = await sentFor(page, await clear.webp().toBuffer(), 'clear.webp', 'image/webp');
  expect(await webp.metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 200 });
  expect((await webp.stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);

  const onItsSide = await picture(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const turned = await (await sentFor(page, onItsSide, 'side.jpg', 'image/jpeg')).metadata();
  expect(turned).toMatchObject({ width: 1200, height: LIMITS.photoEdge });
  expect(turned.exif).toBeUndefined();

  const noise = sharp(randomBytes(2400 * 1800 * 3), { raw: { width: 2400, height: 1800, channels: 3 } });
  const heavy = await noise.png().toBuffer();
  expect(heavy.length).toBeGreaterThan(LIMITS.photoBytes);
  const light = await sentFor(page, heavy, 'heavy.png', 'image/png');
  expect(await light.metadata()).toMatchObject({ format: 'jpeg', width: LIMITS.photoEdge, height: 1200 });

  await tap(page, 'Next');
  await tap(page, 'Publish');
  await expect(page.getByText('Your ad is live')).toBeVisible();
  const [{ id }] = await market.visitor.search();
  expect((await market.visitor.get(`/ads/${id}`)).photos).toHaveLength(3);
});

test('a file that the browser cannot decode is named and not sent, and the next one is', async ({ market, open }) => {
  const page = await open('/sell', await signUp(market, 'Ana'));
  await startAd(page);
  await goToStep(page, 'Photos');
  let uploads = 0;
  page.on('request', request => request.url().endsWith('/photos') && uploads++);
  await Promise.all([
    page.waitForResponse('**/photos'),
    addPhotos(page, await picture().tiff().toBuffer(), await picture().gif().toBuffer()),
  ]);
  await expect(page.getByText('Photo 1: This browser cannot open the file as a picture')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Your photo 2' })).toBeVisible();
  expect(uploads).toBe(1);
  await expectAccessible(page);
});
