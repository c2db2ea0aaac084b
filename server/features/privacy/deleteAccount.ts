import type { Context } from '../../context';
import { inTransaction } from '../../infra/db/transaction';
import { takeAdAction } from '../deals/adChanges';
import { closeOffersOfMember } from '../deals/moveOffer';
import { readProfile } from '../members/profile';

export async function deleteAccount(outer: Context, userId: number): Promise<void> {
  await inTransaction(outer, async context => {
    const { db } = context;
    const { email } = await readProfile(context, userId);
    // First, so that the mail about closed offers no longer carries the name.
    await db
      .updateTable('users')
      .set({ email: null, contactEmail: null, displayName: null, placeId: null })
      .where('id', '=', userId)
      .execute();
    await db.updateTable('offers').set({ message: '' }).where('buyerId', '=', userId).execute();
    await closeOffersOfMember(context, userId);

    const ads = await db
      .selectFrom('ads')
      .select(['id', 'status'])
      .where('sellerId', '=', userId)
      .where('status', '!=', 'deleted')
      .execute();
    for (const ad of ads) await takeAdAction(context, ad, 'delete');

    await db.deleteFrom('photos').where('ownerId', '=', userId).execute();
    await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    await db.deleteFrom('gameRequests').where('userId', '=', userId).execute();
    await db.deleteFrom('signInCodes').where('email', '=', email).execute();
    await db.deleteFrom('outbox').where('recipient', '=', email).execute();
  });
}
