import { type InMemoryMarketplace, startInMemory } from './inMemory';

/** A fresh marketplace for each test of a Jest file, behind one object. */
export function marketForEachTest(options?: Parameters<typeof startInMemory>[0]): InMemoryMarketplace {
  const market = {} as InMemoryMarketplace;
  beforeEach(async () => void Object.assign(market, await startInMemory(options)));
  afterEach(() => market.close());
  return market;
}
