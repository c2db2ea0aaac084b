import type { Phrase } from '#src/utils/text/phrase';

export type PhotoSource = 'camera' | 'library';

/** A picture that is still on the device. */
export interface LocalPhoto {
  uri: string;
  bytes: number;
}

/** What to attach to the upload, or why trying would not help. */
export type PreparedPhoto = { part: Blob } | { refusal: Phrase };
