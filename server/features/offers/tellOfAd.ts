import { expressionBuilder } from 'kysely';
import { isWaiting } from '#server/features/ads/offerSql';
import { blockedEitherWay, holds } from '#server/features/members/blocks';
import { selectSteps } from '#server/features/notifications/activity';
import { tellParties, type Happening } from '#server/features/notifications/notify';
import type { Tables } from '#server/infra/db/schema';
import type { Transaction } from '#server/infra/db/transaction';
import { queueJobs } from '#server/infra/jobs/queue';
import { allRows } from '#server/infra/jobs/stages';
import { steppedJob } from '#server/infra/jobs/steps';

// A change to an ad reaches its conversations, and those of the other offers that hold it.

type AdNews = Pick<Happening, 'kind' | 'reason' | 'price'>;

const PARTIES_FIELDS = ['adId', 'sellerId', 'buyerId'] as const;

/** It runs in the background, since a popular ad has many conversations. */
export const tellConversations = steppedJob<{ adIds: number[]; news: AdNews; at: number }>(
  'tell an ad’s conversations',
  ({ adIds, news, at }) =>
    adIds.flatMap(adId => [
      allRows({
        rows: ({ db }) =>
          db
            .selectFrom('conversations')
            .select(['id', 'id as conversationId', ...PARTIES_FIELDS])
            .select(({ ref }) =>
              blockedEitherWay(ref('conversations.sellerId'), ref('conversations.buyerId')).as('isBlocked'),
            )
            .select(({ ref }) =>
              selectSteps(db, ref('conversations.buyerId'), ref('conversations.id'))
                .select(step => step.fn.coalesce('activity.reason', 'activity.kind').as('what'))
                .limit(1)
                .as('lastStep'),
            )
            .where('adId', '=', adId),
        order: 'conversations.buyerId',
        act(context, conversations) {
          // Where an offer has ended with the ad, its line says so already.
          const sayingSo: unknown[] = news.reason
            ? [news.reason, 'soldElsewhere', 'confirmed', 'completed', 'unopposed']
            : [];
          const told = conversations.filter(each => !each.isBlocked && !sayingSo.includes(each.lastStep));
          return tellParties(context, told, { ...news, createdAt: at, actor: 'seller', isQuiet: true });
        },
      }),
      allRows({
        rows: ({ db, now }) =>
          db
            .selectFrom('offers')
            .select(['id', 'conversationId', ...PARTIES_FIELDS])
            .where('id', 'in', db.selectFrom('offerItems').select('offerId').where('offerItems.adId', '=', adId))
            .where('offers.adId', '!=', adId)
            .where(isWaiting(now())),
        order: 'offers.id',
        act: (context, offers) => tellParties(context, offers, { kind: 'changed', actor: 'buyer', isQuiet: true }),
      }),
    ]),
);

export async function tellOfAds(context: Transaction, adIds: number[], news: AdNews): Promise<void> {
  const { db, now } = context;
  const { or, exists } = expressionBuilder<Tables, never>();
  const talks = db.selectFrom('conversations').select('id').where('adId', 'in', adIds);
  const items = db.selectFrom('offerItems').select('id').where('adId', 'in', adIds);
  if (await holds(db, or([exists(talks), exists(items)])))
    await queueJobs(context, tellConversations, [
      { payload: { adIds, news, at: now() }, sequence: `ad news ${adIds[0]}` },
    ]);
}
