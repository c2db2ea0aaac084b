import * as z from 'zod';
import { messageView } from '#src/utils/rules/core/siteViews';
import { ROLES } from '#src/utils/rules/moderation/moderationTerms';

export const userView = z.object({
  id: z.string(),
  email: z.string(),
  contactEmail: z.string(),
  displayName: z.string().nullable(),
  placeId: z.string().nullable(),
  country: z.string().nullable(),
  postcode: z.string().nullable(),
  town: z.string().nullable(),
  // The defaults are for a profile that an earlier release stored on a device.

  emailAlerts: z.boolean().default(false),
  /** Whether the member has ever said yes or no to alerts. */
  alertsAnswered: z.boolean().default(false),
  /** About deals and messages, and about wishes, on each device that allows it. */
  pushDeals: z.boolean().default(true),
  pushWishes: z.boolean().default(true),
  /** Of the member's mail. */
  language: z.string().default('en'),
  /** The member has picked it, so the app speaks it on each of their devices. */
  isLanguageChosen: z.boolean().default(false),
  role: z.enum(ROLES).default('member'),
  suspension: z.object({ reason: z.string(), since: z.string() }).nullable().default(null),
  createdAt: z.string(),
});
export type User = z.output<typeof userView>;

export const codeRequestView = messageView.extend({ requestId: z.string() });
export type CodeRequest = z.output<typeof codeRequestView>;

/** What became of a sign-in mail. A `delayed` one is still being tried. */
export const codeDeliveryView = z.object({ delivery: z.enum(['queued', 'sent', 'delayed', 'failed']) });
export type CodeDelivery = z.output<typeof codeDeliveryView>;
export type Delivery = CodeDelivery['delivery'];

export const sessionView = z.object({ token: z.string(), user: userView });
export type Session = z.output<typeof sessionView>;

export const deviceView = z.object({
  /** Null for the phone app, and where it is not known. */
  browser: z.string().nullable(),
  system: z.string().nullable(),
  createdAt: z.string(),
  seenAt: z.string(),
  isCurrent: z.boolean(),
});
export type Device = z.output<typeof deviceView>;
