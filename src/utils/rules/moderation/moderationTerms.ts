export const ROLES = ['member', 'moderator'] as const;

export const REPORT_KINDS = ['ad', 'member', 'conversation', 'rating'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** An `edit` is no complaint, but a later version of a reported ad. */
export const REPORT_SOURCES = ['member', 'visitor', 'automatic', 'edit'] as const;
export type ReportSource = (typeof REPORT_SOURCES)[number];

export const REPORT_REASON_IDS = ['fake', 'wrong_game', 'offensive', 'other'] as const;
export type ReportReason = (typeof REPORT_REASON_IDS)[number];

/** The usual reasons for a restriction. A moderator picks them, and the member reads them in their own language. */
export const GROUNDS = [
  'fakeAd',
  'wrongGame',
  'offensiveAd',
  'cheating',
  'abuse',
  'spam',
  'notAGame',
  'offensiveTitle',
  'personalData',
  'offensiveRating',
  'illegalGame',
] as const;
export type Ground = (typeof GROUNDS)[number];

export const CASE_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const MODERATION_ACTION_IDS = [
  'hide',
  'restore',
  'dismiss',
  'suspend',
  'reinstate',
  'confirmGame',
  'mergeGame',
  'splitGame',
  'removePicture',
  'rejectGame',
  'barGame',
  'unbarGame',
  'hideRating',
  'restoreRating',
  'addModerator',
  'removeModerator',
] as const;
export type ModerationAction = (typeof MODERATION_ACTION_IDS)[number];

/** Their reason is for the member. That of any other action is a note among moderators, which may name a reporter. */
export const RESTRICTIONS: ModerationAction[] = ['hide', 'suspend', 'rejectGame', 'hideRating'];

/** Six months: how long the Digital Services Act gives a member to object. */
export const OBJECTION_DAYS = 183;

/** How long after a suspended account is deleted a hash of its address still carries the suspension. */
export const SUSPENSION_KEPT_DAYS = 730;

/** How long the other side of a conversation can still read and report what a deleted member wrote. */
export const WORDS_KEPT_DAYS = 30;
