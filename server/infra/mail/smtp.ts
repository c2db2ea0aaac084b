import { createTransport, type Transporter } from 'nodemailer';
import { FinalFailure } from '#server/infra/jobs/job';
import type { SmtpSettings } from '#server/settings';
import { forTheLog, type Transport } from './transport';

interface SmtpError extends Error {
  responseCode?: number;
  command?: string;
}

function connect({ url }: SmtpSettings, timeout: number): Transporter {
  const { hostname, password } = new URL(url);
  const isLocal = /^(localhost|127\.[\d.]+|\[::1\])$/.test(hostname);
  return createTransport({
    url,
    // Otherwise anyone on the way could make it send the password in the clear.
    requireTLS: password !== '' && !isLocal,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: 3 * timeout,
  });
}

export function smtpTransport(settings: SmtpSettings, timeout: number = 10_000): Transport {
  const transporter = connect(settings, timeout);
  return async ({ recipient, subject, text, html, headers }) => {
    const to = { name: '', address: recipient };
    await transporter.sendMail({ from: settings.from, to, subject, text, html, headers }).catch((error: SmtpError) => {
      throw failureOf(error);
    });
  };
}

/** Connects and signs in, and sends nothing. */
export async function trySmtp(settings: SmtpSettings): Promise<void> {
  await connect(settings, 10_000)
    .verify()
    .catch((error: SmtpError) => {
      throw failureOf(error);
    });
}

function failureOf({ responseCode = 0, command = '', message }: SmtpError): Error {
  // A refusal of the sender, the password or relaying (5.7.x) lasts until the operator mends it.
  const isAboutMessage =
    responseCode >= 550 &&
    ['RCPT TO', 'DATA'].includes(command) &&
    !/5\.7\.\d|relay|limit|quota|authenticat/i.test(message);
  return new (isAboutMessage ? FinalFailure : Error)(`The server at SMTP_URL failed (${forTheLog(message)})`);
}
