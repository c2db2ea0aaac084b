// What anyone may know of a member. The server serialises by these schemas, so nothing else can leak.
import * as z from 'zod';
import { PARTIES } from '#src/utils/rules/ad/adTerms';

/** What others go by. Only the latest rating from each person counts. */
export const standingView = z.object({
  deals: z.number(),
  ratings: z.object({ positive: z.number(), negative: z.number() }),
});
export type Standing = z.output<typeof standingView>;

export const memberView = standingView.extend({
  id: z.string(),
  displayName: z.string(),
  town: z.string().nullable(),
  createdAt: z.string(),
  /** False while only the member can see the page. */
  isPublic: z.boolean(),
  /** By the viewer. */
  isBlocked: z.boolean(),
});
export type Member = z.output<typeof memberView>;

/** For its maker alone. The `id` is the blocked member's. */
export const blockView = memberView.pick({ id: true, displayName: true }).extend({ blockedAt: z.string() });
export type Block = z.output<typeof blockView>;

export const ratingView = z.object({
  id: z.string(),
  positive: z.boolean(),
  text: z.string(),
  createdAt: z.string(),
  /** Null once their account is deleted. */
  raterId: z.string().nullable(),
  raterName: z.string(),
  raterRole: z.enum(PARTIES),
  completed: z.boolean(),
  calledOff: z.boolean(),
});
export type Rating = z.output<typeof ratingView>;
