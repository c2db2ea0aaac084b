import { randomBytes } from 'node:crypto';
import type { Context } from '#server/context';
import { readFact, writeFact } from '#server/infra/db/facts';
import type { RevisedTable } from '#server/infra/db/revisions';
import type { Db } from '#server/infra/db/schema';
import { UserError } from '#server/infra/errors';
import { Cluster, type ClusterFailure } from '#server/infra/opensearch/Cluster';
import { Feed } from '#server/infra/opensearch/Feed';
import { ADS_INDEX } from './adsIndex';
import { GAMES_INDEX } from './titles/gamesIndex';

/** The smallest Bonsai plans allow few writes at once. */
const WRITING = { connections: 2, timeMs: 20_000 };

export interface Feeds {
  cluster: Cluster;
  feeds: Record<RevisedTable, Feed>;
}

/** It is random and kept in the database, so that marketplaces can share a cluster. */
async function indexIdOf(db: Db): Promise<string> {
  const stored = await readFact<string>(db, 'searchIndexId');
  if (stored) return stored;
  return db.transaction().execute(async transaction => {
    const id = (await readFact<string>(transaction, 'searchIndexId')) ?? randomBytes(6).toString('hex');
    await writeFact(transaction, 'searchIndexId', id);
    return id;
  });
}

/** Calls OpenSearch only once a feed is used. */
export async function openFeeds({ db, log }: Pick<Context, 'db' | 'log'>, address: string): Promise<Feeds> {
  const prefix = `classifieds-${await indexIdOf(db)}`;
  const cluster = await Cluster.at(address, WRITING);
  const [ads, games] = [ADS_INDEX, GAMES_INDEX].map(spec => new Feed(db, cluster, prefix, spec, log));
  return { cluster, feeds: { ads, games } };
}

/** Throws a message for the operator unless OpenSearch answers at that address and takes its credentials. */
export async function checkAddress(cluster: Cluster): Promise<void> {
  const about = await cluster
    .call<{ version?: { number?: string } } | null>({ method: 'GET', path: '/' })
    .catch(({ answered, detail }: ClusterFailure) => {
      // A cluster that is only busy is the right one.
      if (answered === 429) return { version: { number: 'unknown' } };
      throw new UserError(
        answered === 401 || answered === 403
          ? `OpenSearch refuses the user name and password in BONSAI_URL, is in maintenance or is over its plan (${detail})`
          : `OpenSearch cannot be reached at BONSAI_URL (${detail})`,
      );
    });
  if (!about?.version?.number) throw new UserError('What answers at BONSAI_URL is not OpenSearch');
}
