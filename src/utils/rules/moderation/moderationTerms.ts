export const ROLES = ['member', 'moderator'] as const;

export const REPORT_KINDS = ['ad', 'member', 'conversation'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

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
  'rejectGame',
  'addModerator',
  'removeModerator',
] as const;
export type ModerationAction = (typeof MODERATION_ACTION_IDS)[number];

/** Six months: how long the Digital Services Act gives a member to object. */
export const OBJECTION_DAYS = 183;

/** How long after a suspended account is deleted a hash of its address still carries the suspension. */
export const SUSPENSION_KEPT_DAYS = 730;
