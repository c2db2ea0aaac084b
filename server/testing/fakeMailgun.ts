import { startFakeService } from './fakeService';

interface FakeMailgun {
  /** The settings that point a server at it. */
  env: Record<string, string>;
  isDown: boolean;
  /** An address that it refuses for good. */
  refuses?: string;
  /** It takes a message at once, and says so only after this. */
  answersAfter?: Promise<unknown>;
  /** The form fields of the messages that it accepted. */
  taken: Record<string, string>[];
}

/** A stand-in for Mailgun, fresh for each test of a Jest file. */
export function mailgunForEachTest(): FakeMailgun {
  const mailgun = {} as FakeMailgun;
  let close: () => void;
  beforeEach(async () => {
    const service = await startFakeService(async ({ body }) => {
      if (mailgun.isDown) return { status: 500, body: { message: 'Oops' } };
      const parts = [...body.matchAll(/name="([^"]+)"\r\n\r\n([^]*?)\r\n--/g)];
      const fields = Object.fromEntries(parts.map(([, name, value]) => [name, value]));
      if (fields.to === mailgun.refuses)
        return { status: 400, body: { message: 'to parameter is not a valid address' } };
      mailgun.taken.push(fields);
      await mailgun.answersAfter;
      return { body: { message: 'Queued' } };
    });
    close = service.close;
    const env = {
      MAILGUN_API_KEY: 'key',
      MAILGUN_DOMAIN: 'mg.example.com',
      MAILGUN_URL: service.url,
      PUBLIC_URL: 'https://games.example',
    };
    Object.assign(mailgun, { env, isDown: false, refuses: undefined, answersAfter: undefined, taken: [] });
  });
  afterEach(() => close());
  return mailgun;
}
