import * as z from 'zod';
import { saying } from '#src/utils/rules/core/fields';

const BAD = saying('invalid.pushDevice');
const base64 = (length: number): z.ZodString => z.string(BAD).regex(new RegExp(`^[\\w-]{${length}}=*$`), BAD);

/** A browser's subscription as it writes it, or a phone's FCM token. */
export const pushInput = z
  .object({
    endpoint: z.url(BAD).max(2_000, BAD).optional(),
    keys: z.object({ p256dh: base64(87), auth: base64(22) }, BAD).optional(),
    token: z
      .string(BAD)
      .regex(/^[\w:.-]{1,2000}$/, BAD)
      .optional(),
  })
  .refine(({ endpoint, keys, token }) => (token ? !endpoint : endpoint && keys), { path: ['endpoint'], message: BAD });
export type PushInput = z.output<typeof pushInput>;

/** What a device is sent. It holds no member's message. */
export interface PushNotice {
  title: string;
  body: string;
  /** Of the screen that a tap opens. */
  path: string;
  /** A later notice with the same tag replaces this one. */
  tag: string;
}
