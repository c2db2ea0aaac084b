import type { InferResult } from 'kysely';
import type { Context } from '#server/context';
import { selectCards, toCard } from '#server/features/ads/cards';
import { hasBlocked } from '#server/features/members/blocks';
import { shownName, toStanding } from '#server/features/members/standing';
import { isMuted, selectSteps, toActivity } from '#server/features/notifications/activity';
import { loadOffers, selectOffers, toOffer } from '#server/features/offers/read';
import { byId, PAGE_PROBE, splitPage } from '#server/infra/db/paging';
import type { Db } from '#server/infra/db/schema';
import { otherParty, type Party } from '#src/utils/rules/ad/adTerms';
import type { Cursor, Page } from '#src/utils/rules/core/paging';
import type { Conversation, ConversationSummary } from '#src/utils/rules/offer/conversationViews';
import type { Translator } from '#src/utils/text/translator';
import { toMessage } from './history';
import { closedBecause, findSide, roleIn } from './sides';

const SHOWN_OFFERS = 50;
const SHOWN_STEPS = 150;

export function selectSummaries(db: Db, memberId: number) {
  return db
    .selectFrom('conversations as conversation')
    .innerJoin(selectCards(db).select(['status', 'hiddenAt']).as('ad'), 'ad.id', 'conversation.adId')
    .innerJoin('users as other', join =>
      join.on(row =>
        row(
          'other.id',
          '=',
          row.case().when('sellerId', '=', memberId).then(row.ref('buyerId')).else(row.ref('sellerId')).end(),
        ),
      ),
    )
    .leftJoin('messages as last', 'last.id', 'conversation.lastMessageId')
    .selectAll('ad')
    .select(['conversation.id as conversationId', 'sellerId', 'buyerId', 'sellerUnread', 'buyerUnread'])
    .select(['other.email', 'other.displayName', 'lastMessageId'])
    .select(({ ref }) => hasBlocked(ref('other.id'), memberId).as('isBlockedByOther'))
    .select(({ eb, ref }) => eb.parens(isMuted(memberId, ref('other.id'))).as('isMuted'))
    .select(['last.senderId', 'last.text', 'last.photoId', 'last.idempotencyKey', 'last.createdAt as sentAt']);
}

type SummaryRow = InferResult<ReturnType<typeof selectSummaries>>[number];

/** The card shows nothing of an ad that its buyer may no longer open. A deleted ad has lost its words anyway. */
function withheldFromBuyer({ hiddenAt, status, isBlockedByOther }: SummaryRow): Partial<SummaryRow> {
  const words = { edition: null, town: '' };
  if (status === 'paused' && isBlockedByOther)
    return { ...words, photoIds: '', priceMode: 'offers', price: null, minOffer: null };
  return hiddenAt === null ? {} : words;
}

export function toSummary(t: Translator, row: SummaryRow, memberId: number): ConversationSummary {
  const { conversationId, lastMessageId, senderId, text, photoId, idempotencyKey, sentAt } = row;
  const role = roleIn(row, memberId);
  const card = toCard(t, { ...row, ...(role === 'buyer' && withheldFromBuyer(row)) });
  return {
    id: String(conversationId),
    adId: card.id,
    role,
    otherId: row.email === null ? null : String(row[`${otherParty(role)}Id`]),
    otherName: shownName(t, row.displayName),
    ad: { ...card, distanceKm: null, status: row.status },
    unread: row.isMuted ? 0 : row[`${role}Unread`],
    lastMessage:
      lastMessageId === null || senderId === null || text === null || sentAt === null
        ? null
        : toMessage(
            { id: lastMessageId, conversationId, senderId, text, photoId, idempotencyKey, createdAt: sentAt },
            memberId,
          ),
  };
}

export async function readConversation(context: Context, id: number, memberId: number): Promise<Conversation> {
  const { db, t } = context;
  const side = await findSide(context, id, memberId);
  const row = await selectSummaries(db, memberId)
    .select(['other.deals', 'other.goodRatings', 'other.badRatings', 'other.wordsKeptUntil'])
    .select(hasBlocked(memberId, side.otherId).as('isOtherBlocked'))
    .where('conversation.id', '=', id)
    .executeTakeFirstOrThrow();
  const latest = selectOffers(db)
    .where('offer.adId', '=', side.adId)
    .where('offer.buyerId', '=', row.buyerId)
    .orderBy('offer.id', 'desc')
    .limit(SHOWN_OFFERS);
  const offers = await loadOffers(db, latest);
  const steps = await selectSteps(db, memberId, id).selectAll().limit(SHOWN_STEPS).execute();
  return {
    ...toSummary(t, row, memberId),
    otherStanding: toStanding(row.deals, row.goodRatings, row.badRatings),
    isOtherBlocked: Boolean(row.isOtherBlocked),
    canReport: row.email !== null || row.wordsKeptUntil !== null,
    closedBecause: await closedBecause(context, side).then(why => why && context.t(why)),
    offers: offers.map(offer => toOffer(context, offer, memberId)),
    steps: steps.map(toActivity),
  };
}

/** Those that have a message, the latest first. */
export async function listConversations(
  { db, t }: Context,
  memberId: number,
  cursor?: Cursor,
): Promise<Page<ConversationSummary>> {
  // A page from each role's index, so that the cost does not grow with the member's conversations.
  const latestAs = (role: Party) =>
    db
      .selectFrom(
        db
          .selectFrom('conversations')
          .select('id')
          .where(`${role}Id`, '=', memberId)
          .where('lastMessageId', '<', cursor?.id ?? Number.MAX_SAFE_INTEGER)
          .orderBy('lastMessageId', 'desc')
          .limit(PAGE_PROBE)
          .as('latest'),
      )
      .select('id');
  const rows = await selectSummaries(db, memberId)
    .where('conversation.id', 'in', latestAs('seller').unionAll(latestAs('buyer')))
    .orderBy('lastMessageId', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { items, nextCursor } = splitPage(rows, row => byId({ id: row.lastMessageId ?? 0 }));
  return { items: items.map(row => toSummary(t, row, memberId)), nextCursor };
}
