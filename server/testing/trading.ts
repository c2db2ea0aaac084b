// Keeps a server busy, notes what it acknowledged, and checks that none of that was lost.
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { type Marketplace, Member, signUp } from './client';
import { column, values } from './dataFolder';
import { jpeg } from './fixtures';
import { nthGame } from './games';
import { settingsFor } from './rooms';

const PHOTO_WIDTH = 320;
let published = 0;

/** The same member at another server of the same data. */
export function on(market: Marketplace, member: Member): Member {
  return new Member(market.url, member.token!, member.user);
}

export async function openShop<Market extends Marketplace>(market: Market) {
  const acknowledged: Record<string, unknown[]> = { photos: [], ads: [], offers: [], deletedPhotos: [] };
  return { market, seller: await signUp(market, 'Ana'), buyer: await signUp(market, 'Ben'), acknowledged };
}

export async function uploadPhoto(member: Member) {
  return member.upload(await jpeg(PHOTO_WIDTH, 240));
}

/** Names its game by id, since the picker needs the search engine and publishing does not. */
async function publish(seller: Member, changes: object) {
  const terms = { condition: 'good', priceMode: 'fixed', price: 25, inPerson: true };
  return seller.ok('POST', '/ads', { ...terms, ...(await nthGame(seller, published++)), ...changes });
}

export async function publishWithPhotos(seller: Member, count: number) {
  const photos = await Promise.all(Array.from({ length: count }, () => uploadPhoto(seller)));
  return publish(seller, { photos: photos.map(photo => photo.id) });
}

export async function replacePhotos(seller: Member, ad) {
  return seller.ok(
    'PUT',
    `/ads/${ad.id}`,
    await seller.adBody({ gameId: ad.gameId, platformId: ad.platformId, photos: [(await uploadPhoto(seller)).id] }),
  );
}

let lastPrice = 0;

/** Uploads, publishes and offers until told to stop or a call fails. Each offer has an amount of its own. */
export async function trade(seller: Member, buyer: Member, acknowledged, goesOn = () => true): Promise<void> {
  while (goesOn()) {
    const photo = await uploadPhoto(seller);
    acknowledged.photos.push(photo);
    const ad = await publish(seller, { photos: [photo.id], price: ++lastPrice });
    acknowledged.ads.push(ad);
    acknowledged.offers.push(await buyer.offer(ad));
    await sleep(10);
  }
}

/** Deletes one ad and replaces the photo of another, until told to stop or a call fails. */
export async function churn(seller: Member, acknowledged, goesOn = () => true): Promise<void> {
  while (goesOn()) {
    const deleted = await publishWithPhotos(seller, 2);
    await seller.ok('DELETE', `/ads/${deleted.id}`);
    acknowledged.deletedPhotos.push(...deleted.gallery);
    const before = await publishWithPhotos(seller, 1);
    const after = await replacePhotos(seller, before);
    acknowledged.deletedPhotos.push(...before.gallery);
    acknowledged.photos.push(...after.gallery);
    acknowledged.ads.push(after);
  }
}

export async function expectWhole(folder: string, market: Marketplace, buyer: Member, acknowledged): Promise<void> {
  const { visitor } = market;
  for (const url of acknowledged.photos.flatMap(photo => [photo.url, photo.thumbnailUrl])) {
    // Decoding, since the header of a file that was cut short reads well.
    const { info } = await sharp(await visitor.get(url))
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBe(PHOTO_WIDTH);
  }
  for (const photo of acknowledged.deletedPhotos) expect((await visitor.call('GET', photo.url)).status).toBe(404);
  for (const ad of acknowledged.ads) expect((await visitor.get(`/ads/${ad.id}`)).photos).toEqual(ad.photos);
  for (const offer of acknowledged.offers)
    expect((await on(market, buyer).get(`/ads/${offer.adId}`)).myOfferStatus).toBe('pending');
  if ((await settingsFor(folder)).DATABASE_URL) return;
  expect([column(folder, 'pragma integrity_check'), column(folder, 'pragma foreign_key_check')]).toEqual([['ok'], []]);
}

/** An offer can be stored just before its answer is lost, so the list to match is the database's. */
export async function expectOneMailForEachOffer(folder: string, buyer: Member, mails: string[]): Promise<void> {
  const mailedAmounts = mails
    .filter(mail => mail.includes('New offer for') && mail.includes(`Buyer: ${buyer.user.displayName}`))
    .map(mail => 100 * Number(/^Price: .*/m.exec(mail)![0].replace(/=\w\w|\D/g, '')));
  const amounts = await values(folder, db =>
    db.selectFrom('offers').select('amount').where('buyerId', '=', Number(buyer.user.id)).orderBy('amount'),
  );
  expect(amounts).not.toEqual([]);
  expect(mailedAmounts.sort((a, b) => a - b)).toEqual(amounts);
}
