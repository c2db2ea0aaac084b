import { once } from 'node:events';
import net from 'node:net';
import { Metrics } from './infra/metrics/Metrics';
import { Caller, signUp } from './testing/client';
import { eventually } from './testing/fixtures';
import { foldersForEachTest } from './testing/folders';
import { startInMemory } from './testing/inMemory';
import { runCli } from './testing/process';

const { prepared, serve } = foldersForEachTest();

test('metrics have a loopback port of their own, and name routes but nobody', async () => {
  const market = await serve(prepared(), { env: { METRICS_PORT: '0' } });
  const [, url] = /Metrics: (http:\/\/127\.0\.0\.1:\d+)/.exec(market.output())!;
  const ana = await signUp(market, 'Ana');
  const ad = await ana.publish();
  for (const path of [`/ads/${ad.id}?lat=52.52&lng=13.41`, '/ads/999', '/ana@example.com']) await ana.call('GET', path);
  expect((await market.visitor.call('GET', '/metrics')).status).toBe(404);

  const text = await eventually(async () => {
    const scraped = String(await new Caller(url).get('/metrics'));
    return scraped.includes('_count{method="GET",route="none",status="404"} 2') && scraped;
  });
  for (const status of [200, 404])
    expect(text).toContain(`http_request_duration_seconds_count{method="GET",route="/ads/:id",status="${status}"} 1`);
  for (const line of [
    /^database_up 1$/m,
    /^search_index_lag_seconds\{index="ads"\} \d/m,
    /^process_resident_memory_bytes \d/m,
  ])
    expect(text).toMatch(line);
  expect(text).not.toMatch(new RegExp(`ana@|lat=|/ads/999|${ana.token}`));
  expect(await market.stop()).toBe(0);
});

test('they are off unless asked for, and a port that cannot be had stops start-up', async () => {
  const folder = prepared();
  expect((await serve(folder)).output()).not.toContain('Metrics');
  const taken = net.createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  const port = String((taken.address() as net.AddressInfo).port);
  for (const env of [{ METRICS_PORT: port }, { METRICS_PORT: port, PORT: port }, { METRICS_PORT: 'yes' }])
    expect(await runCli(folder, ['serve'], { env })).toEqual({
      code: 1,
      output: expect.stringContaining('METRICS_PORT'),
    });
  taken.close();
});

test('a scrape gives each lane’s backlog, and still answers when the database fails and the index hangs', async () => {
  const market = await startInMemory();
  let lags = Promise.resolve([{ index: 'ads', changes: 3, seconds: 1.5 }]);
  const metrics = new Metrics(market.context, () => lags);
  for (const email of ['ana@example.com', 'ben@example.com']) {
    await market.visitor.ok('POST', '/auth/code', { email });
    market.wait(2_000);
  }
  const healthy = await metrics.scrape();
  await market.close();
  expect(healthy.split('\n')).toEqual(
    expect.arrayContaining([
      'jobs_due{lane="codes"} 2',
      'jobs_oldest_due_seconds{lane="codes"} 4',
      'jobs_queued{lane="mail"} 0',
      'search_index_lag_seconds{index="ads"} 1.5',
      'search_index_lag_changes{index="ads"} 3',
    ]),
  );

  lags = new Promise(() => {});
  const inOutage = await metrics.scrape();
  expect(inOutage).toMatch(/^database_up 0$/m);
  expect(inOutage).not.toMatch(/^(jobs_|search_index_lag)/m);
});
