// The last look at alerts before their mail is written.
import { randomBytes } from 'node:crypto';
import { selectCards, toCardFrom } from '#server/features/ads/cards';
import { areOneGame } from '#server/features/catalogue/games';
import { blockedEitherWay } from '#server/features/members/blocks';
import type { Row } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { idsOf } from '#server/infra/jobs/stages';
import { translatorForReader } from '#server/infra/mail/readers';
import type { Card } from '#src/utils/rules/ad/cardViews';
import type { SkipReason } from '#src/utils/rules/wish/wishViews';
import type { Translator } from '#src/utils/text/translator';
import { findsAd, oneAd, searchesOf } from './savedSearches';
import { homeOf, sameTitles } from './wishedAds';
import { wishesOf } from './wishes';
import { centreOf, matchesWish } from './wishMatch';

export type AlertState = Pick<Row<'alerts'>, 'status' | 'reason' | 'awaitsDigest'>;
type Waiting = Pick<Row<'alerts'>, 'id' | 'adId' | 'about' | 'itemId'>;

/** Where an ad has several alerts, the first of these is told. `aboveLimit` is a wish that only an offer could meet. */
const NEWS = ['sold', 'cheaper', 'wish', 'aboveLimit', 'search'] as const;
export type News = (typeof NEWS)[number];

export interface Due {
  alertIds: number[];
  items: { card: Card; news: News }[];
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
  const [wishes, searches] = [await wishesOf(context, userId), await searchesOf(context, userId)];
  const watches = await db.selectFrom('watches').select('id').where('userId', '=', userId).execute();
  const ads = await selectCards(db)
    .select(['ads.revision', 'status', 'sellerId', 'inPerson', 'codEnabled', 'lat', 'lng'])
    .where('ads.id', 'in', [0, ...alerts.map(alert => alert.adId)])
    .where(({ not, ref }) => not(blockedEitherWay(userId, ref('ads.sellerId'))))
    .orderBy('ads.id')
    .execute();

  async function newsOf({ adId, about, itemId }: Waiting): Promise<News | false | undefined> {
    const ad = ads.find(({ id }) => id === adId);
    const isItem = ({ id }: { id: number }): boolean => id === itemId;
    if (ad?.status !== (about === 'sold' ? 'sold' : 'active')) return false;
    if (about === 'sold' || about === 'cheaper') return watches.some(isItem) && about;
    if (about === 'search') {
      const search = searches.find(isItem);
      return search && (await findsAd(context, search, await oneAd(db, ad))) && about;
    }
    const wish = wishes.find(isItem);
    if (!wish?.alertsOn || !matchesWish(ad, { ...wish, gameId: ad.gameId }, home)) return false;
    const isWishedGame =
      (await areOneGame(db, ad.gameId, wish.gameId, ad.platformId)) ||
      idsOf(await sameTitles(db, wish.gameId).execute()).includes(ad.gameId);
    return isWishedGame && ((ad.price ?? 0) > (wish.maxPrice ?? Infinity) ? 'aboveLimit' : 'wish');
  }

  const due: (Waiting & { news: News })[] = [];
  const gone: Waiting[] = [];
  for (const alert of alerts) {
    const news = await newsOf(alert);
    if (news) due.push({ ...alert, news });
    else gone.push(alert);
  }
  await setAlerts(context, idsOf(gone), skipped('gone'));
  if (due.length === 0) return null;

  const unsubscribeToken = user.unsubscribeToken ?? randomBytes(24).toString('base64url');
  if (!user.unsubscribeToken)
    await db.updateTable('users').set({ unsubscribeToken }).where('id', '=', userId).execute();
  const t = translatorForReader(context, user.language);
  const items = ads.flatMap(ad => {
    const news = NEWS.find(each => due.some(alert => alert.adId === ad.id && alert.news === each));
    const wish = wishes.find(({ id }) =>
      due.some(alert => alert.adId === ad.id && alert.about === 'wish' && alert.itemId === id),
    );
    return news ? { card: toCardFrom(t, wish ? centreOf(wish, home) : home, ad), news } : [];
  });
  return {
    alertIds: idsOf(due),
    items,
    recipient: user.email,
    t,
    unsubscribeToken,
  };
}
