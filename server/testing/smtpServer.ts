import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, fresh for each test of a Jest file. `refusals` answer the next recipients. */
export function smtpForEachTest() {
  const smtp = { env: {}, taken: [], refusals: [] };
  let server;
  beforeEach(async () => {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username, password }, _session, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Invalid password')),
      onRcptTo(_address, _session, done) {
        const [responseCode, message] = smtp.refusals.shift() ?? [];
        done(responseCode && Object.assign(new Error(message), { responseCode }));
      },
      onData: (stream, _session, done) => void simpleParser(stream).then(mail => (smtp.taken.push(mail), done())),
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://games:p%40ss@127.0.0.1:${server.server.address().port}`;
    const env = { SMTP_URL, MAIL_FROM: 'hello@games.example', PUBLIC_URL: 'https://games.example' };
    Object.assign(smtp, { env, taken: [], refusals: [] });
  });
  afterEach(() => new Promise(resolve => server.close(resolve)));
  return smtp;
}
