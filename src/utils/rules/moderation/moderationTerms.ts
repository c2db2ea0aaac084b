export const ROLES = ['member', 'moderator'] as const;

export const REPORT_KINDS = ['ad', 'member', 'conversation'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = {
  fake: 'Scam or fake',
  wrong_game: 'Wrong game',
  offensive: 'Offensive',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;
export const REPORT_REASON_IDS = Object.keys(REPORT_REASONS) as ReportReason[];

export const CASE_STATUSES = ['open', 'actioned', 'dismissed'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

export const MODERATION_ACTIONS = {
  hide: 'Hid an ad',
  restore: 'Restored an ad',
  dismiss: 'Dismissed a report',
  suspend: 'Suspended a member',
  reinstate: 'Reinstated a member',
  confirmGame: 'Confirmed a game',
  mergeGame: 'Merged a game',
  rejectGame: 'Rejected a game',
  addModerator: 'Added a moderator',
  removeModerator: 'Removed a moderator',
} as const;
export type ModerationAction = keyof typeof MODERATION_ACTIONS;
export const MODERATION_ACTION_IDS = Object.keys(MODERATION_ACTIONS) as ModerationAction[];

/** Six months: how long the Digital Services Act gives a member to object. */
export const OBJECTION_DAYS = 183;

/** How long after a suspended account is deleted a hash of its address still carries the suspension. */
export const SUSPENSION_KEPT_DAYS = 730;
