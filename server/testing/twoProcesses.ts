// One marketplace in two processes with a clock in common, behind the interface of `startInMemory`.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import workerpool from 'workerpool';
import type { Mail } from '#server/infra/mail/transport';
import { Caller } from './client';
import { scratchFolder } from './fixtures';
import { codeIn, type InMemoryMarketplace, startInMemory } from './inMemory';
import { takeRoom } from './services';

/** Passes requests to the servers in turn, each once `isReady` allows it. */
async function startBalancer(urls: string[], isReady: () => Promise<unknown>) {
  const agent = new http.Agent({ keepAlive: true });
  let turn = 0;
  const server = http.createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    const target = urls[turn++ % urls.length] + request.url;
    await isReady();
    const passed = http.request(target, { method: request.method, headers: request.headers, agent }, answer => {
      response.writeHead(answer.statusCode!, answer.headers).flushHeaders();
      // Unlike `pipe`, this ends a stream of events on one side when the other hangs up.
      pipeline(answer, response, () => {});
    });
    request.pipe(passed.on('error', error => response.destroy(error)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close().closeAllConnections();
      agent.destroy();
    },
  };
}

/** Gives a Jest file a way to start such marketplaces, one at a time. Both processes run the jobs at once. */
export function twoProcessesForFile(): () => Promise<InMemoryMarketplace> {
  // Starts with its first call and takes them in order.
  const twin = workerpool.pool(require.resolve('./twin'), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: { execArgv: ['--import', 'tsx'] },
  });
  afterAll(() => twin.terminate(true));

  return async () => {
    const room = await takeRoom();
    const home = { dataDir: scratchFolder(), env: room.env };
    const here = await startInMemory({ home });
    const twinUrl = await twin.exec('open', [home]);
    // One after the other, since here the first search builds OpenSearch's index and no feed tries again.
    for (const url of [here.url, twinUrl]) await new Caller(url).game('Hades');
    const setClock = async () => twin.exec('setClock', [here.context.now()]);
    let clockSet = setClock();
    const balancer = await startBalancer([here.url, twinUrl], () => clockSet);

    async function inBoth<Result>(method: 'runJobs' | 'takeMail', lane): Promise<Result[]> {
      await clockSet;
      return Promise.all([twin.exec(method, [lane ?? 'mail']), here[method](lane)]);
    }
    const takeMail = async lane => (await inBoth<Mail[]>('takeMail', lane)).flat();

    return {
      ...here,
      url: balancer.url,
      visitor: new Caller(balancer.url),
      wait(ms) {
        here.wait(ms);
        clockSet = setClock();
      },
      runJobs: async lane => (await inBoth<number>('runJobs', lane)).reduce((sum, tries) => sum + tries),
      takeMail,
      codeFor: async email => codeIn(await takeMail('codes'), email),
      async close() {
        balancer.close();
        await Promise.all([twin.exec('close'), here.close()]);
        await room.clear();
        fs.rmSync(home.dataDir, { recursive: true });
      },
    };
  };
}
