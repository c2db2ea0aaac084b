import type { RouteOptions } from 'fastify';
import { buildApp } from '../app';
import type { Context } from '../context';
import { mergeGames } from '../features/catalogue/merge';
import { STARTER_GAMES } from '../features/catalogue/starterGames';
import { parsePostcodes } from '../features/places/geonames';
import { importPostcodes } from '../features/places/merge';
import { openDatabase } from '../infra/db/open';
import { deliverNext, type Mail } from '../infra/mail/outbox';
import { readSettings } from '../settings';
import { Caller, type Marketplace } from './client';
import { POSTCODES } from './fixtures';

export interface InMemoryMarketplace extends Marketplace {
  context: Context;
  routes: RouteOptions[];
  logs: string[];
  /** Moves the server's clock forward. */
  wait: (ms: number) => void;
  /** Empties the outbox, and returns what was in it. */
  takeMail: () => Promise<Mail[]>;
  close: () => Promise<void>;
}

/** The real server on an in-memory database, with the starter catalogue and a few postcodes. */
export async function startInMemory({ demo = false, env = {} } = {}): Promise<InMemoryMarketplace> {
  const db = await openDatabase(':memory:');
  await mergeGames(db, STARTER_GAMES);
  await importPostcodes(db, parsePostcodes(POSTCODES));

  let now = Date.now();
  const logs: string[] = [];
  const routes: RouteOptions[] = [];
  const context: Context = {
    db,
    settings: readSettings(env, { demo }),
    now: () => now,
    log: line => logs.push(line),
    publicUrl: () => 'https://games.example',
    mailQueued: () => {},
  };
  const app = await buildApp(context, { onRoute: route => routes.push(route) });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function take(kind: Mail['kind']): Promise<Mail[]> {
    const sent: Mail[] = [];
    while (await deliverNext(context, kind, async mail => void sent.push(mail)));
    return sent;
  }

  return {
    url,
    context,
    routes,
    logs,
    visitor: new Caller(url),
    wait: ms => void (now += ms),
    takeMail: () => take('offer'),
    codeFor: async email =>
      (await take('code')).findLast(mail => mail.recipient === email)?.subject.slice(0, 6) ?? 'no code was sent',
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await db.destroy();
    },
  };
}
