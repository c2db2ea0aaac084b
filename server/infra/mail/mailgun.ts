import Mailgun from 'mailgun.js';
import { FinalFailure } from '#server/infra/jobs/job';
import type { MailgunSettings } from '#server/settings';
import { forTheLog, type Transport } from './transport';

/** In test mode Mailgun takes a message, and delivers nothing. */
export function mailgunTransport(
  { key, domain, url, from }: MailgunSettings,
  { timeout = 10_000, isTest = false }: { timeout?: number; isTest?: boolean } = {},
): Transport {
  const client = new Mailgun(FormData).client({ username: 'api', key, url, timeout });
  return async ({ recipient, subject, text, html, headers = {} }) => {
    try {
      await client.messages.create(domain, {
        from,
        to: recipient,
        subject,
        text,
        ...(html && { html }),
        ...Object.fromEntries(Object.entries(headers).map(([name, value]) => [`h:${name}`, value])),
        'o:tracking': 'no',
        ...(isTest && { 'o:testmode': 'yes' }),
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
  const cause = forTheLog(`${message}: ${details}`);
  // The client reports a time-out or a lost connection as a 400 whose message is the system's error code.
  if (/^E[A-Z_]+$/.test(message ?? '')) return new Error(`Mailgun did not answer (${cause})`);
  // Any other refusal is about the key, the domain or a limit, and passes or can be mended.
  const isAboutMessage = status === 413 || (status === 400 && !/not allowed to send|limit|sandbox/i.test(cause));
  return new (isAboutMessage ? FinalFailure : Error)(`Mailgun answered ${status} (${cause})`);
}
