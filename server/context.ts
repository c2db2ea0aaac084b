import type { Translator } from '#src/utils/text/translator';
import type { Db } from './infra/db/schema';
import type { Transport } from './infra/mail/transport';
import type { FileStore } from './infra/storage/fileStore';
import type { Settings } from './settings';

export interface Context {
  db: Db;
  settings: Settings;
  now: () => number;
  /** In the caller's language, or else the marketplace's. Mail takes its reader's instead. */
  t: Translator;
  /** Writes one line for the operator. Never give it an address, a token, a position or a sign-in code. */
  log: (line: string) => void;
  /** Where members open the app, for links in mail. */
  publicUrl: () => string;
  photoStore: FileStore;
  /** For mail jobs alone: a feature queues its mail. */
  sendMail: Transport;
  /** Tells the worker not to wait for its next round. */
  jobsQueued: () => void;
  /** Awaited between the steps of long work. It lets others run, and rejects once nobody wants the result. */
  pause: () => Promise<void>;
  /** Set for a member's request. Each of its transactions begins with it, since an account can go while a request waits. */
  checkCaller?: (db: Db) => Promise<void>;
}
