import type { ServerResponse } from 'node:http';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '#server/context';
import { Refusal } from '#server/infra/errors';
import { bearerToken, callerCheck, type CallerById } from './access';
import { isUnnamed, networkOf } from './clients';
import { translatorOf } from './language';
import { Pacer, type Account, type End } from './Pacer';

declare module 'fastify' {
  interface FastifyRequest {
    visit: Visit | null;
    reply: FastifyReply | null;
  }
}

/** The long work of all who cannot be told apart shares one account. */
const UNNAMED = '';

/** One request's use of its client's account. */
class Visit {
  private end: End | undefined;

  constructor(
    private readonly account: Account,
    private readonly response: ServerResponse,
  ) {
    response.once('close', () => this.end?.());
  }

  begin(done: (refusal?: Refusal) => void): void {
    this.account.admit(end => done(this.takeTurn(end)));
  }

  /** For an answer that stays open and idle, which must not count as its client's work. */
  leave(): void {
    this.end?.();
  }

  async pause(): Promise<void> {
    this.end?.();
    const refusal = this.takeTurn(await this.account.nextStep());
    if (refusal) throw refusal;
  }

  private takeTurn(end: End): Refusal | undefined {
    this.end = end;
    if (!this.response.destroyed) return;
    end();
    // Nginx's status for this. Only the request log gets to see it.
    return new Refusal(499, 'refusal.clientGone');
  }
}

/** Paces each request, and gives it its `context`. */
export function provideContext(app: FastifyInstance, context: Context, readCaller: CallerById): void {
  const pacer = new Pacer();
  app.decorateRequest('visit', null);
  app.decorateRequest('reply', null);

  app.addHook('onRequest', (request, reply, done) => {
    const client = isUnnamed(request, context.settings) ? bearerToken(request) || null : networkOf(request);
    pacer.see(client);
    request.reply = reply;
    if (client === null) return done();
    const account = pacer.accountOf(client);
    if (account.isOverrun) return done(new Refusal(429, 'refusal.tooManyAtOnce'));
    (request.visit = new Visit(account, reply.raw)).begin(done);
  });

  app.decorateRequest('context', {
    getter(this: FastifyRequest): Context {
      return {
        ...context,
        t: translatorOf(this, context.settings),
        pause: () => (this.visit ??= new Visit(pacer.accountOf(UNNAMED), (this.reply as FastifyReply).raw)).pause(),
        checkCaller: this.memberId ? callerCheck(this, readCaller) : undefined,
      };
    },
  });
}
