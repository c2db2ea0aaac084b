import { type InMemoryMarketplace, makeTemplate, startInMemory } from './inMemory';
import { ON_POSTGRES, type Room } from './services';

/** A fresh marketplace for each test of a Jest file, behind one object. */
export function marketForEachTest(options?: Parameters<typeof startInMemory>[0]): InMemoryMarketplace {
  const market = {} as InMemoryMarketplace;
  let template: Room | undefined;
  if (ON_POSTGRES) beforeAll(async () => void (template = await makeTemplate()));
  beforeEach(async () => void Object.assign(market, await startInMemory({ template, ...options })));
  afterEach(() => market.close());
  afterAll(() => template?.clear());
  return market;
}
