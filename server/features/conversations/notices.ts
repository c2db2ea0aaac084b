// A notice holds what one reader is yet to be told of one conversation, and when they may be told.
import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { LIMITS } from '#src/utils/rules/core/limits';
import { HOUR } from '#src/utils/rules/core/time';
import type { Side } from './sides';

/** How long a reader who has the conversation open gets to fetch a message. */
const READING_MS = 10_000;

/** One mail covers all that is due from one sender to one reader. */
export type Pair = Pick<Row<'messageNotices'>, 'readerId' | 'senderId'>;

function selectNotices({ db }: Context, { readerId, senderId }: Pair) {
  return db.selectFrom('messageNotices').where('readerId', '=', readerId).where('senderId', '=', senderId);
}

function updateNotices({ db }: Transaction, { readerId, senderId }: Pair) {
  return db.updateTable('messageNotices').where('readerId', '=', readerId).where('senderId', '=', senderId);
}

/** The notices in the mail that is on its way. */
export function takenNotices(context: Context, pair: Pair) {
  return selectNotices(context, pair).where('takenId', 'is not', null);
}

/** Returns false if the conversation was already waiting for its mail, which then covers this message too. */
export async function raiseNotice(
  { db, now }: Transaction,
  { id: untoldId, conversationId, senderId }: Row<'messages'>,
  readerId: number,
  hasItOpen: boolean,
): Promise<boolean> {
  const notice = await db
    .selectFrom('messageNotices')
    .select(['untoldId', 'dueAt'])
    .where('conversationId', '=', conversationId)
    .where('readerId', '=', readerId)
    .executeTakeFirst();
  const isNew = !notice?.untoldId;
  const dueAt = Math.max(notice?.dueAt ?? 0, isNew ? now() + (hasItOpen ? READING_MS : 0) : 0);
  await db
    .insertInto('messageNotices')
    .values({ conversationId, readerId, senderId, untoldId, dueAt })
    .onConflict(clash => clash.columns(['conversationId', 'readerId']).doUpdateSet({ untoldId, dueAt }))
    .execute();
  return isNew;
}

/** The member has read as far as this message. */
export async function dropNotice({ db }: Transaction, side: Side, readId: number): Promise<void> {
  await db
    .updateTable('messageNotices')
    .set({ untoldId: null })
    .where('conversationId', '=', side.conversationId)
    .where('readerId', '=', side.memberId)
    .where('untoldId', '<=', readId)
    .execute();
}

/** When the pair's next mail may go, or null if there is nothing to tell or one of them has left. */
export async function nextMailAt(context: Context, pair: Pair): Promise<number | null> {
  const { db } = context;
  const notices = selectNotices(context, pair).limit(1);
  const { dueAt, mailedAt, leaver } = await db
    .selectNoFrom([
      notices.select('dueAt').where('untoldId', 'is not', null).orderBy('dueAt').as('dueAt'),
      notices
        .select('mailedAt')
        .where('mailedAt', 'is not', null)
        .orderBy('mailedAt', 'desc')
        .offset(LIMITS.messageMailsFromOneMemberPerHour - 1)
        .as('mailedAt'),
      db
        .selectFrom('users')
        .select('id')
        .where('id', 'in', [pair.readerId, pair.senderId])
        .where('email', 'is', null)
        .limit(1)
        .as('leaver'),
    ])
    .executeTakeFirstOrThrow();
  if (dueAt === null || leaver !== null) return null;
  return mailedAt === null ? dueAt : Math.max(dueAt, mailedAt + HOUR);
}

/** Notes what a mail that is composed now tells of, since more may come before its outcome is known. */
export async function takeDueNotices(context: Transaction, pair: Pair): Promise<void> {
  const now = context.now();
  // What an earlier try took may have been read since.
  await updateNotices(context, pair).set({ takenId: null }).where('takenId', 'is not', null).execute();
  if (((await nextMailAt(context, pair)) ?? Infinity) > now) return;
  await updateNotices(context, pair)
    .set(notice => ({ takenId: notice.ref('untoldId') }))
    .where('untoldId', 'is not', null)
    .where('dueAt', '<=', now)
    .execute();
}

/** The mail has gone: the hour starts for each conversation in it, and only later messages are left to tell of. */
export async function settleTakenNotices(context: Transaction, pair: Pair): Promise<void> {
  const now = context.now();
  const taken = updateNotices(context, pair).where('takenId', 'is not', null);
  await taken
    .set({ mailedAt: now })
    .where('conversationId', '=', takenNotices(context, pair).select('conversationId').limit(1))
    .execute();
  await taken
    .set(notice => ({ untoldId: notice.fn('nullif', ['untoldId', 'takenId']), takenId: null, dueAt: now + HOUR }))
    .execute();
}
