import { startFakeService } from './fakeService';

interface FakeMailgun {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  isDown: boolean;
  /** The messages that it accepted. */
  taken: { to: string; subject: string; text: string }[];
}

/** A stand-in for Mailgun, fresh for each test of a Jest file. */
export function mailgunForEachTest(): FakeMailgun {
  const mailgun = {} as FakeMailgun;
  let close: () => void;
  beforeEach(async () => {
    const service = await startFakeService(({ body }) => {
      if (mailgun.isDown) return { status: 500, body: { message: 'Oops' } };
      const field = (name: string): string => new RegExp(`name="${name}"\r\n\r\n([^]*?)\r\n--`).exec(body)![1];
      mailgun.taken.push({ to: field('to'), subject: field('subject'), text: field('text') });
      return { body: { message: 'Queued' } };
    });
    close = service.close;
    const env = { MAILGUN_API_KEY: 'key', MAILGUN_DOMAIN: 'mg.example.com', MAILGUN_URL: service.url };
    Object.assign(mailgun, { env, isDown: false, taken: [] });
  });
  afterEach(() => close());
  return mailgun;
}
