import type { Context } from '#server/context';
import { hasBlocked } from '#server/features/members/blocks';
import { hasPublicPage } from '#server/features/members/publicPage';
import { shownName } from '#server/features/members/standing';
import { nudge } from '#server/features/notifications/notify';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { conflict, notFound, Refusal } from '#server/infra/errors';
import { workInSteps } from '#server/infra/jobs/steps';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Block } from '#src/utils/rules/member/memberViews';
import { phrase } from '#src/utils/text/phrase';
import { endOffersBetween } from './endOffersBetween';

export function blockMember(outer: Context, blockerId: number, blockedId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const { db, now } = context;
    if (blockedId === blockerId) throw new Refusal(403, 'refusal.blockSelf');
    const other = await db
      .selectFrom('users')
      .select([
        'displayName',
        hasPublicPage(db, blockedId).as('isPublic'),
        hasBlocked(blockerId, blockedId).as('isBlocked'),
      ])
      .where('id', '=', blockedId)
      .executeTakeFirst();
    // Only a member who has shown their name, or the list of blocks would give away any name for its id.
    if (!other?.displayName || !other.isPublic) throw notFound('member');
    if (other.isBlocked) return;

    const { total } = await db
      .selectFrom('blocks')
      .select(db.fn.countAll<number>().as('total'))
      .where('blockerId', '=', blockerId)
      .executeTakeFirstOrThrow();
    if (total >= LIMITS.blocks) throw conflict(phrase('refusal.tooManyBlocks', { max: LIMITS.blocks }));
    await db.insertInto('blocks').values({ blockerId, blockedId, createdAt: now() }).execute();
    await nudgeBoth(context, blockerId, blockedId);
    await workInSteps(context, endOffersBetween, { blockerId, blockedId });
  });
}

export function unblockMember(outer: Context, blockerId: number, blockedId: number): Promise<void> {
  return inTransaction(outer, async context => {
    const block = context.db.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId);
    if (await block.returning('id').executeTakeFirst()) await nudgeBoth(context, blockerId, blockedId);
  });
}

/** The other's apps hear of it only if the two have a conversation, which has just closed or opened. */
async function nudgeBoth(context: Transaction, blockerId: number, blockedId: number): Promise<void> {
  await nudge(context, blockerId);
  const shared = (sellerId: number, buyerId: number) =>
    context.db.selectFrom('conversations').select('id').where('sellerId', '=', sellerId).where('buyerId', '=', buyerId);
  if (await shared(blockerId, blockedId).unionAll(shared(blockedId, blockerId)).limit(1).executeTakeFirst())
    await nudge(context, blockedId);
}

/** Newest first. */
export async function listBlocks({ db, t }: Context, blockerId: number, cursor?: Cursor): Promise<Page<Block>> {
  const rows = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['blocks.id', 'blockedId', 'displayName', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId)
    .where('displayName', 'is not', null)
    .where('blocks.id', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
    .orderBy('blocks.id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, byId);
  return {
    items: items.map(({ blockedId, displayName, createdAt }) => ({
      id: String(blockedId),
      displayName: shownName(t, displayName),
      blockedAt: new Date(createdAt).toISOString(),
    })),
    nextCursor,
  };
}
