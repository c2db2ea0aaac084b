import type { Context } from '#server/context';
import { inPassing } from '#server/infra/db/inPassing';
import { inTransaction } from '#server/infra/db/transaction';
import type { Page } from '#src/utils/rules/core/paging';
import { DAY } from '#src/utils/rules/core/time';
import type { Device } from '#src/utils/rules/member/accountViews';
import { deviceOf } from './deviceOf';
import { digest, SESSION_LIFETIME } from './sessions';

// A member's sessions, as they see them.

const MOST_SHOWN = 100;

/** This one first, and then the latest used. */
export async function listDevices({ db, now }: Context, userId: number, token: string): Promise<Page<Device>> {
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now())
    .orderBy(session => session('tokenHash', '=', digest(token)), 'desc')
    .orderBy(session => session.fn.coalesce('seenAt', session.lit(0)), 'desc')
    .limit(MOST_SHOWN)
    .execute();
  const items = rows.map(({ browser, system, expiresAt, seenAt, tokenHash }) => {
    const createdAt = expiresAt - SESSION_LIFETIME;
    return {
      browser,
      system,
      createdAt: new Date(createdAt).toISOString(),
      seenAt: new Date(seenAt ?? createdAt).toISOString(),
      isCurrent: tokenHash === digest(token),
    };
  });
  return { items, nextCursor: null };
}

/** Costs a write once a day. A session that 0.2.0 began gets its device here. */
export async function noteVisit(context: Context, token: string, userAgent?: string): Promise<void> {
  const session = await context.db
    .selectFrom('sessions')
    .select('seenAt')
    .where('tokenHash', '=', digest(token))
    .executeTakeFirst();
  if (!session || (session.seenAt ?? 0) > context.now() - DAY) return;
  const changes = { seenAt: context.now(), ...(session.seenAt === null && deviceOf(userAgent)) };
  await inPassing(
    inTransaction(context, ({ db }) =>
      db.updateTable('sessions').set(changes).where('tokenHash', '=', digest(token)).execute(),
    ),
  );
}

/** Whoever had one of those devices may have begun to change an address, so that ends too. */
export function closeOtherSessions(context: Context, userId: number, token: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    await db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '!=', digest(token)).execute();
    await db.deleteFrom('addressChanges').where('userId', '=', userId).where('purpose', '!=', 'notice').execute();
  });
}
