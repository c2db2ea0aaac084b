// OpenSearch follows the database a moment later. These let a test see its own writes, and clear up after it.
import type { Context } from '#server/context';
import type { SearchEngine } from '#server/features/search/engine';
import { openFeeds } from '#server/features/search/opensearch/feeds';
import { OpenSearchEngine } from '#server/features/search/opensearch/OpenSearchEngine';
import { readFact } from '#server/infra/db/facts';
import type { RevisedTable } from '#server/infra/db/revisions';
import type { Db } from '#server/infra/db/schema';
import type { Feed } from '#server/infra/opensearch/Feed';
import { eventually } from './fixtures';

/** A loaded machine must not turn a test's search into a 503. */
const PATIENT_MS = 60_000;

async function withFeeds(db: Db, address: string, work: (feed: Feed) => Promise<unknown>): Promise<void> {
  if (!(await readFact(db, 'searchIndexId'))) return;
  const { cluster, feeds } = await openFeeds({ db, log: () => {} }, address);
  await Promise.all(Object.values(feeds).map(work)).finally(() => cluster.close());
}

/** Waits until a running server's own feeds have made every write to this database searchable. */
export function untilIndexed(db: Db, address: string): Promise<void> {
  return withFeeds(db, address, async feed => {
    const newest = await feed.newestRevision();
    await eventually(async () => ((await feed.servedRevision().catch(() => null)) ?? -1) >= newest);
    await feed.generations.refresh(feed.generations.serving);
  });
}

/** Call it once the servers on this database have stopped, or they build their indexes again. */
export function removeIndexes(db: Db, address: string): Promise<void> {
  return withFeeds(db, address, async ({ generations }) => generations.remove(await generations.all()));
}

/** OpenSearch with no feed in the background: a search first feeds the indexes that it needs, so most tests make none. */
export async function engineFedOnDemand(context: Context, address: string): Promise<SearchEngine> {
  const engine = await OpenSearchEngine.open(context, address, PATIENT_MS);
  const { feeds } = engine.writing;
  const turns: Partial<Record<RevisedTable, Promise<void>>> = {};
  const feed = (table: RevisedTable): Promise<void> => {
    const isFirst = !turns[table];
    const catchUp = async (): Promise<void> => {
      if (isFirst || (await feeds[table].newestRevision()) !== feeds[table].reached) await feeds[table].catchUp();
    };
    return (turns[table] = (turns[table] ?? Promise.resolve()).then(catchUp, catchUp));
  };
  const stop = engine.stop.bind(engine);
  return Object.assign(engine, {
    start: async () => {},
    freshen: async (table: RevisedTable) => void (await Promise.all([feed('games'), table === 'ads' && feed('ads')])),
    async stop() {
      await Promise.allSettled(Object.values(turns));
      await stop();
      if (turns.games) await removeIndexes(context.db, address);
    },
  });
}
