import * as z from 'zod';
import type { Context } from '#server/context';
import { mergeBatch } from '#server/features/catalogue/merge';
import { readFact, writeFact } from '#server/infra/db/facts';
import { inTransaction } from '#server/infra/db/transaction';
import { UserError } from '#server/infra/errors';
import { emptyTally, type Tally } from '#server/infra/text/tally';
import { count, type Progress } from '#server/infra/text/terminal';
import { HOUR } from '#src/utils/rules/core/time';
import { dropCancelledPorts } from './cancelledPorts';
import type { IgdbClient } from './igdbClient';
import { EDITIONS, GAMES, type IgdbGame, type Listing, toRecord } from './igdbGames';

const PAGE_SIZE = 500;
const QUESTION = [GAMES, EDITIONS].map(({ fields, where }) => `${fields.join(',')} where ${where}`).join('; ');

interface SyncState {
  /** What was asked of IGDB. When a release asks for more, the games that have not changed must be read again too. */
  question?: string;
  /** Unix seconds; games not changed since then are already here. */
  since: number;
  /** A pass that was interrupted. */
  pass?: { startedAt: number; lastId: number };
}

export async function syncIgdb(context: Context, ask: IgdbClient, progress?: Progress): Promise<Tally> {
  const { since, pass: interrupted } = await readState(context);
  if (interrupted) context.log(`Going on after IGDB game ${interrupted.lastId}`);
  // An hour of overlap covers a difference between our clock and IGDB's.
  const pass = interrupted ?? { startedAt: Math.floor((context.now() - HOUR) / 1000), lastId: 0 };
  const tally = emptyTally();
  let [read, dropped] = [0, 0];

  async function store(games: IgdbGame[]): Promise<void> {
    const editions = await readAll(ask, EDITIONS, [`version_parent = (${games.map(game => game.id).join(',')})`]);
    const records = games.map(game => toRecord(game, editions));
    const listable = records.filter(game => game.title && game.platforms.length > 0);
    await inTransaction(context, async ({ db }) => {
      await mergeBatch(db, listable, tally);
      dropped += await dropCancelledPorts(db, records);
      await writeFact(db, 'igdbSync', { question: QUESTION, since, pass } satisfies SyncState);
    });
    progress?.((read += games.length));
  }

  for await (const games of pagesOf(ask, GAMES, since ? [`updated_at >= ${since}`] : [], pass.lastId)) {
    pass.lastId = lastIdOf(games);
    await store(games);
  }
  if (since) for await (const games of gamesWithChangedEditions(ask, since)) await store(games);

  await writeFact(context.db, 'igdbSync', { question: QUESTION, since: pass.startedAt } satisfies SyncState);
  if (dropped > 0) context.log(`Cancelled ports removed: ${count(dropped)}`);
  return tally;
}

async function readState({ db, log }: Context): Promise<SyncState> {
  const state = await readFact<SyncState>(db, 'igdbSync');
  if (state?.question === QUESTION) return state;
  if (state) log('This version takes more from IGDB than the last sync did, so every game is read again');
  return { since: 0 };
}

/** A new edition need not mark its game as changed. */
async function* gamesWithChangedEditions(ask: IgdbClient, since: number): AsyncGenerator<IgdbGame[]> {
  const editions = await readAll(ask, EDITIONS, [`updated_at >= ${since}`]);
  const ids = [...new Set(editions.flatMap(edition => edition.version_parent ?? []))];
  while (ids.length > 0)
    yield* pagesOf(ask, GAMES, [`id = (${ids.splice(0, PAGE_SIZE).join(',')})`, `updated_at < ${since}`]);
}

async function* pagesOf<Entry extends { id: number }>(
  ask: IgdbClient,
  { fields, where, entry }: Listing<Entry>,
  conditions: string[],
  afterId: number = 0,
): AsyncGenerator<Entry[]> {
  for (let lastId = afterId; ;) {
    const filter = [`id > ${lastId}`, where, ...conditions].join(' & ');
    const answer = await ask(`fields ${fields.join(',')}; where ${filter}; sort id asc; limit ${PAGE_SIZE};`);
    const page = z.array(entry).safeParse(answer);
    if (!page.success) throw new UserError('IGDB answered with something other than a list of games');
    if (page.data.length === 0) return;
    lastId = lastIdOf(page.data);
    yield page.data;
  }
}

async function readAll<Entry extends { id: number }>(
  ask: IgdbClient,
  listing: Listing<Entry>,
  conditions: string[],
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for await (const page of pagesOf(ask, listing, conditions)) entries.push(...page);
  return entries;
}

function lastIdOf(page: { id: number }[]): number {
  return Math.max(...page.map(entry => entry.id));
}
