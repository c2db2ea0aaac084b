import type { Indexes } from '#server/features/search/opensearch/textSeam';
import { type Cluster, ClusterFailure } from '#server/infra/opensearch/Cluster';
import type { SearchAnswer } from '#server/infra/opensearch/FollowedIndex';
import { batched } from './batched';

export type Ask = <Aggregations = never>(
  index: keyof Indexes,
  body: object,
) => Promise<SearchAnswer<never, Aggregations>>;

interface Reply extends SearchAnswer {
  status: number;
  error?: { type: string; root_cause?: { type: string }[] };
  _shards: { failed: number };
}

/** Searches that are asked for together travel in one request. */
export function askingOf(cluster: Cluster, indexes: Indexes): Ask {
  const search = batched(async (searches: object[][]) => {
    const lines = searches.flat();
    const { responses } = await cluster.call<{ responses: Reply[] }>({ method: 'POST', path: '/_msearch', lines });
    for (const { status, error, timed_out: timedOut, _shards: shards } of responses) {
      if (status === 429) cluster.slowDown(status);
      if (error) throw new ClusterFailure(status, error.root_cause?.[0]?.type ?? error.type);
      if (timedOut || shards.failed > 0) throw new ClusterFailure(0, 'the search was cut short');
    }
    return responses;
  });
  return (index, body) => search([{ index: indexes[index].alias }, { track_total_hits: false, ...body }]);
}
