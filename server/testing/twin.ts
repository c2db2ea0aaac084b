// The second process of `twoProcesses.ts`. Its clock and its jobs move only when it is told.
import workerpool from 'workerpool';
import type { Lane } from '#server/infra/jobs/job';
import { type Home, type InMemoryMarketplace, startInMemory } from './inMemory';

let market: InMemoryMarketplace;

workerpool.worker({
  open: async (home: Home) => (market = await startInMemory({ home })).url,
  setClock: (now: number) => market.wait(now - market.context.now()),
  runJobs: (lane: Lane) => market.runJobs(lane),
  takeMail: (lane?: Lane) => market.takeMail(lane),
  close: () => market.close(),
});
