// The last look at alerts before their mail is written.
import { randomBytes } from 'node:crypto';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { SkipReason } from '#src/utils/rules/wish/wishViews';
import type { Translator } from '#src/utils/text/translator';
import { areOneGame } from '#server/features/catalogue/games';
import { blockedEitherWay } from '#server/features/members/blocks';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { idsOf } from '#server/infra/jobs/stages';
import { translatorForReader } from '#server/infra/mail/readers';
import { activeCards, homeOf, WISHED_AD_FIELDS } from './wishedAds';
import { wishesOf } from './wishes';
import { matchesWish } from './wishMatch';

export type AlertState = Pick<Row<'alerts'>, 'status' | 'reason' | 'awaitsDigest'>;
type Waiting = Pick<Row<'alerts'>, 'id' | 'adId' | 'wishId'>;

export interface Due {
  alertIds: number[];
  cards: Card[];
  recipient: string;
  t: Translator;
  unsubscribeToken: string;
}

export function skipped(reason: SkipReason): AlertState {
  return { status: 'skipped', reason, awaitsDigest: Number(reason === 'digest') };
}

export async function setAlerts({ db, now }: Transaction, ids: number[], state: AlertState): Promise<void> {
  if (ids.length > 0)
    await db
      .updateTable('alerts')
      .set({ ...state, at: now() })
      .where('id', 'in', ids)
      .execute();
}

/** Logs as skipped what is no longer true or wanted, and returns the rest, if any. */
export async function stillDue(context: Transaction, userId: number, alerts: Waiting[]): Promise<Due | null> {
  const { db } = context;
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  if (!user.email || !user.emailAlerts || user.suspendedAt !== null)
    return setAlerts(context, idsOf(alerts), skipped('consent')).then(() => null);

  const home = await homeOf(db, userId);
  const wishes = await wishesOf(context, userId);
  const ads = await db
    .selectFrom('ads')
    .select(['id', ...WISHED_AD_FIELDS])
    .where('id', 'in', [0, ...alerts.map(alert => alert.adId)])
    .where('status', '=', 'active')
    .where(({ not, ref }) => not(blockedEitherWay(userId, ref('ads.sellerId'))))
    .execute();
  const due: Waiting[] = [];
  for (const alert of alerts) {
    const [ad, wish] = [ads.find(({ id }) => id === alert.adId), wishes.find(({ id }) => id === alert.wishId)];
    if (!ad || !wish?.alertsOn || !(await areOneGame(db, ad.gameId, wish.gameId, ad.platformId))) continue;
    if (matchesWish(ad, { ...wish, gameId: ad.gameId }, home)) due.push(alert);
  }
  await setAlerts(context, idsOf(alerts.filter(alert => !due.includes(alert))), skipped('gone'));
  if (due.length === 0) return null;

  const unsubscribeToken = user.unsubscribeToken ?? randomBytes(24).toString('base64url');
  if (!user.unsubscribeToken)
    await db.updateTable('users').set({ unsubscribeToken }).where('id', '=', userId).execute();
  const t = translatorForReader(context, user.language);
  const cards = await activeCards(
    { db, t },
    due.map(alert => alert.adId),
    home,
  );
  return {
    alertIds: idsOf(due),
    cards: [...cards.values()],
    recipient: user.email,
    t,
    unsubscribeToken,
  };
}
