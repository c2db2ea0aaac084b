// What the server sends about reports. All but the first are for moderators alone.
import * as z from 'zod';
import { AD_STATUSES } from '#src/utils/rules/ad/adStates';
import { cardView, photoView } from '#src/utils/rules/ad/cardViews';
import { PLATFORM_IDS } from '#src/utils/rules/game/platforms';
import { standingView } from '#src/utils/rules/member/memberViews';
import {
  CASE_STATUSES,
  MODERATION_ACTION_IDS,
  REPORT_KINDS,
  REPORT_REASON_IDS,
  REPORT_SOURCES,
} from './moderationTerms';

const text = z.string();
const optionalText = z.string().nullable();

export const receiptView = z.object({ id: text, message: text });
export type Receipt = z.output<typeof receiptView>;

/** What was reported, as it was then. */
export const evidenceView = z.object({
  displayName: text,
  ad: cardView.extend({ description: text, gallery: z.array(photoView) }).nullable(),
  /** Oldest first. */
  messages: z.array(z.object({ isByReported: z.boolean(), text, photo: photoView.nullish(), createdAt: text })),
  rating: z.object({ positive: z.boolean(), text }).optional(),
});
export type Evidence = z.output<typeof evidenceView>;

export const logEntryView = z.object({
  id: text,
  action: z.enum(MODERATION_ACTION_IDS),
  /** Null for the operator's commands. */
  moderatorName: optionalText,
  memberId: optionalText,
  memberName: optionalText,
  adId: optionalText,
  gameId: optionalText,
  ratingId: optionalText,
  /** Of the ad or the game. */
  title: optionalText,
  reportId: optionalText,
  reason: text,
  at: text,
  /** What it took away is still away, and can be given back. */
  canUndo: z.boolean(),
});
export type LogEntry = z.output<typeof logEntryView>;

/** The reports on one subject. Its `id` is the first one's, and any of their ids names it. */
export const caseSummaryView = z.object({
  id: text,
  kind: z.enum(REPORT_KINDS),
  status: z.enum(CASE_STATUSES),
  adId: text.optional(),
  conversationId: text.optional(),
  ratingId: text.optional(),
  memberId: text,
  memberName: text,
  /** The ad's, as it was first reported. */
  title: optionalText,
  reportCount: z.number(),
  /** Of the first report. */
  reason: z.enum(REPORT_REASON_IDS),
  note: text,
  createdAt: text,
});
export type CaseSummary = z.output<typeof caseSummaryView>;

export const reportView = z.object({
  id: text,
  reason: z.enum(REPORT_REASON_IDS),
  note: text,
  source: z.enum(REPORT_SOURCES),
  /** False for an edit, and for a reporter's further note. */
  isCounted: z.boolean(),
  reporterName: optionalText,
  createdAt: text,
  /** Null once erased. */
  evidence: evidenceView.nullable(),
});
export type Report = z.output<typeof reportView>;

export const caseView = caseSummaryView.extend({
  /** The ad's status now, if the case has an ad. */
  adStatus: z.enum(AD_STATUSES).nullable(),
  /** Only its seller’s suspension keeps the ad down, so it comes back with them. */
  isAdHiddenWithSeller: z.boolean(),
  /** Null unless the case is about a rating that still exists. */
  isRatingRemoved: z.boolean().nullable(),
  member: standingView.extend({
    createdAt: text,
    isDeleted: z.boolean(),
    isSuspended: z.boolean(),
    /** The account is deleted, and nothing is left by which a suspension could meet them. */
    isForgotten: z.boolean(),
    activeAds: z.number(),
    /** How many other cases are or were about the member. */
    otherCases: z.number(),
    /** The latest things that moderators did to them. */
    history: z.array(logEntryView),
  }),
});
export type Case = z.output<typeof caseView>;

/** A title that members asked for, or listed anyway. */
export const gameLineView = z.object({
  key: text,
  title: text,
  platformId: z.enum(PLATFORM_IDS).nullable(),
  members: z.number(),
  /** The provisional game, and how many active ads it has. */
  gameId: optionalText,
  ads: z.number(),
  /** The first few of them. */
  someAds: z.array(z.object({ id: text, thumbnailUrl: optionalText })),
});
export type GameLine = z.output<typeof gameLineView>;

/** What a marketplace needs before it opens. */
export const OPENING_NEEDS = ['address', 'mail', 'operator', 'moderator', 'postcodes', 'catalogue'] as const;
export type OpeningNeed = (typeof OPENING_NEEDS)[number];

/** Seven days each, the oldest first. The last ends now. */
export const weeksView = z.object({
  items: z.array(z.object({ from: text, ads: z.number(), deals: z.number(), members: z.number() })),
});
export type Weeks = z.output<typeof weeksView>;

export const summaryView = z.object({
  missing: z.array(z.enum(OPENING_NEEDS)),
  members: z.number(),
  activeAds: z.number(),
  deals: z.number(),
  /** Subjects, not single reports. */
  openReports: z.number(),
  /** Mail that has failed and is being tried again. */
  failingMail: z.number(),
});
export type Summary = z.output<typeof summaryView>;
