// Copies of what is reported, which no later edit or deletion reaches.
import { selectCards, toCardFrom } from '#server/features/ads/cards';
import { shownName } from '#server/features/members/standing';
import { photoLinks } from '#server/features/photos/store';
import { splitList, type Db, type Row } from '#server/infra/db/schema';
import { idsOf } from '#server/infra/jobs/stages';
import { LIMITS } from '#src/utils/rules/core/limits';
import type { Evidence } from '#src/utils/rules/moderation/moderationViews';
import { translatorFor, type Translator } from '#src/utils/text/translator';

type Messages = Evidence['messages'];

/** Reporting again adds to a conversation's copy, up to this many messages. */
const MOST_MESSAGES = 2 * LIMITS.reportedMessages;

/** With a name for a member who had left before they were reported. */
export function readEvidence(t: Translator, stored: string | null): Evidence | null {
  const evidence = parseEvidence(stored);
  return evidence && { ...evidence, displayName: shownName(t, evidence.displayName) };
}

export function parseEvidence(stored: string | null): Evidence | null {
  return stored === null ? null : (JSON.parse(stored) as Evidence);
}

export function photosIn({ ad, messages }: Evidence): string[] {
  return idsOf([...(ad?.gallery ?? []), ...messages.flatMap(message => message.photo ?? [])]);
}

export async function copyEvidence(
  db: Db,
  memberId: number,
  adId: number | null,
  messages: Messages = [],
): Promise<Evidence> {
  const member = await db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  return { displayName: member.displayName ?? '', ad: adId ? await copyAd(db, adId) : null, messages };
}

async function copyAd(db: Db, id: number): Promise<Evidence['ad']> {
  const row = await selectCards(db)
    .select(['ads.description', 'lat', 'lng'])
    .where('ads.id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...toCardFrom(translatorFor('en'), null, row),
    description: row.description,
    gallery: splitList(row.photoIds).map(photoLinks),
  };
}

/** The latest of a conversation's messages, with those that came with its offers. */
export async function copyMessages(db: Db, conversation: Row<'conversations'>, reportedId: number): Promise<Messages> {
  const messages = await db
    .selectFrom('messages')
    .select(['senderId', 'text', 'photoId', 'createdAt'])
    .where('conversationId', '=', conversation.id)
    .orderBy('id', 'desc')
    .limit(LIMITS.reportedMessages)
    .execute();
  const offers = await db
    .selectFrom('offers')
    .select(['proposedBy', 'message', 'createdAt'])
    .where('adId', '=', conversation.adId)
    .where('buyerId', '=', conversation.buyerId)
    .where('message', '!=', '')
    .orderBy('id', 'desc')
    .limit(LIMITS.reportedMessages)
    .execute();
  const withOffers = offers.map(({ proposedBy, message, createdAt }) => ({
    senderId: conversation[`${proposedBy}Id`],
    text: message,
    photoId: null,
    createdAt,
  }));
  return [...withOffers.reverse(), ...messages.reverse()]
    .sort((a, b) => a.createdAt - b.createdAt)
    .slice(-LIMITS.reportedMessages)
    .map(({ senderId, text, photoId, createdAt }) => ({
      ...(photoId && { photo: photoLinks(photoId) }),
      isByReported: senderId === reportedId,
      text,
      createdAt: new Date(createdAt).toISOString(),
    }));
}

/** The earlier copy, with what has been written since. Nothing that it had is lost. */
export function withLaterMessages(earlier: Evidence, { messages }: Evidence): Evidence {
  const copiedUpTo = earlier.messages.at(-1)?.createdAt ?? '';
  const later = messages.filter(message => message.createdAt > copiedUpTo);
  return { ...earlier, messages: [...earlier.messages, ...later].slice(0, MOST_MESSAGES) };
}
