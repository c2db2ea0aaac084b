const SHARDS = 64;

/** A map by text, in shards. One Map of half a million terms would stop the server for a tenth of a second as it grows. */
export class TermMap<Value> {
  private readonly shards = Array.from({ length: SHARDS }, () => new Map<string, Value>());

  get(term: string): Value | undefined {
    return this.shardOf(term).get(term);
  }

  has(term: string): boolean {
    return this.shardOf(term).has(term);
  }

  set(term: string, value: Value): void {
    this.shardOf(term).set(term, value);
  }

  delete(term: string): void {
    this.shardOf(term).delete(term);
  }

  private shardOf(term: string): Map<string, Value> {
    return this.shards[
      (term.charCodeAt(term.length - 1) * 7 + term.charCodeAt(term.length >> 1) + term.length) & (SHARDS - 1)
    ];
  }
}
