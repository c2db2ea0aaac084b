import type { Member } from './client';

/** An offer on a new ad that the seller has accepted. */
export async function agreeDeal(seller: Member, buyer: Member, adChanges?: object) {
  const offer = await buyer.offer(await seller.publish(adChanges));
  return seller.ok('POST', `/offers/${offer.id}/accept`);
}

export async function completeDeal(seller: Member, buyer: Member, adChanges?: object) {
  const offer = await agreeDeal(seller, buyer, adChanges);
  await seller.ok('POST', `/ads/${offer.adId}/sold`, { offerId: offer.id });
  return offer;
}

export function rate(rater: Member, offer: { id: string }, positive: boolean, text?: string) {
  return rater.ok('POST', `/offers/${offer.id}/rating`, { positive, text });
}
