import type { Db } from './infra/db/open';
import type { Settings } from './settings';

export interface Context {
  db: Db;
  settings: Settings;
  now: () => number;
  /** Writes one line for the operator. Never give it a token, a position or a sign-in code. */
  log: (line: string) => void;
  /** Where members open the app, for links in mail. */
  publicUrl: () => string;
  /** Tells the mail worker not to wait for its next round. */
  mailQueued: () => void;
}
