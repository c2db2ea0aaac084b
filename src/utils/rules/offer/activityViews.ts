import * as z from 'zod';
import type { Catalogue } from '#src/utils/text/keys';

/** Steps that the clock takes. `stalled` is for whoever waits for the one who is `reminded`, and `unopposed` completes a deal. */
export const REMINDER_KINDS = ['meetingSoon', 'reminded', 'stalled', 'unopposed'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const HANDOVER_KINDS = [
  'meetingProposed',
  'meetingAgreed',
  'addressGiven',
  'shipped',
  'confirmed',
  'disputed',
  ...REMINDER_KINDS,
] as const;

/** What a conversation shows as a line or a card, beside its messages. */
export const STEP_KINDS = [
  'offered',
  'countered',
  'accepted',
  'declined',
  'withdrawn',
  'calledOff',
  'completed',
  'priceChanged',
  'adEnded',
  ...HANDOVER_KINDS,
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

/** `changed` is no news. It only has open apps read a conversation and the badges again. */
export const ACTIVITY_KINDS = [...STEP_KINDS, 'message', 'alert', 'changed'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** Why an offer has ended although nobody answered it. Rows store these. */
export type EndReason = keyof Catalogue['ending'];

const optionalId = z.string().nullable();

/** Something that happened to a member, or that they did. */
export const activityView = z.object({
  id: z.string(),
  kind: z.enum(ACTIVITY_KINDS),
  createdAt: z.string(),
  seen: z.boolean(),
  isMine: z.boolean(),
  conversationId: optionalId,
  adId: optionalId,
  offerId: optionalId,
  messageId: optionalId,
  reason: z.string().nullable(),
  /** An ad's new one. */
  price: z.number().nullable(),
});
export type Activity = z.output<typeof activityView>;

/** The lists whose news the Wishlist tab counts. */
export const WISH_LISTS = ['alerts', 'swaps'] as const;
export type WishList = (typeof WISH_LISTS)[number];

export const LIVE_PATH = '/me/events';
/** The stream says something at least this often, so that an app can tell a quiet one from a broken one. */
export const HEARTBEAT_MS = 20_000;
