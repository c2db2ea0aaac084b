import Mailgun from 'mailgun.js';
import { FinalFailure } from '#server/infra/jobs/job';
import type { MailgunSettings } from '#server/settings';
import type { Transport } from './transport';

export function mailgunTransport({ key, domain, url }: MailgunSettings, timeout: number = 10_000): Transport {
  const client = new Mailgun(FormData).client({ username: 'api', key, url, timeout });
  return async ({ recipient, subject, text, html, headers = {} }) => {
    try {
      await client.messages.create(domain, {
        from: `Game Classifieds <no-reply@${domain}>`,
        to: recipient,
        subject,
        text,
        ...(html && { html }),
        ...Object.fromEntries(Object.entries(headers).map(([name, value]) => [`h:${name}`, value])),
        'o:tracking': 'no',
      });
    } catch (error) {
      throw failureOf(error as MailgunError);
    }
  };
}

interface MailgunError {
  status?: number;
  message?: string;
  details?: string;
}

function failureOf({ status = 0, message, details }: MailgunError): Error {
  // An answer may quote the request, and no address, code or link may reach the log.
  const cause = `${message}: ${details}`.replace(/\S*(@|:\/\/)\S*|\d{6}/g, '***').slice(0, 300);
  // The client reports a time-out or a lost connection as a 400 whose message is the system's error code.
  if (/^E[A-Z_]+$/.test(message ?? '')) return new Error(`Mailgun did not answer (${cause})`);
  // Any other refusal is about the key, the domain or a limit, and passes or can be mended.
  const isAboutMessage = status === 413 || (status === 400 && !/not allowed to send|limit|sandbox/i.test(cause));
  return new (isAboutMessage ? FinalFailure : Error)(`Mailgun answered ${status} (${cause})`);
}
