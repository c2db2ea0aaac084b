import Mailgun from 'mailgun.js';
import { FinalFailure, type Transport } from './outbox';

export interface MailgunSettings {
  key: string;
  domain: string;
  url: string;
}

export function mailgunTransport({ key, domain, url }: MailgunSettings, timeout: number = 10_000): Transport {
  const client = new Mailgun(FormData).client({ username: 'api', key, url, timeout });
  return async ({ recipient, subject, text }) => {
    try {
      await client.messages.create(domain, {
        from: `Game Classifieds <no-reply@${domain}>`,
        to: recipient,
        subject,
        text,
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
  // An answer may quote the request, and a sign-in code must not reach the log.
  const cause = `${message}: ${details}`.replace(/\d{6}/g, '******').slice(0, 300);
  // The client reports a time-out or a lost connection as a 400 whose message is the system's error code.
  if (/^E[A-Z_]+$/.test(message ?? '')) return new Error(`Mailgun did not answer (${cause})`);
  const Failure = status >= 400 && status < 500 && status !== 429 ? FinalFailure : Error;
  return new Failure(`Mailgun answered ${status} (${cause})`);
}
