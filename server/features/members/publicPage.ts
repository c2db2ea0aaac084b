import { expressionBuilder } from 'kysely';
import type { Db } from '#server/infra/db/schema';

/**
 * Ids can be counted through, so a page is public only once its member has shown their name to someone: in an ad, an
 * offer or a message. To anyone else, a member who only keeps a wishlist looks like one who never existed.
 */
export function hasPublicPage(db: Db, id: number) {
  const { or, exists } = expressionBuilder();
  return or([
    exists(db.selectFrom('ads').select('id').where('sellerId', '=', id)),
    exists(db.selectFrom('offers').select('id').where('buyerId', '=', id)),
    exists(db.selectFrom('conversations').select('id').where('buyerId', '=', id).where('lastMessageId', '>', 0)),
  ]);
}
