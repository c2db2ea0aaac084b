import type { Context } from '#server/context';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import { localHour } from '#server/infra/jobs/localTime';
import { queueUnlessQueued } from '#server/infra/jobs/queue';
import { mailJob } from '#server/infra/mail/mailJob';
import { LIMITS } from '#src/utils/rules/core/limits';
import { DAY } from '#src/utils/rules/core/time';
import { alertMessage, digestMessage } from './alertMessages';
import { setAlerts, skipped, stillDue } from './dueAlerts';

const LIFETIME = 7 * DAY;
/** In the server's time zone. */
const DIGEST_HOUR = 8;
/** Mail programs cut off a longer message. */
const DIGEST_ADS = 100;
const DIGEST_ALERTS_READ = 500;

interface OneAd {
  userId: number;
  adId: number;
}

function queuedFor({ db }: Context, { userId, adId }: OneAd) {
  return db
    .selectFrom('alerts')
    .select(['id', 'adId', 'about', 'itemId'])
    .where('adId', '=', adId)
    .where('userId', '=', userId)
    .where('status', '=', 'queued')
    .execute();
}

/** A member's alerts share a sequence and so go singly, which is what keeps the day's count right. */
export const alertMail = mailJob<OneAd>({
  name: 'alert mail',
  lane: 'alerts',
  lifetime: LIFETIME,
  compose: (outer, alert) =>
    inTransaction(outer, async context => {
      const due = await stillDue(context, alert.userId, await queuedFor(context, alert));
      if (!due) return null;
      if ((await sentToday(context, alert.userId)) < LIMITS.alertsPerDay) return alertMessage(context, due);
      await leaveForDigest(context, alert.userId, due.alertIds);
      return null;
    }),
  async onOutcome(context, alert, outcome) {
    if (outcome !== 'done' && outcome !== 'failed') return;
    const ids = (await queuedFor(context, alert)).map(({ id }) => id);
    await setAlerts(context, ids, { status: outcome === 'done' ? 'sent' : 'failed', reason: null, awaitsDigest: 0 });
  },
});

/** The alerts that shared a mail have one ad and one time. */
async function sentToday({ db, now }: Context, userId: number): Promise<number> {
  const mails = await db
    .selectFrom('alerts')
    .select(['adId', 'at'])
    .distinct()
    .where('userId', '=', userId)
    .where('status', '=', 'sent')
    .where('at', '>=', localHour(now(), 0))
    .execute();
  return mails.length;
}

interface Day {
  userId: number;
  /** The midnight at its end. */
  until: number;
}

async function leaveForDigest(context: Transaction, userId: number, alertIds: number[]): Promise<void> {
  const now = context.now();
  const until = localHour(now, 0, 1);
  await setAlerts(context, alertIds, skipped('digest'));
  await queueUnlessQueued(context, digestMail, {
    payload: { userId, until },
    sequence: `digest ${userId} ${until}`,
    delayMs: localHour(now, DIGEST_HOUR, 1) - now,
  });
}

export const digestMail = mailJob<Day>({
  name: 'alert digest',
  lane: 'alerts',
  lifetime: LIFETIME,
  compose: (outer, { userId, until }) =>
    inTransaction(outer, async context => {
      const alerts = await context.db
        .selectFrom('alerts')
        .select(['id', 'adId', 'about', 'itemId'])
        .where('userId', '=', userId)
        .where('awaitsDigest', '=', 1)
        .where('at', '<', until)
        .orderBy('at', 'desc')
        .limit(DIGEST_ALERTS_READ)
        .execute();
      const due = await stillDue(context, userId, alerts);
      const hasMore = alerts.length === DIGEST_ALERTS_READ || (due?.items.length ?? 0) > DIGEST_ADS;
      return due && digestMessage(context, { ...due, items: due.items.slice(-DIGEST_ADS) }, hasMore);
    }),
  async onOutcome({ db }, { userId, until }, outcome) {
    if (outcome === 'delayed') return;
    await db
      .updateTable('alerts')
      .set({ awaitsDigest: 0, ...(outcome === 'failed' && { status: 'failed' as const }) })
      .where('userId', '=', userId)
      .where('awaitsDigest', '=', 1)
      .where('at', '<', until)
      .execute();
  },
});
