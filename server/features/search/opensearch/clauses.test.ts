import { Cluster } from '#server/infra/opensearch/Cluster';
import { ON_OPENSEARCH } from '#server/testing/services';
import { amongAny } from './clauses';

(ON_OPENSEARCH ? test : test.skip)('a list of values may be longer than OpenSearch allows in one query', async () => {
  const cluster = await Cluster.at(process.env.TEST_BONSAI_URL, { connections: 1, timeMs: 60_000 });
  const path = `/test-clauses-${crypto.randomUUID()}`;
  const ids = Array.from({ length: 140_000 }, (_, id) => id);
  const lines = [0, 65_535, 65_536, 139_999, 140_000].flatMap(id => [{ index: {} }, { id }]);
  try {
    await cluster.call({ method: 'POST', path: `${path}/_bulk`, query: { refresh: true }, lines });
    const body = { query: amongAny('id', ids) };
    expect(await cluster.call({ method: 'POST', path: `${path}/_count`, body })).toMatchObject({ count: 4 });
  } finally {
    await cluster.call({ method: 'DELETE', path }).finally(() => cluster.close());
  }
});
