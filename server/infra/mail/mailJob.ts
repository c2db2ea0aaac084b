import type { Context } from '../../context';
import type { Job, JobRow } from '../jobs/job';

export interface Message {
  recipient: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
  /** The addresses of other people whom the message names, so that a saved copy can be erased with their account. */
  mentions?: string[];
}

export type Mail = Message & Pick<JobRow, 'id' | 'createdAt'>;
export type Transport = (mail: Mail) => Promise<void>;

interface MailKind<Payload> extends Omit<Job<Payload>, 'run' | 'every'> {
  lifetime: number;
  /** Called at the time of sending, so the queue holds ids and no personal data. Null skips a mail that is no longer due. */
  compose: (context: Context, payload: Payload) => Promise<Message | null>;
}

/** A job whose outcome is `done` once the mail service has taken its message. */
export function mailJob<Payload>({ compose, ...job }: MailKind<Payload>): Job<Payload> {
  return {
    ...job,
    async run(context, payload, { id, createdAt }) {
      const message = await compose(context, payload);
      return message ? context.sendMail({ ...message, id, createdAt }) : 'skipped';
    },
  };
}
