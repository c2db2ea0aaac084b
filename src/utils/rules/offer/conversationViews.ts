import * as z from 'zod';
import { AD_STATUSES } from '#src/utils/rules/ad/adStates';
import { PARTIES } from '#src/utils/rules/ad/adTerms';
import { cardView, photoView } from '#src/utils/rules/ad/cardViews';
import { idField, saying, textField } from '#src/utils/rules/core/fields';
import { LIMITS } from '#src/utils/rules/core/limits';
import { cleanText } from '#src/utils/rules/core/text';
import { standingView } from '#src/utils/rules/member/memberViews';
import { activityView } from './activityViews';
import { offerView } from './offerViews';

export const chatMessageInput = z
  .object({
    text: textField(LIMITS.chatMessageLength, cleanText).default(''),
    photoId: z.string(saying('invalid.photoId')).max(64, saying('invalid.photoId')).nullish(),
  })
  .refine(({ text, photoId }) => text || photoId, { path: ['text'], message: saying('invalid.message') });

export const chatMessageView = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  text: z.string(),
  /** Its addresses need the token of one of the two parties. */
  photo: photoView.nullable(),
  createdAt: z.string(),
  /** For its sender alone: the `Idempotency-Key` that it was sent with. */
  key: z.string().nullable(),
});
export type ChatMessage = z.output<typeof chatMessageView>;

export const conversationSummaryView = z.object({
  id: z.string(),
  adId: z.string(),
  role: z.enum(PARTIES),
  /** Null once their account is deleted. */
  otherId: z.string().nullable(),
  otherName: z.string(),
  ad: cardView.extend({ status: z.enum(AD_STATUSES) }),
  /** How many messages the member has not seen. */
  unread: z.number(),
  lastMessage: chatMessageView.nullable(),
});
export type ConversationSummary = z.output<typeof conversationSummaryView>;

export const conversationView = conversationSummaryView.extend({
  otherStanding: standingView,
  /** By the viewer. */
  isOtherBlocked: z.boolean(),
  /** False once the other's account is deleted and their messages are erased. */
  canReport: z.boolean(),
  /** Why no message can be sent, if so. */
  closedBecause: z.string().nullable(),
  /** This buyer's latest offers on the ad, newest first. */
  offers: z.array(offerView),
  /** The latest, newest first. */
  steps: z.array(activityView),
});
export type Conversation = z.output<typeof conversationView>;

/** A conversation as a row of Offers, with its latest offer and step. */
export const negotiationView = conversationSummaryView.extend({
  offer: offerView.nullable(),
  step: activityView.nullable(),
  hasUnseen: z.boolean(),
  /** The list runs from the highest down, and among equals by id. */
  rank: z.number(),
});
export type Negotiation = z.output<typeof negotiationView>;

/** The newest message and step that were on the screen. */
export const seenInput = z.object({
  messageId: idField('invalid.value').nullish(),
  stepId: idField('invalid.value').nullish(),
});
