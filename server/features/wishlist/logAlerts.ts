import { notify } from '#server/features/notifications/notify';
import { insertAll } from '#server/infra/db/bulk';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { idsOf } from '#server/infra/jobs/stages';
import { alertMail } from './alertMail';
import { skipped, type AlertState } from './dueAlerts';

export interface Match extends Pick<Row<'alerts'>, 'userId' | 'about' | 'itemId'> {
  emailAlerts: number | null;
}

type Earlier = AlertState & Omit<Match, 'emailAlerts'>;

const QUEUED: AlertState = { status: 'queued', reason: null, awaitsDigest: 0 };

const isNews = ({ about }: Pick<Match, 'about'>): boolean => about === 'cheaper' || about === 'sold';

/** A member hears once that an ad is there, whichever of their items it matches, and then of each piece of news. */
export async function logAlerts(
  context: Transaction,
  ad: Pick<Row<'ads'>, 'id' | 'gameId'>,
  matches: Match[],
): Promise<void> {
  if (matches.length === 0) return;
  const { db, now } = context;
  const { id: adId, gameId } = ad;
  const members = matches.map(match => match.userId);
  const stored = await db
    .selectFrom('alerts')
    .selectAll()
    .where('adId', '=', adId)
    .where('userId', 'in', members)
    .execute();
  // An ad that was gone when its turn came has not had its one alert yet.
  const known: Earlier[] = stored.filter(alert => alert.reason !== 'gone');
  const rows: Earlier[] = [];
  const toMail: number[] = [];
  const toTell: Earlier[] = [];
  for (const { emailAlerts, ...match } of matches) {
    const earlier = known.filter(alert => alert.userId === match.userId);
    if (match.about !== 'cheaper' && earlier.some(alert => isSame(alert, match))) continue;
    const beside = emailAlerts ? stateBeside(earlier, isNews(match)) : skipped('consent');
    const row = { ...(beside ?? QUEUED), ...match };
    if (!beside) toMail.push(match.userId);
    if (earlier.length === 0 || isNews(match)) toTell.push(row);
    known.push(row);
    rows.push(row);
  }

  // Deleted and not updated, so that a revived alert is the newest in the log.
  const revived = stored.filter(alert => alert.reason === 'gone' && rows.some(row => isSame(row, alert)));
  if (revived.length > 0) await db.deleteFrom('alerts').where('id', 'in', idsOf(revived)).execute();
  await insertAll(
    db,
    'alerts',
    rows.map(row => ({ ...row, adId, gameId, at: now() })),
  );
  await notify(
    context,
    toTell.map(({ userId }) => ({ memberId: userId, kind: 'alert', adId, isMine: 0, isSeen: 0 })),
  );
  await queueJobs(
    context,
    alertMail,
    toMail.map(userId => ({ payload: { userId, adId }, sequence: `alerts ${userId}` })),
  );
}

function isSame(one: Omit<Match, 'emailAlerts'>, other: Omit<Match, 'emailAlerts'>): boolean {
  return one.userId === other.userId && one.about === other.about && one.itemId === other.itemId;
}

/** An alert shares a mail that has yet to go. Null if it needs one of its own. */
function stateBeside(earlier: Earlier[], isAlwaysTold: boolean): AlertState | null {
  const waiting = earlier.find(alert => alert.status === 'queued' || alert.awaitsDigest);
  if (waiting) return { status: waiting.status, reason: waiting.reason, awaitsDigest: waiting.awaitsDigest };
  const wasTold = earlier.some(
    ({ status, reason }) => status === 'sent' || (status === 'skipped' && reason === 'digest'),
  );
  return wasTold && !isAlwaysTold ? skipped('told') : null;
}
