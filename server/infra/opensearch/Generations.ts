import { randomBytes } from 'node:crypto';
import { type Cluster, failedWith } from './Cluster';
import type { IndexSpec } from './FollowedIndex';

/** The id of the one document that is not a row's. The alias that searches use filters it out. */
export const CURSOR_ID = 'cursor';

/**
 * The indexes that have held one table, each with a name that is never used again. Searches use the alias `serving`,
 * which only a complete index gets. The one that is being built has the alias `next`.
 */
export class Generations {
  readonly serving: string;
  readonly next: string;
  private readonly family: string;

  constructor(
    private readonly cluster: Cluster,
    prefix: string,
    private readonly spec: IndexSpec,
  ) {
    this.family = `${prefix}-${spec.table}`;
    this.serving = `${this.family}-v${spec.format}`;
    this.next = `${this.serving}-next`;
  }

  /** Writes go through an alias, since writing to the name of a lost index would create one without a mapping. */
  writeAliasOf(index: string): string {
    return `${index}-writes`;
  }

  /** An alias has one write index at most, so this fails if another process was first. */
  async create(): Promise<string> {
    const index = `${this.serving}-${randomBytes(6).toString('hex')}`;
    const { settings, properties } = this.spec;
    await this.cluster.call({
      method: 'PUT',
      path: `/${index}`,
      body: {
        // One shard keeps the cursor in the same log as the documents that it counts.
        settings: { number_of_shards: 1, refresh_interval: '1s', ...settings },
        mappings: { dynamic: false, properties },
        aliases: { [this.next]: { is_write_index: true }, [this.writeAliasOf(index)]: {} },
      },
    });
    return index;
  }

  async refresh(index: string): Promise<void> {
    await this.cluster.call({ method: 'POST', path: `/${index}/_refresh` });
  }

  /** In one step, searches move to this index and the one that served is deleted. */
  async promote(index: string): Promise<void> {
    await this.refresh(index);
    const served = await this.holdersOf(this.serving);
    if (served.includes(index)) return;
    const filter = { bool: { must_not: { ids: { values: [CURSOR_ID] } } } };
    const actions = [
      ...served.map(old => ({ remove_index: { index: old } })),
      { remove: { index, alias: this.next } },
      { add: { index, alias: this.serving, is_write_index: true, filter } },
    ];
    await this.cluster.call({ method: 'POST', path: '/_aliases', body: { actions } }).catch(async (error: unknown) => {
      if (!(await this.holdersOf(this.serving)).includes(index)) throw error;
    });
  }

  /** Of every format, and with any that an interrupted run left. */
  async all(): Promise<string[]> {
    return Object.keys(await this.cluster.call<object>({ method: 'GET', path: `/${this.family}-*/_alias` }));
  }

  async holdersOf(alias: string): Promise<string[]> {
    const holders = await this.cluster.call<object>({ method: 'GET', path: `/${alias}/_alias` }).catch(unlessMissing);
    return Object.keys(holders ?? {});
  }

  /** One at a time and by name: Bonsai forbids wildcards here. */
  async remove(indexes: string[]): Promise<void> {
    for (const index of indexes) await this.cluster.call({ method: 'DELETE', path: `/${index}` }).catch(unlessMissing);
  }
}

function unlessMissing(error: unknown): undefined {
  if (!failedWith(error, 404)) throw error;
}
