import type { Context } from '#server/context';
import type { Row } from '#server/infra/db/schema';
import { inTransaction, type Transaction } from '#server/infra/db/transaction';
import type { Job } from '#server/infra/jobs/job';
import { queueJobs } from '#server/infra/jobs/queue';
import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { chunksOf } from '#server/infra/lists';
import { translatorForReader } from '#server/infra/mail/readers';
import { sendFcm } from '#server/infra/push/fcm';
import { sendWebPush } from '#server/infra/push/webPush';
import { DAY } from '#src/utils/rules/core/time';
import type { ActivityKind } from '#src/utils/rules/offer/activityViews';
import { selectUnseen } from './activity';
import { forgetPushAddress } from './pushDevices';
import { noticeOf } from './pushNotice';

/** How long an open app has to show the news first. */
const SEEING_MS = 3_000;
const LIFETIME = DAY;

interface Push {
  activityId: number;
  /** Of the session. */
  tokenHash: string;
}

const switchFor = (kind: ActivityKind): 'pushWishes' | 'pushDeals' => (kind === 'alert' ? 'pushWishes' : 'pushDeals');

function selectDevices({ db, now }: Context) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'tokenHash', 'pushAddress', 'pushKeys', 'pushDeals', 'pushWishes', 'language'])
    .where('pushAddress', 'is not', null)
    .where('expiresAt', '>', now())
    .$narrowType<{ pushAddress: string }>();
}

/** A job for each device, so that one that fails is tried again alone. */
export async function queuePush(context: Transaction, news: Row<'activity'>[]): Promise<void> {
  if (news.length === 0) return;
  const devices = await selectDevices(context)
    .where(
      'userId',
      'in',
      news.map(row => row.memberId),
    )
    .execute();
  const pushes = news.flatMap(({ id, memberId, kind }) =>
    devices
      .filter(device => device.userId === memberId && device[switchFor(kind)])
      .map(({ tokenHash }) => ({ payload: { activityId: id, tokenHash }, delayMs: SEEING_MS })),
  );
  for (const some of chunksOf(pushes, ROWS_PER_STEP)) await queueJobs(context, sendPush, some);
}

export const sendPush: Job<Push> = {
  name: 'push',
  lane: 'push',
  lifetime: LIFETIME,
  async run(context, { activityId, tokenHash }) {
    const device = await selectDevices(context).where('tokenHash', '=', tokenHash).executeTakeFirst();
    if (!device) return 'skipped';
    const unseen = selectUnseen(context.db, device.userId).selectAll();
    const news = await unseen.where('id', '=', activityId).executeTakeFirst();
    if (!news || !device[switchFor(news.kind)]) return 'skipped';
    const notice = await noticeOf({ ...context, t: translatorForReader(context, device.language) }, news);
    if (!notice) return 'skipped';

    const { pushAddress, pushKeys } = device;
    const outcome = pushKeys
      ? await sendWebPush(context, { endpoint: pushAddress, keys: JSON.parse(pushKeys) }, notice, LIFETIME)
      : await sendFcm(context, pushAddress, notice, LIFETIME);
    if (outcome === 'gone') await inTransaction(context, transaction => forgetPushAddress(transaction, pushAddress));
  },
};
