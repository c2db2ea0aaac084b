import type { Row } from '#server/infra/db/schema';

export interface Message {
  recipient: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
  /** The addresses of other people whom the message names, so that a saved copy can be erased with their account. */
  mentions?: string[];
}

export type Mail = Message & Pick<Row<'jobs'>, 'id' | 'createdAt'>;
export type Transport = (mail: Mail) => Promise<void>;
