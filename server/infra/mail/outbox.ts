import { HOUR } from '../../../src/utils/rules/time';
import type { Context } from '../../context';
import type { Row } from '../db/schema';

export type Mail = Row<'outbox'>;
export type Transport = (mail: Mail) => Promise<void>;

/** A refusal that trying again will not change. */
export class FinalFailure extends Error {}

const FIRST_RETRY_MS = 2_000;

/** Call it inside the transaction of the change that the mail tells of. */
export async function queueMail(
  context: Context,
  mail: Pick<Mail, 'kind' | 'recipient' | 'subject' | 'text' | 'giveUpAt'>,
): Promise<void> {
  const now = context.now();
  await context.db
    .insertInto('outbox')
    .values({ ...mail, attempts: 0, createdAt: now, nextAttemptAt: now })
    .execute();
  context.mailQueued();
}

/** Tries the longest-waiting mail of one kind. Returns false if none is due. */
export async function deliverNext(context: Context, kind: Mail['kind'], send: Transport): Promise<boolean> {
  const { db, now, log } = context;
  const mail = await db
    .selectFrom('outbox')
    .selectAll()
    .where('kind', '=', kind)
    .where('nextAttemptAt', '<=', now())
    .orderBy('nextAttemptAt')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!mail) return false;

  const attempts = mail.attempts + 1;
  const putOff = () =>
    db
      .updateTable('outbox')
      .set({ attempts, nextAttemptAt: now() + Math.min(HOUR, FIRST_RETRY_MS * 2 ** mail.attempts) })
      .where('id', '=', mail.id)
      .execute();

  // Booked before sending: where the disk takes no writes, nothing is sent over and over.
  await putOff();
  try {
    await send(mail);
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    if (!(error instanceof FinalFailure) && now() < mail.giveUpAt) {
      log(`Mail ${mail.id} (${kind}) will be tried again: ${cause}`);
      await putOff();
      return true;
    }
    log(`Mail ${mail.id} (${kind}) failed for good on attempt ${attempts}: ${cause}`);
  }
  await db.deleteFrom('outbox').where('id', '=', mail.id).execute();
  return true;
}
