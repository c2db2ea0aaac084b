import type { Context } from '#server/context';
import { blockObstacle } from '#server/features/members/refuseIfBlocked';
import type { Row } from '#server/infra/db/schema';
import { notFound } from '#server/infra/errors';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import { DAY } from '#src/utils/rules/core/time';
import { phrase, type Phrase } from '#src/utils/text/phrase';

/** A conversation from where one of its two parties stands. */
export interface Side {
  conversationId: number;
  adId: number;
  role: Party;
  memberId: number;
  otherId: number;
  unread: number;
}

/** To anyone but its parties, a conversation does not exist. */
export function roleIn(parties: Pick<Row<'conversations'>, 'sellerId' | 'buyerId'>, memberId: number): Party {
  if (memberId === parties.sellerId) return 'seller';
  if (memberId === parties.buyerId) return 'buyer';
  throw notFound('conversation');
}

export async function findSide({ db }: Context, conversationId: number, memberId: number): Promise<Side> {
  const row = await db.selectFrom('conversations').selectAll().where('id', '=', conversationId).executeTakeFirst();
  if (!row) throw notFound('conversation');
  const role = roleIn(row, memberId);
  const otherId = row[`${otherParty(role)}Id`];
  return { conversationId, adId: row.adId, role, memberId, otherId, unread: row[`${role}Unread`] };
}

/** Why no message can be sent, or null. A pause, a sale or a deletion closes nothing: a handover may be ahead. */
export async function closedBecause(context: Context, { adId, memberId, otherId }: Side): Promise<Phrase | null> {
  const { db } = context;
  const { hiddenAt, email, keptUntil, suspendedId } = await db
    .selectNoFrom([
      db.selectFrom('ads').select('hiddenAt').where('id', '=', adId).as('hiddenAt'),
      db.selectFrom('users').select('email').where('id', '=', otherId).as('email'),
      db.selectFrom('users').select('wordsKeptUntil').where('id', '=', otherId).as('keptUntil'),
      db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', [memberId, otherId])
        .where('suspendedAt', 'is not', null)
        .limit(1)
        .as('suspendedId'),
    ])
    .executeTakeFirstOrThrow();
  if (email === null)
    return keptUntil === null
      ? 'refusal.memberDeleted'
      : phrase('refusal.memberJustDeleted', { count: Math.max(1, Math.ceil((keptUntil - context.now()) / DAY)) });
  if (suspendedId !== null) return suspendedId === memberId ? 'refusal.youAreSuspended' : 'refusal.memberSuspended';
  if (hiddenAt !== null) return 'refusal.adIs.hidden';
  return blockObstacle(context, memberId, otherId, 'refusal.conversationClosed');
}
