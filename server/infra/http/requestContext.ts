import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '#server/context';
import { Refusal } from '#server/infra/errors';
import { bearerToken, type CallerById, callerCheck } from './access';
import { isUnnamed, networkOf } from './clients';
import { type Account, Pacer } from './Pacer';

declare module 'fastify' {
  interface FastifyRequest {
    /** Null where a proxy names no client and the request has no token. */
    account: Account | null;
  }
}

/** Nginx's status for a client that has left. Only the request log gets to see it. */
const clientGone = (): Refusal => new Refusal(499, 'The client has gone');

/** The long work of all who cannot be told apart shares one account. */
const UNNAMED = '';

export function provideContext(app: FastifyInstance, context: Context, readCaller: CallerById): void {
  const pacer = new Pacer();
  app.decorateRequest('account', null);

  app.addHook('onRequest', (request, reply, done) => {
    const client = isUnnamed(request, context.settings) ? bearerToken(request) || null : networkOf(request);
    pacer.see(client);
    if (client === null) return done();
    const account = (request.account = pacer.accountOf(client));
    if (account.isOverrun) return done(new Refusal(429, 'Too many requests at once'));
    account.admit(() => {
      if (!request.socket.destroyed) reply.raw.once('close', () => account.end());
      else account.end();
      done(request.socket.destroyed ? clientGone() : undefined);
    });
  });

  async function pause(request: FastifyRequest): Promise<void> {
    await (request.account ?? pacer.accountOf(UNNAMED)).nextStep();
    if (request.socket.destroyed) throw clientGone();
  }

  app.decorateRequest('context', {
    getter(this: FastifyRequest): Context {
      const checkCaller = this.memberId ? callerCheck(this, readCaller) : undefined;
      return { ...context, pause: () => pause(this), checkCaller };
    },
  });
}
