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

/** A mail service's answer may quote the request, and no address, code or link may reach the log. */
export function forTheLog(answer: string): string {
  return answer
    .replace(/\S*(@|:\/\/)\S*|\d{6}/g, '***')
    .replace(/\s+/g, ' ')
    .slice(0, 300);
}
