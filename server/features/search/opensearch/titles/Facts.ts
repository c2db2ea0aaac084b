class NotYetKnown extends Error {}

/** Lets synchronous code use what only OpenSearch knows: it is run again until all that it asks for is there. */
export class Facts {
  private readonly known = new Map<string, unknown>();
  private readonly fetching = new Map<string, Promise<unknown>>();

  /** Undefined until it is fetched. The run may go on with a guess, to find out what else it will need. */
  get<Fact>(key: string, fetch: () => Promise<Fact>): Fact | undefined {
    if (!this.known.has(key) && !this.fetching.has(key))
      this.fetching.set(
        key,
        fetch().then(fact => this.known.set(key, fact)),
      );
    return this.known.get(key) as Fact | undefined;
  }

  /** Ends the run if this, or anything before it, is still to be fetched. */
  need<Fact>(key: string, fetch: () => Promise<Fact>): Fact {
    const fact = this.get(key, fetch);
    if (this.fetching.size > 0) throw new NotYetKnown();
    return fact as Fact;
  }

  async settle<Result>(run: () => Result): Promise<Result> {
    for (;;) {
      try {
        const result = run();
        if (this.fetching.size === 0) return result;
      } catch (error) {
        if (!(error instanceof NotYetKnown)) {
          await Promise.allSettled(this.fetching.values());
          throw error;
        }
      }
      await Promise.all(this.fetching.values());
      this.fetching.clear();
    }
  }
}
