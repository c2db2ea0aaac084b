import * as z from 'zod';

export const messageView = z.object({ message: z.string() });

const bannerView = z.object({ imageUrl: z.string(), linkUrl: z.string(), description: z.string() });
export type OwnBanner = z.output<typeof bannerView>;

export const metaView = z.object({
  siteName: z.string(),
  /** Null for the built-in icon. */
  iconUrl: z.string().nullable(),
  demo: z.boolean(),
  mailInTerminal: z.boolean(),
  banner: bannerView.nullable(),
  termsVersion: z.string(),
  defaultLanguage: z.string(),
  /** What a browser subscribes with, and whether phones can get push. */
  push: z.object({ webKey: z.string(), hasFcm: z.boolean() }),
});
export type Meta = z.output<typeof metaView>;
