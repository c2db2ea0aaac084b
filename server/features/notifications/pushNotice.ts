import type { Context } from '#server/context';
import { checkedTitle, TITLE } from '#server/features/catalogue/games';
import { blockedEitherWay } from '#server/features/members/blocks';
import { shownName } from '#server/features/members/standing';
import type { Row } from '#server/infra/db/schema';
import { localHour } from '#server/infra/jobs/localTime';
import { priceText } from '#src/utils/rules/ad/adWording';
import { LIMITS } from '#src/utils/rules/core/limits';
import { toEuros } from '#src/utils/rules/core/money';
import { adPath, conversationPath } from '#src/utils/rules/core/pagePaths';
import type { PushNotice } from '#src/utils/rules/member/pushInput';
import { stepText } from '#src/utils/rules/offer/dealAccount';
import { dotted } from '#src/utils/text/isolate';
import { selectUnseen, toActivity } from './activity';

/** Null if it is no longer worth a push. Its `t` is the reader's. */
export async function noticeOf(context: Context, news: Row<'activity'>): Promise<PushNotice | null> {
  const { db, t } = context;
  const { memberId, conversationId, kind } = news;
  const ad = await db
    .selectFrom('ads')
    .innerJoin('games', 'games.id', 'ads.gameId')
    .selectAll('ads')
    .select([...TITLE, 'isProvisional'])
    .select(({ ref }) => blockedEitherWay(memberId, ref('ads.sellerId')).as('isBlocked'))
    .where('ads.id', '=', news.adId)
    .executeTakeFirstOrThrow();
  const title = checkedTitle(t, ad);

  if (kind === 'alert') {
    const { about } =
      (await db
        .selectFrom('alerts')
        .select('about')
        .where('adId', '=', ad.id)
        .where('userId', '=', memberId)
        .orderBy('id', 'desc')
        .executeTakeFirst()) ?? {};
    if (
      !about ||
      ad.status !== (about === 'sold' ? 'sold' : 'active') ||
      ad.isBlocked ||
      (await isPastDailyCap(context, news))
    )
      return null;
    const price = priceText(t, { ...ad, price: toEuros(ad.price), minOffer: toEuros(ad.minOffer) });
    return {
      title,
      body: dotted(t(`mail.alert.opening.${about}`), price),
      path: adPath(String(ad.id)),
      tag: `ad-${ad.id}`,
    };
  }

  // The push of a later row takes this one's place.
  const later = selectUnseen(db, memberId)
    .select('id')
    .where('conversationId', '=', conversationId)
    .where('id', '>', news.id);
  if (await later.executeTakeFirst()) return null;
  const other = await db.selectFrom('users').select('displayName').where('id', '=', news.otherId).executeTakeFirst();
  const name = shownName(t, other?.displayName ?? null);
  const body = kind === 'message' ? t('mail.message.push', { name }) : stepText(t, toActivity(news), name);
  return { title, body, path: conversationPath(String(conversationId)), tag: `conversation-${conversationId}` };
}

/** The same cap as for mail. The rest wait on the wishlist. */
async function isPastDailyCap({ db }: Context, { id, memberId, createdAt }: Row<'activity'>): Promise<boolean> {
  const earlier = await db
    .selectFrom('activity')
    .select('createdAt')
    .where('memberId', '=', memberId)
    .where('kind', '=', 'alert')
    .where('id', '<', id)
    .orderBy('id', 'desc')
    .limit(1)
    .offset(LIMITS.alertsPerDay - 1)
    .executeTakeFirst();
  return earlier !== undefined && earlier.createdAt >= localHour(createdAt, 0);
}
