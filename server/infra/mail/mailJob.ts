import type { Context } from '#server/context';
import type { Job } from '#server/infra/jobs/job';
import type { Message } from './transport';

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

/** A mail's text, from those of its paragraphs that apply. */
export function paragraphs(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n\n');
}
