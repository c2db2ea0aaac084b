import { sql } from 'kysely';
import type { Db } from '#server/infra/db/schema';
import type { Member } from './client';

/** An offer on a new ad that the seller has accepted. */
export async function agreeDeal(seller: Member, buyer: Member, adChanges?: object) {
  const offer = await buyer.offer(await seller.publish(adChanges));
  return seller.ok('POST', `/offers/${offer.id}/accept`);
}

export async function completeDeal(seller: Member, buyer: Member, adChanges?: object) {
  const offer = await agreeDeal(seller, buyer, adChanges);
  await seller.ok('POST', `/ads/${offer.adId}/sold`, { offerId: offer.id });
  await buyer.ok('POST', `/offers/${offer.id}/confirm`);
  return offer;
}

export function rate(rater: Member, offer: { id: string }, positive: boolean, text?: string) {
  return rater.ok('POST', `/offers/${offer.id}/rating`, { positive, text });
}

export const ADDRESS = { name: 'Sam Sample', street: 'Musterweg 12', postcode: '10967', town: 'Berlin', country: 'DE' };
export const BY_POST = { codEnabled: true, deliveryCost: 4 };

export const stepIn = (member: Member, offer: { id: string }, step: string, body?: object) =>
  member.call(step === 'meeting' || step === 'address' ? 'PUT' : 'POST', `/offers/${offer.id}/${step}`, body);

/** Gives the offers that a test has stored directly the copies of their model, with their own ad as the seller's. */
export async function copyItems(db: Db, modelId: number | string): Promise<void> {
  const same = sql`"gameId", "platformId", condition, edition, price, "countedAt"`;
  await sql`insert into "offerItems" ("offerId", owner, "adId", ${same})
    select offers.id, owner, case when owner = 'seller' then offers."adId" else item."adId" end, ${same}
    from offers, "offerItems" as item
    where item."offerId" = ${Number(modelId)} and not exists (select 1 from "offerItems" where "offerId" = offers.id)
    order by offers.id, item.id`.execute(db);
}
